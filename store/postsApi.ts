import { type Feed, fetchFeedPage } from '@/services/feeds';
import type { Cursor, Page } from '@/services/firebase/reads';
import { fetchPost, setLike, type ViewedPost } from '@/services/posts';

import { api, createCommandQueryFn, createQueryFn } from './api';
import { likeChanged } from './likesSlice';

const postsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery<Page<ViewedPost>, Feed, Cursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg, pageParam }, { firestore, getAccount }) =>
        fetchFeedPage(firestore, getAccount(), queryArg, pageParam),
      ),
      providesTags: ['Posts'],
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

export const { useGetFeedInfiniteQuery, useGetPostQuery, useSetLikeMutation, useDeletePostMutation } =
  postsApi;
