import type { BillingProvider } from '@flashcard-quiz/client/billing/billing-provider';
import { createLocalBilling } from '@flashcard-quiz/client/billing/local-billing';
import type { Client } from '@flashcard-quiz/client/create-client';
import listing from './offer.json';

/** The one place that chooses how subscriptions are sold. */
export const billingOf = (client: Client): BillingProvider => createLocalBilling(client, listing);
