import type { GameDifficulty } from '@/domain/games/schema';

import type { Point } from '../shared/math';
import { shuffleItems, type Random } from '../shared/random';

import { SAFE_LETTER, spellsBlockedText } from './blockedText';
import { CELL_INDEXES, DOWN, DOWN_RIGHT, getLine, readLine, RIGHT, UP_RIGHT } from './lines';

const WORD_COUNT = 6;
const EMPTY_CELL = ' ';
const FILLER_LETTERS = [...'AAEEIOOUBCDGHLMNPRSTWY'];

const DIRECTIONS: Record<GameDifficulty, Point[]> = {
  easy: [RIGHT, DOWN],
  hard: [RIGHT, DOWN, DOWN_RIGHT, UP_RIGHT],
};

export interface HiddenWord {
  text: string;
  line: number[];
}

interface WordPuzzle {
  letters: string[];
  words: HiddenWord[];
}

function writeText(letters: string[], { text, line }: HiddenWord): string[] {
  return letters.map((letter, cellIndex) => text[line.indexOf(cellIndex)] ?? letter);
}

function canWrite({ letters, words }: WordPuzzle, word: HiddenWord): boolean {
  const { text, line } = word;
  if (line.length < text.length) return false;
  if (line.some((cellIndex, offset) => ![EMPTY_CELL, text[offset]].includes(letters[cellIndex])))
    return false;
  // A word may cross another, but not lie inside it.
  if (words.some((other) => other.line.filter((cellIndex) => line.includes(cellIndex)).length > 1))
    return false;
  const wordLines = [line, ...words.map((other) => other.line)];
  return !spellsBlockedText(writeText(letters, word), line, wordLines);
}

/** Returns `puzzle` itself if `text` fits nowhere. */
function hideWord(puzzle: WordPuzzle, text: string, directions: Point[], random: Random): WordPuzzle {
  const word = shuffleItems(directions, random)
    .flatMap((step) => shuffleItems(CELL_INDEXES, random).map((start) => getLine(start, step, text.length)))
    .map((line) => ({ text, line }))
    .find((candidate) => canWrite(puzzle, candidate));
  return word ? { letters: writeText(puzzle.letters, word), words: [...puzzle.words, word] } : puzzle;
}

function fillCell(puzzle: WordPuzzle, cellIndex: number, random: Random): WordPuzzle {
  const line = [cellIndex];
  const text = shuffleItems(FILLER_LETTERS, random).find((letter) =>
    canWrite(puzzle, { text: letter, line }),
  );
  return { ...puzzle, letters: writeText(puzzle.letters, { text: text ?? SAFE_LETTER, line }) };
}

/** Hides up to six of `wordPool`. Only words that are in the grid are listed, so it is solvable. */
export function createWordPuzzle(wordPool: string[], difficulty: GameDifficulty, random: Random): WordPuzzle {
  let puzzle: WordPuzzle = { letters: CELL_INDEXES.map(() => EMPTY_CELL), words: [] };
  for (const text of shuffleItems(wordPool, random)) {
    if (puzzle.words.length < WORD_COUNT) puzzle = hideWord(puzzle, text, DIRECTIONS[difficulty], random);
  }
  for (const cellIndex of CELL_INDEXES) {
    if (puzzle.letters[cellIndex] === EMPTY_CELL) puzzle = fillCell(puzzle, cellIndex, random);
  }
  return puzzle;
}

/** Returns the one of `words` that `line` spells from either end, wherever in the grid it is. */
export function findWord(letters: string[], words: HiddenWord[], line: number[]): HiddenWord | undefined {
  const readings = [readLine(letters, line), readLine(letters, [...line].reverse())];
  return words.find(({ text }) => readings.includes(text));
}
