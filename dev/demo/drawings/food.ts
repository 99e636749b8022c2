import { createDrawing, type DemoDrawing, placeSticker } from './sketch/createDrawing';
import { drawFace } from './sketch/faceParts';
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
  strokeCurve,
} from './sketch/marks';
import { CREAM, getColor, GREEN, INK, MINT, PINK, RED, WHITE, YELLOW } from './sketch/palette';
import { drawConfetti } from './sketch/partyParts';
import { drawCloud, drawLeaf } from './sketch/sceneryParts';

function drawScoop(color: string, x: number, y: number): Marks {
  return placeMarks(
    { x, y },
    fillCurve(color, '0,-14 12,-9 16,2! 18,6 14,9 10,8! 5,11 0,8.6! -5,11 -10,8! -14,9 -18,6 -16,2! -12,-9'),
  );
}

function drawIceCream(): DemoDrawing {
  return createDrawing({
    caption: 'Three best friends. Mint is taking a nap',
    tags: ['food', 'icecream'],
    background: { color: '#FFF3C4' },
    marks: [
      mapRange(9, (index) =>
        placeMarks({ x: 50, y: 50, rotation: index * 40 }, fillCurve('#FFE48F', '0,0! 75,-13! 75,13!')),
      ),
      drawConfetti(94),
      addOutlines('#5B3428', 0.8, [
        fillCurve('#F2B266', '35,66! 65,66! 50,97!'),
        drawScoop('#8FE8C8', 50, 60),
        drawScoop('#FF9DBE', 48, 42),
        drawScoop(CREAM, 51, 24),
        fillCurve('#7A452C', '51,10 61,13.4 65,20! 61,19 58,21 54,17.5 49,20 45,17.5 41,20.5 37,20! 41,13.4'),
        fillCircle(RED, 52, 8, 3.8),
      ]),
      mirrorMarks(
        ['41,74 54,85', '50,73 57.4,79', '45,84 51.6,90'].map((line) => strokeCurve('#C47F35', 0.7, line)),
      ),
      [drawFace(50, 59, 0.8, 'asleep'), drawFace(48, 41, 0.8, 'happy'), drawFace(51, 24.4, 0.75)],
      fillCircle(WHITE, 50.8, 6.8, 0.9),
    ],
    stickers: [placeSticker('strawberry', 16, 74, 18, -16), placeSticker('cherries', 84, 30, 18, 12)],
  });
}

function drawSkatingPizza(): DemoDrawing {
  return createDrawing({
    caption: 'Fastest pizza delivery ever',
    tags: ['food', 'pizza', 'skateboard'],
    background: { color: '#CDEFFA' },
    marks: [
      mapRange(7, (index) =>
        fillRectangle(getColor(index, ['#A6DDF0', '#8FD0EA']), index * 15, 50 + ((index * 13) % 22), 14, 40),
      ),
      [drawCloud(WHITE, 14, 14, 0.9), drawCloud(WHITE, 88, 34, 0.8)],
      fillRectangle('#7C7CA8', 0, 86, 100, 14),
      ['4,48 20,46', '8,57 26,55', '3,67 18,66'].map((line) => strokeCurve(WHITE, 1.6, line, 'brush')),
      placeMarks({ x: 54, y: 46, rotation: -9 }, [
        [
          '-4,18 -11,25 -10,34! -14,34',
          '4,18 11,24 10,34! 14,34',
          '-12,-3 -24,0 -30,-7',
          '12,-3 25,2 31,-3',
        ].map((limb) => strokeCurve(INK, 1.6, limb)),
        addOutlines(INK, 0.8, [
          fillCurve(YELLOW, '-23,-24! 0,-30 23,-24! 0,29!'),
          fillCurve('#E79A4B', '-26,-27 -14,-33 0,-35 14,-33 26,-27 23,-21 0,-26 -23,-21'),
          [fillCircle(RED, -11, -17, 3.8), fillCircle(RED, 9, -19, 3.4), fillCircle(RED, 0, 11, 3.2)],
          mirrorMarks([fillCircle(WHITE, 31, -5, 2.8), fillCircle(MINT, 14, 42, 3.2)], 0),
          fillCurve(PINK, '-26,32 -19,35.4 19,35.4 26,32 25,36.4 18,39 -18,39 -25,36.4'),
        ]),
        [drawLeaf(GREEN, -3, -17, 6, 30), drawLeaf(GREEN, 13, -11, 5, 30)],
        drawFace(0, -6, 0.95, 'happy'),
      ]),
      strokeCurve(CREAM, 1, '6,95 22,95'),
      strokeCurve(CREAM, 1, '76,95 92,95'),
    ],
  });
}

function drawPancakes(): DemoDrawing {
  return createDrawing({
    caption: 'Saturday is pancake day!',
    tags: ['food', 'breakfast'],
    background: { color: '#A8E3D3' },
    marks: [
      fillRectangle(WHITE, 0, 70, 100, 30),
      mapRange(8, (index) => strokeCurve(RED, 6, `${4 + index * 13},73 ${4 + index * 13},100`, 'marker')),
      [78, 91].map((y) => strokeCurve(RED, 6, `0,${y} 100,${y}`, 'marker')),
      [fillEllipse('#4D9BE0', 50, 81, 41, 10), fillEllipse('#DDF0FF', 50, 80, 36, 7.6)],
      [74, 65.5, 57, 48.5, 40].map((y, index) => [
        fillEllipse('#D98E3F', 50 + (index % 2) * 1.6, y + 1.4, 29, 8),
        fillEllipse('#FFD58F', 50 + (index % 2) * 1.6, y - 0.6, 29, 7.4),
      ]),
      fillEllipse('#EFAE5C', 50, 37.5, 27, 6.4),
      fillCurve(
        '#A8531D',
        '50,32 68,34 73,39 72,52 68,53 67,43 58,44 54,47 49,44 36,43 34,50 30,49 28,37 36,33',
      ),
      fillCurve(YELLOW, '42,30! 52,27.5! 59,31! 59,35! 49,38! 42,34!'),
      fillCurve('#FFF1A8', '42,30! 52,27.5! 59,31! 49,33.6!'),
      drawFace(50, 59, 1.35, 'happy'),
      [
        [22, 82],
        [28, 85],
        [63, 35],
        [36, 36],
      ].map(([x = 0, y = 0]) => [
        fillCircle('#4B4FB5', x, y, 2.8),
        fillCircle('#A9B0FF', x - 0.8, y - 1, 0.7),
      ]),
      [38, 50, 62].map((x) => placeMarks({ x }, strokeCurve(WHITE, 1.8, '0,23 -2,18 2,13 0,7', 'crayon'))),
    ],
    stickers: [placeSticker('strawberry', 78, 80, 15, 20)],
  });
}

export const FOOD_DRAWINGS = {
  tripleScoop: drawIceCream(),
  skatingPizza: drawSkatingPizza(),
  pancakeStack: drawPancakes(),
};
