import { z } from 'zod';

import { timestampSchema } from '../documents';
import type { PictureId } from '../pictures';

interface ReasonDescription {
  /** For the moderator. */
  label: string;
  /** For the reporter. */
  childLabel: string;
  pictureId: PictureId;
  isUrgent: boolean;
}

export const REPORT_REASONS = {
  unkind: { label: 'Unkind', childLabel: 'It’s mean or unkind', pictureId: 'rainCloud', isUrgent: false },
  personalInformation: {
    label: 'Personal information',
    childLabel: 'It shares something private',
    pictureId: 'lock',
    isUrgent: false,
  },
  scaryOrRude: {
    label: 'Scary or rude picture',
    childLabel: 'It’s scary or rude',
    pictureId: 'ghost',
    isUrgent: false,
  },
  unsafeContact: {
    label: 'Unsafe contact',
    childLabel: 'Someone makes me feel unsafe',
    pictureId: 'shield',
    isUrgent: true,
  },
  mayBeHurt: {
    label: 'Someone may be hurt',
    childLabel: 'Someone may be hurt',
    pictureId: 'worried',
    isUrgent: true,
  },
  spam: {
    label: 'Spam',
    childLabel: 'It’s the same thing over and over',
    pictureId: 'megaphone',
    isUrgent: false,
  },
  other: { label: 'Other', childLabel: 'Something else', pictureId: 'question', isUrgent: false },
} as const satisfies Record<string, ReasonDescription>;

export type ReportReason = keyof typeof REPORT_REASONS;

export const REPORT_REASON_IDS = Object.keys(REPORT_REASONS) as ReportReason[];

export const reportReasonSchema = z.enum(REPORT_REASON_IDS);

/** `reports/{getReportId}`. `firestore.rules` lists the same target types and reasons. */
export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(['post', 'comment', 'message', 'group', 'user']),
  targetId: z.string(),
  reason: reportReasonSchema,
  state: z.enum(['open', 'actioned', 'dismissed']),
  /** Whether the server has added the report to its target's case. */
  isScreened: z.boolean(),
  /** Equals `decidedAt` of the case whose decision closed the report. */
  decidedAt: timestampSchema.optional(),
  createdAt: timestampSchema,
});

type Report = z.infer<typeof reportSchema>;
export type ReportTargetType = Report['targetType'];
export type ReportSubject = Pick<Report, 'targetType' | 'targetId'>;
export type NewReport = ReportSubject & Pick<Report, 'reason'>;

/** A user has one report per target, so reporting again adds no weight. */
export function getReportId({ targetType, targetId }: ReportSubject, reporterId: string): string {
  return `${targetType}_${targetId}_${reporterId}`;
}
