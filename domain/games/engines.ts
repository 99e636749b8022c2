import type { PictureId } from '../pictures';

import type { EngineId } from './schema';

export type GameKind = 'puzzle' | 'arcade';

interface Engine {
  kind: GameKind;
  label: string;
  steps: { pictureId: PictureId; text: string }[];
}

/** The row and column count of a word search, and so the length of its longest word. */
export const WORD_GRID_SIZE = 8;

export const ENGINES: Record<EngineId, Engine> = {
  pictureTiles: {
    kind: 'puzzle',
    label: 'Picture tiles',
    steps: [
      { pictureId: 'puzzlePiece', text: 'Drag a tile onto another to swap them.' },
      { pictureId: 'framedPicture', text: 'Match the little picture at the top.' },
      { pictureId: 'stopwatch', text: 'Fix all three pictures fast for a bonus!' },
    ],
  },
  memoryPairs: {
    kind: 'puzzle',
    label: 'Memory pairs',
    steps: [
      { pictureId: 'eyes', text: 'Tap two cards to flip them over.' },
      { pictureId: 'brain', text: 'Remember the pictures and find each pair.' },
      { pictureId: 'stopwatch', text: 'Clear all three rounds fast for a bonus!' },
    ],
  },
  wordSearch: {
    kind: 'puzzle',
    label: 'Word search',
    steps: [
      { pictureId: 'magnifier', text: 'Look for the hidden words.' },
      { pictureId: 'crayon', text: 'Slide from the first letter to the last.' },
      { pictureId: 'stopwatch', text: 'Find them all fast for a bonus!' },
    ],
  },
  bubblePop: {
    kind: 'arcade',
    label: 'Bubble pop',
    steps: [
      { pictureId: 'bubbles', text: 'Pop the bubbles that match the picture at the top.' },
      { pictureId: 'eyes', text: 'Keep looking. The picture changes!' },
      { pictureId: 'stopwatch', text: 'A match is 10 points. Other bubbles cost a second.' },
    ],
  },
  fallingCatch: {
    kind: 'arcade',
    label: 'Catch',
    steps: [
      { pictureId: 'basket', text: 'Slide left and right to catch what falls.' },
      { pictureId: 'dizzy', text: 'Dodge anything in a red ring. It makes you dizzy!' },
      { pictureId: 'fire', text: 'Catch lots in a row for extra points.' },
    ],
  },
  towerStack: {
    kind: 'arcade',
    label: 'Tower stack',
    steps: [
      { pictureId: 'bricks', text: 'Tap to drop the block on your tower.' },
      { pictureId: 'scissors', text: 'Any part that hangs over falls off.' },
      { pictureId: 'target', text: 'Line it up just right for extra points!' },
    ],
  },
};

export const ENGINE_IDS = Object.keys(ENGINES) as EngineId[];
