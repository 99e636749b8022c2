import type { GameDifficulty } from '@/domain/games/schema';
import type { PictureId } from '@/domain/pictures';

import { shuffleItems, type Random } from '../shared/random';

export const ROUND_PAIR_COUNTS: Record<GameDifficulty, number[]> = { easy: [3, 6, 8], hard: [6, 8, 10] };

export interface MemoryState {
  cards: PictureId[];
  matchedIndexes: number[];
  /** The unmatched cards that are face up: none, one, or a mismatched two. */
  openIndexes: number[];
  seenIndexes: number[];
  /** Mismatches that a perfect memory would have avoided. A blind guess is not a mistake. */
  mistakeCount: number;
}

type FlipOutcome = 'ignored' | 'opened' | 'matched' | 'mismatched';

export function dealCards(pictureIds: PictureId[], pairCount: number, random: Random): MemoryState {
  const dealtIds = shuffleItems(pictureIds, random).slice(0, pairCount);
  return {
    cards: shuffleItems([...dealtIds, ...dealtIds], random),
    matchedIndexes: [],
    openIndexes: [],
    seenIndexes: [],
    mistakeCount: 0,
  };
}

export function closeMismatch(state: MemoryState): MemoryState {
  return state.openIndexes.length === 2 ? { ...state, openIndexes: [] } : state;
}

/** Flips a card. An open mismatch closes first, so a quick player never has to wait. */
export function flipCard(
  current: MemoryState,
  cardIndex: number,
): { state: MemoryState; outcome: FlipOutcome } {
  const state = closeMismatch(current);
  const { cards, matchedIndexes, seenIndexes } = state;
  const [firstIndex] = state.openIndexes;
  if (cardIndex === firstIndex || matchedIndexes.includes(cardIndex))
    return { state: current, outcome: 'ignored' };

  const next = { ...state, seenIndexes: [...seenIndexes, cardIndex] };
  if (firstIndex === undefined) return { state: { ...next, openIndexes: [cardIndex] }, outcome: 'opened' };
  if (cards[firstIndex] === cards[cardIndex]) {
    return {
      state: { ...next, openIndexes: [], matchedIndexes: [...matchedIndexes, firstIndex, cardIndex] },
      outcome: 'matched',
    };
  }
  const wasPartnerSeen = seenIndexes.some(
    (index) => index !== firstIndex && cards[index] === cards[firstIndex],
  );
  return {
    state: {
      ...next,
      openIndexes: [firstIndex, cardIndex],
      mistakeCount: state.mistakeCount + Number(wasPartnerSeen),
    },
    outcome: 'mismatched',
  };
}

export function isBoardCleared({ cards, matchedIndexes }: MemoryState): boolean {
  return matchedIndexes.length === cards.length;
}
