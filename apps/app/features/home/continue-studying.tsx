import { mdiClose } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '@/data/use-action';
import { useLocalQuery } from '@/data/use-local-query';
import { IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/section';
import { space } from '@/ui/theme';
import { Weave } from '@/ui/weave';

const OFFERED = 2;
const SCREENS = { flashcard: 'flashcards', quiz: 'quiz' };

export function ContinueStudying() {
  const { t } = useTranslation();
  const { data: sessions } = useLocalQuery(
    ['unfinished'],
    ['studySession', 'card', 'deck'],
    (client) => client.study.unfinished({ limit: OFFERED }),
  );
  const dismiss = useAction((client, id: string) => client.study.dismiss(id));
  if (!sessions?.length) return null;

  return (
    <Section title={t('study.continueTitle')}>
      {sessions.map(({ id, deckId, mode, title, done, left }) => (
        <ListRow
          key={id}
          leading={<Weave seed={deckId} />}
          title={title}
          detail={t(`study.unfinished_${mode}`, { done, total: done + left })}
          onPress={() => router.push(`/decks/${deckId}/${SCREENS[mode]}?session=${id}`)}
          trailing={
            <IconButton
              icon={mdiClose}
              color="quiet"
              label={t('study.dismiss', { title })}
              onPress={() => dismiss.mutate(id)}
            />
          }
        >
          <View aria-hidden style={{ paddingTop: space.xs }}>
            <ProgressBar value={done / (done + left)} label={t('study.progress')} />
          </View>
        </ListRow>
      ))}
    </Section>
  );
}
