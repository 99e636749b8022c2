import type { ReactNode } from 'react';

import { IllustratedField } from '@/components/editor/IllustratedField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { createOptionForm, type QuestionForm } from '@/domain/quizzes/form';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';

import { OptionCard } from './OptionCard';
import type { SectionProps } from './sections';

interface QuestionSectionProps extends SectionProps {
  index: number;
  onRemove: () => void;
}

export function QuestionSection({
  index,
  form,
  errors,
  updateForm,
  requestRemoval,
  onRemove,
}: QuestionSectionProps): ReactNode {
  const question = form.questions[index];
  if (!question) return null;
  const { options } = question;
  const path = `questions.${index}`;
  const updateQuestion = (fields: Partial<QuestionForm>): void =>
    updateForm((next) => (next.questions[index] = { ...question, ...fields }));

  return (
    <>
      <Card>
        <IllustratedField
          label="Question"
          placeholder="What do you want to ask?"
          multiline
          characterLimit={QUIZ_LIMITS.questionLength}
          text={question.text}
          pictureId={question.pictureId}
          textError={errors[`${path}.text`]}
          pictureError={errors[`${path}.pictureId`]}
          onChangeText={(text) => updateQuestion({ text })}
          onChangePicture={(pictureId) => updateQuestion({ pictureId })}
        />
      </Card>
      <FieldError message={errors[`${path}.options`]} />
      {options.map((option, optionIndex) => (
        <OptionCard
          key={optionIndex}
          label={`Answer ${optionIndex + 1}`}
          option={option}
          form={form}
          path={`${path}.options.${optionIndex}`}
          errors={errors}
          onChange={(fields) =>
            updateQuestion({
              options: options.map((other) => (other === option ? { ...option, ...fields } : other)),
            })
          }
          onMarkCorrect={() =>
            updateQuestion({ options: options.map((other) => ({ ...other, correct: other === option })) })
          }
          onRemove={
            options.length > QUIZ_LIMITS.optionCount.min
              ? () =>
                  requestRemoval('answer', () =>
                    updateQuestion({ options: options.filter((other) => other !== option) }),
                  )
              : undefined
          }
        />
      ))}
      {options.length < QUIZ_LIMITS.optionCount.max && (
        <Button
          label="Add an answer"
          icon="add"
          tone="neutral"
          onPress={() => updateQuestion({ options: [...options, createOptionForm()] })}
        />
      )}
      {form.type === 'trivia' && (
        <Card>
          <TextField
            label="Fun fact"
            placeholder="Players see it after they answer."
            multiline
            characterLimit={QUIZ_LIMITS.funFactLength}
            value={question.funFact}
            error={errors[`${path}.funFact`]}
            onChangeText={(funFact) => updateQuestion({ funFact })}
          />
        </Card>
      )}
      {form.questions.length > QUIZ_LIMITS.questionCount.min && (
        <TextButton
          label="Remove this question"
          icon="trash-outline"
          color="danger"
          onPress={() => requestRemoval('question', onRemove)}
        />
      )}
    </>
  );
}
