import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/platform/toast';
import { Button } from './button';

export function CopyButton({ text, label }: { text: string; label: string }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);

  async function copy() {
    const worked = await setStringAsync(text).catch(() => false);
    setCopied(worked);
    if (!worked) showErrorToast(t('accounts.couldNotCopy'));
  }

  return (
    <Button
      icon={copied ? mdiCheck : mdiContentCopy}
      label={copied ? t('accounts.copied') : label}
      onPress={copy}
    />
  );
}
