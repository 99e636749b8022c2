import { BACKGROUNDS, COLORS, createCheeks, createEyes, createMirroredPair, type Lesson } from '../lesson';
import { createEllipsePath } from '../paths';

const FACE = { x: 300, y: 325, eyeOffset: 68 };

export const UNICORN_LESSON: Lesson = {
  id: 'dreamy-unicorn',
  title: 'How to draw a dreamy unicorn',
  topicId: 'magic',
  tags: ['drawing', 'magic', 'unicorns'],
  background: BACKGROUNDS.pink,
  steps: [
    {
      caption: 'Start with a round head',
      shapes: [
        {
          path: 'M300,165 C205,165 160,235 160,330 C160,435 220,485 300,485 C380,485 440,435 440,330 C440,235 395,165 300,165',
          fill: COLORS.white,
        },
      ],
    },
    {
      caption: 'Add two leaf-shaped ears',
      shapes: createMirroredPair({
        path: 'M186,228 C150,195 145,150 155,118 C198,122 232,148 244,176',
        fill: COLORS.white,
        isBehind: true,
      }),
    },
    {
      caption: 'Draw some swoopy bangs',
      shapes: [
        { path: 'M318,168 C270,130 190,175 184,268 C250,272 305,235 318,168', fill: COLORS.violet },
        { path: 'M318,168 C365,150 412,195 416,262 C365,258 322,225 318,168', fill: COLORS.blue },
      ],
    },
    {
      caption: 'Add a magic horn',
      shapes: [
        { path: 'M270,166 L294,36 Q300,22 306,36 L332,168', fill: COLORS.yellow, isBehind: true },
        { path: 'M279,122 L319,106' },
        { path: 'M287,82 L311,72' },
      ],
    },
    {
      caption: 'Give it a sweet face',
      shapes: [
        ...createEyes(FACE),
        { path: createEllipsePath(300, 425, 84, 58), fill: COLORS.lightPink },
        ...createMirroredPair({ path: createEllipsePath(272, 410, 3, 5), fill: COLORS.ink }),
        { path: 'M276,440 Q300,462 324,440' },
      ],
    },
    {
      caption: 'Finish with a fluffy mane',
      shapes: createMirroredPair({
        path: 'M178,222 C110,228 84,295 120,335 C78,380 108,440 150,438 C150,490 205,500 232,468',
        fill: COLORS.pink,
        isBehind: true,
      }),
    },
  ],
  accents: [
    ...createCheeks(FACE),
    ...createMirroredPair({
      path: 'M190,198 Q170,172 172,140 Q202,148 218,170 Q200,182 190,198',
      fill: COLORS.pink,
    }),
  ],
};
