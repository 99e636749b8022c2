import { z } from 'zod';

import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../documents';

import { claimedCaseSchema, queueSummarySchema } from './cases';
import { rejectReasonSchema } from './rejectReasons';
import { QUEUE_IDS } from './schema';
import { USER_COMMANDS } from './userCommands';

export const MAX_NOTE_LENGTH = 200;
export const MAX_SKIPPED_CASE_COUNT = 50;

const MAX_CASE_KEY_LENGTH = 300;

const decisionSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('approved') }),
  z.object({
    outcome: z.literal('rejected'),
    reason: rejectReasonSchema,
    /** The moderator's own words to the author. */
    note: z.string().trim().max(MAX_NOTE_LENGTH).optional(),
  }),
]);

export type Decision = z.infer<typeof decisionSchema>;

export const MODERATION_COMMANDS = {
  ...USER_COMMANDS,
  listQueueSummaries: defineCommand('moderator', z.null(), z.array(queueSummarySchema)),
  claimCases: defineCommand(
    'moderator',
    z.object({
      queue: z.enum(QUEUE_IDS),
      skippedCaseIds: z.array(idSchema).max(MAX_SKIPPED_CASE_COUNT).optional(),
    }),
    z.array(claimedCaseSchema),
  ),
  decideCase: defineCommand(
    'moderator',
    z.object({
      caseId: idSchema,
      /** `getCaseKey` of the case as the moderator saw it. */
      caseKey: z.string().max(MAX_CASE_KEY_LENGTH),
      decision: decisionSchema,
    }),
    z.null(),
  ),
  undoDecision: defineCommand('moderator', z.object({ caseId: idSchema }), z.null()),
  appealPost: defineCommand('member', z.object({ postId: idSchema }), z.null()),
};
