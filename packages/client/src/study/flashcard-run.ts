import { flashcardPlanSchema, type FlashcardPlan } from '@flashcard-quiz/core/study/session-plan';
import type { Device } from '../device';
import {
  readCounts,
  readHistory,
  readUpcoming,
  WINDOW,
  type Flashcard,
  type FlashcardRating,
} from './flashcard-queue';
import { Run } from './run';
import { addReview, readPlan, saveSession, undoReviews, type Session } from './sessions';
import { hasRatedEnough } from './study-days';

interface FlashcardState {
  plan: FlashcardPlan;
  /** The first is the card on screen. */
  upcoming: Flashcard[];
  /** The seed that `upcoming` was read with. It trails the plan's until the next read. */
  orderSeed: FlashcardPlan['shuffleSeed'];
  history: { card: Flashcard; rating: FlashcardRating }[];
  easy: number;
  hard: number;
  left: number;
}

export interface FlashcardRequest extends Partial<FlashcardPlan> {
  deckId: string;
  /** Carries this session on, if the device has it. */
  sessionId?: string;
}

const REFILL_AT = WINDOW / 4;

async function readState({ store }: Device, session: Session, plan: FlashcardPlan) {
  return {
    plan,
    upcoming: await readUpcoming(store.db, session, plan),
    orderSeed: plan.shuffleSeed,
    history: await readHistory(store.db, session.id),
    ...(await readCounts(store.db, session, plan.hardOnly)),
  };
}

export class FlashcardRun extends Run<FlashcardState> {
  static async open(device: Device, request: FlashcardRequest): Promise<FlashcardRun> {
    const {
      deckId,
      sessionId = '',
      hardOnly = false,
      backFirst = false,
      shuffleSeed = null,
    } = request;
    const wanted: Session = { id: sessionId, deckId, mode: 'flashcard' };
    const savedPlan = await readPlan(device.store.db, wanted, flashcardPlanSchema);
    const session = savedPlan ? wanted : { ...wanted, id: device.newId() };
    const plan = savedPlan ?? { hardOnly, backFirst, shuffleSeed };
    return new FlashcardRun(device, session, await readState(device, session, plan), !!savedPlan);
  }

  async rate(rating: FlashcardRating): Promise<void> {
    const { device, session } = this;
    const state = this.state();
    const [card, ...upcoming] = state.upcoming;
    if (!card) return;

    const left = state.left - 1;
    const history = [{ card, rating }, ...state.history.slice(0, WINDOW)];
    await this.perform({ upcoming, history, left, [rating]: state[rating] + 1 }, async (writer) => {
      await saveSession(writer, session, { plan: state.plan, isFinished: left === 0 });
      await addReview(device, writer, session.id, { cardId: card.id, result: rating });
      return hasRatedEnough(writer, session.id);
    });
  }

  async undo(): Promise<void> {
    const { device, session } = this;
    const state = this.state();
    const [last, ...history] = state.history;
    if (!last) return;

    const { card, rating } = last;
    const upcoming = [card, ...state.upcoming];
    const change = { upcoming, history, left: state.left + 1, [rating]: state[rating] - 1 };
    await this.perform(change, async (writer) => {
      await saveSession(writer, session, { plan: state.plan, isFinished: false });
      await undoReviews(device, writer, session.id, card.id);
      return false;
    });
  }

  /** Changes how the rest of the run is shown. What is rated stays rated. */
  async setOptions(options: Partial<Pick<FlashcardPlan, 'backFirst' | 'shuffleSeed'>>) {
    const { session } = this;
    const { isSaved, left, history, plan: before } = this.state();
    const plan = { ...before, ...options };

    if (isSaved || history.length > 0) {
      await this.perform({ plan }, async (writer) => {
        await saveSession(writer, session, { plan, isFinished: left === 0 });
        return false;
      });
    } else this.show({ plan });
    if (plan.shuffleSeed !== before.shuffleSeed) this.refresh();
  }

  protected async read(): Promise<FlashcardState> {
    const { plan } = this.state();
    const state = await readState(this.device, this.session, plan);
    if (plan !== this.state().plan) return this.read();

    // A change from elsewhere does not push the card off the screen. A new order does.
    const { orderSeed, upcoming } = this.state();
    const shownId = orderSeed === plan.shuffleSeed && upcoming[0]?.id;
    const shown = state.upcoming.filter(({ id }) => id === shownId);
    return { ...state, upcoming: [...shown, ...state.upcoming.filter(({ id }) => id !== shownId)] };
  }

  protected override isRunningLow(): boolean {
    const { upcoming, history, left, easy, hard } = this.state();
    return (
      upcoming.length < Math.min(REFILL_AT, left) ||
      history.length < Math.min(REFILL_AT, easy + hard)
    );
  }
}
