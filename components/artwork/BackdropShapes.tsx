import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { Image, Path } from 'react-native-svg';

import { getBackgroundShapes } from '@/domain/artwork/backgrounds';
import { ARTWORK_SIZE } from '@/domain/artwork/schema';
import type { Artwork } from '@/domain/artwork/schema';
import { getPathAttributes } from '@/domain/artwork/shapes';
import type { Shape } from '@/domain/artwork/shapes';

/** What lies under the strokes, and what the eraser paints back. */
export interface Backdrop {
  color: string;
  shapes: Shape[];
  photoUri: string | null;
}

/** Returns a backdrop whose identity changes only with the background or the photo. */
export function useBackdrop(
  { background, hasPhoto }: Pick<Artwork, 'background' | 'hasPhoto'>,
  photoUri: string | null,
): Backdrop {
  const visiblePhotoUri = hasPhoto ? photoUri : null;
  return useMemo(
    () => ({ color: background.color, shapes: getBackgroundShapes(background), photoUri: visiblePhotoUri }),
    [background, visiblePhotoUri],
  );
}

export function BackdropShapes({ backdrop }: { backdrop: Backdrop }): ReactNode {
  if (backdrop.photoUri) {
    return (
      <Image
        href={{ uri: backdrop.photoUri }}
        width={ARTWORK_SIZE}
        height={ARTWORK_SIZE}
        preserveAspectRatio="xMidYMid slice"
      />
    );
  }
  return (
    <>
      {backdrop.shapes.map((shape, index) => (
        <Path key={index} {...getPathAttributes(shape, shape.color)} />
      ))}
    </>
  );
}
