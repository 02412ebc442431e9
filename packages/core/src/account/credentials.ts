import * as z from 'zod';
import { fold } from '../text/fold';
import { toStorable } from '../text/storable';

export const USERNAME_LENGTH = { min: 3, max: 40 };
export const PASSWORD_LENGTH = { min: 8, max: 200 };

/** Messages are keys that the app words. An email address is a valid username. */
export const newUsername = z
  .string()
  .trim()
  .normalize()
  .min(USERNAME_LENGTH.min, 'usernameShort')
  .max(USERNAME_LENGTH.max, 'tooLong')
  .regex(/^[\w.@+ñÑ-]*$/, 'usernameCharacters');

export const newPassword = z
  .string()
  .min(PASSWORD_LENGTH.min, 'passwordShort')
  .max(PASSWORD_LENGTH.max, 'tooLong');

/** Anything typed to prove who one is. A wrong one is refused as wrong, not as malformed. */
export const typedCredential = z.string().min(1, 'required').max(PASSWORD_LENGTH.max, 'tooLong');

/** `Niño`, `nino` and `NINO ` are one username. */
export const usernameKey = (username: string) => fold(toStorable(username).trim());
