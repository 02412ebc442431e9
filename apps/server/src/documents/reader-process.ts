import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { DocumentError, type DocumentErrorCode } from './document-error';
import type { DocumentKind } from './document-kind';

export interface ReaderRequest {
  kind: DocumentKind;
  file: Uint8Array;
}

export type ReaderReply = { pages: SourcePage[] } | { code: DocumentErrorCode; cause: string };

const READERS = {
  pdf: async () => (await import('./pdf/read-pdf')).readPdf,
  pptx: async () => (await import('./pptx/read-pptx')).readPptx,
};

async function answer({ kind, file }: ReaderRequest): Promise<ReaderReply> {
  const read = await READERS[kind]();
  try {
    return { pages: await read(file) };
  } catch (error) {
    if (error instanceof DocumentError) return { code: error.code, cause: error.message };
    // PDFium traps when an allocation is refused.
    const outOfMemory = error instanceof WebAssembly.RuntimeError;
    return { code: outOfMemory ? 'file_too_complex' : 'file_damaged', cause: String(error) };
  }
}

process.on('message', (request: ReaderRequest) => {
  void answer(request).then((reply) => process.send?.(reply));
});
