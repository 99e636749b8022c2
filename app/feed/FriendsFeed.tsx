import type { ReactNode } from 'react';

import { FeedList } from '@/components/posts/FeedList';
import { Gutter } from '@/components/ui/Gutter';
import { MascotNote } from '@/components/ui/MascotNote';
import { useAccount } from '@/context/AccountContext';
import { useFeedPosts } from '@/hooks/useFeedPosts';
import type { Feed } from '@/services/feeds';

import { FeedHeader } from './FeedHeader';

const NO_FRIENDS = {
  pose: 'wave',
  title: 'No friends yet — add one from a profile',
  message: 'Tap the name on a post you love.',
} as const;

const NO_POSTS = {
  pose: 'sleep',
  title: 'All quiet here',
  message: 'When you or your friends share, it shows up here.',
} as const;

export function FriendsFeed({
  isActive,
  onExplore,
}: {
  isActive: boolean;
  onExplore: () => void;
}): ReactNode {
  const { id, friendIds } = useAccount();
  const feed: Feed = { kind: 'friends', authorIds: [id, ...friendIds] };
  const hasPosts = Boolean(useFeedPosts(feed).data?.length);
  const hasFriends = friendIds.length > 0;
  return (
    <FeedList
      feed={feed}
      allowsTwoColumns
      isActive={isActive}
      header={
        hasPosts &&
        !hasFriends && (
          <FeedHeader>
            <Gutter>
              <MascotNote {...NO_FRIENDS} tint="blue" />
            </Gutter>
          </FeedHeader>
        )
      }
      empty={{
        ...(hasFriends ? NO_POSTS : NO_FRIENDS),
        action: { label: 'See what’s new', icon: 'sparkles', onPress: onExplore },
      }}
    />
  );
}
