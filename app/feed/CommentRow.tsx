import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { MentionText } from '@/components/posts/MentionText';
import { PostStatusPill } from '@/components/posts/PostStatusPill';
import { ContentMenu } from '@/components/reports/ContentMenu';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { Username } from '@/components/Username';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { toAuthor } from '@/domain/accounts/schema';
import type { PostComment } from '@/domain/comments/schema';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import { useDeleteCommentMutation } from '@/store/commentsApi';

interface CommentRowProps {
  comment: PostComment;
  onRemoved: () => void;
}

export function CommentRow({ comment, onRemoved }: CommentRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const [deleteComment] = useDeleteCommentMutation();
  const { id, authorId, text, state, rejectReason, mentionedUsers, createdAt } = comment;
  // Only the viewer's own comment arrives before the server has added its author.
  const author = comment.author ?? toAuthor(account);

  return (
    <View style={styles.row}>
      <Touchable
        label={`${author.username}’s profile`}
        onPress={() => navigation.navigate('Profile', { userId: authorId })}
      >
        <Avatar avatarId={author.avatarId} isCreator={author.isCreator} size={SIZES.touchTarget} />
      </Touchable>
      <View style={[styles.bubble, authorId === account.id && styles.ownBubble]}>
        <View style={styles.content}>
          <View style={styles.byline}>
            <Username username={author.username} variant="secondaryStrong" style={styles.username} />
            <AppText variant="caption" color="textSecondary">
              {formatTimeAgo(createdAt)}
            </AppText>
          </View>
          {text !== '' && (
            <AppText>
              <MentionText text={text} mentionedUsers={mentionedUsers} />
            </AppText>
          )}
          <PostStatusPill state={state} />
          {rejectReason !== null && (
            <AppText variant="caption" color="textSecondary">
              {REJECT_REASONS[rejectReason].explanation}
            </AppText>
          )}
        </View>
        <ContentMenu
          key={id}
          targetType="comment"
          content={comment}
          deleteContent={() => deleteComment({ commentId: id }).unwrap()}
          onRemoved={onRemoved}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.primaryTint },
  content: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.md, paddingVertical: SPACING.md },
  username: { flexShrink: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
