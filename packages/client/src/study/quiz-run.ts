import { buildQuiz } from '@flashcard-quiz/core/quiz/build-quiz';
import type { Grade } from '@flashcard-quiz/core/quiz/grade';
import { markAnswer } from '@flashcard-quiz/core/quiz/mark-answer';
import {
  answerText,
  type Answer,
  type Question,
  type QuestionType,
  type QuizCard,
} from '@flashcard-quiz/core/quiz/question';
import { isStillTrue } from '@flashcard-quiz/core/quiz/still-true';
import { quizPlanOf, quizPlanSchema } from '@flashcard-quiz/core/study/session-plan';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import type { Device } from '../device';
import { jsonList } from '../store/json-list';
import type { DeviceDatabase } from '../store/schema';
import { readQuizCards } from './quiz-cards';
import { Run } from './run';
import { addReview, readPlan, saveSession, undoReviews, type Session } from './sessions';

export interface GivenAnswer {
  /** Empty for "I don't know". */
  text: string;
  isCorrect: boolean;
}

export interface Feedback {
  question: Question;
  answer: Answer | null;
  grade: Grade;
  /** The student said that a near miss was right. */
  isClaimed: boolean;
}

interface QuizState {
  questions: Question[];
  /** By card id. A quiz asks each card once. */
  answers: ReadonlyMap<string, GivenAnswer>;
  /** The marked answer that is on screen until the student continues. */
  feedback: Feedback | null;
}

export interface QuizRequest {
  deckId: string;
  cards: QuizCard[];
  types: readonly QuestionType[];
  length: number;
  seed: number;
  askCardIds?: string[];
}

export function nextQuestion({ questions, answers }: Omit<QuizState, 'feedback'>) {
  return questions.find(({ cardId }) => !answers.has(cardId));
}

async function hasStrictSpelling(db: DeviceDatabase, deckId: string): Promise<boolean> {
  const deck = db.selectFrom('deck').select('strictSpelling').where('id', '=', deckId);
  return (await deck.executeTakeFirst())?.strictSpelling === 1;
}

export async function readAnswers(db: DeviceDatabase, sessionId: string) {
  const reviews = await db
    .selectFrom('standingReview')
    .select(['cardId', 'answer', 'result'])
    .where('sessionId', '=', sessionId)
    .orderBy('at')
    .execute();
  return new Map<string, GivenAnswer>(
    reviews.map(({ cardId, answer, result }) => [
      cardId,
      { text: answer ?? '', isCorrect: result === 'correct' },
    ]),
  );
}

export async function readAskedCards(db: DeviceDatabase, questions: Question[]) {
  const cards = await db
    .selectFrom('card')
    .select(['id', 'front', 'back'])
    .where('id', 'in', jsonList(questions.map(({ cardId }) => cardId)))
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(cards.map((card) => [card.id, card]));
}

export class QuizRun extends Run<QuizState> {
  private cards: QuizCard[] = [];

  static async start(device: Device, request: QuizRequest): Promise<QuizRun> {
    const { deckId, cards } = request;
    const strictSpelling = await hasStrictSpelling(device.store.db, deckId);
    const { questions } = quizPlanOf(buildQuiz({ ...request, strictSpelling }));
    const session: Session = { id: device.newId(), deckId, mode: 'quiz' };
    const run = new QuizRun(
      device,
      session,
      { questions, answers: new Map(), feedback: null },
      false,
    );
    run.cards = cards;
    return run;
  }

  /** Null when the device does not have the session. */
  static async resume(device: Device, deckId: string, sessionId: string): Promise<QuizRun | null> {
    const session: Session = { id: sessionId, deckId, mode: 'quiz' };
    const plan = await readPlan(device.store.db, session, quizPlanSchema);
    if (!plan) return null;

    const run = new QuizRun(device, session, { ...plan, answers: new Map(), feedback: null }, true);
    run.cards = await readQuizCards(device.store.db, deckId);
    run.show(await run.read());
    return run;
  }

  /** Null is "I don't know". */
  async answer(answer: Answer | null): Promise<void> {
    const question = nextQuestion(this.state());
    if (!question || this.state().feedback) return;

    const grade = markAnswer(question, answer ?? '', this.cards);
    const text = answer === null ? '' : toStorable(answerText(question, answer).trim());
    const given = { text, isCorrect: grade.verdict === 'correct' };
    await this.record({ question, answer, grade, isClaimed: false }, given);
  }

  /** "I was right", for an answer that was marked "almost". */
  async claim(): Promise<void> {
    const { feedback, answers } = this.state();
    const given = feedback && answers.get(feedback.question.cardId);
    if (!given || feedback.grade.verdict !== 'almost' || feedback.isClaimed) return;
    await this.record({ ...feedback, isClaimed: true }, { ...given, isCorrect: true });
  }

  continue(): void {
    this.show({ feedback: null });
  }

  private record(feedback: Feedback, given: GivenAnswer): Promise<void> {
    const { device, session } = this;
    const { cardId, type } = feedback.question;
    const { questions } = this.state();
    const answers = new Map(this.state().answers).set(cardId, given);
    const isFinished = !nextQuestion({ questions, answers });

    return this.perform({ answers, feedback }, async (writer) => {
      await saveSession(writer, session, { plan: { questions }, isFinished });
      if (feedback.isClaimed) await undoReviews(device, writer, session.id, cardId);
      await addReview(device, writer, session.id, {
        cardId,
        result: given.isCorrect ? 'correct' : 'wrong',
        questionType: type,
        answer: given.text,
      });
      return isFinished;
    });
  }

  /** An unanswered question goes with its deleted card, and is asked afresh for an edited one. */
  protected async read(): Promise<Omit<QuizState, 'feedback'>> {
    const { db } = this.device.store;
    const { id, deckId } = this.session;
    const planned = this.state().questions;
    const answers = await readAnswers(db, id);
    const asked = await readAskedCards(db, planned);
    const strictSpelling = await hasStrictSpelling(db, deckId);

    const isCurrent = (question: Question) => {
      const card = asked.get(question.cardId);
      return answers.has(question.cardId) || (card && isStillTrue(question, card, strictSpelling));
    };
    if (planned.every(isCurrent)) return { questions: planned, answers };

    const cards = (this.cards = await readQuizCards(db, deckId));
    const questions = planned.flatMap((question, seed) => {
      if (isCurrent(question)) return [question];
      const { type, cardId } = question;
      return buildQuiz({
        cards,
        types: [type],
        length: 1,
        seed,
        strictSpelling,
        askCardIds: [cardId],
      });
    });
    return { ...quizPlanOf(questions), answers };
  }
}
