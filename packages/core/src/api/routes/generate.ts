import * as z from 'zod';
import { draftCardSchema } from '../../generation/draft-card';
import { generateRequestSchema } from '../../generation/generate-request';
import { idSchema } from '../../records/records';
import { API_ERRORS, type ApiErrorCode } from '../api-error';
import type { RouteTable } from '../route';

const cards = z.array(draftCardSchema);

const progress = z.object({
  status: z.enum(['waiting', 'running', 'done', 'stopped', 'failed']),
  /** Those after the ones that the caller already has. */
  cards,
  error: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]).optional(),
});
export type GenerationProgress = z.output<typeof progress>;
export type GenerationStatus = GenerationProgress['status'];

export const isUnderWay = (status: string) => status === 'waiting' || status === 'running';

const progressInput = z.object({
  requestId: idSchema,
  /** How many cards the caller has. */
  after: z.coerce.number<number>().int().min(0).default(0),
});

export const generateRoutes = {
  generate: {
    method: 'POST',
    path: '/ai/generate',
    access: 'user',
    input: generateRequestSchema.and(z.object({ requestId: idSchema.optional() })),
    output: z.object({ cards }),
  },
  startGeneration: {
    method: 'POST',
    path: '/ai/generations',
    access: 'user',
    input: generateRequestSchema.and(z.object({ requestId: idSchema })),
    output: z.object({}),
  },
  /** Answers when there is a new card or the job has ended, and otherwise after 25 seconds. */
  followGeneration: {
    method: 'GET',
    path: '/ai/generations/:requestId',
    access: 'user',
    input: progressInput,
    output: progress,
  },
  stopGeneration: {
    method: 'POST',
    path: '/ai/generations/:requestId/stop',
    access: 'user',
    input: progressInput,
    output: progress,
  },
} as const satisfies RouteTable;
