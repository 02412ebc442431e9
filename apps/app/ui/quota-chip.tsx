import type { UseKind } from '@flashcard-quiz/core/api/routes/billing';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiCreationOutline, mdiMessageTextOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip } from './chip';

const ICONS = { generate: mdiCreationOutline, tutor: mdiMessageTextOutline };

interface Props {
  kind: UseKind;
  /** Null shows nothing. */
  left: number | null;
  /** For a screen's header, where the title already says what is counted. */
  short?: boolean;
}

/** Today's free uses. It opens the paywall. */
export function QuotaChip({ kind, left, short }: Props) {
  const { t } = useTranslation();
  if (left === null) return null;
  const counts = { left, limit: LIMITS.freeUsesPerDay };
  const label = t(`plans.usesLeft.${kind}`, counts);
  return (
    <Chip
      icon={short ? undefined : ICONS[kind]}
      label={short ? t('plans.usesLeft.short', counts) : label}
      aria-label={label}
      onPress={() => router.push('/paywall')}
    />
  );
}
