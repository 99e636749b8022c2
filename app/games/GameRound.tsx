import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MascotNote } from '@/components/ui/MascotNote';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { Game } from '@/domain/games/game';
import { useScreenHiddenListener } from '@/hooks/useScreenHiddenListener';

import { GAME_COLORS } from './gameColors';
import { type GameFailure, GameFrame } from './GameFrame';
import { GameHeader } from './GameHeader';
import { HowToPlaySteps } from './HowToPlay';

type Pause = { reason: 'help' | 'hidden' } | { reason: 'leaving'; action: NavigationAction };

const PAUSE_TITLES: Record<Pause['reason'], string> = {
  help: 'How to play',
  hidden: 'Paused',
  leaving: 'Leave this game?',
};

const FAILURE_TEXTS: Record<GameFailure, { title: string; message: string }> = {
  loadFailed: { title: 'The game didn’t load', message: 'Check your internet, then try again.' },
  terminated: { title: 'The game had to stop', message: 'It’s not your fault. Start a new round!' },
};

interface GameRoundProps {
  game: Game;
  /** A preview has no score to lose, so leaving it needs no confirmation. */
  isPreview?: boolean;
  onFinish: (score: number) => void;
}

/** One round. It pauses while hidden, for help and before leaving, and resumes only on request. */
export function GameRound({ game, isPreview = false, onFinish }: GameRoundProps): ReactNode {
  const navigation = useNavigation();
  const [pause, setPause] = useState<Pause | null>(null);
  const [failure, setFailure] = useState<GameFailure | null>(null);
  const isFocused = useIsFocused();
  const { background } = GAME_COLORS[game.kind];
  const resumeGame = (): void => setPause(null);
  const restartGame = (): void => {
    setFailure(null);
    setPause(null);
  };

  usePreventRemove(!failure && !isPreview, ({ data }) =>
    setPause({ reason: 'leaving', action: data.action }),
  );
  useScreenHiddenListener(() => setPause((current) => current ?? { reason: 'hidden' }));

  if (failure) {
    return (
      <ScrollScreen background={background} header={<GameHeader game={game} />}>
        <Card style={styles.failure}>
          <MessageState
            pose="oops"
            {...FAILURE_TEXTS[failure]}
            action={{ label: 'Try again', icon: 'refresh', onPress: restartGame }}
          />
        </Card>
      </ScrollScreen>
    );
  }

  return (
    <Screen
      background={background}
      header={<GameHeader game={game} onHelp={() => setPause({ reason: 'help' })} />}
    >
      <GameFrame game={game} isPaused={pause !== null} onFinish={onFinish} onFailure={setFailure} />
      {/* A sheet is a modal, which would also cover a screen that opens over this one. */}
      {pause && isFocused && (
        <Sheet isVisible title={PAUSE_TITLES[pause.reason]} onClose={resumeGame}>
          {pause.reason === 'help' && <HowToPlaySteps game={game} />}
          {pause.reason === 'hidden' && (
            <MascotNote pose="sleep" tint="warm" message="The timer is stopped until you’re ready." />
          )}
          {pause.reason === 'leaving' && (
            <MascotNote pose="think" tint="warm" message="Your score only counts if you finish." />
          )}
          <Button label="Keep playing" icon="play" onPress={resumeGame} />
          {pause.reason === 'leaving' && (
            <Button label="Leave game" tone="neutral" onPress={() => navigation.dispatch(pause.action)} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { marginVertical: 'auto' },
});
