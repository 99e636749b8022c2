import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostVisual } from '@/components/posts/PostVisual';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, type TintName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';
import type { Post } from '@/domain/posts/schema';

type VisibleState = Exclude<Post['state'], 'removed'>;

const ENTRY_STATES: Record<VisibleState, { title: string; message: string; tint: TintName }> = {
  pending: {
    title: 'Your entry is being checked',
    message: 'A moderator will look at it soon.',
    tint: 'yellow',
  },
  published: { title: 'You’re in!', message: 'Everyone can see your entry.', tint: 'green' },
  rejected: { title: 'We couldn’t share your entry', message: 'Tap to see why.', tint: 'pink' },
};

export function OwnEntryCard({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  if (post.state === 'removed') return null;

  const { title, message, tint } = ENTRY_STATES[post.state];
  return (
    <Touchable
      label={`${title} ${message}`}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={[styles.card, { backgroundColor: colors[tint] }]}
    >
      <View style={styles.thumbnail}>
        <PostVisual post={post} isThumbnail />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  thumbnail: { width: 64, borderRadius: RADIUS.small, overflow: 'hidden' },
  text: { flex: 1 },
});
