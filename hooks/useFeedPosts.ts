import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { showErrorToast } from '@/components/errors';
import { useAccount } from '@/context/AccountContext';
import { getCachedFeedName } from '@/services/feedCache';
import type { Feed } from '@/services/feeds';
import type { ViewedPost } from '@/services/posts';
import { useAppSelector } from '@/store';
import { selectIsFeedAutoRefreshed, useGetCachedFeedQuery, useGetFeedInfiniteQuery } from '@/store/postsApi';

import type { ListSource } from './listSource';

interface FeedSource extends ListSource<ViewedPost> {
  /** When `data` was saved on the device; defined only while the server cannot be reached. */
  cachedAt?: number;
}

/** Returns the posts of `feed` loaded so far, or else its offline copy, without those of blocked users. */
export function useFeedPosts(feed: Feed): FeedSource {
  const { hiddenUserIds } = useAccount();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const refetchOnReconnect = useAppSelector((state) => selectIsFeedAutoRefreshed(state, feed));
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } = useGetFeedInfiniteQuery(
    feed,
    { refetchOnReconnect },
  );
  const cacheName = currentData ? null : getCachedFeedName(feed);
  const { currentData: storedFeed } = useGetCachedFeedQuery(cacheName ?? skipToken);
  // An empty copy would hide the loading and error states.
  const cachedFeed = storedFeed?.posts.length ? storedFeed : undefined;

  const data = useMemo(() => {
    const posts = currentData?.pages.flatMap(({ items }) => items) ?? cachedFeed?.posts;
    return posts?.filter(({ authorId }) => !hiddenUserIds.includes(authorId));
  }, [currentData, cachedFeed, hiddenUserIds]);

  const refetchFirstPage = async (): Promise<void> => {
    const result = await refetch({ refetchCachedPages: false });
    // A list with posts shows its error after the last one, out of view.
    if (result.error && data?.length) showErrorToast(result.error);
  };

  return {
    data,
    cachedAt: error || !isOnline ? cachedFeed?.savedAt : undefined,
    error: isFetching ? undefined : error,
    refetch: refetchFirstPage,
    fetchNextPage: hasNextPage ? () => !isFetching && fetchNextPage() : undefined,
  };
}
