import type { ReactNode } from 'react';

import { GifGrid } from '@/components/artwork/ItemGrids';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { GIF_IDS, type GifId } from '@/domain/gifs';

interface GifSheetProps {
  onSelect: (gifId: GifId) => void;
  onClose: () => void;
}

export function GifSheet({ onSelect, onClose }: GifSheetProps): ReactNode {
  return (
    <Sheet isVisible title="GIFs" onClose={onClose}>
      <AppText color="textSecondary">They keep moving in your post!</AppText>
      <GifGrid gifIds={GIF_IDS} onSelect={onSelect} />
    </Sheet>
  );
}
