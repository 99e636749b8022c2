import { REJECT_REASONS, rejectReasonSchema } from '@/domain/moderation/rejectReasons';

import type { ItemFields } from './activityItems';
import { auditLog } from '../moderation/auditLog';
import { getCaseId } from '../moderation/cases';

const MAX_SANCTION_COUNT = 100;

/** The audit actions that a parent is shown. */
const SANCTION_TITLES: Record<string, string> = {
  rejected: 'A moderator turned something down',
  mute: 'Given a break from sharing',
  unmute: 'Break from sharing lifted',
  ban: 'Account closed',
};

function formatDetail(detail: string): string {
  const reason = rejectReasonSchema.safeParse(detail).data;
  return reason ? REJECT_REASONS[reason].label : detail;
}

/** Returns the newest staff actions against `childId`, without the moderator's identity. */
export async function listSanctions(childId: string): Promise<ItemFields[]> {
  const entries = await auditLog.list(
    auditLog.ref
      .where('subjectId', '==', childId)
      .where('action', 'in', Object.keys(SANCTION_TITLES))
      .orderBy('createdAt', 'desc')
      .limit(MAX_SANCTION_COUNT),
  );
  return entries
    .filter(({ targetId }) => targetId !== getCaseId('consentForm', childId))
    .map(({ action, detail, createdAt }, index) => ({
      id: String(index),
      title: SANCTION_TITLES[action] ?? action,
      text: formatDetail(detail),
      time: createdAt,
    }));
}
