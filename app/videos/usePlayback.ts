import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useState } from 'react';

import { useAccessibility } from '@/context/AccessibilityContext';
import { useScreenHiddenListener } from '@/hooks/useScreenHiddenListener';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

type PlaybackPhase = 'loading' | 'failed' | 'unstarted' | 'playing' | 'paused' | 'ended';

interface Playback {
  player: VideoPlayer;
  phase: PlaybackPhase;
  hasStarted: boolean;
  currentTime: number;
  togglePlayback: () => void;
  seekBy: (seconds: number) => void;
}

/** Loads the video at `url`. It plays only when the user asks, and only on this screen. */
export function usePlayback(url: string): Playback {
  const { isSoundMuted } = useAccessibility().settings;
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
    newPlayer.muted = isSoundMuted;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [progress, setProgress] = useState<'unstarted' | 'started' | 'ended'>('unstarted');
  const [currentTime, setCurrentTime] = useState(0);
  useEventListener(player, 'timeUpdate', (event) => setCurrentTime(event.currentTime));
  useEventListener(player, 'playToEnd', () => {
    // On Android an ended player is not paused, so seeking back would start it.
    player.pause();
    setProgress((last) => (last === 'started' ? 'ended' : last));
  });
  // In the background expo-video pauses an Android player only if it is playing, and not if it is buffering.
  useScreenHiddenListener(() => player.pause());

  function getPhase(): PlaybackPhase {
    if (status === 'error') return 'failed';
    if (progress === 'ended') return 'ended';
    if (progress === 'unstarted') return status === 'readyToPlay' ? 'unstarted' : 'loading';
    if (status === 'loading') return 'loading';
    return isPlaying ? 'playing' : 'paused';
  }
  const phase = getPhase();

  return {
    player,
    phase,
    hasStarted: progress !== 'unstarted',
    currentTime,
    togglePlayback: () => {
      if (phase === 'playing') return player.pause();
      if (phase === 'ended') player.replay();
      player.play();
      setProgress('started');
    },
    seekBy: (seconds) => {
      player.seekBy(seconds);
      setProgress('started');
    },
  };
}
