import { mdiCardsOutline, mdiChatQuestionOutline, mdiFormatListChecks } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/use-online';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

export function StudyButtons({ deckId }: { deckId: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const wide = useIsWide();
  const flashcards = (
    <Button
      kind="primary"
      grow={wide}
      icon={mdiCardsOutline}
      label={t('deck.flashcards')}
      onPress={() => router.push(`/decks/${deckId}/flashcards`)}
    />
  );

  return (
    <Column gap="sm">
      {!wide && flashcards}
      <Row>
        {wide && flashcards}
        <Button
          grow
          icon={mdiFormatListChecks}
          label={t('deck.quiz')}
          onPress={() => router.push(`/decks/${deckId}/quiz`)}
        />
        <Button
          grow
          icon={mdiChatQuestionOutline}
          label={t('deck.tutor')}
          disabled={!online}
          onPress={() => router.push(`/decks/${deckId}/tutor`)}
        />
      </Row>
      {!online && (
        <Text variant="caption" color="quiet" centered>
          {t('library.offlineForAi')}
        </Text>
      )}
    </Column>
  );
}
