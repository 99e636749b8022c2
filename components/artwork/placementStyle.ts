import type { ViewStyle } from 'react-native';

import { ARTWORK_SIZE } from '@/domain/artwork/schema';
import type { Placement } from '@/domain/artwork/schema';

/** Positions a view inside a square parent of any size. */
export function getPlacementStyle({ x, y, size, rotation }: Placement): ViewStyle {
  'worklet';
  const percentPerUnit = 100 / ARTWORK_SIZE;
  return {
    position: 'absolute',
    left: `${(x - size / 2) * percentPerUnit}%`,
    top: `${(y - size / 2) * percentPerUnit}%`,
    width: `${size * percentPerUnit}%`,
    height: `${size * percentPerUnit}%`,
    transform: [{ rotate: `${rotation}deg` }],
  };
}
