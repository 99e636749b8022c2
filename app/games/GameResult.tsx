import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Mascot } from '@/components/ui/Mascot';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { getErrorCode, isTransientError } from '@/domain/errors';
import type { Game } from '@/domain/games/game';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';

import { describeResult } from './describeResult';
import { GAME_COLORS } from './gameColors';
import { GameHeader } from './GameHeader';
import { HeroCard } from './HeroCard';
import { HowToPlaySheet } from './HowToPlay';
import { Leaderboard } from './Leaderboard';
import type { ScoreSubmissionState } from './useScoreSubmission';

function ScoreOutcome({
  submission,
  onSendAgain,
}: Pick<GameResultProps, 'submission' | 'onSendAgain'>): ReactNode {
  const { id: userId } = useAccount();
  switch (submission.status) {
    case 'sending':
      return <RowsSkeleton rowCount={3} />;
    case 'queued':
      return (
        <Banner
          icon="cloud-offline"
          tint="blue"
          title="Saved on this device."
          message="Your best score joins the leaderboard as soon as we can connect."
        />
      );
    case 'failed':
      return (
        <>
          <ErrorNote error={submission.error} />
          {isTransientError(getErrorCode(submission.error)) && (
            <Button label="Send my score again" icon="cloud-upload" onPress={onSendAgain} />
          )}
        </>
      );
    case 'sent':
      return (
        <>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {describeResult(submission, userId)}
          </AppText>
          <Leaderboard rows={submission.leaderboard} previewRowCount={4} />
        </>
      );
  }
}

interface GameResultProps {
  game: Game;
  score: number;
  submission: ScoreSubmissionState;
  onSendAgain: () => void;
  onPlayAgain: () => void;
}

export function GameResult({
  game,
  score,
  submission,
  onSendAgain,
  onPlayAgain,
}: GameResultProps): ReactNode {
  const navigation = useNavigation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { background, buttonTone } = GAME_COLORS[game.kind];
  const catalogueKind = game.kind === 'puzzle' ? 'puzzles' : 'games';
  const isNewBest = submission.status === 'sent' && submission.isNewBest;
  const title = isNewBest ? 'New best score!' : 'Your score';

  const playCelebration = useEffectEvent(useFeedback('celebrate'));
  useEffect(() => {
    if (isNewBest) playCelebration();
  }, [isNewBest]);
  useAnnouncement(`${title} ${score}`);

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
        <View style={styles.content}>
          <HeroCard
            renderPicture={(size) => <Mascot pose={score > 0 ? 'cheer' : 'wave'} size={size * 0.86} />}
          >
            <View accessible>
              <AppText variant="bodyStrong" color="primaryText" isCentered>
                {title}
              </AppText>
              <AppText variant="score" isCentered>
                {score}
              </AppText>
            </View>
            <ScoreOutcome submission={submission} onSendAgain={onSendAgain} />
          </HeroCard>
        </View>
        {isHelpVisible && <HowToPlaySheet game={game} onClose={() => setIsHelpVisible(false)} />}
      </ScrollScreen>
      {isNewBest && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
