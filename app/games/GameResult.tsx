import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Mascot } from '@/components/ui/Mascot';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import type { Game } from '@/domain/games/game';
import { useFeedback } from '@/hooks/useFeedback';

import { describeResult } from './describeResult';
import { GAME_COLORS } from './gameColors';
import { GameHeader } from './GameHeader';
import { HeroCard } from './HeroCard';
import { HowToPlaySheet } from './HowToPlay';
import { Leaderboard } from './Leaderboard';
import type { ScoreSubmission } from './useScoreSubmission';

interface GameResultProps {
  game: Game;
  score: number;
  submission: ScoreSubmission;
  onPlayAgain: () => void;
}

export function GameResult({ game, score, submission, onPlayAgain }: GameResultProps): ReactNode {
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  const { result, error, canRetry, sendScore } = submission;
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { background, buttonTone } = GAME_COLORS[game.kind];
  const catalogueKind = game.kind === 'puzzle' ? 'puzzles' : 'games';
  const isNewBest = result?.isNewBest === true && submission.value === score;

  const playCelebration = useEffectEvent(useFeedback('celebrate'));
  useEffect(() => {
    if (isNewBest) playCelebration();
  }, [isNewBest]);

  const footer = (
    <>
      <Button label="Play again" icon="refresh" tone={buttonTone} onPress={onPlayAgain} />
      <Button
        label={`More ${catalogueKind}`}
        tone="neutral"
        onPress={() => navigation.dispatch(StackActions.popTo('Catalogue', { kind: catalogueKind }))}
      />
    </>
  );

  return (
    <>
      <ScrollScreen
        background={background}
        header={<GameHeader game={game} onHelp={() => setIsHelpVisible(true)} />}
        footer={footer}
      >
        <HeroCard renderPicture={(size) => <Mascot pose={score > 0 ? 'cheer' : 'wave'} size={size * 0.86} />}>
          <View accessible aria-live="polite">
            <AppText variant="bodyStrong" color="primaryText" isCentered>
              {isNewBest ? 'New best score!' : 'Your score'}
            </AppText>
            <AppText variant="score" isCentered>
              {score}
            </AppText>
            {!error && (
              <AppText variant="secondary" color="textSecondary" isCentered>
                {result ? describeResult(result, userId) : 'Sending your score…'}
              </AppText>
            )}
          </View>
          {result && <Leaderboard rows={result.leaderboard} previewRowCount={4} />}
          {!result && !error && <RowsSkeleton rowCount={3} />}
          <ErrorNote error={error} />
          {canRetry && (
            <Button label="Send my score again" icon="cloud-upload" onPress={() => sendScore(score)} />
          )}
        </HeroCard>
        {isHelpVisible && <HowToPlaySheet game={game} onClose={() => setIsHelpVisible(false)} />}
      </ScrollScreen>
      {isNewBest && <Confetti />}
    </>
  );
}
