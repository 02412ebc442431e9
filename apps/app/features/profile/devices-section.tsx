import type { SignedInDevice } from '@flashcard-quiz/core/api/routes/account';
import { SECOND } from '@flashcard-quiz/core/time';
import { mdiCellphoneKey, mdiDevices } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useSession } from '@/data/session';
import { useAction } from '@/data/use-action';
import { useOnline } from '@/data/use-online';
import { errorMessage } from '@/i18n/error-message';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Loading } from '@/ui/loading';
import { Section } from '@/ui/section';
import { ActionRow } from './action-row';
import { ApproveSheet } from './approve-sheet';

export const DEVICES_KEY = ['devices'];

// By then the approved device has claimed its session.
const TIME_TO_CLAIM = 4 * SECOND;
const WHEN = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;

export function DevicesSection() {
  const { t } = useTranslation();
  const { api } = useClient();
  const online = useOnline();
  const onSharedComputer = useSession().session?.sharedComputer;
  const [approving, setApproving] = useState(false);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: DEVICES_KEY,
    queryFn: () => api.call('devices', {}),
    enabled: online,
    subscribed: useIsFocused(),
  });

  return (
    <Section title={t('profile.devices')}>
      {data?.devices.map((device) => (
        <DeviceRow key={device.id} device={device} onSignedOut={refetch} />
      ))}
      {isLoading && <Loading />}
      {!online && !data && (
        <ListRow title={t('common.offline')} detail={t('profile.devicesOffline')} />
      )}
      {online && error && (
        <ListRow
          title={t('common.couldNotLoad')}
          detail={errorMessage(error)}
          trailing={<Button kind="plain" label={t('common.tryAgain')} onPress={() => refetch()} />}
        />
      )}
      {!onSharedComputer && (
        <ActionRow
          icon={mdiCellphoneKey}
          title={t('profile.approve')}
          detail={t('profile.approveDetail')}
          onPress={() => setApproving(true)}
        />
      )}
      {approving && (
        <ApproveSheet
          onApproved={() => setTimeout(() => void refetch(), TIME_TO_CLAIM)}
          onClose={() => setApproving(false)}
        />
      )}
    </Section>
  );
}

function DeviceRow({
  device,
  onSignedOut,
}: {
  device: SignedInDevice;
  onSignedOut: () => Promise<unknown>;
}) {
  const { t, i18n } = useTranslation();
  const { id, name, isThisDevice, sharedComputer, lastSeenAt } = device;
  const signOut = useAction(async ({ api }) => {
    await api.call('signOutDevice', { id }).finally(onSignedOut);
    showToast(t('profile.deviceSignedOut', { name }));
  });
  const when = new Date(lastSeenAt).toLocaleString(i18n.language, WHEN);
  const facts = [
    isThisDevice ? t('profile.thisDevice') : t('profile.lastUsed', { when }),
    sharedComputer && t('profile.sharedDevice'),
  ];

  return (
    <ListRow
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={<Icon path={mdiDevices} color="quiet" />}
      trailing={
        !isThisDevice && (
          <Button
            kind="plain"
            label={t('profile.signOut')}
            aria-label={t('profile.signOutDevice', { name })}
            busy={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        )
      }
    />
  );
}
