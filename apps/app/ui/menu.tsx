import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  icon: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {items.map(({ label, icon, destructive, disabled, onPress }, index) => (
          <Touchable
            key={index}
            disabled={disabled}
            style={styles.item}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon path={icon} color={destructive ? 'wrong' : 'quiet'} />
            <Text color={destructive ? 'wrong' : 'ink'}>{label}</Text>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
