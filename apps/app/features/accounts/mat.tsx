import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { WeaveBand } from '@/ui/weave';

const STRANDS = 12;

/** The cells of one repeat that lie at these distances from its centre: a set of diamonds. */
function diamonds(distances: number[]): string {
  let path = '';
  for (let y = 0; y < STRANDS; y++) {
    for (let x = 0; x < STRANDS; x++) {
      const distance = Math.abs(x - STRANDS / 2) + Math.abs(y - STRANDS / 2);
      if (distances.includes(distance)) path += `M${x} ${y}h1v1h-1z`;
    }
  }
  return path;
}

const DYED = diamonds([0, 1, 6, 11, 12]);
const HALF_DYED = diamonds([3, 4, 8, 9]);

/** A banig with a flashcard lying on it, which really flips. */
export function Mat() {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const [flipped, setFlipped] = useState(false);
  const repeat = STRANDS * (wide ? 12 : 8);

  return (
    <View style={[styles.mat, { backgroundColor: colors.accentWash, minHeight: height / 4 }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id="mat"
            patternUnits="userSpaceOnUse"
            width={repeat}
            height={repeat}
            viewBox={`0 0 ${STRANDS} ${STRANDS}`}
          >
            <Path d={DYED} fill={colors.accent} opacity={0.8} />
            <Path d={HALF_DYED} fill={colors.accent} opacity={0.25} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#mat)" />
      </Svg>
      <Touchable
        onPress={() => setFlipped(!flipped)}
        style={[
          styles.card,
          wide && styles.wideCard,
          { backgroundColor: colors.surface, borderColor: colors.rule },
        ]}
      >
        <WeaveBand />
        <Column gap="xs" justify="center" style={styles.face}>
          <Text variant={wide ? 'title' : 'heading'} centered>
            {t(flipped ? 'accounts.sampleBack' : 'accounts.sampleFront')}
          </Text>
          <Text variant="caption" color="quiet" centered>
            {t('accounts.sampleHint')}
          </Text>
        </Column>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  mat: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xxl },
  card: {
    width: 250,
    minHeight: 140,
    borderWidth: 1,
    borderRadius: radius.card,
    transform: [{ rotate: '-3deg' }],
  },
  wideCard: { width: 380, minHeight: 240 },
  face: { flexGrow: 1, padding: space.lg },
});
