import { type FoundCard, quoteOf, type Setting } from './found-card';
import type { NoteLine } from './note-lines';
import { hasHigherMaths, hasLetter, oneOf } from './phrases';

const MEANING_COLUMN = oneOf(`
  meanings?, definitions?, descriptions?, answers?, back, translation, kahulugan, depinisyon, sagot`);
const PROPERTY_COLUMN = oneOf(`
  function, location, province, region, capital, symbol, formula, unit, value, purpose, role, cause,
  effect, dose, dosage, antidote, year, date, author, type, class, normal (?:range|value), height,
  population`);
const FILIPINO_PROPERTY_COLUMN = oneOf(`
  gamit, lalawigan, rehiyon, kabisera, petsa, taon, may-akda, katangian, uri`);
const OTHER_COLUMN = oneOf(`
  terms?, words?, concepts?, names?, questions?, front, examples?, english, filipino, tagalog, parts?,
  drugs?, country, element, events?, organs?, organelles?, functions, uses?, actions?, salita,
  termino, tanong, halimbawa`);
const COMPARISON_CORNER = oneOf(
  'features?, characteristics?, basis.*, aspects?, criteria, batayan',
);
const ROW_NUMBER = /^(?:\d{1,3}\.?|#|no\.?|blg\.?)$/i;
const MARKDOWN_RULE = /^:?-+:?$/;
const NUMBER = /^[\d₱$][\d.,%\s-]*$/;
const MOST_COLUMNS = 8;
const LONGEST_COLUMN_NAME = 100;

/** One card a cell, so that each keeps its row and its column. */
export function tableCards(lines: NoteLine[], setting: Setting): FoundCard[] {
  const isRule = (line: NoteLine | undefined) =>
    line?.cells?.every((cell) => MARKDOWN_RULE.test(cell)) ?? false;
  const rowLines = lines.filter((line) => !isRule(line));
  if (rowLines.length < 2 && !setting.isPasted) return [];
  const rows = withoutIdleColumn(rowLines.map((line) => line.cells ?? []));
  const header = isRule(lines[1]) || hasHeader(rows) ? rows[0] : undefined;
  if (header && (!namesEachColumn(header) || isGridOfFigures(rows))) return [];

  const cards = new Map<string, FoundCard>();
  for (const [index, [key = '', ...values]] of rows.entries()) {
    const line = rowLines[index];
    if (!line || (header && index === 0) || !isKey(key, setting)) continue;
    const answers = header
      ? values.slice(0, header.length - 1)
      : [values.filter(Boolean).join('; ')];

    for (const [column, back] of answers.entries()) {
      if (/^(?:[-–—]*|n\/a)$/i.test(back) || (!setting.isPasted && hasHigherMaths(back))) continue;
      const front = header ? question(key, header, column + 1, setting) : key;
      // A key that spans several rows has all of their values as its answer.
      const earlier = cards.get(front);
      if (!earlier) cards.set(front, { front, back, quote: quoteOf([line]) });
      else if (earlier.back !== back) {
        earlier.back += `; ${back}`;
        earlier.quote += `\n${line.written}`;
      }
    }
  }
  return [...cards.values()];
}

function namesEachColumn([, ...names]: string[]): boolean {
  const areNames = names.every((name) => name !== '' && name.length <= LONGEST_COLUMN_NAME);
  return areNames && names.length < MOST_COLUMNS && new Set(names).size === names.length;
}

/** Results of an experiment are looked up, not learned by heart. */
function isGridOfFigures([, ...body]: string[][]): boolean {
  return body.every(
    ([, ...values]) => values.length > 1 && values.every((value) => /^\d+\.\d+$/.test(value)),
  );
}

function isKey(cell: string, { isPasted }: Setting): boolean {
  return isPasted
    ? cell !== ''
    : (hasLetter(cell) || /\d{4}/.test(cell)) && !/=|:$/.test(cell) && !hasHigherMaths(cell);
}

/** Drops a first column that only numbers or indents the rows. */
function withoutIdleColumn(rows: string[][]): string[][] {
  const isIdle = rows.every(([first = '', ...rest], index) => {
    const counts =
      ROW_NUMBER.test(first) && (index === 0 || Math.abs(parseInt(first, 10) - index) <= 1);
    return rest.length > 1 && (first === '' || counts);
  });
  return isIdle ? rows.map((row) => row.slice(1)) : rows;
}

function hasHeader([first = [], ...rest]: string[][]): boolean {
  if (rest.length === 0) return false;
  const isKnown = (cell: string) =>
    [MEANING_COLUMN, PROPERTY_COLUMN, FILIPINO_PROPERTY_COLUMN, OTHER_COLUMN].some((names) =>
      names.test(cell),
    );
  if (first[0] === '' || first.slice(1).some(isKnown)) return true;
  if (first.some((cell) => NUMBER.test(cell))) return false;

  const headsNumbers = first.some((_, column) =>
    rest.every((row) => NUMBER.test(row[column] ?? '')),
  );
  const isShortAndCapital = first.every((cell) => /^[^a-z]/.test(cell) && cell.length <= 40);
  const isFullWidth = rest.every((row) => row.length === first.length);
  return (
    headsNumbers ||
    (isShortAndCapital && (first.length > 2 ? isFullWidth : isKnown(first[0] ?? '')))
  );
}

function question(key: string, header: string[], column: number, { language }: Setting): string {
  const corner = header[0] ?? '';
  const name = (header[column] ?? '').replace(/[:?]$/, '');
  if (MEANING_COLUMN.test(name)) return key;
  if (corner === '' || COMPARISON_CORNER.test(corner)) return `${name}: ${key}?`;

  const isYear = /^\d/.test(key);
  const inFilipino = FILIPINO_PROPERTY_COLUMN.test(name);
  if (isYear || !(inFilipino || PROPERTY_COLUMN.test(name))) return `${key}: ${name}?`;
  return inFilipino || language === 'fil'
    ? `Ano ang ${name.toLowerCase()} ng ${key}?`
    : `What is the ${name.toLowerCase()} of ${key}?`;
}
