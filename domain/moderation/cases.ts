import { z } from 'zod';

import { groupSchema } from '../groups/schema';
import { messageSchema } from '../messages/schema';
import { pictureIdSchema } from '../pictures';
import { type Post, postSchema } from '../posts/schema';
import { quizDefinitionSchema } from '../quizzes/schema';

import { authorHistorySchema } from './history';
import { CONTENT_REJECT_REASON_IDS, FORM_REJECT_REASON_IDS, type RejectReason } from './rejectReasons';
import { type ModerationCase, moderationCaseSchema } from './schema';

/** Firestore bills a count per 1,000 matches, so counting no further keeps it at one read. */
export const MAX_QUEUE_COUNT = 1000;

export const queueSummarySchema = z.object({
  queue: moderationCaseSchema.shape.queue,
  caseCount: z.number(),
  oldestCreatedAt: z.number().nullable(),
});

const conversationEntrySchema = messageSchema
  .pick({ id: true, author: true, text: true, stickerId: true, gifId: true })
  .extend({ isUnderReview: z.boolean() });

const caseContextSchema = z.object({
  /** The post under review, or the one that a comment is on. */
  post: postSchema.nullable(),
  /** The Group under review, or the one that a message is in. */
  group: groupSchema.nullable(),
  /** The picture of a creator's challenge. */
  pictureId: pictureIdSchema.nullable(),
  quiz: quizDefinitionSchema.nullable(),
  /** A comment or message among its neighbors, oldest first. */
  conversation: z.array(conversationEntrySchema),
});

/** A case with everything that its screen shows, so that showing it needs no request. */
export const claimedCaseSchema = moderationCaseSchema.extend({
  context: caseContextSchema,
  history: authorHistorySchema,
});

export type QueueSummary = z.infer<typeof queueSummarySchema>;
export type ConversationEntry = z.infer<typeof conversationEntrySchema>;
export type CaseContext = z.infer<typeof caseContextSchema>;
export type ClaimedCase = z.infer<typeof claimedCaseSchema>;

/** Identifies one version of a case: an appeal or a resubmission reopens it under the same id, and a report adds to it. */
export function getCaseKey({ id, createdAt, reportReasons }: ModerationCase): string {
  return `${id}_${createdAt}_${reportReasons.length}`;
}

export function listRejectReasons({ targetType }: ModerationCase): RejectReason[] {
  return targetType === 'consentForm' ? FORM_REJECT_REASON_IDS : CONTENT_REJECT_REASON_IDS;
}

/** Upholding a report erases the content, and deciding a consent form erases its photo. */
export function canUndoDecision({ targetType }: ModerationCase, outcome: 'approved' | 'rejected'): boolean {
  return targetType !== 'consentForm' && !(targetType === 'report' && outcome === 'rejected');
}

/** A text post that screening blocked is erased, which leaves nothing to look at again. */
export function canAppealPost({ state, isAppealed, caption, mediaUrl }: Post): boolean {
  return state === 'rejected' && !isAppealed && (caption !== '' || mediaUrl !== null);
}
