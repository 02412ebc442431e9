import { fold } from '../text/fold';

/** Most used first. Topics that differ only in case or accents are one, in its commonest spelling. */
export function topicsOf(decks: readonly { topic: string }[]): string[] {
  const spellingsByTopic = new Map<string, Map<string, number>>();
  for (const { topic } of decks) {
    const key = fold(topic);
    if (key === '') continue;
    const spellings = spellingsByTopic.get(key) ?? new Map<string, number>();
    spellingsByTopic.set(key, spellings.set(topic, (spellings.get(topic) ?? 0) + 1));
  }

  return [...spellingsByTopic.values()]
    .map((spellings) => ({
      name: [...spellings].reduce((best, next) => (byUse(next, best) < 0 ? next : best))[0],
      uses: [...spellings.values()].reduce((sum, uses) => sum + uses),
    }))
    .sort((a, b) => byUse([a.name, a.uses], [b.name, b.uses]))
    .map(({ name }) => name);
}

function byUse([name, uses]: [string, number], [otherName, otherUses]: [string, number]): number {
  return otherUses - uses || (name < otherName ? -1 : 1);
}
