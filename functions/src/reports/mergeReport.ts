import { toAuthor } from '@/domain/accounts/schema';
import type { QueueId } from '@/domain/moderation/schema';
import { REPORT_REASONS, type ReportTargetType } from '@/domain/reports/schema';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';
import { moderationCases } from '../moderation/cases';
import { buildUsernameIndex } from '../privacy/usernameIndex';

import { reports } from './collections';
import { formatSubjectKey, getReportCaseId } from './reportCases';
import { REPORT_TARGETS } from './reportTargets';

const REPORT_QUEUES: Record<ReportTargetType, QueueId> = {
  comment: 'text',
  group: 'groups',
  message: 'text',
  post: 'reports',
  user: 'reports',
};

/** Adds a report to its target's open case, or opens the case. Idempotent. */
export function mergeReport(reportId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const report = await reports.find(reportId, transaction);
    if (!report || report.isScreened) return;
    const caseId = getReportCaseId(report);
    const [content, previousCase] = await Promise.all([
      REPORT_TARGETS[report.targetType].findContent(transaction, report.targetId),
      moderationCases.find(caseId, transaction),
    ]);
    const author = content && (await accounts.find(content.authorId, transaction));
    if (!content || !author) {
      transaction.update(reports.doc(reportId), { isScreened: true, state: 'dismissed' });
      return;
    }

    const openCase = previousCase?.state === 'open' ? previousCase : null;
    const reportReasons = [...(openCase?.reportReasons ?? []), report.reason];
    const isUrgent = reportReasons.some((reason) => REPORT_REASONS[reason].isUrgent);
    transaction.set(moderationCases.doc(caseId), {
      tags: [],
      image: null,
      ...content,
      ...buildUsernameIndex('moderationCases', content),
      queue: isUrgent ? 'urgent' : REPORT_QUEUES[report.targetType],
      state: 'open',
      targetType: 'report',
      targetId: formatSubjectKey(report),
      author: toAuthor(author),
      title: `Reported ${report.targetType}`,
      reviewCategory: null,
      reportReasons,
      // A further report keeps the case's lease and its position in the queue.
      leaseHolderId: openCase?.leaseHolderId ?? null,
      leaseExpiresAt: openCase?.leaseExpiresAt ? new Date(openCase.leaseExpiresAt) : null,
      createdAt: new Date(openCase?.createdAt ?? now),
    });
    transaction.update(reports.doc(reportId), { isScreened: true });
  });
}
