import { answerKey } from './answer-key';
import type { QuizCard } from './question';

/** Leaves out what `answerKey` may add or drop: the letters of articles, x for ×, o for º, and 0. */
const KEPT_BY_EVERY_KEY = new Uint8Array(128);
for (const character of '123456789bcdfijklpqrsuvwyz') {
  KEPT_BY_EVERY_KEY[character.charCodeAt(0)] = 1;
}

function isKept(code: number): boolean {
  if (code < 128) return KEPT_BY_EVERY_KEY[code] === 1;
  const isOtherAlphabet = code >= 0x430 && code < 0x1ab0;
  return isOtherAlphabet || (code >= 0x3040 && code < 0xd800);
}

/** Texts with the same key have the same fingerprint, which is many times cheaper to work out. */
function fingerprint(text: string): number {
  const plain = text.normalize('NFKD').toLowerCase();
  let hash = 0;
  for (let index = 0; index < plain.length; index++) {
    const code = plain.charCodeAt(index);
    if (isKept(code)) hash = (Math.imul(hash, 31) + code) & 0x3fffffff;
  }
  return hash;
}

/** For each text, the cards whose given side has the same key. Reads the deck once. */
export function findLookAlikes(
  cards: readonly QuizCard[],
  side: 'front' | 'back',
  texts: readonly string[],
): QuizCard[][] {
  const fingerprints = new Set(texts.map(fingerprint));
  const keys = texts.map((text) => answerKey(text));
  const found = new Map(keys.map((key): [string, QuizCard[]] => [key, []]));

  for (const card of cards) {
    if (fingerprints.has(fingerprint(card[side]))) found.get(answerKey(card[side]))?.push(card);
  }
  return keys.map((key) => found.get(key) ?? []);
}
