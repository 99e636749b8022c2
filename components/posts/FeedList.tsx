import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import { useFeedPosts } from '@/hooks/useFeedPosts';
import type { Feed } from '@/services/feeds';
import type { ViewedPost } from '@/services/posts';

import { PostCard, PostCardSkeleton } from './PostCard';
import { PostTile, PostTilesSkeleton } from './PostTile';
import { QueryList, type QueryListProps } from '../lists/QueryList';

interface FeedListProps extends Pick<QueryListProps<ViewedPost>, 'header' | 'empty'> {
  feed: Feed;
  /** Two columns of tiles instead of one of cards. */
  isGrid?: boolean;
}

/** An endless list of posts. Pressing its tab again returns to the top and refreshes it. */
export function FeedList({ feed, isGrid = false, ...listProps }: FeedListProps): ReactNode {
  const source = useFeedPosts(feed);
  const listRef = useRef<FlashListRef<ViewedPost>>(null);
  const tabPressRef = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(tabPressRef, () => ({
    scrollToTop: () => {
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
      void source.refetch();
    },
  }));
  useScrollToTop(tabPressRef);

  return (
    <QueryList
      ref={listRef}
      source={source}
      columnCount={isGrid ? 2 : 1}
      renderItem={(post) => (isGrid ? <PostTile post={post} /> : <PostCard post={post} />)}
      skeleton={isGrid ? <PostTilesSkeleton /> : <PostCardSkeleton />}
      {...listProps}
    />
  );
}
