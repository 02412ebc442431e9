import type { ReactNode } from 'react';
import { Text } from './text';

const SIZES = [
  { upTo: 60, fontSize: 30 },
  { upTo: 140, fontSize: 24 },
  { upTo: 280, fontSize: 20 },
];
const SMALLEST = 18;
const CHARACTERS_PER_LINE_BREAK = 20;

interface Props {
  text: string;
  /** Shares the screen with answers, so it steps down sooner and is never centred. */
  compact?: boolean;
  /** Shown in place of `text`, which still sets the size. */
  children?: ReactNode;
}

/** Large and centred when short; smaller and set like a paragraph when long. */
export function CardText({ text, compact, children }: Props) {
  const breaks = text.split('\n').length - 1;
  const length = (text.length + breaks * CHARACTERS_PER_LINE_BREAK) * (compact ? 2 : 1);
  const fontSize = SIZES.find(({ upTo }) => length <= upTo)?.fontSize ?? SMALLEST;
  return (
    <Text
      centered={!compact && fontSize >= 24 && breaks < 2}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3), flexShrink: 0 }}
    >
      {children ?? text}
    </Text>
  );
}
