import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { GameList } from './GameList';
import { QuizList } from './QuizList';
import { VideoList } from './VideoList';

const KINDS = [
  { value: 'quiz', label: 'Quizzes' },
  { value: 'puzzle', label: 'Puzzles' },
  { value: 'arcade', label: 'Games' },
  { value: 'video', label: 'Videos' },
] as const;

const NEW_LABELS = { quiz: 'New quiz', puzzle: 'New puzzle', arcade: 'New game' };

export function ContentScreen(): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('quiz');

  const header = (
    <>
      <TabHeader title="Content">
        {kind !== 'video' && (
          <Button
            label={NEW_LABELS[kind]}
            icon="add"
            size="small"
            onPress={() =>
              kind === 'quiz'
                ? navigation.navigate('QuizEditor')
                : navigation.navigate('GameEditor', { kind })
            }
          />
        )}
      </TabHeader>
      <ChipRow>
        {KINDS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            background="background"
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen background="surface" isFullWidth header={header}>
      {kind === 'quiz' && <QuizList />}
      {(kind === 'puzzle' || kind === 'arcade') && <GameList key={kind} kind={kind} />}
      {kind === 'video' && <VideoList />}
    </Screen>
  );
}
