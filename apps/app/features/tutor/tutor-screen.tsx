import { mdiMessageTextOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useLocalQuery } from '@/data/use-local-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { Chat } from './chat';

export function TutorScreen() {
  const { t } = useTranslation();
  const { id, card, answer } = useLocalSearchParams<{
    id: string;
    card?: string;
    answer?: string;
  }>();
  const { userId, sync } = useClient();
  const isGuest = userId === null;
  // The chat, or the deck itself, may have begun on another device a moment ago.
  const catchingUp = useQuery({
    queryKey: ['tutor', 'sync'],
    queryFn: () => sync.syncNow().then(() => null),
  }).isFetching;
  const deck = useLocalQuery(['tutor', 'deck', id], ['deck'], (client) => client.library.deck(id));

  if (deck.data && !isGuest) {
    return <Chat key={id} deck={deck.data} openedCardId={card} wrongAnswer={answer} />;
  }
  return (
    <Screen title={t('tutor.title')} parent={deck.data ? `/decks/${id}` : '/library'}>
      <Loaded query={deck}>
        {(found) =>
          found ? (
            <EmptyState
              icon={mdiMessageTextOutline}
              title={t('tutor.needsAccount')}
              message={t('tutor.needsAccountWhy')}
            >
              <Button
                kind="primary"
                label={t('plans.signIn')}
                onPress={() => router.push('/sign-in')}
              />
            </EmptyState>
          ) : catchingUp ? (
            <Loading />
          ) : (
            <EmptyState title={t('tutor.noDeck')} message={t('tutor.noDeckWhy')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
