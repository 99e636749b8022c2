import { createDrawing, type DemoDrawing, placeGif, placeSticker } from './sketch/createDrawing';
import { drawEye, drawFace, drawSmile } from './sketch/faceParts';
import {
  addOutlines,
  fillCircle,
  fillCurve,
  fillEllipse,
  fillRectangle,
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
  LIME,
  MINT,
  NAVY,
  ORANGE,
  PINK,
  RED,
  WHITE,
  YELLOW,
} from './sketch/palette';
import { drawBubble, drawFish, drawPine, drawSparkle, drawStarField, fillWaves } from './sketch/sceneryParts';

function drawRingedPlanet(): DemoDrawing {
  return createDrawing({
    caption: 'Planet Bubblegum and her two moons',
    tags: ['space', 'planet', 'glow'],
    background: { color: NAVY },
    marks: [
      strokeCurve('#6A4FD8', 18, '0,84 30,70 66,28 100,18', 'spray'),
      drawStarField(96),
      placeMarks({ x: 48, y: 54, rotation: -16 }, [
        strokeCurve(MINT, 2.2, '-20,-6 -36,-2 -41,4 -36,9', 'glow'),
        strokeCurve(MINT, 2.2, '20,-6 36,-2 41,4 36,9', 'glow'),
        fillCircle('#FF7FB0', 0, 0, 26),
        fillCurve('#FFB3CF', '-19,-17.8! 0,-15 19,-17.8! 22.5,-13! 0,-10.5 -22.5,-13!'),
        fillCurve('#E85A97', '-20,16.6! 0,20 20,16.6! 11,23.6 0,26 -11,23.6'),
        drawFace(0, -2, 1.25, 'happy'),
        strokeCurve(MINT, 2.2, '-41,4 -36,9 -20,13 0,14.5 20,13 36,9 41,4', 'glow'),
      ]),
      [fillCircle(YELLOW, 16, 18, 8), drawFace(16, 18, 0.45, 'asleep')],
      [fillCircle(BLUE, 83, 85, 9), drawFace(83, 84.5, 0.5)],
    ],
    gifs: [placeGif('flyingRocket', 82, 17, 27)],
  });
}

function drawAstronautCat(): DemoDrawing {
  return createDrawing({
    caption: 'Captain Biscuit found a space fish',
    tags: ['space', 'cat'],
    background: { color: '#2D2370' },
    marks: [
      drawStarField(80),
      fillCircle('#CFC8EE', 50, 150, 70),
      [
        fillEllipse('#ABA1DC', 28, 92, 7, 2.6),
        fillEllipse('#ABA1DC', 60, 88, 5, 1.8),
        fillEllipse('#ABA1DC', 76, 95, 6, 2.2),
      ],
      strokeCurve(YELLOW, 1, '40,60 24,70 12,64 16,56 20,66 10,80 12,102', 'glow'),
      placeMarks({ x: 48, y: 36, rotation: 12 }, [
        strokeCurve(ORANGE, 4, '10,32 21,33 26,26'),
        mirrorMarks(
          [
            strokeCurve('#E6EAF7', 8, '9,20 18,19 24,12'),
            fillCircle(PINK, 25, 10.5, 4.4),
            strokeCurve('#E6EAF7', 8.5, '6,32 9,40'),
            fillEllipse(PINK, 10, 43, 5.4, 3.4),
          ],
          0,
        ),
        fillEllipse(WHITE, 0, 25, 13.5, 13),
        fillRectangle(INDIGO, -6, 23, 12, 7),
        [-3.4, 0, 3.4].map((x, index) => fillCircle(getColor(index, [RED, YELLOW, MINT]), x, 26.5, 1.1)),
        [fillCircle(WHITE, 0, -2, 22), fillCircle('#A6DEFF', 0, -2, 19)],
        mirrorMarks(
          [fillCurve(ORANGE, '3,-8! 12,-15! 13,-2!'), fillCurve(BLUSH, '7,-7.5! 10.8,-11.4! 11.2,-5!')],
          0,
        ),
        fillEllipse(ORANGE, 0, 2.5, 14.5, 11.5),
        fillEllipse(CREAM, 0, 7.5, 6, 4.6),
        drawFace(0, 2.5, 0.95, 'happy'),
        fillEllipse(PINK, 0, 3.4, 1.3, 0.9),
        ['-3,-8 -2.6,-5', '0,-8.4 0,-4', '3,-8 2.6,-5'].map((stripe) => strokeCurve('#D9640F', 1.1, stripe)),
        strokeArc(WHITE, 1.3, [0, -2], 16.5, 175, 210),
      ]),
      [drawFish(MINT, 86.4, 64, 0.8), drawBubble(85, 64, 9)],
    ],
    stickers: [placeSticker('earth', 86, 14, 19)],
  });
}

