import * as Haptics from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import { TOOL_IDS, type ToolId } from '@/domain/artwork/schema';
import type { PictureId } from '@/domain/pictures';

import type { BrushControls } from './useBrush';

/** `grid` is two rows, `row` is one, and `scroll` is one that scrolls beside a fixed eraser. */
export type ToolLayout = 'grid' | 'row' | 'scroll';

const PICTURE_SIZE = 30;
const MAX_LABEL_SCALE = 1.15;
/** With the eraser. The cut-off tile shows that the row scrolls. */
const VISIBLE_TILE_COUNT = 5.65;

/** The picture set has no marker, so `MarkerPicture` draws one. */
const TOOLS: Record<ToolId, { label: string; pictureId?: PictureId }> = {
  pen: { label: 'Pen', pictureId: 'pen' },
  brush: { label: 'Brush', pictureId: 'paintbrush' },
  marker: { label: 'Marker' },
  crayon: { label: 'Crayon', pictureId: 'crayon' },
  glow: { label: 'Glow', pictureId: 'sparkles' },
  rainbow: { label: 'Rainbow', pictureId: 'rainbow' },
  spray: { label: 'Spray', pictureId: 'spray' },
  fill: { label: 'Fill', pictureId: 'bucket' },
  eraser: { label: 'Eraser', pictureId: 'sponge' },
};

function MarkerPicture(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox="0 0 32 32">
      <G transform="rotate(45 16 16)">
        <Path d="M13.5 27h5v4.5l-5 3z" fill={colors.secondary} />
        <Path d="M10.5 20h11l-2 8h-7z" fill={colors.borderStrong} />
        <Rect x={10} y={-1} width={12} height={22} rx={3.5} fill={colors.violetGradientEnd} />
        <Rect x={10} y={-1} width={12} height={7} rx={3} fill={colors.secondary} />
        <Rect x={12} y={8} width={2.5} height={10} rx={1.25} fill={colors.violet} />
      </G>
    </Svg>
  );
}

interface ToolTileProps {
  label: string;
  pictureId?: PictureId;
  role: 'radio' | 'switch';
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

function ToolTile({ label, pictureId, role, isSelected, style, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPressIn={() => void Haptics.selectionAsync()}
      onPress={onPress}
      style={[styles.tile, style, isSelected && (role === 'switch' ? styles.switchedOn : styles.selected)]}
    >
      {pictureId ? <Picture pictureId={pictureId} size={PICTURE_SIZE} /> : <MarkerPicture />}
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ToolPicker({ controls, layout }: { controls: BrushControls; layout: ToolLayout }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scrollTile = { minWidth: width / VISIBLE_TILE_COUNT };
  const tileStyle = { grid: styles.gridTile, row: styles.rowTile, scroll: scrollTile }[layout];
  const renderTool = (tool: ToolId): ReactNode => (
    <ToolTile
      key={tool}
      {...TOOLS[tool]}
      role="radio"
      isSelected={controls.brush.tool === tool}
      style={tileStyle}
      onPress={() => controls.selectTool(tool)}
    />
  );
  const paintTiles = (
    <>
      {TOOL_IDS.filter((tool) => tool !== 'eraser').map(renderTool)}
      <ToolTile
        label="Mirror"
        pictureId="butterfly"
        role="switch"
        isSelected={controls.brush.isMirrored}
        style={tileStyle}
        onPress={controls.toggleMirror}
      />
    </>
  );

  return (
    <View
      style={[styles.tools, layout === 'grid' && styles.grid]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {layout === 'scroll' ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
          {paintTiles}
        </ScrollView>
      ) : (
        paintTiles
      )}
      {renderTool('eraser')}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tools: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap' },
  scroller: { flex: 1, marginRight: 2, borderRightWidth: SIZES.border, borderRightColor: colors.border },
  tile: {
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 2,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  gridTile: { width: '20%' },
  rowTile: { flex: 1 },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  switchedOn: { backgroundColor: colors.violet, borderColor: colors.secondary },
}));
