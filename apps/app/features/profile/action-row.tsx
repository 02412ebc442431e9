import type { ComponentProps } from 'react';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

type Props = ComponentProps<typeof ListRow> & { icon: string; destructive?: boolean };

export function ActionRow({ icon, destructive, ...row }: Props) {
  return (
    <ListRow {...row} leading={<Icon path={icon} color={destructive ? 'wrong' : 'accent'} />} />
  );
}
