import { createHash } from 'node:crypto';

/** For keys and for long random secrets. Passwords need a slow hash. */
export const digest = (text: string) => createHash('sha256').update(text).digest('hex');
