import { REMOVAL_EFFECTS } from '@/components/moderation/removalEffects';
import type { ModerationCase } from '@/domain/moderation/schema';
import { reportSchema } from '@/domain/reports/schema';

interface DecisionLabels {
  approve: string;
  approved: string;
  reject: string;
  /** Present when a rejection cannot be undone. */
  rejectConfirmation?: { confirmLabel: string; effect: string };
}

const CONTENT_LABELS: DecisionLabels = { approve: 'Approve', approved: 'Approved', reject: 'Reject' };

const FORM_LABELS: DecisionLabels = {
  ...CONTENT_LABELS,
  rejectConfirmation: {
    confirmLabel: 'Reject form',
    effect: 'The photo of the form is erased. The parent can send another.',
  },
};

/** A profile holds nothing to remove. */
const USER_REPORT_LABELS: DecisionLabels = {
  approve: 'Dismiss',
  approved: 'Dismissed',
  reject: 'Uphold',
  rejectConfirmation: {
    confirmLabel: 'Uphold report',
    effect: 'It stays on their record. To mute or ban them, tap their name on the case first.',
  },
};

export function getDecisionLabels({ targetType, targetId }: ModerationCase): DecisionLabels {
  if (targetType === 'consentForm') return FORM_LABELS;
  if (targetType !== 'report') return CONTENT_LABELS;

  const reportedType = reportSchema.shape.targetType.parse(targetId.split('_')[0]);
  if (reportedType === 'user') return USER_REPORT_LABELS;
  return {
    approve: 'Keep',
    approved: 'Kept',
    reject: 'Remove',
    rejectConfirmation: { confirmLabel: 'Remove for good', effect: REMOVAL_EFFECTS[reportedType] },
  };
}
