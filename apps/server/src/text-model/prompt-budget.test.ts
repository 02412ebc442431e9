import { expect, it } from 'vitest';
import { PromptBudget } from './prompt-budget';

function budgetAt(tokensPerSecond: number) {
  const budget = new PromptBudget();
  budget.record(tokensPerSecond * 100, 100_000);
  return budget;
}

it.each([
  [5, 2000],
  [100, 4000],
  [250, 11_000],
  [5000, 16_000],
])('allows a model that reads %i tokens a second %i characters', (speed, chars) => {
  expect(budgetAt(speed).chars()).toBe(chars);
});

it('leaves room for the reply in a small context', () => {
  const budget = budgetAt(5000);
  budget.contextTokens = 4096;
  expect(budget.chars()).toBe(9000);
});

it('shrinks when the machine slows down, but not for one short prompt', () => {
  const budget = budgetAt(250);
  budget.record(5, 2000);
  expect(budget.chars()).toBe(11_000);

  budget.record(1000, 20_000);
  expect(budget.chars()).toBe(5000);
});
