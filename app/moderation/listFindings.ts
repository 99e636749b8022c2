import type { StatusPillProps } from '@/components/ui/StatusPill';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import type { ModerationCase } from '@/domain/moderation/schema';
import { REPORT_REASONS } from '@/domain/reports/schema';
import type { ReviewCategory } from '@/domain/screening/categories';

const REVIEW_LABELS: Record<ReviewCategory, string> = {
  atRisk: 'Child may be at risk',
  unsafeContact: 'Possible unsafe contact',
};

function buildFinding(warning: string | false | null, cleanLabel: string): StatusPillProps {
  return warning
    ? { label: warning, icon: 'alert-circle', tint: 'pink' }
    : { label: cleanLabel, icon: 'checkmark', tint: 'green' };
}

function listScreeningFindings({ image, reviewCategory }: ModerationCase): StatusPillProps[] {
  const textFinding = buildFinding(reviewCategory && REVIEW_LABELS[reviewCategory], 'Text clean');
  if (!image) return [textFinding];
  return [
    buildFinding(image.hasPhoto && 'Has a photo', 'No photo'),
    buildFinding(image.hasQrCode && 'Has a QR code', 'No QR code'),
    textFinding,
  ];
}

export function listFindings(moderationCase: ModerationCase): StatusPillProps[] {
  const { targetType, reportReasons, appeal } = moderationCase;
  if (targetType === 'consentForm')
    return [{ label: 'Check the signature and the date', icon: 'create', tint: 'blue' }];
  if (targetType === 'report') {
    return [...new Set(reportReasons)].map((reason) => ({
      label: `${REPORT_REASONS[reason].label} × ${reportReasons.filter((other) => other === reason).length}`,
      icon: 'flag',
      tint: REPORT_REASONS[reason].isUrgent ? 'pink' : 'yellow',
    }));
  }
  const findings = listScreeningFindings(moderationCase);
  if (!appeal) return findings;
  return [
    { label: `Rejected: ${REJECT_REASONS[appeal.reason].label}`, icon: 'arrow-redo', tint: 'violet' },
    ...findings,
  ];
}
