import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';

import { waitUntil } from './waitUntil';

/** Makes a case older than every other in the shared queue, so that the console shows it first. */
export async function moveCaseToFront(targetType, targetId: string) {
  const caseId = getCaseId(targetType, targetId);
  await waitUntil(() => moderationCases.find(caseId), `the case ${caseId}`);
  await moderationCases.doc(caseId).update({ createdAt: new Date(-Date.now()) });
}
