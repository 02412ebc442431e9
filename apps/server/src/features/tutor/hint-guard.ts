import { fold } from '@flashcard-quiz/core/text/fold';
import { isStopWord } from '@flashcard-quiz/core/text/language';

type Sides = { front: string; back: string };

const BLANK = '____';
const WORD = /\p{N}+(?:[.,]\p{N}+)+|[\p{L}\p{M}\p{N}]+/gu;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
/** An answer with more key words than this is a sentence, and a clue may borrow a few of them. */
const SHORT_ANSWER_WORDS = 5;
const NUMBER_WORDS = `zero|sero one|isa two|dalawa three|tatlo four|apat five|lima six|anim
  seven|pito eight|walo nine|siyam ten|sampu eleven twelve`.split(/\s+/);

export const asksForHint = (message: string) => /\b(hints?|clues?|pahiwatig)\b/i.test(message);

/** Gives each way of writing a word one form: "Four", "apat" and "4", or "1,000" and "1000". */
function wordsIn(text: string): string[] {
  return (fold(text.normalize('NFKC')).match(WORD) ?? []).map((word) => {
    const number = NUMBER_WORDS.findIndex((names) =>
      names.split('|').some((name) => word === name || word === `${name}ng`),
    );
    return number >= 0 ? String(number) : word.replaceAll(',', '');
  });
}

/** The words that tell the answer: those that the question does not show, if there are any. */
function keyWords({ front, back }: Sides): string[] {
  const all = [...new Set(wordsIn(back))];
  const shown = new Set(wordsIn(front));
  const meaningful = all.filter((word) => !isStopWord(word));
  const hidden = meaningful.filter((word) => !shown.has(word));
  const letters = all.filter((word) => word.length === 1 && !shown.has(word));
  return [hidden, letters, meaningful, all].find((words) => words.length > 0) ?? [back.trim()];
}

function reveals(chunk: string, keyWord: string): boolean {
  if (UNSPACED_SCRIPT.test(keyWord) || wordsIn(keyWord).length === 0) {
    return chunk.normalize('NFKC').includes(keyWord.normalize('NFKC'));
  }
  const words = wordsIn(chunk);
  // Joined too, for a word that is spelled out as M-A-N-I-L-A.
  return [...words, words.join('')].some((word) => {
    if (word === keyWord) return true;
    if (/^\d/.test(keyWord)) return word.replace(/[a-z]+$/, '') === keyWord;
    if (keyWord.length <= 4) return word === `${keyWord}s` || `${word}s` === keyWord;
    return word.includes(keyWord.slice(0, Math.max(5, keyWord.length - 2)));
  });
}

/**
 * Blanks out the cards' answers in a reply as it streams. Each word is held back until it is
 * whole, so an answer that arrives in pieces never shows. With no cards, text passes at once.
 */
export function createHintGuard(cards: Sides[]) {
  const secrets = cards.map((card) => {
    const words = keyWords(card);
    const allowance = words.length > SHORT_ANSWER_WORDS ? Math.floor(words.length / 3) : 0;
    return { words, allowance, given: new Set<string>() };
  });
  let held = '';

  function isSecret(chunk: string): boolean {
    return secrets.some(({ words, allowance, given }) => {
      const told = words.filter((word) => !given.has(word) && reveals(chunk, word));
      if (given.size + told.length > allowance || told.some((word) => /\d/.test(word))) return true;
      for (const word of told) given.add(word);
      return false;
    });
  }

  const screen = (text: string) =>
    text.replace(/\S+/g, (chunk) =>
      isSecret(chunk) ? BLANK + (/(?<=\w)[.,;:!?]$/.exec(chunk)?.[0] ?? '') : chunk,
    );

  return {
    push(piece: string): string {
      if (secrets.length === 0) return piece;
      const text = held + piece;
      const unfinishedFrom = text.search(/\S*$/);
      held = text.slice(unfinishedFrom);
      return screen(text.slice(0, unfinishedFrom));
    },
    end: () => screen(held),
  };
}
