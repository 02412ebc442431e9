import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { ShelfRow } from './list-row';
import { Text } from './text';
import { space, useIsWide } from './theme';
import type { TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  front: ReactNode;
  back: ReactNode;
  leading?: ReactNode;
  /** Buttons of their own, outside the row's press area. */
  trailing?: ReactNode;
  /** Lines under the two sides. */
  children?: ReactNode;
}

const MOST_LINES = 4;

/** A card in a list: its sides are stacked on a phone and side by side on a laptop. */
export function CardRow({ front, back, leading, children, ...row }: Props) {
  const wide = useIsWide();
  return (
    <ShelfRow {...row}>
      {leading}
      <Column gap="xs" grow>
        <View style={wide && styles.columns}>
          <Text variant="strong" numberOfLines={MOST_LINES} style={wide && styles.column}>
            {front}
          </Text>
          <Text numberOfLines={MOST_LINES} style={wide && styles.column}>
            {back}
          </Text>
        </View>
        {children}
      </Column>
    </ShelfRow>
  );
}

/** Holds a row's place while its card is read. */
export function BlankCardRow() {
  return <CardRow front=" " back=" " />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
});
