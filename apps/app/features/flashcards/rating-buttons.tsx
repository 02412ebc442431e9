import type { FlashcardRating } from '@flashcard-quiz/client/study/flashcard-queue';
import { mdiCheck, mdiRepeat } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { KeyHints } from '@/ui/key-hints';
import { Row } from '@/ui/layout';
import { TapGuard } from '@/ui/tap-guard';

export const RATING_LOOKS = {
  hard: { tone: 'caution', icon: mdiRepeat },
  easy: { tone: 'right', icon: mdiCheck },
} as const;

interface Props {
  isRevealed: boolean;
  onReveal: () => void;
  onRate: (rating: FlashcardRating) => void;
}

const tall = { minHeight: 56 };

export function RatingButtons({ isRevealed, onReveal, onRate }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TapGuard key={String(isRevealed)}>
        {isRevealed ? (
          <Row gap="md">
            {(['hard', 'easy'] as const).map((rating) => (
              <Button
                key={rating}
                grow
                kind="primary"
                {...RATING_LOOKS[rating]}
                label={t(`flashcards.${rating}`)}
                style={tall}
                onPress={() => onRate(rating)}
              />
            ))}
          </Row>
        ) : (
          <Button
            kind="primary"
            label={t('flashcards.showAnswer')}
            style={tall}
            onPress={onReveal}
          />
        )}
      </TapGuard>
      <KeyHints
        hints={[
          [t('flashcards.space'), t('flashcards.flip')],
          ['1', t('flashcards.hard')],
          ['2', t('flashcards.easy')],
          ['U', t('common.undo')],
          ['E', t('common.edit')],
        ]}
      />
    </>
  );
}
