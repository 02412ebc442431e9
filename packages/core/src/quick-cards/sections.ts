import { ATTRIBUTE, DIVISION, EMPTY_HEADING, SKIPPED_SECTION } from './labels';
import type { NoteLine } from './note-lines';
import { hasWord, isTerm, isTitleCase, withoutEndMark, wordCount } from './phrases';

/** A heading and the lines up to the next one. */
export interface Section {
  heading: NoteLine | undefined;
  /** The heading's words, or '' if they name no subject. */
  name: string;
  /** The name of the slide or main heading that this section is part of, if it is a lesser one. */
  parent: string;
  opensPage?: boolean;
  lines: NoteLine[];
}

const LONGEST_HEADING = 160;
const LONGEST_HEADING_WORDS = 12;

/** Leaves out agendas, references and the like. */
export function toSections(lines: NoteLine[], isPasted: boolean): Section[] {
  let section: Section = { heading: undefined, name: '', parent: '', lines: [] };
  const sections = [section];
  let title = '';

  for (const [index, line] of lines.entries()) {
    if (isHeading(line, lines[index - 1], lines[index + 1])) {
      const words = headingWords(line);
      const name = EMPTY_HEADING.test(words) ? '' : words;
      const isLesser =
        index > 0 &&
        !line.markedAsHeading &&
        (line.text.endsWith(':') || ATTRIBUTE.test(line.pair?.term ?? words));
      section = {
        heading: line,
        name,
        parent: isLesser ? title : '',
        opensPage: index === 0,
        lines: [],
      };
      if (!isLesser) title = name;
      if (!SKIPPED_SECTION.test(words)) sections.push(section);
      else if (!isPasted && (index === 0 || /^(?:references|bibliography)$/i.test(words))) break;
      else title = '';
    } else if (line.afterBlank && endsAtBlank(section, line)) {
      section = { heading: undefined, name: '', parent: '', lines: [line] };
      sections.push(section);
    } else {
      section.lines.push(line);
    }
  }
  return sections;
}

function endsAtBlank({ lines }: Section, line: NoteLine): boolean {
  return lines.length > 0 && !(line.marker && lines[lines.length - 1]?.marker);
}

function headingWords({ text, pair }: NoteLine): string {
  const words = pair && DIVISION.test(pair.term) ? pair.meaning : text;
  return withoutEndMark(words.replace(/^(?:\d{1,2}\.){1,4}\d{0,2} /, ''));
}

function isHeading(
  line: NoteLine,
  above: NoteLine | undefined,
  below: NoteLine | undefined,
): boolean {
  const { text, pair } = line;
  if (line.cells || line.answer || text.length > LONGEST_HEADING || !hasWord(text)) return false;
  if (line.markedAsHeading || (pair && DIVISION.test(pair.term))) return true;
  if (text.endsWith(':'))
    return wordCount(text) <= 2 * LONGEST_HEADING_WORDS && !text.includes('. ');
  if (wordCount(text) > LONGEST_HEADING_WORDS || /[.,;]$/.test(text)) return false;

  if (pair) {
    const startsRun =
      below?.pair?.separator === pair.separator &&
      below.marker === line.marker &&
      isTerm(below.pair.term);
    if (/^(?:step|phase|stage) /i.test(pair.term) && below && !below.pair) return true;
    const opensProse = line.afterBlank && below && below.text.length > LONGEST_HEADING;
    return (
      Boolean(!above || opensProse) &&
      !line.marker &&
      below !== undefined &&
      !startsRun &&
      isTitleCase(text)
    );
  }
  if (text.endsWith('?')) return !line.marker && !above && Boolean(below?.marker);
  if (line.marker) {
    return Boolean(below?.marker && (below.indent > line.indent || outranks(line, below)));
  }
  if (/ (?:is|are|ay|means|refers) /.test(text)) return false;
  if (!above || line.afterBlank || SKIPPED_SECTION.test(text)) return true;
  if (!below || below.afterBlank) return false;
  const opensText =
    below.pair !== undefined ||
    wordCount(below.text) > LONGEST_HEADING_WORDS ||
    below.text.endsWith('.');
  return Boolean(below.marker || below.cells) || (opensText && isTitleCase(text));
}

function kindOf({ marker }: NoteLine): 'number' | 'letter' | 'bullet' {
  if (/\d/.test(marker)) return 'number';
  return /[a-z][.)]/i.test(marker) ? 'letter' : 'bullet';
}

/** A numbered or lettered line stands above the bullets that follow it. */
function outranks(line: NoteLine, below: NoteLine): boolean {
  return kindOf(line) !== 'bullet' && kindOf(below) === 'bullet';
}

/** The headings that a card must repeat to make sense away from its page. */
export function subjectOf({ parent, name }: Section): string {
  return [parent, name].filter((part) => part && !part.endsWith('?')).join(' › ');
}
