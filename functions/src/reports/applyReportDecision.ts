import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';

import { reports } from './collections';
import { parseSubjectKey } from './reportCases';
import { REPORT_TARGETS } from './reportTargets';

/** The outcome is about the reported content: `rejected` removes it, and `approved` keeps it. */
export const applyReportDecision: ModerationTarget = async (transaction, subjectKey, decision, now) => {
  const { targetType, targetId } = parseSubjectKey(subjectKey);
  const openReports = await reports.list(
    reports.ref
      .where('targetType', '==', targetType)
      .where('targetId', '==', targetId)
      .where('state', '==', 'open'),
    transaction,
  );

  if (decision.outcome === 'rejected') {
    await REPORT_TARGETS[targetType].removeContent(transaction, targetId, decision.reason, now);
  }
  // The moderator has not seen a report that is still to be merged, so it stays open.
  for (const { id, reporterId } of openReports.filter(({ isScreened }) => isScreened)) {
    transaction.update(reports.doc(id), {
      state: decision.outcome === 'rejected' ? 'actioned' : 'dismissed',
      decidedAt: new Date(now),
    });
    writeNotification(transaction, { userId: reporterId, type: 'reportReviewed', refId: id }, now);
  }
};
