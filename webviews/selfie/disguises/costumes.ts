// Hats, glasses and noses worn on the child's own head.
import {
  createGooglyEye,
  createLine,
  createMarking,
  createPair,
  createPicture,
  createShape,
  getEllipsePath,
  getFurPath,
  INK,
  WHITE,
  type Layer,
} from './layers';

export const ROYAL_PIG: Layer[] = [
  ...createPair(
    createShape('#ff9cc2', 'M66 -108C96 -158 150 -164 176 -146C180 -100 150 -62 108 -54Z'),
    createMarking('#f2669f', 'M98 -102C116 -130 140 -138 158 -134C156 -108 140 -86 116 -78Z'),
  ),
  createPicture('crown', 0, -172, 215, -6),
  createShape('#ffc933', 'M-126 -46Q-60 -56 0 -40Q60 -56 126 -46L118 4Q110 50 62 50H-62Q-110 50 -118 4Z'),
  ...createPair(createShape(INK, 'M10 -28Q60 -42 110 -34L105 4Q98 38 60 38Q14 38 10 -28Z')),
  createLine('#ffffff66', 7, 'M-90 4L-66 -24M-72 10L-58 -6M34 2L56 -24M52 8L66 -8'),
  createPicture('pigNose', 0, 34, 128),
  createPicture('sparkles', 128, -44, 62),
];

export const MUSTACHE: Layer[] = [
  createPicture('bow', 0, 208, 125),
  createPicture('topHat', 10, -192, 275, 7),
  createPicture('chick', 112, -140, 72, 12),
  createLine(INK, 12, 'M-116 -12H116'),
  ...createPair(createShape(INK, getEllipsePath(52, -2, 53))),
  ...createGooglyEye(-52, -2, 42, 20),
  ...createGooglyEye(52, -2, 42, 290),
  createShape('#6b3f2a', getFurPath(-58, -58, 44, 13, 12)),
  createShape('#6b3f2a', getFurPath(60, -74, 44, 13, 12)),
  ...createPair(
    createShape(
      '#6b3f2a',
      'M-2 66C40 40 74 84 106 78C124 74 126 56 116 44C156 48 156 110 96 114C56 116 16 108 -2 88Z',
    ),
  ),
  createShape(
    '#ff9d80',
    'M0 -22C20 -22 20 10 32 30C56 36 54 76 28 76Q0 94 -28 76C-54 76 -56 36 -32 30C-20 10 -20 -22 0 -22Z',
  ),
];

export const BREAKFAST: Layer[] = [
  createPicture('pancakes', 0, -152, 255, -4),
  createPicture('cherries', 10, -262, 76, 10),
  ...createPair(
    createShape('#d9503f', 'M10 62C40 48 56 76 84 62S120 50 136 60L128 92C110 82 100 88 84 96S40 82 10 94Z'),
    createLine('#ffc4ad', 7, 'M16 77C42 66 58 91 84 79S114 67 128 75'),
  ),
  createShape(
    WHITE,
    'M8 -14C6 -52 -34 -50 -56 -58C-92 -68 -124 -40 -116 -10C-132 24 -100 54 -68 48C-30 62 14 36 8 -14Z',
  ),
  createShape(
    WHITE,
    'M-6 -8C-10 -48 26 -64 58 -54C92 -64 126 -34 118 -4C128 32 94 56 62 50C28 58 -4 36 -6 -8Z',
  ),
  createShape('#ffb81f', getEllipsePath(-50, 0, 29)),
  createShape('#ffb81f', getEllipsePath(58, -10, 29)),
  createMarking('#ffffffcc', getEllipsePath(-41, -10, 7) + getEllipsePath(67, -20, 7)),
  createPicture('tomato', 0, 44, 112),
];
