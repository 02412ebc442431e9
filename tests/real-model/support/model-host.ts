import { createTextModel } from '@flashcard-quiz/server/text-model/create-text-model';
import { tmpdir } from 'node:os';
import { pino } from 'pino';
import { TEST_THREADS, testModelPath } from './test-model';

// Stands in for the server in a test that kills it, and passes on its log.
createTextModel({
  model: testModelPath(),
  modelsFolder: tmpdir(),
  threads: TEST_THREADS,
  log: pino({}, { write: (line) => process.send!(JSON.parse(line)) }),
});
