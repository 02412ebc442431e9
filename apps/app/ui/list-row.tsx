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

export function ListRow({ title, detail, leading, trailing, children, ...press }: Props) {
  const colors = useColors();
  const content = (
    <>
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
