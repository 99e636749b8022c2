import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { hasImage } from '@/domain/posts/schema';
import type { ViewedPost } from '@/services/posts';

import { AuthorRow } from '../AuthorRow';
import { formatTimeAgo } from '../formatTimeAgo';
import { LikeButton } from './LikeButton';
import { PostCaption } from './PostCaption';
import { PostStatusPill } from './PostStatusPill';
import { PostVisual } from './PostVisual';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export const PostCard = memo(function PostCard({ post }: { post: ViewedPost }): ReactNode {
  return (
    <Card isFullBleed role="article">
      <View style={styles.header}>
        {post.author && (
          <AuthorRow author={post.author} detail={formatTimeAgo(post.publishedAt ?? post.createdAt)} />
        )}
      </View>
      <PostVisual post={post} />
      <View style={styles.footer}>
        <PostCaption text={hasImage(post) ? post.caption : ''} tags={post.tags} />
        <View style={styles.actions}>
          {post.state === 'published' ? <LikeButton post={post} /> : <PostStatusPill state={post.state} />}
        </View>
      </View>
    </Card>
  );
});

export function PostCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card isFullBleed>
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
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
