import { serve } from '@flashcard-quiz/server/cli/serve';
import { buildWebsite } from './website';

await buildWebsite();
await serve();
