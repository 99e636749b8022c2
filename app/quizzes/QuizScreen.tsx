import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useQuizzes } from '@/components/catalogue/useQuizzes';
import { ErrorState } from '@/components/errors';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { getErrorCode } from '@/domain/errors';
import type { Quiz } from '@/domain/quizzes/quiz';
import { useGetQuizQuery } from '@/store/quizzesApi';

import { QuizHeader } from './player/QuizHeader';
import { QuizPlayer } from './player/QuizPlayer';
import { QuizPreview } from './player/QuizPreview';

export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactNode {
  const { quizId } = route.params;
  const navigation = useNavigation();
  const { role, hiddenUserIds } = useAccount();
  const { currentData, error: loadError, refetch } = useGetQuizQuery(quizId);
  // The listed copy opens at once, and offline, unless the server says that the quiz is gone.
  const listedQuiz = useQuizzes().data?.find(({ id }) => id === quizId);
  // The first copy is kept, so that a refetch cannot change the questions in mid-quiz.
  const [openedQuiz, setOpenedQuiz] = useState<Quiz>();
  const loadedQuiz = currentData ?? listedQuiz;
  if (loadedQuiz && openedQuiz?.id !== quizId) setOpenedQuiz(loadedQuiz);

  const error = hiddenUserIds.includes(openedQuiz?.authorId ?? '') ? { code: 'notFound' } : loadError;
  const quiz = getErrorCode(error) === 'notFound' ? undefined : openedQuiz;
  const closeScreen = (): void => navigation.goBack();

  if (quiz?.state === 'published' && role !== 'moderator') return <QuizPlayer key={quiz.id} quiz={quiz} />;
  // Only its author and moderators can read a quiz in another state, and a moderator saves no attempt.
  if (quiz) return <QuizPreview key={quiz.id} definition={quiz.definition} onClose={closeScreen} />;
  return (
    <ScrollScreen background="secondary" header={<QuizHeader onClose={closeScreen} />}>
      {error ? (
        <Card style={styles.error}>
          <ErrorState error={error} onRetry={refetch} />
        </Card>
      ) : (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="100%" height={170} borderRadius={RADIUS.sheet} />
          {[0, 1, 2, 3].map((index) => (
            <SkeletonBlock
              key={index}
              flexGrow={1}
              flexBasis="40%"
              height={140}
              borderRadius={RADIUS.control}
            />
          ))}
        </Skeleton>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  error: { marginVertical: 'auto' },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.xxl },
});
