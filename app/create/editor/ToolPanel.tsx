import type { ReactNode } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { RaisedTile } from '@/components/ui/RaisedTile';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useColors } from '@/context/ThemeContext';
import { ARTWORK_LIMITS } from '@/domain/artwork/schema';

import { PaletteRow } from './PaletteRow';
import { Slider } from './Slider';
import { type ToolLayout, ToolPicker } from './ToolPicker';
import { type BrushControls, usesColor } from './useBrush';

export type SheetName = 'color' | 'stickers' | 'gifs' | 'paper';

const MIN_SIZE = 4;
const SIZE_SPAN = ARTWORK_LIMITS.strokeSize.max - MIN_SIZE;
const MIN_WIDTH_FOR_ROW = 680;
/** The height, in points, of everything but a full-width canvas when the tools take two rows. */
const GRID_CHROME_HEIGHT = 350;
const MAX_PANEL_WIDTH = 780;

const SHEET_BUTTONS = [
  { sheetName: 'stickers', label: 'Stickers', pictureId: 'starEyes' },
  { sheetName: 'gifs', label: 'GIFs', pictureId: 'partyPopper' },
  { sheetName: 'paper', label: 'Paper', pictureId: 'framedPicture' },
] as const;

interface ToolPanelProps {
  controls: BrushControls;
  layout: ToolLayout;
  hasPaperButton: boolean;
  onSizingChange: (isSizing: boolean) => void;
  onOpenSheet: (sheetName: SheetName) => void;
}

/** `screen` is the editor's frame, and `verticalInset` the sum of its top and bottom safe areas. */
export function getToolLayout({ width, height }: LayoutRectangle, verticalInset: number): ToolLayout {
  if (width >= MIN_WIDTH_FOR_ROW) return 'row';
  return height - verticalInset - width >= GRID_CHROME_HEIGHT ? 'grid' : 'scroll';
}

export function ToolPanel({
  controls,
  layout,
  hasPaperButton,
  onSizingChange,
  onOpenSheet,
}: ToolPanelProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const { tool, color, size } = controls.brush;
  const isCompact = layout === 'scroll';
  const activeColor = usesColor(tool) ? color : null;

  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compact,
        { paddingBottom: Math.max(bottomInset, isCompact ? SPACING.sm : SPACING.lg) },
      ]}
    >
      <ToolPicker controls={controls} layout={layout} />
      <View style={styles.sizeRow}>
        <View style={styles.smallDot} />
        {/* The scale is quadratic, which gives thin lines more of the track. */}
        <Slider
          label="Brush size"
          value={Math.sqrt((size - MIN_SIZE) / SIZE_SPAN)}
          color={activeColor ?? colors.primary}
          onChange={(fraction) => controls.setSize(Math.round(MIN_SIZE + fraction ** 2 * SIZE_SPAN))}
          onSlidingChange={onSizingChange}
        />
        <View style={styles.largeDot} />
      </View>
      <PaletteRow
        selectedColor={activeColor}
        onSelect={controls.selectColor}
        onOpenPicker={() => onOpenSheet('color')}
      />
      <View style={styles.buttonRow}>
        {SHEET_BUTTONS.filter(({ sheetName }) => hasPaperButton || sheetName !== 'paper').map(
          ({ sheetName, label, pictureId }) => (
            <RaisedTile
              key={sheetName}
              label={label}
              onPress={() => onOpenSheet(sheetName)}
              style={styles.button}
              contentStyle={styles.buttonContent}
            >
              <Picture pictureId={pictureId} size={24} />
              <AppText variant="secondaryStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </RaisedTile>
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  compact: { gap: 0, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs + 2 },
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  smallDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  largeDot: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1 },
  buttonContent: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: 2 },
}));
