import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statfsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { resolveModelFile } from 'node-llama-cpp';
import type { LocalSettings, Report } from './messages';

const HUB = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/$/, '');
const FILE_ADDRESS = /^hf:([^/]+\/[^/:]+)\/([^#]+)(?:#(.+))?$/;
const REPORT_EVERY_MS = 250;

/** The path of the model's file, after downloading whatever is missing of it. */
export async function fetchModelFile({ model, modelsFolder }: LocalSettings, report: Report) {
  if (!model.startsWith('hf:')) {
    if (!existsSync(model)) throw new Error(`there is no file at ${model}`);
    return model;
  }
  const lookUp = { directory: modelsFolder, download: false as const };
  const kept = await resolveModelFile(model, lookUp).catch(() => undefined);
  if (kept) return kept;

  report({ type: 'downloading', bytes: 0, totalBytes: 0 });
  const checksum = await publishedChecksum(model);
  const incoming = join(modelsFolder, 'incoming');
  const path = await download(model, incoming, report);

  // The downloader notes a piece as done before it is on disk, so a power cut can leave holes,
  // and llama.cpp would load such a file and talk nonsense.
  report({ type: 'loading' });
  if (checksum && checksum !== (await sha256(path))) {
    await rm(path);
    throw new Error('its download was damaged and has been deleted');
  }
  for (const name of await readdir(incoming)) {
    if (name.endsWith('.gguf')) await rename(join(incoming, name), join(modelsFolder, name));
  }
  return join(modelsFolder, basename(path));
}

/** Hugging Face gives a large file's SHA-256 with the redirect to its content. */
async function publishedChecksum(model: string): Promise<string | undefined> {
  const [, repository, file, revision = 'main'] = FILE_ADDRESS.exec(model) ?? [];
  if (!file) return undefined;
  const url = `${HUB}/${repository}/resolve/${encodeURIComponent(revision)}/${file}`;
  const response = await fetch(url, { method: 'HEAD', redirect: 'manual' }).catch(() => {
    throw new Error(`${new URL(HUB).host} could not be reached for its download`);
  });
  return response.headers.get('x-linked-etag')?.match(/\b[0-9a-f]{64}\b/)?.[0];
}

function download(model: string, directory: string, report: Report) {
  let reported = { bytes: 0, at: -Infinity };
  return new Promise<string>((resolve, reject) => {
    resolveModelFile(model, {
      directory,
      cli: false,
      endpoints: { huggingFace: HUB },
      onProgress({ downloadedSize: bytes, totalSize: totalBytes }) {
        const at = performance.now();
        if (bytes === reported.bytes || at - reported.at < REPORT_EVERY_MS) return;
        reported = { bytes, at };
        // Stopping early leaves room for the database, which may share the disk.
        const { bavail, bsize } = statfsSync(directory);
        if (bavail * bsize < totalBytes - bytes) {
          return reject(new Error(`there is too little disk space for it in ${directory}`));
        }
        report({ type: 'downloading', bytes, totalBytes });
      },
    }).then(resolve, (error: Error & { statusCode?: number }) => {
      const refusal = `the download of ${model} was answered with HTTP ${error.statusCode}`;
      reject(error.statusCode ? new Error(refusal) : error);
    });
  });
}

async function sha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
