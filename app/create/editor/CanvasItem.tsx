import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { GifImage, StickerImage } from '@/components/artwork/ItemImages';
import { getPlacementStyle } from '@/components/artwork/placementStyle';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Item } from '@/domain/artwork/items';
import type { Placement } from '@/domain/artwork/schema';
import { getGifLabel } from '@/domain/gifs';
import { getPictureLabel } from '@/domain/pictures';

interface CanvasItemProps {
  item: Item;
  draggedItem: SharedValue<Item | null>;
  isSelected: boolean;
  /** For screen readers; the canvas handles touches. */
  onSelect: () => void;
}

/** Returns where `item` is shown: under the finger while it is dragged, and otherwise as stored. */
export function getShownPlacement(item: Item, draggedItem: Item | null): Placement {
  'worklet';
  return draggedItem?.list === item.list && draggedItem.index === item.index
    ? draggedItem.placement
    : item.placement;
}

export function CanvasItem({ item, draggedItem, isSelected, onSelect }: CanvasItemProps): ReactNode {
  const styles = useStyles();
  const { placement } = item;
  const isSticker = 'stickerId' in placement;
  const placementStyle = useAnimatedStyle(() =>
    getPlacementStyle(getShownPlacement(item, draggedItem.get())),
  );

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={
        isSticker ? `${getPictureLabel(placement.stickerId)} sticker` : `${getGifLabel(placement.gifId)} GIF`
      }
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onSelect}
      style={placementStyle}
    >
      {isSticker ? <StickerImage stickerId={placement.stickerId} /> : <GifImage gifId={placement.gifId} />}
      {isSelected && <View style={styles.outline} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
