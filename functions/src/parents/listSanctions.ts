import { REJECT_REASONS, rejectReasonSchema } from '@/domain/moderation/rejectReasons';

import { auditLog } from '../moderation/auditLog';
import { getCaseId } from '../moderation/cases';

import type { ItemFields } from './activityItems';

const MAX_SANCTION_COUNT = 100;

/** The audit actions that a parent is shown. */
const SANCTION_TITLES: Record<string, string> = {
  rejected: 'A moderator turned something down',
  undoRejection: 'A moderator took a rejection back',
  removeContent: 'A moderator removed something',
  mute: 'Given a break from sharing',
  unmute: 'Break from sharing lifted',
  ban: 'Account closed',
  unban: 'Account reopened',
};

/** `detail` is free text, or a reject reason's id with an optional `: note`. */
function formatDetail(detail: string): string {
  return detail.replace(/^\w+(?=:|$)/, (prefix) => {
    const reason = rejectReasonSchema.safeParse(prefix).data;
    return reason ? REJECT_REASONS[reason].label : prefix;
  });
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
    .map(({ id, action, detail, createdAt }) => ({
      id,
      title: SANCTION_TITLES[action] ?? action,
      text: formatDetail(detail),
      time: createdAt,
    }));
}
