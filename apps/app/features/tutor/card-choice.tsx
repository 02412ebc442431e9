import { mdiUnfoldMoreHorizontal } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/data/use-local-query';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Loaded } from '@/ui/loaded';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const LISTED_CARDS = 30;

interface Props {
  deckId: string;
  card: { front: string };
  onChoose: (cardId: string) => void;
}

/** Shows which card the chips will ask about, before a use is spent on it. */
export function CardChoice({ deckId, card: { front }, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('tutor.changeCard', { front })}
        onPress={() => setOpen(true)}
        style={{ borderTopWidth: 1, borderColor: colors.rule }}
      >
        <Row style={{ minHeight: TOUCH_TARGET }}>
          <Text variant="label" color="accent">
            {t('tutor.card')}
          </Text>
          <Column grow>
            <Text variant="caption" numberOfLines={1}>
              {front}
            </Text>
          </Column>
          <Icon path={mdiUnfoldMoreHorizontal} color="quiet" size={20} />
        </Row>
      </Touchable>
      {open && (
        <Sheet title={t('tutor.chooseCard')} onClose={() => setOpen(false)}>
          <CardList
            deckId={deckId}
            onChoose={(id) => {
              onChoose(id);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function CardList({ deckId, onChoose }: Omit<Props, 'card'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const cards = useLocalQuery(
    ['tutor', 'cards', deckId, search],
    ['card'],
    (client) => client.tutor.cardsToAsk(deckId, search, LISTED_CARDS),
    { keepPrevious: true },
  );
  const label = t('tutor.searchCards');
  return (
    <Column gap="none">
      <TextField
        label={label}
        placeholder={label}
        hideLabel
        value={search}
        onChangeText={setSearch}
      />
      <Loaded query={cards}>
        {(list) =>
          list.length === 0 ? (
            <ListRow title={t('tutor.noCardMatches')} />
          ) : (
            list.map(({ id, front, rating }) => (
              <ListRow
                key={id}
                title={front}
                detail={rating === 'hard' ? t('tutor.ratedHard') : undefined}
                onPress={() => onChoose(id)}
              />
            ))
          )
        }
      </Loaded>
    </Column>
  );
}
