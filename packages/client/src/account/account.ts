import type { OutputOf } from '@flashcard-quiz/core/api/route';
import type { Routes } from '@flashcard-quiz/core/api/route-table';
import type { Device } from '../device';
import { readLocal } from '../store/local-values';

const KEY = 'account';

export type Account = OutputOf<Routes['account']>;

/** The server's view of the account, remembered for when the server is out of reach. */
export function createAccount({ store, api }: Device) {
  async function refresh(): Promise<Account> {
    const account = await api.call('account', {});
    await store.write((writer) => writer.setLocal(KEY, account));
    return account;
  }

  return {
    lastKnown: async () => (await readLocal<Account>(store.db, KEY)) ?? null,
    refresh,

    async rename(displayName: string): Promise<void> {
      await api.call('updateAccount', { displayName });
      await refresh();
    },

    /** The server counts a day's AI uses in this zone. */
    async followTimeZone(timeZone: string): Promise<void> {
      if ((await refresh()).timeZone === timeZone) return;
      await api.call('updateAccount', { timeZone });
      await refresh();
    },

    /** Those in the Trash too, since they can still be restored. */
    async countDecks(): Promise<number> {
      const { decks } = await store.db
        .selectFrom('deck')
        .select(({ fn }) => fn.countAll<number>().as('decks'))
        .executeTakeFirstOrThrow();
      return decks;
    },

    /** The text of a JSON file. */
    download: async () => (await api.open('exportAccount', {})).text(),
  };
}
