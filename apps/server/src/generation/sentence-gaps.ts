import type { Language } from '@flashcard-quiz/core/text/language';
import type { Gap } from './gap';
import { questionWordFor, shapeOf } from './phrase-shape';
import { termsOf } from './terms';

/** In each pattern, group 1 is what comes before the answer and group 2 is the answer. */
const rule = (before: string, answer: string, then: string, worth: number, asks = 'what') => ({
  pattern: new RegExp(`^(${before})(${answer})${then}`),
  worth,
  asks,
});

const NOUNS = '[JNH]*[NH]';
const PHRASE = `G?D?${NOUNS}(?:[o&]D?${NOUNS})?`;
const OPENING = '(?:[pwb][^,]*,)?';

/** Matched against a sentence's `PhraseShape`. */
const ENGLISH_SHAPES = [
  rule('', PHRASE, 'C(?=D)', 3),
  rule(OPENING, PHRASE, 'A?(?:[CM]|V(?![CMV])|E(?![pb]))(?!$)', 1),
  rule('.*[NHr]A?[CMVE]+A?[pbt]?', PHRASE, '$', 1.1),
  rule('.*[NHr]A?[CMVE].*[NJ][pbt]', PHRASE, '$', -0.5),
];

const NUMBER = String.raw`(?:\d+(?:[.,]\d+)*|(?:three|four|five|six|seven|eight|nine|ten|twelve)(?= ))`;
const FIGURE = String.raw`(?:(?:[Aa]bout|approximately|around|[Oo]ver|nearly|some|at least|up to) )?[~₱$−-]?${NUMBER}(?:(?: to | ?[-–] ?)${NUMBER})?`;
const AMOUNT = String.raw`${FIGURE} ?(?:%|° ?[CF]|percent|mm ?Hg|[mkcµnd]?[gLlm](?:\/\w+)?|[KMG]B|bpm)(?!\w)`;
const DURATION = String.raw`${FIGURE} (?:ms|(?:milli)?second|minute|hour|day|week|month|year)s?\b`;
const DATE = String.raw`(?:[A-Z][a-z]+ (?:\d{1,2}, )?)?(?:1\d|20)\d\d\b(?![-–,]\d|,? (?:and|or|at) \d)`;
const LIST = '[^,]+(?:, [^,]+)*,? (?:and|or) [^,]+';
/** Up to the sentence's first figure, so that half of a range or a list is never the answer. */
const NO_FIGURE_YET = String.raw`(?:\D*? )??`;
const WHOLE_FIGURE = String.raw`(?! ?(?:to|and|or|[-–±]) ?\d)`;

/** Matched against the sentence itself. */
const WORDINGS = {
  en: [
    rule('.* (?:is|are) (?:called|known as|termed|referred to as) ', '[^,]+', '$', 4),
    rule(NO_FIGURE_YET, AMOUNT, WHOLE_FIGURE, 2.5, 'how much'),
    rule(NO_FIGURE_YET, `(?:in|within|after) ${DURATION}`, '$', 2.6, 'when'),
    rule(NO_FIGURE_YET, DURATION, WHOLE_FIGURE, 2.5, 'how long'),
    rule(NO_FIGURE_YET, `(?:[Ii]n|[Oo]n) ${DATE}`, '(?:$|, | by )', 2, 'when'),
    rule(
      NO_FIGURE_YET,
      `(?!${DATE})${FIGURE}`,
      '(?=(?: [a-z]+)? [a-z]+s\\b)(?! of )(?! (?:ms|hour|minute|day|week|month|year))',
      1.5,
      'how many',
    ),
    rule('', '(?:\\S+ ){0,4}?\\S+', ' (?:refers? to|means|is defined as) ', 3.5),
    rule('.* (?:consists? of|includes?|composed of|made up of|divided into) ', LIST, '$', 2.5),
    rule('[^,]* (?<!only |even )', '(?:if|when|before|after) [^,]+', '$', 1.2, 'when'),
    rule('.* ', 'by [a-z]+ing [^,]+', '$', 2, 'how'),
    rule('.*[^y] ', 'because [^,]+', '$', 2, 'why'),
  ],
  fil: [
    rule('', 'Si(?: [A-Z]\\S*)+', ' a(?:y|ng) ', 3, 'sino'),
    rule('', 'Ang (?:\\S+ ){0,3}?\\S+', ' a(?:y|ng) ', 2.5, 'ano'),
    rule(NO_FIGURE_YET, `[Nn]oong ${DATE}`, '', 2, 'kailan'),
    rule('.* (?:tinatawag na|kilala bilang) ', '[^,]+', '$', 3, 'ano'),
    rule('\\S+ ni .* ang ', '[A-Z]\\S*(?: [A-Z]\\S*)*', '$', 1, 'ano'),
  ],
};

