import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import { BLANK_DECK, type DeckDetails } from '@flashcard-quiz/core/library/forms';
import type { Deck } from '@flashcard-quiz/core/records/records';
import { collapseSpaces } from '@flashcard-quiz/core/text/fold';
import { sql } from 'kysely';
import type { Device } from '../device';
import type { DeviceDatabase } from '../store/schema';
import type { Writer } from '../store/writer';
import { appendCards } from './cards';

export interface DeckSummary extends Deck {
  /** Null, like `folderId`, when the deck is unfiled or its folder is gone. */
  folderName: string | null;
  counts: { cards: number; easy: number; hard: number; unrated: number };
}

export type NewDeck = Pick<Deck, 'title'> & Partial<DeckDetails & Pick<Deck, 'id' | 'sourceType'>>;

/** When the deck was last made, added to or studied. Each part is one step into an index. */
const lastUsed = sql`max(
  deck.createdAt,
  coalesce((select max(startedAt) from studySession where deckId = deck.id), 0),
  coalesce((select createdAt from card where deckId = deck.id and deletedAt is null
    order by position desc limit 1), 0))`;

export function liveDecks(db: DeviceDatabase) {
  return db
    .selectFrom('deck')
    .leftJoin('deckCount', 'deckCount.deckId', 'deck.id')
    .leftJoin('folder', (join) =>
      join.onRef('folder.id', '=', 'deck.folderId').on('folder.deletedAt', 'is', null),
    )
    .selectAll('deck')
    .select(['folder.id as liveFolderId', 'folder.name as folderName', 'cards', 'easy', 'hard'])
    .where('deck.deletedAt', 'is', null)
    .orderBy(lastUsed, 'desc')
    .orderBy('deck.id', 'desc');
}

export async function readDecks(query: ReturnType<typeof liveDecks>): Promise<DeckSummary[]> {
  const rows = await query.execute();
  return rows.map(({ stamps, search, liveFolderId, cards, easy, hard, ...deck }) => {
    const counts = { cards: cards ?? 0, easy: easy ?? 0, hard: hard ?? 0 };
    return {
      ...deck,
      folderId: liveFolderId,
      starred: deck.starred === 1,
      strictSpelling: deck.strictSpelling === 1,
      counts: { ...counts, unrated: counts.cards - counts.easy - counts.hard },
    };
  });
}

export async function insertDeck(writer: Writer, id: string, deck: NewDeck) {
  await writer.create('deck', [
    {
      id,
      title: collapseSpaces(deck.title),
      topic: collapseSpaces(deck.topic ?? BLANK_DECK.topic),
      folderId: deck.folderId ?? BLANK_DECK.folderId,
      visibility: deck.visibility ?? BLANK_DECK.visibility,
      strictSpelling: deck.strictSpelling ?? BLANK_DECK.strictSpelling,
      sourceType: deck.sourceType ?? 'manual',
      starred: false,
      createdAt: writer.now,
      deletedAt: null,
    },
  ]);
}

export function createDecks({ store, newId }: Device) {
  const updateAll = (ids: string[], fields: Partial<DeckDetails & Pick<Deck, 'starred'>>) =>
    store.write((writer) =>
      writer.update(
        'deck',
        ids.map((id) => ({ ...fields, id })),
      ),
    );

  return {
    /** Most recently used first. */
    decks: () => readDecks(liveDecks(store.db)),

    async deck(id: string): Promise<DeckSummary | null> {
      const [deck] = await readDecks(liveDecks(store.db).where('deck.id', '=', id));
      return deck ?? null;
    },

    createDeck: (deck: NewDeck, cards: DraftCard[] = []) =>
      store.write(async (writer) => {
        const id = deck.id ?? newId();
        await insertDeck(writer, id, deck);
        await appendCards(writer, id, cards, newId);
        return id;
      }),

    editDeck: (id: string, { title, topic, ...settings }: Partial<DeckDetails>) =>
      updateAll([id], {
        ...settings,
        title: title && collapseSpaces(title),
        topic: topic && collapseSpaces(topic),
      }),

    setStarred: (ids: string[], starred: boolean) => updateAll(ids, { starred }),
    moveDecks: (ids: string[], folderId: string | null) => updateAll(ids, { folderId }),
  };
}
