import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { hasImage } from '@/domain/posts/schema';
import type { ViewedPost } from '@/services/posts';

import { AuthorRow } from '../AuthorRow';
import { formatTimeAgo } from '../formatTimeAgo';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';
import { PostCaption } from './PostCaption';
import { PostMenu } from './PostMenu';
import { PostStatusPill } from './PostStatusPill';
import { getPostLabel, PostVisual } from './PostVisual';

interface PostCardProps {
  post: ViewedPost;
  /** On the post's own screen, the card does not open it again, and its tags are chips. */
  isDetail?: boolean;
  /** Called once the viewer has deleted the post or blocked its author. */
  onRemoved?: () => void;
}

function PostAuthor({ post: { author, authorId, publishedAt, createdAt } }: { post: ViewedPost }): ReactNode {
  const navigation = useNavigation();
  if (!author) return <View style={styles.author} />;
  const timeAgo = formatTimeAgo(publishedAt ?? createdAt);
  return (
    <Touchable
      label={`${author.username}’s profile`}
      accessibilityHint={author.isCreator ? `Verified creator. ${timeAgo}` : timeAgo}
      onPress={() => navigation.navigate('Profile', { userId: authorId })}
      style={styles.author}
    >
      <AuthorRow author={author} detail={timeAgo} />
    </Touchable>
  );
}

function PressableVisual({ post, onPress }: { post: ViewedPost; onPress: () => void }): ReactNode {
  const visual = <PostVisual post={post} />;
  if (hasImage(post)) {
    return (
      <Touchable label={getPostLabel(post)} onPress={onPress}>
        {visual}
      </Touchable>
    );
  }
  // A button would hide the links inside it from a screen reader, which opens the post by its comment button.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
      {visual}
    </Pressable>
  );
}

export const PostCard = memo(function PostCard({
  post,
  isDetail = false,
  onRemoved,
}: PostCardProps): ReactNode {
  const navigation = useNavigation();
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });
  const openTag = (tag: string): void => navigation.navigate('TagFeed', { tag });

  return (
    <Card isFullBleed role="article">
      <View style={styles.header}>
        <PostAuthor post={post} />
        {/* The key closes an open menu when a list recycles the card for another post. */}
        <PostMenu key={post.id} post={post} onRemoved={onRemoved} />
      </View>
      {isDetail ? <PostVisual post={post} /> : <PressableVisual post={post} onPress={openPost} />}
      <View style={styles.footer}>
        <PostCaption
          text={post.kind === 'text' ? '' : post.caption}
          tags={isDetail ? [] : post.tags}
          mentionedUsers={post.mentionedUsers}
          onTagPress={openTag}
        />
        {isDetail && post.tags.length > 0 && (
          <View style={styles.row}>
            {post.tags.map((tag) => (
              <Chip key={tag} label={`#${tag}`} background="violet" onPress={() => openTag(tag)} />
            ))}
          </View>
        )}
        <View style={styles.row}>
          {post.state === 'published' && <LikeButton post={post} />}
          {post.state === 'published' && !isDetail && (
            <CountButton
              label={`Comments, ${post.commentCount} so far`}
              count={post.commentCount}
              onPress={openPost}
            >
              <Icon name="chatbubble-outline" />
            </CountButton>
          )}
          <PostStatusPill state={post.state} />
          {post.kind === 'challenge_entry' && (
            <View style={styles.marker}>
              <StatusPill label="Challenge entry" icon="trophy" tint="violet" />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});

export function PostCardSkeleton({ columnCount = 1 }: { columnCount?: number }): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Card key={index} isFullBleed style={styles.skeletonCard}>
          <View style={styles.header}>
            <SkeletonBlock width={42} height={42} borderRadius={RADIUS.pill} />
            <SkeletonBlock width={140} height={14} />
          </View>
          <SkeletonBlock aspectRatio={1} borderRadius={0} />
          <View style={styles.footer}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width={76} height={44} borderRadius={RADIUS.pill} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.md },
  author: { flex: 1, minHeight: SIZES.touchTarget },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  skeleton: { flexDirection: 'row', gap: SPACING.md },
  skeletonCard: { flex: 1 },
  marker: { marginLeft: 'auto' },
});