/** Names and technical words make better answers than "the ships" or "more change". */
function specificity(answer: string, opensSentence: boolean): number {
  const words = answer.replace(/^(an?|the) /i, '');
  if (/^(more|less|new|similar|particular|certain|different|second|same) /.test(words)) return -2;
  if ((opensSentence ? /.[A-Z]/ : /[A-Z]/).test(words)) return 0.8;
  if (/^the \S{1,8}$/i.test(answer)) return -1;
  return /\S{9}| /.test(words) ? 0.5 : 0;
}

function cut(statement: string, [start, end]: [number, number], asks: string, worth: number): Gap {
  const answer = statement.slice(start, end);
  return { before: statement.slice(0, start), asks, after: statement.slice(end), answer, worth };
}

/** In a story, "the ships" or "volunteers" means nothing without the sentences before it. */
function isPassingMention({ answer, before, asks }: Gap, statement: string, letters: string) {
  const isPast = /^[^CMV]*E/.test(letters) || /\b(was|were|had|did)\b/.test(statement);
  const isName = asks !== 'what' || (before === '' ? /.[A-Z]/ : /[A-Z]/).test(answer);
  return isPast && !isName && !/\S{11}/.test(answer);
}

function phraseGaps(statement: string): Gap[] {
  const shape = shapeOf(statement);
  return ENGLISH_SHAPES.flatMap(({ pattern, worth }) => {
    const [, before, answer] = pattern.exec(shape.letters) ?? [];
    if (before === undefined || answer === undefined) return [];
    const span = shape.span(before.length, before.length + answer.length);
    const asks = answer.endsWith('HH') ? 'who' : questionWordFor(statement.slice(...span));
    const gap = cut(statement, span, asks, worth);
    // The longer the way to a gap at the end, the more a question has to be rearranged.
    const awkwardness = gap.after === '' ? Math.max(0, before.length - 8) / 6 : 0;
    if (worth < 3 && isPassingMention(gap, statement, shape.letters)) return [];
    return [{ ...gap, worth: worth + specificity(gap.answer, before === '') - awkwardness }];
  });
}

/** For a full sentence: its subject, its object, or a name, date or figure in it. */
export function sentenceGaps(statement: string, language: Language): Gap[] {
  const worded = WORDINGS[language].flatMap(({ pattern, asks, worth }) => {
    const [, before, answer] = pattern.exec(statement) ?? [];
    if (before === undefined || answer === undefined) return [];
    return [cut(statement, [before.length, before.length + answer.length], asks, worth)];
  });
  const gaps = language === 'en' ? [...worded, ...phraseGaps(statement)] : worded;
  const cluesNeeded = ({ worth }: Gap) => (worth >= 2 ? 2 : 3);
  return gaps
    .filter((gap) => termsOf(`${gap.before} ${gap.after}`).length >= cluesNeeded(gap))
    .filter((gap, _, all) => !all.some((o) => o.answer === gap.answer && o.worth > gap.worth));
}
