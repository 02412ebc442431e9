import { quoteOf } from './found-card';
import type { NoteLine } from './note-lines';
import { pointsElsewhere } from './phrases';

const QUESTION_LABEL = /^(?:q|question|tanong) ?\d{0,3} ?[:.)–-] ?/i;
const ANSWER_LABEL = /^(?:a|ans|answer|correct answer|sagot) ?\d{0,3} ?[:.)–-] ?/i;
const INLINE_ANSWER = / (?:A|Ans|Answer|Sagot): ?/;
const OPTION_LETTER = /^\(?([a-e])(?:[.)]|$)/i;
const ASKS = /^(?:wh|how |ano|sino|saan|kailan|bakit|paano|ilan|alin)[^.?]{5,200}\?$/i;
const MOST_OPTIONS = 5;

/**
 * Merges each question with its options and answer into one line, before they can be mistaken for
 * lists and entries. A question whose options come without an answer is left out.
 */
export function mergeQuestions(lines: NoteLine[]): NoteLine[] {
  let readUpTo = 0;
  return lines.flatMap((line, index) => {
    if (index < readUpTo) return [];
    const question = questionAt(lines, index);
    if (!question) return [line];

    readUpTo = index + question.length;
    const { text, answer } = question;
    if (!text || !answer) return [];
    const written = quoteOf(lines.slice(index, readUpTo));
    return [{ ...line, text, answer, written, marker: '', pair: undefined }];
  });
}

function questionAt(
  lines: NoteLine[],
  index: number,
): { length: number; text?: string; answer?: string } | undefined {
  const line = lines[index];
  if (!line || line.cells) return undefined;
  const isLabelled = QUESTION_LABEL.test(line.text) || /^q[.)]$/i.test(line.marker);
  const front = line.text.replace(QUESTION_LABEL, '');
  const found = (length: number, answer: string, text = front) => ({ length, text, answer });

  const [question = '', inlineAnswer] = front.split(INLINE_ANSWER);
  if (inlineAnswer && (isLabelled || question.endsWith('?')))
    return found(1, inlineAnswer, question);

  const options = optionsAt(lines, index + 1);
  const next = lines[index + 1 + options.length];
  const isAnswerLine =
    next && (ANSWER_LABEL.test(next.text) || (isLabelled && /^a[.)]$/i.test(next.marker)));
  const answer = isAnswerLine ? next.text.replace(ANSWER_LABEL, '') : undefined;
  const asks = isLabelled || front.endsWith('?') || front.includes('___');

  if (options.length > 0) {
    if (!answer) return asks ? { length: 1 + options.length } : undefined;
    const letter = OPTION_LETTER.exec(answer)?.[1]?.toLowerCase();
    const chosen = options.find((option) => letter && option.marker.toLowerCase().includes(letter));
    // "Which of the following…" cannot be answered without its options.
    const needsOptions =
      /following|except|of these|sumusunod|maliban/i.test(front) ||
      / above$/.test(chosen?.text ?? '');
    const shown = needsOptions ? `${front}\n${quoteOf(options)}` : front;
    return found(2 + options.length, chosen?.text ?? answer, shown);
  }
  if (answer)
    return asks || /^(?:ans|sagot)/i.test(next?.text ?? '') ? found(2, answer) : undefined;
  return next && isPlainAnswer(line, next, lines[index + 2]) ? found(2, next.text) : undefined;
}

/** One line under a question, with nothing after it but a gap or the next question. */
function isPlainAnswer(question: NoteLine, line: NoteLine, after: NoteLine | undefined): boolean {
  const isClosed = !after || after.afterBlank || after.text.endsWith('?');
  const isSibling =
    (question.marker !== '' && /\d/.test(line.marker)) ||
    (line.marker !== '' && line.marker === question.marker);
  return (
    ASKS.test(question.text) &&
    !pointsElsewhere(question.text) &&
    isClosed &&
    !isSibling &&
    !line.afterBlank &&
    !/[?:]$/.test(line.text)
  );
}

function optionsAt(lines: NoteLine[], start: number): NoteLine[] {
  const candidates = lines.slice(start, start + MOST_OPTIONS);
  const end = candidates.findIndex(
    (line, at) => OPTION_LETTER.exec(line.marker)?.[1]?.toLowerCase() !== 'abcde'[at],
  );
  const options = end < 0 ? candidates : candidates.slice(0, end);
  return options.length > 1 ? options : [];
}
