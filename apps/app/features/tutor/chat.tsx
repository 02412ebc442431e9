import type { TutorIntent } from '@flashcard-quiz/core/api/routes/tutor';
import { LIMITS } from '@flashcard-quiz/core/limits';
import type { Deck } from '@flashcard-quiz/core/records/records';
import { mdiCloudOffOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/data/use-local-query';
import { useOnline } from '@/data/use-online';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { QuotaChip } from '@/ui/quota-chip';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { CardChoice } from './card-choice';
import { Composer } from './composer';
import { Conversation } from './conversation';
import { OpenedCard } from './opened-card';
import { QuickChips } from './quick-chips';
import { useAsking, type Asked } from './use-asking';
import { useMessageDraft } from './use-message-draft';

/** Leaves room in a message for the longest front. */
const LONGEST_QUOTED_ANSWER = LIMITS.tutorMessage / 4;

interface Props {
  deck: Deck;
  /** Set by "Explain this" on a study screen. Nothing is asked until the student taps. */
  openedCardId?: string;
  wrongAnswer?: string;
}

export function Chat({ deck, openedCardId, wrongAnswer }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { turn, hasReplied, ask, stop, usesLeft } = useAsking(deck.id);
  const draft = useMessageDraft(deck.id);
  const [chosenId, setChosenId] = useState(openedCardId);
  const { data: card } = useLocalQuery(
    ['tutor', 'card', deck.id, chosenId],
    ['card'],
    async ({ tutor }) => {
      const chosen = chosenId ? await tutor.card(deck.id, chosenId) : null;
      return chosen ?? (await tutor.cardsToAsk(deck.id, '', 1))[0] ?? null;
    },
    { keepPrevious: true },
  );

  const busy = turn?.state === 'asking';
  const canAsk = online && !busy;
  const isOpenedCard = card && card.id === openedCardId;
  const answer = isOpenedCard ? wrongAnswer?.slice(0, LONGEST_QUOTED_ANSWER) : undefined;
  const offersToExplain = isOpenedCard && !turn && !hasReplied;

  function askChip(intent: TutorIntent) {
    const wording = intent === 'explain' && answer ? 'wrongAnswer' : intent;
    const message = t(`tutor.asks.${wording}`, { front: card?.front ?? '', answer: answer ?? '' });
    if (intent !== 'summary') setChosenId(card?.id);
    void ask({ message, intent, cardId: card?.id });
  }

  function send(message: string) {
    const cardId = card?.id === chosenId ? chosenId : undefined;
    void draft.sendWith(() => ask({ message, cardId }));
  }

  function retry(failed: Asked) {
    if (failed.message === draft.text.trim()) send(failed.message);
    else void ask(failed);
  }

  const footer = (
    <Column gap="xs">
      {card && !offersToExplain && (
        <CardChoice deckId={deck.id} card={card} onChoose={setChosenId} />
      )}
      {online ? (
        card && <QuickChips disabled={busy} onPress={askChip} />
      ) : (
        <Notice icon={mdiCloudOffOutline} message={t('common.offline')} />
      )}
      <Composer
        text={draft.text}
        onType={draft.type}
        onSend={canAsk ? send : undefined}
        onStop={busy ? stop : undefined}
      />
    </Column>
  );

  return (
    <Screen
      title={t('tutor.titleOf', { title: deck.title })}
      parent={`/decks/${deck.id}`}
      actions={
        <Column style={{ paddingStart: space.sm, paddingEnd: space.md }}>
          <QuotaChip kind="tutor" left={usesLeft} short />
        </Column>
      }
      scrolls={false}
      footer={footer}
    >
      <Conversation
        deckId={deck.id}
        turn={turn}
        empty={
          !offersToExplain && (
            <EmptyState title={t('tutor.emptyTitle')} message={t('tutor.emptyMessage')} />
          )
        }
      >
        {offersToExplain && (
          <OpenedCard
            front={card.front}
            answer={answer}
            disabled={!canAsk}
            onExplain={() => askChip('explain')}
          />
        )}
        {turn?.state === 'failed' && (
          <Notice tone="wrong" message={errorMessage(turn.error)}>
            <Button
              label={t('common.tryAgain')}
              disabled={!canAsk}
              onPress={() => retry(turn.question)}
            />
          </Notice>
        )}
      </Conversation>
    </Screen>
  );
}
