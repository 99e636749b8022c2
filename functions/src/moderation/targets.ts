import type { Transaction } from 'firebase-admin/firestore';

import type { Decision } from '@/domain/moderation/commands';
import type { TargetType } from '@/domain/moderation/schema';

import { applyChallengeDecision } from '../challenges/creatorChallenges';
import { applyCommentDecision } from '../comments/publishComment';
import { applySelfieFormDecision } from '../consent/selfieFormDecisions';
import { applyGroupDecision } from '../groups/moderateGroup';
import { applyMessageDecision } from '../messages/moderateMessage';
import { applyPostDecision } from '../posts/publishPost';
import { applyQuizDecision } from '../quizzes/moderateQuiz';
import { applyReportDecision } from '../reports/applyReportDecision';

/** Applies a decision to the content. It may read first, and does nothing when the content is gone. */
export type ModerationTarget = (
  transaction: Transaction,
  targetId: string,
  decision: Decision,
  now: number,
) => Promise<void>;

export const MODERATION_TARGETS: Record<TargetType, ModerationTarget> = {
  challenge: applyChallengeDecision,
  comment: applyCommentDecision,
  consentForm: applySelfieFormDecision,
  group: applyGroupDecision,
  message: applyMessageDecision,
  post: applyPostDecision,
  quiz: applyQuizDecision,
  report: applyReportDecision,
};
