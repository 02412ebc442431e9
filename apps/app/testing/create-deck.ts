import { fireEvent, screen } from '@testing-library/react-native';
import { press, type } from './open-app';

export const ISLANDS = [
  ['Largest island', 'Luzon'],
  ['Island of Iloilo', 'Panay'],
  ['Island of Tacloban', 'Leyte'],
  ['Island of Catbalogan', 'Samar'],
];

// The screen's Back button has the same label.
const backField = () => screen.getAllByLabelText('Back').find(({ type }) => type === 'TextInput');

/** From Home or Library, makes a deck in the editor and ends on its screen. */
export async function createDeck(title = 'Islands', cards = ISLANDS) {
  await press('New deck');
  await type('Title', title);
  for (const [front, back] of cards) {
    await type('Front', front);
    fireEvent.changeText(backField(), back);
    await press('Add card');
  }
  await press('Done');
  await screen.findByRole('button', { name: 'Flashcards' });
}
