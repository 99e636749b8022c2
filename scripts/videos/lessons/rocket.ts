import { BACKGROUNDS, COLORS, createEyes, createMirroredPair, createSmile, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 300, y: 245, eyeOffset: 36 };

export const ROCKET_LESSON: Lesson = {
  id: 'zooming-rocket',
  title: 'How to draw a zooming rocket',
  topicId: 'space',
  tags: ['drawing', 'space', 'rockets'],
  background: BACKGROUNDS.violet,
  steps: [
    {
      caption: 'Draw a tall, pointy egg',
      shapes: [
        {
          path: 'M300,25 Q245,62 218,125 C180,215 190,320 232,395 L368,395 C410,320 420,215 382,125 Q355,62 300,25',
          fill: COLORS.white,
        },
      ],
    },
    {
      caption: 'Add a nose and two fins',
      shapes: [
        { path: 'M218,125 Q300,152 382,125', sharedEdge: 'Q355,62 300,25 Q245,62 218,125', fill: COLORS.red },
        ...createMirroredPair({
          path: 'M201,288 C145,315 125,380 138,442 C165,410 195,394 231,390',
          fill: COLORS.red,
          isBehind: true,
        }),
      ],
    },
    {
      caption: 'Draw a big, round window',
      shapes: [{ path: createEllipsePath(300, 255, 80), fill: COLORS.lightBlue }],
    },
    { caption: 'Give it a happy face', shapes: [...createEyes(FACE), createSmile(FACE)] },
    {
      caption: 'Blast off with a flame!',
      shapes: [
        { path: 'M250,396 L258,422 L342,422 L350,396', fill: COLORS.navy, isBehind: true },
        {
          path: 'M264,423 C244,465 275,500 300,524 C325,500 356,465 336,423',
          fill: COLORS.orange,
          isBehind: true,
        },
      ],
    },
    {
      caption: 'Add a planet and a star',
      shapes: [
        { path: createEllipsePath(492, 170, 40), fill: COLORS.mint },
        { path: 'M452,166 C400,205 470,212 500,198 C545,180 572,138 522,144' },
        {
          path: 'M100,165 L113,193 L143,197 L121,218 L127,248 L100,233 L73,248 L79,218 L57,197 L87,193 L100,165',
          fill: COLORS.yellow,
        },
      ],
    },
  ],
  accents: [
    ...createMirroredPair({ path: createEllipsePath(250, 280, 13, 8), fill: COLORS.pink }),
    { path: 'M284,428 C276,452 288,472 300,486 C312,472 324,452 316,428', fill: COLORS.yellow },
    { path: createEllipsePath(300, 366, 8), fill: COLORS.blue },
    ...createMirroredPair({ path: createEllipsePath(268, 362, 8), fill: COLORS.blue }),
  ],
};
