import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { ErrorState } from '@/components/errors';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { PostTile } from '@/components/posts/PostTile';
import { Confetti } from '@/components/ui/Confetti';
import { MascotNote } from '@/components/ui/MascotNote';
import { Picture } from '@/components/ui/Picture';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { useGetWinningPostQuery } from '@/store/challengesApi';

/** The result of a closed challenge. A winner who is gone or blocked reads the same as no winner. */
export function WinnerCard({ postId }: { postId: string | null }): ReactNode {
  const styles = useStyles();
  const { id: userId, hiddenUserIds } = useAccount();
  const { data: post, error, refetch } = useGetWinningPostQuery(postId, { refetchOnMountOrArgChange: true });

  if (post === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />;
  if (!post?.author || hiddenUserIds.includes(post.authorId)) {
    return (
      <MascotNote pose="wave" tint="warm" title="This challenge is over" message="Thanks for drawing!" />
    );
  }

  const isOwn = post.authorId === userId;
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <AuthorRow author={post.author} detail={isOwn ? 'You won! Hooray!' : 'Challenge winner'} />
        <Picture pictureId="trophy" size={48} />
      </View>
      <PostTile post={post} />
      {isOwn && <Confetti />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.sheet, backgroundColor: colors.yellow },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
