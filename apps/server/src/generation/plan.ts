import type { Fact } from './facts';
import { findGaps } from './find-gaps';
import type { Gap } from './gap';

/** One call to the model. With no gap, the model chooses the answer too. */
export interface Attempt {
  fact: Fact;
  gap: Gap | null;
  worth: number;
}

/** A part of the document that should get one card. */
interface Stretch {
  facts: Fact[];
  /** Best first. Listed on the first visit, so that the first card need not wait for all. */
  attempts?: Attempt[];
  cards: number;
  misses: number;
}

/** Bounds the parsing of sentences, whatever the size of the document. */
const FACTS_PER_STRETCH = 16;
const TRIES_PER_VISIT = 3;
/** Anything below this waits until the whole document has given its better cards. */
const GOOD_WORTH = 1;
const WORTH = { pair: 2, withoutGap: -3, secondGap: -1, cardHere: -2, cardNextDoor: -1 };

const lengthOf = (facts: Fact[]) => facts.reduce((sum, { text }) => sum + text.length, 0);

/** Into at most `count` runs of about equal length. */
function cutEvenly(facts: Fact[], count: number): Fact[][] {
  const share = lengthOf(facts) / count;
  const runs = Array.from({ length: count }, (): Fact[] => []);
  let offset = 0;
  for (const fact of facts) {
    runs[Math.floor((offset + fact.text.length / 2) / share)]?.push(fact);
    offset += fact.text.length;
  }
  return runs.filter((run) => run.length > 0);
}

function sectionsOf(facts: Fact[]): Fact[][] {
  const sections: Fact[][] = [];
  facts.forEach((fact, index) => {
    if (fact.section === facts[index - 1]?.section) sections.at(-1)?.push(fact);
    else sections.push([fact]);
  });
  return sections;
}

/** Every section gets a stretch and long ones get several; too many sections have to share. */
function cutIntoStretches(facts: Fact[], count: number): Fact[][] {
  const sections = sectionsOf(facts);
  if (sections.length > count) return cutEvenly(facts, count);

  const shares = sections.map((section) => ({ section, length: lengthOf(section), parts: 1 }));
  const load = ({ length, parts }: (typeof shares)[number]) => length / parts;
  for (let left = Math.min(count, facts.length) - sections.length; left > 0; left -= 1) {
    shares.reduce((a, b) => (load(b) > load(a) ? b : a)).parts += 1;
  }
  return shares.flatMap(({ section, parts }) => cutEvenly(section, parts));
}

const bestFirst = (a: { worth: number }, b: { worth: number }) => b.worth - a.worth;

function attemptsAt(fact: Fact): Attempt[] {
  const withGap = findGaps(fact)
    .slice(0, 2)
    .map((gap, index) => ({ fact, gap, worth: fact.worth + gap.worth + index * WORTH.secondGap }));
  const freeWorth = fact.kind === 'pair' ? WORTH.pair : Math.min(fact.worth, 2) + WORTH.withoutGap;
  return [...withGap, { fact, gap: null, worth: freeWorth }];
}

function attemptsIn(stretch: Stretch): Attempt[] {
  stretch.attempts ??= stretch.facts
    .toSorted(bestFirst)
    .slice(0, FACTS_PER_STRETCH)
    .flatMap(attemptsAt)
    .sort(bestFirst);
  return stretch.attempts;
}

/** Decides what to ask next: it walks the document from start to end, then fills the gaps. */
export class Plan {
  private readonly stretches: Stretch[];
  private current?: Stretch;

  constructor(facts: Fact[], count: number, hasCard: (fact: Fact) => boolean) {
    this.stretches = cutIntoStretches(facts, count).map((stretch) => ({
      facts: stretch.filter((fact) => !hasCard(fact)),
      cards: stretch.filter(hasCard).length,
      misses: 0,
    }));
  }

  next(): Attempt | undefined {
    const bestWorth = (stretch: Stretch) => attemptsIn(stretch)[0]?.worth ?? -Infinity;
    const awaitsFirstCard = (stretch: Stretch) =>
      stretch.cards === 0 && stretch.misses < TRIES_PER_VISIT && bestWorth(stretch) >= GOOD_WORTH;

    this.current = this.stretches.find(awaitsFirstCard) ?? this.bestForAnotherCard();
    return this.current && attemptsIn(this.current).shift();
  }

  /** Weighs what a stretch still offers against the cards that it and its neighbours have. */
  private bestForAnotherCard(): Stretch | undefined {
    const offers = this.stretches.flatMap((stretch, index, all) => {
      const [best] = attemptsIn(stretch);
      const nextDoor = (all[index - 1]?.cards ?? 0) + (all[index + 1]?.cards ?? 0);
      const crowding = stretch.cards * WORTH.cardHere + nextDoor * WORTH.cardNextDoor;
      return best
        ? { stretch, isGood: best.worth >= GOOD_WORTH, worth: best.worth + crowding }
        : [];
    });
    const good = offers.filter(({ isGood }) => isGood);
    return (good.length > 0 ? good : offers).sort(bestFirst)[0]?.stretch;
  }

  /** Says how the last attempt went. A fact gives one card at most. */
  record({ fact }: Attempt, madeCard: boolean) {
    const stretch = this.current;
    if (!stretch) return;
    if (madeCard) {
      stretch.cards += 1;
      stretch.attempts = attemptsIn(stretch).filter((attempt) => attempt.fact !== fact);
    } else {
      stretch.misses += 1;
    }
  }
}
