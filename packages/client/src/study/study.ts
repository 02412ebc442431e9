import type { Device } from '../device';
import { FlashcardRun, type FlashcardRequest } from './flashcard-run';
import { readQuizCards } from './quiz-cards';
import { QuizRun, type QuizRequest } from './quiz-run';
import { endSessions } from './sessions';
import { readUnfinished } from './unfinished';

export function createStudy(device: Device) {
  const { store } = device;
  return {
    openFlashcards: (request: FlashcardRequest) => FlashcardRun.open(device, request),
    quizCards: (deckId: string) => readQuizCards(store.db, deckId),
    startQuiz: (request: QuizRequest) => QuizRun.start(device, request),
    resumeQuiz: (deckId: string, sessionId: string) => QuizRun.resume(device, deckId, sessionId),
    unfinished: (filter: Parameters<typeof readUnfinished>[1]) => readUnfinished(store.db, filter),
    /** Stops offering the session, on every device. Its reviews stay. */
    dismiss: (id: string) => store.write((writer) => endSessions(writer, [{ id }])),
  };
}
