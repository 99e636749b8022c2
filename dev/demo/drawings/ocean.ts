import { createDrawing, type DemoDrawing, placeSticker } from './sketch/createDrawing';
import { drawDotEye, drawEye, drawFace } from './sketch/faceParts';
import {
  fillCircle,
  fillCurve,
  fillEllipse,
  fillRectangle,
  type Marks,
  mirrorMarks,
  placeMarks,
  scatterMarks,
  strokeArc,
  strokeCurve,
} from './sketch/marks';
import {
  BLUE,
  BLUSH,
  FOREST,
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
import { drawBubble, drawCloud, drawFish, drawStar, fillBands, fillWaves } from './sketch/sceneryParts';

function drawWhale(): DemoDrawing {
  return createDrawing({
    caption: 'Meet Bubbles!',
    tags: ['ocean', 'rainbow', 'whale'],
    background: { color: '#E3F4FF' },
    marks: [
      [PINK, ORANGE, YELLOW, GREEN, BLUE].map((color, index) =>
        strokeArc(color, 4.2, [50, 54], 45 - index * 3.9, 180, 360),
      ),
      [drawCloud(WHITE, 11, 55, 1.2), drawCloud(WHITE, 90, 55, 1.2)],
      fillWaves('#8AD3FB', 70, 1.4, 20),
      fillCurve(
        INDIGO,
        '13,68 20,51 38,45 56,52 68,62 75,59 76,52! 69,47 67,39! 75,41 79,46! 84,41 92,41! 89,49 83,53! 81,70 66,84 40,88 20,83',
      ),
      fillCurve('#DCE6FF', '13.4,71! 28,75 46,76 62,85.4! 40,88 20,83'),
      fillCurve('#3F5CD6', '46,70! 55,69 61,77! 51,77'),
      [
        drawDotEye(32, 62, 2.8),
        fillEllipse(BLUSH, 38, 67.5, 3.4, 2.1),
        strokeCurve(INK, 1, '17,66 22,69.5 28,69'),
      ],
      [
        fillCircle('#8FA8FF', 46, 53, 1.7),
        fillCircle('#8FA8FF', 51, 57, 1.2),
        fillCircle('#8FA8FF', 45, 58, 0.9),
      ],
      mirrorMarks(
        [
          strokeCurve('#2E9BEA', 2, '40,44 38.5,37 35,34 32,37', 'brush'),
          fillCircle('#2E9BEA', 31, 40.5, 0.9),
        ],
        40,
      ),
      fillWaves(BLUE, 84, 1.6, 20, 8),
      fillWaves('#2487DB', 92, 1.4, 20),
      [drawFish(YELLOW, 84, 91, 0.8), drawFish(ORANGE, 20, 94, 0.65)],
    ],
    stickers: [placeSticker('star', 91, 10, 13, 14)],
  });
}

function drawSeaweed(color: string, x: number, scale: number): Marks {
  return placeMarks({ x, y: 99, scale }, [
    strokeCurve(color, 3, '0,0 -2,-8 1.5,-16 -1.5,-24 1,-31', 'brush'),
    strokeCurve(color, 2.6, '3,0 6,-6 4.5,-13 7.5,-20', 'brush'),
  ]);
}

function drawJellyfish(color: string, glowColor: string): Marks {
  return [
    [-11, -5.5, 0, 5.5, 11].map((x, index) =>
      placeMarks(
        { x, y: 6, scale: 1 - (index % 2) * 0.2, rotation: -x * 0.7 },
        strokeCurve(glowColor, 1.2, '0,0 -2,8 2,17 -2,26 1,35', 'glow'),
      ),
    ),
    strokeArc(glowColor, 5, [0, 1.6], 15.6, 180, 360, 'glow'),
    fillCurve(
      color,
      '-18,4 -13,-10.5 0,-16 13,-10.5 18,4 14.5,8 10.5,6.5! 5.5,9 0,7! -5.5,9 -10.5,6.5! -14.5,8',
    ),
    strokeArc(WHITE, 1.3, [0, 1], 13.5, 215, 250),
    drawFace(0, -2.5, 0.85, 'happy'),
  ];
}

function drawJellyfishFamily(): DemoDrawing {
  return createDrawing({
    caption: 'Jellyfish are the night lights of the sea',
    tags: ['ocean', 'glow'],
    background: { color: '#1C2D75' },
    marks: [
      fillBands(['#172463', '#131C52', '#0E1540'], 26, 24),
      strokeCurve('#3D63C9', 12, '0,60 30,80 70,72 100,88', 'spray'),
      scatterMarks(12, [4, 4, 92, 86], (x, y, index) => drawBubble(x, y, 0.9 + (index % 3) * 0.6)),
      [drawSeaweed('#1F7F86', 5, 0.9), drawSeaweed('#1F7F86', 88, 0.7)],
      placeMarks({ x: 43, y: 33, scale: 1.25, rotation: 9 }, drawJellyfish('#FF86C0', PINK)),
      placeMarks({ x: 82, y: 52, scale: 0.62, rotation: -10 }, drawJellyfish(MINT, MINT)),
      placeMarks({ x: 12, y: 16, scale: 0.42, rotation: -8 }, drawJellyfish('#FFE27A', YELLOW)),
      placeMarks({ x: 82, y: 14, scale: 0.36, rotation: 16 }, drawJellyfish('#C6A8FF', VIOLET)),
    ],
  });
}

function drawTurtle(): DemoDrawing {
  return createDrawing({
    caption: 'Shelly is late for school again',
    tags: ['ocean', 'turtle'],
    background: { color: '#9BE8E8' },
    marks: [
      fillBands(['#74D8E0', '#55C6DA', '#41B2D3'], 18, 22),
      ['24,-9 8,50', '48,-9 42,30', '70,-9 78,34'].map((ray) => strokeCurve('#B8F3EF', 5, ray, 'brush')),
      fillWaves('#FFE3A8', 89, 2, 60, 14),
      strokeCurve('#D9A85B', 7, '0,96 50,95 100,96', 'spray'),
      [drawSeaweed(FOREST, 6, 1), drawSeaweed(PINK, 80, 0.6), drawSeaweed(FOREST, 91, 0.9)],
      placeMarks({ x: 46, y: 50, rotation: -10 }, [
        fillCurve('#7CC04E', '-18,5! -30,10 -34,19! -22,17 -11,9!'),
        fillCurve('#7CC04E', '12,6! 22,14 28,21! 26,8 20,2!'),
        fillCurve(LIME, '17,-4! 24,-13 34,-17 44,-10 43,0 33,4 18,7!'),
        fillEllipse('#FFF1C2', -2, 5, 24, 7),
        fillCurve(FOREST, '-28,3! -21,-15 -2,-24 17,-15 23,3!'),
        [
          '-8,-19! 4,-19! 8,-11! 3,-4! -7,-4! -12,-11!',
          '-23,-2! -18,-13! -14,-9.5! -10,-2!',
          '19,-2! 15,-12! 10.5,-9.5! 6,-2!',
        ].map((plate) => fillCurve(GREEN, plate)),
        strokeCurve('#F7C548', 3.4, '-28,3 -2,4.5 23,3'),
        fillCurve(LIME, '3,8 12,8 11,19 -2,29! 0,17'),
        [
          drawEye(35, -9, 3.8, 0.6),
          fillEllipse(BLUSH, 31, -2.5, 2.5, 1.6),
          strokeCurve(INK, 0.8, '36,-2 39.5,-1 42.5,-3'),
        ],
      ]),
      [drawBubble(91, 25, 2), drawBubble(86, 17, 2.8), drawBubble(92, 8, 1.8)],
      [drawFish(ORANGE, 16, 16, 0.9), drawFish(YELLOW, 30, 10, 0.7), drawFish(PINK, 68, 77, 0.75)],
      [drawStar(ORANGE, 28, 91, 6.5), drawFace(28, 90.6, 0.24)],
    ],
    stickers: [placeSticker('shell', 58, 93, 10, 10)],
  });
}

function drawLighthouse(): DemoDrawing {
  return createDrawing({
    caption: 'I want to live in a lighthouse one day',
    tags: ['ocean', 'sunset'],
    background: { color: '#7C62C9' },
    marks: [
      fillBands(['#B07AD6', '#F58BB4', '#FFAE8F', '#FFD58A'], 14, 14),
      fillCircle('#FFF3B8', 27, 68, 12),
      fillCurve('#FFF3B8', '68,24! -2,10! -2,32!'),
      fillWaves('#3F6FD1', 69, 0.5, 12),
      ['16,73 38,73', '20,78 35,78', '23,83 31,83'].map((glint) =>
        strokeCurve('#FFE08A', 1.3, glint, 'brush'),
      ),
      fillCurve('#4D4270', '44,90! 51,77 62,72 80,72 93,78 102,90!'),
      fillCurve(WHITE, '62,31! 76,31! 80,75! 58,75!'),
      fillCurve(RED, '61.4,38! 76.6,38! 77.4,47! 60.6,47!'),
      fillCurve(RED, '59.7,56! 78.3,56! 79.1,65! 58.9,65!'),
      fillCurve(INK, '66,75! 66,70 69,67 72,70 72,75!'),
      fillCircle(INDIGO, 69, 51.5, 2),
      fillRectangle(YELLOW, 64, 19, 10, 11),
      strokeCurve(WHITE, 2.4, '69,24 69,25', 'glow'),
      fillCurve(RED, '61,19.5! 69,10! 77,19.5!'),
      strokeCurve(INK, 1.8, '60,30.5 78,30.5'),
      [
        fillCurve(WHITE, '13,70! 21,83! 13,83!'),
        fillCurve(PINK, '11.6,73! 11.6,83! 5,83!'),
        fillCurve(ORANGE, '3,84.6! 23,84.6! 19,91! 7,91!'),
      ],
      fillWaves('#2B52AE', 89, 1.3, 16),
      strokeCurve(
        WHITE,
        1.4,
        '42,89 48,87.6 56,90.2 64,87.6 72,90.2 80,87.6 88,90.2 96,87.6 102,89',
        'brush',
      ),
      [
        [36, 41],
        [47, 47],
        [88, 37],
      ].map(([x, y]) =>
        placeMarks({ x, y }, strokeCurve(INK, 0.7, '-3.5,-0.6 -1.6,-1.4 0,0.4! 1.6,-1.4 3.5,-0.6')),
      ),
    ],
  });
}

export const OCEAN_DRAWINGS = {
  rainbowWhale: drawWhale(),
  glowingJellyfish: drawJellyfishFamily(),
  seaTurtle: drawTurtle(),
  sunsetLighthouse: drawLighthouse(),
};
