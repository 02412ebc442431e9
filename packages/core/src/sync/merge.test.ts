import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rulesOf } from '../records/tables';
import { applyChange, winningStamp } from './merge';
import { stampOf } from './row';
import { RowSet } from './row-set';

const DECK = { title: 'T', topic: '', folderId: null, starred: false, visibility: 'private' };
const CARD = { deckId: 'deck', front: 'Q', back: 'A', position: 0 };
const CREATES = [
  { table: 'deck', id: 'deck', fields: { ...DECK, strictSpelling: false, deletedAt: null } },
  { table: 'card', id: 'one', fields: { ...CARD, deletedAt: null } },
  { table: 'card', id: 'two', fields: { ...CARD, deletedAt: null } },
].map((row) => ({ ...row, op: 'create', stamps: { '*': 1 } }));

// Few stamps and values, so that ties are common.
const stamp = fc.integer({ min: 1, max: 6 });
const text = fc.constantFrom('a', 'b', 'c');
const deletedAt = fc.option(stamp, { freq: 2 });
const EDITS = {
  deck: {
    title: text,
    folderId: fc.option(text),
    starred: fc.boolean(),
    visibility: fc.constantFrom('private', 'public'),
    deletedAt,
  },
  card: { front: text, back: text, position: fc.integer({ min: 0, max: 12 }), deletedAt },
};

const update = fc
  .constantFrom(...CREATES)
  .chain(({ table, id }) =>
    fc
      .tuple(fc.record(EDITS[table], { requiredKeys: [] }), stamp)
      .map(([fields, at]) => ({ table, id, op: 'update', fields, stamps: { '*': at } })),
  );

/** A whole row, as a device sends it after a restore. */
const resent = fc.tuple(update, stamp).map(([change, at]) => ({
  ...change,
  op: 'create',
  fields: { ...CREATES.find(({ id }) => id === change.id).fields, ...change.fields },
  stamps: { ...change.stamps, deletedAt: at },
}));
const history = fc.array(fc.oneof(update, update, resent), { maxLength: 12 });
const anyOrder = (list) => fc.shuffledSubarray(list, { minLength: list.length });

function merge(changes) {
  const rows = new RowSet();
  for (const change of [...CREATES, ...changes]) expect(applyChange(rows, change)).toBe('merged');
  return rows;
}

function outcome(changes) {
  const rows = merge(changes);
  return CREATES.map(({ table, id }) => {
    const { fields, stamps } = rows.get(table, id);
    const written = rulesOf(table).editable.map((field) => stampOf(stamps, field));
    return { fields, written, restored: stamps.restored };
  });
}

test('changes give the same rows in any order', () => {
  const orders = history.chain((changes) => fc.tuple(fc.constant(changes), anyOrder(changes)));
  fc.assert(
    fc.property(orders, ([first, second]) => {
      expect(outcome(second)).toEqual(outcome(first));
    }),
    { numRuns: 500 },
  );
});

test('a change that arrives again, at any point, alters nothing', () => {
  const deliveries = history.chain((changes) =>
    fc.tuple(
      fc.constant(changes),
      fc.subarray([...CREATES, ...changes]).chain((again) => anyOrder([...changes, ...again])),
    ),
  );
  fc.assert(
    fc.property(deliveries, ([once, repeated]) => {
      expect(outcome(repeated)).toEqual(outcome(once));
    }),
    { numRuns: 500 },
  );
});

test('the latest text wins its field, whatever happens to the other fields', () => {
  const latest = { ...CREATES[1], op: 'update', fields: { back: 'z' }, stamps: { '*': 7 } };
  fc.assert(
    fc.property(history, history, (before, after) => {
      const rows = merge([...before, latest, ...after]);
      const without = merge([...before, ...after]).get('card', 'one').fields;
      expect(rows.get('card', 'one').fields).toEqual({ ...without, back: 'z', deletedAt: null });
      expect(rows.get('deck', 'deck').fields.deletedAt).toBeNull();
    }),
  );
});

test('a change with its winning stamp beats all that came before', () => {
  fc.assert(
    fc.property(history, update, (changes, change) => {
      const rows = merge(changes);
      applyChange(rows, { ...change, stamps: { '*': winningStamp(rows, change) } });
      const unshared = change.table === 'deck' && change.fields.deletedAt;
      expect(rows.get(change.table, change.id).fields).toMatchObject({
        ...change.fields,
        ...(unshared && { visibility: 'private' }),
      });
    }),
  );
});

test('an update never creates a row', () => {
  fc.assert(
    fc.property(update, (change) => {
      const rows = new RowSet();
      expect(applyChange(rows, change)).toBe('missing_row');
      expect(rows.changed()).toEqual([]);
    }),
  );
});
