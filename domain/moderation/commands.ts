import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';
import { rejectReasonSchema } from './rejectReasons';

const decisionSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('approved') }),
  z.object({ outcome: z.literal('rejected'), reason: rejectReasonSchema }),
]);

export type Decision = z.infer<typeof decisionSchema>;

export const MODERATION_COMMANDS = {
  decideCase: defineCommand('moderator', z.object({ caseId: idSchema, decision: decisionSchema }), z.null()),
};
