import type { GameKind } from '@/domain/games/engines';

/** Each kind's full-color background, and the button tone and text color that stand out on it. */
export const GAME_COLORS = {
  arcade: { background: 'primary', buttonTone: 'secondary', text: 'text' },
  puzzle: { background: 'secondary', buttonTone: 'primary', text: 'textInverse' },
} as const satisfies Record<GameKind, object>;
