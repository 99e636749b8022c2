import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccessibility } from '@/context/AccessibilityContext';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import type { Game } from '@/domain/games/game';
import { type AppToGameMessage, parseGameMessage } from '@/domain/games/messages';
import { useFeedback } from '@/hooks/useFeedback';
import type { WebFrameHandle } from '@/services/webFrame';

import { GAME_COLORS } from './gameColors';

const LOAD_TIMEOUT_MS = 20_000;
const SEED_COUNT = 2 ** 32;

/** `terminated`: the system ended the page's process in mid-round, usually to free memory. */
export type GameFailure = 'loadFailed' | 'terminated';

interface GameFrameProps {
  game: Game;
  isPaused: boolean;
  onFinish: (score: number) => void;
  onFailure: (failure: GameFailure) => void;
}

/** Loads the game's page and plays one round in it. The page draws the timer, the score and the field. */
export function GameFrame({ game, isPaused, onFinish, onFailure }: GameFrameProps): ReactNode {
  const { WebFrame, functionsUrl } = useServices();
  const colors = useColors();
  const { isUppercase, isLowSaturation } = useAccessibility().settings;
  const reducedMotion = useReducedMotion();
  const feedback = { pop: useFeedback('pop'), correct: useFeedback('correct'), wrong: useFeedback('wrong') };
  const frameRef = useRef<WebFrameHandle>(null);
  const [isStarted, setIsStarted] = useState(false);

  const sendToGame = (message: AppToGameMessage): void => frameRef.current?.sendMessage(message);

  function startGame(): void {
    sendToGame({
      type: 'start',
      settings: game.settings,
      maxScore: game.maxScore,
      seed: Math.floor(Math.random() * SEED_COUNT),
      accessibility: { uppercase: isUppercase, lowSaturation: isLowSaturation, reducedMotion },
    });
    setIsStarted(true);
  }

  function handleMessage(data: string): void {
    const message = parseGameMessage(data);
    if (message?.type === 'ready') startGame();
    if (message?.type === 'feedback') feedback[message.kind]();
    if (message?.type === 'finished' && isStarted) onFinish(message.score);
  }

  const reportTimeout = useEffectEvent(() => onFailure('loadFailed'));
  useEffect(() => {
    if (isStarted) return;
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarted]);

  useEffect(() => {
    if (!isStarted || !isPaused) return;
    sendToGame({ type: 'pause' });
    return () => sendToGame({ type: 'resume' });
  }, [isStarted, isPaused]);

  return (
    <View style={styles.frame}>
      <WebFrame
        ref={frameRef}
        url={`${functionsUrl}/${game.bundleUrl}`}
        title={game.title}
        onMessage={handleMessage}
        onError={() => onFailure(isStarted ? 'terminated' : 'loadFailed')}
      />
      {!isStarted && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors[GAME_COLORS[game.kind].text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
