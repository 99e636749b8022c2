import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { ViewedPost } from '@/services/posts';
import { useAppSelector } from '@/store';
import { selectChangedLike } from '@/store/likesSlice';
import { useSetLikeMutation } from '@/store/postsApi';

import { showErrorToast } from '../errors';
import { Icon } from '../ui/Icon';

import { CountButton } from './CountButton';

export function LikeButton({ post }: { post: ViewedPost }): ReactNode {
  const [setLike] = useSetLikeMutation({ selectFromResult: () => ({}) });
  const isLiked = useAppSelector((state) => selectChangedLike(state, post.id) ?? post.isLiked);
  const likeCount = Math.max(Number(isLiked), post.likeCount + Number(isLiked) - Number(post.isLiked));
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const toggleLike = (): void => {
    if (!isLiked) scale.set(withSequence(withTiming(1.5, { duration: 110 }), withSpring(1)));
    void Haptics.selectionAsync();
    setLike({ postId: post.id, isLiked: !isLiked }).unwrap().catch(showErrorToast);
  };

  return (
    <CountButton
      label={`Like, ${likeCount} so far`}
      role="checkbox"
      aria-checked={isLiked}
      onPress={toggleLike}
      count={likeCount}
      color={isLiked ? 'like' : 'text'}
      background={isLiked ? 'pink' : 'surface'}
    >
      <Animated.View style={heartStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'like' : 'text'} />
      </Animated.View>
    </CountButton>
  );
}
