import { BACKGROUNDS, COLORS, createCheeks, createEyes, createSmile, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 225, y: 315, eyeOffset: 62 };

export const WHALE_LESSON: Lesson = {
  id: 'happy-whale',
  title: 'How to draw a happy whale',
  topicId: 'ocean',
  tags: ['drawing', 'ocean', 'whale'],
  background: BACKGROUNDS.blue,
  steps: [
    {
      caption: 'Draw a big, round body',
      shapes: [
        {
          path: 'M466,250 C462,300 425,308 410,280 C385,230 340,170 245,170 C150,170 75,220 75,325 Q75,362 92,390 C120,438 185,465 265,465 C340,465 398,447 438,415 C486,378 510,320 508,252',
          fill: COLORS.blue,
        },
      ],
    },
    {
      caption: 'Add a splashy tail',
      shapes: [
        {
          path: 'M465,257 L466,250 C430,240 412,205 420,172 C450,172 476,188 486,208 C498,186 526,174 556,178 C560,215 540,244 508,252 L508,259',
          fill: COLORS.blue,
          isBehind: true,
        },
      ],
    },
    {
      caption: 'Give it a tummy and a fin',
      shapes: [
        {
          path: 'M92,390 C190,415 340,425 438,415',
          sharedEdge: 'C398,447 340,465 265,465 C185,465 120,438 92,390',
          fill: COLORS.white,
        },
        { path: 'M345,378 C340,430 385,462 420,455 C428,425 415,388 392,368', fill: COLORS.blue },
      ],
    },
    { caption: 'Draw two shiny eyes', shapes: createEyes(FACE) },
    { caption: 'Add a big smile', shapes: [createSmile(FACE)] },
    {
      caption: 'Whoosh! Spray some water',
      shapes: [
        {
          path: 'M236,170 C234,130 215,112 195,124 C160,140 142,92 180,76 C212,64 238,88 245,110 C252,84 282,58 314,72 C350,90 330,136 296,122 C272,112 256,135 254,170',
          fill: COLORS.mint,
          isBehind: true,
        },
        { path: createEllipsePath(128, 130, 11), fill: COLORS.mint },
        { path: createEllipsePath(362, 122, 11), fill: COLORS.mint },
        { path: createEllipsePath(246, 46, 11), fill: COLORS.mint },
      ],
    },
  ],
  accents: [
    ...createCheeks(FACE),
    { path: createEllipsePath(178, 222, 20, 11), fill: COLORS.lightBlue },
    { path: createEllipsePath(216, 206, 9), fill: COLORS.lightBlue },
  ],
};
