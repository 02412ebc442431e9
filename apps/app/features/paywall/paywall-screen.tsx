import type { Plan } from '@flashcard-quiz/core/api/routes/billing';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiCheckDecagram, mdiCloudOffOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useOnline } from '@/data/use-online';
import { useQuota } from '@/data/use-quota';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { billingOf } from './billing';
import { OfferPanel } from './offer-panel';
import { SubscribeForm } from './subscribe-form';

const limit = LIMITS.freeUsesPerDay;
const close = () => goBack('/');

export function PaywallScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const online = useOnline();
  const { plan } = useQuota();
  const [addsTime, setAddsTime] = useState(false);
  const offer = useQuery({
    queryKey: ['offer'],
    queryFn: () => billingOf(client).getOffer(),
    enabled: online,
  });
  if (!useIsFocused() || plan === undefined) return null;

  if (plan?.subscribedUntil && !addsTime) {
    return (
      <Sheet title={t('plans.yourPlan')} onClose={close}>
        <EmptyState
          icon={mdiCheckDecagram}
          title={t('plans.subscribed')}
          message={t('plans.until', { at: new Date(plan.subscribedUntil) })}
        >
          <Button kind="primary" label={t('common.continue')} onPress={close} />
          {offer.data?.payment === 'code' && (
            <Button kind="plain" label={t('plans.addTime')} onPress={() => setAddsTime(true)} />
          )}
        </EmptyState>
      </Sheet>
    );
  }

  return (
    <Sheet title={t(addsTime ? 'plans.addTime' : 'plans.title')} onClose={close}>
      {plan && !plan.isSubscriber && <FreeUses quota={plan.quota} />}
      {!online && <Notice icon={mdiCloudOffOutline} message={t('plans.offline')} />}
      {(online || offer.data) && (
        <Loaded query={offer}>
          {(loaded) => (
            <>
              <OfferPanel offer={loaded} />
              {client.userId === null ? (
                <SignInFirst />
              ) : (
                <SubscribeForm offer={loaded} onSubscribed={() => setAddsTime(false)} />
              )}
            </>
          )}
        </Loaded>
      )}
      <Text variant="caption" color="quiet">
        {t('plans.staysFree', { limit })}
      </Text>
    </Sheet>
  );
}

function FreeUses({ quota }: Pick<Plan, 'quota'>) {
  const { t } = useTranslation();
  const usedUp = (['generate', 'tutor'] as const).filter((kind) => quota[kind].left === 0);
  const kind = usedUp.length > 1 ? 'both' : usedUp[0];
  const left = { generate: quota.generate.left, tutor: quota.tutor.left, limit };
  return (
    <Text>
      {kind ? t(`plans.usedUp.${kind}`, { limit }) : t('plans.leftToday', left)}{' '}
      {t('plans.comesBack', { at: new Date(quota.resetsAt) })}
    </Text>
  );
}

function SignInFirst() {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('plans.needsAccount')}</Text>
      <Button kind="primary" label={t('plans.signIn')} onPress={() => router.replace('/sign-in')} />
    </>
  );
}
