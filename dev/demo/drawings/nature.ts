import { createDrawing, type DemoDrawing, placeSticker } from './sketch/createDrawing';
import { drawEye, drawFace, drawOpenMouth } from './sketch/faceParts';
import { mapRange } from './sketch/geometry';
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
  BROWN,
  CREAM,
  FOREST,
  getColor,
  GREEN,
  LIME,
  ORANGE,
  PINK,
  RED,
  VIOLET,
  WHITE,
  YELLOW,
} from './sketch/palette';
import { drawHeart } from './sketch/partyParts';
import {
  drawCloud,
  drawFlower,
  drawGrass,
  drawLeaf,
  drawPine,
  drawSun,
  fillBands,
  fillWaves,
} from './sketch/sceneryParts';

function drawSunflower(x: number, y: number, scale: number, mood: 'happy' | 'asleep' | 'calm'): Marks {
  const petal = '0,-9! -4.4,-17 0,-25! 4.4,-17';
  return [
    strokeCurve(FOREST, 2.6 * scale, `${x},${y} ${x + 2},${(y + 100) / 2} ${x},100`),
    [
      drawLeaf(GREEN, x + 1.6, y + 40 * scale, 19 * scale, 58),
      drawLeaf(GREEN, x + 1.6, y + 46 * scale, 19 * scale, -60),
    ],
    placeMarks({ x, y, scale }, [
      mapRange(12, (index) => placeMarks({ rotation: index * 30 + 15 }, fillCurve('#FFA928', petal))),
      mapRange(12, (index) => placeMarks({ rotation: index * 30, scale: 0.94 }, fillCurve(YELLOW, petal))),
      fillCircle('#D9964F', 0, 0, 12.5),
      strokeArc(BROWN, 2, [0, 0], 12, 0, 360, 'crayon'),
      drawFace(0, -0.6, 0.74, mood),
    ]),
  ];
}

function drawSunflowers(): DemoDrawing {
  return createDrawing({
    caption: 'Our sunflowers are taller than me now',
    tags: ['nature', 'flowers'],
    background: { color: '#E8F6FF' },
    marks: [
      strokeCurve('#9AD6FB', 10, '-6,5 106,1! -6,15! 106,11! -6,26! 106,22! -6,37! 106,33', 'marker'),
      drawCloud(WHITE, 14, 14, 1),
      fillWaves(LIME, 84, 2, 70),
      strokeCurve(
        GREEN,
        2,
        mapRange(27, (index) => `${index * 4 - 2},${index % 2 ? 89 + (index % 3) * 2 : 101}!`).join(' '),
        'crayon',
      ),
      drawSunflower(17, 62, 0.6, 'asleep'),
      drawSunflower(84, 60, 0.62, 'calm'),
      drawSunflower(49, 34, 1.08, 'happy'),
    ],
    stickers: [placeSticker('bee', 86, 20, 16, -10), placeSticker('ladybug', 67, 92, 9, 30)],
  });
}

function drawMushroomHouse(): DemoDrawing {
  return createDrawing({
    caption: 'The snail is coming for tea. He left on Monday',
    tags: ['nature', 'mushroom'],
    background: { color: '#CFEFF2' },
    marks: [
      [20, 5, 82, 96].map((x, index) =>
        drawPine(getColor(index, ['#A9DDB8', '#8FD1A8']), x, 84, 1.7 + (index % 2) * 0.5),
      ),
      fillWaves('#7CCB7A', 78, 2, 80, 50),
      drawGrass(84),
      fillCurve('#F2D9A6', '44,85! 56,85! 60,93 70,101! 44,101! 46,93'),
      fillRectangle('#A5705A', 66, 14, 7, 16),
      strokeCurve(WHITE, 2.6, '70,11 74,7 80,8 86,3', 'brush'),
      fillCurve(CREAM, '35,46! 65,46! 71,72 67,85 50,87 33,85 29,72'),
      fillEllipse('#E5C9A0', 50, 50, 31, 5.6),
      fillCurve(RED, '50,13 72,20 87,42 80,49 50,47 20,49 13,42 28,20'),
      [
        fillEllipse(WHITE, 35, 27, 5.6, 4.4),
        fillEllipse(WHITE, 57, 21, 4.4, 3),
        fillEllipse(WHITE, 72, 35, 5.4, 4.6),
        fillCircle(WHITE, 24, 40, 3.2),
        fillEllipse(WHITE, 50, 37, 5.6, 4.4),
      ],
      fillCurve('#2E9BB0', '43,86! 43,73 50,66 57,73 57,86!'),
      [fillCircle(YELLOW, 54.4, 78, 1), drawHeart(CREAM, 50, 72.6, 2)],
      mirrorMarks([
        fillCircle(BROWN, 38, 63, 4.8),
        fillCircle(YELLOW, 38, 63, 3.7),
        strokeCurve(BROWN, 0.7, '34,63 42,63'),
        strokeCurve(BROWN, 0.7, '38,59 38,67'),
      ]),
      [
        drawFlower(PINK, 27, 84, 3.6),
        drawFlower(WHITE, 74, 85, 3.4),
        drawFlower(VIOLET, 91, 92, 4),
        drawFlower(YELLOW, 85, 80, 2.8),
      ],
    ],
    stickers: [placeSticker('snail', 14, 89, 16)],
  });
}

