import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const PARTS = [
  { rating: 'easy', color: 'right' },
  { rating: 'hard', color: 'caution' },
  { rating: 'unrated', color: 'rule' },
] as const;

export function RatingBar({ counts }: Pick<DeckSummary, 'counts'>) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {PARTS.filter(({ rating }) => counts[rating] > 0).map(({ rating, color }) => (
          <View
            key={rating}
            style={{ flex: counts[rating], minWidth: 4, backgroundColor: colors[color] }}
          />
        ))}
      </View>
      <Row gap="lg" wrap style={{ rowGap: 0 }}>
        {PARTS.map(({ rating, color }) => (
          <Row key={rating}>
            <View style={[styles.key, { backgroundColor: colors[color] }]} />
            <Text variant="label">{t(`deck.${rating}Count`, { count: counts[rating] })}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 2, overflow: 'hidden' },
  key: { width: 9, height: 9, marginStart: 2, transform: [{ rotate: '45deg' }] },
});
