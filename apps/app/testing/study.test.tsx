import { act, screen } from '@testing-library/react-native';
import { createDeck, ISLANDS } from './create-deck';
import { openAppAsGuest, press } from './open-app';

/** Buttons that have just taken the place of others ignore taps for a moment. */
async function pressWhenReady(name: string | RegExp) {
  await screen.findByRole('button', { name });
  await act(async () => jest.advanceTimersByTime(300));
  await press(name);
}

test('creates a deck, studies it and takes a quiz', async () => {
  await openAppAsGuest();
  await createDeck();
  await press('Flashcards');
  for (const [front, back] of ISLANDS) {
    await screen.findByText(front);
    expect(screen.queryByText(back)).toBeNull();
    await pressWhenReady('Show answer');
    await screen.findByText(back);
    await pressWhenReady('Easy');
  }
  await screen.findByText('Round complete');

  await pressWhenReady('Take a quiz');
  await press(/True or false/, 'checkbox');
  await press(/Fill in the blank/, 'checkbox');
  await press('Start quiz');
  for (const place of [1, 2, 3, 4]) {
    await screen.findByText(`${place} of 4`);
    const [, right] = ISLANDS.find(([front]) => screen.queryByText(front));
    const wrong = right === 'Luzon' ? 'Panay' : 'Luzon';
    await pressWhenReady(new RegExp(place === 1 ? wrong : right));
    await screen.findByText(place === 1 ? 'Wrong' : 'Correct');
    await pressWhenReady('Continue');
  }
  expect(await screen.findByText('3 of 4 correct')).toBeOnTheScreen();
});
