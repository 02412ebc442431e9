import { mdiMessageTextOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useLocalQuery } from '@/data/use-local-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { Chat } from './chat';

export function TutorScreen() {
  const { t } = useTranslation();
  const { id, card, answer } = useLocalSearchParams<{
    id: string;
    card?: string;
    answer?: string;
  }>();
  const isGuest = useClient().userId === null;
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
          ) : (
            <EmptyState title={t('tutor.noDeck')} message={t('tutor.noDeckWhy')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
