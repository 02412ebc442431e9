import { createClient, type Client, type ClientOptions } from '../create-client';
import { openNodeSqlite } from '../store/node-sqlite';

const noNetwork = () => Promise.reject(new TypeError('offline'));

export function openTestClient(options: Partial<ClientOptions> = {}) {
  return createClient({
    fetch: noNetwork,
    clock: Date.now,
    ...options,
    db: options.db ?? openNodeSqlite(),
  });
}

export async function seedDeck(client: Client, sides: string[][], title = 'Islands') {
  const deckId = client.newId();
  const cardIds = sides.map(() => client.newId());
  await client.store.write(async (writer) => {
    const times = { createdAt: writer.now, deletedAt: null };
    await writer.create('deck', [
      {
        id: deckId,
        title,
        topic: '',
        folderId: null,
        starred: false,
        visibility: 'private',
        strictSpelling: false,
        sourceType: 'manual',
        ...times,
      },
    ]);
    await writer.create(
      'card',
      sides.map(([front, back], position) => ({
        id: cardIds[position],
        deckId,
        front,
        back,
        position,
        sourcePage: null,
        sourceQuote: null,
        ...times,
      })),
    );
  });
  return { deckId, cardIds };
}
