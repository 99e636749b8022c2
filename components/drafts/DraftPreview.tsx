import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { Draft } from '@/domain/drafts/schema';
import type { PictureDetail } from '@/services/drafts';

import { ArtworkView } from '../artwork/ArtworkView';
import { TextPostCard } from '../posts/TextPostCard';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { useDraftPicture } from './useDraftPicture';

const MemoizedArtworkView = memo(ArtworkView);

interface DraftPreviewProps {
  draft: Draft;
  detail: PictureDetail;
}

function PicturePreview({ draft, detail }: DraftPreviewProps): ReactNode {
  const styles = useStyles();
  const picture = useDraftPicture(draft, detail);
  const [size, setSize] = useState(0);
  return (
    <View style={styles.picture} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}>
      {picture && size > 0 && (
        <MemoizedArtworkView artwork={picture.artwork} photoUri={picture.photoUri} size={size} />
      )}
      {picture === null && (
        <>
          <Icon name="image-outline" size={36} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" isCentered>
            This draft won’t open
          </AppText>
        </>
      )}
    </View>
  );
}

/** A draft as a square that fills its parent's width. The caller gives it a label. */
export function DraftPreview({ draft, detail }: DraftPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {draft.kind === 'text' ? (
        <TextPostCard text={draft.caption} textStyle={draft.textStyle} isThumbnail />
      ) : (
        <PicturePreview draft={draft} detail={detail} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
