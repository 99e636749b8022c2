import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ARTWORK_SIZE } from '@/domain/artwork/schema';

/** One transparent layer that fills its square parent; `children` use canvas units. */
export function ArtworkSvg({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
