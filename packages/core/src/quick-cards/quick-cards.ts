import type { DraftCard } from '../generation/draft-card';
import type { SourcePage } from '../generation/source-page';
import { LIMITS } from '../limits';
import { fold } from '../text/fold';
import { detectLanguage } from '../text/language';
import { splitSentences } from '../text/sentences';
import { toStorable } from '../text/storable';
import { definitionCard } from './definition-card';
import type { FoundCard, Setting } from './found-card';
import { headingCard } from './heading-card';
import { type NoteLine, noteLines } from './note-lines';
import { pairCard } from './pair-card';
import { mergeQuestions } from './questions';
import { type Section, toSections } from './sections';
import { tableCards } from './table-cards';

/**
 * Makes cards by rule from definitions, "term – meaning" lines, questions with answers, tables and
 * headed lists. If there are more than `count`, those returned are spread evenly over the pages.
 */
export function quickCards(pages: SourcePage[], count = Infinity): DraftCard[] {
  const text = pages.map((page) => page.text).join('\n');
  const language = detectLanguage(text) ?? 'en';
  const commonWords = new Set(text.split(/[^A-Za-z-]+/).filter((word) => /^[a-z]/.test(word)));

  const cards = new Map<string, DraftCard>();
  for (const page of pages) {
    const setting = { language, commonWords, isPasted: page.number === null };
    for (const { front, back, quote } of pageCards(page, setting)) {
      const subject = subjectKey(front);
      const fits = [front, back].every((side) => side.trim() && side.length <= LIMITS.cardSide);
      if (!fits || cards.has(subject) || fold(front) === fold(back)) continue;
      const source = { page: page.number, quote: toStorable(quote.slice(0, LIMITS.sourceQuote)) };
      cards.set(subject, { front, back, source });
    }
  }
  return spread([...cards.values()], count);
}

function pageCards(page: SourcePage, setting: Setting): FoundCard[] {
  const lines = noteLines(page);
  if (!setting.isPasted && (isCover(page, lines) || isContents(lines))) return [];
  return toSections(mergeQuestions(lines), setting.isPasted).flatMap((section) =>
    sectionCards(section, setting),
  );
}

function sectionCards(section: Section, setting: Setting): FoundCard[] {
  let tableStart = 0;
  const fromLines = section.lines.flatMap((line, index) => {
    if (line.answer) return { front: line.text, back: line.answer, quote: line.written };
    if (!line.cells) return pairCard(section, index, setting) ?? definitionCards(line, setting);

    if (!section.lines[index - 1]?.cells) tableStart = index;
    const endsTable = !section.lines[index + 1]?.cells;
    return endsTable ? tableCards(section.lines.slice(tableStart, index + 1), setting) : [];
  });
  const fromHeading = headingCard(section, setting);
  return fromHeading ? [fromHeading, ...fromLines] : fromLines;
}

function definitionCards(line: NoteLine, setting: Setting): FoundCard[] {
  const sentences = splitSentences(line.text);
  // A paragraph that stops without a full stop goes on in the next column or page.
  const isCutOff = !setting.isPasted && sentences.length > 1 && /[a-z,-]$/.test(line.text);
  if (isCutOff) sentences.pop();
  return sentences.flatMap((sentence) => definitionCard(sentence, setting) ?? []);
}

function isContents(lines: NoteLine[]): boolean {
  return lines.filter((line) => /(?:\. ?){5}/.test(line.text) && /\d$/.test(line.text)).length > 2;
}

/** A first page with just a title, or one that names its author and little else. */
function isCover(page: SourcePage, lines: NoteLine[]): boolean {
  const namesAuthor = /^(?:author|instructor|lecturer|(?:prepared|presented) by)\b/im.test(
    page.text,
  );
  const isShort = lines.length <= 8 && page.text.length < 400;
  return (
    page.number === 1 && isShort && (namesAuthor || (lines.length === 1 && Boolean(lines[0]?.pair)))
  );
}

/** "Osmosis" and "What is osmosis?" ask the same thing. */
function subjectKey(front: string): string {
  return fold(front).replace(/^(?:what (?:is|are) (?:an? |the )?|ano ang )|\?$/g, '');
}

function spread<T>(items: T[], count: number): T[] {
  if (items.length <= count) return items;
  const step = items.length / count;
  const chosen = new Set(
    Array.from({ length: count }, (_, index) => Math.floor((index + 0.5) * step)),
  );
  return items.filter((_, index) => chosen.has(index));
}
