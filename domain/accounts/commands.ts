import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';
import { toAlphanumericKey } from '../typedInput';

import { avatarIdSchema } from './avatars';
import { emailSchema } from './email';
import { usernameSchema } from './usernames';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CONSENT_RESENDS_PER_DAY = 3;

/** A username or code as a person types it. */
export const typedKeySchema = z.string().max(100).transform(toAlphanumericKey);

const loginSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('child'), username: typedKeySchema }),
  z.object({ kind: z.enum(['parent', 'staff']), email: emailSchema }),
]);

export type Login = z.infer<typeof loginSchema>;

export const ACCOUNT_COMMANDS = {
  signUp: defineCommand(
    'anonymous',
    z.object({
      /** Generated once per form, so that a repeated request returns the same account. */
      requestId: z.uuid(),
      birthYearMonth: z.string().max(20),
      username: usernameSchema,
      avatarId: avatarIdSchema,
      parentEmail: emailSchema.nullable(),
    }),
    z.object({ token: z.string(), recoveryCode: z.string().nullable() }),
  ),
  requestSignInCode: defineCommand('anonymous', z.object({ login: loginSchema }), z.null()),
  verifySignInCode: defineCommand(
    'anonymous',
    z.object({ login: loginSchema, code: typedKeySchema }),
    z.object({ token: z.string() }),
  ),
  resendConsentRequest: defineCommand(
    'pendingChild',
    z.object({ correctedEmail: emailSchema.nullable() }),
    z.object({ isSent: z.boolean() }),
  ),
  banUser: defineCommand(
    'moderator',
    z.object({ userId: idSchema, reason: z.string().trim().min(1).max(300) }),
    z.null(),
  ),
};
