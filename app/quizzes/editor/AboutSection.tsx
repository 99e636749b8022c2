import type { ReactNode } from 'react';

import { IllustratedField } from '@/components/editor/IllustratedField';
import { TopicCard } from '@/components/editor/TopicCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';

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
      <TopicCard
        topicId={form.topicId}
        tagText={form.tagText}
        errors={errors}
        onChange={(fields) => updateForm((next) => Object.assign(next, fields))}
      />
    </>
  );
}
