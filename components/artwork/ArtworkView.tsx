import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Artwork } from '@/domain/artwork/schema';

import { useBackdrop } from './BackdropShapes';
import { DrawingLayers } from './DrawingLayers';
import { GifOverlay } from './GifOverlay';
import { StickerImage } from './ItemImages';
import { getPlacementStyle } from './placementStyle';

interface ArtworkViewProps {
  artwork: Artwork;
  /** Shown only while `artwork.hasPhoto` is true. */
  photoUri: string | null;
  /** The side of the square, in points. */
  size: number;
}

/** Draws a whole artwork, read-only. The caller gives it a label. */
export function ArtworkView({ artwork, photoUri, size }: ArtworkViewProps): ReactNode {
  const backdrop = useBackdrop(artwork, photoUri);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <DrawingLayers strokes={artwork.strokes} backdrop={backdrop} />
      {artwork.stickers.map((sticker, index) => (
        <View key={index} style={getPlacementStyle(sticker)}>
          <StickerImage stickerId={sticker.stickerId} />
        </View>
      ))}
      <GifOverlay placements={artwork.gifs} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
