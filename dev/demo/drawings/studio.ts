import { createDrawing, type DemoDrawing, placeSticker } from './sketch/createDrawing';
import { drawDotEye, drawOpenMouth } from './sketch/faceParts';
import { getPolarPoint, mapRange, type Point } from './sketch/geometry';
import {
  addOutlines,
  fillCircle,
  fillCurve,
  fillEllipse,
  fillRectangle,
  fillStar,
  mirrorMarks,
  placeMarks,
  strokeArc,
  strokeCurve,
} from './sketch/marks';
import {
  BLUE,
  BLUSH,
  CREAM,
  getColor,
  GREEN,
  INDIGO,
  INK,
  MINT,
  NAVY,
  ORANGE,
  PINK,
  RED,
  WHITE,
  YELLOW,
} from './sketch/palette';
import { drawStar, drawStarField } from './sketch/sceneryParts';

function drawPopcorn(): DemoDrawing {
  const kernels: Point[] = [
    [50, 24],
    [40, 28],
    [60, 28],
    [32, 36],
    [68, 36],
    [45, 35],
    [56, 36],
    [38, 41],
    [50, 42],
    [63, 42],
    [27, 18],
    [72, 15],
  ];
  return createDrawing({
    caption: 'Movie night! He saved you a seat',
    tags: ['movies', 'popcorn'],
    background: { color: '#2A1A52' },
    marks: [
      drawStarField(80),
      fillRectangle('#4A2A6B', 0, 84, 100, 16),
      mirrorMarks([
        fillCurve('#C92F4B', '-2,-2! 22,-2! 18,28 6,56! 11,74 12,90! -2,90!'),
        ['14,4 11,30 3,54', '6,4 5,28 1,48', '4,62 6,86'].map((fold) =>
          strokeCurve('#96203D', 1.2, fold, 'brush'),
        ),
        strokeCurve(YELLOW, 2.4, '0,58 7,56'),
      ]),
      mapRange(7, (index) => fillEllipse('#E23E57', index * 16.6, 0, 9, 6.6)),
      fillEllipse('#33194F', 50, 92, 24, 3.4),
      fillEllipse('#E8B85C', 50, 41, 21, 16),
      kernels.map(([x, y], index) =>
        placeMarks({ x, y, scale: y < 20 ? 0.6 : 1, rotation: index * 70 }, [
          addOutlines(
            '#E8B85C',
            0.5,
            fillCurve(
              getColor(index, [CREAM, '#FFE9A8', WHITE]),
              '-3,-3.4! 0,-7 4,-5.6 4.4,-2! 7,1 5,5 1.4,4.6! -2,6.6 -4.6,3.4! -7,0',
            ),
          ),
          strokeArc('#E8B85C', 0.6, [0, 0], 2.2, 0, 110),
        ]),
      ),
      fillCurve(WHITE, '27,44! 73,44! 66,92! 34,92!'),
      mirrorMarks(fillCurve(RED, '27,44! 36,44! 40.4,92! 34,92!')),
      fillCurve(RED, '45.4,44! 54.6,44! 53.2,92! 46.8,92!'),
      fillEllipse(CREAM, 50, 67, 16, 14),
      strokeCurve(INK, 1.6, '29,60 71,60'),
      addOutlines(INK, 1.2, [fillRectangle(PINK, 35.5, 57, 12, 9), fillRectangle(BLUE, 52.5, 57, 12, 9)]),
      [drawDotEye(42, 61.6, 2.2), drawDotEye(58, 61.6, 2.2), drawOpenMouth(50, 70, 0.66)],
    ],
    stickers: [placeSticker('clapperboard', 82, 84, 21, 12)],
  });
}

