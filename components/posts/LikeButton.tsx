import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { ViewedPost } from '@/services/posts';
import { useAppSelector } from '@/store';
import { useSetLikeMutation } from '@/store/postsApi';

import { showErrorToast } from '../errors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function LikeButton({ post }: { post: ViewedPost }): ReactNode {
  const styles = useStyles();
  const [setLike] = useSetLikeMutation({ selectFromResult: () => ({}) });
  const isLiked = useAppSelector(({ likes }) => likes[post.id] ?? post.isLiked);
  const likeCount = Math.max(Number(isLiked), post.likeCount + Number(isLiked) - Number(post.isLiked));
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const toggleLike = (): void => {
    if (!isLiked) scale.set(withSequence(withTiming(1.5, { duration: 110 }), withSpring(1)));
    void Haptics.selectionAsync();
    setLike({ postId: post.id, isLiked: !isLiked }).unwrap().catch(showErrorToast);
  };

  return (
    <Touchable
      label={`Like, ${likeCount} so far`}
      role="checkbox"
      aria-checked={isLiked}
      onPress={toggleLike}
      style={[styles.button, isLiked && styles.liked]}
    >
      <Animated.View style={heartStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'like' : 'text'} />
      </Animated.View>
      <AppText variant="secondaryStrong" color={isLiked ? 'like' : 'text'}>
        {likeCount}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  liked: { backgroundColor: colors.pink },
}));
