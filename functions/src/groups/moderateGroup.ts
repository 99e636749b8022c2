import { awardBadge } from '../accounts/accountRecords';
import type { ModerationTarget } from '../moderation/targets';
import { writeNotification } from '../notifications/writeNotification';
import type { ReportTarget } from '../reports/reportTargets';

import { groups } from './collections';
import { closeGroup, formatGroupText, listMembers } from './groupRecords';

/** Applies a moderator's decision to a pending Group. Its owner keeps a rejected one, to read the reason. */
export const applyGroupDecision: ModerationTarget = async (transaction, groupId, decision) => {
  const group = await groups.find(groupId, transaction);
  if (group?.state !== 'pending' || group.ownerId === null) return;

  if (decision.outcome === 'rejected') {
    transaction.update(groups.doc(groupId), { state: 'rejected', rejectReason: decision.reason });
  } else {
    transaction.update(groups.doc(groupId), { state: 'active' });
    awardBadge(transaction, group.ownerId, 'firstGroup');
  }
};

export const groupReportTarget: ReportTarget = {
  async findContent(transaction, groupId) {
    const group = await groups.find(groupId, transaction);
    if (!group?.ownerId) return null;
    return { authorId: group.authorId ?? group.ownerId, text: formatGroupText(group) };
  },
  async removeContent(transaction, groupId, rejectReason, now) {
    const group = await groups.find(groupId, transaction);
    if (!group) return;
    closeGroup(transaction, groupId, await listMembers(transaction, groupId), 'removed');
    if (group.ownerId !== null) {
      writeNotification(
        transaction,
        { userId: group.ownerId, type: 'groupRemoved', refId: groupId, rejectReason },
        now,
      );
    }
  },
};
