import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { DOCUMENT_LIMITS } from './document-limits';
import { readDocument } from './read-document';
import { buildPdf } from './testing/build-pdf';
import { buildPptx } from './testing/build-pptx';

const folder = mkdtempSync(join(tmpdir(), 'documents-'));
afterAll(() => rmSync(folder, { recursive: true }));

let saved = 0;
function save(content: Uint8Array | string) {
  const path = join(folder, `${saved++}.txt`);
  writeFileSync(path, content);
  return path;
}

const pdf = buildPdf(['Mayon is in Albay.', '']);
const pptx = buildPptx([{ title: 'Volcanoes' }]);
const withSlide = (xml: string) => buildPptx([{}], { 'ppt/slides/slide1.xml': xml });
const oleFile = (stream: string) =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(stream, 'utf16le')]);
const wordFile = zipSync({
  '_rels/.rels': strToU8('<r><Relationship Type="x/officeDocument" Target="word/a.xml"/></r>'),
  'word/a.xml': strToU8('<w:document/>'),
});

test('recognises files by content, whatever their name', async () => {
  const [first, second] = await Promise.all([readDocument(save(pdf)), readDocument(save(pptx))]);
  expect(first).toEqual({
    kind: 'pdf',
    pages: [
      { number: 1, text: 'Mayon is in Albay.' },
      { number: 2, text: '' },
    ],
  });
  expect(second).toEqual({ kind: 'pptx', pages: [{ number: 1, text: 'Volcanoes' }] });
});

test.each([
  ['an empty file', 'file_damaged', () => ''],
  ['plain text', 'file_unsupported', () => 'Just notes'],
  ['a Word file', 'file_unsupported', () => wordFile],
  ['an old Word file', 'file_unsupported', () => oleFile('WordDocument')],
  ['an old PowerPoint file', 'file_old_ppt', () => oleFile('PowerPoint Document')],
  ['an encrypted PPTX', 'file_password', () => oleFile('EncryptedPackage')],
  ['a file over the limit', 'file_too_large', () => Buffer.alloc(LIMITS.uploadBytes + 1)],
  ['half a PDF', 'file_damaged', () => pdf.subarray(0, 200)],
  ['half a PPTX', 'file_damaged', () => pptx.subarray(0, pptx.length / 2)],
  ['broken XML', 'file_damaged', () => withSlide('<a><b></a>')],
  [
    'declared entities',
    'file_damaged',
    () => withSlide('<!DOCTYPE a [<!ENTITY e "x">]><a>&e;</a>'),
  ],
  ['endless nesting', 'file_too_complex', () => withSlide('<a>'.repeat(100_000))],
  ['a zip bomb', 'file_too_complex', () => withSlide(' '.repeat(DOCUMENT_LIMITS.inflatedBytes))],
  ['too many pages', 'file_too_complex', () => buildPdf(Array(DOCUMENT_LIMITS.pages + 1).fill(''))],
  ['too much text', 'file_too_complex', () => buildPptx([{ title: 'a'.repeat(5_000_001) }])],
])('refuses %s with %s', async (_name, code, content) => {
  await expect(readDocument(save(content()))).rejects.toMatchObject({ code });
});

test('a scan has no text, even with a scanner app’s stamp', async () => {
  await expect(readDocument(save(buildPdf(['Scanned with CamScanner'])))).rejects.toMatchObject({
    code: 'file_no_text',
    message: "Couldn't read text from this file",
  });
});

test('stops a reader that runs out of time', async () => {
  await expect(readDocument(save(pdf), { timeoutMs: 1 })).rejects.toMatchObject({
    code: 'file_too_complex',
  });
});

test('cancelled reads, running or waiting, leave room for the next', async () => {
  const path = save(pdf);
  const cancel = new AbortController();
  const reads = Array.from({ length: 5 }, () => readDocument(path, { signal: cancel.signal }));
  setTimeout(() => cancel.abort(), 10);

  for (const result of await Promise.allSettled(reads)) {
    expect(result).toMatchObject({ reason: { name: 'AbortError' } });
  }
  expect((await readDocument(path)).kind).toBe('pdf');
});
