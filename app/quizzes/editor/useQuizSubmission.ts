import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '@/components/errors';
import { showToast } from '@/components/ui/Toast';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { QuizDefinition } from '@/domain/quizzes/schema';
import { useSaveQuizMutation } from '@/store/quizzesApi';

const MODERATOR_TEXT = { label: 'Publish', title: 'Quiz published', message: 'It’s in Discover now.' };
const CREATOR_TEXT = {
  label: 'Send',
  title: 'Sent for review',
  message: 'We’ll tell you when a moderator has checked it.',
};

interface QuizSubmission {
  label: string;
  isAllowed: boolean;
  isLoading: boolean;
  isSuccess: boolean;
  submitQuiz: (quizId: string, definition: QuizDefinition) => void;
}

/** Saves the quiz on the server, then calls `onSaved` and leaves the editor. A failure keeps the editor open. */
export function useQuizSubmission(onSaved: () => void): QuizSubmission {
  const navigation = useNavigation();
  const account = useAccount();
  const [saveQuiz, { isLoading, isSuccess }] = useSaveQuizMutation();
  const isModerator = account.role === 'moderator';
  const { label, ...toast } = isModerator ? MODERATOR_TEXT : CREATOR_TEXT;

  const handleSaved = (): void => {
    onSaved();
    showToast({ kind: 'success', ...toast });
    if (navigation.isFocused()) navigation.goBack();
  };

  return {
    label,
    isAllowed: isModerator || getFeatureDenial(account, 'posting') === null,
    isLoading,
    isSuccess,
    submitQuiz: (quizId, definition) =>
      void saveQuiz({ quizId, definition }).unwrap().then(handleSaved, showErrorToast),
  };
}
