import { DocumentError } from './document-error';

export type DocumentKind = 'pdf' | 'pptx';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
const OLE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
// PDF viewers accept this much junk, such as a web server's warning, before the header.
const PDF_HEADER_WINDOW = 1024;

/** Goes by content, since chat apps rename and mislabel files. A zip's parts are checked later. */
export function documentKind(file: Buffer): DocumentKind {
  const startsWith = (signature: Buffer) => file.subarray(0, signature.length).equals(signature);
  const hasStream = (name: string) => file.includes(name, 0, 'utf16le');

  if (file.length === 0) throw new DocumentError('file_damaged');
  if (startsWith(ZIP_SIGNATURE)) return 'pptx';
  if (startsWith(OLE_SIGNATURE)) {
    // Office wraps an encrypted PPTX in the container that old .ppt files use.
    if (hasStream('EncryptedPackage')) throw new DocumentError('file_password');
    if (hasStream('PowerPoint Document')) throw new DocumentError('file_old_ppt');
  } else if (file.subarray(0, PDF_HEADER_WINDOW).includes('%PDF-')) {
    return 'pdf';
  }
  throw new DocumentError('file_unsupported');
}
