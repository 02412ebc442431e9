import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useLocalQuery } from '@/data/use-local-query';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { CardRow } from '@/ui/card-row';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Loaded } from '@/ui/loaded';
import { PageList } from '@/ui/page-list';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Weave } from '@/ui/weave';

const CARDS_AT_A_TIME = 50;

export function TrashScreen() {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(CARDS_AT_A_TIME);
  const query = useLocalQuery(
    ['library', 'trash', limit],
    ['deck', 'card'],
    ({ library }) => library.trash(limit),
    { keepPrevious: true },
  );
  const restore = useAction(async ({ library }, item: { table: 'deck' | 'card'; id: string }) => {
    await library.restore(item.table, [item.id]);
    showToast(t(`trash.restored.${item.table}`));
  });

  const restoreButton = (table: 'deck' | 'card', id: string, name: string) => (
    <Button
      label={t('trash.restore')}
      aria-label={t('trash.restoreItem', { name })}
      style={{ marginStart: space.sm }}
      onPress={() => restore.mutate({ table, id })}
    />
  );
  const kept = t('trash.kept', { days: LIMITS.trashDays });

  return (
    <Screen title={t('shell.trash')} parent="/library" scrolls={false}>
      <Loaded query={query}>
        {({ decks, cards }) =>
          decks.length + cards.length === 0 ? (
            <EmptyState icon={mdiTrashCanOutline} title={t('trash.empty')} message={kept} />
          ) : (
            <PageList
              data={[...decks, ...cards]}
              keyExtractor={({ id }) => id}
              onEndReached={() => cards.length === limit && setLimit(limit * 2)}
              header={<Text color="quiet">{kept}</Text>}
              row={(item) => {
                const left = t('trash.daysLeft', { count: item.daysLeft });
                return 'title' in item ? (
                  <ListRow
                    title={item.title}
                    detail={`${left} · ${t('common.cards', { count: item.cards })}`}
                    leading={<Weave seed={item.id} />}
                    trailing={restoreButton('deck', item.id, item.title)}
                  />
                ) : (
                  <CardRow
                    front={item.front}
                    back={item.back}
                    trailing={restoreButton('card', item.id, item.front)}
                  >
                    <Text variant="caption" color="quiet" numberOfLines={1}>
                      {`${left} · ${item.deckTitle}`}
                    </Text>
                  </CardRow>
                );
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
