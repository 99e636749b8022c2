import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { createStyles, useColors } from '@/context/ThemeContext';
import { formatPlaybackTime, getVideoFileUrl, type Video } from '@/domain/videos/video';

import { usePlayback } from './usePlayback';

const SEEK_SECONDS = 5;
/** Leaves room for the controls on a short screen. */
const MAX_HEIGHT_FRACTION = 0.46;

const PLAY_BUTTONS = {
  loading: { label: 'Play', icon: 'play' },
  unstarted: { label: 'Play', icon: 'play' },
  paused: { label: 'Play', icon: 'play' },
  playing: { label: 'Pause', icon: 'pause' },
  ended: { label: 'Replay', icon: 'refresh' },
} as const;

interface VideoPlayerProps {
  video: Video;
  /** Lets a moderator play a video that is not approved. */
  previewToken?: string;
  onRetry: () => void;
}

/** The controls are the app's own, because the system's offer casting, sharing and text lookup. */
export function VideoPlayer({ video, previewToken, onRetry }: VideoPlayerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { functionsUrl } = useServices();
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { player, phase, hasStarted, currentTime, togglePlayback, seekBy } = usePlayback(
    getVideoFileUrl(functionsUrl, video.fileName, previewToken),
  );

  if (phase === 'failed') {
    return (
      <Card>
        <MessageState
          pose="oops"
          title="This video won’t play"
          message="Check your internet, then try again."
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
      </Card>
    );
  }

  const elapsedSeconds = phase === 'ended' ? video.durationSec : Math.min(currentTime, video.durationSec);
  return (
    <Card>
      <View style={[styles.frame, { maxWidth }]}>
        <VideoView
          player={player}
          nativeControls={false}
          fullscreenOptions={{ enable: false }}
          allowsPictureInPicture={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android does not clip the default surface to the rounded frame.
          surfaceType="textureView"
          style={styles.video}
        />
        {!hasStarted && (
          <Image
            source={getVideoFileUrl(functionsUrl, video.posterFileName, previewToken)}
            accessibilityLabel={video.title}
            style={StyleSheet.absoluteFill}
          />
        )}
        {phase === 'loading' && (
          <View style={styles.spinner}>
            <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <AppText variant="captionStrong" style={styles.time}>
          {formatPlaybackTime(elapsedSeconds)}
        </AppText>
        <View style={styles.fill}>
          <ProgressBar label="Watched" progress={elapsedSeconds / video.durationSec} />
        </View>
        <AppText variant="captionStrong" color="textSecondary">
          {formatPlaybackTime(video.durationSec)}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          label={`Back ${SEEK_SECONDS} seconds`}
          icon="play-back"
          disabled={!hasStarted}
          onPress={() => seekBy(-SEEK_SECONDS)}
        />
        <Button
          {...PLAY_BUTTONS[phase]}
          disabled={phase === 'loading'}
          onPress={togglePlayback}
          style={styles.fill}
        />
        <IconButton
          label={`Forward ${SEEK_SECONDS} seconds`}
          icon="play-forward"
          disabled={!hasStarted || phase === 'ended'}
          onPress={() => seekBy(SEEK_SECONDS)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { minWidth: 30 },
  fill: { flex: 1 },
}));
