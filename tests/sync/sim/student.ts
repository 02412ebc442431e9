import { rulesOf } from '@flashcard-quiz/core/records/tables';
import { readRows } from '@flashcard-quiz/client/store/rows';
import { rowsOf } from '../content';

const LECTURE_CARDS = 50;

/** Makes edits from what one device shows, and tells the oracle of those that were saved. */
export function createStudent(world, wholeRow: boolean) {
  const { dice, oracle } = world;
  let texts = 0;
  const text = () => `text ${++texts}`;
  const create = (table, fields, id = dice.id()) => ({ table, id, fields, isNew: true });
  const born = () => ({ createdAt: world.now, deletedAt: null });
  const update = (table, row, fields) => row && [{ table, id: row.id, fields, seen: row }];

  function newCard(deckId, padding = '') {
    const id = dice.id();
    const sides = { front: text() + padding, back: text() + padding };
    // The quote names the card, and follows it to the Recovered deck.
    const source = { sourcePage: null, sourceQuote: id };
    return create('card', { deckId, position: texts, ...sides, ...source, ...born() }, id);
  }

  function newDeck(cards: number, padding = '') {
    const deck = create('deck', {
      title: text(),
      topic: '',
      folderId: null,
      starred: false,
      visibility: 'private',
      strictSpelling: false,
      sourceType: 'manual',
      ...born(),
    });
    return [deck, ...Array.from({ length: cards }, () => newCard(deck.id, padding))];
  }

  function study(card, at) {
    const date = new Date(at).toISOString().slice(0, 10);
    const run = { mode: 'flashcard', plan: text(), localDate: date, startedAt: at, endedAt: null };
    const session = create('studySession', { deckId: card.deckId, ...run });
    const review = (result, undoes = null) => {
      const about = { cardId: card.id, sessionId: session.id, questionType: null, answer: null };
      return create('review', { ...about, at, result, undoes });
    };
    const rating = review(dice.pick(['easy', 'hard', 'correct', 'wrong']));
    const undo = dice.chance(0.2) ? [review('undo', rating.id)] : [];
    return [session, rating, ...undo, create('studyDay', { date })];
  }

  async function choose({ client }) {
    const now = client.store.now();
    const known = async (table) =>
      (await rowsOf(client, table)).filter(({ id }) => oracle.knows(id));
    const live = (rows) => rows.filter(({ deletedAt }) => deletedAt === null);
    const trashed = (rows) => dice.pick(rows.filter(({ deletedAt }) => deletedAt !== null));
    const [folders, decks, allCards] = [
      await known('folder'),
      await known('deck'),
      await known('card'),
    ];
    const cards = allCards.filter(({ deckId }) => live(decks).some(({ id }) => id === deckId));
    const [folder, deck] = [dice.pick(live(folders)), dice.pick(live(decks))];
    // The first cards of a deck, so that devices often meet on one.
    const inDeck = live(cards).filter(({ deckId }) => deckId === deck?.id);
    const card = dice.pick(inDeck.sort((a, b) => a.position - b.position).slice(0, 3));
    const session = dice.pick(await known('studySession'));
    const [deletion, restoring] = [{ deletedAt: now }, { deletedAt: null }];

    function restoreDeck() {
      const deck = trashed(decks);
      const held = allCards.filter(({ deckId }) => deckId === deck?.id).map(({ id }) => id);
      return update('deck', deck, restoring)?.map((edit) => ({ ...edit, held }));
    }

    const choices = [
      [1, () => [create('folder', { name: text(), ...born() })]],
      [1, () => update('folder', folder, { name: text() })],
      [1, () => update('folder', folder, deletion)],
      [1, () => update('folder', trashed(folders), restoring)],
      [1, () => newDeck(2)],
      [2, () => update('deck', deck, { [dice.pick(['title', 'topic'])]: text() })],
      [1, () => update('deck', deck, { starred: !deck?.starred })],
      [1, () => update('deck', deck, { strictSpelling: !deck?.strictSpelling })],
      [1, () => deck?.visibility === 'private' && update('deck', deck, { visibility: 'shared' })],
      [
        1,
        () =>
          folder && folder.id !== deck?.folderId && update('deck', deck, { folderId: folder.id }),
      ],
      [2, () => update('deck', deck, deletion)],
      [1, restoreDeck],
      [2, () => deck && [newCard(deck.id)]],
      [8, () => update('card', card, { [dice.pick(['front', 'back'])]: text() })],
      [2, () => update('card', card, { position: ++texts / 2 + 0.25 })],
      [3, () => update('card', card, deletion)],
      [1, () => update('card', trashed(cards), restoring)],
      [3, () => card && study(card, now)],
      [1, () => update('studySession', session, { plan: text(), endedAt: now })],
    ];
    return dice.pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice)))();
  }

  /** The control: an edit carries every field of its row, so the later row wins whole. */
  async function updateWholeRow(writer, { table, id, fields }) {
    const [row] = await readRows(writer.db, table, [id]);
    const shown = Object.fromEntries(
      rulesOf(table).editable.map((name) => [name, row.fields[name]]),
    );
    const stamps = { '*': Math.max(writer.now, ...Object.values(row.stamps)) + 1 };
    await writer.merge([{ table, op: 'update', id, fields: { ...shown, ...fields }, stamps }]);
  }

  async function save(device, edits) {
    if (!edits) return;
    const write = async (writer) => {
      for (const edit of edits) {
        const record = { id: edit.id, ...edit.fields };
        if (edit.isNew) await writer.create(edit.table, [record]);
        else if (wholeRow) await updateWholeRow(writer, edit);
        else await writer.update(edit.table, [record]);
      }
    };
    if (!(await device.attempt(() => device.client.store.write(write)))) return;
    for (const edit of edits) oracle.record(edit, device, world.now);
    world.count('edits');
  }

  return {
    edit: async (device) => save(device, await choose(device)),
    addDeck: (device) => save(device, newDeck(3)),
    /** Too much for the first page of a pull. */
    addLecture: (device) => save(device, newDeck(LECTURE_CARDS, '.'.repeat(980))),

    /** Goes past the device's validator, as a faulty version of the app would. */
    queueInvalidChange({ client }) {
      const { table, id, fields } = create('folder', { name: 'Bad\0name', ...born() });
      const change = { table, op: 'create', id, fields, stamps: { '*': world.now } };
      return client.store.write((writer) => writer.queue([change]));
    },
  };
}
