import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { fonts, radius, space, TOUCH_TARGET, useColors } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain from its place, such as a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? colors.accent : colors.outline;
  const borderColor = error ? colors.wrong : restingBorder;

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          focused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.ink }, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" color="wrong" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  leading: { paddingStart: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { textAlignVertical: 'top' },
});