function drawRobotHero(): DemoDrawing {
  return createDrawing({
    caption: 'Poster for my movie, Super Bolt Saves Tuesday',
    tags: ['movies', 'robot', 'superhero'],
    background: { color: '#FFA95C' },
    marks: [
      fillStar('#FFE27A', [50, 44], [62, 38], 14),
      mapRange(8, (index) => {
        const top = 76 + ((index * 7) % 13);
        return [
          fillRectangle(getColor(index, ['#4A37A3', '#5F49C4']), index * 12.6, top, 12.6, 100 - top),
          mapRange(4, (pane) =>
            fillRectangle(
              YELLOW,
              index * 12.6 + 2.6 + (pane % 2) * 4.4,
              top + 3 + Math.floor(pane / 2) * 5,
              2.2,
              2.8,
            ),
          ),
        ];
      }),
      placeMarks({ x: 52, y: 42, rotation: 14 }, [
        mirrorMarks(
          [
            fillCurve(RED, '2.4,29! 10.6,29! 10,36 6.5,44! 3,36'),
            fillCurve(YELLOW, '4.4,29! 8.6,29! 6.5,38!'),
          ],
          0,
        ),
        addOutlines(INK, 0.9, [
          fillCurve(RED, '-10,-3! 10,-3! -8,22! -22,27 -30,22 -40,25! -32,8'),
          mirrorMarks(
            [
              fillRectangle('#9DB2CE', 3, 18, 7, 8),
              fillRectangle(INDIGO, 1.8, 25, 9.4, 5),
              fillRectangle(ORANGE, 15, -20, 4, 8),
            ],
            0,
          ),
          [
            fillCurve('#9DB2CE', '11,0! 24,-6! 28,-17! 33,-15! 28,-2! 12,6!'),
            fillCircle(INDIGO, 31, -19, 4.8),
          ],
          [fillCurve('#9DB2CE', '-12,0! -21,11! -17,14! -11,7!'), fillCircle(INDIGO, -20, 14, 4)],
          fillRectangle('#CFE0F2', -12.5, -3, 25, 22),
          [fillRectangle('#9DB2CE', -0.8, -34, 1.6, 7), fillCircle(PINK, 0, -35, 2.6)],
          fillRectangle('#CFE0F2', -16, -28, 32, 24),
          fillRectangle(NAVY, -12.4, -24.4, 24.8, 16.8),
          drawStar(YELLOW, 0, 8.4, 7.6),
        ]),
        mirrorMarks(strokeCurve(MINT, 1.8, '6,-20 6,-17', 'glow'), 0),
        strokeArc(MINT, 1, [0, -15], 4, 30, 150, 'glow'),
      ]),
    ],
  });
}

function drawPaintingSnail(): DemoDrawing {
  const splashes: Point[] = [
    [14, 18],
    [42, 12],
    [90, 13],
    [7, 44],
  ];
  const spiral = mapRange(19, (index) =>
    getPolarPoint(1 + index * 0.95, index * 50)
      .map((value) => value.toFixed(1))
      .join(),
  ).join(' ');
  return createDrawing({
    caption: 'Pablo leaves a rainbow everywhere he goes',
    tags: ['art', 'snail', 'rainbow'],
    background: { color: '#FFFDF8', pattern: 'grid' },
    marks: [
      splashes.map(([x, y], index) => [
        strokeCurve(getColor(index), 12, `${x},${y} ${x + 2},${y + 1}`, 'spray'),
        fillStar(getColor(index), [x, y], [4.6, 2.8], 8),
      ]),
      [PINK, ORANGE, YELLOW, GREEN, BLUE].map((color, index) =>
        placeMarks({ y: index * 2.8 }, strokeCurve(color, 3.2, '-2,84 12,86 30,81 52,73')),
      ),
      fillCurve('#8FDDB9', '12,84! 30,74 58,70 62,56 66,45 76,43 83,51 81,66 78,82 66,89 40,89'),
      ['69,46 66,33', '77,46 81,33'].map((stalk) => strokeCurve('#8FDDB9', 2.2, stalk)),
      addOutlines('#5CBF95', 0.6, [fillCircle(WHITE, 65.6, 31, 4.4), fillCircle(WHITE, 81.4, 31, 4.4)]),
      [drawDotEye(66.4, 31.4, 2.3), drawDotEye(82, 31.4, 2.3)],
      [drawOpenMouth(73, 53, 0.5), mirrorMarks(fillEllipse(BLUSH, 66, 54, 2, 1.4), 72.8)],
      fillCircle('#5F49C4', 39, 55, 24),
      placeMarks({ x: 33, y: 31, rotation: -16 }, [
        strokeCurve(RED, 1.8, '0,-4 0.6,-7.4'),
        fillEllipse('#C92F4B', 0, 2.4, 10, 2.6),
        fillEllipse(RED, 0, -0.6, 13.5, 4.4),
      ]),
      placeMarks({ x: 39.6, y: 54.4, scale: 1.1 }, strokeCurve(PINK, 4, spiral, 'rainbow')),
    ],
    stickers: [placeSticker('paintbrush', 86, 70, 21), placeSticker('palette', 88, 90, 15, 10)],
  });
}

export const STUDIO_DRAWINGS = {
  moviePopcorn: drawPopcorn(),
  robotHero: drawRobotHero(),
  paintingSnail: drawPaintingSnail(),
};
