import type { Refusal } from '@flashcard-quiz/client/sync/refusals';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Heading, Text } from '@/ui/text';

const MOST_SHOWN = 20;

export function RefusedChanges() {
  const { t } = useTranslation();
  const { sync } = useClient();
  // The sidebar lies outside every screen, where useLocalQuery has no focus to follow.
  const { data: refusals = [] } = useQuery({
    queryKey: ['refusals'],
    queryFn: () => sync.refusals(),
    meta: { tables: ['refusal'] },
  });
  return (
    <Column>
      <Heading>{t('sync.refused')}</Heading>
      {refusals.slice(0, MOST_SHOWN).map((refusal) => (
        <RefusedChange key={refusal.id} refusal={refusal} />
      ))}
      {refusals.length > MOST_SHOWN && (
        <Text color="quiet">{t('sync.moreRefused', { count: refusals.length - MOST_SHOWN })}</Text>
      )}
    </Column>
  );
}

function RefusedChange({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  const lines = Object.values(refusal.text);
  const copy = useAction(() => setStringAsync(lines.join('\n')));
  const dismiss = useAction((client) => client.sync.dismissRefusal(refusal.id));
  return (
    <Panel gap="sm">
      <Text variant="caption" color="caution">
        {t(`sync.reason.${refusal.reason}`)}
      </Text>
      {lines.length === 0 && <Text color="quiet">{t('sync.noText')}</Text>}
      {lines.map((line, index) => (
        <Text key={index} variant={index === 0 ? 'strong' : 'body'} selectable>
          {line}
        </Text>
      ))}
      <Row justify="flex-end" wrap>
        {lines.length > 0 && (
          <Button
            kind="plain"
            label={t(copy.data ? 'sync.copied' : 'sync.copy')}
            onPress={() => copy.mutate()}
          />
        )}
        <Button kind="plain" label={t('sync.dismiss')} onPress={() => dismiss.mutate()} />
      </Row>
    </Panel>
  );
}
