import type { ComponentProps } from 'react';
import { Column } from './layout';
import { radius, space, useColors, type Tone } from './theme';

export function Panel({ tone, style, ...props }: ComponentProps<typeof Column> & { tone?: Tone }) {
  const colors = useColors();
  const backgroundColor = tone ? colors[`${tone}Wash`] : colors.surface;
  const borderColor = tone ? backgroundColor : colors.rule;
  return (
    <Column
      {...props}
      style={[
        {
          backgroundColor,
          borderColor,
          borderWidth: 1,
          borderRadius: radius.card,
          padding: space.lg,
        },
        style,
      ]}
    />
  );
}
