import * as z from 'zod';
import { idSchema, instantSchema } from '../records/records';
import { rulesOf, TABLE_NAMES, type TableName } from '../records/tables';
import type { Row } from './row';

/**
 * An update carries only the fields that it changed and never creates a row. A create carries
 * them all, and merges like an update where the row exists already.
 */
export interface Change extends Row {
  table: TableName;
  op: 'create' | 'update';
}

function changeSchemas(table: TableName) {
  const { schema, editable, serverOwned = {} } = rulesOf(table);
  const shapeOf = (keep: (field: string) => boolean) =>
    Object.fromEntries(Object.entries(schema.shape).filter(([field]) => keep(field)));
  const stamps = z
    .strictObject(Object.fromEntries(editable.map((field) => [field, instantSchema.optional()])))
    .extend({ '*': instantSchema, restored: instantSchema.optional() });
  const withFields = (op: Change['op'], fields: z.ZodType) =>
    z.object({ table: z.literal(table), op: z.literal(op), id: idSchema, fields, stamps });

  return z.discriminatedUnion('op', [
    withFields('create', z.strictObject(shapeOf((field) => !(field in serverOwned)))),
    withFields('update', z.strictObject(shapeOf((field) => editable.includes(field))).partial()),
  ]);
}

const deviceWritten = TABLE_NAMES.filter((table) => !rulesOf(table).serverWritten).map(
  changeSchemas,
);

/** The one validator of changes: the device runs it before saving, the server before merging. */
export const changeSchema = z.discriminatedUnion(
  'table',
  deviceWritten as [(typeof deviceWritten)[number]],
) as unknown as z.ZodType<Change>;
