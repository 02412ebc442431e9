import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/ui/layout';
import { useColors, useIsWide } from '@/ui/theme';
import { PlaceLink } from './place-link';
import { PLACES } from './places';

export function TabsLayout() {
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={() => !wide && <TabBar />}
    />
  );
}

function TabBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row
      gap="none"
      role="navigation"
      aria-label={t('shell.navigation')}
      style={{
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderColor: colors.rule,
        paddingBottom: bottom,
      }}
    >
      {PLACES.filter(({ tab }) => tab).map((place) => (
        <PlaceLink key={place.name} place={place} shape="tab" />
      ))}
    </Row>
  );
}
