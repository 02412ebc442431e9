import { TUTOR_INTENTS, type TutorIntent } from '@flashcard-quiz/core/api/routes/tutor';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';

interface Props {
  disabled: boolean;
  onPress: (intent: TutorIntent) => void;
}

export function QuickChips({ disabled, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" style={{ rowGap: 0 }}>
      {TUTOR_INTENTS.map((intent) => (
        <Chip
          key={intent}
          label={t(`tutor.chips.${intent}`)}
          disabled={disabled}
          onPress={() => onPress(intent)}
        />
      ))}
    </Row>
  );
}
