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
import { likeChanged } from './likesSlice';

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
      providesTags: ['Posts'],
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
    setLike: build.mutation<void, { postId: string; isLiked: boolean }>({
      queryFn: createQueryFn(({ postId, isLiked }, { firestore, getAccount }) =>
        setLike(firestore, getAccount().id, postId, isLiked),
      ),
      async onQueryStarted({ postId, isLiked }, { dispatch, queryFulfilled }) {
        dispatch(likeChanged({ postId, isLiked }));
        await queryFulfilled.catch(() => dispatch(likeChanged({ postId, isLiked: !isLiked })));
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

/** Updates the post's card in every loaded feed, with no request. */
export function setCommentCount(postId: string, commentCount: number): AppThunk {
  return (dispatch, getState) => {
    for (const feed of postsApi.util.selectCachedArgsForQuery(getState(), 'getFeed')) {
      dispatch(
        postsApi.util.updateQueryData('getFeed', feed, ({ pages }) => {
          const post = pages.flatMap(({ items }) => items).find(({ id }) => id === postId);
          if (post) post.commentCount = commentCount;
        }),
      );
    }
  };
}
