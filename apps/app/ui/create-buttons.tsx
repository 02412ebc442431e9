import { mdiCreationOutline, mdiLightningBoltOutline, mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { space } from './theme';

interface Props {
  online: boolean;
  /** The folder that a new deck starts in. */
  folderId?: string;
  /** Side by side, for a screen's footer. */
  compact?: boolean;
}

/** The two ways to make a deck. */
export function CreateButtons({ online, folderId, compact }: Props) {
  const { t } = useTranslation();
  const Group = compact ? Row : Column;
  const style = compact && { flexGrow: 1, paddingHorizontal: space.md };
  return (
    <Column gap="xs">
      <Group gap="sm">
        <Button
          kind="primary"
          icon={mdiPlus}
          label={t('shell.newDeck')}
          style={style}
          onPress={() =>
            router.push({ pathname: '/decks/new', params: folderId ? { folderId } : {} })
          }
        />
        <Button
          icon={mdiCreationOutline}
          label={t('shell.makeWithAi')}
          disabled={!online}
          style={style}
          onPress={() => router.push('/generate')}
        />
      </Group>
      {!online && (
        <Button
          kind="plain"
          icon={mdiLightningBoltOutline}
          label={t('generate.quick.fromNotes')}
          onPress={() => router.push('/generate')}
        />
      )}
      {!online && (
        <Text variant="caption" color="quiet" centered>
          {t('library.offlineForAi')}
        </Text>
      )}
    </Column>
  );
}
