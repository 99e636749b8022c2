import {
  type CachedFeed,
  type CachedFeedName,
  getCachedFeedName,
  readCachedFeed,
  writeCachedFeed,
} from '@/services/feedCache';
import { type Feed, fetchFeedPage } from '@/services/feeds';
import type { Cursor, Page } from '@/services/firebase/reads';
import { fetchPost, setLike, type ViewedPost } from '@/services/posts';

import type { AppThunk, RootState } from '.';
import { api, createCommandQueryFn, createQueryFn } from './api';
import { likeRequested, likeSettled } from './likesSlice';
import { requireConnection } from './requireConnection';

interface LikeChange {
  postId: string;
  isLiked: boolean;
}

const MAX_AUTO_REFRESH_PAGE_COUNT = 3;

/**
 * An automatic refresh reads every loaded page again, so a feed that was scrolled further waits for the
 * user's own refresh. The user's own posts always refresh, because they show moderation decisions.
 */
function isAutoRefreshed(feed: Feed, pageCount = 0): boolean {
  return feed.kind === 'own' || pageCount <= MAX_AUTO_REFRESH_PAGE_COUNT;
}

const postsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery<Page<ViewedPost>, Feed, Cursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(async ({ queryArg: feed, pageParam: cursor }, { firestore, getAccount }) => {
        const viewer = getAccount();
        const page = await fetchFeedPage(firestore, viewer, feed, cursor);
        const cacheName = getCachedFeedName(feed);
        // A full device loses only the offline copy.
        if (cacheName && cursor === null) writeCachedFeed(viewer.id, cacheName, page.items).catch(() => {});
        return page;
      }),
      providesTags: (data, _error, feed) => (isAutoRefreshed(feed, data?.pages.length) ? ['Posts'] : []),
      // A list reports its end again only when its data changes, and a refetch can hide that report.
      structuralSharing: false,
    }),
    getCachedFeed: build.query<CachedFeed | null, CachedFeedName>({
      queryFn: createQueryFn((name, { getAccount }) => readCachedFeed(getAccount().id, name)),
      keepUnusedDataFor: 0,
    }),
    getPost: build.query<ViewedPost, string>({
      queryFn: createQueryFn((postId, { firestore, getAccount }) =>
        fetchPost(firestore, getAccount().id, postId),
      ),
      providesTags: ['Posts'],
    }),
    setLike: build.mutation<void, LikeChange>({
      queryFn: requireConnection(
        createQueryFn(({ postId, isLiked }: LikeChange, { firestore, getAccount }) =>
          setLike(firestore, getAccount().id, postId, isLiked),
        ),
      ),
      async onQueryStarted(change, { dispatch, queryFulfilled, requestId }) {
        dispatch(likeRequested({ ...change, requestId }));
        const isStored = await queryFulfilled.then(
          () => true,
          () => false,
        );
        dispatch(likeSettled({ ...change, requestId, isStored }));
      },
    }),
    deletePost: build.mutation({ queryFn: createCommandQueryFn('deletePost'), invalidatesTags: ['Posts'] }),
  }),
});

export const {
  useGetFeedInfiniteQuery,
  useGetCachedFeedQuery,
  useGetPostQuery,
  useSetLikeMutation,
  useDeletePostMutation,
} = postsApi;

export function selectIsFeedAutoRefreshed(state: RootState, feed: Feed): boolean {
  return isAutoRefreshed(feed, postsApi.endpoints.getFeed.select(feed)(state).data?.pages.length);
}

/** Returns the copy of a post that a loaded or cached feed holds. */
export function selectListedPost(state: RootState, postId: string): ViewedPost | undefined {
  const { endpoints, util } = postsApi;
  const loadedPosts = util
    .selectCachedArgsForQuery(state, 'getFeed')
    .flatMap((feed) => endpoints.getFeed.select(feed)(state).data?.pages ?? [])
    .flatMap(({ items }) => items);
  const cachedPosts = util
    .selectCachedArgsForQuery(state, 'getCachedFeed')
    .flatMap((name) => endpoints.getCachedFeed.select(name)(state).data?.posts ?? []);
  return [...loadedPosts, ...cachedPosts].find(({ id }) => id === postId);
}

/** Changes every loaded feed in the store, with no request. */
function updateFeedPages(updatePage: (page: Page<ViewedPost>) => void): AppThunk {
  return (dispatch, getState) => {
    for (const feed of postsApi.util.selectCachedArgsForQuery(getState(), 'getFeed')) {
      dispatch(postsApi.util.updateQueryData('getFeed', feed, ({ pages }) => pages.forEach(updatePage)));
    }
  };
}

export function setCommentCount(postId: string, commentCount: number): AppThunk {
  return updateFeedPages(({ items }) => {
    const post = items.find(({ id }) => id === postId);
    if (post) post.commentCount = commentCount;
  });
}

/** Reaches the feeds that are not refreshed automatically. */
export function removeListedPost(postId: string): AppThunk {
  return updateFeedPages(({ items }) => {
    const index = items.findIndex(({ id }) => id === postId);
    if (index >= 0) items.splice(index, 1);
  });
}
