import { z } from 'zod';

import { authorSchema } from '../accounts/schema';
import { timestampSchema } from '../documents';
import { rejectReasonSchema } from '../moderation/rejectReasons';

import { groupIconIdSchema } from './icons';

export const GROUP_LIMITS = {
  maxOwnedGroups: 5,
  maxMembers: 500,
  maxNameLength: 40,
  maxTopicLength: 30,
  maxDescriptionLength: 200,
};

/** One line of text. The error messages are shown beside the form's field. */
function createLineSchema(maxLength: number, emptyMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, `That’s a bit long. Use ${maxLength} letters or fewer.`)
    .regex(/[\p{L}\p{N}]/u, emptyMessage);
}

/** What a Group's author supplies. The form and the server both validate against it. */
export const groupContentSchema = z.object({
  name: createLineSchema(GROUP_LIMITS.maxNameLength, 'Give your Group a name.'),
  topic: createLineSchema(GROUP_LIMITS.maxTopicLength, 'Type a topic, or pick one below.'),
  description: createLineSchema(GROUP_LIMITS.maxDescriptionLength, 'Tell others what your Group is for.'),
  iconId: groupIconIdSchema,
});

/** `groups/{id}`. */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  topic: z.string(),
  description: z.string(),
  iconId: groupIconIdSchema,
  /** Who wrote the text; null once that account is banned or deleted. */
  authorId: z.string().nullable(),
  /** Null for an `archived` or `removed` Group, which has no members. */
  ownerId: z.string().nullable(),
  memberCount: z.number(),
  state: z.enum(['pending', 'active', 'rejected', 'archived', 'removed']),
  rejectReason: rejectReasonSchema.nullable(),
  /** A map, because a query can test several of its keys but only one element of an array. */
  searchPrefixes: z.record(z.string(), z.literal(true)),
  createdAt: timestampSchema,
});

/** `groupMembers/{groupId}_{userId}`. */
export const groupMemberSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  user: authorSchema,
  role: z.enum(['owner', 'member']),
  joinedAt: timestampSchema,
});

export type Group = z.infer<typeof groupSchema>;
export type GroupContent = z.infer<typeof groupContentSchema>;
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** The states in which a Group counts toward `maxOwnedGroups`. */
export const OWNED_GROUP_STATES: Group['state'][] = ['pending', 'active'];

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}
