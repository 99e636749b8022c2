import type { ReactNode } from 'react';

import { type TopicId, TOPICS } from '@/domain/topics';

import { Chip, ChipRow } from './ui/Chip';

interface TopicFilterProps {
  topicIds: TopicId[];
  /** Null selects every topic. */
  selectedId: TopicId | null;
  onSelect: (topicId: TopicId | null) => void;
}

/** Narrows a list to one topic. Pressing the selected topic again returns to all of them. */
export function TopicFilter({ topicIds, selectedId, onSelect }: TopicFilterProps): ReactNode {
  return (
    <ChipRow>
      <Chip
        label="All"
        pictureId="sparkles"
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {topicIds.map((id) => (
        <Chip
          key={id}
          {...TOPICS[id]}
          isSelected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? null : id)}
        />
      ))}
    </ChipRow>
  );
}
