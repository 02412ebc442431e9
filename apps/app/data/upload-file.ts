import { parseApiError, type Api } from '@flashcard-quiz/client/api/api-client';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { FILE_FIELD, fileRoutes, type UploadedFile } from '@flashcard-quiz/core/api/routes/files';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { MINUTE } from '@flashcard-quiz/core/time';
import type { PickedFile } from '@/platform/pick-file';

/** Longer than the server may take to read a file. A dead mobile connection often just hangs. */
const LONGEST_SILENCE = 3 * MINUTE;

interface Options {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (sent: number) => void;
}

/** Uses XMLHttpRequest because no `fetch` reports the progress of what it sends. */
export async function uploadFile(
  api: Api,
  file: PickedFile,
  { signal, onProgress }: Options,
): Promise<UploadedFile> {
  if ((file.size ?? 0) > LIMITS.uploadBytes) throw new ApiError('file_too_large');
  const { method, path, output } = fileRoutes.uploadFile;
  const form = new FormData();
  form.append(FILE_FIELD, file.content);

  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  let silence = setTimeout(abort, LONGEST_SILENCE);
  request.open(method, api.baseUrl + path);
  request.responseType = 'json';
  for (const [name, value] of Object.entries(api.authorization)) {
    request.setRequestHeader(name, value);
  }
  request.upload.onprogress = ({ loaded, total }) => {
    clearTimeout(silence);
    silence = setTimeout(abort, LONGEST_SILENCE);
    if (total > 0) onProgress(loaded / total);
  };
  signal.addEventListener('abort', abort);
  await new Promise((ended) => {
    request.onloadend = ended;
    request.send(form);
  });
  clearTimeout(silence);

  if (request.status !== 200) throw parseApiError(request.response);
  return output.parse(request.response);
}
