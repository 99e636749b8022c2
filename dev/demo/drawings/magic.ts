import { createDrawing, type DemoDrawing } from './sketch/createDrawing';
import { drawEye, drawSmile } from './sketch/faceParts';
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
  scatterMarks,
  strokeCurve,
} from './sketch/marks';
import {
  BLUE,
  BLUSH,
  BROWN,
  CREAM,
  GREEN,
  INK,
  MINT,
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
  drawSparkle,
  drawStar,
  drawStarField,
  fillBands,
  fillWaves,
} from './sketch/sceneryParts';

function drawUnicorn(): DemoDrawing {
  return createDrawing({
    caption: 'Stardust just had her hair done',
    tags: ['magic', 'unicorn', 'rainbow'],
    background: { color: '#CDBBFA' },
    marks: [
      strokeCurve(PINK, 7, '-2,52 14,26 44,12 76,14 102,32', 'rainbow'),
      scatterMarks(14, [4, 4, 92, 76], (x, y, index) => drawSparkle(index % 2 ? WHITE : YELLOW, x, y, 2.4)),
      fillCurve(VIOLET, '52,26! 72,30 84,48 83,62 91,76 84,92! 60,80!'),
      fillCurve(WHITE, '46,30 62,32 71,50 74,74 78,98! 42,98! 45,80 44,67! 32,70 20,68 16,59 22,51 33,41'),
      fillCurve('#FFD3E2', '24,49.4! 30,58 30,70.2! 20,68 16,59'),
      [fillCurve(WHITE, '54,33! 57,23 64,18! 66,27 63,38!'), fillCurve(BLUSH, '58,32! 62.6,23! 62.4,33!')],
      fillCurve(YELLOW, '38,36! 30,7! 47,31!'),
      ['37,28 42.6,25.6', '35,21 38.4,19.4'].map((groove) => strokeCurve(ORANGE, 0.9, groove)),
      strokeCurve(PINK, 7, '67,36 74,48 72,60 78,73 73,86', 'brush'),
      strokeCurve(BLUE, 5, '72,35 80,47 79,60 85,73 81,85', 'brush'),
      strokeCurve(YELLOW, 4, '64,42 67,54 65,64 70,76', 'brush'),
      fillCurve(PINK, '57,31! 47,28 38,34 35,44! 44,41 50,36! 51,42! 56,38'),
      [
        drawSmile(44, 47, 4.2),
        strokeCurve(INK, 0.8, '47,50.4 49,52.4'),
        strokeCurve(INK, 0.8, '44.4,51.4 45,54'),
      ],
      [
        fillEllipse(BLUSH, 48, 59, 4.2, 2.8),
        fillCircle('#D9709A', 21.5, 58, 1.1),
        strokeCurve(INK, 0.8, '23,64.4 27.5,65 31,62.6'),
      ],
      drawFlower('#7BDCF0', 60, 35, 4.2),
      [drawCloud('#FFE6F1', 16, 94, 2.1), drawCloud('#FFE6F1', 86, 96, 2), drawCloud('#FFF4F9', 52, 98, 2.1)],
    ],
  });
}

