import { createDrawing, type DemoDrawing, placeSticker } from './sketch/createDrawing';
import { drawEye, drawOpenMouth } from './sketch/faceParts';
import { mapRange } from './sketch/geometry';
import {
  addOutlines,
  fillCircle,
  fillCurve,
  fillEllipse,
  fillRectangle,
  type Marks,
  mirrorMarks,
  placeMarks,
  strokeArc,
  strokeCurve,
} from './sketch/marks';
import {
  BLUE,
  BLUSH,
  BROWN,
  CREAM,
  FOREST,
  getColor,
  GREEN,
  INDIGO,
  INK,
  LIME,
  MINT,
  ORANGE,
  PINK,
  RED,
  VIOLET,
  WHITE,
  YELLOW,
} from './sketch/palette';
import { drawNote } from './sketch/partyParts';
import { drawCloud, drawFlower, drawLeaf, drawStar, drawSun } from './sketch/sceneryParts';

function drawGuitarBear(): DemoDrawing {
  return createDrawing({
    caption: 'Rocky and his very loud guitar',
    tags: ['music', 'guitar', 'bear'],
    background: { color: '#7B3FB5' },
    marks: [
      fillCurve('#FFE9A8', '40,-2! 60,-2! 88,90! 12,90!'),
      fillRectangle('#5B2E7A', 0, 86, 100, 14),
      fillEllipse('#FFD56B', 50, 89, 38, 6),
      mirrorMarks([
        strokeCurve('#A9683B', 10, '42,74 40,86'),
        fillCircle('#B97745', 36, 20, 6.4),
        fillCircle('#F2C79B', 36, 20, 3.4),
      ]),
      fillEllipse('#B97745', 50, 63, 18, 19),
      fillEllipse('#B97745', 50, 33, 19, 16),
      fillCurve(PINK, '43,19! 43,10! 47.6,14! 50,6! 53,14! 58,10! 57,19! 50,17.6'),
      fillEllipse('#F2C79B', 50, 40, 8.4, 7),
      [fillEllipse(INK, 50, 36.4, 2.6, 1.8), drawOpenMouth(50, 40, 0.44)],
      mirrorMarks([
        drawStar(YELLOW, 41, 29.6, 7.4),
        fillCircle(INK, 41, 29.8, 3),
        fillCircle(WHITE, 42, 28.8, 0.9),
      ]),
      placeMarks({ x: 43, y: 69, rotation: -24 }, [
        strokeCurve(INK, 3.6, '6,0 38,0'),
        strokeCurve(RED, 5.6, '38,0 43,0'),
        fillCurve(RED, '-16,0 -11,-10 -1,-8 6,-9 13,-8! 9,-3 9,3 13,8! 6,9 -1,8 -11,10'),
        fillEllipse(WHITE, -3, 0, 8, 5),
        [-0.8, 0.8].map((y) => strokeCurve('#C9C2D6', 0.35, `-8,${y} 41,${y}`)),
        strokeCurve(INK, 1.4, '-8,-2.4 -8,2.4'),
      ]),
      [strokeCurve('#96592F', 6.6, '33,55 29,62 36,66'), strokeCurve('#96592F', 6.6, '66,62 70,61 70,57')],
      [
        drawNote(MINT, 12, 28, -14),
        drawNote(YELLOW, 86, 24, 12),
        drawNote(WHITE, 8, 54, -8),
        drawNote(BLUSH, 91, 70, 10),
        drawNote(BLUSH, 22, 13, 6),
      ],
    ],
  });
}

