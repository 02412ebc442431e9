import type { Fact } from './facts';
import type { Gap } from './gap';
import type { WrittenCard } from './read-reply';
import { shareIn, termsOf } from './terms';

export type SourceFault =
  | 'unsupportedAnswer'
  | 'unsupportedQuestion'
  | 'changedNumber'
  | 'changedMeaning'
  | 'asksSomethingElse';

/** What a question may add to the passage's words without claiming anything. */
const ASKING_TERMS = termsOf(
  `term name called known mean refer define definition describe stand equal happen occur result
   kind type amount number percentage percent value year date long many located location found
   example main typical used purpose tawag tinatawag ibig sabihin kahulugan uri taon matatagpuan`,
);

/** Adding or dropping one of these turns a true statement into a false one. */
const QUALIFIERS = [
  /\b(not|no|never|cannot|without|hindi|wala|walang|huwag)\b|n['’]t\b/i,
  /\b(above|more than|greater|higher|exceeds?|at least)\b|[>≥]/i,
  /\b(below|less than|fewer|lower than|at most)\b|[<≤]/i,
  /\b(before|prior|bago)\b/i,
  /\b(after|following|pagkatapos)\b/i,
  /\b(except|unless|maliban)\b/i,
  /\b(since|until)\b/i,
];

const FITTING_QUESTION: Record<string, RegExp> = {
  when: /\b(when|(what|which) (year|date|month))\b/i,
  who: /\b(who|whom|which)\b/i,
  why: /\bwhy\b/i,
  how: /\bhow\b(?! (many|much|long))/i,
  'how long': /\b(how (long|many|much|soon|often)|^when)\b/i,
  'how many': /\bhow (many|much)\b/i,
  'how much': /\b(how \w+|what)\b/i,
  'what happens': /\bwhat\b/i,
  'which country': /\b((which|what) (country|nation)|who|where)\b/i,
  'which term': /\b(which|what) (is the )?term\b/i,
  what: /\b(what|which|who|where)\b/i,
  ano: /\b(ano|anong|alin|aling)\b/i,
  sino: /\bsino\b/i,
  kailan: /\b(kailan|anong (taon|petsa))\b/i,
};

const FIGURE = /(?:(?<!\w)[-−])?\p{N}+(?:[.,]\d+)*/gu;
const FIGURE_WITH_UNIT = /(\p{N}) ?(%|°? ?\p{L}+(?:\/\p{L}+)?)/gu;

const AUXILIARIES = [/^ (is|are|was|were|means)\b/, /^ (do|does|did)\b/];
const SCENE_SETTING = /^(as|while|although|despite|from) [^,]+, /i;
const KEPT_SHARE = { ofGap: 0.75, ofFreeCard: 0.5 };

function changesNumber(text: string, passage: string): boolean {
  const figures = (of: string) => of.replaceAll('−', '-').match(FIGURE) ?? [];
  const known: string[] = figures(passage);
  return figures(text).some((figure) => !known.includes(figure));
}

/** "15 mg every 4 hours" holds both numbers and both units of "4 mg", but not that pair. */
function changesUnit(answer: string, passage: string): boolean {
  const pairs = (of: string) =>
    [...of.matchAll(FIGURE_WITH_UNIT)].map(([, digit, unit = '']) => digit + termsOf(unit).join());
  return shareIn(pairs(answer), pairs(passage)) < Math.min(1, pairs(answer).length);
}

function inventsWords(question: string, { heading, text }: Fact): boolean {
  const known = [...termsOf(`${heading} ${text}`), ...ASKING_TERMS];
  // "Which hormone" and "anong lalawigan" name the answer's kind, which a passage often omits.
  const claims = question.replace(/\b(which|what|anong|aling) (?!is |are )[a-z]+/i, '');
  return shareIn(termsOf(claims), known) < Math.min(1, termsOf(claims).length);
}

/** How many times the question jumps backwards through the passage's words. */
function countJumps(asked: string[], clues: string[]): number {
  let jumps = 0;
  let at = -1;
  for (const term of asked.filter((term) => clues.includes(term))) {
    const ahead = clues.indexOf(term, at + 1);
    if (ahead < 0) jumps += 1;
    at = ahead < 0 ? clues.indexOf(term) : ahead;
  }
  return jumps;
}

/** The terms that directly follow a "no" or a "not". */
function negated(text: string): string[] {
  const denials = text.matchAll(/\b(?:no|without|walang|hindi) (\S+)/gi);
  return [...denials].flatMap(([, word = '']) => termsOf(word));
}

function addsPronoun(question: string, statement: string): boolean {
  const pronoun = /\b(it|its|they|them|their|he|she|his|her|you|your)\b/i;
  return pronoun.test(question) && !pronoun.test(statement);
}

function checkWording(card: WrittenCard, fact: Fact, statement: string): SourceFault | null {
  const passage = `${fact.heading} ${fact.text}`;
  const whole = `${card.front} ${card.back}`;
  if (changesNumber(whole, passage) || changesUnit(card.back, passage)) return 'changedNumber';
  if (!card.front.endsWith('?')) return 'asksSomethingElse';
  if (inventsWords(card.front, fact)) return 'unsupportedQuestion';
  if (addsPronoun(card.front, statement)) return 'unsupportedQuestion';
  if (negated(statement).some((term) => !negated(whole).includes(term))) return 'changedMeaning';
  const differs = (qualifier: RegExp) => qualifier.test(whole) !== qualifier.test(statement);
  return QUALIFIERS.some(differs) ? 'changedMeaning' : null;
}

/** Whether the question has the grammar of one that the gap answers. */
function pointsAtGap(question: string, { before, asks, after }: Gap): boolean {
  if (asks === 'what' && /\b(by|with|through) $/.test(before) && /^How /.test(question))
    return true;
  if (!FITTING_QUESTION[asks]?.test(question)) return false;

  const isSubject = after !== '' && /(^|, )$/.test(before) && asks !== 'when';
  const opening = (text: string) => AUXILIARIES.find((auxiliary) => auxiliary.test(text));
  const rest = /\b(?:what|who)( .*)/i.exec(question)?.[1] ?? '';
  // An added "did" or "was" turns the doer into the one that it was done to.
  if (isSubject) return opening(rest) === undefined || opening(rest) === opening(after);

  const asksForName = /\b(term|name) (for|of)\b/.test(question);
  if (asksForName) return /\b(called|known as|termed|referred to as) $/.test(before);
  // "What is X" fits "X: …" and "X is …", but not "X causes …".
  const endsInVerb = !/(:|[-–—=]|\b(is|are|was|were|as|of|in|at|on|for|to|by|with|from)) $/.test(
    before,
  );
  return !(asks === 'what' && endsInVerb && /^What (is|are|was|were) /.test(question));
}

/** For a question that the model wrote about a gap. Null: the passage bears the card out. */
export function findGapFault(card: WrittenCard, fact: Fact, gap: Gap): SourceFault | null {
  const fault = checkWording(card, fact, gap.before + gap.answer + gap.after);
  if (fault) return fault;

  const meaningful = (text: string) => termsOf(text).filter((term) => !ASKING_TERMS.includes(term));
  const mainClause = gap.before.replace(SCENE_SETTING, '');
  const [before, after] = [meaningful(mainClause), meaningful(gap.after)];
  const asked = termsOf(card.front);
  const essentials = [...before.slice(-2), ...after.slice(0, 2)];
  const clues = [...before, ...after];
  // A clause may move to the other end, but within one the order says who does what to whom.
  const allowedJumps = /,|\b(if|when|because)\b/i.test(gap.before + gap.after) ? 1 : 0;
  const isFaithful =
    essentials.every((term) => asked.includes(term)) &&
    (clues.length === 0 || shareIn(clues, asked) >= KEPT_SHARE.ofGap) &&
    countJumps(asked, clues) <= allowedJumps;
  return isFaithful && pointsAtGap(card.front, gap) ? null : 'asksSomethingElse';
}

/** Where `part` stands in `terms`, word for word. */
function findRun(part: string[], terms: string[]): number {
  return terms.findIndex((_, start) => part.every((term, at) => terms[start + at] === term));
}

/** For a card whose answer the model chose too. Null: the passage bears the card out. */
export function findFreeCardFault(card: WrittenCard, fact: Fact): SourceFault | null {
  const fault = checkWording(card, fact, fact.text);
  if (fault) return fault;

  const [stated, asked, answer] = [termsOf(fact.text), termsOf(card.front), termsOf(card.back)];
  const start = answer.length > 0 ? findRun(answer, stated) : -1;
  if (start < 0) return 'unsupportedAnswer';

  const clues = [...stated.slice(0, start), ...stated.slice(start + answer.length)];
  const neighbours = clues.slice(Math.max(0, start - 1), start + 1);
  const isFaithful =
    neighbours.every((term) => asked.includes(term)) &&
    shareIn(clues, asked) >= KEPT_SHARE.ofFreeCard &&
    countJumps(asked, clues) <= 1;
  return isFaithful ? null : 'asksSomethingElse';
}
