import * as z from 'zod';
import type { RouteTable } from '../route';

const uses = z.object({ left: z.number() });

/** What the user may do with AI. It is also part of `GET /account`. */
export const plan = z.object({
  isSubscriber: z.boolean(),
  subscribedUntil: z.number().nullable(),
  quota: z.object({ generate: uses, tutor: uses, resetsAt: z.number() }),
});
export type Plan = z.output<typeof plan>;
export type UseKind = 'generate' | 'tutor';

export const LONGEST_TYPED_CODE = 100;

export const billingRoutes = {
  billingTerms: {
    method: 'GET',
    path: '/billing/terms',
    access: 'public',
    input: z.object({}),
    output: z.object({
      /** A trial server activates without a code. */
      isTrial: z.boolean(),
      /** Whom to ask for a code. */
      contact: z.string().nullable(),
    }),
  },
  activateSubscription: {
    method: 'POST',
    path: '/billing/activate',
    access: 'user',
    input: z.object({ code: z.string().trim().max(LONGEST_TYPED_CODE).optional() }),
    output: plan,
  },
  restoreSubscription: {
    method: 'POST',
    path: '/billing/restore',
    access: 'user',
    input: z.object({}),
    output: plan,
  },
} as const satisfies RouteTable;
