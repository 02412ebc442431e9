import { screen } from '@testing-library/react-native';
import { createDeck } from './create-deck';
import { openAppAsGuest, press } from './open-app';

test('creates a deck and finds it in the Library', async () => {
  await openAppAsGuest();
  await press('Library', 'link');
  await screen.findByText('No decks yet');
  await createDeck();
  await screen.findByText('4 unrated');
  await screen.findByText('Luzon');

  await press('Back');
  await screen.findByText('1 deck');
  expect(screen).toHavePathname('/library');
  expect(await screen.findByText('4 cards')).toBeOnTheScreen();
});
