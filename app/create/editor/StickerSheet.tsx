import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { StickerImage } from '@/components/artwork/ItemImages';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MessageState } from '@/components/ui/MessageState';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { getPackStickerIds, searchStickers, STICKER_PACK_IDS } from '@/domain/artwork/stickerSearch';
import { getPictureLabel, type StickerId, type StickerPackId } from '@/domain/pictures';

import { TileGrid } from './TileGrid';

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

interface StickerSheetProps {
  /** Held by the editor, so that the sheet reopens on the same pack. */
  packId: StickerPackId;
  onPackChange: (packId: StickerPackId) => void;
  onSelect: (stickerId: StickerId) => void;
  onClose: () => void;
}

export function StickerSheet({ packId, onPackChange, onSelect, onClose }: StickerSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const height = useWindowDimensions().height * 0.66;
  const isSearching = query.trim() !== '';
  const stickerIds = isSearching
    ? searchStickers(query).slice(0, MAX_RESULT_COUNT)
    : getPackStickerIds(packId);

  return (
    <Sheet isVisible title="Stickers" isScrollable={false} onClose={onClose}>
      <View style={[styles.body, { height }]}>
        <View style={styles.search}>
          <TextField
            label="Search stickers"
            isLabelHidden
            icon="search"
            placeholder="Search stickers"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {!isSearching && (
          <ChipRow>
            {STICKER_PACK_IDS.map((id) => (
              <Chip key={id} {...PACKS[id]} isSelected={id === packId} onPress={() => onPackChange(id)} />
            ))}
          </ChipRow>
        )}
        <ScrollView
          key={isSearching ? 'search' : packId}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          {stickerIds.length > 0 ? (
            <TileGrid
              minTileSize={60}
              tiles={stickerIds.map((id) => ({
                label: getPictureLabel(id),
                image: <StickerImage stickerId={id} />,
                onPress: () => onSelect(id),
              }))}
            />
          ) : (
            <MessageState
              pose="think"
              title="No stickers found"
              message="Try another word, or draw it yourself!"
              action={{ label: 'Show all stickers', onPress: () => setQuery('') }}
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
  results: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
