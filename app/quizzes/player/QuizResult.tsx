import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Confetti } from '@/components/ui/Confetti';
import { Icon } from '@/components/ui/Icon';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { ScrollScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { describeOutcome } from '@/domain/quizzes/describeOutcome';
import type { QuizDefinition, TriviaQuiz } from '@/domain/quizzes/schema';
import { useFeedback } from '@/hooks/useFeedback';

import { PromptCard } from './PromptCard';
import { QuizHeader } from './QuizHeader';
import { useQuizLayout } from './useQuizLayout';

const RESULT_PICTURE_SCALE = 1.8;

function AnswerMarks({ quiz, answers }: { quiz: TriviaQuiz; answers: number[] }): ReactNode {
  return (
    <View style={styles.marks}>
      {answers.map((optionIndex, index) =>
        quiz.questions[index]?.options[optionIndex]?.correct ? (
          <Icon key={index} name="checkmark-circle" color="success" size={28} />
        ) : (
          <Icon key={index} name="close-circle" color="borderStrong" size={28} />
        ),
      )}
    </View>
  );
}

interface QuizResultProps {
  definition: QuizDefinition;
  answers: number[];
  actions: ReactNode;
  onClose: () => void;
  /** Shown in the card, under the result. */
  children?: ReactNode;
}

export function QuizResult({ definition, answers, actions, onClose, children }: QuizResultProps): ReactNode {
  const pictureSize = useQuizLayout().pictureSize * RESULT_PICTURE_SCALE;
  const playCelebration = useEffectEvent(useFeedback('celebrate'));
  useEffect(() => playCelebration(), []);

  const outcome = describeOutcome(definition, answers);
  if (!outcome) return null;
  return (
    <View style={styles.screen}>
      <ScrollScreen background="secondary" header={<QuizHeader onClose={onClose} />} footer={actions}>
        <View style={styles.content}>
          <PromptCard
            quizTitle={definition.title}
            pictureSize={pictureSize}
            picture={<PictureCircle pictureId={outcome.pictureId} tint="yellow" size={pictureSize} />}
          >
            <AppText color="textSecondary">You got</AppText>
            <AppText role="heading" variant="display" isCentered>
              {outcome.title}
            </AppText>
            {definition.type === 'trivia' && <AnswerMarks quiz={definition} answers={answers} />}
            <AppText isCentered style={styles.description}>
              {outcome.description}
            </AppText>
            {children}
          </PromptCard>
        </View>
      </ScrollScreen>
      <Confetti />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  description: { marginBottom: SPACING.xs },
});
