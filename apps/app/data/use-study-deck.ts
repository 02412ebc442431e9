import { useLocalSearchParams } from 'expo-router';
import { useLocalQuery } from './use-local-query';

/** The address's deck. It does not follow cards, so that a rating reads nothing again. */
export function useStudyDeck() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['study-deck', id], ['deck'], (client) => client.library.deck(id));
  return { id, query };
}
