import * as z from 'zod';

// Postgres throws on NUL and on half a surrogate pair; other control characters are never typed.
const UNSTORABLE =
  // eslint-disable-next-line no-control-regex
  /[\ud800-\udbff][\udc00-\udfff]|([\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff])/g;

/** Drops what a paste or a document can carry but a database cannot keep. */
export function toStorable(text: string): string {
  return text.replace(UNSTORABLE, (match, unstorable) => (unstorable ? '' : match));
}

/** Messages are keys that the app words in the student's language. */
export function storableText(max: number) {
  return z
    .string()
    .max(max, 'tooLong')
    .refine((text) => toStorable(text) === text, 'badCharacter');
}

export function requiredText(max: number) {
  return storableText(max).refine((text) => text.trim() !== '', 'required');
}
