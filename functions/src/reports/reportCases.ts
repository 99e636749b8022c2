import type { Transaction } from 'firebase-admin/firestore';

import type { TargetType } from '@/domain/moderation/schema';
import { reportSchema, type ReportSubject, type ReportTargetType } from '@/domain/reports/schema';

import { getCaseId, moderationCases } from '../moderation/cases';

/** Returns the `targetId` of the one case that holds every report of the subject. */
export function formatSubjectKey({ targetType, targetId }: ReportSubject): string {
  return `${targetType}_${targetId}`;
}

export function parseSubjectKey(subjectKey: string): ReportSubject {
  const [targetType, ...idParts] = subjectKey.split('_');
  return { targetType: reportSchema.shape.targetType.parse(targetType), targetId: idParts.join('_') };
}

export function getReportCaseId(subject: ReportSubject): string {
  return getCaseId('report', formatSubjectKey(subject));
}

/**
 * Deletes the cases that hold a copy of erased content. An open urgent or reported case keeps its text,
 * so that deleting cannot hide a child at risk or a report. Reads and then writes.
 */
export async function withdrawCases(
  transaction: Transaction,
  targetType: TargetType & ReportTargetType,
  targetId: string,
): Promise<void> {
  const caseIds = [getCaseId(targetType, targetId), getReportCaseId({ targetType, targetId })];
  const cases = await Promise.all(caseIds.map((id) => moderationCases.find(id, transaction)));
  for (const { id, state, queue } of cases.filter((moderationCase) => moderationCase !== null)) {
    if (state === 'open' && queue !== 'pictures' && queue !== 'appeals')
      transaction.update(moderationCases.doc(id), { image: null });
    else transaction.delete(moderationCases.doc(id));
  }
}
