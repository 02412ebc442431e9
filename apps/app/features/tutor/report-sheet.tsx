import { REPORT_REASONS, type ReportReason } from '@flashcard-quiz/core/api/routes/tutor';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { errorMessage } from '@/i18n/error-message';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function ReportSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const report = useAction(
    async (client, reason: ReportReason) => {
      await client.tutor.report(messageId, reason);
      onClose();
      showToast(t('tutor.reported'));
    },
    { showsOwnError: true },
  );

  return (
    <Sheet title={t('tutor.report')} onClose={onClose}>
      <Text color="quiet">{t('tutor.reportNote')}</Text>
      {report.error && <Notice tone="wrong" message={errorMessage(report.error)} />}
      <Column gap="sm">
        {REPORT_REASONS.map((reason) => (
          <Button
            key={reason}
            label={t(`tutor.reasons.${reason}`)}
            busy={report.isPending && report.variables === reason}
            onPress={() => report.mutate(reason)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
