import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  getPackStickerIds,
  searchGifs,
  searchStickers,
  STICKER_PACK_IDS,
} from '@/domain/artwork/stickerSearch';
import { GIF_IDS, type GifId } from '@/domain/gifs';
import type { StickerId, StickerPackId } from '@/domain/pictures';

import { Chip, ChipRow } from '../ui/Chip';
import { MessageState } from '../ui/MessageState';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

import { GifGrid, StickerGrid } from './ItemGrids';

const PACKS: Record<StickerPackId, { label: string; pictureId: StickerId }> = {
  animals: { label: 'Animals', pictureId: 'panda' },
  ocean: { label: 'Ocean', pictureId: 'whale' },
  space: { label: 'Space', pictureId: 'rocket' },
  magic: { label: 'Magic', pictureId: 'unicorn' },
  food: { label: 'Food', pictureId: 'pizza' },
  nature: { label: 'Nature', pictureId: 'sunflower' },
  faces: { label: 'Faces', pictureId: 'silly' },
  party: { label: 'Party', pictureId: 'balloon' },
  sports: { label: 'Sports', pictureId: 'soccerBall' },
  arts: { label: 'Arts', pictureId: 'palette' },
  travel: { label: 'Travel', pictureId: 'airplane' },
};
/** A one-letter search matches most of the catalogue. */
const MAX_RESULT_COUNT = 60;
const MAX_BODY_HEIGHT = 580;

type Category = StickerPackId | 'gifs';

interface StickerSheetProps {
  /** The pack that is shown and listed first. */
  initialPackId: StickerPackId;
  onPackChange?: (packId: StickerPackId) => void;
  onSelectSticker: (stickerId: StickerId) => void;
  /** Without it, the sheet offers no GIFs. */
  onSelectGif?: (gifId: GifId) => void;
  onClose: () => void;
}

function listItemIds(category: Category, query: string): { stickerIds: StickerId[]; gifIds: GifId[] } {
  if (query !== '') {
    return { stickerIds: searchStickers(query).slice(0, MAX_RESULT_COUNT), gifIds: searchGifs(query) };
  }
  if (category === 'gifs') return { stickerIds: [], gifIds: GIF_IDS };
  return { stickerIds: getPackStickerIds(category), gifIds: [] };
}

export function StickerSheet({
  initialPackId,
  onPackChange,
  onSelectSticker,
  onSelectGif,
  onClose,
}: StickerSheetProps): ReactNode {
  const [packIds] = useState(() => [...new Set([initialPackId, ...STICKER_PACK_IDS])]);
  const [category, setCategory] = useState<Category>(initialPackId);
  const [text, setText] = useState('');
  const height = Math.min(useWindowDimensions().height * 0.66, MAX_BODY_HEIGHT);
  const query = text.trim();
  const { stickerIds, gifIds } = listItemIds(category, query);
  const hasGifs = onSelectGif !== undefined && gifIds.length > 0;
  const searchLabel = onSelectGif ? 'Search stickers and GIFs' : 'Search stickers';

  const selectPack = (packId: StickerPackId): void => {
    setCategory(packId);
    onPackChange?.(packId);
  };

  return (
    <Sheet
      isVisible
      title={onSelectGif ? 'Stickers and GIFs' : 'Stickers'}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={[styles.body, { height }]}>
        <View style={styles.search}>
          <TextField
            label={searchLabel}
            isLabelHidden
            icon="search"
            placeholder="Search"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={text}
            onChangeText={setText}
          />
        </View>
        {query === '' && (
          <ChipRow>
            {onSelectGif && (
              <Chip
                label="GIFs"
                pictureId="clapperboard"
                isSelected={category === 'gifs'}
                onPress={() => setCategory('gifs')}
              />
            )}
            {packIds.map((id) => (
              <Chip key={id} {...PACKS[id]} isSelected={id === category} onPress={() => selectPack(id)} />
            ))}
          </ChipRow>
        )}
        <ScrollView
          key={query === '' ? category : 'search'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          {stickerIds.length > 0 && <StickerGrid stickerIds={stickerIds} onSelect={onSelectSticker} />}
          {hasGifs && <GifGrid gifIds={gifIds} onSelect={onSelectGif} />}
          {stickerIds.length === 0 && !hasGifs && (
            <MessageState
              pose="think"
              title="No stickers found"
              message="Try another word."
              action={{ label: 'Show all stickers', onPress: () => setText('') }}
            />
          )}
        </ScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: SPACING.md },
  search: { paddingHorizontal: SPACING.gutter },
  results: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
