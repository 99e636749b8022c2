import { BACKGROUNDS, COLORS, createCheeks, createEyes, createMirroredPair, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 300, y: 215, eyeOffset: 66 };

export const KITTEN_LESSON: Lesson = {
  id: 'cozy-kitten',
  title: 'How to draw a cozy kitten',
  topicId: 'animals',
  tags: ['drawing', 'animals', 'cats'],
  background: BACKGROUNDS.green,
  steps: [
    {
      caption: 'Start with a wide, round head',
      shapes: [
        {
          path: 'M300,100 C205,100 150,150 150,225 C150,295 215,325 300,325 C385,325 450,295 450,225 C450,150 395,100 300,100',
          fill: COLORS.orange,
        },
      ],
    },
    {
      caption: 'Add two pointy ears',
      shapes: createMirroredPair({
        path: 'M164,166 C150,120 152,70 166,48 C200,52 240,80 260,104',
        fill: COLORS.orange,
        isBehind: true,
      }),
    },
    { caption: 'Draw two shiny eyes', shapes: createEyes(FACE) },
    {
      caption: 'Add a nose and whiskers',
      shapes: [
        { path: createEllipsePath(300, 232, 7, 4), fill: COLORS.ink },
        ...createMirroredPair({ path: 'M300,236 C298,262 274,262 270,248' }),
        ...createMirroredPair({ path: 'M172,228 L118,218' }),
        ...createMirroredPair({ path: 'M176,258 L124,268' }),
      ],
    },
    {
      caption: 'Draw a body with two paws',
      shapes: [
        {
          path: 'M232,316 C195,365 180,430 200,470 Q212,492 250,492 L350,492 Q388,492 400,470 C420,430 405,365 368,316',
          fill: COLORS.orange,
          isBehind: true,
        },
        ...createMirroredPair({
          path: 'M244,425 L244,472 C244,508 298,508 298,472 L298,432',
          fill: COLORS.orange,
        }),
      ],
    },
    {
      caption: 'Finish with a curly tail',
      shapes: [
        {
          path: 'M408,425 C452,425 462,395 455,362 C448,325 498,316 504,356 C514,420 480,478 396,474',
          fill: COLORS.orange,
          isBehind: true,
        },
      ],
    },
  ],
  accents: [
    ...createCheeks(FACE),
    ...createMirroredPair({
      path: 'M180,134 Q172,98 178,74 Q204,82 224,102 Q198,114 180,134',
      fill: COLORS.pink,
    }),
    { path: createEllipsePath(300, 128, 7, 20), fill: COLORS.cream },
    ...createMirroredPair({ path: createEllipsePath(272, 126, 6, 15), fill: COLORS.cream }),
    { path: createEllipsePath(300, 374, 44, 36), fill: COLORS.cream },
  ],
};
