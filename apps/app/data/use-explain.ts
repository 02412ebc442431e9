import { mdiLightbulbOnOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from './session';
import { useOnline } from './use-online';

/** The props of an "Explain this" button, or null without an account, which has no tutor. */
export function useExplain(deckId: string, cardId: string, wrongAnswer?: string) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!useSession().session?.user) return null;

  const params = { id: deckId, card: cardId, ...(wrongAnswer && { answer: wrongAnswer }) };
  return {
    label: t(online ? 'study.explain' : 'study.explainOffline'),
    icon: mdiLightbulbOnOutline,
    disabled: !online,
    onPress: () => router.push({ pathname: '/decks/[id]/tutor', params }),
  };
}
