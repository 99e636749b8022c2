// Half masks, which leave the child's own smile visible.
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

const HALF_MASK_PATH =
  'M0 -125C78 -125 126 -75 126 -5C126 50 92 72 50 74Q0 88 -50 74C-92 72 -126 50 -126 -5C-126 -75 -78 -125 0 -125Z';

export const PUPPY: Layer[] = [
  createShape('#ff6f9c', 'M-28 70H32L40 150C42 196 -28 200 -28 154Z'),
  createLine('#d9457a', 4, 'M3 96L6 152'),
  createShape('#f0b273', HALF_MASK_PATH),
  createMarking('#fff3e2', 'M-13 -122Q0 -125 13 -122C10 -60 18 0 44 50H-44C-18 0 -10 -60 -13 -122Z'),
  createMarking('#a8633a', getEllipsePath(58, -20, 52, 58)),
  createShape('#8c4f2e', 'M62 -116C120 -150 186 -70 186 24C186 84 126 84 120 24C116 -30 104 -78 62 -116Z'),
  createShape(
    '#8c4f2e',
    'M-56 -114C-70 -190 -130 -214 -176 -186C-216 -160 -214 -96 -186 -98C-166 -100 -160 -128 -146 -128C-130 -124 -124 -92 -112 -64Q-92 -102 -56 -114Z',
  ),
  ...createGooglyEye(-52, -10, 36, 30),
  ...createGooglyEye(54, -14, 42, 160),
  ...createPair(createShape('#fff3e2', getEllipsePath(32, 62, 44, 34))),
  ...createPair(
    ...[getEllipsePath(42, 60, 3), getEllipsePath(56, 68, 3), getEllipsePath(40, 76, 3)].map((path) =>
      createMarking('#a8633a', path),
    ),
  ),
  createShape(INK, 'M0 18C44 18 40 48 0 64C-40 48 -44 18 0 18Z'),
  createPicture('bone', 22, -142, 105, 50),
];

export const MONSTER: Layer[] = [
  ...createPair(createShape('#ffd84d', 'M62 -112C110 -120 122 -160 118 -204C176 -160 168 -84 104 -62Z')),
  ...createPair(createShape(WHITE, 'M26 70H62Q58 112 46 124Q30 108 26 70Z')),
  createLine('#7a45e0', 18, 'M0 -110Q-16 -150 6 -186'),
  createShape('#9560ff', getFurPath(0, -24, 132, 102, 22)),
  ...[
    getEllipsePath(-98, 22, 11),
    getEllipsePath(-76, 46, 7),
    getEllipsePath(102, 14, 9),
    getEllipsePath(84, 40, 12),
    getEllipsePath(34, -96, 9),
    getEllipsePath(-18, -100, 6),
  ].map((path) => createMarking('#5fe3d0', path)),
  ...createGooglyEye(-50, -22, 48, 50),
  ...createGooglyEye(52, -12, 35, 250),
  ...createGooglyEye(8, -200, 32, 110),
  createLine('#40208f', 13, 'M-92 -72Q-60 -98 -24 -82M26 -58L84 -66'),
  createShape('#8be04e', getEllipsePath(0, 46, 38, 28)),
  ...createPair(createMarking('#2f7a25', getEllipsePath(14, 52, 7, 9))),
];

const MANE_COLORS = ['#ff6fae', '#ffa63d', '#ffe14d', '#5fdc8b', '#56b9ff', '#a879ff'];

export const UNICORN: Layer[] = [
  ...MANE_COLORS.flatMap((color, index) =>
    createPair(
      createShape(
        color,
        getEllipsePath(
          52 + 96 * Math.sin(index * 0.38),
          -124 + index * index * 3 + index * 25,
          42 - index * 2,
        ),
      ),
    ),
  ).reverse(),
  ...createPair(
    createShape('#fdf6ff', 'M52 -104Q66 -170 116 -194Q140 -132 104 -66Z'),
    createMarking('#ffa9d2', 'M78 -112Q86 -150 110 -168Q120 -130 102 -96Z'),
  ),
  createShape('#fdf6ff', HALF_MASK_PATH),
  createShape('#ffc933', 'M-30 -104L-5 -258Q0 -270 5 -258L30 -104Q0 -88 -30 -104Z'),
  createLine('#f08f1d', 5, 'M-24 -130Q2 -126 20 -152M-18 -168Q0 -166 14 -188M-12 -204Q0 -204 8 -222'),
  createPicture('blossom', -44, -104, 58, -15),
  createPicture('blossom', 44, -104, 58, 20),
  ...createPair(createLine(INK, 6, 'M78 -36L102 -50M68 -46L84 -66M54 -50L60 -72')),
  ...createGooglyEye(-52, -14, 38, 340),
  ...createGooglyEye(52, -14, 38, 200),
  ...createPair(createShape(WHITE, 'M1 76H25V106Q25 113 18 113H8Q1 113 1 106Z')),
  createShape('#ffb3d7', getEllipsePath(0, 54, 68, 37)),
  ...createPair(createMarking('#d9558f', getEllipsePath(26, 50, 8, 12))),
  createPicture('sparkles', 72, -226, 76),
];

const DIVING_MASK_PATH =
  'M-76 -58H76Q120 -58 120 -10V12Q120 54 78 54H-78Q-120 54 -120 12V-10Q-120 -58 -76 -58Z';

export const DIVER: Layer[] = [
  createLine('#e5482f', 26, 'M30 108C120 140 156 100 156 30V-116'),
  createLine('#ff7a52', 13, 'M32 105C120 137 158 100 158 30V-116'),
  createShape('#ffd23f', 'M136 -146H176V-108H136Z'),
  createPicture('bubbles', 168, -196, 92),
  createPicture('octopus', -6, -148, 205, -8),
  createShape('#ffd23f', DIVING_MASK_PATH),
  createShape(
    '#2fb7f5',
    'M-74 -44H74Q106 -44 106 -10V10Q106 40 76 40H-76Q-106 40 -106 10V-10Q-106 -44 -74 -44Z',
  ),
  createMarking(
    '#c4efff',
    'M-74 -44H74Q100 -44 105 -20Q80 -34 54 -22T0 -22T-54 -22T-105 -20Q-100 -44 -74 -44Z',
  ),
  { ...createPicture('tropicalFish', 56, 2, 74, 8), isMirrored: true },
  createPicture('pufferfish', 58, 0, 74, 8),
  createShape('#ffc21f', 'M0 8C22 8 30 34 44 58Q56 84 26 84H-26Q-56 84 -44 58C-30 34 -22 8 0 8Z'),
  createLine('#ffffffb3', 5, 'M-94 -16Q-92 -32 -76 -34'),
];
