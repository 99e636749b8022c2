import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { useGetQuizQuery } from '@/store/quizzesApi';

import { QuizEditor } from './editor/QuizEditor';

/** For creators and moderators. */
export function QuizEditorScreen({ route }: ScreenProps<'QuizEditor'>): ReactNode {
  const quizId = route.params?.quizId;
  const { currentData: quiz, error, refetch } = useGetQuizQuery(quizId ?? skipToken);

  if (quizId === undefined || quiz) return <QuizEditor key={quizId} quiz={quiz} />;
  return (
    <ScrollScreen header={<StackHeader title="Edit quiz" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton />}
    </ScrollScreen>
  );
}
