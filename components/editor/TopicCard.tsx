import type { ReactNode } from 'react';

import type { FormErrors } from '@/domain/catalogue/formErrors';
import { TOPIC_IDS, type TopicId, TOPICS } from '@/domain/topics';

import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';

import { ChipField } from './ChipField';

interface TopicFields {
  topicId: TopicId | null;
  tagText: string;
}

interface TopicCardProps extends TopicFields {
  errors: FormErrors;
  onChange: (fields: Partial<TopicFields>) => void;
}

/** The topic and tags by which Discover finds a quiz or game. */
export function TopicCard({ topicId, tagText, errors, onChange }: TopicCardProps): ReactNode {
  return (
    <Card>
      <ChipField label="Topic" error={errors.topicId}>
        {TOPIC_IDS.map((id) => (
          <Chip
            key={id}
            {...TOPICS[id]}
            isSelected={id === topicId}
            onPress={() => onChange({ topicId: id })}
          />
        ))}
      </ChipField>
      <TextField
        label="Tags (optional)"
        placeholder="#birds #night"
        autoCapitalize="none"
        autoCorrect={false}
        value={tagText}
        error={errors.tags}
        onChangeText={(text) => onChange({ tagText: text })}
      />
    </Card>
  );
}
