import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MessageStateProps } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { SIZES, SPACING } from '@/constants/theme';
import type { QueueSummary } from '@/domain/moderation/cases';
import type { QueueId } from '@/domain/moderation/schema';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useListQueueSummariesQuery } from '@/store/moderationApi';

import { CasePane } from './CasePane';
import { formatOldestWait, QUEUE_LABELS } from './queueLabels';
import { QueueChips, QueueSidebar } from './QueuePickers';
import { type ReviewQueue, useReviewQueue } from './useReviewQueue';

const SUMMARY_POLLING_INTERVAL_MS = 5000;
/** Large text wraps at this width, which leaves the title its room on a small phone. */
const MAX_OLDEST_WAIT_WIDTH = 104;

function ReviewHeader({ summary }: { summary?: QueueSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <TabHeader title="Review">
      {summary && (
        <AppText variant="caption" color="textSecondary" style={styles.oldestWait}>
          {formatOldestWait(summary)}
        </AppText>
      )}
      <IconButton
        label="Settings"
        icon="settings-sharp"
        background="background"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

interface QueueSelection {
  queue: QueueId;
  /** The queues that hold cases, in the order of priority. */
  waitingQueues: QueueId[];
  onSelect: (queue: QueueId) => void;
}

function buildEmptyState(
  { hasSkippedCases, restoreSkippedCases }: ReviewQueue,
  { queue, waitingQueues, onSelect }: QueueSelection,
): MessageStateProps {
  const hasWaitingCases = waitingQueues.includes(queue);
  if (hasWaitingCases && hasSkippedCases) {
    return {
      pose: 'think',
      title: 'Only skipped cases are left',
      message: 'Another moderator can take them, or you can look again.',
      action: { label: 'Show skipped cases', onPress: restoreSkippedCases },
    };
  }
  const nextQueue = waitingQueues.find((waitingQueue) => waitingQueue !== queue);
  return {
    pose: 'cheer',
    title: 'All caught up',
    message: hasWaitingCases ? 'The rest are for other moderators.' : 'New cases appear here by themselves.',
    action: nextQueue && {
      label: `Go to ${QUEUE_LABELS[nextQueue].label}`,
      onPress: () => onSelect(nextQueue),
    },
  };
}

function Workspace({ summaries }: { summaries: QueueSummary[] }): ReactNode {
  // The summaries are in the order of priority, so the console opens on urgent cases when there are any.
  const waitingQueues = summaries.filter(({ caseCount }) => caseCount > 0).map((summary) => summary.queue);
  const [queue, setQueue] = useState<QueueId>(waitingQueues[0] ?? 'pictures');
  const reviewQueue = useReviewQueue(queue);
  const isWide = useIsWideWindow();
  const pickerProps = { summaries, selectedQueue: queue, onSelect: setQueue };
  const emptyState = buildEmptyState(reviewQueue, { queue, waitingQueues, onSelect: setQueue });

  return (
    <>
      <ReviewHeader summary={summaries.find((summary) => summary.queue === queue)} />
      {!isWide && <QueueChips {...pickerProps} />}
      <View style={styles.columns}>
        {isWide && <QueueSidebar {...pickerProps} reviewQueue={reviewQueue} />}
        <CasePane reviewQueue={reviewQueue} emptyState={emptyState} />
      </View>
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const pollingInterval = useIsFocused() ? SUMMARY_POLLING_INTERVAL_MS : 0;
  const { data: summaries, error, refetch } = useListQueueSummariesQuery(null, { pollingInterval });

  return (
    <Screen background="surface" isFullWidth>
      {summaries ? (
        <Workspace summaries={summaries} />
      ) : (
        <>
          <ReviewHeader />
          <Gutter style={styles.placeholder}>
            {error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />}
          </Gutter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  oldestWait: { maxWidth: MAX_OLDEST_WAIT_WIDTH, textAlign: 'right' },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center', paddingTop: SPACING.sm },
});
