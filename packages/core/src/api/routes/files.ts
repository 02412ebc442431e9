import * as z from 'zod';
import { draftCardSchema } from '../../generation/draft-card';
import { pageRangeSchema } from '../../generation/generate-request';
import { idSchema } from '../../records/records';
import type { RouteTable } from '../route';

/** The multipart field that holds the file. */
export const FILE_FIELD = 'file';

const uploadedFile = z.object({
  id: z.string(),
  status: z.literal('parsed'),
  kind: z.enum(['pdf', 'pptx']),
  /** The number of the last page or slide. */
  pages: z.int(),
});
export type UploadedFile = z.output<typeof uploadedFile>;

export const fileRoutes = {
  uploadFile: {
    method: 'POST',
    path: '/files',
    access: 'user',
    transport: 'upload',
    input: z.object({}),
    output: uploadedFile,
  },
  fileQuickCards: {
    method: 'POST',
    path: '/files/:fileId/quick-cards',
    access: 'user',
    input: z.object({ fileId: idSchema, pages: pageRangeSchema.optional() }),
    output: z.object({ cards: z.array(draftCardSchema) }),
  },
} as const satisfies RouteTable;
