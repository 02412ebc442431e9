import type { QuizRequest } from '@flashcard-quiz/client/study/quiz-run';
import { QUESTION_TYPES, type QuestionType } from '@flashcard-quiz/core/quiz/question';
import { quizOptions } from '@flashcard-quiz/core/quiz/quiz-options';
import { mdiHistory } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useLocalQuery } from '@/data/use-local-query';
import { useKeys } from '@/platform/use-keys';
import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { Column, Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { NoCards } from '@/ui/no-cards';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Weave } from '@/ui/weave';
import { LengthStepper } from './length-stepper';

interface Props {
  deckId: string;
  title: string;
  onStart: (choice: Pick<QuizRequest, 'cards' | 'types' | 'length'>) => void;
  onResume: (sessionId: string) => void;
}

interface Preferences {
  types: readonly QuestionType[];
  length: number;
}

const PREFERENCES = 'quiz-setup';
const FIRST_TIME: Preferences = { types: QUESTION_TYPES, length: 10 };

export function Setup({ deckId, title, onStart, onResume }: Props) {
  const { t } = useTranslation();
  const deck = useLocalQuery(['quiz-cards', deckId], ['card'], async ({ study }) => {
    const cards = await study.quizCards(deckId);
    // In a function, so that the query cache does not compare 50,000 cards with the last read.
    return { cards: () => cards, count: cards.length, options: quizOptions(cards) };
  });
  const unfinished = useLocalQuery(
    ['unfinished', deckId],
    ['studySession', 'review'],
    ({ study }) => study.unfinished({ limit: 1, of: { deckId, mode: 'quiz' } }),
  ).data?.[0];
  const remembered = useLocalQuery([PREFERENCES], ['local'], async ({ drafts }) => {
    return (await drafts.read<Preferences>(PREFERENCES)) ?? FIRST_TIME;
  });
  const remember = useAction(({ drafts }, next: Preferences) => drafts.save(PREFERENCES, next));
  const [changed, setChanged] = useState<Preferences>();
  const wanted = changed ?? remembered.data ?? FIRST_TIME;

  const options = deck.data?.options;
  const available = QUESTION_TYPES.filter((type) => options?.types[type].available);
  const chosen = available.filter((type) => wanted.types.includes(type));
  // A choice remembered from another deck may leave this one with nothing to ask.
  const types = chosen.length > 0 || changed ? chosen : available;
  const ticked = [...new Set([...wanted.types, ...types])];
  const length = Math.max(
    options?.minLength ?? 0,
    Math.min(wanted.length, options?.maxLength ?? 0),
  );

  const start = () => {
    if (!deck.data || types.length === 0) return;
    if (changed) remember.mutate(changed);
    onStart({ cards: deck.data.cards(), types, length });
  };
  const toggle = (type: QuestionType, isOn: boolean) => {
    const others = ticked.filter((other) => other !== type);
    setChanged({ ...wanted, types: isOn ? [...others, type] : others });
  };
  useKeys({ enter: start });

  return (
    <Screen
      title={t('quiz.title')}
      parent={`/decks/${deckId}`}
      footer={
        length > 0 && (
          <Button
            kind="primary"
            label={t('quiz.start')}
            disabled={types.length === 0}
            onPress={start}
          />
        )
      }
    >
      <Loaded query={deck}>
        {({ count, options: limits }) =>
          count === 0 ? (
            <NoCards deckId={deckId} />
          ) : (
            <>
              <Row gap="md">
                <Weave seed={deckId} />
                <Column gap="none" grow>
                  <Text variant="strong" numberOfLines={2}>
                    {title}
                  </Text>
                  <Text variant="caption" color="quiet">
                    {t('common.cards', { count })}
                  </Text>
                </Column>
              </Row>
              {unfinished && (
                <Notice
                  tone="accent"
                  icon={mdiHistory}
                  message={t('quiz.unfinished', {
                    done: unfinished.done,
                    total: unfinished.done + unfinished.left,
                  })}
                >
                  <Button label={t('quiz.resume')} onPress={() => onResume(unfinished.id)} />
                </Notice>
              )}
              <Section title={t('quiz.types')}>
                {QUESTION_TYPES.map((type) => {
                  const offer = limits.types[type];
                  return (
                    <CheckRow
                      key={type}
                      label={t(`quiz.${type}`)}
                      detail={
                        offer.available
                          ? t(`quiz.${type}Detail`)
                          : t(`quiz.${offer.reason}`, { needed: offer.needed, cards: count })
                      }
                      checked={types.includes(type)}
                      disabled={!offer.available}
                      onChange={(isOn) => toggle(type, isOn)}
                    />
                  );
                })}
                {types.length === 0 && (
                  <Text color="wrong" role="alert">
                    {t('quiz.chooseType')}
                  </Text>
                )}
              </Section>
              <Section title={t('quiz.length')}>
                <LengthStepper
                  length={length}
                  min={limits.minLength}
                  max={limits.maxLength}
                  detail={t(length === count ? 'quiz.wholeDeck' : 'quiz.hardMoreOften')}
                  onChange={(next) => setChanged({ types: ticked, length: next })}
                />
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
