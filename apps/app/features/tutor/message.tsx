import type { ChatMessage } from '@flashcard-quiz/client/tutor/tutor';
import { mdiFlagOutline } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Weave } from '@/ui/weave';

// Models write Markdown even when told not to. Only bold and bullets are read, so 2**3 stays.
const BOLD = /\B\*\*(?=\S)([^*\n]+)\*\*\B/;
const BULLET = /^( *)\* +/gm;

interface Props extends ChatMessage {
  /** Absent while the reply is still being written. */
  onReport?: (id: string) => void;
}

/** Always text: nothing in a reply becomes a link or loads a picture. */
export const Message = memo(function Message({ id, role, text, onReport }: Props) {
  const { t } = useTranslation();
  if (role === 'user') {
    return (
      <Panel tone="accent" style={styles.question}>
        <Text selectable>{text}</Text>
      </Panel>
    );
  }

  const runs = text.trimEnd().replace(BULLET, '$1• ').split(BOLD);
  return (
    <Panel gap="none" style={styles.reply}>
      <Row style={styles.byline}>
        <Weave size={18} />
        <Column grow>
          <Text variant="label" color="quiet">
            {t('tutor.byline')}
          </Text>
        </Column>
        {onReport && (
          <IconButton
            icon={mdiFlagOutline}
            label={t('tutor.report')}
            color="quiet"
            onPress={() => onReport(id)}
          />
        )}
      </Row>
      <Text selectable color={text ? 'ink' : 'quiet'} style={styles.replyText}>
        {text ? null : t('tutor.thinking')}
        {runs.map((run, index) =>
          index % 2 === 0 ? (
            run
          ) : (
            <Text key={index} variant="strong">
              {run}
            </Text>
          ),
        )}
      </Text>
    </Panel>
  );
});

// Plain objects: on the web a style sheet's padding would lose to the panel's own.
const styles = {
  question: { alignSelf: 'flex-end', maxWidth: '85%', paddingVertical: space.md },
  reply: { paddingTop: 0, paddingRight: 0 },
  byline: { minHeight: TOUCH_TARGET },
  replyText: { paddingEnd: space.lg },
} as const;
