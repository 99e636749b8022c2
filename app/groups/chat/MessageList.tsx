import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { Banner } from '@/components/ui/Banner';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StatusPill } from '@/components/ui/StatusPill';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { ChatRow } from '@/domain/messages/chatRows';
import { useAppSelector } from '@/store';

import { MessageMenuSheet } from './MessageMenuSheet';
import { MessageRow } from './MessageRow';
import { useChatMessages } from './useChatMessages';

/** New messages move the list only for a reader who is at its end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const SAFETY_PILL = (
  <StatusPill label="Be kind. Keep private things private." icon="shield-checkmark" tint="green" isCentered />
);

function ChatSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="70%" height={64} borderRadius={RADIUS.card} />
      <SkeletonBlock width="55%" height={44} borderRadius={RADIUS.card} />
      <SkeletonBlock width="60%" height={44} borderRadius={RADIUS.card} alignSelf="flex-end" />
      <SkeletonBlock width="45%" height={44} borderRadius={RADIUS.card} />
    </Skeleton>
  );
}

export function MessageList({ groupId }: { groupId: string }): ReactNode {
  const colors = useColors();
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  const { rows, error, refetch, isComplete, loadOlderMessages } = useChatMessages(groupId);
  const [menuRow, setMenuRow] = useState<ChatRow | null>(null);
  const listRef = useRef<FlatList<ChatRow>>(null);
  const isDisconnected = !isOnline || error !== undefined;

  const sendingId = rows?.find(({ status }) => status === 'sending')?.message.id;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  const renderMessages = (): ReactNode => {
    if (!rows && !error) return <ChatSkeleton />;
    if (!rows || (rows.length === 0 && isComplete)) {
      return (
        <ScrollView contentContainerStyle={styles.content}>
          {SAFETY_PILL}
          {rows ? (
            <MessageState
              pose="wave"
              title="Say hi!"
              message="Be the first to send a message or a sticker."
            />
          ) : (
            <ErrorState error={error} onRetry={refetch} />
          )}
        </ScrollView>
      );
    }
    // Inverted, so that the newest message stays in view when the keyboard opens or older pages arrive.
    return (
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow row={item} onOpenMenu={(row) => row.status !== 'sending' && setMenuRow(row)} />
        )}
        ListFooterComponent={
          isComplete || isDisconnected ? (
            SAFETY_PILL
          ) : (
            <ActivityIndicator aria-label="Loading older messages" color={colors.primary} />
          )
        }
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
      />
    );
  };

  return (
    <>
      {rows && isDisconnected && (
        <View style={styles.banner}>
          <Banner
            icon="cloud-offline"
            tint="blue"
            title={isOnline ? 'Reconnecting…' : 'You’re offline.'}
            message="New messages will show up soon."
          />
        </View>
      )}
      <View style={styles.messages}>{renderMessages()}</View>
      {menuRow && <MessageMenuSheet row={menuRow} onClose={() => setMenuRow(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  skeleton: { gap: SPACING.lg, padding: SPACING.lg },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
