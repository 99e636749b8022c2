import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ArtworkSvg } from '@/components/artwork/ArtworkSvg';
import type { Backdrop } from '@/components/artwork/BackdropShapes';
import { DrawingLayers } from '@/components/artwork/DrawingLayers';
import { RADIUS } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import {
  isSameItem,
  type Item,
  type ItemKey,
  listItems,
  removeItem,
  replaceItem,
} from '@/domain/artwork/items';
import type { Brush } from '@/domain/artwork/recording';
import { type Artwork, ARTWORK_SIZE } from '@/domain/artwork/schema';

import { CanvasItem } from './CanvasItem';
import { CanvasTouchController } from './CanvasTouchController';
import { createCanvasGesture } from './createCanvasGesture';
import { showOutOfInkNotice } from './limitNotices';
import { LiveStroke } from './LiveStroke';
import { SelectionControls } from './SelectionControls';
import type { ApplyEdit } from './useArtworkHistory';

interface CanvasProps {
  artwork: Artwork;
  backdrop: Backdrop;
  brush: Brush;
  /** The side of the square, in points. */
  size: number;
  selectedKey: ItemKey | null;
  onSelect: (key: ItemKey | null) => void;
  applyEdit: ApplyEdit;
}

function MirrorGuide(): ReactNode {
  const colors = useColors();
  const path = `M${ARTWORK_SIZE / 2} 0V${ARTWORK_SIZE}`;
  // Two colors keep the line visible on light and on dark paper.
  return (
    <ArtworkSvg>
      <Path d={path} stroke={colors.background} strokeWidth={5} strokeOpacity={0.7} />
      <Path d={path} stroke={colors.secondary} strokeWidth={5} strokeOpacity={0.7} strokeDasharray="20 20" />
    </ArtworkSvg>
  );
}

export function Canvas({
  artwork,
  backdrop,
  brush,
  size,
  selectedKey,
  onSelect,
  applyEdit,
}: CanvasProps): ReactNode {
  const styles = useStyles();
  const [controller] = useState(() => new CanvasTouchController());
  const draggedItem = useSharedValue<Item | null>(null);
  const items = listItems(artwork);
  const selectedItem = items.find((item) => isSameItem(item, selectedKey));

  // The dragged position stays until the artwork holds it, so that the item does not jump back for a frame.
  useEffect(() => draggedItem.set(null), [artwork, draggedItem]);

  const onItemDrag = (item: Item): void => draggedItem.set(item);
  const gesture = createCanvasGesture(
    controller,
    { artwork, brush, selectedItem, applyEdit, onSelect, onItemDrag, onOutOfInk: showOutOfInkNotice },
    ARTWORK_SIZE / size,
  );

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.layers}>
        <DrawingLayers strokes={artwork.strokes} backdrop={backdrop} />
        <LiveStroke controller={controller} backdrop={backdrop} />
        {items.map((item) => (
          <CanvasItem
            key={`${item.list}-${item.index}`}
            item={item}
            draggedItem={draggedItem}
            isSelected={item === selectedItem}
            onSelect={() => onSelect(item)}
          />
        ))}
        {brush.isMirrored && <MirrorGuide />}
      </View>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label="Canvas" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {selectedItem && (
        <SelectionControls
          item={selectedItem}
          draggedItem={draggedItem}
          canvasSize={size}
          onDrag={onItemDrag}
          onChange={(item) => applyEdit((current) => replaceItem(current, item))}
          onRemove={() => {
            onSelect(null);
            applyEdit((current) => removeItem(current, selectedItem));
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  layers: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
}));
