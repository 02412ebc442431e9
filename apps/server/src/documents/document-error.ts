import { ApiError, type ApiErrorCode } from '@flashcard-quiz/core/api/api-error';

export type DocumentErrorCode = Extract<ApiErrorCode, `file_${string}`>;

/** A fault of the file, worded for the student who sent it. */
export class DocumentError extends ApiError {
  override readonly name = 'DocumentError';
  declare readonly code: DocumentErrorCode;

  constructor(code: DocumentErrorCode, options?: ErrorOptions) {
    super(code, undefined, options);
  }
}
