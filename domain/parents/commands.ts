import { z } from 'zod';

import { emailSchema } from '../accounts/email';
import { quietHoursSchema, timeZoneSchema } from '../accounts/quietHours';
import { accountSchema, togglesSchema } from '../accounts/schema';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

import { activityPageSchema, activitySectionSchema, weekSummarySchema } from './activity';

export const PARENT_IDLE_TIMEOUT_MINUTES = 10;

const MAX_FORM_PHOTO_BASE64_LENGTH = 3_000_000;

export const childSummarySchema = accountSchema.pick({
  id: true,
  username: true,
  avatarId: true,
  status: true,
  mutedUntil: true,
  toggles: true,
  quietHours: true,
  consent: true,
  hasSelfieConsent: true,
  selfieForm: true,
});

export type ChildSummary = z.infer<typeof childSummarySchema>;

const childRequestSchema = z.object({ childId: idSchema });

export const PARENT_COMMANDS = {
  listChildren: defineCommand('parent', z.null(), z.array(childSummarySchema)),
  /** Restarts the idle timeout, as every parent command does, and has no other effect. */
  extendParentSession: defineCommand('parent', z.null(), z.null()),
  setChildToggles: defineCommand(
    'parent',
    childRequestSchema.extend({ toggles: togglesSchema.partial() }),
    z.null(),
  ),
  setQuietHours: defineCommand(
    'parent',
    childRequestSchema.extend({ quietHours: quietHoursSchema.nullable() }),
    z.null(),
  ),
  createChildSignInCode: defineCommand('parent', childRequestSchema, z.object({ code: z.string() })),
  signOutChildEverywhere: defineCommand('parent', childRequestSchema, z.null()),

  getChildWeek: defineCommand(
    'parent',
    childRequestSchema.extend({ timeZone: timeZoneSchema }),
    weekSummarySchema,
  ),
  listChildActivity: defineCommand(
    'parent',
    childRequestSchema.extend({ section: activitySectionSchema, cursor: idSchema.nullable() }),
    activityPageSchema,
  ),
  removeChildPost: defineCommand('parent', childRequestSchema.extend({ postId: idSchema }), z.null()),
  removeChildFriend: defineCommand('parent', childRequestSchema.extend({ friendId: idSchema }), z.null()),

  emailSelfieForm: defineCommand('parent', childRequestSchema, z.null()),
  submitSelfieForm: defineCommand(
    'parent',
    childRequestSchema.extend({ photoBase64: z.string().max(MAX_FORM_PHOTO_BASE64_LENGTH, 'photoInvalid') }),
    z.null(),
  ),
  withdrawSelfieConsent: defineCommand('parent', childRequestSchema, z.null()),

  /** Asks a parent to link to a teenager who signed up without one. */
  inviteParent: defineCommand('child', z.object({ email: emailSchema }), z.null()),
};
