import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreatorShelf } from '@/components/catalogue/CreatorShelf';
import { ErrorState } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { FollowButton } from '@/components/people/FollowButton';
import { FeedList } from '@/components/posts/FeedList';
import { PostTilesSkeleton } from '@/components/posts/PostTile';
import { AppText } from '@/components/ui/AppText';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StatCard } from '@/components/ui/StatCard';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { User } from '@/domain/accounts/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchBlocks } from '@/services/friends';
import { watchUser } from '@/services/users';

import { BadgesSheet } from './BadgesSheet';
import { FriendshipControl } from './FriendshipControl';
import { MeScreen } from './MeScreen';
import { ProfileFrame, ProfileHeader } from './ProfileHeader';
import { UserOptionsSheet } from './UserOptionsSheet';

/** Only the user's own block is named: a block by the other user looks like a ban or a deletion. */
function MissingProfile({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const blocks = useLiveQuery(watchBlocks, useAccount().id).data;
  const block = blocks?.find(({ blockedUserId }) => blockedUserId === userId);
  return (
    <ScrollScreen header={<StackHeader />}>
      <MessageState
        pose="sleep"
        title="This profile isn’t here"
        message={
          block
            ? `You blocked ${block.blockedUser.username}. You can undo that in Settings.`
            : 'There’s plenty more to see in the cove.'
        }
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}

function ProfileSkeleton(): ReactNode {
  return (
    <>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={112} height={112} borderRadius={RADIUS.pill} />
        <SkeletonBlock width="55%" height={24} />
        <SkeletonBlock width="100%" height={SIZES.control} borderRadius={RADIUS.control} />
      </Skeleton>
      <PostTilesSkeleton />
    </>
  );
}

function UserProfile({ user }: { user: User }): ReactNode {
  const isViewerChild = useAccount().role === 'child';
  const [sheet, setSheet] = useState<'options' | 'badges' | null>(null);
  const openBadges = (): void => setSheet('badges');
  const closeSheet = (): void => setSheet(null);

  const header = (
    <>
      <ProfileHeader
        author={user}
        badges={user.badges}
        hasBackButton
        onOpenBadges={openBadges}
        rightAction={
          <IconButton
            label="More options"
            icon="ellipsis-horizontal"
            background="background"
            onPress={() => setSheet('options')}
          />
        }
      >
        {user.isCreator && <StatusPill label="Verified creator" icon="sparkles" tint="blue" isCentered />}
        <View style={styles.statistics}>
          <StatCard value={user.postCount} label="Creations" />
          <StatCard
            value={user.badges.length}
            label="Badges"
            onPress={user.badges.length > 0 ? openBadges : undefined}
          />
        </View>
        {user.isCreator && <FollowButton creatorId={user.id} size="regular" />}
        {!user.isCreator && isViewerChild && <FriendshipControl user={user} />}
        <OfflineBanner />
      </ProfileHeader>
      {user.isCreator && (
        <>
          <CreatorShelf creatorIds={[user.id]} />
          <AppText role="heading" variant="heading" style={styles.sectionTitle}>
            Creations
          </AppText>
        </>
      )}
    </>
  );

  return (
    <ProfileFrame avatarId={user.avatarId}>
      <FeedList
        feed={{ kind: 'author', authorId: user.id }}
        isGrid
        header={header}
        empty={{ pose: 'paint', title: 'No creations yet', message: 'What they share shows up here.' }}
      />
      {sheet === 'options' && <UserOptionsSheet user={user} onClose={closeSheet} />}
      {sheet === 'badges' && (
        <BadgesSheet earnedIds={user.badges} showsUnearned={false} onClose={closeSheet} />
      )}
    </ProfileFrame>
  );
}

function ProfileLoader({ userId }: { userId: string }): ReactNode {
  const { data: user, error, refetch } = useLiveQuery(watchUser, userId);
  if (user === null) return <MissingProfile userId={userId} />;
  if (user) return <UserProfile user={user} />;
  return (
    <ScrollScreen header={<StackHeader />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ProfileSkeleton />}
    </ScrollScreen>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const { userId } = route.params;
  const account = useAccount();
  if (userId === account.id) return <MeScreen hasBackButton />;
  if (account.hiddenUserIds.includes(userId)) return <MissingProfile userId={userId} />;
  return <ProfileLoader userId={userId} />;
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.md },
  sectionTitle: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  statistics: { flexDirection: 'row', gap: SPACING.sm },
});
