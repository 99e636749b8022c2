import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { getCachedFeedName } from '@/services/feedCache';
import type { Feed } from '@/services/feeds';
import type { ViewedPost } from '@/services/posts';
import { useGetCachedFeedQuery, useGetFeedInfiniteQuery } from '@/store/postsApi';

import type { ListSource } from './listSource';

interface FeedSource extends ListSource<ViewedPost> {
  /** When `data` was saved on the device; undefined once the server has answered. */
  cachedAt?: number;
}

/** Returns the posts of `feed` loaded so far, or else its offline copy, without those of blocked users. */
export function useFeedPosts(feed: Feed): FeedSource {
  const { hiddenUserIds } = useAccount();
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useGetFeedInfiniteQuery(feed);
  const cacheName = currentData ? null : getCachedFeedName(feed);
  const { currentData: storedFeed } = useGetCachedFeedQuery(cacheName ?? skipToken);
  // An empty copy would hide the loading and error states.
  const cachedFeed = storedFeed?.posts.length ? storedFeed : undefined;

  const data = useMemo(() => {
    const posts = currentData?.pages.flatMap(({ items }) => items) ?? cachedFeed?.posts;
    return posts?.filter(({ authorId }) => !hiddenUserIds.includes(authorId));
  }, [currentData, cachedFeed, hiddenUserIds]);

  return {
    data,
    cachedAt: cachedFeed?.savedAt,
    error: isFetching ? undefined : error,
    refetch: () => refetch({ refetchCachedPages: false }),
    fetchNextPage: hasNextPage ? () => !isFetching && fetchNextPage() : undefined,
  };
}