function drawSaucer(): DemoDrawing {
  return createDrawing({
    caption: 'He only wants some milk for his cereal',
    tags: ['space', 'alien', 'funny'],
    background: { color: '#1B2A55' },
    marks: [
      drawStarField(70),
      fillWaves('#2F6F73', 80, 3, 70),
      fillWaves('#3E9470', 89, 2, 90, 50),
      [drawPine('#1D4C5C', 9, 84, 1), drawPine('#1D4C5C', 90, 86, 1.2)],
      fillCurve('#C9F7A8', '41,38! 59,38! 77,92! 50,96 23,92!'),
      mirrorMarks(strokeCurve(LIME, 0.9, '41,40 23,92', 'glow')),
      [fillCircle('#BDEBFF', 50, 24, 16), strokeArc(WHITE, 1.1, [50, 24], 13.6, 190, 225)],
      mirrorMarks([strokeCurve(GREEN, 0.9, '47,19 45,13.5'), fillCircle(PINK, 45, 13, 1.5)]),
      [
        fillEllipse(GREEN, 50, 25, 9.5, 8),
        drawEye(46, 22.5, 2.8),
        drawEye(54, 22.5, 2.8),
        drawSmile(50, 25.4, 2.6),
      ],
      fillEllipse('#5F49C4', 50, 40, 15, 4.5),
      fillCurve('#B79CFF', '18,36 33,29.5 50,30.5 67,29.5 82,36 68,41 50,42 32,41'),
      [27, 38, 50, 62, 73].map((x, index) => fillCircle(getColor(index, [YELLOW, PINK]), x, 36, 2.1)),
      placeMarks(
        { x: 51, y: 68, rotation: -16 },
        addOutlines(INK, 0.6, [
          [-4, 0.5, 7, 11].map((x) => fillRectangle(WHITE, x - 1.4, 4, 2.8, 8)),
          fillEllipse(WHITE, 3, 0, 11.5, 8),
          [fillEllipse(INK, 5, -4, 3.4, 2.4), fillEllipse(INK, 9.6, 1.6, 2, 2)],
          mirrorMarks(
            [fillCurve(YELLOW, '-13,-10! -13.5,-15! -10,-11!'), fillEllipse(WHITE, -16, -8, 2.8, 1.6)],
            -9,
          ),
          fillEllipse(WHITE, -9, -5, 6, 6.6),
          fillEllipse(BLUSH, -9, -0.6, 5.6, 3.4),
          mirrorMarks([fillCircle(INK, -11.4, -6.4, 0.7), fillCircle(INK, -11, -0.8, 0.3)], -9),
        ]),
      ),
      [drawSparkle(WHITE, 56, 50, 2.4), drawSparkle(WHITE, 35, 84, 2.6), drawSparkle(WHITE, 65, 86, 2)],
    ],
  });
}

export const SPACE_DRAWINGS = {
  ringedPlanet: drawRingedPlanet(),
  astronautCat: drawAstronautCat(),
  flyingSaucer: drawSaucer(),
};
