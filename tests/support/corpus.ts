import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const folder = process.env.CORPUS_DIR ?? resolve(import.meta.dirname, '../../../shared/corpus');

/** Real lecture files are licensed separately and live outside the repository. */
export const hasCorpus = existsSync(join(folder, 'manifest.json'));

export const corpusPath = (file: string) => join(folder, file);

export function corpusManifest(): any[] {
  return hasCorpus ? JSON.parse(readFileSync(corpusPath('manifest.json'), 'utf8')) : [];
}
