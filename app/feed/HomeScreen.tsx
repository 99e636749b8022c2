import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBanners } from '@/components/StatusBanners';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useNotifications } from '@/hooks/useNotifications';

import { CreatorsFeed } from './CreatorsFeed';
import { ForYouFeed } from './ForYouFeed';
import { FriendsFeed } from './FriendsFeed';

const SEGMENTS = [
  { value: 'forYou', label: 'For You' },
  { value: 'friends', label: 'Friends' },
  { value: 'creators', label: 'Creators' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

function NotificationsButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useNotifications().data?.filter(({ read }) => !read).length ?? 0;
  return (
    <IconButton
      label={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
      icon="notifications"
      color="primaryText"
      background="primaryTint"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

/** Mounts on first selection, and then stays laid out while hidden, which keeps its scroll position. */
function SegmentPanel({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(isActive);
  if (isActive && !isMounted) setIsMounted(true);
  return (
    isMounted && (
      <View
        aria-hidden={!isActive}
        style={[StyleSheet.absoluteFill, isActive ? styles.active : styles.hidden]}
      >
        {children}
      </View>
    )
  );
}

export function HomeScreen(): ReactNode {
  const { role } = useAccount();
  const [segment, setSegment] = useState<Segment>('forYou');
  // A creator cannot have friends.
  const segments = SEGMENTS.filter(({ value }) => role === 'child' || value !== 'friends');

  const header = (
    <>
      <TabHeader title="Doodle*cove*">
        <NotificationsButton />
      </TabHeader>
      <Gutter style={styles.controls}>
        <SegmentedControl segments={segments} selectedValue={segment} onSelect={setSegment} />
        <StatusBanners />
      </Gutter>
    </>
  );

  return (
    <Screen isFullWidth header={header}>
      <SegmentPanel isActive={segment === 'forYou'}>
        <ForYouFeed isActive={segment === 'forYou'} />
      </SegmentPanel>
      <SegmentPanel isActive={segment === 'friends'}>
        <FriendsFeed isActive={segment === 'friends'} onExplore={() => setSegment('forYou')} />
      </SegmentPanel>
      <SegmentPanel isActive={segment === 'creators'}>
        <CreatorsFeed isActive={segment === 'creators'} />
      </SegmentPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xs + 2 },
  active: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
