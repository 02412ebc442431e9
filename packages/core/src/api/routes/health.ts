import * as z from 'zod';
import type { RouteTable } from '../route';

export const healthRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    input: z.object({}),
    output: z.object({
      status: z.literal('ok'),
      model: z.enum(['ready', 'loading', 'unavailable']),
      /** From 0 to 1 while the model's file downloads. */
      modelDownloaded: z.number().optional(),
    }),
  },
} as const satisfies RouteTable;
