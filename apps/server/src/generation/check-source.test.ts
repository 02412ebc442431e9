import { describe, expect, test } from 'vitest';
import { findFreeCardFault, findGapFault } from './check-source';
import { findFacts } from './facts';

const factOf = (text: string) => findFacts([{ number: null, text }])[0];

describe('a question about a gap', () => {
  /** The note marks its answer as [question word|answer]. */
  function faultOf(note: string, front: string) {
    const [, before, asks, answer, after] = /(.*)\[(.*)\|(.*)\](.*)/.exec(note);
    const gap = { before, asks, answer, after, worth: 0 };
    return findGapFault({ front, back: answer }, factOf(`${before}${answer}${after}.`), gap);
  }
  const risk = '[what|Hypokalemia] increases the risk of digoxin toxicity';
  const hold = '[what|Digoxin] is not given below 60 beats per minute';
  const landing = 'American troops landed in Cuba [when|in 1898]';

  test.each([
    [risk, 'What increases the risk of digoxin toxicity?', null],
    [risk, 'Which imbalance increases the risk of digoxin toxicity?', null],
    [risk, 'What lowers the risk of digoxin toxicity?', 'asksSomethingElse'],
    [risk, 'What does not increase the risk of digoxin toxicity?', 'changedMeaning'],
    [risk, 'What is digoxin toxicity?', 'asksSomethingElse'],
    [risk, 'What does digoxin toxicity increase the risk of?', 'asksSomethingElse'],
    [risk, 'Why is the risk of digoxin toxicity increased?', 'asksSomethingElse'],
    [hold, 'What is not given below 60 beats per minute?', null],
    [hold, 'What is not given below 50 beats per minute?', 'changedNumber'],
    [hold, 'What is not given above 60 beats per minute?', 'unsupportedQuestion'],
    [hold, 'What is given below 60 beats per minute?', 'changedMeaning'],
    [landing, 'When did American troops land in Cuba?', null],
    [landing, 'When did American troops land in Iraq?', 'unsupportedQuestion'],
    [landing, 'Which American troops landed in Cuba?', 'asksSomethingElse'],
    [
      '[who|Jose Rizal] wrote two long novels',
      'Who did write two long novels?',
      'asksSomethingElse',
    ],
    ['Gutenberg built the press [when|in 1440]', 'When did Gutenberg build the press?', null],
  ])('%s / %s: %s', (note, front, fault) => {
    expect(faultOf(note, front)).toBe(fault);
  });
});

describe('a card whose answer the model chose', () => {
  const dose = factOf('Nurses give morphine at 15 mg every 4 hours.');
  const freezing = factOf('Mercury freezes at about -39 °C in open air.');

  test.each([
    [dose, 'At what dose do nurses give morphine?', '15 mg every 4 hours', null],
    [dose, 'At what dose do nurses give morphine?', '75 mg every 4 hours', 'changedNumber'],
    [dose, 'At what dose do nurses give morphine?', '4 mg', 'changedNumber'],
    [dose, 'At what dose do nurses give morphine?', '15 g', 'changedNumber'],
    [dose, 'What do nurses give at 15 mg every 4 hours?', 'Codeine', 'unsupportedAnswer'],
    [dose, 'What is morphine?', 'Nurses', 'asksSomethingElse'],
    [freezing, 'At what temperature does mercury freeze in open air?', '-39 °C', null],
    [freezing, 'At what temperature does mercury freeze in open air?', '39 °C', 'changedNumber'],
  ])('%#', (fact, front, back, fault) => {
    expect(findFreeCardFault({ front, back }, fact)).toBe(fault);
  });
});
