import { plan as planSchema, type Plan } from '@flashcard-quiz/core/api/routes/billing';
import { LIMITS } from '@flashcard-quiz/core/limits';
import type { Device } from '../device';
import { readLocal } from '../store/local-values';

const KEY = 'plan';

/** The subscription and the free uses as the server last told them, for when it cannot be asked. */
export function createPlan({ store, api }: Device) {
  async function remember(plan: Plan): Promise<Plan> {
    await store.write((writer) => writer.setLocal(KEY, planSchema.parse(plan)));
    return plan;
  }

  return {
    remember,
    refresh: async () => remember(await api.call('account', {})),

    /** Null without an account, and until the server has answered once. */
    async lastKnown(): Promise<Plan | null> {
      const plan = await readLocal<Plan>(store.db, KEY);
      if (!plan || store.now() < plan.quota.resetsAt) return plan ?? null;
      const unused = { left: LIMITS.freeUsesPerDay };
      return { ...plan, quota: { ...plan.quota, generate: unused, tutor: unused } };
    },
  };
}
