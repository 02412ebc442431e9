import { splitSentences } from '../text/sentences';
import { type FoundCard, quoteOf, type Setting } from './found-card';
import { ATTRIBUTE, DIVISION, EMPTY_HEADING, HANDOUT_LABEL, NAMES_A_SET } from './labels';
import type { NoteLine } from './note-lines';
import {
  hasHigherMaths,
  hasLetter,
  isTerm,
  pointsElsewhere,
  withoutEndMark,
  wordCount,
} from './phrases';
import { type Section, subjectOf } from './sections';

const MOST_ITEMS = 12;
const LONGEST_ITEM_WORDS = 14;
const ENUMERATE = { en: 'Enumerate', fil: 'Isa-isahin' };

const MEANING_OF_HEADING =
  /^(?:(?:it|this|these|they) )?(?:(?:is|are) (?=an? |the )|(?:is|are) defined as |refers? to |means )|^(?:ito ay|ito'y|ito’y|ito(?= ang)) (?:tumutukoy sa )?|^tumutukoy (?:ito )?sa /i;

/** Makes a card of a heading and the list or the one-line meaning under it. */
export function headingCard(section: Section, setting: Setting): FoundCard | undefined {
  const { heading, name } = section;
  if (!heading || HANDOUT_LABEL.test(name) || DIVISION.test(name)) return undefined;
  if (!name) {
    // "Key points:" says something only together with the title above it.
    const named = { ...section, name: withoutEndMark(heading.text) };
    return subjectOf(section) ? listCard(named, heading, setting) : undefined;
  }
  const card = meaningCard(section, heading, setting) ?? listCard(section, heading, setting);
  return card && (setting.isPasted || (hasLetter(card.back) && !hasHigherMaths(card.quote)))
    ? card
    : undefined;
}

function meaningCard(
  section: Section,
  heading: NoteLine,
  { isPasted }: Setting,
): FoundCard | undefined {
  const [first, second] = section.lines;
  if (!first || first.pair || first.cells || !isTerm(section.name)) return undefined;
  const sentence = splitSentences(first.text)[0] ?? '';
  const back = sentence.replace(MEANING_OF_HEADING, '');

  const isOnlyItem =
    (isPasted || !section.opensPage) &&
    !second &&
    (first.marker !== '' || heading.text.endsWith(':'));
  const isNounPhrase =
    /^(?:an?|the) /i.test(back) &&
    !/ (?:is|are|was|were|has|have|can|will) |[.:]$/.test(back) &&
    wordCount(back) > 4;
  if ((back === sentence && !isOnlyItem && !isNounPhrase) || pointsElsewhere(back))
    return undefined;
  if (ATTRIBUTE.test(section.name) && !section.parent) return undefined;

  const front = ATTRIBUTE.test(section.name) ? subjectOf(section) : section.name;
  return { front, back: withoutEndMark(back), quote: quoteOf([heading, first]) };
}

function listCard(section: Section, heading: NoteLine, setting: Setting): FoundCard | undefined {
  const { name, parent } = section;
  const isSet = NAMES_A_SET.test(name);
  const items = listItems(section, isSet || (setting.isPasted && heading.text.endsWith(':')));
  if (items.length < 2 || items.length > MOST_ITEMS) return undefined;

  // Entries with meanings get cards of their own; a set of them is also worth naming.
  const entries = items.filter((item) => item.pair && isTerm(item.pair.term));
  const namesEntries = isSet && entries.length === items.length;
  if (!namesEntries && entries.length >= items.length / 2) return undefined;
  const answers = items.map((item) =>
    withoutEndMark(namesEntries && item.pair ? item.pair.term : item.text),
  );
  const isClean = (answer: string) =>
    wordCount(answer) <= LONGEST_ITEM_WORDS &&
    hasLetter(answer) &&
    !answer.endsWith('?') &&
    !pointsElsewhere(answer);
  if (!answers.every(isClean)) return undefined;

  const subject = name.replace(/,? (?:are |is |include )?(?:the following|as follows)$/, '');
  if (pointsElsewhere(subject) || (ATTRIBUTE.test(name) && !parent)) return undefined;
  if (
    !isSet &&
    !isTerm(subject.replace(':', '')) &&
    !name.endsWith('?') &&
    !/ (?:are|include)$/.test(name)
  )
    return undefined;

  const needsParent =
    !setting.isPasted ||
    ATTRIBUTE.test(name) ||
    EMPTY_HEADING.test(name) ||
    (isSet && wordCount(name) === 1);
  const topic = name.endsWith('?')
    ? name
    : subjectOf({ ...section, name: subject, parent: needsParent ? parent : '' });
  const isOrdered = items.every((item) => /\d/.test(item.marker));
  return {
    front:
      isSet && !name.endsWith('?')
        ? `${ENUMERATE[setting.language]}: ${topic} (${items.length})`
        : topic,
    back: answers
      .map((answer, index) => `${isOrdered ? `${index + 1}.` : '•'} ${answer}`)
      .join('\n'),
    quote: quoteOf([heading, ...items]),
  };
}

function listItems({ lines }: Section, mayLackMarkers: boolean): NoteLine[] {
  const first = lines[0];
  if (!first || (!first.marker && !mayLackMarkers)) return [];
  const end = lines.findIndex(
    (line) => line.cells !== undefined || Boolean(line.marker) !== Boolean(first.marker),
  );
  return (end < 0 ? lines : lines.slice(0, end)).filter((line) => line.indent <= first.indent + 1);
}
