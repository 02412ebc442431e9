import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: string;
  /** Given, the chip is a checkbox, or a radio with `role="radio"`. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: Props) {
  const colors = useColors();
  const color = selected ? 'onFill' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.accent : colors.sunken }]}>
        {icon && <Icon path={icon} color={color} size={18} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
