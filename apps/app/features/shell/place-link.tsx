import { Link, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { PLACES, type Place } from './places';

export function PlaceLink({ place, shape }: { place: Place; shape: 'tab' | 'row' }) {
  const { t } = useTranslation();
  const colors = useColors();
  const path = usePathname();
  const here = path === place.href || (place.name === 'library' && path.startsWith('/decks/'));
  const color = here ? 'accent' : 'quiet';
  const highlight = here && shape === 'row' && { backgroundColor: colors.accentWash };

  return (
    // From the sidebar, a tab is reached by closing whatever was opened on top of the tabs.
    <Link href={place.href} dismissTo={place.tab && !isTabPath(path)} asChild>
      <Touchable
        role="link"
        aria-current={here ? 'page' : undefined}
        style={StyleSheet.flatten([styles[shape], highlight])}
      >
        <Icon path={here ? place.activeIcon : place.icon} color={color} />
        <Text variant={shape === 'tab' ? 'label' : 'strong'} color={color}>
          {t(`shell.${place.name}`)}
        </Text>
      </Touchable>
    </Link>
  );
}

const isTabPath = (path: string) => PLACES.some(({ href, tab }) => tab && href === path);

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
