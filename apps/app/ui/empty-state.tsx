import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Heading, Text } from './text';
import { radius, space, useColors } from './theme';
import { Weave } from './weave';

interface Props {
  title: string;
  message?: string;
  /** Shown in place of the logo. */
  icon?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: Props) {
  const colors = useColors();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.frame}>
      {icon ? (
        <View style={styles.badge}>
          <View style={[styles.diamond, { backgroundColor: colors.accentWash }]} />
          <View>
            <Icon path={icon} color="accent" size={32} />
          </View>
        </View>
      ) : (
        <Weave size={81} />
      )}
      <Column gap="xs" style={styles.content}>
        <Heading centered>{title}</Heading>
        {message ? (
          <Text color="quiet" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children && (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  content: { width: '100%', maxWidth: 340 },
  badge: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center' },
  diamond: {
    position: 'absolute',
    width: 62,
    height: 62,
    borderRadius: radius.control,
    transform: [{ rotate: '45deg' }],
  },
});
