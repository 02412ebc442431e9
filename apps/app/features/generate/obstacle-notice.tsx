import { mdiCloudOffOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import type { Obstacle } from './use-obstacle';

export function ObstacleNotice({ kind, downloaded }: Obstacle) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={kind === 'offline' ? mdiCloudOffOutline : undefined}
      message={t(`generate.${kind}`, { percent: Math.floor((downloaded ?? 0) * 100) })}
    >
      {downloaded !== undefined && (
        <ProgressBar value={downloaded} label={t('generate.modelDownload')} />
      )}
      {kind === 'needsAccount' && (
        <Button label={t('generate.signIn')} onPress={() => router.push('/sign-in')} />
      )}
    </Notice>
  );
}
