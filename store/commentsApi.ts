import type { NewComment } from '@/domain/comments/schema';
import { createComment } from '@/services/comments';

import { api, createCommandQueryFn, createQueryFn } from './api';
import { requireConnection } from './requireConnection';

const commentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createComment: build.mutation({
      queryFn: requireConnection(
        createQueryFn((comment: NewComment, { firestore, getAccount }) =>
          createComment(firestore, getAccount().id, comment),
        ),
      ),
    }),
    deleteComment: build.mutation({ queryFn: createCommandQueryFn('deleteComment') }),
  }),
});

export const { useCreateCommentMutation, useDeleteCommentMutation } = commentsApi;
