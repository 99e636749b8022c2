import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

import { Touchable } from '../ui/Touchable';

const GAP = SPACING.sm;
/** A sheet's content on a common phone; it applies until the grid is measured. */
const TYPICAL_WIDTH = 350;

interface Tile {
  label: string;
  /** Fills the tile. */
  image: ReactNode;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

interface TileGridProps {
  tiles: Tile[];
  minTileSize: number;
  padding?: number;
}

/** Square tiles, in as many columns as fit. */
export function TileGrid({ tiles, minTileSize, padding = SPACING.sm }: TileGridProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(TYPICAL_WIDTH);
  const columnCount = Math.max(1, Math.floor((width + GAP) / (minTileSize + GAP)));
  const size = Math.floor((width + GAP) / columnCount) - GAP;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tiles.map(({ label, image, isSelected, onPress }) => (
        <Touchable
          key={label}
          label={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={onPress}
          style={[styles.tile, { width: size, height: size, padding }, isSelected && styles.selected]}
        >
          <View style={styles.image}>{image}</View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primary },
  image: { flex: 1, borderRadius: RADIUS.small, overflow: 'hidden' },
}));
