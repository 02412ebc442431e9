import { collapseSpaces } from '../text/fold';
import { answerKey, isSameSpelling, listItemKeys, spelling } from './answer-key';
import { differenceBetween, type Difference } from './difference';
import { isNearMiss } from './near-miss';

/** "Almost" earns no mark by itself: the student sees the difference and may claim it. */
export type Verdict = 'correct' | 'almost' | 'wrong';

export interface Grade {
  verdict: Verdict;
  /** The accepted answer that the typed one matched or came close to, else the first. */
  expected: string;
  /** The answer is correct but was not written as on the card. */
  showSpelling: boolean;
  difference: Difference | null;
}

interface TypedAnswer {
  typed: string;
  accepted: readonly string[];
  /** The answers of other cards. Typing one of them is a mix-up and never a slip. */
  otherAnswers?: readonly string[];
  /** Accents count, and a misspelling is wrong. */
  strictSpelling?: boolean;
}

/** Units that differ from another unit only by case. */
const CASED_UNIT = /\d (m[mMWVJ]|M[WVJbB]|[mM]Pa|[kKG][bB]|n[mM]|Nm)\b/g;
/** A remark such as "(season)". The brackets of iron (II) or 2 (x + 1) belong to the answer. */
const REMARK = /\s\((?![IVX]+\)|(?:not|hindi|di)\b)[^()\d+=]{2,}\)/g;
const ABBREVIATION = /\s\((?![IVX]+\))([A-Z]{2,})\)\.?$/;

function fairForms(answer: string): string[] {
  const abbreviation = ABBREVIATION.exec(answer)?.[1];
  return [
    answer,
    answer.replace(REMARK, ''),
    answer.replace(REMARK, '').replace(/^to (?=[a-z]{2})/, ''),
    // m2 can only mean m², whereas 102 is not 10².
    answer.replace(/([A-Za-z])([⁰¹²³⁴-⁻]+)/g, (_, letter: string, raised: string) => {
      return letter + raised.normalize('NFKC');
    }),
    ...(abbreviation ? [abbreviation] : []),
  ];
}

function mixesUpUnits(typed: string, answer: string): boolean {
  const typedUnits = spelling(typed).match(CASED_UNIT) ?? [];
  const units = spelling(answer).match(CASED_UNIT) ?? [];
  return typedUnits.length === units.length && typedUnits.join() !== units.join();
}

/** One meaning of "to meet, to see", or all in another order: only the student can tell if it will do. */
function isPartOfList(typed: string, answer: string, strictSpelling: boolean): boolean {
  const items = listItemKeys(answer, strictSpelling);
  const typedItems = listItemKeys(typed, strictSpelling);
  if (items.length < 2 || typedItems.length === 0 || /\d/.test(spelling(answer))) return false;
  return typedItems.every((item) => items.includes(item));
}

function judge({
  typed,
  accepted,
  otherAnswers = [],
  strictSpelling = false,
}: TypedAnswer): [Verdict, string?] {
  const key = answerKey(typed, strictSpelling);
  if (key === '') return ['wrong'];

  const possible = accepted.filter((answer) => !mixesUpUnits(typed, answer));
  const findForm = (test: (form: string) => boolean) =>
    possible.find((answer) => fairForms(answer).some(test));

  const exact = possible.find((answer) => isSameSpelling(typed, answer));
  if (exact !== undefined) return ['correct', exact];

  const rivals = otherAnswers.filter((other) => answerKey(other, strictSpelling) === key);
  // "x-sin x" may be a subtraction, so dashes are also compared as signs.
  const signedKey = (text: string) => answerKey(text.replace(/[-‐-―−]/g, ' - '), strictSpelling);
  const typedSignedKey = signedKey(typed);
  const match = findForm(
    (form) => answerKey(form, strictSpelling) === key || signedKey(form) === typedSignedKey,
  );
  if (match !== undefined) {
    const isRival = (other: string) =>
      isSameSpelling(typed, other) && !fairForms(match).some((form) => isSameSpelling(form, other));
    return [rivals.some(isRival) ? 'wrong' : 'correct', match];
  }
  if (rivals.length > 0) return ['wrong'];

  const near = findForm(
    (form) =>
      (!strictSpelling && isNearMiss(key, answerKey(form))) ||
      isPartOfList(typed, form, strictSpelling),
  );
  return near === undefined ? ['wrong'] : ['almost', near];
}

export function gradeTypedAnswer(answer: TypedAnswer): Grade {
  const { typed, accepted, strictSpelling = false } = answer;
  const [verdict, expected = accepted[0] ?? ''] = judge(answer);
  const isCorrect = verdict === 'correct';
  const written = (text: string) => collapseSpaces(text).normalize('NFC');

  return {
    verdict,
    expected,
    showSpelling: isCorrect && written(typed) !== written(expected),
    difference: isCorrect ? null : differenceBetween(typed, expected, strictSpelling),
  };
}
