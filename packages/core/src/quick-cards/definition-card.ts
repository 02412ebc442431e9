import type { FoundCard, Setting } from './found-card';
import {
  isTerm,
  oneOf,
  pointsElsewhere,
  withoutAsides,
  withoutEndMark,
  wordCount,
} from './phrases';

type Sides = Pick<FoundCard, 'front' | 'back'>;

const LONGEST_SENTENCE = 450;
const BLANK = '_____';

const NAMING =
  /^(.+?) (is|are|ay) (?:(?:also|often|commonly|usually) )?(?:called|known as|termed|referred to as|tinatawag na|tinatawag ding|kilala bilang) (?:an? |the )?([^,;:]+)/;
const FILIPINO_NAME_FIRST =
  /^(?:Ang )?(.+?) (?:ay )?ang tawag sa (.+)|^Tinatawag na (.+?) ang (.+)/;
const ALIAS =
  /, (?:also |sometimes |often )?(?:called|known as|referred to(?: as)?|or) [^,]{1,60},(?= )|—or [^—]{1,60}—/;
const DEFINING_VERB =
  / (is defined as|are defined as|(?:shall )?refers? to|(?:shall mean|means)(?! of| that| to)|stands for|is|are|was) /;
const FILIPINO_STATEMENT = /^(?:(Ang|Si) )?(.+?) ay (.+)/i;

// "The result is a…" and "The second system is the…" belong to their paragraph.
const VAGUE_TERM = oneOf(`
  (?:the|an?) (?:first|second|third|last|next|same|other|only|best|previous|new|following) .*,
  (?:(?:the|an?) )?(?:(?:main|key|basic) )?(?:answer|result|reason|goal|aim|idea|problem)s?(?: .*)?,
  (?:the|an?) (?:question|point|thing|way|case|example|difference|key|rest|truth|fact)s?(?: .*)?,
  (?:the|an?) (?:exception|outcome|book|chapter|paper|section|lesson|course), .* examples?(?: .*)?,
  sagot, dahilan, totoo`);
const NUMBERED_NAME = /\b(?:law|republic|war|amendment|president|trimester|stage)\b/i;
const OPINION =
  /^(?:an?|the) (?:very|clear|intuitive|best|good|great|bad|little|bit|lot|few|same|important|useful|common|major|simple|case|example)\b/;
const PERSON =
  /^(?:\S+ ){1,4}(?:hero|president|father|mother|founder|author|writer|scientist|leader|poet)\b/i;
const FILIPINO_DEFINING_START =
  /^(?:isang|ang|mga|uri|bahagi|tawag|proseso|paraan|pag-aaral|sangay|lipon|agham|sistema|nagsasaad|naglalarawan|nagpapahayag|nag-uugnay|nagbibigay-turing|humahalili|ginagamit|binubuo) /;
const FILIPINO_LINKED_NOUN =
  /^(?!([^aeiou][aeiou])\1|ma|na|[a-z]?um|[a-z]?in|i[a-z]|wala|hindi|dapat|siya|pawa|lubha|lalo|parang|laging|tunay)(?:[a-z-]{3,}ng|[a-z-]{4,} na) /;

/** Makes a card of a sentence that says what something is, or what it is called. */
export function definitionCard(sentence: string, setting: Setting): FoundCard | undefined {
  if (sentence.length > LONGEST_SENTENCE || /[?:]$/.test(sentence)) return undefined;
  const statement = withoutEndMark(sentence);
  const sides =
    naming(statement) ?? filipinoDefinition(statement) ?? englishDefinition(statement, setting);
  return sides && { ...sides, quote: sentence };
}

function naming(statement: string): Sides | undefined {
  const filipino = FILIPINO_NAME_FIRST.exec(statement);
  const [, described = '', verb, named = ''] = NAMING.exec(statement) ?? [];
  const name = filipino?.[1] ?? filipino?.[3] ?? named.split(/ (?:and|because|at|dahil) /)[0] ?? '';
  const description = filipino?.[2] ?? filipino?.[4] ?? described;
  if (!isTerm(name) || wordCount(withoutAsides(name)) > 5 || pointsElsewhere(description))
    return undefined;

  if (filipino) return { front: `Ano ang tawag sa ${description}?`, back: name };
  const opening = description.split(' ').slice(0, 2).join(' ');
  if (!isTerm(opening) || /[;:]|, while |,$| (?:and|which|that|it|they)$/.test(description))
    return undefined;
  const question = statement.slice(0, statement.indexOf(named, description.length));
  return verb ? { front: `${question}${BLANK}.`, back: name } : undefined;
}

