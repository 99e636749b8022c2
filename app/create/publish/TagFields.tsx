import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { POST_LIMITS } from '@/domain/posts/schema';
import { parseTags, toggleTag } from '@/domain/posts/tags';
import { TOPIC_IDS, TOPICS } from '@/domain/topics';

import { ChoiceRow } from './ChoiceRow';

interface TagFieldsProps {
  tagText: string;
  /** Includes the tags in the caption. */
  tagCount: number;
  error: string | null;
  onChangeText: (tagText: string) => void;
}

export function TagFields({ tagText, tagCount, error, onChangeText }: TagFieldsProps): ReactNode {
  const typedTags = parseTags(tagText);
  return (
    <>
      <TextField
        label={`Tags (${tagCount} of ${POST_LIMITS.maxTags})`}
        icon="pricetag"
        placeholder="#rainbow #cats"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={tagText}
        error={error}
        onChangeText={onChangeText}
      />
      <ChoiceRow>
        {TOPIC_IDS.map((topicId) => (
          <Chip
            key={topicId}
            {...TOPICS[topicId]}
            isSelected={typedTags.includes(topicId)}
            onPress={() => onChangeText(toggleTag(tagText, topicId))}
          />
        ))}
      </ChoiceRow>
    </>
  );
}
