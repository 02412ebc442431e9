import { useQuota } from '@/data/use-quota';
import { Row } from '@/ui/layout';
import { QuotaChip } from '@/ui/quota-chip';

export function AiUses() {
  const { plan, usesLeft } = useQuota();
  if (!plan || plan.isSubscriber) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <QuotaChip kind="generate" left={usesLeft('generate')} />
      <QuotaChip kind="tutor" left={usesLeft('tutor')} />
    </Row>
  );
}
