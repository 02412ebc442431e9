import type { FlashcardPlan } from '@flashcard-quiz/core/study/session-plan';
import { mdiShuffleVariant, mdiSwapHorizontal } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';

interface Props {
  plan: FlashcardPlan;
  onFilter: (hardOnly: boolean) => void;
  onChange: (options: Partial<FlashcardPlan>) => void;
}

export function RoundOptions({ plan, onFilter, onChange }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const isShuffled = plan.shuffleSeed !== null;
  return (
    <Row justify="space-between" gap="none" wrap>
      <Row gap="xs" role="radiogroup" aria-label={t('flashcards.filter')}>
        {[false, true].map((hardOnly) => (
          <Chip
            key={String(hardOnly)}
            role="radio"
            label={t(hardOnly ? 'flashcards.hardOnly' : 'flashcards.all')}
            selected={plan.hardOnly === hardOnly}
            onPress={() => plan.hardOnly !== hardOnly && onFilter(hardOnly)}
          />
        ))}
      </Row>
      <Row gap="xs">
        <Chip
          label={t('flashcards.shuffle')}
          icon={wide ? mdiShuffleVariant : undefined}
          selected={isShuffled}
          onPress={() => onChange({ shuffleSeed: isShuffled ? null : Date.now() })}
        />
        <Chip
          label={t('flashcards.backFirst')}
          icon={wide ? mdiSwapHorizontal : undefined}
          selected={plan.backFirst}
          onPress={() => onChange({ backFirst: !plan.backFirst })}
        />
      </Row>
    </Row>
  );
}
