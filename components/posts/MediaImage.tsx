import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { GifPlacement } from '@/domain/artwork/schema';
import type { Rendition } from '@/domain/posts/media';
import { useAppSelector } from '@/store';

import { GifOverlay } from '../artwork/GifOverlay';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { useMediaSource } from './useMediaSource';

const BLUR_RADIUS = 40;

interface MediaImageProps {
  /** Null while the server has not attached the upload. */
  mediaUrl: string | null;
  gifs: GifPlacement[];
  label: string;
  rendition?: Rendition;
  isBlurred?: boolean;
  onLoad?: () => void;
}

/** A square, server-rendered picture with its animated GIFs. The feed and the console both use it. */
export function MediaImage({
  mediaUrl,
  gifs,
  label,
  rendition = 'feed',
  isBlurred,
  onLoad,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  // A moderator sees signed forms and unapproved pictures, which must not stay on the device.
  const isModerator = useAppSelector(({ session }) => session.account?.role === 'moderator');
  const { source, reportFailure } = useMediaSource(mediaUrl, rendition);

  return (
    <View testID="media-frame" style={styles.frame}>
      {source && mediaUrl && (
        <>
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            recyclingKey={mediaUrl}
            cachePolicy={isModerator ? 'memory' : 'memory-disk'}
            transition={120}
            blurRadius={isBlurred ? BLUR_RADIUS : 0}
            onLoad={onLoad}
            onError={reportFailure}
            style={StyleSheet.absoluteFill}
          />
          <GifOverlay placements={gifs} />
        </>
      )}
      {source === null && (
        <>
          <Icon name="image-outline" size={36} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" isCentered>
            This picture didn’t load
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
