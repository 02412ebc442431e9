import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, useColors, type Colors } from './theme';

const STRANDS = 9;
const MIDDLE = (STRANDS - 1) / 2;
const LOGO_RINGS = [1, 0, 2, 0, 1, 1, 0, 2, 2];

/** Which dye each diamond ring takes, from the centre out. Neighbours differ, so none is plain. */
function ringsOf(seed: string): number[] {
  let hash = 7;
  for (const character of seed) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  let dye = hash % 3;
  return LOGO_RINGS.map((_, ring) => (dye = (dye + 1 + ((hash >>> (ring + 4)) & 1)) % 3));
}

function cellsOf(
  dyeAt: (x: number, y: number) => number | undefined,
  dye: number,
  columns: number,
  rows: number,
) {
  let path = '';
  for (let y = 0; y < rows; y++) {
    for (let x = 0; x < columns; x++) if (dyeAt(x, y) === dye) path += `M${x} ${y}h1v1h-1z`;
  }
  return path;
}

function Mat({
  dyeAt,
  columns,
  rows,
  cell,
  colors,
}: {
  dyeAt: (x: number, y: number) => number | undefined;
  columns: number;
  rows: number;
  cell: number;
  colors: Colors;
}) {
  return (
    <Svg
      width={columns * cell}
      height={rows * cell}
      viewBox={`0 0 ${columns} ${rows}`}
      style={{ flexShrink: 0 }}
    >
      <Rect width={columns} height={rows} fill={colors.accentWash} />
      <Path d={cellsOf(dyeAt, 1, columns, rows)} fill={colors.accent} />
      <Path d={cellsOf(dyeAt, 2, columns, rows)} fill={colors.accent} opacity={0.38} />
    </Svg>
  );
}

/** A deck's own mat pattern, from its id. Without a seed it is the app's logo. */
export const Weave = memo(function Weave({ seed, size = 45 }: { seed?: string; size?: number }) {
  const rings = seed ? ringsOf(seed) : LOGO_RINGS;
  const dyeAt = (x: number, y: number) => rings[Math.abs(x - MIDDLE) + Math.abs(y - MIDDLE)];
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: radius.control, overflow: 'hidden' }}
    >
      <Mat
        dyeAt={dyeAt}
        columns={STRANDS}
        rows={STRANDS}
        cell={size / STRANDS}
        colors={useColors()}
      />
    </View>
  );
});

const BAND = { columns: 257, rows: 5, cell: 3 };

/** The same pattern as a strip, for the top edge of a card. */
export const WeaveBand = memo(function WeaveBand({ seed }: { seed?: string }) {
  const rings = seed ? ringsOf(seed) : LOGO_RINGS;
  const dyeAt = (x: number, y: number) =>
    rings[Math.abs((x % (STRANDS - 1)) - MIDDLE) + Math.abs(y - 2)];
  return (
    <View aria-hidden style={{ alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' }}>
      <Mat dyeAt={dyeAt} {...BAND} colors={useColors()} />
    </View>
  );
});
