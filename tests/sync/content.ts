import { TABLE_NAMES } from '@flashcard-quiz/core/records/tables';

export function rowsOf(device, table) {
  return device.store.db.selectFrom(table).selectAll().orderBy('id').execute();
}

export async function rowOf(device, table, id) {
  return (await rowsOf(device, table)).find((row) => row.id === id);
}

/** All that a student can see. */
export async function contentOf(device) {
  const content = {};
  for (const table of TABLE_NAMES.filter((name) => name !== 'tombstone')) {
    content[table] = (await rowsOf(device, table)).map(({ stamps, ...row }) => row);
  }
  return content;
}
