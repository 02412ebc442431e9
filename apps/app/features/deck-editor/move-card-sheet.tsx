import type { RatedCard } from '@flashcard-quiz/client/library/cards';
import { mdiArrowCollapseDown, mdiArrowCollapseUp, mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface Props {
  card: RatedCard;
  index: number;
  total: number;
  onMoved: (index: number) => void;
  onClose: () => void;
}

/** Buttons and a number, which unlike dragging work by keyboard and across thousands of cards. */
export function MoveCardSheet({ card, index, total, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(index);
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const moving = useAction(async ({ library }, to: number) => {
    await library.moveCard(card.id, to);
    onMoved(to);
  });

  function move(to: number) {
    if (to < 0 || to >= total || to === place) return;
    setPlace(to);
    moving.mutate(to, { onError: () => setPlace(place) });
  }

  function moveToTyped() {
    const number = Number(typed);
    if (!Number.isInteger(number) || number < 1 || number > total) return setRefused(true);
    move(number - 1);
    onClose();
  }

  return (
    <Sheet title={t('editor.moveCard')} onClose={onClose}>
      <Column gap="none">
        <Text variant="strong" numberOfLines={2}>
          {card.front}
        </Text>
        <Text color="quiet" role="status">
          {t('editor.placeOf', { number: place + 1, total })}
        </Text>
      </Column>
      <Column gap="sm">
        <Row>
          <Button grow icon={mdiArrowUp} label={t('editor.up')} onPress={() => move(place - 1)} />
          <Button
            grow
            icon={mdiArrowDown}
            label={t('editor.down')}
            onPress={() => move(place + 1)}
          />
        </Row>
        <Row>
          <Button
            grow
            icon={mdiArrowCollapseUp}
            label={t('editor.toTop')}
            onPress={() => move(0)}
          />
          <Button
            grow
            icon={mdiArrowCollapseDown}
            label={t('editor.toBottom')}
            onPress={() => move(total - 1)}
          />
        </Row>
      </Column>
      <TextField
        label={t('editor.place')}
        inputMode="numeric"
        value={typed}
        error={refused ? t('editor.badPlace', { total }) : undefined}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        onSubmitEditing={moveToTyped}
        trailing={<Button kind="plain" label={t('library.move')} onPress={moveToTyped} />}
      />
    </Sheet>
  );
}
