import type { Offer } from '@flashcard-quiz/client/billing/billing-provider';
import { mdiCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

const BENEFITS = ['unlimitedDecks', 'unlimitedTutor', 'noRenewal'] as const;

export function OfferPanel({ offer: { name, price, days } }: { offer: Offer }) {
  const { t } = useTranslation();
  return (
    <Panel tone="accent" gap="sm">
      <Column gap="none">
        <Text variant="strong" color="accent">
          {name}
        </Text>
        <Row wrap align="baseline">
          <Text variant="display">{price}</Text>
          <Text>{t('plans.period', { days })}</Text>
        </Row>
      </Column>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon path={mdiCheck} color="accent" size={20} />
          <Text>{t(`plans.${benefit}`)}</Text>
        </Row>
      ))}
    </Panel>
  );
}
