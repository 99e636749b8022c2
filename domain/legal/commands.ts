import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';

export const LEGAL_COMMANDS = {
  getOperator: defineCommand('anonymous', z.null(), z.object({ name: z.string(), contact: z.string() })),
};
