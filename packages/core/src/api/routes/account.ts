import * as z from 'zod';
import { newPassword, typedCredential } from '../../account/credentials';
import { LIMITS } from '../../limits';
import { isTimeZone } from '../../streak/local-date';
import { requiredText } from '../../text/storable';
import type { RouteTable } from '../route';
import { user } from './auth';
import { plan } from './billing';

export const displayName = requiredText(LIMITS.displayName);
export const DELETION_WORD = 'DELETE';

const device = z.object({
  id: z.string(),
  name: z.string(),
  sharedComputer: z.boolean(),
  lastSeenAt: z.number(),
  isThisDevice: z.boolean(),
});
export type SignedInDevice = z.output<typeof device>;

export const accountRoutes = {
  account: {
    method: 'GET',
    path: '/account',
    access: 'user',
    input: z.object({}),
    output: user.extend({
      ...plan.shape,
      timeZone: z.string(),
      createdAt: z.number(),
    }),
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'user',
    input: z.object({
      displayName: displayName.optional(),
      timeZone: z.string().max(60).refine(isTimeZone, 'is not a known time zone').optional(),
    }),
    output: user,
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    access: 'user',
    input: z.object({ currentPassword: typedCredential, password: newPassword }),
    output: z.object({}),
  },
  renewRecoveryCode: {
    method: 'POST',
    path: '/account/recovery-code',
    access: 'user',
    input: z.object({ currentPassword: typedCredential }),
    output: z.object({ recoveryCode: z.string() }),
  },
  devices: {
    method: 'GET',
    path: '/account/devices',
    access: 'user',
    input: z.object({}),
    output: z.object({ devices: z.array(device) }),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/account/devices/:id',
    access: 'user',
    input: z.object({ id: z.uuid() }),
    output: z.object({}),
  },
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    access: 'user',
    input: z.object({}),
    output: z.object({
      exportedAt: z.number(),
      account: user.extend({
        googleSubject: z.string().nullable(),
        timeZone: z.string(),
        createdAt: z.number(),
      }),
      tables: z.record(z.string(), z.array(z.unknown())),
    }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'user',
    input: z.object({ confirmation: z.literal(DELETION_WORD) }),
    output: z.object({}),
  },
} as const satisfies RouteTable;
