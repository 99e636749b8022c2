import type { GameKind } from '@/domain/games/engines';

export const GAME_NOUNS: Record<GameKind, string> = { puzzle: 'puzzle', arcade: 'game' };
