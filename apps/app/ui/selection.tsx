import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeys } from '@/platform/use-keys';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

/** The ticked rows of a list. `ids` is null while the student is not selecting. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = () => setIds(null);
  useKeys({ escape: ids ? end : undefined });

  function toggle(id: string) {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }
  return { ids, end, toggle, select: (chosen: string[]) => setIds(new Set(chosen)) };
}

export type Selection = ReturnType<typeof useSelection>;

interface Props {
  count: number;
  onSelectAll: () => void;
  onEnd: () => void;
  /** The buttons that act on the selection. */
  children: ReactNode;
}

export function SelectionBar({ count, onSelectAll, onEnd, children }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="none">
        <Column grow>
          <Text variant="strong" role="status">
            {t('library.selected', { count })}
          </Text>
        </Column>
        <Button kind="plain" label={t('library.selectAll')} onPress={onSelectAll} />
        <Button kind="plain" label={t('common.cancel')} onPress={onEnd} />
      </Row>
      <Row>{children}</Row>
    </Column>
  );
}
