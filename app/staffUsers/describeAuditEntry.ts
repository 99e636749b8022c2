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

function formatAction({ action, subjectName, targetId, detail }: NamedAuditEntry): string {
  const subject = subjectName ?? 'a deleted account';
  const isReport = targetId?.startsWith('report_');
  const noun = TARGET_NOUNS[targetId?.split('_')[isReport ? 1 : 0] ?? ''] ?? 'content';
  const target = `${subject}’s ${noun}`;
  const phrases: Record<string, string> = {
    approved: isReport ? `dismissed a report of ${target}` : `approved ${target}`,
    rejected: isReport ? `upheld a report of ${target}` : `rejected ${target}`,
    undoApproval: `undid the approval of ${target}`,
    undoRejection: `undid the rejection of ${target}`,
    removeContent: `removed ${target}`,
    mute: `muted ${subject}`,
    unmute: `lifted ${subject}’s mute`,
    ban: `banned ${subject}`,
    unban: `lifted ${subject}’s ban`,
    setRole: `made ${subject} a ${detail || 'staff member'}`,
    revoke: `revoked ${subject}’s access`,
    scheduleChallenge: `scheduled the Daily Challenge for ${targetId}`,
    unscheduleChallenge: `unscheduled the Daily Challenge for ${targetId}`,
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

export function describeAuditEntry(entry: NamedAuditEntry): { title: string; reason: string } {
  const actor = entry.actorName ?? (entry.actorId === null ? 'The operator' : 'A former moderator');
  return { title: `${actor} ${formatAction(entry)}`, reason: formatReason(entry) };
}
