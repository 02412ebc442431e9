import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: it shows hover, press and disabled the same way. */
export function Touchable({
  style,
  children,
  disabled,
  role = 'button',
  ...props
}: TouchableProps) {
  const colors = useColors();
  // react-native-web presses on Space only for buttons, but checkboxes and radios need it too.
  const spaceKey = role !== 'button' &&
    role !== 'link' && {
      onKeyDown: (
        event: Parameters<NonNullable<PressableProps['onPress']>>[0] & { key: string },
      ) => {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        props.onPress?.(event);
      },
    };

  return (
    <Pressable
      {...props}
      {...spaceKey}
      role={role}
      disabled={disabled}
      style={[styles.clipped, disabled && styles.disabled, style]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[
                styles.shade,
                { backgroundColor: colors.pressed, opacity: pressed ? 1 : 0.6 },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  disabled: { opacity: 0.45 },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
