import type { DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

/** How far the cards can be trusted, and why there are fewer than were asked for. */
export function DraftNotes({ draft }: { draft: DeckDraft }) {
  const { t } = useTranslation();
  const { request, status, error, received } = draft;
  const origin = t(`draft.origin.${request?.source ?? 'rules'}`);
  const counts = { made: received, asked: request?.count ?? 0 };
  const isFree = error ? error !== 'not_found' : received < LIMITS.aiCards.fewestUseful;
  const cost = isFree ? ` ${t('generate.nothingSpent')}` : '';

  return (
    <>
      {request?.source === 'topic' ? (
        <Notice message={origin} />
      ) : (
        <Text variant="caption" color="quiet">
          {origin}
        </Text>
      )}
      {error && <Notice tone="wrong" message={t(`errors.${error}`) + cost} />}
      {status === 'stopped' && (
        <Notice tone="accent" message={t('draft.stoppedAt', counts) + cost} />
      )}
      {status === 'done' && counts.made < counts.asked && (
        <Notice tone="accent" message={t('draft.fewer', counts)} />
      )}
    </>
  );
}
