import type { Fact } from './facts';
import type { WrittenCard } from './read-reply';
import { shareIn, termsOf } from './terms';

export type SourceFault = 'unsupportedAnswer' | 'unsupportedQuestion';

export function findSourceFault(card: WrittenCard, fact: Fact): SourceFault | null {
  const known = termsOf(`${fact.heading} ${fact.text}`);
  if (shareIn(termsOf(card.back), known) < 1) return 'unsupportedAnswer';
  return shareIn(termsOf(card.front), known) < 0.6 ? 'unsupportedQuestion' : null;
}
