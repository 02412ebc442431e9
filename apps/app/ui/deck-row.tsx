import { mdiStar } from '@mdi/js';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { ListRow } from './list-row';
import { Weave } from './weave';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  deck: { id: string; title: string; topic: string; starred: boolean; counts: { cards: number } };
}

export function DeckRow({ deck, leading, trailing, ...row }: Props) {
  const { t } = useTranslation();
  const facts = [t('common.cards', { count: deck.counts.cards }), deck.topic];
  return (
    <ListRow
      title={deck.title}
      detail={facts.filter(Boolean).join(' · ')}
      leading={
        <Row gap="md">
          {leading}
          <Weave seed={deck.id} />
        </Row>
      }
      trailing={
        <>
          {deck.starred && (
            <View role="img" aria-label={t('library.starred')}>
              <Icon path={mdiStar} color="accent" size={20} />
            </View>
          )}
          {trailing}
        </>
      }
      {...row}
    />
  );
}
