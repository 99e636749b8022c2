import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING, TINT_FOREGROUNDS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { QueueSummary } from '@/domain/moderation/cases';
import type { QueueId } from '@/domain/moderation/schema';

import { formatOldestWait, formatQueueTitle, QUEUE_LABELS } from './queueLabels';
import type { ReviewQueue } from './useReviewQueue';

const SIDEBAR_WIDTH = 310;

interface QueuePickerProps {
  summaries: QueueSummary[];
  selectedQueue: QueueId;
  onSelect: (queue: QueueId) => void;
}

function hasUrgentCases({ queue, caseCount }: QueueSummary): boolean {
  return queue === 'urgent' && caseCount > 0;
}

/** The queues on a phone. */
export function QueueChips({ summaries, selectedQueue, onSelect }: QueuePickerProps): ReactNode {
  return (
    <ChipRow>
      {summaries.map((summary) => (
        <Chip
          key={summary.queue}
          label={formatQueueTitle(summary)}
          icon={summary.queue === 'urgent' ? 'alert-circle' : undefined}
          background={hasUrgentCases(summary) ? 'pink' : 'background'}
          isSelected={summary.queue === selectedQueue}
          onPress={() => onSelect(summary.queue)}
        />
      ))}
    </ChipRow>
  );
}

/** The queues and the moderator's own cases on a tablet. */
export function QueueSidebar({
  summaries,
  selectedQueue,
  onSelect,
  reviewQueue: { cases = [], currentCase, selectCase },
}: QueuePickerProps & { reviewQueue: ReviewQueue }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.sidebar}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      {summaries.map((summary) => {
        const { icon, tint } = QUEUE_LABELS[summary.queue];
        const isSelected = summary.queue === selectedQueue;
        return (
          <Touchable
            key={summary.queue}
            role="checkbox"
            aria-checked={isSelected}
            label={`${formatQueueTitle(summary)}. ${formatOldestWait(summary)}`}
            onPress={() => onSelect(summary.queue)}
            style={[
              styles.row,
              hasUrgentCases(summary) && styles.urgentRow,
              isSelected && styles.selectedRow,
            ]}
          >
            <Icon name={icon} size={20} color={TINT_FOREGROUNDS[tint]} />
            <AppText variant="secondaryStrong" style={styles.title}>
              {formatQueueTitle(summary)}
            </AppText>
            <AppText variant="caption">{formatOldestWait(summary)}</AppText>
          </Touchable>
        );
      })}
      {cases.length > 0 && (
        <AppText role="heading" variant="bodyStrong" style={styles.heading}>
          Your cases
        </AppText>
      )}
      {cases.map((claimedCase) => (
        <Touchable
          key={claimedCase.id}
          label={`${claimedCase.title} by ${claimedCase.author.username}`}
          onPress={() => selectCase(claimedCase)}
          style={[styles.row, claimedCase === currentCase && styles.selectedRow]}
        >
          <AuthorRow
            author={claimedCase.author}
            detail={`${claimedCase.title} · ${formatTimeAgo(claimedCase.createdAt)}`}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { flexGrow: 0, width: SIDEBAR_WIDTH },
  content: {
    gap: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.transparent,
    backgroundColor: colors.background,
  },
  urgentRow: { backgroundColor: colors.pink },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  title: { flex: 1 },
  heading: { marginTop: SPACING.md },
}));
