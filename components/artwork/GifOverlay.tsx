import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GifPlacement } from '@/domain/artwork/schema';

import { GifImage } from './ItemImages';
import { getPlacementStyle } from './placementStyle';

/** Draws an artwork's animated GIFs over the whole of its square parent, and lets touches through. */
export function GifOverlay({ placements }: { placements: GifPlacement[] }): ReactNode {
  return (
    <View style={styles.overlay}>
      {placements.map((placement, index) => (
        <View key={index} style={getPlacementStyle(placement)}>
          <GifImage gifId={placement.gifId} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
