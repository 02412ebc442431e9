import * as z from 'zod';
import type { Change } from './change';
import type { Row } from './row';

// Rows travel as columns, and times as steps from the one before: like values side by side
// compress far better than objects do.

export const MOST_CHANGES_PER_PUSH = 2000;

const columnSchema = z.union([z.array(z.unknown()), z.object({ steps: z.array(z.number()) })]);
type Column = z.infer<typeof columnSchema>;

/** Rows of one table that have the same fields. */
export const blockSchema = z.object({
  table: z.string(),
  ids: z.array(z.unknown()),
  /** Each row's `*` stamp. */
  stamps: columnSchema,
  /** The other stamps, by the row's place in the block. */
  fieldStamps: z.record(z.string(), z.unknown()).optional(),
  fields: z.record(z.string(), columnSchema),
});
type Block = z.infer<typeof blockSchema>;

const MOST_FIELDS = 40;

/** Only the envelope is checked here, so that one bad change cannot fail its whole push. */
export const packedChangesSchema = z
  .object({
    blocks: z.array(blockSchema.extend({ op: z.string() })).max(MOST_CHANGES_PER_PUSH),
    /** For each change in turn, the block that it comes from. */
    order: z.array(z.int().min(0)).max(MOST_CHANGES_PER_PUSH),
  })
  .refine(
    ({ blocks, order }) =>
      blocks.reduce((count, { ids }) => count + ids.length, 0) === order.length &&
      blocks.every(({ fields }) => Object.keys(fields).length <= MOST_FIELDS),
    'The blocks do not match their order',
  );
type PackedChanges = z.infer<typeof packedChangesSchema>;

export function packRows<Table extends string>(table: Table, rows: Row[]) {
  const fieldStamps: Record<string, unknown> = {};
  rows.forEach(({ stamps: { '*': _, ...others } }, index) => {
    if (Object.keys(others).length > 0) fieldStamps[index] = others;
  });
  const columns = Object.keys(rows[0]?.fields ?? {}).map(
    (field) => [field, packColumn(rows.map(({ fields }) => fields[field]))] as const,
  );
  return {
    table,
    ids: rows.map(({ id }) => id),
    stamps: packColumn(rows.map(({ stamps }) => stamps['*'])),
    ...(Object.keys(fieldStamps).length > 0 && { fieldStamps }),
    fields: Object.fromEntries(columns),
  };
}

/** The values are as they were sent: a server must still validate them. */
export function unpackRows({ ids, fieldStamps, ...block }: Block): Row[] {
  const stamps = unpackColumn(block.stamps);
  const columns = Object.entries(block.fields).map(
    ([field, column]) => [field, unpackColumn(column)] as const,
  );
  return ids.map((id, index) => ({
    id,
    fields: Object.fromEntries(columns.map(([field, values]) => [field, values[index]])),
    stamps: { '*': stamps[index], ...(fieldStamps?.[index] as object | undefined) },
  })) as Row[];
}

export function packChanges(changes: Change[]): PackedChanges {
  const groups = new Map<string, { index: number; first: Change; members: Change[] }>();
  const order = changes.map((change) => {
    const shape = [change.table, change.op, ...Object.keys(change.fields)].join();
    const group = groups.get(shape) ?? { index: groups.size, first: change, members: [] };
    groups.set(shape, group);
    group.members.push(change);
    return group.index;
  });
  const blocks = [...groups.values()].map(({ first, members }) => ({
    op: first.op,
    ...packRows(first.table, members),
  }));
  return { blocks, order };
}

export function unpackChanges({ blocks, order }: PackedChanges): unknown[] {
  const rows = blocks.map((block) => unpackRows(block).reverse());
  return order.map((index) => {
    const { table, op } = blocks[index] ?? {};
    return { table, op, ...rows[index]?.pop() };
  });
}

function packColumn(values: unknown[]): Column {
  const isCount = (value: unknown): value is number =>
    Number.isSafeInteger(value) && (value as number) >= 0;
  if (values.length < 2 || !values.every(isCount)) return values;
  return { steps: values.map((value, index) => value - (values[index - 1] ?? 0)) };
}

function unpackColumn(column: Column): unknown[] {
  if (Array.isArray(column)) return column;
  let value = 0;
  return column.steps.map((step) => (value += step));
}
