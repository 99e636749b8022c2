import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { parseWords } from '@/domain/games/form';
import { GAME_LIMITS } from '@/domain/games/schema';

import type { SectionProps } from './sections';

export function WordsCard({ form, errors, onChange }: SectionProps): ReactNode {
  const words = parseWords(form.wordText);
  const { min, max } = GAME_LIMITS.wordCount;
  return (
    <Card>
      <TextField
        label={`Words (${min} to ${max})`}
        placeholder="owl, moon, star, bat…"
        multiline
        autoCapitalize="none"
        value={form.wordText}
        error={errors.words}
        onChangeText={(wordText) => onChange({ wordText })}
      />
      <AppText variant="secondary" color="textSecondary">
        {words.length === 0
          ? 'Type or paste them, with spaces, commas or lines between.'
          : `${words.length} so far: ${words.join(' · ')}`}
      </AppText>
    </Card>
  );
}
