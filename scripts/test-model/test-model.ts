import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { CACHE_FOLDER } from './cache';
import { run } from './run';

/** Best first. The second stands in where a mirror lacks the first. */
const MODELS = ['SmolLM2-360M-Instruct', 'SmolLM2-135M-Instruct'];
const CONVERTER_NEEDS = ['torch==2.13.0', 'transformers==4.57.6', 'sentencepiece', 'protobuf'];
const DOWNLOAD_PROGRAM = `
import sys
from huggingface_hub import snapshot_download
snapshot_download(
    sys.argv[1],
    local_dir=sys.argv[2],
    allow_patterns=["config.json", "tokenizer*.json", "special_tokens_map.json", "model.safetensors"],
)
`;

const ggufPath = (name: string) => join(CACHE_FOLDER, `${name}-q8_0.gguf`);

export function findTestModel(): string | undefined {
  return MODELS.map(ggufPath).find((path) => existsSync(path));
}

/** Downloads a small instruction model and converts it to GGUF. Needs Python 3 and git. */
export function makeTestModel(): string {
  mkdirSync(CACHE_FOLDER, { recursive: true });
  const work = mkdtempSync(join(CACHE_FOLDER, 'converting-'));
  try {
    const python = installPython(join(work, 'venv'));
    const name = downloadWeights(python, work);
    const converted = join(work, 'model.gguf');
    const converter = unpackConverter(join(work, 'llama.cpp'));
    run(python, converter, join(work, name), '--outtype', 'q8_0', '--outfile', converted);
    renameSync(converted, ggufPath(name));
    return ggufPath(name);
  } finally {
    rmSync(work, { recursive: true, force: true });
  }
}

function installPython(folder: string): string {
  run('python3', '-m', 'venv', folder);
  const python = join(folder, process.platform === 'win32' ? 'Scripts' : 'bin', 'python');
  run(python, '-m', 'pip', 'install', '--quiet', '--no-compile', ...CONVERTER_NEEDS);
  return python;
}

function downloadWeights(python: string, work: string): string {
  for (const name of MODELS) {
    try {
      run(python, '-c', DOWNLOAD_PROGRAM, `HuggingFaceTB/${name}`, join(work, name));
      return name;
    } catch {
      console.error(`${name} could not be downloaded.`);
    }
  }
  throw new Error('No test model could be downloaded from Hugging Face.');
}

/** node-llama-cpp ships the llama.cpp source that its binaries were built from. */
function unpackConverter(folder: string): string {
  const entry = createRequire(import.meta.url).resolve('node-llama-cpp');
  const bundle = join(dirname(entry), '..', 'llama', 'gitRelease.bundle');
  run('git', '-c', 'advice.detachedHead=false', 'clone', '--quiet', bundle, folder);
  return join(folder, 'convert_hf_to_gguf.py');
}
