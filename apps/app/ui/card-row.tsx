import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, useColors, useIsWide } from './theme';
import { Touchable, type TouchableProps } from './touchable';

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
export function CardRow({ front, back, leading, trailing, children, ...press }: Props) {
  const colors = useColors();
  const wide = useIsWide();
  const content = (
    <>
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
    </>
  );
  return (
    <Row gap="none" style={{ borderBottomWidth: 1, borderColor: colors.rule }}>
      {press.onPress ? (
        <Touchable {...press} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

/** Holds a row's place while its card is read. */
export function BlankCardRow() {
  return <CardRow front=" " back=" " />;
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  columns: { flexDirection: 'row', gap: space.xl },
  column: { flex: 1 },
});
