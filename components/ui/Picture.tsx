import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

import { PICTURE_SOURCES } from '@/constants/pictureSources';
import type { PictureId } from '@/domain/pictures';

interface PictureProps {
  pictureId: PictureId;
  size: number;
  /** Omitted for a decorative picture. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

export function Picture({ pictureId, size, label = '', style }: PictureProps): ReactNode {
  return (
    <Image
      source={PICTURE_SOURCES[pictureId]}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
