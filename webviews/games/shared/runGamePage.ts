import './theme.css';
import './hud.css';
import './effects.css';

import type { AppToGameMessage, GameToAppMessage } from '@/domain/games/messages';
import type { EngineId, EngineSettings, GameSettings } from '@/domain/games/schema';

import { sendToApp, subscribeToApp } from '../../bridge';

import type { GameFactory } from './game';
import { createLoop } from './loop';
import { mountGame, type MountedGame } from './mountGame';

function isForEngine<Engine extends EngineId>(
  settings: GameSettings,
  engine: Engine,
): settings is EngineSettings<Engine> {
  return settings.engine === engine;
}

/** Connects an engine's page to the app: reports `ready`, then obeys `start`, `pause` and `resume`. */
export function runGamePage<Engine extends EngineId>(
  engine: Engine,
  createGame: GameFactory<EngineSettings<Engine>>,
): void {
  let game: MountedGame | undefined;
  const loop = createLoop((elapsedSeconds) => {
    game?.advance(elapsedSeconds);
    if (!game || game.isFinished()) loop.stop();
  });

  subscribeToApp<AppToGameMessage>((message) => {
    if (message.type === 'start') {
      const { settings } = message;
      if (!isForEngine(settings, engine)) {
        throw new Error(`settings.engine is "${settings.engine}"; this page runs "${engine}".`);
      }
      game = mountGame(message, (context) => createGame(settings, context));
    }
    const isPaused = message.type === 'pause';
    game?.setPaused(isPaused);
    if (isPaused) loop.stop();
    else loop.start();
  });

  // Waiting for the font keeps the first frame from showing the fallback typeface.
  void Promise.allSettled([document.fonts.load('700 1rem Lexend')]).then(() =>
    sendToApp<GameToAppMessage>({ type: 'ready' }),
  );
}