function filipinoDefinition(statement: string): Sides | undefined {
  const [, article = '', term = '', predicate = ''] = FILIPINO_STATEMENT.exec(statement) ?? [];
  if (!isDefinable(term) || /\b(?:niya|nila|ni|ko|mo)\b/.test(term) || pointsElsewhere(predicate))
    return undefined;

  const meaning = predicate.replace(/^(?:tumutukoy sa|nangangahulugang|nangangahulugan ng) /, '');
  const isNameOrNumber = /^[A-Z\d]/.test(predicate) && term.includes(' ng ');
  const describes =
    wordCount(predicate) > 2 &&
    (FILIPINO_DEFINING_START.test(predicate) || FILIPINO_LINKED_NOUN.test(predicate));
  if (meaning === predicate && !(article && (describes || isNameOrNumber))) return undefined;
  return { front: /^si$/i.test(article) ? `Sino si ${term}?` : `Ano ang ${term}?`, back: meaning };
}

function englishDefinition(statement: string, { commonWords }: Setting): Sides | undefined {
  const plain = statement.replace(ALIAS, ' ').replace(/ {2}/, ' ');
  const match = DEFINING_VERB.exec(plain);
  const verb = match?.[1];
  if (!match || !verb) return undefined;
  const term = plain
    .slice(0, match.index)
    .replace(/^The (?:term|word) /, '')
    .replace(/[“”"]/g, '');
  const meaning =
    plain.slice(match.index + match[0].length).split(/, (?:and|but|so) (?:it|they) /)[0] ?? '';
  if (!isDefinable(term)) return undefined;

  const isCopula = ['is', 'are', 'was'].includes(verb);
  if (isCopula ? !describesKind(term, verb, meaning) : pointsElsewhere(meaning.slice(0, 40)))
    return undefined;

  const firstWord = term.split(' ', 1).join('');
  const isCommon =
    /^(?:The|An?)$/.test(firstWord) ||
    (commonWords.has(firstWord.toLowerCase()) && !/[A-Z]/.test(term.slice(1)));
  const subject = isCommon ? term.charAt(0).toLowerCase() + term.slice(1) : term;
  if (verb === 'stands for') return { front: `What does ${subject} stand for?`, back: meaning };
  if (verb.includes('mean')) return { front: `What does “${subject}” mean?`, back: meaning };

  const isName = !isCommon && /^[A-Z]\S* (?:\S+ )*[A-Z]\S*$/.test(term);
  if (!isCommon && PERSON.test(meaning))
    return { front: `Who ${verb === 'was' ? 'was' : 'is'} ${term}?`, back: meaning };
  // Nothing tells a person from a place here, so the name stands without "who" or "what".
  if (isName && isCopula) return { front: term, back: meaning };
  const be = verb === 'was' ? verb : /^(?:are|refer to)/.test(verb) ? 'are' : 'is';
  return { front: `What ${be} ${subject}?`, back: meaning };
}

function isDefinable(term: string): boolean {
  const isVague = VAGUE_TERM.test(term) && !NUMBERED_NAME.test(term);
  return isTerm(term) && /[A-Za-z]{2}/.test(term) && !isVague;
}

/** Tells "is a mechanism that…" from "is rigid" and "is reported to…". */
function describesKind(term: string, verb: string, meaning: string): boolean {
  if (pointsElsewhere(meaning) || OPINION.test(meaning) || meaning.includes(', but ')) return false;
  if (verb === 'was' && !/^(?:The )?[A-Z]\S*(?: [A-Z]\S*){0,4}$/.test(term)) return false;
  if (/^(?:an?|the|any|anything|one of) /.test(meaning)) return wordCount(meaning) > 2;
  if (/^(?:[A-Z][a-z]|\d)/.test(meaning))
    return (
      /^(?:The |Normal ).*(?: of | rate| range)|^Normal /.test(term) && wordCount(meaning) <= 8
    );
  return (
    verb === 'are' &&
    /^(?:[a-z-]+ ){0,2}[a-z]+[^su]s (?:that|which|who|of|in|with|[a-z]+ed) /.test(meaning) &&
    !/^(?:also|not|[a-z]+ly|[a-z]+ed) /.test(meaning)
  );
}
