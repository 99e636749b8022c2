import { type ReactNode, useState } from 'react';

import { CreatorShelf } from '@/components/catalogue/CreatorShelf';
import { FeedList } from '@/components/posts/FeedList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { MessageStateProps } from '@/components/ui/MessageState';
import { useFollowedCreatorIds } from '@/hooks/useFollowedCreatorIds';

import { FeedHeader } from './FeedHeader';

const NO_POSTS: MessageStateProps = {
  pose: 'paint',
  title: 'Our creators are busy making things',
  message: 'Come back soon!',
};

export function CreatorsFeed({ isActive }: { isActive: boolean }): ReactNode {
  const followedIds = useFollowedCreatorIds();
  const [isFollowingSelected, setIsFollowingSelected] = useState(false);
  const creatorIds = isFollowingSelected ? followedIds : undefined;
  const noFollows: MessageStateProps = {
    pose: 'wave',
    title: 'You don’t follow anyone yet',
    message: 'Open a creator’s profile and tap Follow.',
    action: { label: 'See all creators', onPress: () => setIsFollowingSelected(false) },
  };

  return (
    <FeedList
      feed={creatorIds ? { kind: 'following', authorIds: creatorIds } : { kind: 'creators' }}
      allowsTwoColumns
      isActive={isActive}
      header={
        <FeedHeader>
          <ChipRow>
            <Chip
              label="All creators"
              pictureId="glowingStar"
              isSelected={!creatorIds}
              onPress={() => setIsFollowingSelected(false)}
            />
            {followedIds && (
              <Chip
                label="Following"
                pictureId="heart"
                isSelected={isFollowingSelected}
                onPress={() => setIsFollowingSelected(!isFollowingSelected)}
              />
            )}
          </ChipRow>
          <CreatorShelf creatorIds={creatorIds} />
        </FeedHeader>
      }
      empty={creatorIds?.length === 0 ? noFollows : NO_POSTS}
    />
  );
}
