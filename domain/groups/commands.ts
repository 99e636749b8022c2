import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

import { groupContentSchema } from './schema';

const groupKeySchema = z.object({ groupId: idSchema });

export const GROUP_COMMANDS = {
  /** The app chooses `groupId`, so that a repeated request creates one Group. */
  createGroup: defineCommand('child', groupContentSchema.extend({ groupId: z.uuid() }), z.null()),
  joinGroup: defineCommand('child', groupKeySchema, z.null()),
  leaveGroup: defineCommand('child', groupKeySchema, z.null()),
};
