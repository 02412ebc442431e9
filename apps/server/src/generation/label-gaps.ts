import { isTerm, oneOf } from '@flashcard-quiz/core/quick-cards/phrases';
import type { Fact } from './facts';
import type { Gap } from './gap';
import { shapeOf } from './phrase-shape';
import { shareIn, termsOf, wordCount } from './terms';

const LONGEST_TERM_WORDS = 5;

const LABELLED = [/^([^:]{1,90})(:) (.+)$/, /^(.{1,60}?)(?!(?<=\d) . \d)( [-–—=]) (.+)$/];
const CONDITION = /^(if|when|once) /i;
/** Names a property of the heading's subject, or a part of a lesson, and is no term itself. */
const ATTRIBUTE_WORD = oneOf(`
  causes?, symptoms?, signs?, treatments?, management, functions?, uses, examples?, purpose,
  location, effects?, types?, kinds?, (?:dis)?advantages?, features, factors, assumptions?, output,
  input, tools, dose, prevention, diagnosis, history, introduction, overview, summary, background,
  conclusions?, results, methods, steps, notes?, includes?, is, are, halimbawa, sanhi, bunga, uri`);
const YEAR_OR_DATE = /^(\w+\.? (\d{1,2}, )?)?(1\d|20)\d\d$/;
const SHORTEST_DESCRIPTION_WORDS = 5;

const isAttribute = (text: string) => text.split(' ').some((word) => ATTRIBUTE_WORD.test(word));

const gapAtEnd = (before: string, asks: string, answer: string, worth: number): Gap => ({
  before,
  asks,
  after: '',
  answer,
  worth,
});

function gapAtStart(asks: string, after: string, answer: string, worth: number): Gap {
  return { before: '', asks, after: ` ${after.replace(/^[A-Z](?=[a-z ])/, lower)}`, answer, worth };
}

const lower = (text: string) => text.toLowerCase();

/** Asks for the name of what `meaning` describes. */
function namingGaps(name: string, meaning: string, { language }: Fact): Gap[] {
  if (wordCount(name) > LONGEST_TERM_WORDS || name.length < 2 || wordCount(meaning) < 3) return [];
  if (!/\p{Ll}/u.test(meaning)) return [];
  if (language === 'fil') return [gapAtStart('ano', `ang tawag sa ${meaning}`, name, 3)];

  const { letters } = shapeOf(meaning);
  if (shapeOf(name).letters.endsWith('HH')) return [gapAtStart('who', `is ${meaning}`, name, 3)];
  if (/^V/.test(letters) && /^\w+[^s]s /.test(meaning))
    return [gapAtStart('what', meaning, name, 3)];
  if (/^A?[JE][pobt]/.test(letters)) return [gapAtStart('what', `is ${meaning}`, name, 3)];
  if (/^D?[JN]*N[CMV]/.test(letters)) {
    return [gapAtStart('which term', `means that ${meaning}`, name, 2.5)];
  }
  return [gapAtStart('what', `is the term for ${meaning}`, name, 3)];
}

function isAbbreviationOf(label: string, value: string): boolean {
  const initials = (value.match(/\b[A-Z]/g) ?? []).join('');
  return label === initials;
}

/** Asks for what follows the label. */
function valueGap(label: string, sign: string, value: string, fact: Fact, worth: number): Gap {
  if (fact.language === 'fil') return gapAtStart('ano', `ang ${label}`, value, worth);
  if (sign === ' =') return gapAtEnd(`${label} equals `, 'what', value, worth);
  if (/ (includes?|is|are)$/.test(label)) return gapAtEnd(`${label} `, 'what', value, worth);
  const verb = fact.kind === 'list' || /^\S+( \S+)?[^su]s$/.test(label) ? 'are' : 'is';
  return gapAtStart('what', `${verb} ${label}`, value, worth);
}

