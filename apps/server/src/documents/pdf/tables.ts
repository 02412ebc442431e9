import { isBelow, type Span } from './spans';

type Cell = Span[];
/** A cell that is empty on the page has no spans. */
export type Row = Cell[];

/** Spans `start` up to `end`, which were drawn as these rows. */
interface Grid {
  start: number;
  end: number;
  rows: Row[];
}

const MOST_LINES_IN_CELL = 20;
const MOST_COLUMNS = 40;

const leftOf = (cell: Cell) => Math.min(...cell.map((span) => span.left));
const rightOf = (cell: Cell) => Math.max(...cell.map((span) => span.right));
const overlap = (a: Cell, b: Cell) => leftOf(a) < rightOf(b) && leftOf(b) < rightOf(a);

/**
 * Splits a page into table rows and runs of other text. Programs draw a table cell by cell and
 * row by row, but draw columns of text one after the other, which tells the two apart.
 */
export function separateTables(spans: Span[]): ({ rows: Row[] } | { spans: Span[] })[] {
  const parts: ReturnType<typeof separateTables> = [];
  let done = 0;
  for (const { start, end, rows } of findGrids(spans)) {
    if (rows.length < 2 || rows.some((row) => row.flat().some(isEquationNumber))) continue;
    parts.push({ spans: spans.slice(done, start) });
    const aligned = alignColumns(rows);
    if (isProse(aligned)) {
      parts.push(
        ...[0, 1].map((column) => ({ spans: aligned.flatMap((row) => row[column] ?? []) })),
      );
    } else {
      parts.push({ rows: aligned });
    }
    done = end;
  }
  return [...parts, { spans: spans.slice(done) }];
}

function findGrids(spans: Span[]): Grid[] {
  const grids: Grid[] = [];
  for (let index = 0; index < spans.length; index++) {
    const grid = grids.at(-1);
    const found = rowAt(spans, index, grid?.end ?? 0);
    if (!found) continue;

    const above = grid?.rows.at(-1);
    if (grid && above && grid.end === found.start && linesUp(above, found.row)) {
      grid.rows.push(found.row);
      grid.end = found.end;
    } else {
      grids.push({ start: found.start, end: found.end, rows: [found.row] });
    }
    index = found.end - 1;
  }
  return grids;
}

/** The row whose first cell ends with the span at `index`. */
function rowAt(spans: Span[], index: number, earliest: number) {
  const last = spans[index];
  const neighbour = spans[index + 1];
  if (!last || !neighbour || !isBeside([last], neighbour)) return undefined;

  // A cell that is centred vertically starts as far above its neighbour as it ends below it.
  const top = neighbour.baseline - Math.max(0, last.baseline - neighbour.baseline) - last.size / 2;
  let cell = [last];
  let start = index;
  for (let below = last; start > earliest; start--) {
    const above = spans[start - 1];
    if (!above || !isBelow(above, below) || above.size !== below.size) break;
    if (above.baseline < top || above.right > neighbour.left) break;
    if (cell.unshift(above) > MOST_LINES_IN_CELL) return undefined;
    below = above;
  }
  if (neighbour.baseline < (cell[0]?.baseline ?? 0) - (MOST_LINES_IN_CELL / 2) * last.size) {
    return undefined;
  }

  const row = [cell];
  let end = index + 1;
  for (let span = spans[end]; span && row.length < MOST_COLUMNS; span = spans[++end]) {
    const above = cell.at(-1);
    const before = row.at(-2);
    if (isBeside(cell, span)) {
      cell = [span];
      row.push(cell);
    } else if (above && before && isBelow(above, span) && span.left > rightOf(before)) {
      if (cell.push(span) > MOST_LINES_IN_CELL) return undefined;
    } else {
      break;
    }
  }
  return row.length > 1 ? { row, start, end } : undefined;
}

function isBeside(cell: Cell, span: Span): boolean {
  const bottom = cell.at(-1)?.baseline ?? 0;
  return span.left > rightOf(cell) + span.size / 2 && span.baseline < bottom + span.size / 2;
}

function linesUp(above: Row, row: Row): boolean {
  const [first] = row.flat();
  const bottom = Math.max(...above.flat().map((span) => span.baseline));
  if (!first || first.baseline <= bottom || first.baseline > bottom + 12 * first.size) return false;

  const [fewer, more] = above.length < row.length ? [above, row] : [row, above];
  if (fewer.length < more.length) {
    return fewer.every((cell) => more.some((other) => overlap(cell, other)));
  }
  // Centred headings need not overlap the short cells under them, but never reach the next column.
  return row.slice(1).every((cell, column) => {
    const gutterStart = Math.max(rightOf(row[column] ?? []), rightOf(above[column] ?? []));
    return gutterStart < Math.min(leftOf(cell), leftOf(above[column + 1] ?? []));
  });
}

/** Gives short rows their empty cells, so that each value stays under its heading. */
function alignColumns(rows: Row[]): Row[] {
  const fullest = rows.reduce((best, row) => (row.length > best.length ? row : best));
  const starts = fullest.map(leftOf);
  const ends = fullest.map(rightOf);
  return rows.map((row) => {
    if (row.length === fullest.length) return row;
    const aligned: Row = fullest.map(() => []);
    for (const cell of row) {
      const shared = starts.map(
        (start, column) =>
          Math.min(ends[column] ?? 0, rightOf(cell)) - Math.max(start, leftOf(cell)),
      );
      aligned[shared.indexOf(Math.max(...shared))]?.push(...cell);
    }
    return aligned;
  });
}

/** Two columns of running text that were drawn straight across, a line at a time. */
function isProse(rows: Row[]): boolean {
  const cells = rows.flat();
  const midSentence = cells.filter(
    ([line, more]) =>
      line && !more && /^\p{Ll}/u.test(line.text) && line.text.split(' ').length > 3,
  );
  return (
    rows.length > 2 && cells.length === rows.length * 2 && midSentence.length > cells.length * 0.55
  );
}

function isEquationNumber(span: Span): boolean {
  return /^\(\d+\.\d+\)$/.test(span.text);
}
