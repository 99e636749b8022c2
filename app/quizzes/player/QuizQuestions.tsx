import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Mascot } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { ScrollScreen } from '@/components/ui/Screen';
import { SIZES, SPACING } from '@/constants/theme';
import type { QuizDefinition } from '@/domain/quizzes/schema';
import { useFeedback } from '@/hooks/useFeedback';

import { AnswerGrid } from './AnswerGrid';
import { PromptCard } from './PromptCard';
import { QuizHeader } from './QuizHeader';
import { useQuizLayout } from './useQuizLayout';

/** Long enough to see the chosen tile, and to keep a double tap from answering the next question. */
const ADVANCE_DELAY_MS = 400;

interface QuizQuestionsProps {
  definition: QuizDefinition;
  /** The chosen option index of each question answered so far. */
  answers: number[];
  onAnswersChange: (answers: number[]) => void;
  onFinish: () => void;
  onClose: () => void;
}

/** One question a screen. A personality answer can be changed; a trivia answer is final and gets feedback. */
export function QuizQuestions({
  definition,
  answers,
  onAnswersChange,
  onFinish,
  onClose,
}: QuizQuestionsProps): ReactNode {
  const { pictureSize, questionVariant } = useQuizLayout();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [isAdvancing, setIsAdvancing] = useState(false);
  const playPop = useFeedback('pop');
  const playCorrect = useFeedback('correct');
  const playWrong = useFeedback('wrong');

  const questionCount = definition.questions.length;
  const isLastQuestion = questionIndex === questionCount - 1;

  const showQuestion = (index: number): void => {
    setIsAdvancing(false);
    const nextQuestion = definition.questions[index];
    if (!nextQuestion) return onFinish();
    setQuestionIndex(index);
    AccessibilityInfo.announceForAccessibility(nextQuestion.text);
  };
  const handleAdvance = useEffectEvent(() => showQuestion(questionIndex + 1));
  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(handleAdvance, ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing]);

  const question = definition.questions[questionIndex];
  if (!question) return null;
  const chosenIndex = answers[questionIndex];
  const isRevealed = 'funFact' in question && chosenIndex !== undefined;
  const isCorrect = isRevealed && question.options[chosenIndex]?.correct === true;

  const chooseOption = (optionIndex: number): void => {
    onAnswersChange([...answers.slice(0, questionIndex), optionIndex, ...answers.slice(questionIndex + 1)]);
    if ('funFact' in question) {
      const isRight = question.options[optionIndex]?.correct;
      (isRight ? playCorrect : playWrong)();
      AccessibilityInfo.announceForAccessibility(`${getFeedbackTitle(isRight)} ${question.funFact}`);
    } else {
      playPop();
      setIsAdvancing(true);
    }
  };

  const footer = (
    <View style={styles.footer}>
      {questionIndex > 0 && (
        <Button
          label="Back"
          icon="arrow-back"
          tone="neutral"
          onPress={() => showQuestion(questionIndex - 1)}
        />
      )}
      {chosenIndex !== undefined && !isAdvancing && (
        <Button
          label={isLastQuestion ? 'Finish' : 'Next'}
          onPress={() => showQuestion(questionIndex + 1)}
          style={styles.next}
        />
      )}
    </View>
  );

  return (
    <ScrollScreen
      key={questionIndex}
      background="secondary"
      header={
        <QuizHeader position={{ questionNumber: questionIndex + 1, questionCount }} onClose={onClose} />
      }
      footer={footer}
    >
      <PromptCard
        quizTitle={isRevealed ? question.text : definition.title}
        pictureSize={pictureSize}
        picture={
          isRevealed ? (
            <Mascot pose={isCorrect ? 'cheer' : 'think'} size={pictureSize} />
          ) : (
            <Picture pictureId={question.pictureId} size={pictureSize} />
          )
        }
      >
        <AppText
          role="heading"
          variant={questionVariant}
          color={isCorrect ? 'successText' : 'text'}
          isCentered
        >
          {isRevealed ? getFeedbackTitle(isCorrect) : question.text}
        </AppText>
        {isRevealed && (
          <AppText variant="secondary" isCentered>
            {question.funFact}
          </AppText>
        )}
      </PromptCard>
      <AnswerGrid
        options={question.options}
        chosenIndex={chosenIndex}
        isRevealed={isRevealed}
        onChoose={chooseOption}
      />
    </ScrollScreen>
  );
}

function getFeedbackTitle(isCorrect?: boolean): string {
  return isCorrect ? 'That’s right!' : 'Not quite!';
}

const styles = StyleSheet.create({
  footer: { minHeight: SIZES.control, flexDirection: 'row', gap: SPACING.md },
  next: { flex: 1 },
});
