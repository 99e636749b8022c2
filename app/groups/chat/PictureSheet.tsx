import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { MascotNote } from '@/components/ui/MascotNote';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { getPackStickerIds, searchStickers, STICKER_PACK_IDS } from '@/domain/artwork/stickerSearch';
import { getGifLabel, GIF_IDS } from '@/domain/gifs';
import { EMPTY_MESSAGE_CONTENT, formatMessageContent, type MessageContent } from '@/domain/messages/schema';
import type { StickerId, StickerPackId } from '@/domain/pictures';
import { foldText } from '@/domain/typedInput';

import { MessagePicture } from './MessagePicture';

type Category = StickerPackId | 'gifs';

/** Reactions are what a chat needs most, so faces come first. */
const PACK_IDS = [...new Set<StickerPackId>(['faces', ...STICKER_PACK_IDS])];
const MAX_RESULT_COUNT = 60;

const GIFS = GIF_IDS.map((gifId) => ({ ...EMPTY_MESSAGE_CONTENT, gifId }));

function toStickerContent(stickerId: StickerId): MessageContent {
  return { ...EMPTY_MESSAGE_CONTENT, stickerId };
}

function listPictures(category: Category, query: string): MessageContent[] {
  if (query === '') return category === 'gifs' ? GIFS : getPackStickerIds(category).map(toStickerContent);
  const gifs = GIFS.filter(({ gifId }) => foldText(getGifLabel(gifId)).includes(foldText(query)));
  return [...searchStickers(query).map(toStickerContent), ...gifs].slice(0, MAX_RESULT_COUNT);
}

interface PictureSheetProps {
  onSelect: (content: MessageContent) => void;
  onClose: () => void;
}

export function PictureSheet({ onSelect, onClose }: PictureSheetProps): ReactNode {
  const [category, setCategory] = useState<Category>('faces');
  const [text, setText] = useState('');
  const query = text.trim();
  const pictures = listPictures(category, query);

  return (
    <Sheet isVisible title="Stickers and GIFs" isScrollable={false} onClose={onClose}>
      <View style={styles.body}>
        <Gutter>
          <TextField
            label="Search stickers and GIFs"
            placeholder="Search"
            icon="search"
            isLabelHidden
            autoCorrect={false}
            value={text}
            onChangeText={setText}
          />
        </Gutter>
        {query === '' && (
          <ChipRow>
            <Chip
              label="GIFs"
              pictureId="clapperboard"
              isSelected={category === 'gifs'}
              onPress={() => setCategory('gifs')}
            />
            {PACK_IDS.map((packId) => (
              <Chip
                key={packId}
                label={packId.charAt(0).toUpperCase() + packId.slice(1)}
                pictureId={getPackStickerIds(packId)[0]}
                isSelected={category === packId}
                onPress={() => setCategory(packId)}
              />
            ))}
          </ChipRow>
        )}
        <ScrollView key={category} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
          {pictures.map((content) => (
            <Touchable
              key={content.stickerId ?? `gif/${content.gifId}`}
              label={formatMessageContent(content)}
              onPress={() => onSelect(content)}
              style={[styles.tile, content.gifId && styles.gifTile]}
            >
              <View style={styles.picture}>
                <MessagePicture content={content} />
              </View>
            </Touchable>
          ))}
          {pictures.length === 0 && (
            <View style={styles.picture}>
              <MascotNote pose="think" tint="warm" title="Nothing found" message="Try another word." />
            </View>
          )}
        </ScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { height: 440, flexShrink: 1, gap: SPACING.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.gutter,
  },
  tile: { width: '20%', aspectRatio: 1, padding: SPACING.sm },
  gifTile: { width: '25%', padding: SPACING.xs },
  picture: { flex: 1 },
});
