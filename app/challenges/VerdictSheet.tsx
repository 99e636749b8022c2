import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { PostCaption } from '@/components/posts/PostCaption';
import { PostVisual } from '@/components/posts/PostVisual';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/theme';
import type { Post } from '@/domain/posts/schema';
import { usePickChallengeWinnerMutation } from '@/store/challengesApi';

interface VerdictSheetProps {
  challengeId: string;
  /** Null closes the challenge with no winner. */
  winner: Post | null;
  onClose: () => void;
}

export function VerdictSheet({ challengeId, winner, onClose }: VerdictSheetProps): ReactNode {
  const [pickWinner, { isLoading, error }] = usePickChallengeWinnerMutation();

  async function confirmVerdict(): Promise<void> {
    const result = await pickWinner({ challengeId, postId: winner?.id ?? null });
    if (!result.error) onClose();
  }

  return (
    <Sheet isVisible title={winner?.author?.username ?? 'Close with no winner?'} onClose={onClose}>
      {winner && (
        <>
          <View style={styles.picture}>
            <PostVisual post={winner} />
          </View>
          <PostCaption text={winner.caption} tags={winner.tags} />
        </>
      )}
      <AppText variant="secondary" color="textSecondary">
        Everyone who entered is told. This can’t be undone.
      </AppText>
      <ErrorNote error={error} />
      <Button
        label={winner ? 'Pick as winner' : 'Close the challenge'}
        icon={winner ? 'trophy' : undefined}
        tone={winner ? 'success' : 'danger'}
        isLoading={isLoading}
        onPress={() => void confirmVerdict()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
