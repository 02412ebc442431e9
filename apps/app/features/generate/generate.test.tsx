import { screen } from '@testing-library/react-native';
import { openAppAsGuest, press, type } from '@/testing/open-app';

test('a guest makes Quick cards from notes, edits one and saves the deck', async () => {
  await openAppAsGuest();
  await press('Make with AI');
  expect(await screen.findByRole('button', { name: 'Make cards' })).toBeDisabled();
  await type(
    'Paste your notes',
    'Cells\nOsmosis – the movement of water across a membrane\nMitosis – the division of a nucleus',
  );
  await press('Quick cards, without AI');

  await screen.findByText('Quick cards, made by rule without AI.');
  expect(screen.getByLabelText('Deck title')).toHaveDisplayValue('Cells');
  await press(/^(?!Source).*Mitosis/);
  await type('Front', 'What happens in mitosis?');
  await press('Save');
  await press('Save deck');

  await screen.findByRole('button', { name: /Flashcards/ });
  expect(await screen.findByText('What happens in mitosis?')).toBeOnTheScreen();
});
