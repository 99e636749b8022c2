import type { Transaction } from 'firebase-admin/firestore';

import type { RejectReason } from '@/domain/moderation/rejectReasons';
import type { ModerationCase } from '@/domain/moderation/schema';
import type { ReportTargetType } from '@/domain/reports/schema';

import { commentReportTarget } from '../comments/commentReportTarget';
import { groupReportTarget } from '../groups/moderateGroup';
import { messageReportTarget } from '../messages/moderateMessage';
import { postReportTarget } from '../posts/postReportTarget';

import { userReportTarget } from './userReportTarget';

type ReportedContent = Pick<ModerationCase, 'authorId' | 'text'> &
  Partial<Pick<ModerationCase, 'tags' | 'image'>>;

export interface ReportTarget {
  /** Returns the copy that the moderator sees, or null when the content is gone. It only reads. */
  findContent: (transaction: Transaction, targetId: string) => Promise<ReportedContent | null>;
  /** Applies an upheld report. It may read first, and does nothing when the content is gone. */
  removeContent: (
    transaction: Transaction,
    targetId: string,
    reason: RejectReason,
    now: number,
  ) => Promise<void>;
}

export const REPORT_TARGETS: Record<ReportTargetType, ReportTarget> = {
  comment: commentReportTarget,
  group: groupReportTarget,
  message: messageReportTarget,
  post: postReportTarget,
  user: userReportTarget,
};
