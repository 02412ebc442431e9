import { useTranslation } from 'react-i18next';
import { useDecks } from '@/data/use-library';
import { useOnline } from '@/data/use-online';
import { CreateButtons } from '@/ui/create-buttons';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { AiUses } from './ai-uses';
import { Drafts } from './drafts';
import { ContinueStudying } from './continue-studying';
import { RecentDecks } from './recent-decks';
import { StreakPanel } from './streak-panel';
import { StudyToday } from './study-today';

export function HomeScreen() {
  const { t } = useTranslation();
  const decks = useDecks();
  const online = useOnline();
  // A laptop has these buttons in its sidebar.
  const createBelow = !useIsWide() && Boolean(decks.data?.length);

  return (
    <Screen
      title={t('home.title')}
      footer={createBelow && <CreateButtons compact online={online} />}
    >
      <StreakPanel />
      <AiUses />
      <Drafts />
      <Loaded query={decks}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState title={t('home.welcome')} message={t('home.welcomeMessage')}>
              <CreateButtons online={online} />
            </EmptyState>
          ) : (
            <>
              <ContinueStudying />
              <StudyToday decks={list} />
              <RecentDecks decks={list} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
