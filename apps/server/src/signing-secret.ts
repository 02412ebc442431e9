import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SECRET_BYTES = 32;

/** Made at the first start. Servers that share a data folder share the secret. */
export async function loadSigningSecret(dataDir: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = join(dataDir, 'signing-secret');
  if (!existsSync(file)) {
    // A link appears whole, and fails if another process got there first.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(SECRET_BYTES), { mode: 0o600, flush: true });
    await link(draft, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }

  const secret = new Uint8Array(await readFile(file));
  if (secret.length < SECRET_BYTES) {
    throw new Error(`${file} is damaged. Delete it to make a new one; everyone signs in again.`);
  }
  return secret;
}
