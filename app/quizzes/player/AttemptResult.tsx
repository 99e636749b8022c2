import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { ErrorNote, showErrorToast } from '@/components/errors';
import { FeatureNotice } from '@/components/FeatureNotice';
import { Button } from '@/components/ui/Button';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toast';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { getErrorCode, isTransientError } from '@/domain/errors';
import type { AttemptSubmission } from '@/domain/quizzes/commands';
import type { Quiz } from '@/domain/quizzes/quiz';
import { useSafetyReminder } from '@/hooks/useSafetyReminder';
import { useListQuizAttemptsQuery, useShareQuizResultMutation } from '@/store/quizzesApi';
import { useFinishQuizMutation } from '@/store/resultsApi';

import { QuizResult } from './QuizResult';

interface AttemptResultProps {
  quiz: Quiz;
  attempt: AttemptSubmission;
  onRetake: () => void;
}

/** Saves the attempt, shows its result, and offers to share it. */
export function AttemptResult({ quiz, attempt, onRetake }: AttemptResultProps): ReactNode {
  const navigation = useNavigation();
  const canShare = getFeatureDenial(useAccount(), 'posting') === null;
  const [finishQuiz, saving] = useFinishQuizMutation();
  const [shareQuizResult, sharing] = useShareQuizResultMutation();
  const { runAfterReminder, reminderSheet } = useSafetyReminder('post');
  useEffect(() => void finishQuiz({ quiz, attempt }), [finishQuiz, quiz, attempt]);

  // A queued attempt is sent in the background, which reloads the attempts.
  const { data: sentAttempts } = useListQuizAttemptsQuery(undefined, { skip: saving.data !== false });

  const shareResult = (): Promise<void> =>
    shareQuizResult(attempt)
      .unwrap()
      .then(
        () => showToast({ kind: 'success', title: 'Shared!', message: 'Your result is in the feed.' }),
        showErrorToast,
      );

  const sharedPost = sharing.data;
  const isSentLater = !!sharedPost || sentAttempts?.some(({ id }) => id === attempt.attemptId);
  const actions = (
    <>
      {canShare && !sharedPost && (
        <Button
          label="Share my result"
          icon="paper-plane"
          isLoading={sharing.isLoading}
          onPress={() => runAfterReminder(shareResult)}
        />
      )}
      {sharedPost && (
        <Button
          label="See my post"
          icon="checkmark"
          onPress={() => navigation.navigate('PostDetail', sharedPost)}
        />
      )}
      <Button label="Play again" icon="refresh" tone="neutral" onPress={onRetake} />
    </>
  );

  return (
    <QuizResult
      definition={quiz.definition}
      answers={attempt.answers}
      actions={actions}
      onClose={() => navigation.goBack()}
    >
      {saving.isError ? (
        <>
          <ErrorNote error={saving.error} />
          {isTransientError(getErrorCode(saving.error)) && (
            <TextButton
              label="Save again"
              icon="refresh"
              onPress={() => void finishQuiz({ quiz, attempt })}
            />
          )}
        </>
      ) : (
        <StatusPill isCentered {...getSaveStatus(isSentLater || saving.data)} />
      )}
      <FeatureNotice feature="posting" />
      {reminderSheet}
    </QuizResult>
  );
}

/** `isOnServer` is undefined while the attempt is being saved. */
function getSaveStatus(isOnServer: boolean | undefined): StatusPillProps {
  if (isOnServer === undefined) return { label: 'Saving…', icon: 'time', tint: 'violet' };
  return isOnServer
    ? { label: 'Saved', icon: 'checkmark-circle', tint: 'green' }
    : { label: 'Saved on this device', icon: 'cloud-offline', tint: 'blue' };
}
