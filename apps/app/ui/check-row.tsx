import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon
      path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
      color={checked ? 'accent' : 'outline'}
    />
  );
}

export function CheckRow({ label, detail, checked, disabled, onChange }: Props) {
  return (
    // A disabled row is not dimmed as a whole: its detail says why it is off and must stay readable.
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Column style={disabled && styles.dimmed}>
        <CheckMark checked={checked} />
      </Column>
      <Column gap="none" grow>
        <Text variant="strong" color={disabled ? 'quiet' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    opacity: 1,
  },
  dimmed: { opacity: 0.35 },
});
