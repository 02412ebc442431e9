import { readDocument } from '@flashcard-quiz/server/documents/read-document';
import { describe, expect, test } from 'vitest';
import { corpusManifest, corpusPath, hasCorpus } from './support/corpus';

const documents = corpusManifest().filter(({ kind }) => kind === 'pdf' || kind === 'pptx');
const REFUSALS = { no_text: 'file_no_text', password: 'file_password' };
const OLE_MAGIC = 'd0cf11e0a1b11ae1';

describe.skipIf(!hasCorpus)('real lecture files', () => {
  const readable = documents.filter((entry) => entry.expect.outcome === 'text');
  const refused = documents.filter((entry) => entry.expect.outcome !== 'text');

  test.each(readable)('$file gives its text', async ({ file, kind, expect: wanted }) => {
    const document = await readDocument(corpusPath(file));
    const text = document.pages.map((page) => page.text).join('\n');

    const numbers = Array.from({ length: wanted.pages ?? wanted.slides }, (_, index) => index + 1);
    expect(document.kind).toBe(kind);
    expect(document.pages.map((page) => page.number)).toEqual(
      numbers.filter((number) => !wanted.hiddenSlides?.includes(number)),
    );

    let from = 0;
    for (const phrase of wanted.phrases) {
      from = text.indexOf(phrase, from);
      expect(from, `"${phrase}", in order`).toBeGreaterThanOrEqual(0);
    }
    const { notesPhrases = [], tablePhrases = [], smartArtPhrases = [] } = wanted;
    for (const phrase of [...notesPhrases, ...tablePhrases, ...smartArtPhrases]) {
      expect(text).toContain(phrase);
    }
    if (wanted.paragraphsInXmlOrder) {
      expect(text.split('\n')).toEqual(wanted.paragraphsInXmlOrder.toSorted());
    }
    if (wanted.words) {
      const share = text.split(/\s+/).length / wanted.words;
      expect(share).toBeGreaterThan(0.8);
      expect(share).toBeLessThan(1.2);
    }
  });

  test.each(refused)('$file is refused with its cause', async ({ file, expect: wanted }) => {
    const unsupported = wanted.magic === OLE_MAGIC ? 'file_old_ppt' : 'file_unsupported';
    await expect(readDocument(corpusPath(file))).rejects.toMatchObject({
      code: REFUSALS[wanted.outcome] ?? unsupported,
    });
  });
});
