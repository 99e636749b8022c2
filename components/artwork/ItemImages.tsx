import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GIF_SOURCES } from '@/constants/gifSources';
import { PICTURE_SOURCES } from '@/constants/pictureSources';
import { getGifLabel } from '@/domain/gifs';
import type { GifId } from '@/domain/gifs';
import type { StickerId } from '@/domain/pictures';

/** Fills its parent. It stays on its first frame when the system asks for reduced motion. */
export function GifImage({ gifId }: { gifId: GifId }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={GIF_SOURCES[gifId]}
      accessibilityLabel={getGifLabel(gifId)}
      autoplay={!isMotionReduced}
      // Apple's decoder plays animated WebP at the wrong speed.
      useAppleWebpCodec={false}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. It is decoded at full size, because a pinch enlarges it. */
export function StickerImage({ stickerId }: { stickerId: StickerId }): ReactNode {
  return (
    <Image
      source={PICTURE_SOURCES[stickerId]}
      accessibilityLabel=""
      allowDownscaling={false}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
