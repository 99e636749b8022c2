import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '@/components/editor/ChipField';
import { IllustratedField } from '@/components/editor/IllustratedField';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import type { FormErrors } from '@/domain/catalogue/formErrors';
import type { OptionForm, QuizForm } from '@/domain/quizzes/form';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';

interface OptionCardProps {
  label: string;
  option: OptionForm;
  form: QuizForm;
  /** The option's dotted path, which prefixes the keys of its errors. */
  path: string;
  errors: FormErrors;
  onChange: (fields: Partial<OptionForm>) => void;
  onMarkCorrect: () => void;
  /** Omitted while the question has the fewest options allowed. */
  onRemove?: () => void;
}

export function OptionCard({
  label,
  option,
  form,
  path,
  errors,
  onChange,
  onMarkCorrect,
  onRemove,
}: OptionCardProps): ReactNode {
  return (
    <Card role="group" aria-label={`${label} card`}>
      <IllustratedField
        label={label}
        placeholder="A few words"
        characterLimit={QUIZ_LIMITS.optionLength}
        text={option.text}
        pictureId={option.pictureId}
        textError={errors[`${path}.text`]}
        pictureError={errors[`${path}.pictureId`]}
        onChangeText={(text) => onChange({ text })}
        onChangePicture={(pictureId) => onChange({ pictureId })}
      />
      <View style={styles.row}>
        <View style={styles.choice}>
          {form.type === 'trivia' ? (
            <Chip
              label="Right answer"
              icon={option.correct ? 'checkmark-circle' : 'ellipse-outline'}
              isSelected={option.correct}
              onPress={onMarkCorrect}
            />
          ) : (
            <ChipField label="Points to" error={errors[`${path}.resultKey`]}>
              {form.results.map(({ key, title, pictureId }, index) => (
                <Chip
                  key={key}
                  label={title.trim() || `Result ${index + 1}`}
                  pictureId={pictureId ?? undefined}
                  isSelected={key === option.resultKey}
                  onPress={() => onChange({ resultKey: key })}
                />
              ))}
            </ChipField>
          )}
        </View>
        {onRemove && (
          <IconButton
            label={`Remove ${label.toLowerCase()}`}
            icon="trash-outline"
            color="danger"
            onPress={onRemove}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.sm },
  choice: { flexShrink: 1 },
});
