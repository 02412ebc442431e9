import { DELETION_WORD } from '@flashcard-quiz/core/api/routes/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseClient } from '@/data/open-client';
import { useSession } from '@/data/session';
import { useAction } from '@/data/use-action';
import { openServerPage } from '@/platform/open-server-page';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { SheetProps } from './form-sheet';

export function DeleteSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { session, setSession } = useSession();
  const [typed, setTyped] = useState('');
  const remove = useAction(
    async (client) => {
      await client.api.call('deleteAccount', { confirmation: DELETION_WORD });
      showToast(t('profile.deleted'));
      await eraseClient(client, session).finally(() => setSession(null));
    },
    { showsOwnError: true },
  );

  return (
    <Sheet title={t('profile.deleteAccount')} onClose={onClose}>
      <Text>{t('profile.deleteWarning')}</Text>
      <TextField
        label={t('profile.typeToConfirm', { word: DELETION_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <ErrorNotice error={remove.error} />
      <Column gap="sm">
        <Button
          kind="primary"
          tone="wrong"
          label={t('profile.deleteConfirm')}
          disabled={typed.trim() !== DELETION_WORD}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
        <Button
          kind="plain"
          role="link"
          label={t('profile.aboutDeletion')}
          onPress={() => openServerPage('/delete-account')}
        />
      </Column>
    </Sheet>
  );
}
