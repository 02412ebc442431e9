import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { space, useColors, useIsWide } from './theme';

export function KeyCap({ name }: { name: string }) {
  const { rule } = useColors();
  return (
    <Text
      aria-hidden
      variant="caption"
      color="quiet"
      centered
      style={[styles.key, { borderColor: rule }]}
    >
      {name}
    </Text>
  );
}

/** The screen's shortcuts, on screens wide enough to have a keyboard. */
export function KeyHints({ hints }: { hints: [key: string, action: string][] }) {
  if (!useIsWide()) return null;
  return (
    <Row gap="lg" justify="center" wrap aria-hidden style={{ paddingTop: space.xs }}>
      {hints.map(([key, action]) => (
        <Row key={key} gap="xs">
          <KeyCap name={key} />
          <Text variant="caption" color="quiet">
            {action}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { minWidth: 24, flexShrink: 0, paddingHorizontal: 6, borderWidth: 1, borderRadius: 4 },
});
