import { z } from 'zod';

import { avatarIdSchema } from '../accounts/avatars';
import { typedKeySchema } from '../accounts/commands';
import { emailSchema } from '../accounts/email';
import { accountSchema } from '../accounts/schema';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';
import { postSchema } from '../posts/schema';

import { namedAuditEntrySchema } from './audit';
import { authorHistorySchema } from './history';
import { CONTENT_REJECT_REASON_IDS } from './rejectReasons';

export const MAX_REASON_LENGTH = 300;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MUTE_DURATIONS = [
  { hours: 1, label: '1 hour' },
  { hours: 24, label: '1 day' },
  { hours: 72, label: '3 days' },
  { hours: 168, label: '1 week' },
] as const;

/** The error messages are shown beside the form's field. */
export const reasonSchema = z
  .string()
  .trim()
  .min(1, 'Write a reason.')
  .max(MAX_REASON_LENGTH, `Use ${MAX_REASON_LENGTH} characters or fewer.`);

export const displayNameSchema = z
  .string()
  .trim()
  .regex(/[\p{L}\p{N}]/u, 'Type a display name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);

const userActionSchema = z.object({ userId: idSchema, reason: reasonSchema });
const contentTypeSchema = z.enum(['post', 'comment', 'message', 'group']);

const userSummarySchema = accountSchema.pick({
  id: true,
  username: true,
  avatarId: true,
  role: true,
  status: true,
  mutedUntil: true,
  createdAt: true,
});

const userRecordSchema = userSummarySchema.extend({
  /** A moderator never sees a parent's address. */
  staffEmail: z.string().nullable(),
  history: authorHistorySchema,
});

const userContentSchema = z.object({
  id: z.string(),
  text: z.string(),
  post: postSchema.nullable(),
  createdAt: z.number(),
});

/** A cursor is the id of the previous page's last document. */
function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export type ContentType = z.infer<typeof contentTypeSchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type UserRecord = z.infer<typeof userRecordSchema>;
export type UserContent = z.infer<typeof userContentSchema>;

export const USER_COMMANDS = {
  findUsers: defineCommand('moderator', z.object({ name: typedKeySchema }), z.array(userSummarySchema)),
  getUserRecord: defineCommand('moderator', z.object({ userId: idSchema }), userRecordSchema),
  listUserContent: defineCommand(
    'moderator',
    z.object({ userId: idSchema, contentType: contentTypeSchema, cursor: idSchema.nullable() }),
    createPageSchema(userContentSchema),
  ),
  removeContent: defineCommand(
    'moderator',
    z.object({
      contentType: contentTypeSchema,
      contentId: idSchema,
      reason: z.enum(CONTENT_REJECT_REASON_IDS),
    }),
    z.null(),
  ),
  muteUser: defineCommand(
    'moderator',
    userActionSchema.extend({ hours: z.literal(MUTE_DURATIONS.map(({ hours }) => hours)) }),
    z.null(),
  ),
  unmuteUser: defineCommand('moderator', userActionSchema, z.null()),
  unbanUser: defineCommand('moderator', userActionSchema, z.null()),
  inviteStaff: defineCommand(
    'moderator',
    z.object({
      email: emailSchema,
      role: z.enum(['moderator', 'creator']),
      displayName: displayNameSchema,
      avatarId: avatarIdSchema,
    }),
    z.object({ isSent: z.boolean() }),
  ),
  revokeStaff: defineCommand('moderator', userActionSchema, z.null()),
  listAuditEntries: defineCommand(
    'moderator',
    z.object({ subjectId: idSchema.nullable(), cursor: idSchema.nullable() }),
    createPageSchema(namedAuditEntrySchema),
  ),
};
