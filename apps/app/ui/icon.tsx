import Svg, { Path } from 'react-native-svg';
import { useColors, type Colors } from './theme';

interface Props {
  /** One of the paths of `@mdi/js`. */
  path: string;
  color?: keyof Colors;
  size?: number;
}

export function Icon({ path, color = 'ink', size = 24 }: Props) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
}
