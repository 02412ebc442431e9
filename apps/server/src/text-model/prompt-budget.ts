import { SECOND } from '@flashcard-quiz/core/time';

export const CALL_DEADLINE = 30 * SECOND;

/** Low for English, about right for Filipino and for text full of figures. */
const CHARS_PER_TOKEN = 3;
const READING_TIME = CALL_DEADLINE / 2;
const REPLY_TOKENS = 1024;
const BUDGET = { least: 2000, unmeasured: 6000, most: 16_000 };
/** A budget that moved with every call would change prompts and defeat prefix reuse. */
const STEP = 1000;
/** Shorter readings mostly time the overhead of a call. */
const FEWEST_TIMED_TOKENS = 64;
const NEWEST_READING_WEIGHT = 0.3;

export const estimateTokens = (chars: number) => chars / CHARS_PER_TOKEN;

/** How much prompt a model can read in half of the deadline and still fit a reply. */
export class PromptBudget {
  contextTokens = Infinity;
  private msPerToken?: number;

  record(tokens: number, ms: number): void {
    if (tokens < FEWEST_TIMED_TOKENS) return;
    const newest = ms / tokens;
    const before = this.msPerToken ?? newest;
    this.msPerToken = before + (newest - before) * NEWEST_READING_WEIGHT;
  }

  chars(): number {
    const readable =
      this.msPerToken === undefined
        ? BUDGET.unmeasured
        : (READING_TIME / this.msPerToken) * CHARS_PER_TOKEN;
    const fitting = (this.contextTokens - REPLY_TOKENS) * CHARS_PER_TOKEN;
    const chars = Math.min(readable, fitting, BUDGET.most);
    return Math.max(BUDGET.least, Math.floor(chars / STEP) * STEP);
  }
}
