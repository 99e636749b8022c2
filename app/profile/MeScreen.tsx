import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftsGrid } from '@/components/drafts/DraftsGrid';
import { FeedList } from '@/components/posts/FeedList';
import { StatusBanners } from '@/components/StatusBanners';
import { Button } from '@/components/ui/Button';
import { Gutter } from '@/components/ui/Gutter';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { StatCard } from '@/components/ui/StatCard';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { toAuthor } from '@/domain/accounts/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchUser } from '@/services/users';

import { AvatarSheet } from './AvatarSheet';
import { BadgesSheet } from './BadgesSheet';
import { ProfileFrame, ProfileHeader } from './ProfileHeader';
import { useRequesterIds } from './useRequesterIds';

const SEGMENTS = [
  { value: 'posts', label: 'Posts' },
  { value: 'drafts', label: 'Drafts' },
] as const;

/** The Me tab. With `hasBackButton`, the same profile pushed on the stack. */
export function MeScreen({ hasBackButton = false }: { hasBackButton?: boolean }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const { data: profile, error } = useLiveQuery(watchUser, account.id);
  const requestCount = useRequesterIds().data?.length ?? 0;
  const [segment, setSegment] = useState<'posts' | 'drafts'>('posts');
  const [sheet, setSheet] = useState<'avatar' | 'badges' | null>(null);
  const openBadges = (): void => setSheet('badges');
  const closeSheet = (): void => setSheet(null);
  const openFriends = (): void => navigation.navigate('Friends');
  const statisticSkeleton = !error && <SkeletonBlock flex={1} borderRadius={RADIUS.control} />;

  const header = (
    <>
      <ProfileHeader
        author={toAuthor(account)}
        badges={profile?.badges ?? []}
        hasBackButton={hasBackButton}
        rightAction={
          <IconButton
            label="Settings"
            icon="settings-sharp"
            background="background"
            onPress={() => navigation.navigate('Settings')}
          />
        }
        onOpenBadges={openBadges}
        onEditAvatar={() => setSheet('avatar')}
      >
        <View style={styles.statistics}>
          {profile ? <StatCard value={profile.postCount} label="Creations" /> : statisticSkeleton}
          {account.role === 'child' && (
            <StatCard value={account.friendIds.length} label="Friends" onPress={openFriends} />
          )}
          {profile ? (
            <StatCard value={profile.badges.length} label="Badges" onPress={openBadges} />
          ) : (
            statisticSkeleton
          )}
        </View>
        {requestCount > 0 && (
          <Button
            label={`${requestCount} friend ${requestCount === 1 ? 'request' : 'requests'}`}
            pictureId="wavingHand"
            tone="selected"
            size="small"
            onPress={openFriends}
          />
        )}
      </ProfileHeader>
      <Gutter style={styles.controls}>
        <SegmentedControl segments={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
        <StatusBanners />
      </Gutter>
    </>
  );

  return (
    <ProfileFrame avatarId={account.avatarId}>
      {segment === 'drafts' ? (
        <DraftsGrid header={header} />
      ) : (
        <FeedList
          feed={{ kind: 'own' }}
          isGrid
          header={header}
          empty={{
            pose: 'paint',
            title: 'Your gallery is waiting',
            message: 'What you share shows up here.',
            action: { label: 'Start drawing', icon: 'brush', onPress: () => navigation.navigate('Canvas') },
          }}
        />
      )}
      {sheet === 'avatar' && <AvatarSheet onClose={closeSheet} />}
      {sheet === 'badges' && profile && (
        <BadgesSheet earnedIds={profile.badges} showsUnearned onClose={closeSheet} />
      )}
    </ProfileFrame>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: SPACING.sm },
  controls: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
