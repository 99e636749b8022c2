import { useAccount } from '@/context/AccountContext';
import type { Quiz } from '@/domain/quizzes/quiz';
import type { ListSource } from '@/hooks/listSource';
import { useAppSelector } from '@/store';
import { useListFinishedQuizzesQuery, useListQuizzesQuery } from '@/store/quizzesApi';

const MAX_LIST_AGE_SECONDS = 600;

/** Returns the published quizzes, or the finished ones on the device while those cannot be loaded. */
export function useQuizzes({ skip = false } = {}): ListSource<Quiz> {
  const { hiddenUserIds } = useAccount();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const { data, error, refetch } = useListQuizzesQuery(undefined, {
    skip,
    refetchOnMountOrArgChange: MAX_LIST_AGE_SECONDS,
  });
  const { data: finishedQuizzes = [] } = useListFinishedQuizzesQuery();

  const hasFallback = (!isOnline || error !== undefined) && finishedQuizzes.length > 0;
  const quizzes = data ?? (hasFallback ? finishedQuizzes : undefined);
  return { data: quizzes?.filter(({ authorId }) => !hiddenUserIds.includes(authorId ?? '')), error, refetch };
}
