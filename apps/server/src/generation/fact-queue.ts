import type { Fact } from './facts';

/** A stretch of the document that should get one card. */
interface Stretch {
  /** Best first. */
  untried: Fact[];
  cards: number;
  misses: number;
}

/** A stretch gets this many tries in a row before the deck moves on. */
const TRIES_PER_VISIT = 2;

function cutEvenly<T>(items: T[], parts: number): T[][] {
  const edge = (part: number) => Math.round((part * items.length) / parts);
  return Array.from({ length: parts }, (_, part) => items.slice(edge(part), edge(part + 1)));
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
  if (sections.length >= count) return cutEvenly(sections, count).map((group) => group.flat());

  const shares = sections.map((section) => ({ section, parts: 1 }));
  const load = ({ section, parts }: (typeof shares)[number]) => section.length / parts;
  for (let left = Math.min(count, facts.length) - sections.length; left > 0; left -= 1) {
    shares.reduce((a, b) => (load(b) > load(a) ? b : a)).parts += 1;
  }
  return shares.flatMap(({ section, parts }) => cutEvenly(section, parts));
}

/** Walks the document from start to end, then returns to fill the gaps. */
export class FactQueue {
  private readonly stretches: Stretch[];

  constructor(facts: Fact[], count: number, hasCard: (fact: Fact) => boolean) {
    this.stretches = cutIntoStretches(facts, count).map((stretch) => ({
      untried: stretch.filter((fact) => !hasCard(fact)).sort((a, b) => b.worth - a.worth),
      cards: stretch.filter(hasCard).length,
      misses: 0,
    }));
  }

  /** Offers the next fact to `tryFact`, which says whether it made a card. False: none is left. */
  async offerNext(tryFact: (fact: Fact) => Promise<boolean>): Promise<boolean> {
    const visits = ({ cards, misses }: Stretch) => cards + Math.floor(misses / TRIES_PER_VISIT);
    const bestWorth = ({ untried }: Stretch) => untried[0]?.worth ?? 0;
    const [stretch] = this.stretches
      .filter(({ untried }) => untried.length > 0)
      .sort(
        (a, b) =>
          visits(a) - visits(b) ||
          (visits(a) === 0 ? 0 : a.cards - b.cards || bestWorth(b) - bestWorth(a)),
      );
    const fact = stretch?.untried.shift();
    if (!stretch || !fact) return false;

    if (await tryFact(fact)) stretch.cards += 1;
    else stretch.misses += 1;
    return true;
  }
}
