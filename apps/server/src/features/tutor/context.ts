import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { TutorQuestion } from '@flashcard-quiz/core/api/routes/tutor';
import type { Db } from '../../db/schema';
import { asksForHint } from './hint-guard';
import { newestMessages } from './history';
import type { TutorContext } from './prompt';
import { openDeckCards } from './relevant-cards';

const REMEMBERED_MESSAGES = 10;

/** Gathers what the model should know, and the cards whose answers it must keep back. */
export async function readContext(db: Db, userId: string, question: TutorQuestion) {
  const { deckId, cardId, message } = question;
  const deck = await db
    .selectFrom('deck')
    .select('title')
    .where((row) => row.and({ userId, id: deckId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!deck) throw new ApiError('not_found', 'There is no such deck. Sync it first.');

  const newest = await newestMessages(db, userId, deckId).limit(REMEMBERED_MESSAGES).execute();
  const history = newest.map(({ role, text }) => ({ role, text })).reverse();
  const isFromChip = question.intent !== undefined;
  const intent = question.intent ?? (asksForHint(message) ? 'hint' : undefined);

  const deckCards = openDeckCards(db, userId, deckId);
  const open = cardId && intent !== 'summary' ? await deckCards.byId(cardId) : undefined;
  const subject = isFromChip && open ? `${open.front} ${open.back}` : message;
  let matches = intent === 'summary' ? [] : await deckCards.matching(subject);
  if (matches.length === 0 && !open && intent !== 'summary') {
    // "Why is that?" names nothing, and follows on from the question before it.
    matches = await deckCards.matching(history.at(-2)?.text ?? '');
  }

  const { sample, whole } = await deckCards.overview();
  const ranked = [open ?? [], matches, sample].flat();
  const cards = [...new Map(ranked.map((card) => [card.id, card])).values()];
  const focus = open ?? matches[0] ?? (intent === 'hint' ? cards[0] : undefined);

  const context: TutorContext = {
    deckTitle: deck.title,
    message,
    intent,
    isFromChip,
    history,
    focus,
    cards,
    wholeDeck: whole,
  };
  // A typed request may be about another card than the open one.
  const hinted = [focus ?? [], isFromChip ? [] : matches.slice(0, 1)].flat();
  return { context, secretCards: intent === 'hint' ? hinted : [] };
}
