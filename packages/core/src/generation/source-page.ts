/**
 * One page or slide as plain text. Each heading, paragraph, list item and table row is one line;
 * list items start with "• ", and a row's cells are separated by tabs.
 */
export interface SourcePage {
  /** Counts from 1, hidden slides included. Null for pasted notes. */
  number: number | null;
  text: string;
}
