import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { QueryList } from '@/components/lists/QueryList';
import { ConfirmationStep } from '@/components/moderation/ConfirmationStep';
import { ReasonTiles } from '@/components/moderation/ReasonTiles';
import { REMOVAL_EFFECTS } from '@/components/moderation/removalEffects';
import { MediaImage } from '@/components/posts/MediaImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { CONTENT_REJECT_REASON_IDS, type RejectReason } from '@/domain/moderation/rejectReasons';
import type { ContentType, UserContent } from '@/domain/moderation/userCommands';
import { useListUserContentInfiniteQuery, useRemoveContentMutation } from '@/store/moderationApi';

import { toListSource } from './toListSource';

const THUMBNAIL_SIZE = 96;

function ContentRow({
  content: { text, post, createdAt },
  onRemove,
}: {
  content: UserContent;
  onRemove: () => void;
}): ReactNode {
  const label = text || post?.quizResult?.title || 'No caption';
  return (
    <Card style={styles.row}>
      {!!post?.mediaUrl && (
        <View style={styles.thumbnail}>
          <MediaImage mediaUrl={post.mediaUrl} gifs={post.gifs} label="The post’s picture" />
        </View>
      )}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTimeAgo(createdAt)}
        </AppText>
      </View>
      <IconButton
        label={`Remove: ${label}`}
        icon="trash"
        color="dangerText"
        background="pink"
        onPress={onRemove}
      />
    </Card>
  );
}

interface RemoveSheetProps {
  contentType: ContentType;
  contentId: string;
  onClose: () => void;
}

function RemoveSheet({ onClose, ...content }: RemoveSheetProps): ReactNode {
  const [removeContent, { error, isLoading }] = useRemoveContentMutation();
  const [selectedReason, setSelectedReason] = useState<RejectReason | null>(null);

  async function submitRemoval(reason: RejectReason): Promise<void> {
    const result = await removeContent({ ...content, reason });
    if (!result.error) onClose();
  }

  return (
    <Sheet isVisible title={selectedReason ? 'Are you sure?' : 'What’s the reason?'} onClose={onClose}>
      <ErrorNote error={error} />
      {selectedReason ? (
        <ConfirmationStep
          reason={selectedReason}
          effect={REMOVAL_EFFECTS[content.contentType]}
          confirmLabel="Remove for good"
          isLoading={isLoading}
          onConfirm={() => void submitRemoval(selectedReason)}
          onBack={() => setSelectedReason(null)}
        />
      ) : (
        <ReasonTiles reasons={CONTENT_REJECT_REASON_IDS} onSelect={setSelectedReason} />
      )}
    </Sheet>
  );
}

interface UserContentListProps {
  userId: string;
  contentType: ContentType;
  header: ReactNode;
}

export function UserContentList({ userId, contentType, header }: UserContentListProps): ReactNode {
  const source = toListSource(useListUserContentInfiniteQuery({ userId, contentType }));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <>
      <QueryList
        source={source}
        header={header}
        renderItem={(content) => <ContentRow content={content} onRemove={() => setSelectedId(content.id)} />}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'sleep',
          title: 'Nothing shared here',
          message: 'Only what others can see is listed.',
        }}
      />
      {selectedId !== null && (
        <RemoveSheet contentType={contentType} contentId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADIUS.small, overflow: 'hidden' },
  text: { flex: 1 },
});
