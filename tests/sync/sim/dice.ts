import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

/** Every choice and id of one account, so that its run repeats exactly, alone or among others. */
export function createDice(seed: string) {
  let throws = 0;
  const bytes = () => createHash('sha256').update(`${seed}:${throws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));

  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: Item[]) => items[between(0, items.length - 1)],
    id: () => uuid({ random: bytes() }),
  };
}

export type Dice = ReturnType<typeof createDice>;
