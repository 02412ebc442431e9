import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export interface SheetProps {
  onClose: () => void;
}

interface Props extends SheetProps {
  title: string;
  intro?: string;
  submitLabel: string;
  action: { isPending: boolean; error: unknown };
  onSubmit: () => unknown;
  children: ReactNode;
}

export function FormSheet({
  title,
  intro,
  submitLabel,
  action,
  onSubmit,
  onClose,
  children,
}: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {intro ? <Text color="quiet">{intro}</Text> : null}
      {children}
      <ErrorNotice error={action.error} />
      <Button
        kind="primary"
        label={submitLabel}
        busy={action.isPending}
        onPress={() => onSubmit()}
      />
    </Sheet>
  );
}
