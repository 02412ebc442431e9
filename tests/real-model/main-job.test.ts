import { fold } from '@flashcard-quiz/core/text/fold';
import { readDocument } from '@flashcard-quiz/server/documents/read-document';
import { fileForm } from '@flashcard-quiz/server/features/files/testing/file-form';
import { lecturePdf } from '@flashcard-quiz/server/features/generate/testing/lecture';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { untilState } from '@flashcard-quiz/server/text-model/testing/observe';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { corpusPath, hasCorpus } from '../support/corpus';
import { TEST_THREADS, testModelPath } from './support/test-model';

const wordsOf = (text: string) => fold(text).match(/[a-z0-9]+/g) ?? [];

test('a lecture file becomes cards that cite it, for one use', async () => {
  const env = { MODEL: testModelPath(), MODEL_THREADS: String(TEST_THREADS) };
  const server = await startTestServer({ env, automaticJobs: true });
  onTestFinished(() => server.close());
  const user = await server.register();
  const lecture = hasCorpus
    ? readFileSync(corpusPath('pdf/economics-lecture-slides.pdf'))
    : lecturePdf();

  const { id: fileId } = await user.call('uploadFile', fileForm(lecture));
  await untilState(server.services.model, 'ready');
  const requestId = crypto.randomUUID();
  const { cards } = await user.call('generate', { source: 'file', fileId, count: 5, requestId });

  expect(cards.length).toBeGreaterThanOrEqual(3);
  expect(new Set(cards.map(({ source }) => source!.page)).size).toBeGreaterThan(1);
  const stored = join(server.services.config.uploadsDir, user.userId, `${fileId}.pdf`);
  const { pages } = await readDocument(stored);
  for (const { back, source } of cards) {
    const page = wordsOf(pages.find(({ number }) => number === source!.page)!.text);
    expect(page).toEqual(expect.arrayContaining(wordsOf(`${source!.quote} ${back}`)));
  }
  expect((await user.call('account')).quota.generate.left).toBe(2);
});
