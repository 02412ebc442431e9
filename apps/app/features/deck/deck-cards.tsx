import type { RatedCard } from '@flashcard-quiz/client/library/cards';
import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardActions, useCardAt, useCardIndexes } from '@/data/use-library';
import { Button } from '@/ui/button';
import { BlankCardRow, CardRow } from '@/ui/card-row';
import { CardSheet } from '@/ui/card-sheet';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PageList } from '@/ui/page-list';
import { Heading, Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { Weave } from '@/ui/weave';
import { RatingBar } from './rating-bar';
import { StudyButtons } from './study-buttons';

const LONGEST_LARGE_TITLE = 40;

export function DeckCards({ deck }: { deck: DeckSummary }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const indexes = useCardIndexes(deck.counts.cards);
  const [editing, setEditing] = useState<RatedCard>();
  const actionsOn = useCardActions();

  const facts = [
    t('common.cards', { count: deck.counts.cards }),
    deck.topic,
    deck.folderName,
    deck.visibility === 'shared' && t('deck.shared'),
  ];
  const addCards = {
    icon: mdiPlus,
    label: t('deck.addCards'),
    onPress: () => router.push(`/decks/${deck.id}/edit?add=1`),
  };
  const small = !wide && deck.title.length > LONGEST_LARGE_TITLE;

  const header = (
    <Column gap="lg">
      <Row gap="lg">
        <Weave seed={deck.id} size={72} />
        <Column gap="xs" grow>
          <Heading level={1} variant={small ? 'heading' : 'title'}>
            {deck.title}
          </Heading>
          <Text color="quiet">{facts.filter(Boolean).join(' · ')}</Text>
        </Column>
      </Row>
      {deck.sourceType === 'ai_topic' && <Notice message={t('deck.unchecked')} />}
      {indexes.length > 0 && (
        <>
          <RatingBar counts={deck.counts} />
          {wide && <StudyButtons deckId={deck.id} />}
          <Row justify="space-between">
            <Heading>{t('cards.title')}</Heading>
            <Button kind="plain" {...addCards} />
          </Row>
        </>
      )}
    </Column>
  );

  return (
    <>
      <PageList
        data={indexes}
        header={header}
        empty={
          <EmptyState icon={mdiPlus} title={t('deck.noCards')} message={t('deck.noCardsMessage')}>
            <Button kind="primary" {...addCards} />
          </EmptyState>
        }
        row={(index) => <RatedRow deckId={deck.id} index={index} onOpen={setEditing} />}
      />
      {editing && (
        <CardSheet
          card={editing}
          {...actionsOn(editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

interface RowProps {
  deckId: string;
  index: number;
  onOpen: (card: RatedCard) => void;
}

function RatedRow({ deckId, index, onOpen }: RowProps) {
  const { t } = useTranslation();
  const card = useCardAt(deckId, index);
  if (!card) return <BlankCardRow />;
  return (
    <CardRow
      front={card.front}
      back={card.back}
      onPress={() => onOpen(card)}
      trailing={
        <Column align="flex-end" style={{ minWidth: 44 }}>
          {card.rating !== 'none' && (
            <Text variant="label" color={card.rating === 'easy' ? 'right' : 'caution'}>
              {t(`deck.${card.rating}`)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
