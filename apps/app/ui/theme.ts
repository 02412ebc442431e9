import { useColorScheme, useWindowDimensions } from 'react-native';
import { fontFamily } from '@/platform/font-family';

const light = {
  ground: '#F7F0E3',
  surface: '#FFFCF6',
  sunken: '#EDE3D0',
  ink: '#2A1C22',
  quiet: '#68585C',
  rule: '#DDD0BA',
  outline: '#8A7A76',
  accent: '#8E1F5B',
  accentWash: '#F5DCE6',
  right: '#1D6843',
  rightWash: '#DDEEDB',
  wrong: '#AE2A1F',
  wrongWash: '#FADFD8',
  caution: '#8F4B00',
  cautionWash: '#FAE5C0',
  /** Text on a fill of accent, right, wrong or caution. */
  onFill: '#FFFCF6',
  pressed: '#2A1C2214',
  scrim: '#1B151899',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#1B1518',
  surface: '#272024',
  sunken: '#352B30',
  ink: '#F5ECE2',
  quiet: '#BFAFB0',
  rule: '#43383D',
  outline: '#8F7F83',
  accent: '#F2A1CB',
  accentWash: '#4B2238',
  right: '#86D6A8',
  rightWash: '#1E3A2B',
  wrong: '#FFABA0',
  wrongWash: '#4A2320',
  caution: '#F4BC6A',
  cautionWash: '#43301A',
  onFill: '#24121B',
  pressed: '#F5ECE21A',
  scrim: '#000000AA',
};

/** The colours that carry a meaning. Each has a pale wash to sit on. */
export type Tone = 'accent' | 'right' | 'wrong' | 'caution';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, card: 10 } as const;
export const fonts = { regular: fontFamily('Outfit'), strong: fontFamily('OutfitSemiBold') };
export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 760;
const SIDEBAR_FROM_WIDTH = 900;

export const useIsDark = () => useColorScheme() === 'dark';
export const useColors = (): Colors => (useIsDark() ? dark : light);
export const useIsWide = () => useWindowDimensions().width >= SIDEBAR_FROM_WIDTH;
