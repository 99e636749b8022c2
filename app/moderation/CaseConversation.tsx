import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GifImage, StickerImage } from '@/components/artwork/ItemImages';
import { Avatar } from '@/components/Avatar';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { ConversationEntry } from '@/domain/moderation/cases';

const PICTURE_SIZE = 96;

/** A comment or message among its neighbors, with the one under review marked. */
export function CaseConversation({ entries }: { entries: ConversationEntry[] }): ReactNode {
  const styles = useStyles();
  return entries.map((entry) => (
    <View key={entry.id} style={styles.row}>
      {entry.author && <Avatar avatarId={entry.author.avatarId} size={32} />}
      <View style={[styles.bubble, entry.isUnderReview && styles.markedBubble]}>
        <AppText variant="captionStrong" color={entry.isUnderReview ? 'warning' : 'textSecondary'}>
          {entry.author?.username}
          {entry.isUnderReview && ' · Under review'}
        </AppText>
        {entry.stickerId || entry.gifId ? (
          <View style={styles.picture}>
            {entry.stickerId && <StickerImage stickerId={entry.stickerId} />}
            {entry.gifId && <GifImage gifId={entry.gifId} />}
          </View>
        ) : (
          <AppText>{entry.text}</AppText>
        )}
      </View>
    </View>
  ));
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  markedBubble: { borderWidth: SIZES.border, borderColor: colors.warning, backgroundColor: colors.yellow },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
}));
