import type { RatedCard } from '@flashcard-quiz/client/library/cards';
import {
  mdiCheckboxMarkedOutline,
  mdiDotsVertical,
  mdiPencilOutline,
  mdiSwapVertical,
  mdiTrashCanOutline,
} from '@mdi/js';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardActions, useCardAt, useCardIndexes } from '@/data/use-library';
import { Button, IconButton } from '@/ui/button';
import { BlankCardRow, CardRow } from '@/ui/card-row';
import { CardSheet } from '@/ui/card-sheet';
import { CheckMark } from '@/ui/check-row';
import { Column, Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { PageList } from '@/ui/page-list';
import type { Selection } from '@/ui/selection';
import { Heading, Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { MoveCardSheet } from './move-card-sheet';

interface Opened {
  sheet: 'menu' | 'edit' | 'move';
  card: RatedCard;
  index: number;
}

interface Props {
  deckId: string;
  total: number;
  /** How many cards were added on this screen. The list follows each to its end. */
  added: number;
  selection: Selection;
  header: ReactElement;
  listRef: RefObject<FlashListRef<number> | null>;
}

export function EditorCards({ deckId, total, added, selection, header, listRef }: Props) {
  const { t } = useTranslation();
  const indexes = useCardIndexes(total);
  const actionsOn = useCardActions();
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);

  const followed = useRef({ added, total });
  useEffect(() => {
    const before = followed.current;
    if (total > before.total && added === before.added) return;
    followed.current = { added: total > before.total ? added : before.added, total };
    if (total > before.total) listRef.current?.scrollToEnd({ animated: false });
  }, [added, total, listRef]);

  return (
    <>
      <PageList
        ref={listRef}
        data={indexes}
        header={
          <Column gap="sm">
            {header}
            <Row justify="space-between" style={{ minHeight: TOUCH_TARGET }}>
              <Heading>
                {total > 0 ? t('common.cards', { count: total }) : t('cards.title')}
              </Heading>
              {total > 0 && !selection.ids && (
                <Button
                  kind="plain"
                  label={t('library.select')}
                  onPress={() => selection.select([])}
                />
              )}
            </Row>
            {total === 0 && (
              <Text color="quiet" style={{ marginTop: -space.md }}>
                {t('editor.firstCard')}
              </Text>
            )}
          </Column>
        }
        row={(index) => (
          <EditorRow deckId={deckId} index={index} selection={selection} onOpen={setOpened} />
        )}
      />
      {opened?.sheet === 'edit' && (
        <CardSheet card={opened.card} {...actionsOn(opened.card.id)} onClose={close} />
      )}
      {opened?.sheet === 'move' && (
        <MoveCardSheet
          card={opened.card}
          index={opened.index}
          total={total}
          onMoved={(index) => void listRef.current?.scrollToIndex({ index, viewPosition: 0.2 })}
          onClose={close}
        />
      )}
      {opened?.sheet === 'menu' && (
        <Menu
          title={t('editor.card', { number: opened.index + 1 })}
          onClose={close}
          items={[
            {
              label: t('common.edit'),
              icon: mdiPencilOutline,
              onPress: () => setOpened({ ...opened, sheet: 'edit' }),
            },
            {
              label: t('library.move'),
              icon: mdiSwapVertical,
              disabled: total < 2,
              onPress: () => setOpened({ ...opened, sheet: 'move' }),
            },
            {
              label: t('library.select'),
              icon: mdiCheckboxMarkedOutline,
              onPress: () => selection.select([opened.card.id]),
            },
            {
              label: t('common.delete'),
              icon: mdiTrashCanOutline,
              destructive: true,
              onPress: actionsOn(opened.card.id).onDelete,
            },
          ]}
        />
      )}
    </>
  );
}

interface RowProps extends Pick<Props, 'deckId' | 'selection'> {
  index: number;
  onOpen: (opened: Opened) => void;
}

function EditorRow({ deckId, index, selection, onOpen }: RowProps) {
  const { t } = useTranslation();
  const card = useCardAt(deckId, index, { findRepeats: true });
  if (!card) return <BlankCardRow />;

  const open = (sheet: Opened['sheet']) => () => onOpen({ sheet, card, index });
  const checked = selection.ids?.has(card.id);
  const behaviour =
    checked === undefined
      ? {
          onPress: open('edit'),
          onLongPress: open('menu'),
          leading: (
            <Text variant="caption" color="quiet" style={{ minWidth: 24 }}>
              {index + 1}
            </Text>
          ),
          trailing: (
            <IconButton
              icon={mdiDotsVertical}
              color="quiet"
              label={t('editor.optionsForCard', { number: index + 1 })}
              onPress={open('menu')}
            />
          ),
        }
      : {
          role: 'checkbox' as const,
          'aria-checked': checked,
          onPress: () => selection.toggle(card.id),
          leading: <CheckMark checked={checked} />,
        };

  return (
    <CardRow front={card.front} back={card.back} {...behaviour}>
      {card.repeated && (
        <Text variant="label" color="caution">
          {t('editor.duplicate')}
        </Text>
      )}
    </CardRow>
  );
}
