import { hash, verify } from '@node-rs/argon2';

// The library's default algorithm is argon2id. These costs are OWASP's.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they spell an accented letter, so the text is normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COST);
}

/** Takes as long without a hash, so that timing does not tell which usernames exist. */
export async function matchesPassword(stored: string | null | undefined, password: string) {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
