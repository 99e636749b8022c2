import {
  BACKGROUNDS,
  COLORS,
  createCheeks,
  createEyes,
  createMirroredPair,
  createSmile,
  type Lesson,
} from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 300, y: 392, eyeOffset: 56 };

export const CUPCAKE_LESSON: Lesson = {
  id: 'sweet-cupcake',
  title: 'How to draw a sweet cupcake',
  topicId: 'food',
  tags: ['drawing', 'food', 'cupcakes'],
  background: BACKGROUNDS.yellow,
  steps: [
    {
      caption: 'Draw a fluffy cloud',
      shapes: [
        {
          path: 'M190,215 C125,225 112,310 175,318 Q198,320 212,308 Q255,350 300,314 Q345,350 388,308 Q402,320 425,318 C488,310 475,225 410,215 Q300,250 190,215',
          fill: COLORS.lightPink,
        },
      ],
    },
    {
      caption: 'Pile more frosting on top',
      shapes: [
        {
          path: 'M190,216 C170,170 205,145 240,142 C245,100 355,100 360,142 C395,145 430,170 410,216 L300,240',
          fill: COLORS.lightPink,
          isBehind: true,
        },
        { path: 'M240,142 Q275,162 322,156' },
      ],
    },
    {
      caption: 'Add a cup underneath',
      shapes: [
        {
          path: 'M165,316 L195,475 Q200,500 228,500 L372,500 Q400,500 405,475 L435,316 L300,290',
          fill: COLORS.mint,
          isBehind: true,
        },
        ...createMirroredPair({ path: 'M245,468 L248,498' }),
        { path: 'M300,472 L300,498' },
      ],
    },
    { caption: 'Draw two shiny eyes', shapes: createEyes(FACE) },
    { caption: 'Add a big smile', shapes: [createSmile(FACE)] },
    {
      caption: 'Pop a cherry on top',
      shapes: [
        { path: createEllipsePath(300, 82, 32), fill: COLORS.red },
        { path: 'M302,54 Q308,26 336,20' },
      ],
    },
  ],
  accents: [
    ...createCheeks(FACE),
    { path: createEllipsePath(289, 72, 7), fill: COLORS.white },
    { path: createEllipsePath(232, 188, 8), fill: COLORS.blue },
    { path: createEllipsePath(300, 196, 8), fill: COLORS.yellow },
    { path: createEllipsePath(366, 184, 8), fill: COLORS.violet },
    { path: createEllipsePath(178, 268, 8), fill: COLORS.violet },
    { path: createEllipsePath(236, 272, 8), fill: COLORS.white },
    { path: createEllipsePath(296, 272, 8), fill: COLORS.blue },
    { path: createEllipsePath(358, 278, 8), fill: COLORS.red },
    { path: createEllipsePath(420, 264, 8), fill: COLORS.yellow },
  ],
};
