import type { Question } from '@flashcard-quiz/client/tutor/tutor';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useClient } from '@/data/client';
import { useQuota } from '@/data/use-quota';

export type Asked = Omit<Question, 'deckId' | 'ids'>;

export type Turn = { question: Question } & (
  { state: 'asking' | 'answered'; reply: string } | { state: 'failed'; error: unknown }
);

/** The latest question and what became of it. A reply goes on if the student leaves the screen. */
export function useAsking(deckId: string) {
  const client = useClient();
  const { usesLeft, isUsedUp } = useQuota();
  const [turn, setTurn] = useState<Turn>();
  const [hasReplied, setHasReplied] = useState(false);
  const running = useRef<AbortController>(undefined);

  async function answer(question: Question, signal: AbortSignal, isRetry: boolean) {
    const show = (reply: string) => setTurn({ question, state: 'asking', reply });
    show('');
    // A retry may be of the question that spent the last use, whose reply is still due.
    if (!isRetry && (await isUsedUp('tutor'))) throw new ApiError('quota');
    return client.tutor.ask(question, { signal, onText: show });
  }

  /** Tells whether a reply came. */
  async function ask(asked: Asked): Promise<boolean> {
    if (running.current) return false;
    const { signal } = (running.current = new AbortController());
    const isRetry = turn?.state === 'failed' && turn.question.message === asked.message;
    const ids = isRetry ? turn.question.ids : { question: client.newId(), reply: client.newId() };
    const question = { ...asked, deckId, ids };
    try {
      const reply = await answer(question, signal, isRetry);
      setTurn(reply ? { question, state: 'answered', reply } : undefined);
      if (reply) setHasReplied(true);
      return reply !== '';
    } catch (error) {
      const needsPlan = error instanceof ApiError && error.code === 'quota';
      setTurn(needsPlan ? undefined : { question, state: 'failed', error });
      if (needsPlan) router.push('/paywall');
      return false;
    } finally {
      running.current = undefined;
      // If this fails, the last known count stays.
      client.plan.refresh().catch(() => {});
    }
  }

  return {
    turn,
    hasReplied,
    ask,
    stop: () => running.current?.abort(),
    usesLeft: usesLeft('tutor'),
  };
}
