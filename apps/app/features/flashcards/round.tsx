import type { Flashcard, FlashcardRating } from '@flashcard-quiz/client/study/flashcard-queue';
import type { FlashcardRun } from '@flashcard-quiz/client/study/flashcard-run';
import { mdiFire, mdiPencilOutline, mdiUndo } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { reportUnsaved, useRun } from '@/data/use-run';
import { vibrate } from '@/platform/haptics';
import { useKeys } from '@/platform/use-keys';
import { Appear } from '@/ui/appear';
import { Button, IconButton } from '@/ui/button';
import { CardSheet } from '@/ui/card-sheet';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Loading } from '@/ui/loading';
import { NoCards } from '@/ui/no-cards';
import { RunProgress } from '@/ui/run-progress';
import { pageColumn, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CardFace } from './card-face';
import { RatingButtons } from './rating-buttons';
import { RoundOptions } from './round-options';
import { Summary } from './summary';
import { Swipeable } from './swipeable';

interface Props {
  run: FlashcardRun;
  title: string;
  onRestart: (hardOnly: boolean) => void;
}

export function Round({ run, title, onRestart }: Props) {
  const { t } = useTranslation();
  const client = useClient();
  const { deckId } = run.session;
  const { plan, upcoming, history, easy, hard, left, earnedStreak } = useRun(run);
  const [card] = upcoming;
  const done = easy + hard;

  // Flips belong to one showing of one card, so the next card can never appear turned over.
  const showing = `${card?.id} ${plan.backFirst}`;
  const [turned, setTurned] = useState({ showing, flips: 0 });
  if (turned.showing !== showing) setTurned({ showing, flips: 0 });
  const flips = turned.showing === showing ? turned.flips : 0;
  const isRevealed = flips > 0;
  const [editing, setEditing] = useState<Flashcard>();

  const flip = () => setTurned({ showing, flips: flips + 1 });
  const undo = () => reportUnsaved(run.undo());
  const rate = (rating: FlashcardRating) => {
    if (!isRevealed || run.state().upcoming[0]?.id !== card?.id) return;
    vibrate('tick');
    reportUnsaved(run.rate(rating));
  };
  useKeys({
    u: undo,
    ...(card && {
      ' ': flip,
      enter: flip,
      1: () => rate('hard'),
      2: () => rate('easy'),
      e: () => setEditing(card),
    }),
  });

  const frame = {
    title,
    parent: `/decks/${deckId}`,
    actions: (
      <>
        <IconButton
          icon={mdiUndo}
          label={t('common.undo')}
          disabled={history.length === 0}
          onPress={undo}
        />
        {card && (
          <IconButton
            icon={mdiPencilOutline}
            label={t('flashcards.editCard')}
            onPress={() => setEditing(card)}
          />
        )}
      </>
    ),
  };
  if (left === 0 && done > 0) {
    return (
      <Summary
        {...{ frame, deckId, easy, hard, earnedStreak }}
        onStudyHard={() => onRestart(true)}
      />
    );
  }
  if (left === 0) {
    return (
      <Screen title={title} parent={frame.parent}>
        {plan.hardOnly ? (
          <EmptyState title={t('flashcards.noHard')} message={t('flashcards.noHardMessage')}>
            <Button
              kind="primary"
              label={t('flashcards.studyAll')}
              onPress={() => onRestart(false)}
            />
          </EmptyState>
        ) : (
          <NoCards deckId={deckId} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scrolls={false}
      footer={<RatingButtons isRevealed={isRevealed} onReveal={flip} onRate={rate} />}
    >
      <Column grow gap="sm" style={pageColumn}>
        <RunProgress place={done + 1} done={done} total={done + left}>
          {earnedStreak !== null && (
            <Appear motion="pop">
              <Row gap="xs">
                <Icon path={mdiFire} color="caution" size={18} />
                <Text variant="label" color="caution">
                  {t('study.streak', { count: earnedStreak })}
                </Text>
              </Row>
            </Appear>
          )}
        </RunProgress>
        <RoundOptions
          plan={plan}
          onFilter={onRestart}
          onChange={(options) => reportUnsaved(run.setOptions(options))}
        />
        <Column grow aria-live="polite">
          {card ? (
            <Swipeable key={showing} rates={isRevealed} onSwipe={isRevealed ? rate : flip}>
              <CardFace
                key={flips}
                {...{ deckId, card, flips }}
                backFirst={plan.backFirst}
                showsHint={done < 2}
                onFlip={flip}
              />
            </Swipeable>
          ) : (
            <Loading />
          )}
        </Column>
      </Column>
      {editing && (
        <CardSheet
          card={editing}
          onSave={(sides) => client.library.editCard(editing.id, sides)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
