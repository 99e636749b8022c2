import { createDrawing, type DemoDrawing, placeGif, placeSticker } from './sketch/createDrawing';
import { drawDotEye, drawEye, drawFace, drawSmile } from './sketch/faceParts';
import { mapRange } from './sketch/geometry';
import {
  addOutlines,
  fillCircle,
  fillCurve,
  fillEllipse,
  fillStar,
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
  INK,
  MINT,
  ORANGE,
  PINK,
  RED,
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
  drawStarField,
  fillBands,
  fillWaves,
} from './sketch/sceneryParts';

function drawSleepingFox(): DemoDrawing {
  return createDrawing({
    caption: 'Shhh. Maple is sleeping',
    tags: ['animals', 'fox', 'night'],
    background: { color: '#232A5C' },
    marks: [
      drawStarField(46),
      strokeArc('#FFF1A8', 7, [79, 17], 5, 0, 360, 'glow'),
      [fillCircle('#FFF1A8', 79, 17, 8.4), drawFace(79, 17, 0.5, 'asleep')],
      [8, 27, 50, 72, 93].map((x, index) => drawPine('#27566B', x, 64, 1.4 + (index % 2) * 0.4)),
      fillWaves('#2C7A6B', 65, 2, 80, 45),
      fillEllipse('#226356', 52, 86, 37, 6),
      drawGrass(74, '#5CB891'),
      fillCurve('#F5782E', '30,70 42,52 62,47 80,56 86,72 76,85 45,86'),
      fillCurve('#DE5C1E', '85,66! 85,81 68,91 46,91 26,82! 46,79 66,78 78,73'),
      fillCurve(CREAM, '26,82! 36,79.6 46,79! 43,82! 49,84.5! 44,87! 48,91.3! 36,88.6'),
      placeMarks({ x: 36, y: 63, rotation: -10 }, [
        mirrorMarks(
          [
            fillCurve(ORANGE, '3,-11! 10,-19 17,-23! 18,-13 16,-3!'),
            fillCurve('#5B2E2A', '8.5,-11! 15,-18.5! 14.8,-7.5!'),
          ],
          0,
        ),
        fillCurve(ORANGE, '0,-13 14,-9 22,4! 12,11 0,15 -12,11 -22,4! -14,-9'),
        mirrorMarks(
          [
            fillCurve(CREAM, '22,4! 13,-1 5,3 0,13! 0,15! 12,11.4'),
            drawSmile(10, 2, 3),
            fillEllipse(BLUSH, 14.6, 6.8, 2, 1.2),
          ],
          0,
        ),
        fillEllipse(INK, 0, 12.6, 2.6, 2),
      ]),
      strokeCurve('#FFB27A', 1.2, '60,53 69,55 76,61', 'crayon'),
      ['7,56', '62,40', '90,50', '94,66'].map((firefly) => strokeCurve(YELLOW, 1.8, firefly, 'glow')),
      drawFlower(BLUSH, 92, 92, 3),
    ],
    stickers: [placeSticker('mushroom', 10, 87, 13, -6)],
  });
}

function drawCat(): DemoDrawing {
  return createDrawing({
    caption: 'My cat Waffles in his fancy bow tie',
    tags: ['animals', 'cat'],
    background: { color: '#DAF3E3', pattern: 'dots' },
    marks: [
      addOutlines(INK, 0.9, [
        fillEllipse(BLUSH, 50, 89, 43, 7),
        fillCurve('#FFA94D', '64,86! 82,82 89,68 85,54 79,53 79,59 81,68 77,76 64,78!'),
        fillCurve('#FFA94D', '37,52! 28,70 29,86 47,90 65,86 66,70 57,52!'),
        fillCurve(CREAM, '47,59 56,68 54,82 40,82 38,68'),
        mirrorMarks(
          [
            fillEllipse(CREAM, 39, 87, 6.5, 4.4),
            fillCurve('#FFA94D', '23,32! 21,19 23,9! 33,13 42,21!'),
            fillCurve(BLUSH, '27,26! 26,15! 35,21!'),
          ],
          47,
        ),
        fillCurve('#FFA94D', '47,18 67,24 74,42 66,55 47,60 28,55 20,42 27,24'),
        mirrorMarks(fillCurve(BLUE, '47,62! 37,57! 37,67!'), 47),
        fillCircle(BLUE, 47, 62, 2.4),
      ]),
      [
        '41,21 42,27',
        '47,20 47,29',
        '53,21 52,27',
        '31,70 35,72',
        '63,70 59,72',
        '82,70 86,72',
        '82,62 86,61',
      ].map((stripe) => strokeCurve('#E0701C', 2, stripe)),
      mirrorMarks(
        [
          fillEllipse(BLUSH, 29, 47, 3.8, 2.4),
          strokeCurve(INK, 0.6, '26,44 18,42 11,43'),
          strokeCurve(INK, 0.6, '26,49 19,50 13,53'),
          drawSmile(44, 46, 3.2),
        ],
        47,
      ),
      [drawDotEye(35, 39, 4.2), drawDotEye(59, 39, 4.2)],
      fillCurve(PINK, '44,43 50,43 47,46.8'),
    ],
    stickers: [placeSticker('yarn', 15, 83, 19)],
    gifs: [placeGif('beatingHeart', 84, 19, 20, 12)],
  });
}

