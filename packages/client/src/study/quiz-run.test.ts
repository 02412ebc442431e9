import { rightAnswer } from '@flashcard-quiz/core/quiz/question';
import { expect, it } from 'vitest';
import { openTestClient, seedDeck } from '../testing/test-client';
import { nextQuestion } from './quiz-run';

const CELL = [
  ['Makes ATP', 'mitochondria'],
  ['Makes proteins', 'ribosome'],
  ['Holds DNA', 'nucleus'],
  ['Digests waste', 'lysosome'],
  ['Stores water', 'vacuole'],
];

async function startQuiz(type, sides = CELL) {
  const client = await openTestClient();
  const { deckId } = await seedDeck(client, sides);
  const cards = await client.study.quizCards(deckId);
  const run = await client.study.startQuiz({ deckId, cards, types: [type], length: 5, seed: 1 });
  return { client, cards, run, resume: () => client.study.resumeQuiz(deckId, run.session.id) };
}

const rowsOf = (client, table) => client.store.db.selectFrom(table).selectAll().execute();

it('takes one answer a question, and counts the day only when finished', async () => {
  const { client, run } = await startQuiz('mc');
  for (const question of run.state().questions) {
    expect(await rowsOf(client, 'studyDay')).toEqual([]);
    await Promise.all([run.answer(question.answerIndex), run.answer(null)]);
    run.continue();
  }
  const reviews = await rowsOf(client, 'review');
  expect(reviews.map(({ answer }) => answer)).toEqual(run.state().questions.map(rightAnswer));
  expect(run.state().earnedStreak).toBe(1);
  expect(await client.study.unfinished({ limit: 5 })).toEqual([]);
});

it('lets only a near miss be claimed, and keeps the claim', async () => {
  const { client, run, resume } = await startQuiz('fill');
  const [first, second] = run.state().questions;
  await run.answer(`${first.answer}e`);
  await run.claim();
  run.continue();
  await run.answer('no\u0000 idea');
  await run.claim();

  const { answers } = (await resume()).state();
  expect(answers.get(first.cardId).isCorrect).toBe(true);
  expect(answers.get(second.cardId)).toEqual({ text: 'no idea', isCorrect: false });
  expect(await rowsOf(client, 'standingReview')).toHaveLength(2);
});

it.each(['mc', 'tf', 'fill'])('resumes %s without deleted cards or old text', async (type) => {
  const { client, run, resume } = await startQuiz(type);
  const [, deleted, edited] = run.state().questions;
  await run.answer(null);
  await client.store.write((writer) =>
    writer.update('card', [{ id: deleted.cardId, deletedAt: 1 }]),
  );
  await client.library.editCard(edited.cardId, { back: 'centriole' });

  expect(await client.study.unfinished({ limit: 5 })).toMatchObject([{ done: 1, left: 3 }]);
  const state = (await resume()).state();
  expect(state.questions).toHaveLength(4);
  expect(rightAnswer(nextQuestion(state))).toBe('centriole');
});

it('reads a deck of several pages in order', async () => {
  const sides = Array.from({ length: 4000 }, (_, index) => [`${index}`, 'x']);
  const { cards } = await startQuiz('fill', sides);
  expect(cards.map(({ front, back }) => [front, back])).toEqual(sides);
});
