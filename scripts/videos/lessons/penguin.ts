import { BACKGROUNDS, COLORS, createCheeks, createEyes, createMirroredPair, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 300, y: 235, eyeOffset: 52 };

export const PENGUIN_LESSON: Lesson = {
  id: 'musical-penguin',
  title: 'How to draw a musical penguin',
  topicId: 'music',
  tags: ['drawing', 'music', 'penguins'],
  background: BACKGROUNDS.blue,
  steps: [
    {
      caption: 'Start with a big egg',
      shapes: [
        {
          path: 'M300,105 C205,105 168,190 160,300 C150,420 205,480 300,480 C395,480 450,420 440,300 C432,190 395,105 300,105',
          fill: COLORS.navy,
        },
      ],
    },
    {
      caption: 'Draw a heart-shaped tummy',
      shapes: [
        {
          path: 'M300,190 C260,135 196,175 196,260 C180,390 215,452 300,452 C385,452 420,390 404,260 C404,175 340,135 300,190',
          fill: COLORS.white,
        },
      ],
    },
    {
      caption: 'Add eyes and a little beak',
      shapes: [
        ...createEyes(FACE),
        { path: 'M278,262 Q300,246 322,262 Q312,286 300,288 Q288,286 278,262', fill: COLORS.orange },
      ],
    },
    {
      caption: 'Draw flippers and feet',
      shapes: [
        ...createMirroredPair({
          path: 'M161,295 C125,310 88,345 84,385 C110,395 140,384 160,372',
          fill: COLORS.navy,
          isBehind: true,
        }),
        ...createMirroredPair({ path: createEllipsePath(245, 484, 40, 20), fill: COLORS.orange }),
      ],
    },
    {
      caption: 'Put on some headphones',
      shapes: [
        { path: 'M158,190 C160,25 440,25 442,190' },
        ...createMirroredPair({ path: createEllipsePath(162, 220, 28, 46), fill: COLORS.red }),
      ],
    },
  ],
  accents: [
    ...createCheeks(FACE),
    {
      path: 'M504,130 L504,190 C470,180 466,218 492,218 Q512,218 512,196 L512,152 L538,158 L538,138',
      fill: COLORS.violet,
    },
    {
      path: 'M84,150 L84,210 C50,200 46,238 72,238 Q92,238 92,216 L92,172 L116,178 L116,158',
      fill: COLORS.orange,
    },
  ],
};
