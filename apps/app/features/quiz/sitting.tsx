import { nextQuestion, type QuizRun } from '@flashcard-quiz/client/study/quiz-run';
import type { Question } from '@flashcard-quiz/core/quiz/question';
import { reportUnsaved, useRun } from '@/data/use-run';
import { RunProgress } from '@/ui/run-progress';
import { QuestionPage } from './question-page';
import { Results } from './results';

interface Props {
  run: QuizRun;
  title: string;
  onRetry: (questions: Question[]) => void;
  onNewQuiz: () => void;
}

export function Sitting({ run, ...props }: Props) {
  const state = useRun(run);
  const { questions, answers, feedback } = state;
  const { deckId } = run.session;
  const question = feedback?.question ?? nextQuestion(state);
  if (!question) return <Results {...props} {...state} deckId={deckId} />;

  const done = questions.filter(({ cardId }) => answers.has(cardId)).length;
  return (
    <QuestionPage
      key={question.cardId}
      {...{ deckId, question, feedback }}
      title={props.title}
      progress={
        <RunProgress place={feedback ? done : done + 1} done={done} total={questions.length} />
      }
      onAnswer={(answer) => reportUnsaved(run.answer(answer))}
      onClaim={() => reportUnsaved(run.claim())}
      onContinue={() => run.continue()}
    />
  );
}
