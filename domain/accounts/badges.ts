import { z } from 'zod';

import type { PictureId } from '../pictures';

/** Badges reward making and taking part, never popularity or time spent. */
export const BADGES = {
  challengeWinner: { label: 'Challenge winner', pictureId: 'trophy', tint: 'yellow' },
  tenPosts: { label: '10 creations', pictureId: 'palette', tint: 'violet' },
  firstPost: { label: 'First creation', pictureId: 'crayon', tint: 'peach' },
  firstChallenge: { label: 'Challenger', pictureId: 'medal', tint: 'blue' },
  firstQuiz: { label: 'Quiz explorer', pictureId: 'brain', tint: 'pink' },
  firstGame: { label: 'Game player', pictureId: 'gameController', tint: 'blue' },
  firstGroup: { label: 'Group starter', pictureId: 'tent', tint: 'green' },
  firstComment: { label: 'Kind words', pictureId: 'heartHands', tint: 'pink' },
} as const satisfies Record<string, { label: string; pictureId: PictureId; tint: string }>;

export type BadgeId = keyof typeof BADGES;

export const BADGE_IDS = Object.keys(BADGES) as BadgeId[];

export const badgeIdSchema = z.enum(BADGE_IDS);
