import { type OlloPose, readOlloSvg } from '../assetFiles';

import {
  type Animation,
  COLORS,
  createShape,
  drawParticles,
  getBounce,
  getSine,
  HEART_PATH,
  placeSprite,
} from './animation';

/** Rotations in degrees, and the face's offset in the units of the mascot's view box. */
interface Joints {
  leftArm?: number;
  rightArm?: number;
  beret?: number;
  faceX?: number;
  faceY?: number;
}

/** Identifies the unnamed group of the paint pose's brush, which follows the right arm. */
const BRUSH_TRANSFORM = 'rotate(12 460 205)';

function createOllo(pose: OlloPose, joints: Joints): string {
  const { leftArm = 0, rightArm = 0, beret = 0, faceX = 0, faceY = 0 } = joints;
  return readOlloSvg(pose)
    .replace('<svg ', '<svg x="-120" y="-120" width="240" height="240" overflow="visible" ')
    .replace('id="left-arm"', `transform="rotate(${leftArm} 180 305)"`)
    .replace('id="right-arm"', `transform="rotate(${rightArm} 330 310)"`)
    .replace(BRUSH_TRANSFORM, `rotate(${rightArm} 330 310) ${BRUSH_TRANSFORM}`)
    .replace('id="face"', `transform="translate(${faceX} ${faceY})"`)
    .replace('id="beret-group" transform="', `transform="rotate(${beret} 256 230) `);
}

const HEART = placeSprite(createShape(HEART_PATH, COLORS.pink), { x: 0, y: 0, scale: 1.5 });

export const OLLO_ANIMATIONS = {
  olloWave: (phase) => placeSprite(createOllo('wave', { rightArm: 8 + 17 * getSine(phase) }), { x: 120 }),
  olloCheer: (phase) => {
    const height = getBounce(phase);
    const ollo = createOllo('cheer', { leftArm: 14 * height - 10, rightArm: 10 - 14 * height });
    return placeSprite(ollo, { y: 146 - 30 * height, scale: 0.9, squash: 0.06 - 0.1 * height });
  },
  olloDance: (phase) => {
    const swing = getSine(phase);
    const ollo = createOllo('cheer', { leftArm: 14 * swing, rightArm: 14 * swing, faceX: 10 * swing });
    return placeSprite(ollo, { rotation: 11 * swing, scale: 0.88 });
  },
  olloPaint: (phase) =>
    placeSprite(createOllo('paint', { rightArm: 2 + 8 * getSine(phase) }), { x: 114, scale: 0.94 }),
  olloThink: (phase) => {
    const face = { faceX: 13 * getSine(phase), faceY: -8 * getBounce(2 * phase) };
    return placeSprite(createOllo('think', { ...face, beret: 5 * getSine(phase) }), {});
  },
  olloSleep: (phase) =>
    placeSprite(createOllo('sleep', { faceY: 5 * getSine(phase) }), {
      squash: 0.025 * getSine(phase),
    }),
  olloLove: (phase) =>
    placeSprite(createOllo('wave', { faceY: 4 * getSine(phase) }), { y: 146, scale: 0.86 }) +
    drawParticles(
      [
        [HEART, 44, 130, -14, -110],
        [HEART, 200, 110, 30, -90],
        [HEART, 160, 64, 10, -54],
      ],
      phase,
    ),
  olloOops: (phase) =>
    placeSprite(createOllo('oops', { faceX: 14 * getSine(phase), beret: -9 * getSine(phase) }), {}),
} satisfies Record<string, Animation>;
