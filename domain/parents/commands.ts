import { z } from 'zod';

import { accountSchema, togglesSchema } from '../accounts/schema';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

const childSummarySchema = accountSchema.pick({
  id: true,
  username: true,
  avatarId: true,
  status: true,
  toggles: true,
});

export type ChildSummary = z.infer<typeof childSummarySchema>;

export const PARENT_COMMANDS = {
  listChildren: defineCommand('parent', z.null(), z.array(childSummarySchema)),
  setChildToggles: defineCommand(
    'parent',
    z.object({ childId: idSchema, toggles: togglesSchema.partial() }),
    z.null(),
  ),
  createChildSignInCode: defineCommand(
    'parent',
    z.object({ childId: idSchema }),
    z.object({ code: z.string() }),
  ),
};
