import type { EngineSettings } from '@/domain/games/schema';
import { getPictureLabel } from '@/domain/pictures/label';

import { createElement, createPicture, getCenter, setVariables } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { addPressListener } from '../shared/input';
import { runGamePage } from '../shared/runGamePage';
import { createScene, createSpriteRenderer } from '../shared/scene';

import { advanceBubbles, createBubbleState, POINTS_PER_TARGET, popBubble, type Bubble } from './rules';

import './style.css';

const MISMATCH_SECONDS = 1;

function createBubblePop(settings: EngineSettings<'bubblePop'>, context: GameContext): Game {
  const { effects, random } = context;
  const scene = createScene(context.field, settings.scene, settings.pictureIds);
  const renderBubbles = createSpriteRenderer(scene, createBubbleButton);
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

  function createBubbleButton({ id, pictureId }: Bubble): HTMLElement {
    const body = createElement('span', 'bubble-body', createPicture(pictureId));
    const button = createElement('button', 'bubble sprite', body);
    button.setAttribute('aria-label', `${getPictureLabel(pictureId)} bubble`);
    setVariables(button, { phase: id % 7 });
    addPressListener(button, () => pressBubble(id, body));
    return button;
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
