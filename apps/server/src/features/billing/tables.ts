export interface BillingTables {
  /** The entitlement "unlimited". */
  subscriptions: {
    userId: string;
    endsAt: number;
  };
  prepaidCodes: {
    hash: string;
    /** The operator's name for the codes that were issued together. */
    batch: string;
    /** The length of the subscription that it buys. */
    days: number;
    expiresAt: number;
    /** Outlives `usedBy`, so that deleting an account does not free its codes. */
    usedAt: number | null;
    usedBy: string | null;
  };
}