function drawSongbirds(): DemoDrawing {
  return createDrawing({
    caption: 'The band that wakes me up every morning',
    tags: ['music', 'birds'],
    background: { color: '#FFF6E8' },
    marks: [
      mapRange(5, (index) =>
        placeMarks({ y: index * 3.6 }, strokeCurve('#B9A6E8', 0.5, '0,22 24,12 56,20 80,12 100,8')),
      ),
      [14, 31, 48, 66, 84].map((x, index) =>
        drawNote(
          getColor(index, [PINK, INDIGO, ORANGE, FOREST, VIOLET]),
          x,
          22 + (index % 2) * 6,
          index * 5 - 10,
        ),
      ),
      [
        drawCloud('#FFE3D6', 16, 98, 2),
        drawCloud('#FFE3D6', 84, 99, 2.2),
        drawCloud('#FFD6DE', 50, 102, 1.8),
      ],
      strokeCurve(BROWN, 3.4, '-2,77 30,74 64,75 102,70'),
      [8, 24, 44, 62, 80, 94].map((x, index) =>
        drawLeaf(getColor(index, [GREEN, LIME]), x, 76, 15, 150 + (index % 3) * 30),
      ),
      [
        { x: 19, color: BLUE, scale: 0.95 },
        { x: 51, color: '#FF7D7D', scale: 1.25 },
        { x: 82, color: YELLOW, scale: 0.85 },
      ].map(({ x, color, scale }) =>
        placeMarks({ x, y: 73, scale }, [
          mirrorMarks(
            [strokeCurve(ORANGE, 1.1, '3,-3 3,1'), fillCurve(color, '9,-16! 14,-19 17,-24! 16,-14 10,-8!')],
            0,
          ),
          fillCurve(color, '0,-27 9,-23 12,-12 8,-3.6 0,-2 -8,-3.6 -12,-12 -9,-23'),
          strokeCurve(color, 1.5, '-3,-30 0,-26! 0.6,-31.4! 1,-26! 4,-29.4'),
          fillEllipse(CREAM, 0, -8, 7, 5.4),
          mirrorMarks(
            [strokeArc(INK, 0.8, [5, -18.6], 2, 200, 340), fillEllipse(BLUSH, 7.6, -16, 1.8, 1.2)],
            0,
          ),
          fillCurve('#F0701E', '0,-20! 3,-17! 0,-12.4! -3,-17!'),
          fillEllipse('#6B1F3E', 0, -16.4, 1.4, 1.3),
        ]),
      ),
      [drawFlower(BLUSH, 35, 77, 4), drawFlower(BLUSH, 70, 77, 4.4), drawFlower(BLUSH, 4, 74, 3.4)],
    ],
  });
}

function drawSoccerDinosaur(): DemoDrawing {
  return createDrawing({
    caption: 'Tiny arms means no handballs. GOAL!',
    tags: ['sports', 'soccer', 'dinosaur'],
    background: { color: '#BFE6FF' },
    marks: [
      [drawSun(86, 14, 7), drawCloud(WHITE, 13, 13, 0.9)],
      fillRectangle('#6CC863', 0, 70, 100, 30),
      [77, 91].map((y) => fillRectangle('#5DB958', 0, y, 100, 7)),
      mapRange(5, (index) => [
        strokeCurve(WHITE, 0.45, `${82 + index * 4.4},42 ${82 + index * 4.4},76`),
        strokeCurve(WHITE, 0.45, `78,${48 + index * 6} 100,${48 + index * 6}`),
      ]),
      strokeCurve(WHITE, 1.8, '78,78 78,42! 101,42'),
      fillCurve(YELLOW, '33,19! 25,19! 28,26! 20,29! 26,35! 19,41! 26,45! 18,53! 24,57! 14,61! 30,66!'),
      fillCurve(
        VIOLET,
        '28,30 35,17 50,15 65,21 67,33 58,40 48,42! 52,56 49,71 36,77 16,73 3,58! 16,64 25,58',
      ),
      strokeCurve(VIOLET, 8, '34,72 32,85'),
      strokeCurve('#8555DB', 8, '46,69 56,75! 61,71'),
      fillCurve(RED, '27,44! 38,46 49,43! 52,55 51,66! 38,69 24,64!'),
      strokeCurve(WHITE, 1.8, '34,52 41,52! 36.6,62'),
      strokeCurve(VIOLET, 3.6, '49,49 56,51 58,48'),
      [fillCurve(YELLOW, '27.4,85! 36,85 42,88 42,91! 27.4,91!'), fillEllipse(YELLOW, 62.6, 70.4, 3.6, 6)],
      [drawEye(43, 25, 4.6, 1), fillCircle(INK, 61, 24.6, 0.9), fillEllipse(BLUSH, 38, 33, 3, 2)],
      fillCurve('#6B1F3E', '45,32! 55,33 66,31.6! 59,37.6 50,37'),
      [50, 55, 60].map((x) => placeMarks({ x, y: 32.6 }, fillCurve(WHITE, '-1.7,0! 1.7,0! 0,2.8!'))),
      ['67,63 71,60', '69,68 74,65'].map((line) => strokeCurve(YELLOW, 1.2, line, 'brush')),
    ],
    stickers: [placeSticker('soccerBall', 82, 56, 17, 20)],
  });
}

