import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { PostCardSkeleton } from '@/components/posts/PostCard';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { QUEUE_IDS, type QueueId } from '@/domain/moderation/schema';
import { useGetQueueCountsQuery } from '@/store/moderationApi';

import { CaseCard } from './CaseCard';
import { RejectSheet } from './RejectSheet';
import { useReviewQueue } from './useReviewQueue';

const QUEUE_LABELS: Record<QueueId, string> = {
  urgent: 'Urgent',
  pictures: 'Pictures',
  reports: 'Reports',
  creatorContent: 'Creators',
};
const COUNT_POLLING_INTERVAL_MS = 10_000;

export function ReviewScreen(): ReactNode {
  const navigation = useNavigation();
  const [queue, setQueue] = useState<QueueId>('pictures');
  const { data: counts } = useGetQueueCountsQuery(undefined, { pollingInterval: COUNT_POLLING_INTERVAL_MS });
  const { currentCase, error, refetch, decideCase } = useReviewQueue(queue);
  const [rejectedCaseId, setRejectedCaseId] = useState<string | null>(null);
  const [loadedImageCaseId, setLoadedImageCaseId] = useState<string | null>(null);

  const header = (
    <View style={styles.header}>
      <TabHeader title="Review">
        <IconButton
          label="Settings"
          icon="settings-sharp"
          background="background"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ChipRow>
        {QUEUE_IDS.map((id) => (
          <Chip
            key={id}
            label={`${QUEUE_LABELS[id]} ${counts?.[id] ?? ''}`.trim()}
            icon={id === 'urgent' ? 'alert-circle' : undefined}
            background={id === 'urgent' && counts?.urgent ? 'pink' : 'background'}
            isSelected={id === queue}
            onPress={() => setQueue(id)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const footer = currentCase && (
    <View style={styles.actions}>
      <Button
        label={currentCase.targetType === 'report' ? 'Remove' : 'Reject'}
        icon="close"
        tone="caution"
        style={styles.action}
        onPress={() => setRejectedCaseId(currentCase.id)}
      />
      <Button
        label={currentCase.targetType === 'report' ? 'Keep' : 'Approve'}
        icon="checkmark"
        tone="success"
        // A picture cannot be approved unseen.
        disabled={currentCase.image !== null && loadedImageCaseId !== currentCase.id}
        style={styles.action}
        onPress={() => decideCase(currentCase.id, { outcome: 'approved' })}
      />
    </View>
  );

  return (
    <ScrollScreen background="surface" header={header} footer={footer}>
      {currentCase === undefined &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <PostCardSkeleton />)}
      {currentCase === null && (
        <MessageState pose="cheer" title="All caught up" message="New cases appear here by themselves." />
      )}
      {currentCase && (
        <CaseCard
          key={currentCase.id}
          moderationCase={currentCase}
          onImageLoad={() => setLoadedImageCaseId(currentCase.id)}
        />
      )}
      {rejectedCaseId !== null && (
        <RejectSheet
          onReject={(reason) => decideCase(rejectedCaseId, { outcome: 'rejected', reason })}
          onClose={() => setRejectedCaseId(null)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
