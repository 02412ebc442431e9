import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among two to four short options. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.surface, borderColor: colors.accent },
            ]}
          >
            <Text variant="label" color={chosen ? 'accent' : 'quiet'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
