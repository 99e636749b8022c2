import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { Feed } from '@/services/feeds';
import type { ViewedPost } from '@/services/posts';
import { useGetFeedInfiniteQuery } from '@/store/postsApi';

import type { ListSource } from './listSource';

/** Returns the posts of `feed` loaded so far, without those of blocked users. */
export function useFeedPosts(feed: Feed): ListSource<ViewedPost> {
  const { hiddenUserIds } = useAccount();
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useGetFeedInfiniteQuery(feed);
  const data = useMemo(
    () =>
      currentData?.pages
        .flatMap(({ items }) => items)
        .filter(({ authorId }) => !hiddenUserIds.includes(authorId)),
    [currentData, hiddenUserIds],
  );

  return {
    data,
    error: isFetching ? undefined : error,
    refetch: () => refetch({ refetchCachedPages: false }),
    fetchNextPage: hasNextPage ? () => !isFetching && fetchNextPage() : undefined,
  };
}
