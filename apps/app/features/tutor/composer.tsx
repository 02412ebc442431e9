import { tutorMessageText } from '@flashcard-quiz/core/api/routes/tutor';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiSend, mdiStopCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/text-field';

const MOST_LINES = 4;
const CHARS_PER_LINE = 34;

interface Props {
  text: string;
  onType: (text: string) => void;
  /** Absent while nothing can be sent. Typing goes on. */
  onSend?: (message: string) => void;
  /** Given while a reply is on its way. */
  onStop?: () => void;
}

export function Composer({ text, onType, onSend, onStop }: Props) {
  const { t } = useTranslation();
  const message = tutorMessageText.safeParse(text).data;
  const send = message && onSend ? () => onSend(message) : undefined;
  const counts = { length: text.trim().length, limit: LIMITS.tutorMessage };
  // A browser's text area does not grow by itself.
  const lines = text.split('\n').length + Math.floor(text.length / CHARS_PER_LINE);

  /** Only a browser reports Shift. On a phone, Enter stays a line break. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey !== false || key.isComposing) return;
    event.preventDefault();
    send?.();
  }

  return (
    <TextField
      label={t('tutor.message')}
      hideLabel
      placeholder={t('tutor.placeholder')}
      multiline
      numberOfLines={Math.min(MOST_LINES, lines)}
      value={text}
      onChangeText={onType}
      onKeyPress={sendOnEnter}
      error={counts.length > counts.limit ? t('fieldErrors.tooLong', counts) : undefined}
      trailing={
        <IconButton
          icon={onStop ? mdiStopCircleOutline : mdiSend}
          label={t(onStop ? 'tutor.stop' : 'tutor.send')}
          color="accent"
          disabled={!onStop && !send}
          onPress={onStop ?? send}
          style={{ alignSelf: 'flex-end' }}
        />
      }
    />
  );
}
