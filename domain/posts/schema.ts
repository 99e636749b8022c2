import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { gifPlacementSchema } from '../artwork/schema';
import { idSchema, timestampSchema } from '../documents';
import { rejectReasonSchema } from '../moderation/rejectReasons';
import { pictureIdSchema } from '../pictures';

export const POST_LIMITS = { maxCaptionLength: 280, maxTags: 5, maxTagLength: 20, maxMentions: 5 };

export const TEXT_POST_GRADIENTS = ['peach', 'blue', 'violet', 'green'] as const;

/** The card behind a post that has no image. */
export const textStyleSchema = z.object({
  gradient: z.enum(TEXT_POST_GRADIENTS),
  pictureId: pictureIdSchema,
});

const mentionedUserSchema = z.object({ id: z.string(), username: z.string() });

/** What an author supplies. `firestore.rules` holds the same limits. */
export const postContentSchema = z.object({
  caption: z.string().trim().max(POST_LIMITS.maxCaptionLength),
  tags: z
    .array(
      z
        .string()
        .regex(/^[a-z0-9]+$/)
        .max(POST_LIMITS.maxTagLength),
    )
    .max(POST_LIMITS.maxTags),
  groupId: idSchema.nullable(),
});

/** `posts/{id}`. A field with a default is absent until the server writes it. */
export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  kind: z.enum(['art', 'selfie', 'text', 'challenge_entry', 'quiz_share']),
  caption: z.string(),
  tags: z.array(z.string()),
  groupId: z.string().nullable(),
  // The rules cannot list every picture id, so an unknown one reads as no style.
  textStyle: textStyleSchema.nullable().catch(null),
  state: z.enum(['pending', 'published', 'rejected', 'removed']),
  isScreened: z.boolean(),
  createdAt: timestampSchema,
  challengeId: z.string().nullable().default(null),
  quizResult: z
    .object({ quizId: z.string(), quizTitle: z.string(), title: z.string() })
    .nullable()
    .default(null),
  author: authorSchema.nullable().default(null),
  /** Relative to the functions' origin; `MediaStore.get` resolves it. */
  mediaUrl: z.string().nullable().default(null),
  gifs: z.array(gifPlacementSchema).default([]),
  mentions: z.array(z.string()).default([]),
  mentionedUsers: z.array(mentionedUserSchema).default([]),
  rejectReason: rejectReasonSchema.nullable().default(null),
  isAppealed: z.boolean().default(false),
  likeCount: z.number().default(0),
  commentCount: z.number().default(0),
  publishedAt: timestampSchema.nullable().default(null),
});

export type Post = z.infer<typeof postSchema>;
export type PostContent = z.infer<typeof postContentSchema>;
export type TextStyle = z.infer<typeof textStyleSchema>;
export type MentionedUser = z.infer<typeof mentionedUserSchema>;

export function hasImage({ kind }: Pick<Post, 'kind'>): boolean {
  return kind === 'art' || kind === 'selfie' || kind === 'challenge_entry';
}

export function getLikeId(postId: string, userId: string): string {
  return `${postId}_${userId}`;
}
