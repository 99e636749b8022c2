import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { ScrollScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { Game } from '@/domain/games/game';
import { useGetLeaderboardQuery } from '@/store/gamesApi';

import { GAME_COLORS } from './gameColors';
import { GameHeader } from './GameHeader';
import { HeroCard } from './HeroCard';
import { HowToPlaySteps } from './HowToPlay';
import { Leaderboard } from './Leaderboard';

export function GameIntro({ game, onPlay }: { game: Game; onPlay: () => void }): ReactNode {
  const { background, buttonTone } = GAME_COLORS[game.kind];
  // The scores are an extra here: the game can start while they load, or if they fail to.
  const { data: leaderboard = [] } = useGetLeaderboardQuery({ gameId: game.id });

  return (
    <ScrollScreen
      background={background}
      header={<GameHeader game={game} />}
      footer={<Button label="Play" icon="play" tone={buttonTone} onPress={onPlay} />}
    >
      <View style={styles.content}>
        <HeroCard renderPicture={(size) => <Picture pictureId={game.pictureId} size={size * 0.66} />}>
          <AppText variant="bodyStrong" isCentered>
            {game.description}
          </AppText>
          <HowToPlaySteps game={game} />
        </HeroCard>
        {leaderboard.length > 0 && (
          <Card>
            <AppText role="heading" variant="bodyStrong">
              Scores to beat
            </AppText>
            <Leaderboard rows={leaderboard} previewRowCount={3} />
          </Card>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
