import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useCallback, useEffect } from 'react';

import celebrate from '@/assets/sfx/celebrate.m4a';
import correct from '@/assets/sfx/correct.m4a';
import pop from '@/assets/sfx/pop.m4a';
import wrong from '@/assets/sfx/wrong.m4a';
import { useAccessibility } from '@/context/AccessibilityContext';

const SOUND_SOURCES = { celebrate, correct, pop, wrong };

/** Returns a function that plays a haptic tap and, unless sound is muted, the named effect. */
export function useFeedback(kind: keyof typeof SOUND_SOURCES): () => void {
  const player = useAudioPlayer(SOUND_SOURCES[kind]);
  const { isSoundMuted } = useAccessibility().settings;

  // Until a mode is set, an effect interrupts other apps' audio. On iOS, expo-video replaces the mode.
  useEffect(() => {
    void setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  }, []);

  return useCallback(() => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    if (isSoundMuted) return;
    void player.seekTo(0);
    player.play();
  }, [isSoundMuted, player]);
}
