import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { StatusPill } from '@/components/ui/StatusPill';
import type { QuizDefinition } from '@/domain/quizzes/schema';

import { QuizQuestions } from './QuizQuestions';
import { QuizResult } from './QuizResult';

/** Plays a quiz for its author. Nothing is saved or shared. */
export function QuizPreview({
  definition,
  onClose,
}: {
  definition: QuizDefinition;
  onClose: () => void;
}): ReactNode {
  const [answers, setAnswers] = useState<number[]>([]);
  const [isFinished, setIsFinished] = useState(false);
  const props = { definition, answers, onClose };

  return isFinished ? (
    <QuizResult {...props} actions={<Button label="Close preview" onPress={onClose} />}>
      <StatusPill isCentered label="Preview" icon="eye" tint="violet" />
    </QuizResult>
  ) : (
    <QuizQuestions {...props} onAnswersChange={setAnswers} onFinish={() => setIsFinished(true)} />
  );
}
