import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { ErrorState } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import type { Game } from '@/domain/games/game';
import { useGetGameQuery } from '@/store/gamesApi';

import { GameIntro } from './GameIntro';
import { GameResult } from './GameResult';
import { GameRound } from './GameRound';
import { useScoreSubmission } from './useScoreSubmission';

type Phase = { name: 'intro' } | { name: 'playing' } | { name: 'finished'; score: number };

function GamePlayer({ game }: { game: Game }): ReactNode {
  const [phase, setPhase] = useState<Phase>({ name: 'intro' });
  const [submitScore, submission] = useScoreSubmission(game.id);

  const startRound = (): void => setPhase({ name: 'playing' });
  const finishRound = (score: number): void => {
    submitScore(score);
    setPhase({ name: 'finished', score });
  };

  switch (phase.name) {
    case 'intro':
      return <GameIntro game={game} onPlay={startRound} />;
    case 'playing':
      return <GameRound game={game} onFinish={finishRound} />;
    case 'finished':
      return (
        <GameResult
          game={game}
          score={phase.score}
          submission={submission}
          onSendAgain={() => submitScore(phase.score)}
          onPlayAgain={startRound}
        />
      );
  }
}

export function GameScreen({ route }: ScreenProps<'Game'>): ReactNode {
  const { currentData: game, error, isFetching, refetch } = useGetGameQuery(route.params.gameId);
  const isFocused = useIsFocused();

  if (!game) {
    return (
      <ScrollScreen header={<StackHeader />}>
        {error && !isFetching ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <RowsSkeleton rowCount={3} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <>
      {isFocused && game.kind === 'puzzle' && <StatusBar style="light" />}
      <GamePlayer key={game.id} game={game} />
    </>
  );
}
