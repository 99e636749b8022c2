import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Shelf } from '@/components/catalogue/Shelf';
import { PostVisual } from '@/components/posts/PostVisual';
import { AppText } from '@/components/ui/AppText';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import type { WonChallenge } from '@/services/challenges';
import { MAX_WINNERS_AGE_SECONDS, useListPastWinnersQuery } from '@/store/challengesApi';

function WinnerTile({ challenge }: { challenge: WonChallenge }): ReactNode {
  const { post } = challenge;
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${post.author?.username} won ${challenge.prompt}`}
      onPress={() => navigation.dispatch(StackActions.push('Challenge', { challengeId: challenge.id }))}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <PostVisual post={post} isThumbnail />
      </View>
      <View style={styles.text}>
        <PictureCircle pictureId="trophy" tint="background" size={30} />
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {post.author?.username}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {challenge.prompt}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A shelf of the latest Daily Challenge winners. It renders nothing until there is one to show. */
export function PastWinners(): ReactNode {
  const { hiddenUserIds } = useAccount();
  const { data = [] } = useListPastWinnersQuery(undefined, {
    refetchOnMountOrArgChange: MAX_WINNERS_AGE_SECONDS,
  });
  return (
    <Shelf
      title="Past winners"
      items={data.filter(({ post }) => !hiddenUserIds.includes(post.authorId))}
      renderItem={(challenge) => <WinnerTile challenge={challenge} />}
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 268,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.yellow,
  },
  picture: { width: 96, borderRadius: RADIUS.control, overflow: 'hidden' },
  text: { flex: 1, gap: 2 },
}));
