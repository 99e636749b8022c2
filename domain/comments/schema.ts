import { z } from 'zod';

import { timestampSchema } from '../documents';
import { postSchema } from '../posts/schema';

/** `firestore.rules` holds the same limit. */
export const MAX_COMMENT_LENGTH = 150;

/** `comments/{id}`. It is moderated like a post, and has its post's `groupId`. */
export const commentSchema = postSchema
  .pick({
    id: true,
    authorId: true,
    author: true,
    groupId: true,
    state: true,
    isScreened: true,
    mentionedUsers: true,
    rejectReason: true,
  })
  .extend({ postId: z.string(), text: z.string(), createdAt: timestampSchema });

export type PostComment = z.infer<typeof commentSchema>;
export type NewComment = Pick<PostComment, 'id' | 'postId' | 'groupId' | 'text'>;
