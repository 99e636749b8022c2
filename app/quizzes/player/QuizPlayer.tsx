import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { AttemptSubmission } from '@/domain/quizzes/commands';
import type { Quiz } from '@/domain/quizzes/quiz';

import { AttemptResult } from './AttemptResult';
import { QuizQuestions } from './QuizQuestions';

export function QuizPlayer({ quiz }: { quiz: Quiz }): ReactNode {
  const navigation = useNavigation();
  const [answers, setAnswers] = useState<number[]>([]);
  const [attempt, setAttempt] = useState<AttemptSubmission | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(answers.length > 0, ({ data }) => setExitAction(data.action));

  if (attempt) return <AttemptResult quiz={quiz} attempt={attempt} onRetake={() => setAttempt(null)} />;

  const finishAttempt = (): void => {
    setAttempt({ attemptId: createUuid(), quizId: quiz.id, answers, finishedAt: Date.now() });
    setAnswers([]);
  };

  return (
    <>
      <QuizQuestions
        definition={quiz.definition}
        answers={answers}
        onAnswersChange={setAnswers}
        onFinish={finishAttempt}
        onClose={() => navigation.goBack()}
      />
      {exitAction && (
        <ConfirmSheet
          isVisible
          title="Leave this quiz?"
          message="Your answers so far won’t be saved."
          confirmLabel="Leave"
          cancelLabel="Keep playing"
          onConfirm={() => {
            setExitAction(null);
            navigation.dispatch(exitAction);
          }}
          onCancel={() => setExitAction(null)}
        />
      )}
    </>
  );
}
