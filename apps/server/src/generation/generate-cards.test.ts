import { draftCardSchema } from '@flashcard-quiz/core/generation/draft-card';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ScriptedModel } from '../text-model/testing/scripted-model';
import { ModelError } from '../text-model/text-model';
import { NOTE_EXAMPLES, TOPIC_EXAMPLES } from './examples';
import { generateCards } from './generate-cards';
import { noteIn, writeQuestion } from './testing/write-question';

const ORGANS = Object.entries({
  Insulin: 'lowers the glucose level of blood',
  Melatonin: 'sets the daily rhythm of sleep',
  Thyroxine: 'raises the metabolic rate of cells',
  Oxytocin: 'triggers the contractions of labour',
  Prolactin: 'starts the production of breast milk',
  Aldosterone: 'retains sodium within the kidneys',
  Calcitonin: 'stores calcium inside the bones',
  Gastrin: 'releases acid into the stomach',
  Leptin: 'curbs appetite during large meals',
  Adrenaline: 'quickens the heartbeat under stress',
  Erythropoietin: 'stimulates the growth of red corpuscles',
  Vasopressin: 'reduces the volume of urine',
});
const slides = ORGANS.map(([hormone, job], index) => ({
  number: index + 1,
  text: `Hormones\n• ${hormone} is a hormone that ${job}.`,
}));
const lecture = { kind: 'pages', pages: slides } as const;
const notes = (text: string) => ({ kind: 'pages' as const, pages: [{ number: null, text }] });
const topic = { kind: 'topic', topic: 'Hormones' } as const;

const topicCards = ORGANS.map(([back, job]) => ({ front: `Which hormone ${job}?`, back }));
const reply = (cards: object[]) => JSON.stringify({ cards });
const pagesOf = (cards) => cards.map((card) => card.source.page);

describe('from pages', () => {
  test('spreads cards over the document, in order, each with its page and quotation', async () => {
    const seen = [];
    const model = new ScriptedModel(writeQuestion);
    const onCard = (card) => void seen.push(card);
    const cards = await generateCards({ model, source: lecture, count: 4, onCard });

    expect(pagesOf(cards).map((page) => Math.ceil(page / 3))).toEqual([1, 2, 3, 4]);
    for (const { back, source } of cards) {
      expect(slides[source.page - 1].text).toContain(source.quote);
      expect(source.quote).toContain(back);
    }
    expect(seen).toEqual(cards);
    expect(model.calls).toHaveLength(4);
  });

  test('every call shares its prompt up to the note, which hides the answer', async () => {
    const model = new ScriptedModel(writeQuestion);
    const cards = await generateCards({ model, source: lecture, count: 5 });
    model.calls.forEach((call, index) => {
      expect(call.messages.slice(0, -1)).toEqual(model.calls[0].messages.slice(0, -1));
      expect(noteIn(call)).not.toContain(cards[index].back);
    });
  });

  test('with slides 9 to 12 chosen, every card cites 9 to 12', async () => {
    const source = { kind: 'pages', pages: slides.slice(8) } as const;
    const cards = await generateCards({
      model: new ScriptedModel(writeQuestion),
      source,
      count: 9,
    });
    expect(pagesOf(cards)).toEqual([9, 10, 11, 12]);
  });

  describe('a table', () => {
    const text = 'Volcanoes\nMayon\tAlbay\nTaal\tBatangas\nBulusan\tSorsogon';
    const source = { kind: 'pages' as const, pages: [{ number: 7, text }] };
    const locate = (wrongProvince?: string) =>
      new ScriptedModel((request) => {
        const [, volcano, province] = /(\w+): (\w+)$/.exec(noteIn(request));
        const question = `In which province is ${volcano}?`;
        return JSON.stringify({ question, answer: wrongProvince ?? province });
      });

    test('gives cards that keep their pair and the slide number', async () => {
      const cards = await generateCards({ model: locate(), source, count: 5 });
      expect(cards.map(({ front, back, source }) => [front, back, source.page])).toEqual([
        ['In which province is Mayon?', 'Albay', 7],
        ['In which province is Taal?', 'Batangas', 7],
        ['In which province is Bulusan?', 'Sorsogon', 7],
      ]);
    });

    test("never lends one row another's answer", async () => {
      const cards = await generateCards({ model: locate('Albay'), source, count: 5 });
      expect(cards.map(({ front }) => front)).toEqual(['In which province is Mayon?']);
    });
  });

  test('Filipino notes give Filipino cards, and an English question is dropped', async () => {
    const source = notes('Ang pandiwa ay salitang nagsasaad ng kilos.');
    const write = (script) => generateCards({ model: new ScriptedModel(script), source, count: 5 });

    expect(await write(writeQuestion)).toEqual([
      {
        front: 'Ano ang salitang nagsasaad ng kilos?',
        back: 'pandiwa',
        source: { page: null, quote: 'Ang pandiwa ay salitang nagsasaad ng kilos.' },
      },
    ]);
    expect(await write(() => '{"question":"What is the salitang nagsasaad of kilos?"}')).toEqual(
      [],
    );
  });

  test('a question that is unclear alone gets its heading', async () => {
    const source = notes('Digoxin\n• Hypokalemia increases the risk of toxicity');
    const [card] = await generateCards({
      model: new ScriptedModel(writeQuestion),
      source,
      count: 5,
    });
    expect(card.front).toBe('Digoxin: What increases the risk of toxicity?');
  });

  test('fills the gap that dropped cards leave', async () => {
    const model = new ScriptedModel((request, call) =>
      call % 2 === 0 ? '{"question":"What does this slide say?"}' : writeQuestion(request),
    );
    expect(await generateCards({ model, source: lecture, count: 5 })).toHaveLength(5);
  });

  test("a model that only copies the prompt's examples makes nothing, in few calls", async () => {
    const examples = NOTE_EXAMPLES.en.map(({ card }) => JSON.stringify(card));
    const model = new ScriptedModel((_, call) => examples[call % examples.length]);
    expect(await generateCards({ model, source: lecture, count: 50 })).toEqual([]);
    expect(model.calls.length).toBeLessThanOrEqual(12);
  });

  test('a source with nothing to ask costs no call', async () => {
    const model = new ScriptedModel(writeQuestion);
    expect(await generateCards({ model, source: notes('12 34\n\n???'), count: 5 })).toEqual([]);
    expect(model.calls).toEqual([]);
  });

  test('resumes where an interrupted run stopped', async () => {
    const model = new ScriptedModel(writeQuestion);
    const whole = await generateCards({ model, source: lecture, count: 6 });
    const added = [];
    const resumed = await generateCards({
      model,
      source: lecture,
      count: 6,
      alreadyMade: whole.slice(0, 2),
      onCard: (card) => void added.push(card),
    });
    expect(resumed).toEqual(whole);
    expect(added).toEqual(whole.slice(2));
  });

  test('whatever the notes hold, each card can be stored', async () => {
    const piece = fc.constantFrom(
      ...['Insulin', ' is a hormone', ' of the pancreas', ': ', ' – ', '. ', '\n', '\t', '• '],
      ...['Ang ', ' ay ', '15 mg', '\u0000', '\ud83d', '\f', '\\', '"', '(', ' word'.repeat(130)],
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: piece, maxLength: 30, size: 'max' }), async (text) => {
        const model = new ScriptedModel(writeQuestion);
        const cards = await generateCards({ model, source: notes(text), count: 5 });
        for (const card of cards) draftCardSchema.parse(card);
      }),
    );
  });
});

