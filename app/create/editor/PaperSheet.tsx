import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackdrop } from '@/components/artwork/BackdropShapes';
import { BackdropLayer } from '@/components/artwork/DrawingLayers';
import { TileGrid } from '@/components/artwork/TileGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { setBackground, setHasPhoto } from '@/domain/artwork/edits';
import { PAPER_COLORS } from '@/domain/artwork/palette';
import { type Artwork, type Background, PATTERN_IDS, type PatternId } from '@/domain/artwork/schema';

import { SwatchGrid } from './Swatch';
import type { ApplyEdit } from './useArtworkHistory';

const PATTERN_LABELS: Record<PatternId, string> = {
  dots: 'Dots',
  grid: 'Grid',
  lines: 'Lines',
  stripes: 'Stripes',
  checks: 'Checks',
  waves: 'Waves',
  stars: 'Stars',
  hearts: 'Hearts',
  sprinkles: 'Sprinkles',
};

interface PaperSheetProps {
  artwork: Artwork;
  applyEdit: ApplyEdit;
  onPickPhoto?: () => Promise<boolean>;
  onClose: () => void;
}

function PaperSample({ background }: { background: Background }): ReactNode {
  const backdrop = useBackdrop({ background, hasPhoto: false }, null);
  return (
    <View style={styles.enlargedSample}>
      <BackdropLayer backdrop={backdrop} />
    </View>
  );
}

export function PaperSheet({ artwork, applyEdit, onPickPhoto, onClose }: PaperSheetProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { background, hasPhoto } = artwork;
  const changeBackground = (changes: Partial<Background>): void =>
    applyEdit((current) => setBackground(current, { ...current.background, ...changes }));

  const pickPhoto = async (): Promise<void> => {
    setIsPicking(true);
    try {
      if (!(await onPickPhoto?.())) return;
      applyEdit((current) => setHasPhoto(current, true));
      onClose();
    } catch {
      showToast({ kind: 'error', title: 'That photo didn’t open', message: 'Try a different one.' });
    } finally {
      setIsPicking(false);
    }
  };

  return (
    <Sheet isVisible title="Paper" onClose={onClose}>
      <AppText variant="bodyStrong">Color</AppText>
      <SwatchGrid
        namedColors={PAPER_COLORS}
        selectedColor={hasPhoto ? null : background.color}
        onSelect={(color) => changeBackground({ color })}
      />
      <AppText variant="bodyStrong">Pattern</AppText>
      <TileGrid
        minTileSize={52}
        padding={3}
        tiles={[undefined, ...PATTERN_IDS].map((pattern) => ({
          label: pattern ? PATTERN_LABELS[pattern] : 'Plain',
          image: <PaperSample background={{ color: background.color, pattern }} />,
          isSelected: !hasPhoto && pattern === background.pattern,
          onPress: () => changeBackground({ pattern }),
        }))}
      />
      {onPickPhoto && (
        <Button
          label={hasPhoto ? 'Change photo' : 'Draw on a photo'}
          tone="neutral"
          pictureId="camera"
          isLoading={isPicking}
          onPress={() => void pickPhoto()}
        />
      )}
      {hasPhoto && (
        <Button
          label="Remove photo"
          tone="caution"
          onPress={() => applyEdit((current) => setHasPhoto(current, false))}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  /** The tile shows a corner of the paper, in which the pattern is large enough to recognize. */
  enlargedSample: { position: 'absolute', width: '480%', height: '480%' },
});
