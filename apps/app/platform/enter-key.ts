import type { TextInputProps } from 'react-native';

/** Props for a field of several lines in which Enter moves on, and does not break the line. */
export function useEnterKey(moveOn: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: moveOn };
}

/** A phone's field grows with its text by itself. */
export const growsWithText = {};
