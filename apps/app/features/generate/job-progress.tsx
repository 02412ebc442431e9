import type { DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

export function JobProgress({ draft, connected }: { draft: DeckDraft; connected: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stop = useAction(async ({ generation, plan }) => {
    await generation.stop(draft.id);
    plan.refresh().catch(() => {});
  });
  const made = draft.received;
  const asked = draft.request?.count ?? made;

  return (
    <Panel style={{ padding: space.md }}>
      <Row gap="md">
        <ActivityIndicator size={20} color={colors.accent} aria-hidden />
        <Column gap="none" grow role="status">
          <Text variant="strong">
            {made > 0 ? t('draft.making', { made, asked }) : t('generate.writingFirst')}
          </Text>
          <Text variant="caption" color={connected ? 'quiet' : 'caution'}>
            {t(connected ? 'generate.mayLeave' : 'draft.reconnecting')}
          </Text>
        </Column>
        <Button label={t('draft.stop')} busy={stop.isPending} onPress={() => stop.mutate()} />
      </Row>
      <ProgressBar value={made / asked} label={t('draft.progress')} />
    </Panel>
  );
}
