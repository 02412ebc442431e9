import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { edit, rate, rowsOf } from '../sync/devices';

const SIDES = Array.from({ length: 10 }, (_, index) => [`Q${index}`, `A${index}`]);

/** A real client that keeps its own record of its work, as lines that `factsOn` must return. */
export async function openAuthor(options) {
  const client = await openTestClient(options);
  const acknowledged: string[] = [];
  const unsent: string[] = [];
  let cardToEdit: string | undefined;

  async function sync() {
    await client.sync.syncNow();
    acknowledged.push(...unsent.splice(0));
  }

  /** Makes a deck, edits and rates a card of the deck before it, and syncs. */
  async function work() {
    const { deckId, cardIds } = await seedDeck(client, SIDES);
    unsent.push(`deck ${deckId}`);
    // The first card's text is left out, since an edit that is not yet acknowledged may replace it.
    unsent.push(...cardIds.map((id, index) => `card ${id} A${index}`).slice(1));
    if (cardToEdit) {
      await edit(client, 'card', { id: cardToEdit, back: 'Edited' });
      await rate(client, [cardToEdit]);
      unsent.push(`card ${cardToEdit} Edited`, `review ${cardToEdit}`);
    }
    cardToEdit = cardIds[0];
    await sync();
  }

  return { client, acknowledged, work, sync };
}

async function factsOn(device) {
  return new Set([
    ...(await rowsOf(device, 'deck')).map(({ id }) => `deck ${id}`),
    ...(await rowsOf(device, 'card')).map(({ id, back }) => `card ${id} ${back}`),
    ...(await rowsOf(device, 'review')).map(({ cardId }) => `review ${cardId}`),
  ]);
}

/** The acknowledged work that this device lacks. */
export async function missingFrom(device, authors) {
  const facts = await factsOn(device);
  return authors.flatMap(({ acknowledged }) => acknowledged).filter((fact) => !facts.has(fact));
}
