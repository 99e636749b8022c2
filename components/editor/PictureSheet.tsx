import { type ReactNode, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { searchStickers } from '@/domain/artwork/stickerSearch';
import { getPictureLabel, type PictureId, STICKER_IDS } from '@/domain/pictures';

import { Button } from '../ui/Button';
import { Gutter } from '../ui/Gutter';
import { MessageState } from '../ui/MessageState';
import { Picture } from '../ui/Picture';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 5;
const SHEET_HEIGHT_FRACTION = 0.6;

/** Returns every picture, starting with those that a word of `text` names. */
function suggestPictures(text: string): PictureId[] {
  const words = text.match(/\S{3,}/g) ?? [];
  return [...new Set([...words.flatMap(searchStickers), ...STICKER_IDS])];
}

interface PictureSheetProps {
  /** The text that the picture illustrates. */
  text: string;
  title?: string;
  /** Makes each picture a checkbox, for a choice of several. */
  selectedIds?: PictureId[];
  onSelect: (pictureId: PictureId) => void;
  onClose: () => void;
}

export function PictureSheet({
  text,
  title = 'Choose a picture',
  selectedIds,
  onSelect,
  onClose,
}: PictureSheetProps): ReactNode {
  const styles = useStyles();
  const height = useWindowDimensions().height * SHEET_HEIGHT_FRACTION;
  const [query, setQuery] = useState('');

  return (
    <Sheet isVisible title={title} isScrollable={false} onClose={onClose}>
      <Gutter style={[styles.body, { height }]}>
        <TextField
          label="Search pictures"
          isLabelHidden
          icon="search"
          placeholder="Search pictures"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <FlatList
          data={query.trim() === '' ? suggestPictures(text) : searchStickers(query)}
          extraData={selectedIds}
          numColumns={COLUMN_COUNT}
          keyExtractor={(pictureId) => pictureId}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: pictureId }) => (
            <View style={styles.cell}>
              <Touchable
                label={getPictureLabel(pictureId)}
                role={selectedIds ? 'checkbox' : 'button'}
                aria-checked={selectedIds?.includes(pictureId)}
                onPress={() => onSelect(pictureId)}
                style={[styles.tile, selectedIds?.includes(pictureId) && styles.selected]}
              >
                <Picture pictureId={pictureId} size={42} />
              </Touchable>
            </View>
          )}
          ListEmptyComponent={
            <MessageState pose="think" title="No pictures found" message="Try another word." />
          }
        />
        {selectedIds && <Button label="Done" style={styles.done} onPress={onClose} />}
      </Gutter>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flexShrink: 1 },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.xs },
  tile: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: SIZES.border, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  done: { marginVertical: SPACING.sm },
}));
