import * as z from 'zod';
import { idSchema } from '../../records/records';
import { TABLE_NAMES } from '../../records/tables';
import { blockSchema, packedChangesSchema } from '../../sync/wire';
import type { RouteTable } from '../route';

/** Opaque to devices. Left out, the pull starts from nothing. */
const since = z.string().max(200).optional();

const refusalSchema = z.object({
  /** The change's place in the push. */
  index: z.int(),
  reason: z.enum(['invalid', 'missing']),
  /** The server has no such row. If it has one, the pull brings it. */
  gone: z.boolean(),
});

const replySchema = z.object({
  /** The server's time. */
  now: z.number(),
  /**
   * Nothing was done. `everything`: the server never issued this cursor, so it has lost history.
   * `asNewDevice`: these change numbers were used before, so the device's data is a copy.
   */
  resend: z.enum(['everything', 'asNewDevice']).optional(),
  refusals: z.array(refusalSchema).optional(),
  rows: z.array(blockSchema.extend({ table: z.enum(TABLE_NAMES) })).optional(),
  /** Left out when it has not moved. */
  cursor: z.string().optional(),
  more: z.boolean().optional(),
  /** On the first of several pages: how many rows they hold in all. */
  total: z.int().optional(),
});

export type SyncReply = z.infer<typeof replySchema>;
export type Refused = z.infer<typeof refusalSchema>;
export type RefusalReason = Refused['reason'];

export const syncRoutes = {
  syncPush: {
    method: 'POST',
    path: '/sync/push',
    access: 'user',
    input: z.object({
      since,
      device: idSchema,
      /** The device's number for the first change. A retry starts at the same one. */
      first: z.int().min(1),
      changes: packedChangesSchema,
    }),
    output: replySchema,
    maxBodyBytes: 4 * 1024 * 1024,
  },
  syncPull: {
    method: 'GET',
    path: '/sync/pull',
    access: 'user',
    input: z.object({ since }),
    output: replySchema,
  },
} as const satisfies RouteTable;
