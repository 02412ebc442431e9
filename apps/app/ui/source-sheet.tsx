import { useTranslation } from 'react-i18next';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { space, useColors } from './theme';

interface Props {
  quote: string;
  /** The page of a PDF or the slide of a presentation. Pasted notes have none. */
  page?: number | null;
  onClose: () => void;
}

/** The words that a card was made from. */
export function SourceSheet({ quote, page, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Sheet title={t('source.title')} onClose={onClose}>
      <Column
        gap="xs"
        style={{ borderStartWidth: 3, borderColor: colors.accent, paddingStart: space.md }}
      >
        {page ? (
          <Text variant="label" color="accent">
            {t('source.page', { page })}
          </Text>
        ) : null}
        <Text selectable>{quote}</Text>
      </Column>
    </Sheet>
  );
}
