import { BACKGROUNDS, COLORS, createCheeks, createEyes, createSmile, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 205, y: 165, eyeOffset: 52 };

export const DINOSAUR_LESSON: Lesson = {
  id: 'baby-dinosaur',
  title: 'How to draw a baby dinosaur',
  topicId: 'animals',
  tags: ['drawing', 'dinosaurs', 'animals'],
  background: BACKGROUNDS.peach,
  steps: [
    {
      caption: 'Start with a round head',
      shapes: [
        {
          path: 'M170,256 C115,248 88,215 88,168 C88,105 140,70 205,70 C275,70 322,110 320,180 C319,230 318,268 345,292',
          fill: COLORS.green,
        },
      ],
    },
    {
      caption: 'Add a body and a long tail',
      shapes: [
        {
          path: 'M336,282 L345,292 C390,300 425,335 455,345 C490,356 520,335 540,305 C555,385 500,440 420,450 L215,450 C165,420 158,335 170,256 L171,253',
          fill: COLORS.green,
          isBehind: true,
        },
      ],
    },
    {
      caption: 'Draw two stompy legs',
      shapes: [
        { path: 'M201,437 L203,478 Q203,496 222,496 L252,496 Q270,496 270,478 L272,436', fill: COLORS.green },
        { path: 'M350,432 L350,478 Q350,496 368,496 L398,496 Q417,496 417,478 L420,425', fill: COLORS.green },
      ],
    },
    { caption: 'Give it a happy face', shapes: [...createEyes(FACE), createSmile(FACE)] },
    {
      caption: 'Add bumpy back spikes',
      shapes: [
        {
          path: 'M205,71 Q228,22 246,30 Q262,38 270,84 Q312,58 324,72 Q332,86 312,132 Q364,136 364,154 Q362,170 318,198 Q368,218 364,236 Q358,252 326,264',
          fill: COLORS.yellow,
          isBehind: true,
        },
        {
          path: 'M350,294 Q388,258 402,268 Q412,278 408,320 Q446,296 456,306 Q464,316 456,346',
          fill: COLORS.yellow,
          isBehind: true,
        },
      ],
    },
  ],
  accents: [
    ...createCheeks(FACE),
    { path: createEllipsePath(342, 345, 17), fill: COLORS.darkGreen },
    { path: createEllipsePath(388, 372, 12), fill: COLORS.darkGreen },
    { path: createEllipsePath(346, 392, 9), fill: COLORS.darkGreen },
    { path: createEllipsePath(222, 350, 34, 52), fill: COLORS.cream },
  ],
};
