import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from './layout';
import { space, useIsWide } from './theme';

/** A phone scrolls chips sideways to the screen's edge. A mouse cannot, so a laptop wraps them. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }) {
  const wide = useIsWide();
  const chips = (
    <Row role="group" aria-label={label} wrap={wide} style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
  if (wide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -space.lg, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    >
      {chips}
    </ScrollView>
  );
}
