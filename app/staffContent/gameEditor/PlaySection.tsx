import type { ReactNode } from 'react';

import { ChipField } from '@/components/editor/ChipField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { ENGINE_IDS, ENGINES } from '@/domain/games/engines';
import { GAME_LIMITS, gameDifficultySchema, gameSceneSchema } from '@/domain/games/schema';

import { PicturesCard } from './PicturesCard';
import type { SectionProps } from './sections';
import { WordsCard } from './WordsCard';

const DIFFICULTY_LABELS = { easy: 'Easy', hard: 'Hard' };
const SCENE_LABELS = { ocean: 'Ocean', meadow: 'Meadow', sunset: 'Sunset', space: 'Space' };

/** `isEngineLocked` is true for a saved game, whose leaderboard holds scores of its engine. */
export function PlaySection({
  isEngineLocked,
  ...props
}: SectionProps & { isEngineLocked: boolean }): ReactNode {
  const { form, errors, onChange } = props;
  const { kind, steps } = ENGINES[form.engine];
  const engineIds = isEngineLocked ? [form.engine] : ENGINE_IDS.filter((id) => ENGINES[id].kind === kind);
  const { min, max } = GAME_LIMITS.durationSeconds[kind];

  return (
    <>
      <Card>
        <ChipField label={isEngineLocked ? 'Type (fixed once published)' : 'Type'}>
          {engineIds.map((engine) => (
            <Chip
              key={engine}
              label={ENGINES[engine].label}
              isSelected={engine === form.engine}
              onPress={() => onChange({ engine })}
            />
          ))}
        </ChipField>
        <AppText variant="secondary" color="textSecondary">
          {steps[0]?.text}
        </AppText>
      </Card>
      {form.engine === 'wordSearch' ? (
        <WordsCard {...props} />
      ) : (
        <PicturesCard {...props} engine={form.engine} />
      )}
      <Card>
        <TextField
          label={`Time in seconds (${min} to ${max})`}
          inputMode="numeric"
          value={form.durationText}
          error={errors.durationSeconds}
          onChangeText={(durationText) => onChange({ durationText })}
        />
        {kind === 'puzzle' ? (
          <ChipField label="Difficulty">
            {gameDifficultySchema.options.map((difficulty) => (
              <Chip
                key={difficulty}
                label={DIFFICULTY_LABELS[difficulty]}
                isSelected={difficulty === form.difficulty}
                onPress={() => onChange({ difficulty })}
              />
            ))}
          </ChipField>
        ) : (
          <ChipField label="Scene">
            {gameSceneSchema.options.map((scene) => (
              <Chip
                key={scene}
                label={SCENE_LABELS[scene]}
                isSelected={scene === form.scene}
                onPress={() => onChange({ scene })}
              />
            ))}
          </ChipField>
        )}
      </Card>
    </>
  );
}
