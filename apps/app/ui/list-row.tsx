import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Buttons of their own, outside the row's press area. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function ListRow({ title, detail, leading, children, ...row }: Props) {
  return (
    <ShelfRow {...row}>
      {leading}
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
    </ShelfRow>
  );
}

/** The frame of a row: its rule, its press area and the buttons beside that. */
export function ShelfRow({
  trailing,
  children,
  ...press
}: Omit<Props, 'title' | 'detail' | 'leading'>) {
  const colors = useColors();
  return (
    <Row gap="none" style={{ borderBottomWidth: 1, borderColor: colors.rule }}>
      {press.onPress ? (
        <Touchable {...press} style={styles.body}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {trailing}
    </Row>
  );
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
});
