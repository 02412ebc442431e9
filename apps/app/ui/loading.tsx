import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Column } from './layout';
import { space } from './theme';

// Most local reads end sooner, and a spinner that flashes feels slower than none.
const SHOW_AFTER = 300;

export function Loading() {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column grow justify="center" style={{ padding: space.xxl }}>
      {shown && <ActivityIndicator size={32} aria-label={t('common.loading')} />}
    </Column>
  );
}
