import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { TOPICS } from '@/domain/topics';

/** Fills a text field with a common topic. Pressing the selected one clears the field. */
export function TopicChips({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText: (text: string) => void;
}): ReactNode {
  return (
    <ChipRow>
      {Object.values(TOPICS).map(({ label, pictureId }) => (
        <Chip
          key={label}
          label={label}
          pictureId={pictureId}
          isSelected={label === text}
          onPress={() => onChangeText(label === text ? '' : label)}
        />
      ))}
    </ChipRow>
  );
}
