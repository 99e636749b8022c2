import type { EngineSettings } from '@/domain/games/schema';

import { createBoardFrame, createProgressBar } from '../shared/board';
import { createElement, getCenter, setVariables } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { getCellLabel, getCellPosition } from '../shared/grid';
import { addCellPairListener } from '../shared/input';
import { clamp, createRange, getCyclicItem, type Point } from '../shared/math';
import { shuffleItems } from '../shared/random';
import { playRounds, type Round } from '../shared/rounds';
import { runGamePage } from '../shared/runGamePage';

import { createArtwork } from './artwork';
import { countLockedTiles, isLocked, ROUND_GRID_SIZES, scrambleTiles, swapTiles } from './rules';

import './style.css';

function createPiece(tileId: number, gridSize: number): HTMLElement {
  const piece = createElement('div', 'piece', createElement('div', 'piece-face'));
  const { x, y } = getCellPosition(tileId, gridSize);
  setVariables(piece, { 'source-x': x, 'source-y': y });
  return piece;
}

function movePiece(piece: HTMLElement, { x, y }: Point): void {
  piece.style.transform = `translate(${x * 100}%, ${y * 100}%)`;
}

function startRound(gridSize: number, artwork: string, round: Round, context: GameContext): void {
  let tiles = scrambleTiles(gridSize, context.random);
  let mistakeCount = 0;
  const pieces = createRange(tiles.length).map((tileId) => createPiece(tileId, gridSize));
  const cellButtons = tiles.map(() => createElement('button', ''));
  const board = createElement('div', 'tile-board', ...cellButtons, ...pieces);

  function getPiece(cellIndex: number): HTMLElement {
    return getCyclicItem(pieces, getCyclicItem(tiles, cellIndex));
  }

  function render(selectedIndex?: number): void {
    cellButtons.forEach((button, cellIndex) => {
      const piece = getPiece(cellIndex);
      const isPlaced = isLocked(tiles, cellIndex);
      movePiece(piece, getCellPosition(cellIndex, gridSize));
      piece.classList.toggle('is-locked', isPlaced);
      piece.classList.toggle('is-selected', cellIndex === selectedIndex);
      piece.classList.remove('is-dragged');
      const tileNumber = getCyclicItem(tiles, cellIndex) + 1;
      button.setAttribute('aria-label', `Tile ${tileNumber}, ${getCellLabel(cellIndex, gridSize)}`);
      button.setAttribute('aria-disabled', String(isPlaced));
    });
  }

  function renderProgress(): void {
    const text = `Picture ${round.index + 1} / ${round.count}`;
    context.status.replaceChildren(createProgressBar(text, countLockedTiles(tiles), tiles.length));
  }

  function dragPiece(cellIndex: number, point: Point): void {
    const toOffset = (fraction: number): number => clamp(fraction * gridSize - 0.5, 0, gridSize - 1);
    getPiece(cellIndex).classList.add('is-dragged');
    movePiece(getPiece(cellIndex), { x: toOffset(point.x), y: toOffset(point.y) });
  }

  function swapCells(fromIndex: number, toIndex: number): void {
    const swapped = swapTiles(tiles, fromIndex, toIndex);
    if (swapped === tiles) return;
    const placedCount = countLockedTiles(swapped) - countLockedTiles(tiles);
    tiles = swapped;
    render();
    if (placedCount === 0) {
      mistakeCount += 1;
      context.sendFeedback('pop');
      return;
    }
    const placedIndex = isLocked(tiles, toIndex) ? toIndex : fromIndex;
    renderProgress();
    round.reportSteps(placedCount, getCenter(getCyclicItem(cellButtons, placedIndex)));
    if (countLockedTiles(tiles) === tiles.length) round.complete(mistakeCount);
  }

  addCellPairListener(board, cellButtons, {
    canStartAt: (cellIndex) => !isLocked(tiles, cellIndex),
    onAnchorChange: render,
    onDrag: dragPiece,
    onPair: swapCells,
  });
  const preview = createElement(
    'div',
    'preview tile',
    createElement('div', 'preview-artwork'),
    createElement('span', 'preview-text', 'Make this picture!'),
  );
  setVariables(context.field, { artwork });
  context.field.replaceChildren(preview, createBoardFrame(board, gridSize, gridSize));
  render();
  renderProgress();
}

function createPictureTiles(settings: EngineSettings<'pictureTiles'>, context: GameContext): Game {
  const gridSizes = ROUND_GRID_SIZES[settings.difficulty];
  const tileCounts = gridSizes.map((gridSize) => gridSize ** 2);
  playRounds(context, tileCounts, (round) => {
    const centerId = getCyclicItem(settings.pictureIds, round.index);
    const borderIds = shuffleItems(
      settings.pictureIds.filter((id) => id !== centerId),
      context.random,
    );
    const artwork = createArtwork([centerId, ...borderIds], round.index);
    startRound(getCyclicItem(gridSizes, round.index), artwork, round, context);
  });
  return {};
}

runGamePage('pictureTiles', createPictureTiles);
