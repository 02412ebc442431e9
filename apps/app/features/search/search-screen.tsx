import type { Client } from '@flashcard-quiz/client/create-client';
import { searchWords } from '@flashcard-quiz/client/library/search';
import { mdiCardsOutline, mdiClose, mdiMagnify } from '@mdi/js';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardActions } from '@/data/use-library';
import { useLocalQuery } from '@/data/use-local-query';
import { Button, IconButton } from '@/ui/button';
import { CardRow } from '@/ui/card-row';
import { CardSheet } from '@/ui/card-sheet';
import { DeckRow } from '@/ui/deck-row';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Loaded } from '@/ui/loaded';
import { PageList } from '@/ui/page-list';
import { pageColumn, Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { Matches } from './matches';

const CARDS_AT_A_TIME = 50;
const PAUSE_IN_TYPING = 150;

type FoundCard = Awaited<ReturnType<Client['library']['search']>>['cards'][number];

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  // The words are in the address, so that a reload or Back finds them again.
  const sought = String(useLocalSearchParams().q ?? '');
  const [typed, setTyped] = useState(sought);
  useEffect(() => {
    if (typed === sought) return;
    const timer = setTimeout(() => navigation.setParams({ q: typed }), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [typed, sought, navigation]);

  return (
    <Screen title={t('shell.search')} parent="/library" scrolls={false}>
      <View style={pageColumn}>
        <TextField
          label={t('search.label')}
          placeholder={t('search.label')}
          hideLabel
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          leading={<Icon path={mdiMagnify} color="quiet" />}
          trailing={
            typed !== '' && (
              <IconButton icon={mdiClose} label={t('search.clear')} onPress={() => setTyped('')} />
            )
          }
        />
      </View>
      {searchWords(sought).length > 0 ? (
        <Results text={sought} />
      ) : (
        <EmptyState
          icon={mdiMagnify}
          title={t('search.prompt')}
          message={t('search.promptMessage')}
        />
      )}
    </Screen>
  );
}

function Results({ text }: { text: string }) {
  const { t } = useTranslation();
  const actionsOn = useCardActions();
  const [opened, setOpened] = useState<FoundCard>();
  const [asked, setAsked] = useState({ text, limit: CARDS_AT_A_TIME });
  const limit = asked.text === text ? asked.limit : CARDS_AT_A_TIME;
  const query = useLocalQuery(
    ['library', 'search', text, limit],
    ['deck', 'card'],
    async ({ library }) => ({ text, ...(await library.search(text, limit)) }),
    { keepPrevious: true },
  );
  const close = () => setOpened(undefined);

  return (
    <>
      <Loaded query={query}>
        {({ text: found, decks, cards }) => (
          <PageList
            key={found}
            data={[
              ...(decks.length > 0 ? [t('search.decks'), ...decks] : []),
              ...(cards.length > 0 ? [t('cards.title'), ...cards] : []),
            ]}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            onEndReached={() => cards.length === limit && setAsked({ text, limit: limit * 2 })}
            empty={
              <EmptyState
                icon={mdiMagnify}
                title={t('search.nothing')}
                message={t('search.nothingMessage')}
              />
            }
            row={(item) => {
              if (typeof item === 'string')
                return <Heading style={{ marginTop: space.lg }}>{item}</Heading>;
              if ('counts' in item)
                return <DeckRow deck={item} onPress={() => router.push(`/decks/${item.id}`)} />;
              return (
                <CardRow
                  front={<Matches text={item.front} sought={found} />}
                  back={<Matches text={item.back} sought={found} />}
                  onPress={() => setOpened(item)}
                >
                  <Text variant="caption" color="quiet" numberOfLines={1}>
                    {item.deckTitle}
                  </Text>
                </CardRow>
              );
            }}
          />
        )}
      </Loaded>
      {opened && (
        <CardSheet card={opened} {...actionsOn(opened.id)} onClose={close}>
          <Button
            kind="plain"
            icon={mdiCardsOutline}
            label={t('search.openDeck')}
            onPress={() => {
              close();
              router.push(`/decks/${opened.deckId}`);
            }}
          />
        </CardSheet>
      )}
    </>
  );
}
