import { z } from 'zod';

import { timestampSchema } from '../documents';

import { avatarIdSchema } from './avatars';
import { badgeIdSchema } from './badges';
import { quietHoursSchema, quietWindowSchema } from './quietHours';

export const togglesSchema = z.object({ chat: z.boolean(), posting: z.boolean(), filters: z.boolean() });

/** `accounts/{uid}`: private to its user, and the source of every authorization decision. */
export const accountSchema = z.object({
  id: z.string(),
  role: z.enum(['child', 'creator', 'moderator', 'parent']),
  status: z.enum(['pending_consent', 'active', 'muted', 'banned', 'deleted']),
  /** A child's generated name, a creator's or moderator's display name, or empty for a parent. */
  username: z.string(),
  avatarId: avatarIdSchema,
  birthYearMonth: z.string().nullable(),
  parentId: z.string().nullable(),
  toggles: togglesSchema,
  consent: z.object({ method: z.string(), noticeVersion: z.number(), grantedAt: timestampSchema }).nullable(),
  /** The state of the latest consent e-mail: `delayed` is retried, `bounced` needs another address. */
  consentEmailState: z.enum(['sending', 'sent', 'delayed', 'bounced']).nullable(),
  /** When the e-mail that confirms the consent is due; null once it is sent. */
  confirmationDueAt: timestampSchema.nullable().default(null),
  /** A teenager's unanswered request for a parent. `parentId` stays null until the approval. */
  parentInvitation: z.object({ parentId: z.string(), expiresAt: timestampSchema }).nullable().default(null),
  hasSelfieConsent: z.boolean(),
  /** The latest signed form. `isEmailDue` is true until the parent is told the moderator's decision. */
  selfieForm: z
    .object({
      state: z.enum(['pending', 'approved', 'rejected']),
      updatedAt: timestampSchema,
      isEmailDue: z.boolean(),
    })
    .nullable()
    .default(null),
  quietHours: quietHoursSchema.nullable().default(null),
  /** The current or next occurrence of `quietHours`. A scheduled job advances it. */
  quietWindow: quietWindowSchema.nullable().default(null),
  friendIds: z.array(z.string()),
  /** Users whom this user blocked, and users who blocked this user. */
  hiddenUserIds: z.array(z.string()),
  mutedUntil: timestampSchema.nullable(),
  /** A token is valid only while its `sessionVersion` claim equals this. */
  sessionVersion: z.number(),
  isContentRemovalPending: z.boolean(),
  createdAt: timestampSchema,
});

/** `users/{uid}`: the public profile of a consented child or a creator. */
export const userSchema = z.object({
  id: z.string(),
  username: z.string(),
  avatarId: avatarIdSchema,
  isCreator: z.boolean(),
  badges: z.array(badgeIdSchema),
  postCount: z.number(),
});

/** The copy of a profile that content carries, so that no card needs a read of its own. */
export const authorSchema = userSchema.pick({ username: true, avatarId: true, isCreator: true });

export type Account = z.infer<typeof accountSchema>;
export type Role = Account['role'];
export type Toggles = z.infer<typeof togglesSchema>;
export type User = z.infer<typeof userSchema>;
export type Author = z.infer<typeof authorSchema>;

export function toAuthor({
  username,
  avatarId,
  role,
}: Pick<Account, 'username' | 'avatarId' | 'role'>): Author {
  return { username, avatarId, isCreator: role === 'creator' };
}
