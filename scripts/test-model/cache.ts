import { homedir } from 'node:os';
import { join } from 'node:path';

/** Outside the clone, so that every clone on a machine shares one conversion. */
export const CACHE_FOLDER = join(homedir(), '.cache', 'flashcard-quiz');
