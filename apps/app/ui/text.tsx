import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { fonts, useColors, type Colors } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.strong, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        variants[variant],
        styles.wraps,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }) {
  return (
    <Text
      variant={level === 1 ? 'title' : 'heading'}
      role="heading"
      aria-level={level}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
