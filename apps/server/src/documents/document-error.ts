import { LIMITS } from '@flashcard-quiz/core/limits';

const MESSAGES = {
  file_password: 'This file is password-protected. Save a copy without the password and try again.',
  file_old_ppt: 'This is an old PowerPoint (.ppt) file. Open it, save as PPTX and try again.',
  file_too_large: `This file is larger than ${LIMITS.uploadBytes / 1024 / 1024} MB. Split or compress it and try again.`,
  file_no_text: "Couldn't read text from this file",
  file_unsupported: 'This kind of file is not supported. Choose a PDF or PPTX file.',
  file_damaged: 'This file is damaged or incomplete. Download or save it again.',
  file_too_complex: 'This file is too long or complex to read. Split it into smaller files.',
};

export type DocumentErrorCode = keyof typeof MESSAGES;

/** A fault of the file, worded for the student who sent it. */
export class DocumentError extends Error {
  override readonly name = 'DocumentError';

  constructor(
    readonly code: DocumentErrorCode,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}
