import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { buildGame } from '@/domain/games/game';

import { GAME_COLORS } from './gameColors';
import { GameHeader } from './GameHeader';
import { GameRound } from './GameRound';

/** Plays a game, saved or not, for a moderator. No score is submitted. */
export function GamePreviewScreen({ route }: ScreenProps<'GamePreview'>): ReactNode {
  const navigation = useNavigation();
  const [score, setScore] = useState<number | null>(null);
  const game = buildGame(route.params.definition);

  return (
    <>
      {game.kind === 'puzzle' && <StatusBar style="light" />}
      {score === null ? (
        <GameRound game={game} isPreview onFinish={setScore} />
      ) : (
        <ScrollScreen
          background={GAME_COLORS[game.kind].background}
          header={<GameHeader game={game} />}
          footer={<Button label="Close preview" tone="neutral" onPress={() => navigation.goBack()} />}
        >
          <Card style={styles.result}>
            <MessageState
              pose="cheer"
              title={`You scored ${score}`}
              message="This was a preview, so the score isn’t saved."
              action={{ label: 'Play again', icon: 'refresh', onPress: () => setScore(null) }}
            />
          </Card>
        </ScrollScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { marginVertical: 'auto' },
});
