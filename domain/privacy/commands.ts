import { z } from 'zod';

import { typedKeySchema } from '../accounts/commands';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

export const EXPORT_LINK_LIFETIME_HOURS = 24;

/** `code` is the one that `requestConfirmationCode` e-mails to the parent. */
const confirmedRequestSchema = z.object({ childId: idSchema, code: typedKeySchema });

export const PRIVACY_COMMANDS = {
  requestConfirmationCode: defineCommand('parent', z.null(), z.null()),
  exportChildData: defineCommand('parent', confirmedRequestSchema, z.null()),
  deleteChildAccount: defineCommand(
    'parent',
    confirmedRequestSchema,
    z.object({ isParentDeleted: z.boolean() }),
  ),
  /** Anonymous, because the device of a deleted account can no longer refresh its token. */
  isAccountDeleted: defineCommand('anonymous', z.object({ userId: idSchema }), z.boolean()),
};
