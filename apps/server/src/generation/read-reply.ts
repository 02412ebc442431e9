import { collapseSpaces } from '@flashcard-quiz/core/text/fold';
import { toStorable } from '@flashcard-quiz/core/text/storable';

export interface WrittenCard {
  front: string;
  back: string;
}

/** A card that was asked for without a back has none. */
export type WrittenSides = Pick<WrittenCard, 'front'> & Partial<WrittenCard>;

const SIDE = String.raw`\s*"(front|back|question|answer)"\s*:\s*"((?:[^"\\]|\\.)*)"\s*`;
const WHOLE_CARD = new RegExp(String.raw`\{${SIDE}(?:,${SIDE})?\}`, 'gs');

// JSON reads the "\f" of "\frac" as a form feed. A real line break or tab may also come before a
// letter, so after \n, \r and \t only known commands count as LaTeX.
const LATEX_THAT_LOOKS_ESCAPED =
  /[bf][a-z]|t(?:imes|heta|ext|an|au|o\b|ilde|riangle|frac)|r(?:ho|ight|angle)|n(?:eq?\b|u\b|abla|otin)/;
const ESCAPE = new RegExp(
  String.raw`\\(?!${LATEX_THAT_LOOKS_ESCAPED.source})(?:["\\/bfnrt]|u[0-9a-fA-F]{4})`,
  'g',
);

/** Any backslash that is not a JSON escape stays as the model wrote it. */
function readSide(written: string): string {
  const unescaped = written.replace(ESCAPE, (escape) => JSON.parse(`"${escape}"`) as string);
  return collapseSpaces(toStorable(unescaped));
}

/** The whole cards of a reply, which may be cut off and so is not parsed as one JSON value. */
export function readCards(reply: string): WrittenSides[] {
  return [...reply.matchAll(WHOLE_CARD)].flatMap(([, firstKey, first, , second]) => {
    const [front, back] =
      firstKey === 'front' || firstKey === 'question' ? [first, second] : [second, first];
    return front === undefined ? [] : { front: readSide(front), back: back && readSide(back) };
  });
}
