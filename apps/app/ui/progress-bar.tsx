import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 2, overflow: 'hidden', alignSelf: 'stretch' },
});