describe('from a topic', () => {
  const fiveAtATime = (_, call) => reply(topicCards.slice(call * 5, call * 5 + 5));

  test('asks until the deck is full, and cites nothing', async () => {
    const model = new ScriptedModel(fiveAtATime);
    expect(await generateCards({ model, source: topic, count: 8 })).toEqual(topicCards.slice(0, 8));
    expect(noteIn(model.calls[1])).toContain(topicCards[4].front);
  });

  test('keeps the whole cards of a reply that is cut off in its fifth', async () => {
    const text = reply(topicCards.slice(0, 5)).slice(0, -8);
    const model = new ScriptedModel(() => ({ text, cutOff: true }));
    expect(await generateCards({ model, source: topic, count: 5 })).toEqual(topicCards.slice(0, 4));
  });

  test('keeps the cards that a call finished before it timed out', async () => {
    const model = new ScriptedModel(() => reply(topicCards));
    Object.assign(model, { failure: 'timeout', failAfterPieces: 25 });
    expect(await generateCards({ model, source: topic, count: 5 })).toEqual(topicCards.slice(0, 3));
  });

  test('repairs \\frac with one backslash', async () => {
    const text = String.raw`{"cards":[{"front":"What is the slope?","back":"\frac{a}{b}"}]}`;
    const cards = await generateCards({
      model: new ScriptedModel(() => text),
      source: topic,
      count: 5,
    });
    expect(cards).toEqual([{ front: 'What is the slope?', back: String.raw`\frac{a}{b}` }]);
  });

  test('drops copies of the example, empty sides and a switch of language', async () => {
    const cards = [
      ...TOPIC_EXAMPLES.en.cards,
      topicCards[0],
      { front: 'What is cortisol?', back: ' ' },
      { front: 'Ano ang tawag sa glandula sa leeg?', back: 'Thyroid' },
    ];
    const model = new ScriptedModel(() => reply(cards));
    expect(await generateCards({ model, source: topic, count: 9 })).toEqual([topicCards[0]]);
    expect(model.calls).toHaveLength(4);
  });
});

describe('when the model fails', () => {
  const failing = (reason: ModelError['reason'], fails: (call: number) => boolean) =>
    new ScriptedModel((request, call) => {
      if (fails(call)) throw new ModelError(reason);
      return writeQuestion(request);
    });

  test('one timeout loses nothing', async () => {
    const model = failing('timeout', (call) => call === 1);
    expect(await generateCards({ model, source: lecture, count: 12 })).toHaveLength(12);
  });

  test.each([0, 2])('after %i cards, it fails at once with the error', async (made) => {
    const model = failing('unavailable', (call) => call >= made);
    const deck = generateCards({ model, source: lecture, count: 12 });
    await expect(deck).rejects.toMatchObject({ reason: 'unavailable' });
    expect(model.calls).toHaveLength(made + 2);
  });

  test('after three cards, they are the deck', async () => {
    const model = failing('busy', (call) => call >= 3);
    expect(await generateCards({ model, source: lecture, count: 12 })).toHaveLength(3);
  });
});

test('an abort or a failed save stops the run, however many cards exist', async () => {
  const stop = new AbortController();
  const model = new ScriptedModel(writeQuestion);
  const onFourth = (act) => (card) => (card.source.page === 4 ? act() : undefined);
  const run = (options) => generateCards({ model, source: lecture, count: 12, ...options });

  const cancel = onFourth(() => stop.abort(new Error('cancelled')));
  await expect(run({ signal: stop.signal, onCard: cancel })).rejects.toThrow('cancelled');
  expect(model.calls).toHaveLength(4);

  const failToSave = onFourth(() => Promise.reject(new Error('disk full')));
  await expect(run({ onCard: failToSave })).rejects.toThrow('disk full');
});
