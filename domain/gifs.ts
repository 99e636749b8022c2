import { z } from 'zod';

/** The allow-listed animations, each with its name for search and screen readers. */
const GIF_LABELS = {
  olloWave: 'Ollo waves hello',
  olloCheer: 'Ollo cheers',
  olloDance: 'Ollo dances',
  olloPaint: 'Ollo paints',
  olloThink: 'Ollo thinks',
  olloSleep: 'Ollo sleeps',
  olloLove: 'Ollo with hearts',
  olloOops: 'Ollo says oops',
  wow: 'Wow!',
  lol: 'LOL',
  yay: 'Yay!',
  hi: 'Hi!',
  cool: 'Cool!',
  thanks: 'Thanks!',
  goodGame: 'GG, good game',
  beatingHeart: 'Beating heart',
  twinklingStar: 'Twinkling star',
  flyingRocket: 'Flying rocket',
  partyPopper: 'Party popper',
  bouncingBall: 'Bouncing ball',
  swimmingFish: 'Swimming fish',
  flutteringButterfly: 'Fluttering butterfly',
  dancingNotes: 'Dancing music notes',
  floatingBalloon: 'Floating balloon',
} as const;

export type GifId = keyof typeof GIF_LABELS;

export const GIF_IDS = Object.keys(GIF_LABELS) as GifId[];

export const gifIdSchema = z.enum(GIF_IDS);

export function getGifLabel(gifId: GifId): string {
  return GIF_LABELS[gifId];
}
