import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors, type Colors, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary`: its main action. */
  kind?: 'primary' | 'secondary' | 'plain';
  tone?: Tone;
  icon?: string;
  busy?: boolean;
  /** Shares its row equally with the other buttons in it. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  tone = 'accent',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const content = kind === 'primary' ? 'onFill' : tone;
  const look = {
    primary: { backgroundColor: colors[tone] },
    secondary: { backgroundColor: colors.surface, borderColor: colors.rule },
    plain: { paddingHorizontal: space.md },
  }[kind];

  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, look, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon path={icon} color={content} size={20} />
      )}
      <Text variant="strong" color={content} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: string;
  /** Read aloud in place of the icon. */
  label: string;
  color?: keyof Colors;
}

export function IconButton({ icon, label, color = 'ink', style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon path={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flex: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
