import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { buildQuizEntry } from '@/components/catalogue/entries';
import type { Quiz } from '@/domain/quizzes/quiz';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchAllQuizzes } from '@/services/staffContent';
import { useWithdrawQuizMutation } from '@/store/quizzesApi';
import { useRepublishQuizMutation } from '@/store/staffContentApi';

import { ContentList } from './ContentList';
import { ContentSheet } from './ContentSheet';

function getNote({ author, state }: Quiz): string {
  if (!author) return 'A withdrawn quiz is hidden from children until you publish it again.';
  if (state === 'pending') return `${author.username} wrote this quiz. Approve or reject it in Review.`;
  if (state === 'published') return `If you withdraw it, ${author.username} has to send it for review again.`;
  return `It returns once ${author.username} sends it again and a moderator approves it.`;
}

function QuizSheet({ quiz, onClose }: { quiz: Quiz; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const [withdrawQuiz] = useWithdrawQuizMutation();
  const [republishQuiz] = useRepublishQuizMutation();
  const { id: quizId, state, definition } = quiz;
  const isStaffQuiz = quiz.author === null;
  const withdrawal = { type: 'withdraw', sendRequest: () => withdrawQuiz({ quizId }).unwrap() } as const;
  const republishing = { type: 'republish', sendRequest: () => republishQuiz({ quizId }).unwrap() } as const;
  const unpublishedChange = isStaffQuiz ? republishing : undefined;

  return (
    <ContentSheet
      entry={{ title: definition.title, state }}
      note={getNote(quiz)}
      stateChange={state === 'published' ? withdrawal : unpublishedChange}
      onPreview={() => navigation.navigate('Quiz', { quizId })}
      onEdit={isStaffQuiz ? () => navigation.navigate('QuizEditor', { quizId }) : undefined}
      onClose={onClose}
    />
  );
}

export function QuizList(): ReactNode {
  const source = useLiveQuery(watchAllQuizzes);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedQuiz = source.data?.find(({ id }) => id === selectedId);
  const entries = source.data?.map((quiz) => ({ ...buildQuizEntry(quiz), state: quiz.state }));

  return (
    <>
      <ContentList
        source={{ ...source, data: entries }}
        pluralNoun="quizzes"
        emptyMessage="Tap New quiz to write the first one."
        onSelect={setSelectedId}
      />
      {selectedQuiz && <QuizSheet quiz={selectedQuiz} onClose={() => setSelectedId(null)} />}
    </>
  );
}
