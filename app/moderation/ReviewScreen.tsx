import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MessageStateProps } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { QueueSummary } from '@/domain/moderation/cases';
import type { QueueId } from '@/domain/moderation/schema';
import { useListQueueSummariesQuery } from '@/store/moderationApi';

import { CasePane } from './CasePane';
import { formatOldestWait, QUEUE_LABELS } from './queueLabels';
import { QueueChips, QueueSidebar } from './QueuePickers';
import { useReviewQueue } from './useReviewQueue';

const SUMMARY_POLLING_INTERVAL_MS = 5000;
const MIN_TWO_COLUMN_WIDTH = 720;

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

function Workspace({ summaries, isWide }: { summaries: QueueSummary[]; isWide: boolean }): ReactNode {
  // The summaries are in the order of priority, so the console opens on urgent cases when there are any.
  const waitingQueues = summaries.filter(({ caseCount }) => caseCount > 0).map((summary) => summary.queue);
  const [queue, setQueue] = useState<QueueId>(waitingQueues[0] ?? 'pictures');
  const reviewQueue = useReviewQueue(queue);
  const pickerProps = { summaries, selectedQueue: queue, onSelect: setQueue };

  const nextQueue = waitingQueues.find((waitingQueue) => waitingQueue !== queue);
  const emptyState: MessageStateProps = {
    pose: 'cheer',
    title: 'All caught up',
    message: waitingQueues.includes(queue)
      ? 'The rest are for other moderators.'
      : 'New cases appear here by themselves.',
    action: nextQueue && {
      label: `Go to ${QUEUE_LABELS[nextQueue].label}`,
      onPress: () => setQueue(nextQueue),
    },
  };

  return (
    <>
      <ReviewHeader summary={summaries.find((summary) => summary.queue === queue)} />
      <OfflineBanner message="Decisions can’t be saved." />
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
  const [isWide, setIsWide] = useState(false);

  return (
    <Screen background="surface" isWide>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)}
      >
        {summaries ? (
          <Workspace summaries={summaries} isWide={isWide} />
        ) : (
          <>
            <ReviewHeader />
            <Gutter style={styles.fill}>
              {error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />}
            </Gutter>
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  oldestWait: { alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center', paddingTop: SPACING.sm },
});
