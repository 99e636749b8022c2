import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFeedPosts } from '@/hooks/useFeedPosts';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useTileColumnCount } from '@/hooks/useTileColumnCount';
import type { Feed } from '@/services/feeds';
import type { ViewedPost } from '@/services/posts';

import { formatTimeAgo } from '../formatTimeAgo';
import { QueryList, type QueryListProps } from '../lists/QueryList';
import { Gutter } from '../ui/Gutter';
import { StatusPill } from '../ui/StatusPill';

import { PostCard, PostCardSkeleton } from './PostCard';
import { PostTile, PostTilesSkeleton } from './PostTile';

interface FeedListProps extends Pick<QueryListProps<ViewedPost>, 'header' | 'empty'> {
  feed: Feed;
  /** Square tiles instead of cards. */
  isGrid?: boolean;
  /** For a screen that uses a tablet's whole width, where cards take two columns. */
  allowsTwoColumns?: boolean;
  /** False for a list that is mounted behind another, which then ignores its tab. */
  isActive?: boolean;
}

function CachedFeedLabel({ cachedAt }: { cachedAt: number }): ReactNode {
  return (
    <Gutter role="status" style={styles.cachedLabel}>
      <StatusPill
        label={`Offline copy · ${formatTimeAgo(cachedAt)}`}
        icon="cloud-offline"
        tint="blue"
        isCentered
      />
    </Gutter>
  );
}

/** An endless list of posts. Pressing its tab again returns to the top and refreshes it. */
export function FeedList({
  feed,
  isGrid = false,
  allowsTwoColumns = false,
  isActive = true,
  header,
  ...listProps
}: FeedListProps): ReactNode {
  const source = useFeedPosts(feed);
  const tileColumnCount = useTileColumnCount();
  const cardColumnCount = useIsWideWindow() && allowsTwoColumns ? 2 : 1;
  const listRef = useRef<FlashListRef<ViewedPost>>(null);
  const tabPressRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabPressRef, () => ({
    scrollToTop: () => {
      if (!isActive) return;
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
      void source.refetch();
    },
  }));
  useScrollToTop(tabPressRef);

  return (
    <QueryList
      ref={listRef}
      source={source}
      columnCount={isGrid ? tileColumnCount : cardColumnCount}
      isMasonry={!isGrid && cardColumnCount > 1}
      renderItem={(post) => (isGrid ? <PostTile post={post} /> : <PostCard post={post} />)}
      skeleton={isGrid ? <PostTilesSkeleton /> : <PostCardSkeleton columnCount={cardColumnCount} />}
      header={
        <>
          {header}
          {source.cachedAt !== undefined && <CachedFeedLabel cachedAt={source.cachedAt} />}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cachedLabel: { paddingVertical: SPACING.xs },
});
