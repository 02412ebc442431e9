import { isTerm, oneOf } from '@flashcard-quiz/core/quick-cards/phrases';
import { collapseSpaces } from '@flashcard-quiz/core/text/fold';
import type { Language } from '@flashcard-quiz/core/text/language';
import { givesAnswerAway } from './check-card';
import type { Fact } from './facts';
import type { Gap } from './gap';
import { headingGaps, labelGaps } from './label-gaps';
import { sentenceGaps } from './sentence-gaps';
import { answerTermsOf, shareIn, termsOf, wordCount } from './terms';

const MOST_WORDS = { answer: 10, question: 24, unclearQuestion: 3, heading: 4 };

const ASIDE = /^(note|nb|tip|remember|important|warning|recall|definition|tandaan|paalala): /i;
const CONNECTIVES = `so|then|and|but|thus|hence|therefore|however|also|likewise|similarly|finally|
  again|later|currently|instead|moreover|furthermore|additionally|(first|second|third)(?=,)|
  in (fact|contrast|addition|general|turn)|for (example|instance)|as a result|on the other hand`;
const CONNECTIVE = new RegExp(`^((${CONNECTIVES.replace(/\n +/g, '')}),? )+`, 'i');
/** One that makes an exception belongs to the statement. */
const BRACKETED = / \((?!except|unless|only|not )[^()]*\)|\*+$/g;
const INSERTION = /, (however|also (called|known as|referred to)|including|such as)[^,]*,/g;
const AFTERTHOUGHT =
  /(;|(?<!ing), (which|whose|while|whereas|so|but(?! not| only)|and (the|an?|it|they|then|thus)|such as|e\.g\.|(?!including|during)[a-z]{3,}ing(?= \S+ \S+ \S))| - e\.g\.)\s.*$/;
const VAGUE_NOUN = oneOf(`
  people, persons?, humans?, individuals?, examples?, results?, ways?, things?, others?, times?,
  cases?, process, system, value, situation, difference, problem, approach(?:es)?, role, effects?,
  reasons?, purposes?, fact, question, term, goal, numbers?, kinds?, types?, forms?, parts?, day,
  one, two, lahat`);
const POINTS_BACK: Record<Language, RegExp> = {
  en: /\b(this|these|those|such|for example|the (former|latter|following))\b|^\W*(it|they|he|she|we|you)\b/i,
  fil: /\b(ito|nito|iyon|noon|siya|sila|ako|ko|niya)\b/i,
};

/** The main statement, without the asides that would make its question long. */
function statementOf(text: string): string {
  return collapseSpaces(text.replace(BRACKETED, ''))
    .replace(ASIDE, '')
    .replace(CONNECTIVE, '')
    .replace(INSERTION, '')
    .replace(AFTERTHOUGHT, '')
    .replace(/^([^,]{25,}), and .*/, '$1')
    .replace(/(?<!but) also (?!known|called)/, ' ')
    .replace(/[.!]$/, '');
}

function isFair({ before, asks, after, answer }: Gap): boolean {
  const question = `${before} ${after}`;
  const splitsPhrase = asks.startsWith('how ') && /\bthe (\w+ing )?$/.test(before);
  return (
    !splitsPhrase &&
    answer.length > 1 &&
    wordCount(answer) <= MOST_WORDS.answer &&
    wordCount(question) <= MOST_WORDS.question &&
    !VAGUE_NOUN.test(answer.replace(/^(an? |the |ang )?(\w+est )?/i, '')) &&
    !/^(its|their|his|her|every) /i.test(answer) &&
    !givesAnswerAway({ front: question, back: answer })
  );
}

/** The heading, if the question would be unclear without it and it does not hint at the answer. */
export function contextFor({ before, after, answer }: Gap, { heading, kind }: Fact): string {
  const clues = termsOf(`${before} ${after}`);
  const subject = termsOf(heading);
  const isFigureForLabel = before === '' && /^\W?\d/.test(answer);
  const isNeeded =
    (clues.length <= MOST_WORDS.unclearQuestion || isFigureForLabel) &&
    (kind !== 'list' || clues.length <= 2) &&
    !/^ (is the term|ang|ay) /.test(after);
  const adds = shareIn(subject, [...clues, ...answerTermsOf(answer)]) === 0;
  const isName =
    /^\p{Lu}/u.test(heading) &&
    isTerm(heading) &&
    !heading.includes(' of ') &&
    wordCount(heading) <= MOST_WORDS.heading;
  return isNeeded && adds && isName ? heading : '';
}

/** The ways to ask about a fact, best first. */
export function findGaps(fact: Fact): Gap[] {
  const statement = statementOf(fact.text);
  // Only the model can tell how "Mayon" relates to "Albay".
  if (fact.kind === 'pair' || POINTS_BACK[fact.language].test(statement)) return [];

  const gaps =
    labelGaps(statement, fact) ??
    headingGaps(statement, fact) ??
    sentenceGaps(statement, fact.language);
  return gaps.filter(isFair).sort((a, b) => b.worth - a.worth);
}