/** For "term: meaning" and "attribute: value". Null for any other statement. */
export function labelGaps(statement: string, fact: Fact): Gap[] | null {
  const [, label, sign, value] = LABELLED.map((form) => form.exec(statement)).find(Boolean) ?? [];
  if (!label || !sign || !value) return null;
  if (CONDITION.test(label)) {
    const isWhole = sign === ':' && !label.includes(',');
    return isWhole ? [gapAtEnd(`${label}, `, 'what happens', value, 1)] : [];
  }
  if (wordCount(label) > LONGEST_TERM_WORDS + 3 || !/[\p{L}\d]{3}|^(pH|[A-Z]{2})$/u.test(label))
    return [];

  if (YEAR_OR_DATE.test(label)) {
    const asks = fact.language === 'fil' ? 'kailan' : 'when';
    return wordCount(value) >= 3 ? [gapAtEnd(`${value} `, asks, label, 3)] : [];
  }
  if (!isTerm(label.replace(/^in [^,]+, | (includes?|is|are)$/i, ''))) return [];
  if (/^D[JN]*N[CMV]/.test(shapeOf(label).letters)) return [];

  if (shareIn(termsOf(label), termsOf(value)) === 1) return [];

  if (isAbbreviationOf(label, value) && fact.language === 'en') {
    return [gapAtEnd(`${label} stands for `, 'what', value, 3)];
  }

  const forward = (worth: number) => valueGap(label, sign, value, fact, worth);
  const isFigure = /^\W?\d| = /.test(value);
  if (isFigure || fact.kind !== 'sentence') return [forward(3)];
  if (isAttribute(label) && wordCount(label) <= 2) {
    return isTerm(fact.heading) && wordCount(fact.heading) <= 3 ? [forward(2)] : [];
  }
  if (sign === ' =' && wordCount(label) > 2) return [forward(2)];
  if (sign === ':' && wordCount(label) > wordCount(value)) return namingGaps(value, label, fact);
  return [...namingGaps(label, value, fact), forward(value.includes(' + ') ? 3.5 : 2)];
}

function fragmentKind(text: string): 'does' | 'done' | 'thing' | null {
  const { letters } = shapeOf(text);
  if (/^V/.test(letters) && /^\w+[^s]s (?!in |of )/.test(text)) return 'does';
  if (/^E[pb]/.test(letters)) return 'done';
  return /^[DJN]*N(o|p|w|E[pb])/.test(letters) && !/^[^w]*[CMV]/.test(letters) ? 'thing' : null;
}

/**
 * For a bullet whose subject is the heading, such as "Lowers blood glucose" under "Insulin".
 * Null for any other statement. Indents are lost, so no earlier bullet may have named a subject.
 */
export function headingGaps(statement: string, fact: Fact): Gap[] | null {
  const { heading, earlier, language } = fact;
  const fragment = language === 'en' ? fragmentKind(statement) : null;
  if (!fragment) return null;

  const namesThing =
    isTerm(heading) &&
    /^D?[JNH]{0,3}[NHV]$/.test(shapeOf(heading).letters) &&
    !isAttribute(heading);
  const keepsSubject = (text: string) => {
    const subject = termsOf(heading);
    const opensWithIt = shareIn(subject, termsOf(text).slice(0, subject.length)) === 1;
    return (
      opensWithIt || (!LABELLED.some((form) => form.test(text)) && fragmentKind(text) !== null)
    );
  };
  if (!namesThing || !earlier?.every(keepsSubject)) return [];

  if (fragment === 'does') return [gapAtStart('what', statement, heading, 2.5)];
  const described = statement.replace(/^[A-Z](?=[a-z ])/, lower);
  if (fragment === 'done') return [gapAtStart('what', `is ${described}`, heading, 2.5)];
  const definesIt = earlier.length === 0 && wordCount(statement) >= SHORTEST_DESCRIPTION_WORDS;
  return definesIt ? [gapAtStart('what', `is ${described}`, heading, 4)] : [];
}