const PIXEL_HERO = [
  '....ww..ww..',
  '....wp..wp..',
  '....wp..wp..',
  '...wwwwwwww.',
  '...wwkwwwkw.',
  '...wpwwpwwp.',
  'rr..wwwwww..',
  '.rrrrrrrrr..',
  '..r.bbbbbbww',
  '..wwbbybbb..',
  '....bbbbbb..',
  '...ww...www.',
];
const PIXEL_SLIME = ['..pppp..', '.pppppp.', 'pwkppwkp', 'pwwppwwp', 'pppkkppp', 'pppppppp'];
const PIXEL_HEART = ['.r.r.', 'rrrrr', 'rrrrr', '.rrr.', '..r..'];
const PIXEL_COIN = ['.yy.', 'ywyy', 'ywyy', 'yyyy', '.yy.'];
const PIXEL_CLOUD = ['..www...', '.wwwwww.', 'wwwwwwww'];
const PIXEL_COLORS: Record<string, string> = { r: RED, k: INK, p: PINK, b: INDIGO, y: YELLOW, w: WHITE };

function drawPixels(rows: string[], x: number, y: number, pixelSize: number): Marks {
  const pixels = rows.map((row, rowIndex) =>
    [...row].map((key, columnIndex) => {
      const color = PIXEL_COLORS[key];
      return color ? fillRectangle(color, columnIndex, rowIndex, 1.06, 1.06) : [];
    }),
  );
  return placeMarks({ x, y, scale: pixelSize }, pixels);
}

function drawPlatformGame(): DemoDrawing {
  return createDrawing({
    caption: 'Level 1 of the game I am inventing',
    tags: ['gaming', 'pixelart'],
    background: { color: '#6FBDF7' },
    marks: [
      [drawPixels(PIXEL_CLOUD, 70, 8, 3), drawPixels(PIXEL_CLOUD, 2, 26, 2)],
      fillCurve(
        '#86D9B0',
        '0,82! 0,68! 8,68! 8,60! 20,60! 20,68! 30,68! 30,74! 60,74! 60,66! 72,66! 72,58! 88,58! 88,66! 100,66! 100,82!',
      ),
      [fillRectangle('#B5733F', 0, 82, 100, 18), fillRectangle(GREEN, 0, 80, 100, 5)],
      mapRange(10, (index) => [
        fillRectangle(GREEN, index * 10, 84, 5, 3),
        fillRectangle(BROWN, index * 10 + 3, 90 + (index % 2) * 4, 4, 3),
      ]),
      mapRange(3, (index) => [
        addOutlines(BROWN, 0.8, fillRectangle(ORANGE, 62 + index * 10, 42, 10, 8)),
        drawPixels(PIXEL_COIN, 63.6 + index * 10, 29, 1.7),
        drawPixels(PIXEL_HEART, 5 + index * 10, 6, 1.6),
      ]),
      drawPixels(PIXEL_HERO, 17, 24, 3.4),
      drawPixels(PIXEL_SLIME, 64, 63.2, 2.8),
    ],
  });
}

export const HOBBY_DRAWINGS = {
  guitarBear: drawGuitarBear(),
  songbirds: drawSongbirds(),
  soccerDinosaur: drawSoccerDinosaur(),
  platformGame: drawPlatformGame(),
};
