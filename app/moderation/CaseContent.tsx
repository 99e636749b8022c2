import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostCaption } from '@/components/posts/PostCaption';
import { PostVisual } from '@/components/posts/PostVisual';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { RADIUS, SPACING } from '@/constants/theme';
import { GROUP_ICON_TINTS } from '@/domain/groups/icons';
import type { CaseContext, ClaimedCase } from '@/domain/moderation/cases';
import { hasImage } from '@/domain/posts/schema';

import { CaseConversation } from './CaseConversation';
import { CaseQuiz } from './CaseQuiz';

const THUMBNAIL_SIZE = 112;

/** The post that a comment is on, or the Group that a message is in. */
function ConversationHeader({ context: { post, group } }: { context: CaseContext }): ReactNode {
  return (
    <View style={styles.row}>
      {post && post.state !== 'removed' && (
        <View style={styles.thumbnail}>
          <PostVisual post={post} isThumbnail />
        </View>
      )}
      {group && <PictureCircle pictureId={group.iconId} tint={GROUP_ICON_TINTS[group.iconId]} size={44} />}
      <View style={styles.rowText}>
        <AppText variant="caption" color="textSecondary">
          {post ? `On a post by ${post.author?.username ?? 'someone'}` : 'In the Group'}
        </AppText>
        <AppText variant="secondaryStrong" numberOfLines={3}>
          {post?.caption ?? group?.name}
        </AppText>
      </View>
    </View>
  );
}

/** Everything of a case but its picture, in the form in which children see it. */
export function CaseContent({
  claimedCase: { targetId, text, tags, context },
}: {
  claimedCase: ClaimedCase;
}): ReactNode {
  const { post, group, pictureId, quiz, conversation } = context;
  if (quiz) return <CaseQuiz quizId={targetId} quiz={quiz} />;
  if (conversation.length > 0) {
    return (
      <View style={[styles.section, styles.conversation]}>
        <ConversationHeader context={context} />
        <CaseConversation entries={conversation} />
      </View>
    );
  }
  if (pictureId) {
    return (
      <View style={[styles.section, styles.centered]}>
        <Picture pictureId={pictureId} size={96} />
        <AppText variant="title" isCentered>
          {text}
        </AppText>
      </View>
    );
  }
  if (group?.name) {
    return (
      <View style={[styles.section, styles.centered]}>
        <PictureCircle pictureId={group.iconId} tint={GROUP_ICON_TINTS[group.iconId]} size={96} />
        <AppText variant="title" isCentered>
          {group.name}
        </AppText>
        <AppText variant="secondaryStrong" color="textSecondary" isCentered>
          {group.topic}
        </AppText>
        <AppText isCentered>{group.description}</AppText>
      </View>
    );
  }

  const hasCard = post !== null && !hasImage(post);
  const caption = post?.kind === 'text' ? '' : text;
  return (
    <>
      {hasCard && <PostVisual post={{ ...post, caption: text, mentionedUsers: [] }} />}
      {(caption !== '' || tags.length > 0) && (
        <View style={styles.section}>
          <PostCaption text={caption} tags={tags} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  centered: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  conversation: { paddingBottom: SPACING.lg },
  rowText: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
