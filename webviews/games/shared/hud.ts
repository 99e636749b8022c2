import type { PictureId } from '@/domain/pictures';

import { createElement, createPicture } from './dom';
import type { Effects } from './effects';
import { getCountdownNumber, type Session } from './session';

const LOW_TIME_SECONDS = 10;

const ENDINGS: Record<NonNullable<Session['endReason']>, { pictureId: PictureId; text: string }> = {
  timeout: { pictureId: 'stopwatch', text: 'Time’s up!' },
  solved: { pictureId: 'partyPopper', text: 'You did it!' },
  maxScore: { pictureId: 'trophy', text: 'Top score!' },
};

interface Hud {
  bar: HTMLElement;
  /** The middle of the bar, which the engine fills. */
  status: HTMLElement;
  /** Covers the field with the countdown and the ending. */
  overlay: HTMLElement;
  render: (session: Session) => void;
}

function formatSeconds(wholeSeconds: number): string {
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function createCounter(role: string, label: string, pictureId: PictureId, value: HTMLElement): HTMLElement {
  const counter = createElement('div', 'counter tile', createPicture(pictureId), value);
  counter.setAttribute('role', role);
  counter.setAttribute('aria-label', label);
  return counter;
}

function createOverlayContent(session: Session): HTMLElement[] {
  if (session.phase === 'countdown') {
    return [createElement('div', 'countdown tile', String(getCountdownNumber(session)))];
  }
  if (!session.endReason) return [];
  const { pictureId, text } = ENDINGS[session.endReason];
  const detail = createElement('small', '', session.score > 0 ? `${session.score} points` : 'Good try!');
  return [createElement('div', 'ending tile', createPicture(pictureId), text, detail)];
}

export function createHud(effects: Effects): Hud {
  const timeText = createElement('span', '');
  const scoreText = createElement('span', '', '0');
  const timer = createCounter('timer', 'Time left', 'stopwatch', timeText);
  const score = createCounter('group', 'Score', 'star', scoreText);
  const status = createElement('div', 'status');
  status.setAttribute('role', 'status');
  const overlay = createElement('div', 'overlay');
  overlay.setAttribute('aria-live', 'assertive');
  let shownSeconds: number | undefined;
  let shownScore = 0;
  let overlayKey: number | string | undefined;

  // `render` runs on every frame, so it writes to the DOM only when a value changes.
  function render(session: Session): void {
    if (shownSeconds !== Math.ceil(session.remainingSeconds)) {
      shownSeconds = Math.ceil(session.remainingSeconds);
      timeText.textContent = formatSeconds(shownSeconds);
      const isLow = session.remainingSeconds <= LOW_TIME_SECONDS;
      timer.classList.toggle('is-low', isLow);
      if (isLow) effects.playMotion(timer, 'bounce');
    }
    if (shownScore !== session.score) {
      shownScore = session.score;
      scoreText.textContent = String(shownScore);
      effects.playMotion(score, 'bounce');
    }
    const nextOverlayKey = session.phase === 'countdown' ? getCountdownNumber(session) : session.endReason;
    if (overlayKey !== nextOverlayKey) {
      overlayKey = nextOverlayKey;
      overlay.replaceChildren(...createOverlayContent(session));
    }
  }

  return { bar: createElement('header', 'hud', timer, status, score), status, overlay, render };
}
