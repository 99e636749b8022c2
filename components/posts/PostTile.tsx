import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { Post } from '@/domain/posts/schema';
import { useTileColumnCount } from '@/hooks/useTileColumnCount';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

import { PostStatusPill, STATE_PILLS } from './PostStatusPill';
import { getPostLabel, PostVisual } from './PostVisual';

/** A square of a grid, which opens the post. */
export function PostTile({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Touchable
      label={getPostLabel(post)}
      accessibilityHint={STATE_PILLS[post.state]?.label}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={[styles.tile, { borderColor: colors.border }]}
    >
      <PostVisual post={post} isThumbnail />
      <View style={styles.status}>
        <PostStatusPill state={post.state} />
      </View>
    </Touchable>
  );
}

export function PostTilesSkeleton(): ReactNode {
  const columnCount = useTileColumnCount();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount }, (_, index) => (
        <SkeletonBlock key={index} flex={1} aspectRatio={1} borderRadius={RADIUS.control} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // The border outlines a drawing on white paper.
  tile: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  status: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  skeleton: { flexDirection: 'row', gap: SPACING.md },
});
