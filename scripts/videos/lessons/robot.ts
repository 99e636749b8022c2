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

const FACE = { x: 300, y: 180, eyeOffset: 56 };

export const ROBOT_LESSON: Lesson = {
  id: 'friendly-robot',
  title: 'How to draw a friendly robot',
  topicId: 'gaming',
  tags: ['drawing', 'robots', 'gaming'],
  background: BACKGROUNDS.yellow,
  steps: [
    {
      caption: 'Draw a box with soft corners',
      shapes: [
        {
          path: 'M215,90 Q165,90 165,140 L165,240 Q165,290 215,290 L385,290 Q435,290 435,240 L435,140 Q435,90 385,90 L215,90',
          fill: COLORS.blue,
        },
      ],
    },
    {
      caption: 'Give it a screen and a face',
      shapes: [
        {
          path: 'M225,120 Q195,120 195,150 L195,230 Q195,260 225,260 L375,260 Q405,260 405,230 L405,150 Q405,120 375,120 L225,120',
          fill: COLORS.white,
        },
        ...createEyes(FACE),
        createSmile(FACE),
      ],
    },
    {
      caption: 'Add ears and an antenna',
      shapes: [
        ...createMirroredPair({
          path: 'M164,155 C120,155 120,225 164,225',
          fill: COLORS.orange,
          isBehind: true,
        }),
        { path: 'M300,90 L300,60' },
        { path: createEllipsePath(300, 42, 18), fill: COLORS.red },
      ],
    },
    {
      caption: 'Draw a body with a heart',
      shapes: [
        {
          path: 'M222,291 L215,410 Q215,445 250,445 L350,445 Q385,445 385,410 L378,291',
          fill: COLORS.blue,
          isBehind: true,
        },
        { path: 'M300,350 C280,315 232,350 300,402 C368,350 320,315 300,350', fill: COLORS.red },
      ],
    },
    {
      caption: 'Add arms and feet',
      shapes: [
        ...createMirroredPair({
          path: 'M219,322 C180,322 140,355 142,388 C146,412 176,410 182,388 Q190,364 216,364',
          fill: COLORS.orange,
          isBehind: true,
        }),
        ...createMirroredPair({
          path: 'M240,445 L240,468 C205,472 205,505 230,505 L286,505 L286,445',
          fill: COLORS.orange,
          isBehind: true,
        }),
      ],
    },
  ],
  accents: createCheeks(FACE),
};
