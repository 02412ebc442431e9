import { mdiCreationOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useQuota } from '@/data/use-quota';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

export function PlanSection() {
  const { t } = useTranslation();
  const { plan } = useQuota();
  if (!plan) return null;
  const until = plan.subscribedUntil;
  return (
    <Section title={t('plans.yourPlan')}>
      <ListRow
        leading={<Icon path={mdiCreationOutline} color="accent" />}
        title={until ? t('plans.unlimitedUntil', { at: new Date(until) }) : t('plans.free')}
        detail={until ? undefined : t('plans.title')}
        onPress={() => router.push('/paywall')}
      />
    </Section>
  );
}
