import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { connectPglite } from '../db/embedded';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

const CACHE = fileURLToPath(new URL('../../../../.cache', import.meta.url));

/** Loading an empty database's files is several times quicker than making them. */
async function emptyDatabaseFiles() {
  const manifest = new URL('../../package.json', import.meta.url);
  const { dependencies } = JSON.parse(await readFile(manifest, 'utf8'));
  const file = `${CACHE}/pglite-${dependencies['@electric-sql/pglite'].replace('^', '')}.tar`;
  if (!existsSync(file)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, new Uint8Array(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

export async function connectInMemory() {
  return connectPglite(await PGlite.create({ loadDataDir: await emptyDatabaseFiles() }));
}

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the server at `TEST_DATABASE_URL`. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
