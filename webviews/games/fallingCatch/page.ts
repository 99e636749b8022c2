import type { EngineSettings } from '@/domain/games/schema';
import type { PictureId } from '@/domain/pictures';

import { createProgressBar } from '../shared/board';
import { createElement, createPicture, getCenter } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { addDragListener } from '../shared/input';
import { getCyclicItem, type Point } from '../shared/math';
import { runGamePage } from '../shared/runGamePage';
import { createScene, createSpriteRenderer } from '../shared/scene';

import {
  advanceCatch,
  CATCHER_Y,
  CATCHES_PER_MULTIPLIER,
  createCatchState,
  getMultiplier,
  MAX_MULTIPLIER,
  resolveCollision,
  steerCatcher,
  type CatchEvent,
  type FallingItem,
} from './rules';

import './style.css';

const FULL_STREAK = CATCHES_PER_MULTIPLIER * (MAX_MULTIPLIER - 1);
const TILT_DEGREES_PER_WIDTH = 70;
const SWAY_DEGREES = 16;

function createFallingCatch(settings: EngineSettings<'fallingCatch'>, context: GameContext): Game {
  const { effects } = context;
  const { pictureIds, hazardPictureId } = settings;
  const scene = createScene(context.field, settings.scene, [...pictureIds, hazardPictureId, 'gift', 'fire']);
  const catcherPicture = createPicture(settings.catcherPictureId, 'catcher-picture');
  const catcher = createElement('div', 'catcher sprite', catcherPicture, createPicture('dizzy', 'dizzy'));
  const hint = createElement('span', 'hint tile', 'Slide to catch!');
  scene.element.append(catcher, hint);
  let state = createCatchState();

  function getItemPictureId({ id, kind }: FallingItem): PictureId {
    if (kind === 'treat') return getCyclicItem(pictureIds, id);
    return kind === 'gift' ? 'gift' : hazardPictureId;
  }

  const renderItems = createSpriteRenderer(
    scene,
    (item: FallingItem) =>
      createElement('div', `item sprite is-${item.kind}`, createPicture(getItemPictureId(item))),
    context.reducedMotion ? 0 : SWAY_DEGREES,
  );

  function renderStreak(): void {
    const text = `Points ×${getMultiplier(state.streak)}`;
    context.status.replaceChildren(createProgressBar(text, Math.min(state.streak, FULL_STREAK), FULL_STREAK));
  }

  function renderCatcher(): void {
    scene.moveSprite(catcher, { x: state.catcherX, y: CATCHER_Y });
    catcher.classList.toggle('is-dizzy', state.dizzySeconds > 0);
    catcherPicture.style.transform = `rotate(${(state.targetX - state.catcherX) * TILT_DEGREES_PER_WIDTH}deg)`;
  }

  function showEvent(event: CatchEvent): void {
    if (event.type === 'caught') {
      const multiplier = getMultiplier(state.streak);
      const hasNewMultiplier = multiplier > getMultiplier(state.streak - 1);
      context.awardPoints(event.points, getCenter(catcher));
      context.sendFeedback(hasNewMultiplier ? 'correct' : 'pop');
      effects.playMotion(catcherPicture, 'squash');
      if (hasNewMultiplier) effects.showToast(createPicture('fire'), `Points ×${multiplier}!`);
    } else if (event.type === 'hit') {
      context.sendFeedback('wrong');
      effects.showLabel('Oops!', getCenter(catcher));
      effects.playMotion(catcherPicture, 'shake');
    }
    renderStreak();
  }

  function steer({ x }: Point): void {
    hint.remove();
    state = steerCatcher(state, x);
  }

  addDragListener(scene.element, { onStart: steer, onMove: steer });
  renderStreak();
  renderCatcher();

  return {
    update(elapsedSeconds, intensity) {
      const result = resolveCollision(advanceCatch(state, elapsedSeconds, intensity, context.random));
      state = result.state;
      if (result.event) showEvent(result.event);
      renderItems(state.items);
      renderCatcher();
    },
  };
}

runGamePage('fallingCatch', createFallingCatch);
