import type { ChatMessage } from '@flashcard-quiz/client/tutor/tutor';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useLocalQuery } from '@/data/use-local-query';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { pageColumn } from '@/ui/screen';
import { space } from '@/ui/theme';
import { Message } from './message';
import { ReportSheet } from './report-sheet';
import type { Turn } from './use-asking';

const PAGE = 40;
const NEAR_END = 40;

interface Props {
  deckId: string;
  turn?: Turn;
  empty: ReactNode;
  /** Shown after the last message. */
  children: ReactNode;
}

/** The turn stands in for its two messages until the device has them, under the same ids. */
function withTurn(saved: ChatMessage[], turn?: Turn): ChatMessage[] {
  if (!turn || turn.state === 'failed') return saved;
  const { ids, message } = turn.question;
  if (saved.some(({ id }) => id === ids.reply)) return saved;
  return [
    ...saved,
    { id: ids.question, role: 'user', text: message },
    { id: ids.reply, role: 'assistant', text: turn.reply },
  ];
}

export function Conversation({ deckId, turn, empty, children }: Props) {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  const [reportedId, setReportedId] = useState<string>();
  const history = useLocalQuery(
    ['tutor', 'messages', deckId, count],
    ['tutorMessage'],
    (client) => client.tutor.messages(deckId, count),
    { keepPrevious: true },
  );
  const streamingId = turn?.state === 'asking' ? turn.question.ids.reply : undefined;
  const following = useFollowingEnd(streamingId);

  return (
    <ScrollView
      {...following}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageColumn, styles.content]}
    >
      <Loaded query={history}>
        {(saved) => {
          const messages = withTurn(saved, turn);
          return (
            <>
              {saved.length === count && (
                <Button
                  kind="plain"
                  label={t('tutor.earlier')}
                  onPress={() => setCount(count + PAGE)}
                />
              )}
              {messages.length === 0 && empty}
              <Column
                role="log"
                aria-label={t('tutor.conversation')}
                aria-live="polite"
                aria-busy={Boolean(streamingId)}
              >
                {messages.map((message) => (
                  <Message
                    key={message.id}
                    {...message}
                    onReport={message.id === streamingId ? undefined : setReportedId}
                  />
                ))}
              </Column>
            </>
          );
        }}
      </Loaded>
      {children}
      {reportedId && (
        <ReportSheet messageId={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </ScrollView>
  );
}

/** Keeps the newest text in view, unless the student has scrolled up since the last question. */
function useFollowingEnd(replyId: string | undefined) {
  const ref = useRef<ScrollView>(null);
  const position = useRef({ follows: true, offset: 0 });
  useEffect(() => {
    if (replyId) position.current.follows = true;
  }, [replyId]);

  function follow() {
    if (position.current.follows) ref.current?.scrollToEnd({ animated: false });
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
    const { follows, offset } = position.current;
    position.current = {
      follows: isAtEnd || (follows && contentOffset.y >= offset),
      offset: contentOffset.y,
    };
  };

  return { ref, onScroll, scrollEventThrottle: 16, onContentSizeChange: follow, onLayout: follow };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md, paddingTop: space.xs },
});
