import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/ui/check-row';

interface Props {
  signIn: { sharedComputer: boolean; setSharedComputer?: (shared: boolean) => void };
}

export function SharedComputerChoice({ signIn: { sharedComputer, setSharedComputer } }: Props) {
  const { t } = useTranslation();
  if (!setSharedComputer) return null;
  return (
    <CheckRow
      label={t('accounts.sharedComputer')}
      detail={t('accounts.sharedComputerDetail')}
      checked={sharedComputer}
      onChange={setSharedComputer}
    />
  );
}
