import { ENGINES } from '@/domain/games/engines';
import type { GameToAppMessage, StartGameMessage } from '@/domain/games/messages';

import { sendToApp } from '../../bridge';

import { createElement } from './dom';
import { createEffects } from './effects';
import type { Game, GameContext } from './game';
import { createHud } from './hud';
import type { Point } from './math';
import { createRandom } from './random';
import {
  addPoints,
  advanceSession,
  createSession,
  setPuzzleProgress,
  solvePuzzle,
  type Session,
} from './session';

/** Bounds an engine's step, so that a slow frame does not move an object past a collision. */
const MAX_STEP_SECONDS = 0.05;

export interface MountedGame {
  advance: (elapsedSeconds: number) => void;
  setPaused: (isPaused: boolean) => void;
  isFinished: () => boolean;
}

/** Replaces the page's content with a new game. */
export function mountGame(
  { settings, maxScore, seed, accessibility }: StartGameMessage,
  createGame: (context: GameContext) => Game,
): MountedGame {
  const { kind } = ENGINES[settings.engine];
  const effects = createEffects(accessibility.reducedMotion);
  const hud = createHud(effects);
  const field = createElement('div', 'field');
  const root = createElement('main', `game is-${kind}`, hud.bar, field, hud.overlay, effects.layer);
  root.classList.toggle('is-uppercase', accessibility.uppercase);
  root.classList.toggle('is-low-saturation', accessibility.lowSaturation);
  root.classList.toggle('is-reduced-motion', accessibility.reducedMotion);
  document.body.replaceChildren(root);

  let session = createSession(kind, settings.durationSeconds, maxScore);
  let isPaused = false;
  let playedSeconds = 0;
  let scheduledActions: { dueSeconds: number; action: () => void }[] = [];

  function renderPhase(): void {
    field.toggleAttribute('inert', isPaused || session.phase !== 'playing');
    root.classList.toggle('is-paused', isPaused);
  }

  function setSession(next: Session): void {
    const enteredPhase = next.phase === session.phase ? undefined : next.phase;
    session = next;
    hud.render(session);
    if (enteredPhase) renderPhase();
    if (enteredPhase === 'ending' && session.score > 0) effects.showConfetti();
    if (enteredPhase === 'finished') sendToApp<GameToAppMessage>({ type: 'finished', score: session.score });
  }

  function applyScore(next: Session, origin: Point): void {
    effects.showBurst(origin);
    if (next.score > session.score) effects.showLabel(`+${next.score - session.score}`, origin);
    setSession(next);
  }

  function runDueActions(): void {
    if (scheduledActions.length === 0) return;
    const dueActions = scheduledActions.filter(({ dueSeconds }) => dueSeconds <= playedSeconds);
    scheduledActions = scheduledActions.filter(({ dueSeconds }) => dueSeconds > playedSeconds);
    for (const { action } of dueActions) action();
  }

  const game = createGame({
    random: createRandom(seed),
    field,
    status: hud.status,
    effects,
    reducedMotion: accessibility.reducedMotion,
    sendFeedback: (feedbackKind) => sendToApp<GameToAppMessage>({ type: 'feedback', kind: feedbackKind }),
    scheduleAction: (seconds, action) =>
      scheduledActions.push({ dueSeconds: playedSeconds + seconds, action }),
    awardPoints: (points, origin) => applyScore(addPoints(session, points), origin),
    deductTime: (seconds) => setSession(advanceSession(session, seconds)),
    reportProgress: (progress, origin) => applyScore(setPuzzleProgress(session, progress), origin),
    reportSolved: (accuracy) => setSession(solvePuzzle(session, accuracy)),
  });
  hud.render(session);
  renderPhase();

  return {
    advance(elapsedSeconds) {
      setSession(advanceSession(session, elapsedSeconds));
      if (session.phase !== 'playing') return;
      playedSeconds += elapsedSeconds;
      runDueActions();
      const intensity = 1 - session.remainingSeconds / session.durationSeconds;
      game.update?.(Math.min(elapsedSeconds, MAX_STEP_SECONDS), intensity);
    },
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      renderPhase();
    },
    isFinished: () => session.phase === 'finished',
  };
}
