import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { FILE_FIELD } from '@flashcard-quiz/core/api/routes/files';
import { LIMITS } from '@flashcard-quiz/core/limits';
import multer from 'multer';
import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import type { Exchange } from '../../http/handlers';

const MULTIPART_OVERHEAD = 16 * 1024;
const EXPECTED = `Send one file as multipart/form-data, in a field named "${FILE_FIELD}".`;

/** Refuses a file that says it is too large before any of it has been read. */
export function checkDeclaredSize({ request }: Exchange) {
  if (Number(request.get('content-length')) > LIMITS.uploadBytes + MULTIPART_OVERHEAD) {
    throw new ApiError('file_too_large');
  }
}

/** Writes the request's file to `path` and gives its size. The sender's name and label are ignored. */
export async function receiveUpload({ request, response }: Exchange, path: string) {
  const parser = multer({
    storage: multer.diskStorage({
      destination: dirname(path),
      filename: (_request, _file, name) => name(null, basename(path)),
    }),
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  await promisify(parser.single(FILE_FIELD))(request, response).catch((cause: unknown) => {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (code === 'LIMIT_FILE_SIZE') throw new ApiError('file_too_large');
    // A failure of the disk is ours. Anything else is a broken or abandoned request.
    throw syscall ? cause : new ApiError('invalid_input', EXPECTED, { cause });
  });
  if (!request.file) throw new ApiError('invalid_input', EXPECTED);
  return request.file.size;
}
