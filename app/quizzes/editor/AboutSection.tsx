import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';
import { TOPIC_IDS, TOPICS } from '@/domain/topics';

import { ChipField } from './ChipField';
import { IllustratedField } from './IllustratedField';
import type { SectionProps } from './sections';

const TYPE_SEGMENTS = [
  { value: 'trivia', label: 'Trivia' },
  { value: 'personality', label: 'Personality' },
] as const;

const TYPE_HINTS = {
  trivia: { explanation: 'Each question has one right answer and a fun fact.', title: 'Amazing owl facts' },
  personality: {
    explanation: 'Each answer points to a result, like “You’re an owl!”',
    title: 'Which bird are you?',
  },
};

export function AboutSection({ form, errors, updateForm }: SectionProps): ReactNode {
  const hints = TYPE_HINTS[form.type];
  return (
    <>
      <Card>
        <SegmentedControl
          segments={TYPE_SEGMENTS}
          selectedValue={form.type}
          onSelect={(type) => updateForm((next) => (next.type = type))}
        />
        <AppText variant="secondary" color="textSecondary">
          {hints.explanation}
        </AppText>
        <IllustratedField
          label="Title"
          placeholder={hints.title}
          characterLimit={QUIZ_LIMITS.titleLength}
          text={form.title}
          pictureId={form.pictureId}
          textError={errors.title}
          pictureError={errors.pictureId}
          onChangeText={(title) => updateForm((next) => (next.title = title))}
          onChangePicture={(pictureId) => updateForm((next) => (next.pictureId = pictureId))}
        />
      </Card>
      <Card>
        <ChipField label="Topic" error={errors.topicId}>
          {TOPIC_IDS.map((id) => (
            <Chip
              key={id}
              {...TOPICS[id]}
              isSelected={id === form.topicId}
              onPress={() => updateForm((next) => (next.topicId = id))}
            />
          ))}
        </ChipField>
        <TextField
          label="Tags (optional)"
          placeholder="#birds #night"
          autoCapitalize="none"
          autoCorrect={false}
          value={form.tagText}
          error={errors.tags}
          onChangeText={(tagText) => updateForm((next) => (next.tagText = tagText))}
        />
      </Card>
    </>
  );
}
