import { sql } from 'kysely';

/** The right side of `in`, as one parameter however long the list is. */
export function jsonList(values: readonly string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}
