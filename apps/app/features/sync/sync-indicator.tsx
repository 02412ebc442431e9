import type { SyncStatus } from '@flashcard-quiz/client/sync/sync-status';
import {
  mdiAlertCircleOutline,
  mdiCellphone,
  mdiCloudCheckOutline,
  mdiCloudOffOutline,
  mdiCloudSyncOutline,
  mdiCloudUploadOutline,
} from '@mdi/js';
import type { TFunction } from 'i18next';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClient } from '@/data/client';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { SyncSheet } from './sync-sheet';

const ICONS: Record<SyncStatus['state'], string> = {
  local: mdiCellphone,
  synced: mdiCloudCheckOutline,
  syncing: mdiCloudSyncOutline,
  waiting: mdiCloudUploadOutline,
  offline: mdiCloudOffOutline,
  signedOut: mdiAlertCircleOutline,
};

function summarize(t: TFunction, { state, waiting, refused, progress }: SyncStatus): string {
  if (refused > 0 && state !== 'signedOut') return t('sync.refusedCount', { count: refused });
  if (state === 'waiting' && waiting > 0) return t('sync.waitingCount', { count: waiting });
  if (state === 'offline' && waiting > 0) return t('sync.offlineCount', { count: waiting });
  if (state === 'syncing' && progress !== undefined) {
    return t('sync.percent', { percent: Math.floor(progress * 100) });
  }
  return t(`sync.state.${state}`);
}

export function SyncIndicator() {
  const { t } = useTranslation();
  const { sync } = useClient();
  const status = useSyncExternalStore(sync.subscribe, sync.status);
  const [open, setOpen] = useState(false);

  const needsAttention = status.refused > 0 || status.state === 'signedOut';
  const color = needsAttention ? 'caution' : 'quiet';
  const summary = summarize(t, status);
  return (
    <>
      <Touchable
        aria-label={t('sync.indicator', { status: summary })}
        onPress={() => setOpen(true)}
        style={styles.indicator}
      >
        <Icon
          path={needsAttention ? mdiAlertCircleOutline : ICONS[status.state]}
          color={color}
          size={18}
        />
        <Text variant="caption" color={color} numberOfLines={1}>
          {summary}
        </Text>
      </Touchable>
      {open && <SyncSheet status={status} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
