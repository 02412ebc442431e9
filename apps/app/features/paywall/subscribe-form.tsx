import type { Offer } from '@flashcard-quiz/client/billing/billing-provider';
import { LONGEST_TYPED_CODE } from '@flashcard-quiz/core/api/routes/billing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useOnline } from '@/data/use-online';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { billingOf } from './billing';

export function SubscribeForm({ offer, onSubscribed }: { offer: Offer; onSubscribed: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [code, setCode] = useState('');
  // A toast would lie under the sheet.
  const request = useAction(
    async (client, action: 'purchase' | 'restore') => {
      const billing = billingOf(client);
      const plan = await (action === 'purchase' ? billing.purchase(code) : billing.restore());
      if (plan.isSubscriber) onSubscribed();
      return plan;
    },
    { showsOwnError: true },
  );

  const { seller } = offer;
  const takesCode = offer.payment === 'code';
  const failure = request.error ? errorMessage(request.error) : undefined;
  const failedOnCode = takesCode && request.variables === 'purchase';
  const buttonFor = (action: 'purchase' | 'restore') => ({
    disabled: !online || request.isPending,
    busy: request.isPending && request.variables === action,
    onPress: () => request.mutate(action),
  });

  return (
    <Column>
      {offer.payment === 'trial' && <Notice message={t('plans.trial')} />}
      {takesCode && (
        <TextField
          label={t('plans.code')}
          placeholder="XXXX-XXXX-XXXX-XXXX"
          hint={seller ? t('plans.codeSeller', { seller }) : t('plans.codeAnySeller')}
          error={failedOnCode ? failure : undefined}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => request.mutate('purchase')}
          maxLength={LONGEST_TYPED_CODE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {failure && !failedOnCode && <Notice tone="wrong" message={failure} />}
      {request.data?.isSubscriber === false && <Notice message={t('plans.nothingToRestore')} />}
      <Column gap="xs">
        <Button kind="primary" label={t('plans.subscribe')} {...buttonFor('purchase')} />
        <Button kind="plain" label={t('plans.restore')} {...buttonFor('restore')} />
      </Column>
    </Column>
  );
}
