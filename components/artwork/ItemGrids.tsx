import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';
import { getGifLabel, type GifId } from '@/domain/gifs';
import { getPictureLabel, type StickerId } from '@/domain/pictures';

import { GifImage, StickerImage } from './ItemImages';
import { TileGrid } from './TileGrid';

interface StickerGridProps {
  stickerIds: StickerId[];
  onSelect: (stickerId: StickerId) => void;
}

export function StickerGrid({ stickerIds, onSelect }: StickerGridProps): ReactNode {
  return (
    <TileGrid
      minTileSize={60}
      tiles={stickerIds.map((id) => ({
        label: getPictureLabel(id),
        image: <StickerImage stickerId={id} />,
        onPress: () => onSelect(id),
      }))}
    />
  );
}

interface GifGridProps {
  gifIds: GifId[];
  onSelect: (gifId: GifId) => void;
}

export function GifGrid({ gifIds, onSelect }: GifGridProps): ReactNode {
  return (
    <TileGrid
      minTileSize={80}
      padding={SPACING.xs}
      tiles={gifIds.map((id) => ({
        label: getGifLabel(id),
        image: <GifImage gifId={id} />,
        onPress: () => onSelect(id),
      }))}
    />
  );
}
