import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import type { ChatRow } from '@/domain/messages/chatRows';
import { formatMessageContent, type Message } from '@/domain/messages/schema';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';

import { MessagePicture } from './MessagePicture';
import { MessageStatus } from './MessageStatus';

const AVATAR_SIZE = 36;
const TAIL_RADIUS = 6;

function formatDay(time: number): string {
  if (isToday(time)) return 'Today';
  return isYesterday(time) ? 'Yesterday' : format(time, 'EEEE, MMM d');
}

/** A rejected message shows its reason in place of its content. */
function getShownText(message: Message): string {
  return message.rejectReason
    ? REJECT_REASONS[message.rejectReason].explanation
    : formatMessageContent(message);
}

function MessageBody({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  if (message.stickerId || message.gifId) {
    return (
      <View style={message.gifId ? styles.gif : styles.sticker}>
        <MessagePicture content={message} />
      </View>
    );
  }
  const isRejected = message.state === 'rejected';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        isRejected && styles.rejectedBubble,
      ]}
    >
      <AppText variant={isRejected ? 'secondary' : 'body'}>{getShownText(message)}</AppText>
    </View>
  );
}

interface MessageRowProps {
  row: ChatRow;
  onOpenMenu: (row: ChatRow) => void;
}

export function MessageRow({ row, onOpenMenu }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { message, status, isFirstOfDay, isFirstOfSequence, isLastOfSequence } = row;
  const isOwn = message.authorId === useAccount().id;
  const authorName = isOwn ? 'You' : message.author?.username;

  return (
    <View style={isFirstOfSequence ? styles.sequenceStart : styles.sequenceRest}>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" isCentered style={styles.day}>
          {formatDay(message.sentAt)}
        </AppText>
      )}
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isLastOfSequence && message.author && (
              <Avatar avatarId={message.author.avatarId} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {!isOwn && isFirstOfSequence && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {authorName}
            </AppText>
          )}
          {/* A tap also opens the menu: a young child may not know the long press, and must be able to report. */}
          <Touchable
            label={`${authorName}: ${getShownText(message)}`}
            accessibilityHint={isOwn ? 'Opens Delete' : 'Opens Report and Block'}
            onPress={() => onOpenMenu(row)}
            onLongPress={() => onOpenMenu(row)}
            style={styles.body}
          >
            <MessageBody message={message} isOwn={isOwn} />
          </Touchable>
          {isOwn && (isLastOfSequence || status !== 'published') && <MessageStatus row={row} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sequenceStart: { paddingTop: SPACING.md },
  sequenceRest: { paddingTop: SPACING.xs },
  day: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { maxWidth: '80%', alignItems: 'flex-start', gap: 2 },
  ownColumn: { alignItems: 'flex-end' },
  name: { paddingLeft: SPACING.md },
  body: { maxWidth: '100%' },
  bubble: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  rejectedBubble: { backgroundColor: colors.pink },
  sticker: { width: 84, height: 84 },
  gif: { width: 124, height: 124 },
}));
