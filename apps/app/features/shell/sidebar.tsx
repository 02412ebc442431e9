import { mdiCreationOutline, mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/data/use-online';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { StatusSlot } from '@/ui/status-slot';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Weave } from '@/ui/weave';
import { PlaceLink } from './place-link';
import { PLACES } from './places';

export function Sidebar() {
  const { t } = useTranslation();
  const colors = useColors();
  const online = useOnline();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderColor: colors.rule, paddingTop: top },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md" style={styles.brand}>
          <Weave size={36} />
          <Text variant="heading">{t('common.appName')}</Text>
        </Row>
        <Column gap="xs">
          {PLACES.map((place) => (
            <PlaceLink key={place.name} place={place} shape="row" />
          ))}
        </Column>
        <Column gap="sm" style={styles.create}>
          <Button
            icon={mdiPlus}
            label={t('shell.newDeck')}
            onPress={() => router.navigate('/decks/new')}
          />
          <Button
            icon={mdiCreationOutline}
            label={t('shell.makeWithAi')}
            disabled={!online}
            onPress={() => router.navigate('/generate')}
          />
        </Column>
        {use(StatusSlot)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 248, borderRightWidth: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
  brand: { minHeight: 64, paddingHorizontal: space.sm, marginBottom: -space.md },
  create: { flexGrow: 1 },
});
