import type { Device } from '../device';
import { readLocal } from '../store/local-values';

/** Half-typed forms, kept on this device so that a reload or a killed app loses nothing. */
export function createDrafts({ store }: Device) {
  const keyOf = (name: string) => `draft:${name}`;
  const save = (name: string, value: unknown) =>
    store.write((writer) => writer.setLocal(keyOf(name), value));

  return {
    read: <T>(name: string) => readLocal<T>(store.db, keyOf(name)),
    save,
    async hasAny(): Promise<boolean> {
      const drafts = store.db.selectFrom('local').select('key').where('key', 'like', keyOf('%'));
      return (await drafts.limit(1).executeTakeFirst()) !== undefined;
    },
    discard: (name: string) => save(name, undefined),
  };
}
