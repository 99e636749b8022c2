import type { ReactNode } from 'react';

import { IllustratedField } from '@/components/editor/IllustratedField';
import { TopicCard } from '@/components/editor/TopicCard';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { GAME_LIMITS } from '@/domain/games/schema';

import type { SectionProps } from './sections';

export function AboutSection({ form, errors, onChange }: SectionProps): ReactNode {
  return (
    <>
      <Card>
        <IllustratedField
          label="Title"
          placeholder="Night owls"
          characterLimit={GAME_LIMITS.titleLength}
          text={form.title}
          pictureId={form.pictureId}
          textError={errors.title}
          pictureError={errors.pictureId}
          onChangeText={(title) => onChange({ title })}
          onChangePicture={(pictureId) => onChange({ pictureId })}
        />
        <TextField
          label="Description"
          placeholder="One line that children read before they play"
          multiline
          submitBehavior="blurAndSubmit"
          characterLimit={GAME_LIMITS.descriptionLength}
          value={form.description}
          error={errors.description}
          onChangeText={(description) => onChange({ description })}
        />
      </Card>
      <TopicCard topicId={form.topicId} tagText={form.tagText} errors={errors} onChange={onChange} />
    </>
  );
}
