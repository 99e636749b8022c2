import type { EngineSettings } from '@/domain/games/schema';

import { createProgressBar } from '../shared/board';
import { createElement, createPicture, getCenter, getTint, setVariables } from '../shared/dom';
import { removeAfterAnimation } from '../shared/effects';
import type { Game, GameContext } from '../shared/game';
import { addPressListener } from '../shared/input';
import { getCyclicItem } from '../shared/math';
import { runGamePage } from '../shared/runGamePage';
import { createScene } from '../shared/scene';

import { advanceTower, createTowerState, dropBlock, type Block } from './rules';

import './style.css';

const FLOORS_BEFORE_SCROLL = 4;
const MAX_RENDERED_FLOORS = 10;
const FLOORS_PER_MILESTONE = 10;

function createTowerStack(settings: EngineSettings<'towerStack'>, context: GameContext): Game {
  const { effects } = context;
  const scene = createScene(context.field, settings.scene, [...settings.pictureIds, 'partyPopper']);
  const floors = createElement('div', '');
  const crane = createElement('div', 'crane sprite');
  const tower = createElement('div', 'tower', scene.scenery, floors, crane);
  const hint = createElement('span', 'hint tile', 'Tap to drop!');
  const dropButton = createElement('button', 'drop-button', hint);
  dropButton.setAttribute('aria-label', 'Drop the block');
  scene.element.append(tower, dropButton);
  let state = createTowerState();

  function createBlockElement({ centerX, width }: Block, floorIndex: number): HTMLElement {
    const element = createElement(
      'div',
      'block',
      createPicture(getCyclicItem(settings.pictureIds, floorIndex)),
    );
    setVariables(element, { 'center-x': centerX, width, floor: floorIndex, ...getTint(floorIndex) });
    return element;
  }

  function addFloor(): HTMLElement {
    const floor = floors.appendChild(createBlockElement(state.topBlock, state.floorCount));
    if (floors.childElementCount > MAX_RENDERED_FLOORS) floors.firstElementChild?.remove();
    setVariables(tower, { 'scrolled-floors': Math.max(0, state.floorCount - FLOORS_BEFORE_SCROLL) });
    const text = `Floor ${state.floorCount}`;
    context.status.replaceChildren(
      createProgressBar(text, state.floorCount % FLOORS_PER_MILESTONE, FLOORS_PER_MILESTONE),
    );
    return floor;
  }

  function moveCrane(): void {
    scene.moveSprite(crane, { x: state.movingBlock.centerX, y: 0 });
  }

  function loadCrane(): void {
    crane.replaceChildren(createBlockElement({ ...state.movingBlock, centerX: 0 }, state.floorCount + 1));
    moveCrane();
  }

  function showOffcut(offcut: Block): void {
    const element = createBlockElement(offcut, state.floorCount + 1);
    element.classList.add('offcut', 'is-transient');
    setVariables(element, { side: Math.sign(offcut.centerX - state.topBlock.centerX) });
    tower.append(removeAfterAnimation(element));
  }

  function drop(): void {
    const { state: nextState, outcome, points, offcut } = dropBlock(state);
    hint.remove();
    if (offcut) showOffcut(offcut);
    state = nextState;
    loadCrane();
    if (outcome === 'missed') {
      context.sendFeedback('wrong');
      effects.showToast('Try again!');
      return;
    }
    const floor = addFloor();
    context.awardPoints(points, getCenter(floor));
    context.sendFeedback(outcome === 'perfect' ? 'correct' : 'pop');
    effects.playMotion(floor, 'squash');
    if (state.floorCount % FLOORS_PER_MILESTONE === 0) {
      effects.showToast(createPicture('partyPopper'), `${state.floorCount} floors!`);
    } else if (outcome === 'perfect') {
      effects.showToast(state.perfectStreak > 1 ? `Perfect ×${state.perfectStreak}!` : 'Perfect!');
    }
  }

  addPressListener(dropButton, drop);
  addFloor();
  loadCrane();

  return {
    update(elapsedSeconds, intensity) {
      state = advanceTower(state, elapsedSeconds, intensity);
      moveCrane();
    },
  };
}

runGamePage('towerStack', createTowerStack);
