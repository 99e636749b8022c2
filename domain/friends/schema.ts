import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';

export const MAX_FRIENDS = 200;

export const friendshipSchema = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  status: z.enum(['requested', 'accepted', 'declined']),
  createdAt: timestampSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;

/** Two users have one friendship document, whichever of them asks. */
export function getFriendshipId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join('_');
}

/** `blocks/{userId}_{blockedUserId}`. It holds a copy of the profile, which its owner can no longer read. */
export const blockSchema = z.object({
  id: z.string(),
  userId: z.string(),
  blockedUserId: z.string(),
  blockedUser: authorSchema,
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;

export function getBlockId(userId: string, blockedUserId: string): string {
  return `${userId}_${blockedUserId}`;
}

/** `follows/{userId}_{creatorId}`. */
export const followSchema = z.object({
  userId: z.string(),
  creatorId: z.string(),
  createdAt: timestampSchema,
});

export type Follow = z.infer<typeof followSchema>;

export function getFollowId(userId: string, creatorId: string): string {
  return `${userId}_${creatorId}`;
}
