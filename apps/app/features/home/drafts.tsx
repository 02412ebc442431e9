import { keptCards, type DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { isUnfinished } from '@flashcard-quiz/client/generation/generation';
import { mdiFileDocumentEditOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFollowDraft } from '@/data/use-deck-draft';
import { useLocalQuery } from '@/data/use-local-query';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

export function Drafts() {
  const { t } = useTranslation();
  const { data: drafts } = useLocalQuery(['deckDrafts'], ['local'], ({ generation }) =>
    generation.drafts(),
  );
  if (!drafts?.length) return null;
  return (
    <Section title={t('draft.unsaved')}>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}

function DraftRow({ draft }: { draft: DeckDraft }) {
  const { t } = useTranslation();
  useFollowDraft(draft);

  function detail() {
    if (isUnfinished(draft)) {
      return t('draft.making', { made: draft.received, asked: draft.request?.count });
    }
    if (draft.error && draft.cards.length === 0) return t('draft.failed');
    return t('common.cards', { count: keptCards(draft).length });
  }

  return (
    <ListRow
      leading={<Icon path={mdiFileDocumentEditOutline} color="accent" size={28} />}
      title={draft.title || t('draft.title')}
      detail={detail()}
      onPress={() => router.push(`/drafts/${draft.id}`)}
    />
  );
}
