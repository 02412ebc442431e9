import type { Plan } from '@flashcard-quiz/core/api/routes/billing';

export interface Offer {
  name: string;
  /** As the student reads it, with its currency. */
  price: string;
  days: number;
  /** `trial` takes no payment. With `code`, `purchase` needs a prepaid code. */
  payment: 'trial' | 'code';
  /** Who sells the codes. */
  seller: string | null;
}

/** How the entitlement "unlimited" is sold. The paywall knows only this. */
export interface BillingProvider {
  getOffer(): Promise<Offer>;
  purchase(code?: string): Promise<Plan>;
  /** Finds a subscription that was already bought. It never starts one. */
  restore(): Promise<Plan>;
}
