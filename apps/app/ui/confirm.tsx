import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function Confirm({ title, message, confirmLabel, destructive, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Row>
        <Button grow label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          kind="primary"
          tone={destructive ? 'wrong' : 'accent'}
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </Row>
    </Sheet>
  );
}
