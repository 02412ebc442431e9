import { fold } from '../text/fold';
import type { QuizCard } from './question';

export type AnswerKind = 'year' | 'date' | 'number' | 'person' | 'place' | 'text';

const anyWord = (words: string) => new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|')})\\b`);

const YEAR = /^(?:(?:in|noong|c\.) )?(?:1\d{3}|20\d\d)s?(?: ?[-–] ?\d{2,4})?\.?$/;
const ERA = /^\d{1,4} ?(?:bce?|ad|ce|b\.c\.|a\.d\.)$/;
const NUMBER = /^(?:about |mga |php ?)?[-−+~<>≤≥₱$ ]*\.?\d/;
const MONTH = anyWord(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sept?(?:ember)?
  oct(?:ober)? nov(?:ember)? dec(?:ember)? enero pebrero marso abril mayo hunyo hulyo agosto
  setyembre oktubre nobyembre disyembre`);

const ASKS_WHO = /^(?:who|whom|whose|sino|sinu|sinong|kanino)\b|\b(?:by|to) whom\b/;
const ASKS_WHERE = /^(?:where|saan|saang|nasaan)\b/;
const ASKS_HOW_MANY = /^(?:how (?:many|much)|ilan|ilang|magkano)\b/;
const PERSON_CLUE = anyWord(`
  author writer poet painter composer president hero heroine founder father mother inventor
  discoverer scientist leader general king queen explorer chief brains wrote painted founded
  discovered invented composed led may-akda sumulat manunulat makata pintor pangulo bayani
  nagtatag ama ina utak pinuno heneral hari nakatuklas`);
const PLACE_CLUE = anyWord(`
  capital city province country island region town place birthplace site location located river
  lake mountain volcano continent sea kabisera lungsod lalawigan probinsya bansa pulo isla rehiyon
  bayan lugar ilog lawa bundok bulkan matatagpuan`);
const PERSON_TITLE =
  /^(?:dr|gen|heneral|pres|sir|king|queen|datu|rajah|sultan|padre|si)\.? |\bjr\b/;
const PLACE_NAME = /^(?:mt\.?|mount|lake|lungsod|bundok|ilog) | (?:city|islands?|river|bay|sea)$/;

const LONGEST_NAME = 45;

export function startsWithCapital(text: string): boolean {
  const first = text.trimStart().charAt(0);
  return first !== first.toLowerCase();
}

/** A guess from the back's form and the front's wording, in English or Filipino. */
export function answerKind(card: QuizCard): AnswerKind {
  if (card.back.length > LONGEST_NAME) return 'text';
  const front = fold(card.front);
  const back = fold(card.back);

  if (ASKS_HOW_MANY.test(front)) return 'number';
  if (YEAR.test(back) || ERA.test(back)) return 'year';
  if (MONTH.test(back) && /\d/.test(back)) return 'date';
  if (NUMBER.test(back)) return 'number';
  if (ASKS_WHO.test(front)) return 'person';
  if (ASKS_WHERE.test(front)) return 'place';
  if (!startsWithCapital(card.back)) return 'text';
  if (PLACE_NAME.test(back)) return 'place';
  if (PERSON_TITLE.test(back)) return 'person';

  // The first clue names the subject: "hero of the province", "birthplace of the hero".
  const person = front.search(PERSON_CLUE);
  const place = front.search(PLACE_CLUE);
  if (person >= 0 && (place < 0 || person < place)) return 'person';
  return place >= 0 ? 'place' : 'text';
}
