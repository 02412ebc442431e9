import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { escapePath, glob } from 'tinyglobby';
import { generateSW } from 'workbox-build';
import { appFolder, runExpo } from './expo';
import { projectFolder } from './project.js';

const websiteFolder = join(appFolder, 'dist');
const STAMP = '.sources';
const SERVER_PAGES =
  /^\/(privacy|delete-account|account|ai|auth|billing|files|health|sync)([/?]|$)/;

/** Builds the website, unless it was built from these very sources. */
export async function buildWebsite(): Promise<void> {
  const sources = await hashSources();
  const stampFile = join(websiteFolder, STAMP);
  if (existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === sources) return;

  console.log('Building the website. This happens once per version and takes a minute or two.');
  // Built aside, so that a build that fails or is stopped leaves the last good one in place.
  const staging = join(appFolder, '.expo', 'website');
  await runExpo(['export', '--platform', 'web', '--output-dir', staging]);
  await writeServiceWorker(staging);
  await precompress(staging);
  await writeFile(join(staging, STAMP), sources);
  await rm(websiteFolder, { recursive: true, force: true });
  await rename(staging, websiteFolder);
}

async function hashSources(): Promise<string> {
  const files = await glob(
    ['apps/app/**', 'packages/*/src/**', 'scripts/**', 'package-lock.json'],
    {
      cwd: projectFolder,
      ignore: ['**/node_modules', '**/dist', '**/*.test.*', '**/*.tsbuildinfo', '**/expo-env.d.ts'],
    },
  );
  const hash = createHash('sha256');
  for (const file of files.sort())
    hash.update(file).update(await readFile(join(projectFolder, file)));
  return hash.digest('hex');
}

async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    // Expo keeps a library's assets under node_modules, perhaps by way of a dotted folder.
    globPatterns: await glob('**', { cwd: folder, dot: true, ignore: ['metadata.json'] }).then(
      (files) => files.map(escapePath),
    ),
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // These have a hash in their name, so the copies that the page has just loaded will do.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PAGES],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(folder: string): Promise<void> {
  const files = await glob('**/*.{js,css,html,wasm,ttf,svg,webmanifest}', {
    cwd: folder,
    absolute: true,
  });
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
