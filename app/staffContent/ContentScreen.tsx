import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';

import { GameList } from './GameList';
import { QuizList } from './QuizList';
import { VideoList } from './VideoList';

const SEGMENTS = [
  { value: 'quiz', label: 'Quizzes' },
  { value: 'puzzle', label: 'Puzzles' },
  { value: 'arcade', label: 'Games' },
  { value: 'video', label: 'Videos' },
] as const;

const NEW_LABELS = { quiz: 'New quiz', puzzle: 'New puzzle', arcade: 'New game' };

export function ContentScreen(): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<(typeof SEGMENTS)[number]['value']>('quiz');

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
      <Gutter style={styles.segments}>
        <SegmentedControl segments={SEGMENTS} selectedValue={kind} onSelect={setKind} />
      </Gutter>
    </>
  );

  return (
    <Screen background="surface" header={header}>
      {kind === 'quiz' && <QuizList />}
      {(kind === 'puzzle' || kind === 'arcade') && <GameList key={kind} kind={kind} />}
      {kind === 'video' && <VideoList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.xs },
});
