import { existsSync } from 'node:fs';
import { resolveModelFile } from 'node-llama-cpp';
import type { LocalSettings } from './messages';

const REPORT_EVERY_MS = 250;

/** The path of the model's file, after downloading whatever is missing of it. */
export async function fetchModelFile(
  { model, modelsFolder }: LocalSettings,
  onProgress: (bytes: number, totalBytes: number) => void,
): Promise<string> {
  if (!model.startsWith('hf:')) {
    if (!existsSync(model)) throw new Error(`there is no file at ${model}`);
    return model;
  }

  const options = { directory: modelsFolder, cli: false, deleteTempFileOnCancel: false };
  const kept = await resolveModelFile(model, { ...options, download: false }).catch(() => null);
  if (kept) return kept;

  onProgress(0, 0);
  let reported = { bytes: 0, at: -Infinity };
  try {
    return await resolveModelFile(model, {
      ...options,
      onProgress({ downloadedSize: bytes, totalSize }) {
        const at = performance.now();
        if (bytes === reported.bytes || at - reported.at < REPORT_EVERY_MS) return;
        reported = { bytes, at };
        onProgress(bytes, totalSize);
      },
    });
  } catch (error) {
    if (!(error instanceof Error && 'statusCode' in error)) throw error;
    throw new Error(`the download of ${model} was answered with HTTP ${String(error.statusCode)}`);
  }
}
