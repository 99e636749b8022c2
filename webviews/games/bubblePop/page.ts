import type { EngineSettings } from '@/domain/games/schema';
import { getPictureLabel } from '@/domain/pictures/label';

import { createElement, createPicture, getCenter } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { addPressListener } from '../shared/input';
import { runGamePage } from '../shared/runGamePage';
import { createScene, createSpriteRenderer } from '../shared/scene';

import { advanceBubbles, createBubbleState, POINTS_PER_TARGET, popBubble, type Bubble } from './rules';

import './style.css';

const MISMATCH_SECONDS = 1;
const SWAY_DEGREES = 9;

function createBubblePop(settings: EngineSettings<'bubblePop'>, context: GameContext): Game {
  const { effects, random } = context;
  const scene = createScene(context.field, settings.scene, settings.pictureIds);
  const renderBubbles = createSpriteRenderer(
    scene,
    createBubbleSprite,
    context.reducedMotion ? 0 : SWAY_DEGREES,
  );
  let state = createBubbleState(settings.pictureIds, random);

  function renderTarget(): void {
    const picture = createPicture(state.targetPictureId);
    picture.alt = getPictureLabel(state.targetPictureId);
    context.status.replaceChildren(createElement('div', 'target tile', 'Pop', picture));
  }

  function pressBubble(bubbleId: number, body: HTMLElement): void {
    const origin = getCenter(body);
    const result = popBubble(state, bubbleId, random);
    const hasNewTarget = result.state.targetPictureId !== state.targetPictureId;
    state = result.state;
    if (result.outcome === 'popped') {
      context.awardPoints(POINTS_PER_TARGET, origin);
      context.sendFeedback(hasNewTarget ? 'correct' : 'pop');
      renderBubbles(state.bubbles);
    } else {
      effects.playMotion(body, 'shake');
      effects.playMotion(context.status, 'bounce');
    }
    if (result.outcome === 'mismatch') {
      effects.showLabel(`−${MISMATCH_SECONDS} sec`, origin);
      context.deductTime(MISMATCH_SECONDS);
      context.sendFeedback('wrong');
    }
    if (hasNewTarget) {
      renderTarget();
      effects.showToast('Now pop', createPicture(state.targetPictureId));
    }
  }

  /** The button sits in a `div`, whose transform Chromium updates ten times faster than a button's. */
  function createBubbleSprite({ id, pictureId }: Bubble): HTMLElement {
    const button = createElement('button', 'bubble-body', createPicture(pictureId));
    button.setAttribute('aria-label', `${getPictureLabel(pictureId)} bubble`);
    const sprite = createElement('div', 'bubble sprite', button);
    addPressListener(sprite, () => pressBubble(id, button));
    return sprite;
  }

  renderTarget();
  renderBubbles(state.bubbles);

  return {
    update(elapsedSeconds, intensity) {
      state = advanceBubbles(state, elapsedSeconds, intensity, random);
      renderBubbles(state.bubbles);
    },
  };
}

runGamePage('bubblePop', createBubblePop);
