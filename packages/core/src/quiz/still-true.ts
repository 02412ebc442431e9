import { fillInQuestion } from './fill-in';
import { rightAnswer, type Question, type QuizCard } from './question';

/** False once the card, or the deck's spelling switch, has changed under the question. */
export function isStillTrue(question: Question, card: QuizCard, strictSpelling: boolean): boolean {
  if (question.type !== 'fill') {
    return question.prompt === card.front && rightAnswer(question) === card.back;
  }
  const fresh = fillInQuestion(card, strictSpelling);
  return (
    fresh.prompt === question.prompt &&
    fresh.answer === question.answer &&
    fresh.strictSpelling === question.strictSpelling &&
    fresh.around?.before === question.around?.before &&
    fresh.around?.after === question.around?.after
  );
}
