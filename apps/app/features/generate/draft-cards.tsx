import { keptCards, type DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useAction } from '@/data/use-action';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { CardRow } from '@/ui/card-row';
import { CardSheet } from '@/ui/card-sheet';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { PageList } from '@/ui/page-list';
import { SourceSheet } from '@/ui/source-sheet';
import { Heading } from '@/ui/text';
import { space } from '@/ui/theme';

type Card = ReturnType<typeof keptCards>[number];

const BLANK_CARD = { front: '', back: '' };

export function DraftCards({ draft, header }: { draft: DeckDraft; header: ReactNode }) {
  const { t } = useTranslation();
  const { generation } = useClient();
  const [edited, setEdited] = useState<Card>();
  const [adding, setAdding] = useState(false);
  const [source, setSource] = useState<Card['source']>();
  const cards = keptCards(draft);

  const setRemoved = (index: number, removed: boolean) =>
    generation.editCard(draft.id, index, { removed });
  const restore = useAction((_, index: number) => setRemoved(index, false));
  const remove = useAction(async (_, index: number) => {
    await setRemoved(index, true);
    const undo = { label: t('common.undo'), onPress: () => restore.mutate(index) };
    showToast(t('draft.cardDeleted'), undo);
  });

  return (
    <>
      <PageList
        data={cards}
        keyExtractor={({ index }) => String(index)}
        header={
          <Column>
            {header}
            <Row justify="space-between">
              <Heading>{t('common.cards', { count: cards.length })}</Heading>
              <Button
                kind="plain"
                icon={mdiPlus}
                label={t('draft.addCard')}
                onPress={() => setAdding(true)}
              />
            </Row>
          </Column>
        }
        row={(card) => (
          <CardRow
            front={card.front}
            back={card.back}
            onPress={() => setEdited(card)}
            trailing={
              card.source && (
                <Chip
                  label={card.source.page ? t('draft.page', card.source) : t('source.open')}
                  aria-label={t('draft.sourceOf', { front: card.front })}
                  style={{ marginStart: space.md }}
                  onPress={() => setSource(card.source)}
                />
              )
            }
          />
        )}
      />
      {edited && (
        <CardSheet
          card={edited}
          onSave={(changed) => generation.editCard(draft.id, edited.index, changed)}
          onDelete={() => remove.mutate(edited.index)}
          onClose={() => setEdited(undefined)}
        />
      )}
      {adding && (
        <CardSheet
          title={t('draft.addCard')}
          card={BLANK_CARD}
          onSave={async (sides) => {
            await generation.addCard(draft.id, { ...BLANK_CARD, ...sides });
            showToast(t('draft.cardAdded'));
          }}
          onClose={() => setAdding(false)}
        />
      )}
      {source && <SourceSheet {...source} onClose={() => setSource(undefined)} />}
    </>
  );
}
