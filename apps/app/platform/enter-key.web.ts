import type { TextInputProps } from 'react-native';

const COMPOSING = 229;

/** Shift+Enter still breaks the line. react-native-web's own submit would blur the field. */
export function useEnterKey(moveOn: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const key = event.nativeEvent as unknown as KeyboardEvent;
      if (key.key !== 'Enter' || key.shiftKey) return;
      if (key.isComposing || key.keyCode === COMPOSING) return;
      event.preventDefault();
      if (!key.repeat) moveOn();
    },
  };
}

export const growsWithText = { fieldSizing: 'content' } as object;
