import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { findCardFault, isAnswerSpent } from './check-card';
import { findFreeCardFault, findGapFault } from './check-source';
import type { DeckInProgress } from './deck-in-progress';
import { findFacts } from './facts';
import { contextFor } from './find-gaps';
import { type Attempt, Plan } from './plan';
import { factRequest } from './prompts';
import type { WrittenCard, WrittenSides } from './read-reply';
import { shareIn, termsOf } from './terms';

const CALLS_PER_CARD = 3;
/** The best attempts come first, so after this many misses the rest would be a waste of time. */
const MOST_MISSES_IN_A_ROW = 12;

/** Outside its sentence, "Ang pandiwa" or "Si Rizal" needs no marker. */
function tidyAnswer(answer: string): string {
  return answer.replace(/^(?:Ang|Si) (?!mga )/, '');
}

/** The finished card, or null if it fails a check. */
function checkedCard(written: WrittenSides, attempt: Attempt, deck: DeckInProgress) {
  const { fact, gap } = attempt;
  const question = written.front.replace(/^\([^()]*\) /, '');
  const card: WrittenCard = { front: question, back: written.back ?? gap?.answer ?? '' };
  const fillsGap = gap !== null && card.back === gap.answer;
  if (fillsGap ? findGapFault(card, fact, gap) : findFreeCardFault(card, fact)) return null;

  const context = fillsGap ? contextFor(gap, fact) : '';
  const lacksContext = context !== '' && shareIn(termsOf(context), termsOf(question)) === 0;
  const front = lacksContext ? `${context}: ${question}` : question;
  const finished = { front, back: tidyAnswer(card.back) };
  const isFaulty = [card, finished].some((each) => findCardFault(each, deck.cards, fact.language));
  return isFaulty ? null : { ...finished, source: { page: fact.page, quote: fact.quote } };
}

export async function writeFromPages(deck: DeckInProgress, pages: SourcePage[]) {
  const quoted = new Set(deck.cards.map((card) => card.source?.quote));
  const plan = new Plan(findFacts(pages), deck.count, (fact) => quoted.has(fact.quote));
  let callsLeft = deck.count * CALLS_PER_CARD;
  let missesInARow = 0;

  while (deck.cards.length < deck.count && callsLeft > 0 && missesInARow < MOST_MISSES_IN_A_ROW) {
    const attempt = plan.next();
    if (!attempt) return;
    if (attempt.gap && isAnswerSpent(attempt.gap.answer, deck.cards)) continue;

    const replies = await deck.ask(factRequest(attempt.fact, attempt.gap));
    const card = replies.map((written) => checkedCard(written, attempt, deck)).find(Boolean);
    if (card) await deck.add(card);
    plan.record(attempt, Boolean(card));
    callsLeft -= 1;
    missesInARow = card ? 0 : missesInARow + 1;
  }
}
