import type { ReactNode } from 'react';

import { IllustratedField } from '@/components/editor/IllustratedField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { createResultForm, type QuizForm, type ResultForm } from '@/domain/quizzes/form';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';

import type { SectionProps } from './sections';

/** The answers that pointed to the result point to none, so a later result cannot inherit them. */
function removeResult(form: QuizForm, key: string): void {
  form.results = form.results.filter((result) => result.key !== key);
  for (const option of form.questions.flatMap(({ options }) => options)) {
    if (option.resultKey === key) option.resultKey = null;
  }
}

export function ResultsSection({ form, errors, updateForm, requestRemoval }: SectionProps): ReactNode {
  const { min, max } = QUIZ_LIMITS.resultCount;
  return (
    <>
      {form.results.map((result, index) => {
        const label = `Result ${index + 1}`;
        const path = `results.${index}`;
        const updateResult = (fields: Partial<ResultForm>): void =>
          updateForm((next) => (next.results[index] = { ...result, ...fields }));
        return (
          <Card key={result.key}>
            <IllustratedField
              label={label}
              placeholder="Wise owl"
              characterLimit={QUIZ_LIMITS.resultTitleLength}
              text={result.title}
              pictureId={result.pictureId}
              textError={errors[`${path}.title`]}
              pictureError={errors[`${path}.pictureId`]}
              onChangeText={(title) => updateResult({ title })}
              onChangePicture={(pictureId) => updateResult({ pictureId })}
            />
            <TextField
              label={`${label} description`}
              placeholder="Say something kind about players who get it."
              multiline
              characterLimit={QUIZ_LIMITS.resultDescriptionLength}
              value={result.description}
              error={errors[`${path}.description`]}
              onChangeText={(description) => updateResult({ description })}
            />
            <FieldError message={errors[path]} />
            {form.results.length > min && (
              <TextButton
                label={`Remove result ${index + 1}`}
                icon="trash-outline"
                color="danger"
                onPress={() =>
                  requestRemoval('result', () => updateForm((next) => removeResult(next, result.key)))
                }
              />
            )}
          </Card>
        );
      })}
      {form.results.length < max && (
        <Button
          label="Add a result"
          icon="add"
          tone="neutral"
          onPress={() => updateForm(({ results }) => results.push(createResultForm(results)))}
        />
      )}
    </>
  );
}
