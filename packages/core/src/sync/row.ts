export type Value = string | number | boolean | null;
export type Fields = Record<string, Value>;

/** When each field was last written. `*` stands for every field that is not listed. */
export type Stamps = { '*': number } & Record<string, number>;

export interface Row {
  id: string;
  fields: Fields;
  stamps: Stamps;
}

export function stampOf(stamps: Stamps, field: string): number {
  return stamps[field] ?? stamps['*'];
}
