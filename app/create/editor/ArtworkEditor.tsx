import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackdrop } from '@/components/artwork/BackdropShapes';
import { StickerSheet } from '@/components/artwork/StickerSheet';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { addGif, addSticker, getFreeItemCount, type ItemKey } from '@/domain/artwork/items';
import type { Artwork } from '@/domain/artwork/schema';
import { getInkRatio } from '@/domain/artwork/usage';
import type { StickerPackId } from '@/domain/pictures';
import { useFeedback } from '@/hooks/useFeedback';

import { Canvas } from './Canvas';
import { ColorSheet } from './ColorSheet';
import { EditorHeader } from './EditorHeader';
import { GifSheet } from './GifSheet';
import { showLowInkNotice, showNoRoomNotice } from './limitNotices';
import { PaperSheet } from './PaperSheet';
import { SizePreview } from './SizePreview';
import { type SaveStatus, STATUS_LINE_HEIGHT, StatusLine } from './StatusLine';
import { getToolLayout, type SheetName, ToolPanel } from './ToolPanel';
import type { ToolLayout } from './ToolPicker';
import { useArtworkHistory } from './useArtworkHistory';
import { useBrush } from './useBrush';

const LOW_INK_RATIO = 0.85;
const CANVAS_MARGIN = SPACING.md;

interface ArtworkEditorProps {
  /** Read once; give the editor a new `key` to open another artwork. */
  initialArtwork: Artwork;
  photoUri: string | null;
  saveStatus: SaveStatus;
  nextLabel: string;
  /** A selfie: the paper cannot change and the photo cannot be removed. */
  isPhotoLocked?: boolean;
  onChange: (artwork: Artwork) => void;
  onClose: () => void;
  onNext: () => void;
  /** Resolves true once `photoUri` holds a new photo. Without it, background import is hidden. */
  onPickPhoto?: () => Promise<boolean>;
}

/** The whole canvas screen, safe areas included. Its parent owns navigation and storage. */
export function ArtworkEditor({
  initialArtwork,
  photoUri,
  saveStatus,
  nextLabel,
  isPhotoLocked = false,
  onChange,
  onClose,
  onNext,
  onPickPhoto,
}: ArtworkEditorProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const playPop = useFeedback('pop');
  const history = useArtworkHistory(initialArtwork, onChange);
  const { artwork, applyEdit } = history;
  const controls = useBrush();
  const backdrop = useBackdrop(artwork, photoUri);
  const [canvasSize, setCanvasSize] = useState(0);
  const [toolLayout, setToolLayout] = useState<ToolLayout>('grid');
  const [selectedKey, setSelectedKey] = useState<ItemKey | null>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [packId, setPackId] = useState<StickerPackId>('animals');
  const [isSizing, setIsSizing] = useState(false);
  const isLowOnInk = useMemo(() => getInkRatio(artwork.strokes) >= LOW_INK_RATIO, [artwork.strokes]);

  useEffect(() => {
    if (isLowOnInk) showLowInkNotice();
  }, [isLowOnInk]);

  const fitCanvas = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setCanvasSize(Math.floor(Math.min(layout.width - 2 * CANVAS_MARGIN, layout.height - STATUS_LINE_HEIGHT)));

  const closeSheet = (): void => setSheetName(null);

  const openSheet = (name: SheetName): void => {
    const isItemSheet = name === 'stickers' || name === 'gifs';
    if (isItemSheet && getFreeItemCount(artwork, name) === 0) showNoRoomNotice(name);
    else setSheetName(name);
  };

  const addItem = (list: ItemKey['list'], edit: (current: Artwork) => Artwork): void => {
    applyEdit(edit);
    setSelectedKey({ list, index: artwork[list].length });
    closeSheet();
    playPop();
  };

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top }]}
      onLayout={({ nativeEvent }) =>
        setToolLayout(getToolLayout(nativeEvent.layout, insets.top + insets.bottom))
      }
    >
      <EditorHeader
        history={history}
        nextLabel={nextLabel}
        onDeselect={() => setSelectedKey(null)}
        onClose={onClose}
        onNext={onNext}
      />
      <View testID="canvas-area" style={styles.canvasArea} onLayout={fitCanvas}>
        {canvasSize > 0 && (
          <View>
            <Canvas
              artwork={artwork}
              backdrop={backdrop}
              brush={controls.brush}
              size={canvasSize}
              selectedKey={selectedKey}
              onSelect={setSelectedKey}
              applyEdit={applyEdit}
            />
            {isSizing && <SizePreview brush={controls.brush} backdrop={backdrop} />}
          </View>
        )}
        <StatusLine
          artwork={artwork}
          previousArtwork={history.previousArtwork}
          saveStatus={saveStatus}
          isLowOnInk={isLowOnInk}
        />
      </View>
      <ToolPanel
        controls={controls}
        layout={toolLayout}
        hasPaperButton={!isPhotoLocked}
        onSizingChange={setIsSizing}
        onOpenSheet={openSheet}
      />
      {sheetName === 'color' && (
        <ColorSheet
          initialColor={controls.brush.color}
          onSelect={controls.selectColor}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'stickers' && (
        <StickerSheet
          initialPackId={packId}
          onPackChange={setPackId}
          onSelectSticker={(stickerId) => addItem('stickers', (current) => addSticker(current, stickerId))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'gifs' && (
        <GifSheet
          onSelect={(gifId) => addItem('gifs', (current) => addGif(current, gifId))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'paper' && (
        <PaperSheet artwork={artwork} applyEdit={applyEdit} onPickPhoto={onPickPhoto} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  canvasArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
