import type { ReactNode } from 'react';

import { GifImage } from '@/components/artwork/ItemImages';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { getGifLabel, GIF_IDS, type GifId } from '@/domain/gifs';

import { TileGrid } from './TileGrid';

interface GifSheetProps {
  onSelect: (gifId: GifId) => void;
  onClose: () => void;
}

export function GifSheet({ onSelect, onClose }: GifSheetProps): ReactNode {
  return (
    <Sheet isVisible title="GIFs" onClose={onClose}>
      <AppText color="textSecondary">They keep moving in your post!</AppText>
      <TileGrid
        minTileSize={80}
        padding={SPACING.xs}
        tiles={GIF_IDS.map((id) => ({
          label: getGifLabel(id),
          image: <GifImage gifId={id} />,
          onPress: () => onSelect(id),
        }))}
      />
    </Sheet>
  );
}
