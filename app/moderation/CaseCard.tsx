import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { MediaImage } from '@/components/posts/MediaImage';
import { PostCaption } from '@/components/posts/PostCaption';
import { Card } from '@/components/ui/Card';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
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

function listFindings({ image, reviewCategory, reportReasons }: ModerationCase): StatusPillProps[] {
  if (reportReasons.length > 0) {
    return [...new Set(reportReasons)].map((reason) => ({
      label: `${REPORT_REASONS[reason].label} × ${reportReasons.filter((other) => other === reason).length}`,
      icon: 'flag',
      tint: REPORT_REASONS[reason].isUrgent ? 'pink' : 'yellow',
    }));
  }
  const textFinding = buildFinding(reviewCategory && REVIEW_LABELS[reviewCategory], 'Text clean');
  if (!image) return [textFinding];
  return [
    buildFinding(image.hasPhoto && 'Has a photo', 'No photo'),
    buildFinding(image.hasQrCode && 'Has a QR code', 'No QR code'),
    textFinding,
  ];
}

interface CaseCardProps {
  moderationCase: ModerationCase;
  onImageLoad: () => void;
}

export function CaseCard({ moderationCase, onImageLoad }: CaseCardProps): ReactNode {
  const { image, text, tags, author, title, createdAt } = moderationCase;
  return (
    <Card isFullBleed role="article">
      {image && (
        <MediaImage
          mediaUrl={image.mediaUrl}
          gifs={image.gifs}
          rendition="full"
          label={`${title} by ${author.username}`}
          onLoad={onImageLoad}
        />
      )}
      <View style={styles.details}>
        <PostCaption text={text} tags={tags} />
        <AuthorRow author={author} detail={`${title} · ${formatTimeAgo(createdAt)}`} />
        <View style={styles.findings}>
          {listFindings(moderationCase).map((finding) => (
            <StatusPill key={finding.label} {...finding} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, padding: SPACING.md },
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
