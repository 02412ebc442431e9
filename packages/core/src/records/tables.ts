import type * as z from 'zod';
import {
  cardSchema,
  deckSchema,
  folderSchema,
  reviewSchema,
  studyDaySchema,
  studySessionSchema,
  tombstoneSchema,
  tutorMessageSchema,
} from './records';

interface TableRules<Field extends string = string> {
  /** What a device may change after it created the row. None makes the table append-only. */
  editable: readonly Field[];
  /** Editing one of these is work, and work brings a deleted row back. */
  revivedBy?: readonly Field[];
  /** Fields that only the server writes, with the value that a new row starts from. */
  serverOwned?: Partial<Record<Field, null | number>>;
  /** Devices only read this table. */
  serverWritten?: true;
}

function table<Shape extends z.ZodRawShape, const Rules extends TableRules<keyof Shape & string>>(
  schema: z.ZodObject<Shape>,
  rules: Rules,
) {
  return { schema, ...rules };
}

/** Everything that syncs, parents before their children. */
export const TABLES = {
  folder: table(folderSchema, { editable: ['name', 'deletedAt'], revivedBy: ['name'] }),
  deck: table(deckSchema, {
    editable: [
      'title',
      'topic',
      'folderId',
      'starred',
      'visibility',
      'strictSpelling',
      'deletedAt',
    ],
    revivedBy: ['title', 'topic'],
    serverOwned: { copiedFromDeckId: null, copyCount: 0 },
  }),
  card: table(cardSchema, {
    editable: ['front', 'back', 'position', 'deletedAt'],
    revivedBy: ['front', 'back'],
  }),
  studyDay: table(studyDaySchema, { editable: [] }),
  studySession: table(studySessionSchema, { editable: ['plan', 'endedAt'] }),
  review: table(reviewSchema, { editable: [] }),
  tutorMessage: table(tutorMessageSchema, { editable: [], serverWritten: true }),
  tombstone: table(tombstoneSchema, { editable: [] }),
};

type Tables = typeof TABLES;
export type TableName = keyof Tables;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function rulesOf(name: TableName): TableRules & { schema: z.ZodObject } {
  return TABLES[name];
}

export type FieldsOf<Name extends TableName> = z.infer<Tables[Name]['schema']>;

type ServerOwned<Name extends TableName> = Tables[Name] extends { serverOwned: infer Owned }
  ? keyof Owned
  : never;

export type NewRecord<Name extends TableName> = { id: string } & Omit<
  FieldsOf<Name>,
  ServerOwned<Name>
>;

export type RecordEdit<Name extends TableName> = { id: string } & Partial<
  Pick<FieldsOf<Name>, Tables[Name]['editable'][number] & keyof FieldsOf<Name>>
>;
