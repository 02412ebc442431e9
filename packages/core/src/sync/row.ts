export type Value = string | number | boolean | null;
export type Fields = Record<string, Value>;

/**
 * When each field was last written. `*` stands for every field that is not listed, and `restored`
 * is when the student last took the row out of the Trash.
 */
export type Stamps = { '*': number } & Record<string, number>;

export interface Row {
  id: string;
  fields: Fields;
  stamps: Stamps;
}

export function stampOf(stamps: Stamps, field: string): number {
  return stamps[field] ?? stamps['*'];
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

export function byId<T extends { id: string }>(rows: readonly T[]): Map<string, T> {
  return new Map(rows.map((row) => [row.id, row]));
}
