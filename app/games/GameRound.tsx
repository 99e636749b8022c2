import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MascotNote } from '@/components/ui/MascotNote';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { Game } from '@/domain/games/game';

import { GAME_COLORS } from './gameColors';
import { GameFrame } from './GameFrame';
import { GameHeader } from './GameHeader';
import { HowToPlaySteps } from './HowToPlay';

type Pause = { reason: 'help' | 'background' } | { reason: 'leaving'; action: NavigationAction };

const PAUSE_TITLES: Record<Pause['reason'], string> = {
  help: 'How to play',
  background: 'Paused',
  leaving: 'Leave this game?',
};

interface GameRoundProps {
  game: Game;
  /** A preview has no score to lose, so leaving it needs no confirmation. */
  isPreview?: boolean;
  onFinish: (score: number) => void;
}

/** One round. It pauses in the background, for help and before leaving, and resumes only on request. */
export function GameRound({ game, isPreview = false, onFinish }: GameRoundProps): ReactNode {
  const navigation = useNavigation();
  const [pause, setPause] = useState<Pause | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { background } = GAME_COLORS[game.kind];
  const resumeGame = (): void => setPause(null);

  usePreventRemove(!hasFailed && !isPreview, ({ data }) =>
    setPause({ reason: 'leaving', action: data.action }),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setPause((current) => current ?? { reason: 'background' });
    });
    return () => subscription.remove();
  }, []);

  if (hasFailed) {
    return (
      <ScrollScreen background={background} header={<GameHeader game={game} />}>
        <Card>
          <MessageState
            pose="oops"
            title="The game didn’t load"
            message="Check your internet, then try again."
            action={{ label: 'Try again', icon: 'refresh', onPress: () => setHasFailed(false) }}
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
      <GameFrame
        game={game}
        isPaused={pause !== null}
        onFinish={onFinish}
        onError={() => setHasFailed(true)}
      />
      {pause && (
        <Sheet isVisible title={PAUSE_TITLES[pause.reason]} onClose={resumeGame}>
          {pause.reason === 'help' && <HowToPlaySteps game={game} />}
          {pause.reason === 'background' && (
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
