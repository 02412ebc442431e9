import { fold } from '../text/fold';
import { LETTERS } from './answer-key';
import { startsWithCapital } from './answer-kind';
import { contentWords } from './content-words';
import type { FillQuestion, QuizCard } from './question';

const MOST_TYPED = { characters: 40, words: 4 };

/** A number, or a word with any inner hyphens and digits. Scripts without spaces come in pieces. */
const TERM = new RegExp(
  `[-−]?\\d+(?:[.,:/–-]\\d+)*[⁰¹²³⁴-⁻]*(?:st|nd|rd|th)?|[${LETTERS}](?:[${LETTERS}\\d₀-₉]|[-'’](?=[${LETTERS}\\d])){0,29}`,
  'g',
);

/** A front that asks or instructs cannot be worked out from its answer. */
const NOT_A_TERM = new RegExp(
  [
    '[?？:]|__',
    '^(?:what|who|when|where|why|how|which|define|describe|explain|name|list|give|state)\\b',
    '^(?:ano|anong|sino|kailan|saan|bakit|paano|alin|ilan|ibigay|ipaliwanag|ilarawan)\\b',
    '\\b(?:function|role|purpose|cause|effect|sign|symptom|type|step|example|meaning|dose)s? (?:of|for|in)\\b',
    '\\b(?:kahulugan|halimbawa|uri|gamit|layunin) ng\\b',
  ].join('|'),
);

function isTypeable(text: string): boolean {
  const trimmed = text.trim();
  const words = trimmed.split(/\s+/).length;
  return trimmed.length <= MOST_TYPED.characters && words <= MOST_TYPED.words;
}

function canAskFront({ front, back }: QuizCard): boolean {
  const term = fold(front);
  const words = contentWords(front);
  const backWords = contentWords(back);
  const isGivenAway = words.length > 0 && words.every((word) => backWords.includes(word));
  const needsOtherKeyboard = !/[a-z\d]/.test(term) && /[A-Za-z]/.test(back);
  return isTypeable(front) && !NOT_A_TERM.test(term) && !isGivenAway && !needsOtherKeyboard;
}

/** Prefers figures, then names, then long words; never by choice one that can be read elsewhere. */
function keyTerm({ front, back }: QuizCard): { start: number; end: number } {
  const termsOf = (text: string) => [...text.matchAll(TERM)];
  const terms = termsOf(back);
  const uses = new Map<string, number>();
  for (const [term] of [...terms, ...termsOf(front)]) {
    uses.set(fold(term), (uses.get(fold(term)) ?? 0) + 1);
  }

  let best = { start: 0, end: Array.from(back).slice(0, 4).join('').length, score: -Infinity };
  for (const { 0: term, index: start } of terms) {
    if (!isTypeable(term)) continue;
    const end = start + term.length;
    const opensSentence = /(?:^|[.!?:;\n•(-])\s*$/.test(back.slice(Math.max(0, start - 3), start));
    const isNumber = /^[-−]?\d/.test(term);
    const numbersAnItem = isNumber && term.length <= 2 && /^[.)]\s/.test(back.slice(end, end + 2));

    let score = Math.min(term.length, 12);
    if (isNumber) score += numbersAnItem ? -40 : 16;
    else if (contentWords(term).length === 0) score -= 30;
    else if (startsWithCapital(term) && !opensSentence) score += 6;
    else if (/(?:ly|ing|ed)$/.test(term)) score -= 4;
    if (uses.get(fold(term)) !== 1) score -= 20;

    if (score > best.score) best = { start, end, score };
  }
  return best;
}

/** A long back is never typed whole: the short side is asked for, or one key term. */
export function fillInQuestion(card: QuizCard, strictSpelling: boolean): FillQuestion {
  const { id: cardId, front, back } = card;
  const common = { type: 'fill', cardId, ...(strictSpelling && { strictSpelling }) } as const;

  if (isTypeable(back)) return { ...common, ask: 'back', prompt: front, answer: back };
  if (canAskFront(card)) return { ...common, ask: 'front', prompt: back, answer: front };

  const { start, end } = keyTerm(card);
  return {
    ...common,
    ask: 'blank',
    prompt: front,
    answer: back.slice(start, end),
    around: { before: back.slice(0, start), after: back.slice(end) },
  };
}