function drawCampsite(): DemoDrawing {
  return createDrawing({
    caption: 'Camping trip! Who is hiding in the tent?',
    tags: ['nature', 'camping'],
    background: { color: '#FFB9A3' },
    marks: [
      fillBands(['#FFD0A1', '#FFE6B3'], 18, 16),
      drawSun(55, 22, 9),
      fillCurve('#9C8BDB', '44,66! 78,22! 108,66!'),
      fillCurve(WHITE, '78,22! 86.4,34.4! 81,32! 78,37! 74,32! 68.6,34!'),
      fillCurve('#7765C4', '-10,66! 26,14! 66,66!'),
      fillCurve('#6453B0', '26,14! 66,66! 36,66! 30,44! 33,36!'),
      fillCurve(WHITE, '26,14! 38.4,30! 31,27.4! 27,34! 22,27.4! 14.6,30.6!'),
      fillRectangle('#6FCBEA', 0, 62, 100, 20),
      ['48,67 64,67', '58,71 74,71', '10,68 20,68'].map((glint) => strokeCurve(WHITE, 0.9, glint, 'brush')),
      fillWaves('#6DBE6A', 77, 2, 110, 20),
      drawGrass(84),
      [drawPine(FOREST, 92, 83, 1.6), drawPine('#1B6B50', 81, 80, 1.1), drawPine(FOREST, 6, 78, 1.2)],
      fillCurve('#E5662A', '30,64! 47,65! 60,88! 44,91!'),
      fillCurve(ORANGE, '30,64! 45,91! 14,91!'),
      fillCurve('#5B2E2A', '30,71! 33,83 38,91! 22,91! 27,83'),
      [drawEye(28, 85, 1.7, 1), drawEye(32, 85, 1.7, 1)],
      mirrorMarks(strokeCurve(BROWN, 2.2, '64,95 76,92'), 70),
      fillCurve(RED, '70,78! 75,86 74,91 70,92.6 65.6,90.6 65.4,84! 68,85.4'),
      fillCurve(YELLOW, '70.4,84.4! 72.6,89.6 70,92 67.6,89.6'),
    ],
  });
}

function drawFrog(): DemoDrawing {
  return createDrawing({
    caption: 'A frog who does not like getting wet',
    tags: ['nature', 'frog', 'rain'],
    background: { color: '#E3F4FB' },
    marks: [
      scatterMarks(38, [2, 0, 98, 66], (x, y) =>
        strokeCurve(BLUE, 0.9, `${x},${y} ${x - 1.2},${y + 4.5}`, 'crayon'),
      ),
      fillWaves('#62C4E8', 73, 1, 24),
      ['5,82 15,81 22,82', '78,95 86,94 95,95', '8,95 20,96'].map((ripple) =>
        strokeCurve(WHITE, 1, ripple, 'crayon'),
      ),
      fillCurve(FOREST, '50,76 78,79 84,86 72,92! 60,87! 62,94! 34,93 17,86 24,79'),
      mirrorMarks([fillEllipse('#5DB548', 32, 77, 9, 8), fillEllipse('#5DB548', 28, 85, 7, 2.4)]),
      fillEllipse('#7ED157', 50, 71, 17, 15),
      fillEllipse('#EAF9C5', 50, 75, 10, 10),
      strokeCurve(BROWN, 1.4, '58,16 73,68 72,73 68,73'),
      mirrorMarks(fillCircle('#7ED157', 37, 44, 8), 48),
      fillEllipse('#7ED157', 48, 55, 21, 12.5),
      [drawEye(37, 44, 5.4, 0.3), drawEye(59, 44, 5.4, -0.3)],
      mirrorMarks(fillEllipse(BLUSH, 33, 56, 3.4, 2.2), 48),
      drawOpenMouth(48, 54, 0.8),
      [strokeCurve('#5DB548', 3.6, '63,70 68,68 72,64'), strokeCurve('#5DB548', 3.6, '39,72 41,84')],
      placeMarks({ x: 61, y: 27, rotation: -14 }, [
        strokeCurve(BROWN, 1.4, '0,-21 0,-17'),
        fillCurve(RED, '-32,3! -21,-13 0,-19 21,-13 32,3! 22,0 12,3! 0,0 -12,3! -22,0'),
        fillCurve(YELLOW, '0,-19! 9,-10 12,3! 0,0 -12,3! -9,-10'),
        mirrorMarks([fillCircle(WHITE, 18, -8, 2), fillCircle(WHITE, 24, -3.5, 1.3)], 0),
      ]),
      [-6, 10].map((rotation) =>
        placeMarks({ x: 9, y: 78, rotation, scale: 1 - rotation / 70 }, [
          strokeCurve(FOREST, 0.9, '0,0 0,-33'),
          strokeCurve(BROWN, 3, '0,-24 0,-30'),
        ]),
      ),
      drawFlower(PINK, 90, 77, 5.5),
    ],
  });
}

export const NATURE_DRAWINGS = {
  rainyFrog: drawFrog(),
  sunflowerFamily: drawSunflowers(),
  mushroomHouse: drawMushroomHouse(),
  mountainCamp: drawCampsite(),
};
