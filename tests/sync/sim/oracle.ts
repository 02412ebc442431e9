// What should survive, worked out from what the student did and the true time. It shares no code
// with the sync and reads none of its stamps.

const TRASH_TIME = 30 * 24 * 60 * 60 * 1000;
const TEXT = ['name', 'title', 'topic', 'front', 'back'];

/**
 * A write must lose to one made later on its device, or over its text, or later by more than the
 * two clocks can be wrong. Between any others, either may win.
 */
function beats(winner, loser) {
  if (winner.at <= loser.at) return false;
  // Late work on a purged card goes to Recovered, so it need not revive the old deck.
  if (winner.card?.purge && !winner.card.purge.known.has(winner) && !winner.card.parent.purge) {
    return false;
  }
  const sawIt =
    TEXT.includes(loser.field) && winner.field === loser.field && winner.over === loser.value;
  return winner.device === loser.device || sawIt || winner.earliest > loser.latest;
}

const unbeaten = (writes) => writes.filter((write) => !writes.some((other) => beats(other, write)));
const writesTo = (row, field) => row?.writes.filter((write) => write.field === field) ?? [];
const deletions = (row) => writesTo(row, 'alive').filter(({ value }) => !value);
const mayBeAlive = (row) => unbeaten(writesTo(row, 'alive')).some(({ value }) => value);

export class Oracle {
  private readonly rows = new Map();
  private readonly writes = [];

  knows(id: string) {
    return this.rows.has(id);
  }

  record({ table, id, fields, isNew, seen, held }, device, at: number) {
    if (isNew) {
      const parent = this.rows.get(fields.deckId ?? fields.cardId);
      this.rows.set(id, { table, id, parent, writes: [] });
    }
    const row = this.rows.get(id);
    const deck = table === 'card' ? row.parent : undefined;
    // Overwriting a write from a fast clock takes a date as late as that one's.
    const earlier = [...row.writes, ...(deck?.writes ?? [])].map(({ latest }) => latest);
    const when = {
      at,
      earliest: at - device.doubt,
      latest: Math.max(at + device.doubt, ...earlier),
    };
    const write = (target, field, value, more = {}) => {
      const entry = { field, value, device, ...when, over: seen?.[field], ...more };
      target.writes.push(entry);
      this.writes.push(entry);
    };

    const { deletedAt, ...values } = fields;
    for (const [field, value] of Object.entries(values)) write(row, field, value);
    if (TEXT.some((field) => field in fields)) {
      write(row, 'alive', true);
      if (deck) write(deck, 'alive', true, { card: row });
    } else if (deletedAt !== undefined) {
      write(row, 'alive', deletedAt === null, { restores: deletedAt === null, held });
      if (table === 'deck' && deletedAt !== null) write(row, 'visibility', 'private');
    }
  }

  delivered(device) {
    for (const write of this.writes) if (write.device === device) write.delivered = true;
  }

  purged(ids: string[], now: number) {
    for (const row of ids.flatMap((id) => this.rows.get(id) ?? [])) {
      if (row.purge && !row.purge.forgotten) continue;
      const deleted = [...deletions(row), ...deletions(row.parent)];
      const known = this.writes.filter(({ delivered }) => delivered);
      row.purge = {
        ...row.purge,
        forgotten: false,
        wasDue: deleted.some(({ earliest }) => now - earliest >= TRASH_TIME),
        // A card that the server never had was purged when its deck was.
        known: (row.purge ?? row.parent?.purge)?.known ?? new Set(known),
      };
    }
  }

  /** Gives the function to call when the server goes back to this moment. */
  backedUp() {
    const safe = new Set(this.writes.filter(({ delivered }) => delivered));
    const purged = new Set([...this.rows.values()].filter(({ purge }) => purge));
    return () => {
      for (const write of this.writes) write.delivered = safe.has(write);
      for (const row of this.rows.values()) {
        if (row.purge && !purged.has(row))
          Object.assign(row.purge, { forgotten: true, undone: true });
      }
    };
  }

  /** `content` is what a new device is given, and `listed` the text that devices show as unsaved. */
  judge(content, listed: string[]) {
    const findings = [];
    for (const row of this.rows.values()) {
      const report = (kind, what) =>
        findings.push({ kind, what: `${row.table} ${row.id}: ${what}` });
      const copies = content[row.table].filter(
        ({ id, sourceQuote }) => (sourceQuote ?? id) === row.id,
      );
      const isCard = row.table === 'card';
      if (row.purge || (isCard && row.parent.purge))
        judgePurged(row, copies, content, listed, report);
      else if (!row.parent?.purge && !row.parent?.parent?.purge) judgeKept(row, copies, report);
    }
    for (const { id } of content.folder) {
      if (!this.knows(id)) findings.push({ kind: 'resurrected', what: `refused folder ${id}` });
    }
    return findings;
  }
}

function judgeKept(row, [found, ...others], report) {
  if (!found) return report('lost', 'the row');
  if (others.length > 0) report('resurrected', 'a second copy');
  const shown = { ...found, alive: found.deletedAt === null };
  for (const field of new Set(row.writes.map(({ field }) => field))) {
    // The server may correct the time of a review.
    if (field === 'at') continue;
    const allowed = unbeaten(writesTo(row, field)).map(({ value }) => value);
    const isShown = (value) =>
      value === (typeof value === 'boolean' ? !!shown[field] : shown[field]);
    if (allowed.some(isShown)) continue;
    report(field === 'alive' && shown.alive ? 'resurrected' : 'lost', field);
  }
}

/** Work done after every deletion must be found somewhere, and nothing else may come back. */
function judgePurged(row, copies, content, listed, report) {
  const deck = row.parent;
  const purge = row.purge ?? deck.purge;
  if (!purge.wasDue) report('lost', 'purged early');
  const deleted = [...deletions(row), ...deletions(deck)];
  const isFinal = (write) => deleted.every((deletion) => beats(write, deletion));
  const isLive = ({ deletedAt }) => deletedAt === null;
  const inLiveDeck = ({ deckId }) =>
    !deck || content.deck.some((d) => d.id === deckId && isLive(d));
  const visible = copies.filter((copy) => isLive(copy) && inLiveDeck(copy));

  for (const field of TEXT) {
    const allowed = unbeaten(writesTo(row, field));
    if (allowed.length === 0 || !allowed.every(isFinal)) continue;
    const found = [...visible.map((copy) => copy[field]), ...(deck ? [] : listed)];
    if (!allowed.some(({ value }) => found.includes(value))) report('lost', `late ${field}`);
  }

  const deckRestores = writesTo(deck, 'alive').filter(({ restores }) => restores);
  const restores = [
    ...row.writes.filter(({ restores }) => restores),
    ...deckRestores.filter(({ held }) => deletions(row).length === 0 && held.includes(row.id)),
  ];
  if (deck && restores.some(isFinal) && visible.length === 0) report('lost', 'late restore');

  const work = [...writesTo(row, 'alive').filter(({ value }) => value), ...deckRestores];
  const hasLateWork = work.some((write) => !purge.known.has(write));
  const neverPurged = purge.undone && mayBeAlive(row) && (!deck || mayBeAlive(deck));
  if (visible.length > 0 && !hasLateWork && !neverPurged) report('resurrected', 'after its purge');
}
