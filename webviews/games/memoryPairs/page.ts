import type { EngineSettings } from '@/domain/games/schema';
import type { PictureId } from '@/domain/pictures';
import { getPictureLabel } from '@/domain/pictures/label';

import { createBoardFrame, createProgressBar } from '../shared/board';
import { createElement, createPicture, getCenter, setVariables } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { getCyclicItem } from '../shared/math';
import { playRounds, type Round } from '../shared/rounds';
import { runGamePage } from '../shared/runGamePage';

import {
  closeMismatch,
  dealCards,
  flipCard,
  isBoardCleared,
  ROUND_PAIR_COUNTS,
  type MemoryState,
} from './rules';

import './style.css';

const MISMATCH_VISIBLE_SECONDS = 1;
const MAX_CARD_HEIGHT_RATIO = 1.4;

function createCardButton(pictureId: PictureId, cardIndex: number): HTMLElement {
  const back = createElement('span', 'card-back', createPicture('star'));
  const face = createElement('span', 'card-face tile', createPicture(pictureId));
  const button = createElement('button', 'card', back, face);
  setVariables(button, { index: cardIndex });
  return button;
}

function startRound(initialState: MemoryState, round: Round, context: GameContext): void {
  let state = initialState;
  const { cards } = state;
  const buttons = cards.map(createCardButton);

  function render(): void {
    buttons.forEach((button, cardIndex) => {
      const isMatched = state.matchedIndexes.includes(cardIndex);
      const isFaceUp = isMatched || state.openIndexes.includes(cardIndex);
      const name = isFaceUp ? getPictureLabel(getCyclicItem(cards, cardIndex)) : 'face down';
      button.classList.toggle('is-face-up', isFaceUp);
      button.classList.toggle('is-matched', isMatched);
      button.setAttribute('aria-label', `Card ${cardIndex + 1}, ${name}${isMatched ? ', matched' : ''}`);
    });
  }

  function renderProgress(): void {
    const text = `Round ${round.index + 1} / ${round.count}`;
    context.status.replaceChildren(createProgressBar(text, state.matchedIndexes.length, cards.length));
  }

  function scheduleClose(mismatchedState: MemoryState): void {
    context.scheduleAction(MISMATCH_VISIBLE_SECONDS, () => {
      if (state !== mismatchedState) return;
      state = closeMismatch(state);
      render();
    });
  }

  function pressCard(button: HTMLElement, cardIndex: number): void {
    const { state: nextState, outcome } = flipCard(state, cardIndex);
    if (outcome === 'ignored') return;
    state = nextState;
    render();
    if (outcome === 'matched') {
      renderProgress();
      round.reportSteps(1, getCenter(button));
      if (isBoardCleared(state)) round.complete(state.mistakeCount);
    } else {
      context.sendFeedback('pop');
      if (outcome === 'mismatched') scheduleClose(state);
    }
  }

  buttons.forEach((button, cardIndex) =>
    button.addEventListener('click', () => pressCard(button, cardIndex)),
  );
  const columnCount = Math.floor(Math.sqrt(cards.length));
  const board = createElement('div', '', ...buttons);
  context.field.replaceChildren(
    createBoardFrame(board, columnCount, cards.length / columnCount, MAX_CARD_HEIGHT_RATIO),
  );
  render();
  renderProgress();
}

function createMemoryPairs(settings: EngineSettings<'memoryPairs'>, context: GameContext): Game {
  const pairCounts = ROUND_PAIR_COUNTS[settings.difficulty];
  playRounds(context, pairCounts, (round) => {
    const pairCount = getCyclicItem(pairCounts, round.index);
    startRound(dealCards(settings.pictureIds, pairCount, context.random), round, context);
  });
  return {};
}

runGamePage('memoryPairs', createMemoryPairs);
