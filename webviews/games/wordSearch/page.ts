import { WORD_GRID_SIZE } from '@/domain/games/engines';
import type { EngineSettings } from '@/domain/games/schema';
import type { StickerId } from '@/domain/pictures';
import { STICKER_PACKS } from '@/domain/pictures/catalogue';

import { createBoardFrame, createProgressBar } from '../shared/board';
import { createElement, createPicture, getCenter, getTint, setVariables } from '../shared/dom';
import type { Game, GameContext } from '../shared/game';
import { getCellIndex, getCellLabel, getCellPosition } from '../shared/grid';
import { addCellPairListener } from '../shared/input';
import { getCyclicItem } from '../shared/math';
import { runGamePage } from '../shared/runGamePage';

import { snapLine } from './lines';
import { createWordPuzzle, findWord, type HiddenWord } from './rules';

import './style.css';

const HINT_DELAY_SECONDS = 20;
const STICKER_IDS = Object.values(STICKER_PACKS).flatMap((pack) => Object.keys(pack) as StickerId[]);

/** A word that names a sticker shows it, which helps early readers. */
function createWordChip({ text }: HiddenWord): HTMLElement {
  const stickerId = STICKER_IDS.find((id) => id.toUpperCase() === text);
  const chip = createElement('li', 'word tile', createElement('span', '', text));
  if (stickerId) chip.prepend(createPicture(stickerId));
  return chip;
}

function createLetterButton(letter: string, cellIndex: number): HTMLElement {
  const button = createElement('button', 'letter', letter);
  button.setAttribute('aria-label', `${letter}, ${getCellLabel(cellIndex, WORD_GRID_SIZE)}`);
  return button;
}

function drawStroke(stroke: HTMLElement, line: number[], tintIndex: number): void {
  const start = getCellPosition(getCyclicItem(line, 0), WORD_GRID_SIZE);
  const end = getCellPosition(getCyclicItem(line, line.length - 1), WORD_GRID_SIZE);
  setVariables(stroke, {
    x: start.x,
    y: start.y,
    length: Math.hypot(end.x - start.x, end.y - start.y),
    angle: `${Math.atan2(end.y - start.y, end.x - start.x)}rad`,
    ...getTint(tintIndex),
  });
}

function createWordSearch(settings: EngineSettings<'wordSearch'>, context: GameContext): Game {
  const { letters, words } = createWordPuzzle(settings.words, settings.difficulty, context.random);
  const chips = words.map(createWordChip);
  const letterButtons = letters.map(createLetterButton);
  const selection = createElement('div', 'stroke');
  const board = createElement('div', 'letter-board tile', selection, ...letterButtons);
  let remainingWords = words;
  let hintedButton: HTMLElement | undefined;
  let hintCount = 0;

  const getFoundCount = (): number => words.length - remainingWords.length;

  function renderSelection(line: number[]): void {
    selection.hidden = line.length === 0;
    if (line.length > 0) drawStroke(selection, line, getFoundCount());
  }

  function startNextWord(): void {
    const foundCount = getFoundCount();
    context.status.replaceChildren(
      createProgressBar(`${foundCount} / ${words.length} words`, foundCount, words.length),
    );
    hintedButton?.classList.remove('is-hinted');
    context.scheduleAction(HINT_DELAY_SECONDS, () => {
      if (getFoundCount() !== foundCount) return;
      hintCount += 1;
      hintedButton = getCyclicItem(letterButtons, getCyclicItem(getCyclicItem(remainingWords, 0).line, 0));
      hintedButton.classList.add('is-hinted');
    });
  }

  function markFound(word: HiddenWord, line: number[]): void {
    const stroke = createElement('div', 'stroke');
    drawStroke(stroke, line, getFoundCount());
    selection.before(stroke);
    const chip = getCyclicItem(chips, words.indexOf(word));
    chip.classList.add('is-found');
    chip.setAttribute('aria-label', `${word.text}, found`);
    setVariables(chip, getTint(getFoundCount()));
    for (const element of [chip, ...line.map((cellIndex) => getCyclicItem(letterButtons, cellIndex))]) {
      context.effects.playMotion(element, 'bounce');
    }
    remainingWords = remainingWords.filter((other) => other !== word);
    context.reportProgress(getFoundCount() / words.length, getCenter(stroke));
  }

  function submitLine(fromIndex: number, toIndex: number): void {
    const line = snapLine(fromIndex, toIndex);
    const word = findWord(letters, remainingWords, line);
    context.sendFeedback(word ? 'correct' : 'wrong');
    if (!word) {
      for (const cellIndex of line)
        context.effects.playMotion(getCyclicItem(letterButtons, cellIndex), 'shake');
      return;
    }
    markFound(word, line);
    startNextWord();
    if (remainingWords.length === 0) context.reportSolved(1 - hintCount / words.length);
  }

  addCellPairListener(board, letterButtons, {
    onAnchorChange: (cellIndex) => renderSelection(cellIndex === undefined ? [] : [cellIndex]),
    onDrag: (cellIndex, point) => renderSelection(snapLine(cellIndex, getCellIndex(point, WORD_GRID_SIZE))),
    onPair: submitLine,
  });
  context.field.append(
    createElement('ul', 'words', ...chips),
    createBoardFrame(board, WORD_GRID_SIZE, WORD_GRID_SIZE),
  );
  renderSelection([]);
  startNextWord();
  return {};
}

runGamePage('wordSearch', createWordSearch);
