import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, SPACING } from '@/constants/theme';
import { canClearArtwork } from '@/domain/artwork/edits';
import { getFreeItemCount } from '@/domain/artwork/items';
import { type Artwork, isArtworkEmpty } from '@/domain/artwork/schema';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export const STATUS_LINE_HEIGHT = 26;

const STATUSES = {
  idle: null,
  saving: { text: 'Saving…', icon: 'ellipsis-horizontal-circle', color: 'textSecondary' },
  saved: { text: 'Saved', icon: 'checkmark-circle', color: 'successText' },
  failed: { text: 'Couldn’t save your drawing', icon: 'alert-circle', color: 'dangerText' },
  blank: { text: 'What will you draw today?', icon: 'sparkles', color: 'textSecondary' },
  cleared: { text: 'Tap Undo to bring it back', icon: 'arrow-undo', color: 'textSecondary' },
  lowOnInk: { text: 'Almost full', icon: 'water', color: 'warning' },
  lastSticker: { text: 'Room for 1 more sticker', icon: 'happy', color: 'warning' },
  lastGif: { text: 'Room for 1 more GIF', icon: 'happy', color: 'warning' },
} satisfies Record<string, { text: string; icon: IconName; color: ColorName } | null>;

interface StatusLineProps {
  artwork: Artwork;
  previousArtwork: Artwork | undefined;
  saveStatus: SaveStatus;
  isLowOnInk: boolean;
}

function getStatusNames({
  artwork,
  previousArtwork,
  saveStatus,
  isLowOnInk,
}: StatusLineProps): (keyof typeof STATUSES)[] {
  if (saveStatus === 'failed') return ['failed'];
  if (previousArtwork && canClearArtwork(previousArtwork) && !canClearArtwork(artwork)) return ['cleared'];
  if (isArtworkEmpty(artwork)) return ['blank'];
  if (isLowOnInk) return [saveStatus, 'lowOnInk'];
  if (getFreeItemCount(artwork, 'stickers') === 1) return [saveStatus, 'lastSticker'];
  if (getFreeItemCount(artwork, 'gifs') === 1) return [saveStatus, 'lastGif'];
  return [saveStatus];
}

/** Keeps its height when it is empty, so that the canvas never moves under the finger. */
export function StatusLine(props: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {getStatusNames(props).map((name) => {
        const status = STATUSES[name];
        return (
          status && (
            <View key={name} style={styles.status}>
              <Icon name={status.icon} color={status.color} size={15} />
              <AppText variant="caption" color={status.color} maxFontSizeMultiplier={1.3}>
                {status.text}
              </AppText>
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: STATUS_LINE_HEIGHT, flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
