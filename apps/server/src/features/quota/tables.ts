import type { UseKind } from '@flashcard-quiz/core/api/routes/billing';

export interface QuotaTables {
  aiUses: {
    userId: string;
    kind: UseKind;
    /** Names the request, so that a retry finds its first try. */
    key: string;
    createdAt: number;
    /** The end of the quota day that it counts against. Null for a subscriber's use. */
    dayEndsAt: number | null;
    /** Null once charged. Until then the use is only reserved, and lapses at this instant. */
    leaseEndsAt: number | null;
  };
}
