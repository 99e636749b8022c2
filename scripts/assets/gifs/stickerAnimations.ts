import sharp from 'sharp';

import { getPictureModulePath, type StickerId } from '@/domain/pictures';

import {
  type Animation,
  COLORS,
  createImage,
  createShape,
  drawParticles,
  drawSparkles,
  getBounce,
  getSine,
  type Particle,
  placeSprite,
} from './animation';

const STICKER_SIZE = 190;
const BUBBLE = `<circle r="11" fill="#D5EEFE" stroke="${COLORS.blue}" stroke-width="4"/>`;
const SMOKE = '<circle r="16" fill="#D9D2F5"/>';
const CONFETTI = Object.values(COLORS).map((color, index): Particle => {
  const angle = index * 0.3;
  const sprite = createShape('M-11-4L7-11L11 4L-7 11Z', color);
  return [sprite, 120, 136, 125 * Math.cos(angle), -125 * Math.sin(angle)];
});

type StickerMotion = [stickerId: StickerId, drawFrame: (sprite: string, phase: number) => string];

const MOTIONS = {
  beatingHeart: ['heart', (sprite, phase) => placeSprite(sprite, { scale: 1.2 - 0.24 * getBounce(phase) })],
  twinklingStar: [
    'star',
    (sprite, phase) => placeSprite(sprite, { rotation: 14 * getSine(phase) }) + drawSparkles(phase),
  ],
  flyingRocket: [
    'rocket',
    (sprite, phase) =>
      drawParticles(
        [
          [SMOKE, 80, 176, -64, 64],
          [SMOKE, 72, 166, -60, 36],
          [SMOKE, 90, 184, -36, 60],
        ],
        phase,
      ) + placeSprite(sprite, { x: 146 + 7 * getSine(phase), y: 110 - 7 * getSine(phase + 0.15) }),
  ],
  partyPopper: [
    'partyPopper',
    (sprite, phase) =>
      placeSprite(sprite, { x: 104, y: 152, scale: 0.9, squash: 0.07 * getSine(phase) }) +
      drawParticles(CONFETTI, phase),
  ],
  bouncingBall: [
    'soccerBall',
    (sprite, phase) => {
      const height = getBounce(phase);
      const ball = placeSprite(sprite, { x: 0, y: 0, rotation: 360 * phase, scale: 0.72 });
      return placeSprite(ball, { y: 190 - 116 * height, squash: 0.16 * (1 - height) ** 3 });
    },
  ],
  swimmingFish: [
    'tropicalFish',
    (sprite, phase) =>
      placeSprite(sprite, {
        x: 148,
        y: 140 + 8 * getSine(phase),
        rotation: 8 * getSine(phase + 0.25),
      }) +
      drawParticles(
        [
          [BUBBLE, 46, 140, -22, -120],
          [BUBBLE, 46, 140, 10, -126],
        ],
        phase,
      ),
  ],
  flutteringButterfly: [
    'butterfly',
    (sprite, phase) => {
      const wings = `<g transform="scale(${1.1 - 0.55 * getBounce(phase)} 1.1)">${sprite}</g>`;
      return placeSprite(wings, { y: 128 + 10 * getSine(phase), rotation: 14 });
    },
  ],
  dancingNotes: [
    'musicNotes',
    (sprite, phase) =>
      placeSprite(sprite, { y: 138 - 20 * getBounce(2 * phase), rotation: 12 * getSine(phase) }) +
      drawSparkles(phase),
  ],
  floatingBalloon: [
    'balloon',
    (sprite, phase) =>
      placeSprite(sprite, {
        y: 128 + 9 * getSine(phase + 0.25),
        rotation: 8 * getSine(phase),
        scale: 1.15,
      }),
  ],
} satisfies Record<string, StickerMotion>;

type StickerAnimations = Record<keyof typeof MOTIONS, Animation>;

async function animateSticker([stickerId, drawFrame]: StickerMotion): Promise<Animation> {
  // sharp's SVG loader does not decode embedded WebP images.
  const png = await sharp(require.resolve(getPictureModulePath(stickerId)))
    .png()
    .toBuffer();
  const sprite = createImage(png, STICKER_SIZE, STICKER_SIZE);
  return (phase) => drawFrame(sprite, phase);
}

export async function createStickerAnimations(): Promise<StickerAnimations> {
  const entries = await Promise.all(
    Object.entries(MOTIONS).map(async ([gifId, motion]) => [gifId, await animateSticker(motion)]),
  );
  return Object.fromEntries(entries) as StickerAnimations;
}
