// Whole heads, which replace the child's face.
import {
  createGooglyEye,
  createLine,
  createMarking,
  createPair,
  createPicture,
  createShape,
  getEllipsePath,
  INK,
  WHITE,
  type Layer,
} from './layers';

export const PIRATE_CAT: Layer[] = [
  createPicture('cat', 0, 10, 350),
  ...createGooglyEye(-44, 18, 40, 20),
  createLine(INK, 9, 'M-50 -60L124 46'),
  createShape(INK, 'M4 -12Q44 -28 86 -4C92 78 0 78 4 -12Z'),
  createShape(
    '#3a2b57',
    'M-182 -40C-176 -124 -122 -104 -98 -146C-58 -216 58 -216 98 -146C122 -104 176 -124 182 -40Q0 -76 -182 -40Z',
  ),
  createLine('#ffc933', 10, 'M-178 -42Q0 -76 178 -42'),
  createPicture('bone', 0, -126, 104),
  createPicture('bone', 0, -126, 104, 90),
  createPicture('fish', 0, -130, 76),
  createPicture('parrot', 178, 110, 160, 6),
];

export const FROG: Layer[] = [
  createPicture('frog', 0, 22, 345),
  ...createGooglyEye(-68, -50, 46, 335),
  ...createGooglyEye(68, -50, 46, 315),
  createPicture('crown', -2, -118, 96, -8),
  createShape('#6b1d45', 'M-84 66Q0 88 84 66C76 152 -76 152 -84 66Z'),
  createLine('#e0457f', 28, 'M0 112C70 160 190 130 176 40S150 -50 178 -96'),
  createLine('#ff7fae', 17, 'M0 110C70 158 191 128 177 38S151 -52 179 -98'),
  createPicture('donut', 182, -120, 96, 15),
];

export const PANDA: Layer[] = [
  createPicture('panda', 0, 14, 350),
  createLine('#5f49c4', 22, 'M-150 10C-164 -190 164 -190 150 10'),
  ...createPair(
    createShape('#ff4f9a', getEllipsePath(160, 30, 32, 54)),
    createShape('#3a2b57', getEllipsePath(138, 30, 18, 62)),
    createPicture('star', 62, 12, 148, 10),
    createShape(INK, getEllipsePath(61, 18, 29)),
  ),
  createLine('#ffffffb3', 5, 'M-74 17L-62 3M48 17L60 3'),
  createShape('#ff8fc0', getEllipsePath(0, 146, 46)),
  createLine(WHITE, 6, 'M14 116Q28 122 32 136'),
  createPicture('musicNotes', 178, -140, 92, 12),
  createPicture('discoBall', -172, -150, 96),
];

export const POTATO: Layer[] = [
  createPicture('seedling', 4, -176, 130),
  createPicture('potato', 0, 22, 385, -38),
  ...createGooglyEye(-46, -14, 46, 70),
  ...createGooglyEye(50, -6, 34, 230),
  createLine('#6b3f2a', 12, 'M-86 -72Q-56 -96 -22 -78M26 -58Q54 -68 80 -50'),
  createShape('#6b1d45', 'M-66 70Q0 90 66 66C66 156 -60 160 -66 70Z'),
  createShape('#ff6f9c', 'M-14 118Q14 104 42 112C56 170 -6 180 -14 118Z'),
  ...createPair(createShape(WHITE, 'M1 78H25V102Q25 108 18 108H8Q1 108 1 102Z')),
  createShape('#e89a6a', getEllipsePath(2, 46, 28, 22)),
  ...createPair(createMarking('#ff6f6f4d', getEllipsePath(84, 50, 20, 13))),
];

export const ALIEN: Layer[] = [
  ...createPair(createLine('#4fcf6f', 13, 'M52 -110Q62 -170 104 -190')),
  createPicture('alien', 0, 20, 345),
  ...createGooglyEye(-108, -196, 30, 40),
  ...createGooglyEye(108, -196, 30, 250),
  ...createGooglyEye(-64, 28, 58, 340),
  ...createGooglyEye(64, 28, 58, 200),
  ...createGooglyEye(0, -62, 34, 90),
  createShape('#6b1d45', 'M-44 106Q0 118 44 106C40 162 -40 162 -44 106Z'),
  createShape(WHITE, 'M-11 111H11V128Q0 134 -11 128Z'),
  createPicture('flyingSaucer', 192, -60, 116),
  createPicture('planet', -184, 110, 84),
];