function drawDragon(): DemoDrawing {
  return createDrawing({
    caption: 'Dragons make the best s’mores',
    tags: ['magic', 'dragon'],
    background: { color: '#FFE6D2' },
    marks: [
      fillCurve('#E9C3E6', '-2,80! 16,52! 34,72! 62,56! 80,70! 102,50! 102,90! -2,90!'),
      fillWaves('#B796DE', 84, 2, 80),
      [drawCloud(WHITE, 12, 22, 0.75), drawCloud(WHITE, 76, 13, 1)],
      addOutlines('#1F5148', 0.8, [
        fillCurve(ORANGE, '30,58! 22,38! 5,46! 10,51 9,57! 15,57 18,63! 23,61 28,66!'),
        fillCurve(ORANGE, '8,74! 3,66! 13,66!'),
        fillCurve(GREEN, '30,76! 17,78 10,70! 9,81 18,89 34,88!'),
        fillCurve(GREEN, '33,48! 26,66 27,84 42,91 56,84 57,66 50,48!'),
        fillEllipse('#FFF1A8', 44, 73, 9.5, 14),
        [fillEllipse(GREEN, 31, 89, 7.5, 4), fillEllipse(GREEN, 54, 89, 7.5, 4)],
        [fillCurve(YELLOW, '29,27! 24,13! 37,21!'), fillCurve(YELLOW, '42,20! 44,8! 51,22!')],
        fillCurve(GREEN, '40,19 53,23 58,31 67,34 69,44 60,52 41,54 27,48 24,35 29,24'),
      ]),
      ['38,67 50,67', '36.5,73 51.5,73', '38,79 50,79'].map((scale) => strokeCurve('#E5BC4A', 0.7, scale)),
      [drawEye(37, 34, 5, 0.8), drawEye(49.5, 32, 4.4, 0.8), fillEllipse(BLUSH, 33, 43, 3.4, 2.2)],
      [
        fillCircle('#1F5148', 63, 37.5, 0.9),
        strokeCurve('#1F5148', 0.9, '44,44 53,47 67,44.5'),
        fillCurve(WHITE, '49,46.6! 53,47.4! 50.6,50!'),
      ],
      fillCurve(RED, '69,45! 76,36 84,35 88,29! 89,37! 97,36! 93,43! 97,49! 87,53 77,51'),
      fillCurve(YELLOW, '70,45! 79,40 88,40! 85,44! 90,47! 80,49'),
      strokeCurve(BROWN, 1.1, '54,72 86,55'),
      placeMarks({ x: 85, y: 55.5, rotation: -28 }, [
        strokeCurve('#D9954B', 7.6, '-1,0 2.6,0'),
        strokeCurve(WHITE, 6.4, '-1.4,0.6 1.6,0.6'),
      ]),
      addOutlines('#1F5148', 0.8, fillCurve(GREEN, '53,59 60,62 66,65 64,70 56,67 52,63')),
      [drawFlower(WHITE, 76, 92, 3), drawFlower(PINK, 90, 89, 3.4)],
    ],
  });
}

function drawTower(x: number, top: number, width: number, roofColor: string): Marks {
  return placeMarks({ x, y: top }, [
    fillRectangle('#FFF0F5', -width / 2, 0, width, 78 - top),
    fillRectangle('#F2CFE3', width / 2 - 2.4, 0, 2.4, 78 - top),
    strokeCurve(CREAM, 0.5, '0,-15 0,-22'),
    fillCurve(YELLOW, '0,-22! 6.5,-20! 0,-18!'),
    fillCurve(roofColor, `${-width / 2 - 2},1! -3,-7 0,-16! 3,-7 ${width / 2 + 2},1!`),
    fillCurve('#FFB938', '-2,12! -2,7.5 0,5 2,7.5 2,12!'),
  ]);
}

function drawCastle(): DemoDrawing {
  return createDrawing({
    caption: 'My castle in the clouds. The driveway is a slide',
    tags: ['magic', 'castle'],
    background: { color: '#3A2F8F' },
    marks: [
      fillBands(['#5B45B5', '#8A5CCB', '#CB78CF', '#FF9FC0'], 22, 16),
      drawStarField(52),
      fillCurve('#FFF1A8', '17,7! 9,11 8,20 15,25 23,21! 15,19 13.5,13'),
      [drawTower(36, 38, 10, BLUE), drawTower(64, 38, 10, BLUE), drawTower(50, 27, 14, PINK)],
      fillRectangle('#FBCBE0', 24, 58, 52, 21),
      mapRange(7, (index) => fillRectangle('#FBCBE0', 28.5 + index * 6.5, 54.5, 4, 4)),
      [drawTower(22, 52, 12, PINK), drawTower(78, 52, 12, PINK)],
      fillCurve('#6A4FD8', '43,79! 43,70 50,63 57,70 57,79!'),
      mirrorMarks(drawHeart(PINK, 35.5, 66, 2.6)),
      fillRectangle(WHITE, 0, 86, 100, 14),
      [
        drawCloud('#F3E4FF', 12, 82, 1.8),
        drawCloud('#F3E4FF', 88, 82, 1.8),
        drawCloud(WHITE, 32, 86, 1.6),
        drawCloud(WHITE, 68, 86, 1.6),
      ],
      [PINK, YELLOW, MINT, BLUE].map((color, index) =>
        placeMarks({ x: index * 3.3 }, strokeCurve(color, 3.6, '45,80 43,87 49,94 47,102')),
      ),
      [drawCloud('#E6D4FB', 14, 101, 1.9), drawCloud('#E6D4FB', 85, 101, 2)],
      strokeCurve(YELLOW, 0.8, '72,6 82,10 89,17', 'glow'),
      drawStar(YELLOW, 90, 18, 3.6),
    ],
  });
}

export const MAGIC_DRAWINGS = {
  dreamyUnicorn: drawUnicorn(),
  marshmallowDragon: drawDragon(),
  cloudCastle: drawCastle(),
};