function drawPenguin(scarfColor: string): Marks {
  return [
    mirrorMarks([fillEllipse(ORANGE, 7, 25, 5.6, 2.4), fillCurve('#33385E', '13,-7! 23,0 27,10! 15,7!')], 0),
    fillCurve('#33385E', '0,-26 13,-19 18,4 14,20 0,24.5 -14,20 -18,4 -13,-19'),
    fillCurve(WHITE, '0,-15! 6,-19 11,-13 11,-4 13.5,9 9,20 0,22 -9,20 -13.5,9 -11,-4 -11,-13 -6,-19'),
    [drawDotEye(-5.5, -12, 1.8), drawDotEye(5.5, -12, 1.8)],
    mirrorMarks(fillEllipse(BLUSH, 8, -8.4, 2, 1.3), 0),
    fillCurve(ORANGE, '-3,-9.5 3,-9.5 0,-5.6!'),
    strokeCurve(scarfColor, 4.4, '-14,-4 0,-0.5 14,-4'),
    strokeCurve(scarfColor, 4.4, '8,-1 10,5 9,11'),
    fillCurve(scarfColor, '-11,-22! -7,-30 0,-32.5 7,-30 11,-22!'),
    strokeCurve(CREAM, 3, '-11,-22 0,-23.5 11,-22'),
    fillStar(CREAM, [0, -34], [3.6, 2.7], 10),
  ];
}

function drawPenguins(): DemoDrawing {
  return createDrawing({
    caption: 'Pip sees the southern lights for the first time',
    tags: ['animals', 'penguin', 'winter'],
    background: { color: '#24307A' },
    marks: [
      drawStarField(55),
      strokeCurve(MINT, 3, '0,24 18,12 42,19 68,8 100,17', 'glow'),
      strokeCurve('#D58CFF', 2, '0,34 22,24 46,30 72,19 100,28', 'glow'),
      fillCurve('#7FA7E8', '-2,72! 12,48! 24,62! 40,52! 62,66! 84,44! 102,64! 102,80! -2,80!'),
      [
        fillCurve(WHITE, '84,44! 91,52! 86,51! 83,55! 80,51! 76,52!'),
        fillCurve(WHITE, '12,48! 18,55! 13,54! 8,55!'),
      ],
      fillWaves('#EAF5FF', 71, 1.5, 70),
      strokeCurve('#A9D3F5', 0.9, '4,94 20,90 36,95 58,95 76,90 96,94', 'brush'),
      [fillEllipse('#C9E2F8', 36, 88, 19, 3), fillEllipse('#C9E2F8', 74, 87, 12, 2)],
      placeMarks({ x: 36, y: 62, rotation: -4 }, drawPenguin(RED)),
      placeMarks({ x: 74, y: 71, scale: 0.6, rotation: 9 }, drawPenguin(YELLOW)),
      drawHeart(PINK, 60, 46, 3.4),
    ],
  });
}

function drawGiraffe(): DemoDrawing {
  return createDrawing({
    caption: 'She was too tall to fit on the page',
    tags: ['animals', 'giraffe'],
    background: { color: '#7FD6DB' },
    marks: [
      fillBands(['#A5E4DE', '#D2F2DC'], 38, 22),
      fillCircle('#FFA869', 78, 77, 13),
      fillWaves('#B5CF62', 85, 2, 70),
      [drawCloud(WHITE, 84, 30, 0.9), drawCloud(WHITE, 12, 56, 0.8)],
      fillCurve('#FFCB45', '37,44! 55,44! 56,74 62,102! 30,102! 35,74'),
      mapRange(5, (index) => fillStar('#C9772B', [41 + (index % 2) * 10, 66 + index * 7.6], [4.2, 3.6], 4)),
      mirrorMarks(
        [
          strokeCurve('#F0B030', 3, '41,22 39,11'),
          fillCircle(BROWN, 38.6, 9.5, 3.2),
          fillCurve('#FFCB45', '34,29! 24,28 17,19! 28,19 36,24!'),
          fillCurve(BLUSH, '31,26! 25,25 22,21.5! 28,22.5'),
        ],
        46,
      ),
      fillCurve('#FFCB45', '46,17 58,22 61,36 60,48 32,48 31,36 34,22'),
      fillStar('#C9772B', [46, 20], [4.6, 3], 7),
      fillEllipse('#FFE9C4', 46, 48, 17, 11),
      [drawEye(39, 31.5, 4.6, 0.8), drawEye(53, 31.5, 4.6, 0.8)],
      mirrorMarks(fillEllipse(BROWN, 41, 43.5, 1.2, 1.6), 46),
      strokeCurve(FOREST, 0.9, '51,52 62,55 72,53'),
      [drawLeaf(GREEN, 62, 55, 10, 140), drawLeaf(FOREST, 65, 54, 10, 40), drawLeaf(GREEN, 71, 53, 11, 85)],
      drawSmile(46, 46, 8),
      mapRange(5, (index) => [
        drawLeaf(getColor(index, [FOREST, GREEN]), 4, 102, 28, index * 20 - 20),
        drawLeaf(getColor(index, [GREEN, FOREST]), 98, 102, 22, 10 - index * 22),
      ]),
    ],
    gifs: [placeGif('flutteringButterfly', 75, 13, 18, 10)],
  });
}

export const ANIMAL_DRAWINGS = {
  sleepingFox: drawSleepingFox(),
  gingerCat: drawCat(),
  polarPenguins: drawPenguins(),
  tallGiraffe: drawGiraffe(),
};
