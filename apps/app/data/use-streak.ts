import { localDate } from '@flashcard-quiz/core/streak/local-date';
import { streakOf, type Streak } from '@flashcard-quiz/core/streak/streak';
import { SECOND } from '@flashcard-quiz/core/time';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from './client';
import { useLocalQuery } from './use-local-query';

// One timer set for midnight would miss it after sleep, or after a change of time zone.
const CHECK_DATE_EVERY = 5 * SECOND;

/** Undefined until the studied days are read. */
export function useStreak(): Streak | undefined {
  const { store } = useClient();
  const [today, setToday] = useState(() => localDate(store.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(localDate(store.now())), CHECK_DATE_EVERY);
    return () => clearInterval(timer);
  }, [store]);

  const { data: dates } = useLocalQuery(['studiedDates'], ['studyDay'], ({ library }) =>
    library.studiedDates(),
  );
  return useMemo(() => dates && streakOf(dates, today), [dates, today]);
}
