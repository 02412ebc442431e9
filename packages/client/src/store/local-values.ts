import type { DeviceDatabase } from './schema';

export async function readLocal<T>(db: DeviceDatabase, key: string): Promise<T | undefined> {
  const row = await db
    .selectFrom('local')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && (JSON.parse(row.value) as T);
}

/** Undefined removes the key. */
export async function writeLocal(db: DeviceDatabase, key: string, value: unknown): Promise<void> {
  if (value === undefined) await db.deleteFrom('local').where('key', '=', key).execute();
  else
    await db
      .replaceInto('local')
      .values({ key, value: JSON.stringify(value) })
      .execute();
}
