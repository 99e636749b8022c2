import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { QueryList } from '@/components/lists/QueryList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchOwnQuizzes } from '@/services/quizzes';
import { useWithdrawQuizMutation } from '@/store/quizzesApi';

import { OwnQuizCard } from './OwnQuizCard';

export function MyQuizzesScreen(): ReactNode {
  const navigation = useNavigation();
  const source = useLiveQuery(watchOwnQuizzes, useAccount().id);
  const [withdrawQuiz, { isLoading }] = useWithdrawQuizMutation();
  const [withdrawnQuizId, setWithdrawnQuizId] = useState<string | null>(null);

  const confirmWithdrawal = (quizId: string): Promise<void> =>
    withdrawQuiz({ quizId })
      .unwrap()
      .then(() => setWithdrawnQuizId(null), showErrorToast);

  return (
    <Screen
      header={<StackHeader title="My quizzes" />}
      footer={<Button label="Write a quiz" icon="add" onPress={() => navigation.navigate('QuizEditor')} />}
    >
      <QueryList
        source={source}
        renderItem={(quiz) => <OwnQuizCard quiz={quiz} onWithdraw={() => setWithdrawnQuizId(quiz.id)} />}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'think',
          title: 'No quizzes yet',
          message: 'Write one, and a moderator will check it before kids can play.',
        }}
      />
      {withdrawnQuizId !== null && (
        <ConfirmSheet
          isVisible
          isDestructive
          title="Take this quiz down?"
          message="Nobody can play it until you send it again and a moderator approves it."
          confirmLabel="Yes, take it down"
          isLoading={isLoading}
          onConfirm={() => void confirmWithdrawal(withdrawnQuizId)}
          onCancel={() => setWithdrawnQuizId(null)}
        />
      )}
    </Screen>
  );
}
