export const deckOf = (pairs: string[][]) =>
  pairs.map(([front, back], index) => ({ id: `${index}`, front, back }));

export const deckWithBacks = (backs: string[]) =>
  deckOf(backs.map((back, index) => [`Question ${index}?`, back]));
