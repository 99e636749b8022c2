import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

export const MESSAGE_COMMANDS = {
  deleteMessage: defineCommand('child', z.object({ messageId: idSchema }), z.null()),
};
