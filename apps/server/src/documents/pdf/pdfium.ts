import { PDFiumModule } from '@hyzyla/pdfium';
import { DocumentError } from '../document-error';

type Pointer = number;

/** The parts of PDFium's C API in use. The package's own wrapper gives text without positions. */
export interface Pdfium {
  HEAPU8: Uint8Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
  wasmExports: { malloc(bytes: number): Pointer };
  _FPDF_InitLibrary(): void;
  _FPDF_LoadMemDocument(data: Pointer, size: number, password: Pointer): Pointer;
  _FPDF_GetLastError(): number;
  _FPDF_GetPageCount(document: Pointer): number;
  _FPDF_LoadPage(document: Pointer, index: number): Pointer;
  _FPDF_GetPageBoundingBox(page: Pointer, rectangle: Pointer): number;
  _FPDF_ClosePage(page: Pointer): void;
  _FPDFText_LoadPage(page: Pointer): Pointer;
  _FPDFText_ClosePage(text: Pointer): void;
  _FPDFText_CountChars(text: Pointer): number;
  _FPDFText_GetUnicode(text: Pointer, index: number): number;
  _FPDFText_IsHyphen(text: Pointer, index: number): number;
  _FPDFText_GetTextObject(text: Pointer, index: number): Pointer;
  _FPDFText_GetFontSize(text: Pointer, index: number): number;
  _FPDFText_GetFontWeight(text: Pointer, index: number): number;
  _FPDFText_GetMatrix(text: Pointer, index: number, matrix: Pointer): number;
  _FPDFText_GetLooseCharBox(text: Pointer, index: number, rectangle: Pointer): number;
  _FPDFText_GetCharOrigin(text: Pointer, index: number, x: Pointer, y: Pointer): number;
}

export interface OpenPdf {
  pdfium: Pdfium;
  document: Pointer;
  /** Room for the results that PDFium writes through pointers. */
  scratch: Pointer;
}

const ERROR_PASSWORD = 4;
const ERROR_SECURITY_SCHEME = 5;

/** Each file gets its own PDFium instance, whose memory goes when the instance does. */
export async function openPdf(file: Uint8Array): Promise<OpenPdf> {
  const load = PDFiumModule as unknown as () => Promise<Pdfium>;
  const pdfium = await load();
  pdfium._FPDF_InitLibrary();

  const data = pdfium.wasmExports.malloc(file.length);
  pdfium.HEAPU8.set(file, data);
  const document = pdfium._FPDF_LoadMemDocument(data, file.length, 0);
  if (!document) {
    const locked = [ERROR_PASSWORD, ERROR_SECURITY_SCHEME].includes(pdfium._FPDF_GetLastError());
    throw new DocumentError(locked ? 'file_password' : 'file_damaged');
  }
  return { pdfium, document, scratch: pdfium.wasmExports.malloc(32) };
}
