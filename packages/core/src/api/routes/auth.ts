import * as z from 'zod';
import { newPassword, newUsername, typedCredential } from '../../account/credentials';
import { storableText } from '../../text/storable';
import type { RouteTable } from '../route';

/** With a cookie, names the user that the tab believes is signed in. */
export const USER_HEADER = 'x-user';

export const user = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null for an account made with Google. */
  username: z.string().nullable(),
});
export type User = z.output<typeof user>;

const signInOptions = z.object({
  /** Unset, the server names the device after its browser. */
  deviceName: storableText(60).optional(),
  timeZone: z.string().max(60).optional(),
  /** The session goes into an HttpOnly cookie, and the reply has no token. */
  useCookie: z.boolean().optional(),
  sharedComputer: z.boolean().optional(),
});
export type SignInOptions = z.output<typeof signInOptions>;

const signedIn = z.object({
  token: z.string().optional(),
  user,
  /** Given once, when it is made. */
  recoveryCode: z.string().optional(),
});
export type SignedIn = z.output<typeof signedIn>;

const typedCode = z.object({ code: typedCredential });

export const authRoutes = {
  signInMethods: {
    method: 'GET',
    path: '/auth/methods',
    access: 'public',
    input: z.object({}),
    output: z.object({ passwordSignUp: z.boolean(), googleClientId: z.string().optional() }),
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    input: signInOptions.extend({ username: newUsername, password: newPassword }),
    output: signedIn,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: signInOptions.extend({ username: typedCredential, password: typedCredential }),
    output: signedIn,
  },
  recover: {
    method: 'POST',
    path: '/auth/recover',
    access: 'public',
    input: signInOptions.extend({
      username: typedCredential,
      recoveryCode: typedCredential,
      password: newPassword,
    }),
    output: signedIn,
  },
  loginWithGoogle: {
    method: 'POST',
    path: '/auth/google',
    access: 'public',
    input: signInOptions.extend({ idToken: z.string().max(8000) }),
    output: signedIn,
  },
  /** A shared computer's page is closing. Unless it was only reloading, the session soon ends. */
  leave: {
    method: 'POST',
    path: '/auth/leave',
    access: 'user',
    input: z.object({}),
    output: z.object({}),
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    access: 'user',
    input: z.object({}),
    output: z.object({}),
  },
} as const satisfies RouteTable;

/** A device shows a code, a signed-in device approves it, and the first one claims its session. */
export const signInCodeRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    input: signInOptions,
    output: z.object({ code: z.string(), secret: z.string() }),
  },
  describeSignInCode: {
    method: 'POST',
    path: '/auth/code/describe',
    access: 'user',
    input: typedCode,
    output: z.object({
      deviceName: z.string(),
      sharedComputer: z.boolean(),
      sameNetwork: z.boolean(),
    }),
  },
  approveSignInCode: {
    method: 'POST',
    path: '/auth/code/approve',
    access: 'user',
    input: typedCode,
    output: z.object({}),
  },
  claimSignInCode: {
    method: 'POST',
    path: '/auth/code/claim',
    access: 'public',
    input: typedCode.extend({ secret: typedCredential, useCookie: z.boolean().optional() }),
    output: z.object({ signedIn: signedIn.optional() }),
  },
} as const satisfies RouteTable;
