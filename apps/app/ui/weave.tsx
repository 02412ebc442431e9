import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, useColors } from './theme';

const TILE = 12;
const HALF = TILE / 2;
const DIAMOND_RADII = [4.5, 3, 1.5];
const SOFT_DYE = 0.4;

const diamond = (x: number, y: number, r: number) =>
  `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;
const nested = (x: number, y: number, radii: number[]) =>
  radii.map((r) => diamond(x, y, r)).join('');
const atEach = (places: number[], draw: (x: number, y: number) => string) =>
  places.flatMap((x) => places.map((y) => draw(x, y))).join('');

/** Each motif is a strong and a soft dye. Nested diamonds become rings under the even-odd rule. */
const LOGO = { strong: nested(HALF, HALF, DIAMOND_RADII), soft: '' };
const MOTIFS = [
  { strong: nested(HALF, HALF, [6, 4, 2]), soft: atEach([0, TILE], (x, y) => diamond(x, y, 4)) },
  { strong: atEach([3, 9], (x, y) => nested(x, y, [3, 1.2])), soft: diamond(HALF, HALF, 2) },
  { strong: atEach([0, TILE], (x, y) => nested(x, y, [6, 4, 2])), soft: diamond(HALF, HALF, 4) },
  { strong: nested(HALF, TILE, [12, 10, 4, 2]), soft: nested(HALF, TILE, [16, 14, 8, 6]) },
  { strong: nested(0, HALF, [12, 10, 4, 2]), soft: nested(0, HALF, [16, 14, 8, 6]) },
  { strong: diamond(HALF, HALF, 4), soft: nested(HALF, HALF, [12, 9, 7.5, 5.5]) },
  { strong: atEach([2, 6, 10], (x, y) => diamond(x, y, 2)), soft: '' },
];

function patternOf(seed: string | undefined) {
  if (!seed) return { ...LOGO, inverted: true };
  let hash = 7;
  for (const character of seed) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  return { ...(MOTIFS[hash % MOTIFS.length] ?? LOGO), inverted: (hash >>> 8) % 2 === 1 };
}

/** A deck's own mat pattern, from its id. Without a seed it is the app's logo. */
export const Weave = memo(function Weave({ seed, size = 45 }: { seed?: string; size?: number }) {
  const { accent, accentWash } = useColors();
  const { strong, soft, inverted } = patternOf(seed);
  const dye = inverted ? accentWash : accent;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: radius.control, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${TILE} ${TILE}`}>
        <Rect width={TILE} height={TILE} fill={inverted ? accent : accentWash} />
        <Path d={strong} fill={dye} fillRule="evenodd" />
        {soft !== '' && <Path d={soft} fill={dye} fillRule="evenodd" opacity={SOFT_DYE} />}
      </Svg>
    </View>
  );
});

const BAND = { width: 768, height: 16 };
const bandDiamonds = (offset: number, radii: number[]) =>
  Array.from({ length: BAND.width / 32 + 1 }, (_, index) =>
    nested(index * 32 + offset, 8, radii),
  ).join('');
const BAND_STRONG = bandDiamonds(0, [8, 3]);
const BAND_SOFT = bandDiamonds(16, [5]);

/** A strip of diamonds, for the top edge of a card. */
export const WeaveBand = memo(function WeaveBand({ seed }: { seed?: string }) {
  const { accent, accentWash } = useColors();
  const { inverted } = patternOf(seed);
  const dye = inverted ? accentWash : accent;
  return (
    <View aria-hidden style={{ alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' }}>
      <Svg {...BAND} style={{ flexShrink: 0 }}>
        <Rect {...BAND} fill={inverted ? accent : accentWash} />
        <Path d={BAND_STRONG} fill={dye} fillRule="evenodd" />
        <Path d={BAND_SOFT} fill={dye} opacity={SOFT_DYE} />
      </Svg>
    </View>
  );
});
