import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/constants/theme';
import type { NamedAuditEntry } from '@/domain/moderation/audit';
import { REJECT_REASONS, rejectReasonSchema } from '@/domain/moderation/rejectReasons';

/** Keyed by the first part of a `targetId`. */
const TARGET_NOUNS: Record<string, string> = {
  post: 'post',
  comment: 'comment',
  message: 'message',
  group: 'Group',
  quiz: 'quiz',
  challenge: 'challenge',
  consentForm: 'consent form',
  user: 'profile',
};

/** Their `detail` is a role or an id. */
const ACTIONS_WITHOUT_REASON = ['setRole', 'pickChallengeWinner', 'closeChallenge'];

interface ActionSymbol {
  icon: IconName;
  tint: TintName;
}

const CATALOGUE_SYMBOL: ActionSymbol = { icon: 'create', tint: 'peach' };

const ACTION_SYMBOLS: Record<string, ActionSymbol> = {
  approved: { icon: 'checkmark', tint: 'green' },
  rejected: { icon: 'close', tint: 'pink' },
  undoApproval: { icon: 'arrow-undo', tint: 'blue' },
  undoRejection: { icon: 'arrow-undo', tint: 'blue' },
  removeContent: { icon: 'trash', tint: 'pink' },
  mute: { icon: 'volume-mute', tint: 'yellow' },
  unmute: { icon: 'volume-high', tint: 'green' },
  ban: { icon: 'ban', tint: 'pink' },
  unban: { icon: 'lock-open', tint: 'green' },
  setRole: { icon: 'person-add', tint: 'blue' },
  revoke: { icon: 'person-remove', tint: 'pink' },
  scheduleChallenge: { icon: 'calendar', tint: 'violet' },
  unscheduleChallenge: { icon: 'calendar-clear', tint: 'violet' },
  pickChallengeWinner: { icon: 'trophy', tint: 'violet' },
  closeChallenge: { icon: 'flag', tint: 'violet' },
};

/** A Daily Challenge's id is its date. */
function formatChallengeDay(targetId: string | null): string {
  const date = parseISO(targetId ?? '');
  return Number.isNaN(date.getTime()) ? 'one day' : format(date, 'MMM d');
}

function formatAction({ action, subjectName, targetId, detail }: NamedAuditEntry): string {
  const subject = subjectName ?? 'a deleted account';
  const isReport = targetId?.startsWith('report_');
  const noun = TARGET_NOUNS[targetId?.split('_')[isReport ? 1 : 0] ?? ''] ?? 'content';
  const target = `${subject}’s ${noun}`;
  const phrases: Record<string, string> = {
    approved: isReport ? `dismissed a report of ${target}` : `approved ${target}`,
    rejected: isReport ? `upheld a report of ${target}` : `rejected ${target}`,
    undoApproval: isReport ? `reopened a report of ${target}` : `undid the approval of ${target}`,
    undoRejection: `undid the rejection of ${target}`,
    removeContent: `removed ${target}`,
    mute: `muted ${subject}`,
    unmute: `lifted ${subject}’s mute`,
    ban: `banned ${subject}`,
    unban: `lifted ${subject}’s ban`,
    setRole: `made ${subject} a ${detail || 'staff member'}`,
    revoke: `revoked ${subject}’s access`,
    scheduleChallenge: `scheduled the Daily Challenge for ${formatChallengeDay(targetId)}`,
    unscheduleChallenge: `unscheduled the Daily Challenge for ${formatChallengeDay(targetId)}`,
    pickChallengeWinner: `picked ${subject} as a challenge winner`,
    closeChallenge: 'closed a challenge with no winner',
    saveQuiz: 'saved a quiz',
    withdrawQuiz: 'withdrew a quiz',
    republishQuiz: 'published a quiz again',
    saveGame: 'saved a puzzle or game',
    withdrawGame: 'withdrew a puzzle or game',
    republishGame: 'published a puzzle or game again',
    approveVideo: 'approved a video',
    withdrawVideo: 'withdrew a video',
  };
  return phrases[action] ?? 'changed the catalog';
}

/** A rejection's `detail` starts with the id of its preset reason. */
function formatReason({ action, detail }: NamedAuditEntry): string {
  if (ACTIONS_WITHOUT_REASON.includes(action)) return '';
  return detail.replace(/^\w+/, (firstWord) => {
    const reason = rejectReasonSchema.safeParse(firstWord).data;
    return reason && ['rejected', 'removeContent'].includes(action)
      ? REJECT_REASONS[reason].label
      : firstWord;
  });
}

export function describeAuditEntry(entry: NamedAuditEntry): ActionSymbol & { title: string; reason: string } {
  const actor = entry.actorName ?? (entry.actorId === null ? 'The operator' : 'A former moderator');
  return {
    ...(ACTION_SYMBOLS[entry.action] ?? CATALOGUE_SYMBOL),
    title: `${actor} ${formatAction(entry)}`,
    reason: formatReason(entry),
  };
}
