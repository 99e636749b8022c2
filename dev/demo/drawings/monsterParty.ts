import { createDrawing, type DemoDrawing, placeGif, placeSticker } from './sketch/createDrawing';
import { drawDotEye, drawEye, drawFangs, drawOpenMouth } from './sketch/faceParts';
import { mapRange, type Point } from './sketch/geometry';
import {
  addOutlines,
  fillCircle,
  fillCurve,
  fillEllipse,
  fillRectangle,
  fillStar,
  mirrorMarks,
  placeMarks,
  scatterMarks,
  strokeCurve,
} from './sketch/marks';
import {
  BLUE,
  BLUSH,
  CREAM,
  FOREST,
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
  VIOLET,
  WHITE,
  YELLOW,
} from './sketch/palette';
import {
  drawBalloon,
  drawBunting,
  drawCandle,
  drawConfetti,
  drawGift,
  drawHeart,
  drawNote,
  drawPartyHat,
} from './sketch/partyParts';
import { drawCloud, drawStarField, fillBands, fillWaves } from './sketch/sceneryParts';

function drawFluffyMonster(): DemoDrawing {
  return createDrawing({
    caption: 'Gary turns 300 today but only 3 candles fit',
    tags: ['magic', 'monster', 'birthday'],
    background: { color: '#FFF1C2' },
    marks: [
      fillRectangle('#FFD98A', 0, 80, 100, 20),
      drawConfetti(74),
      drawBunting(),
      strokeCurve(GREEN, 6, '18,60 10,54 7,45'),
      strokeCurve(GREEN, 6, '58,60 66,54 69,45'),
      mirrorMarks(
        [
          strokeCurve(FOREST, 7, '29,76 28,88'),
          fillEllipse(FOREST, 26, 89.5, 7, 3.6),
          fillCurve(ORANGE, '21,42! 16,33 19,25! 23,32 30,36!'),
        ],
        38,
      ),
      fillStar(GREEN, [38, 58], [26.5, 23.5], 30),
      fillEllipse(LIME, 38, 74, 12, 6.5),
      drawPartyHat(PINK, 39, 35.5, 0.95, 6),
      drawEye(38, 49, 9, 0.8),
      mirrorMarks(fillEllipse(BLUSH, 23, 58, 3.4, 2.2), 38),
      drawFangs(38, 60.5, 1.1),
      fillRectangle(VIOLET, 66, 79, 28, 12),
      fillRectangle(PINK, 70, 69, 20, 10),
      fillCurve(WHITE, '69.5,68! 90.5,68! 90,73 86.5,72 83.5,75 80,72 76.5,74 73.5,72 70,74'),
      fillCurve(WHITE, '65.5,78.5! 94.5,78.5! 94,83 90,82 86,85 81,82 76,85 71,82 66,84'),
      strokeCurve(BLUE, 2.2, '63,91.5 97,91.5'),
      [74.5, 80, 85.5].map((x, index) => drawCandle(getColor(index + 2), x, 68)),
    ],
    gifs: [placeGif('yay', 82, 33, 32, 6)],
  });
}

function drawDiscoMonsters(): DemoDrawing {
  return createDrawing({
    caption: 'Monster birthday disco! Nobody goes to bed',
    tags: ['music', 'monster', 'birthday'],
    background: { color: NAVY },
    marks: [
      fillCurve('#3B2C85', '50,16! -2,70! -2,90! 20,90!'),
      fillCurve('#3B2C85', '50,16! 102,70! 102,90! 80,90!'),
      fillCurve('#33287A', '50,16! 36,90! 64,90!'),
      drawStarField(60),
      mapRange(16, (index) =>
        fillRectangle(
          getColor(index + Math.floor(index / 8), ['#FF6B9D', '#6A4FD8', '#44B0F7', '#4A37A3']),
          (index % 8) * 12.5,
          84 + Math.floor(index / 8) * 8,
          12.5,
          8,
        ),
      ),
      strokeCurve(MINT, 1, '4,22 10,13 15,21 21,11 27,18', 'glow'),
      strokeCurve(PINK, 1, '73,18 79,11 85,21 90,13 96,22', 'glow'),
      strokeCurve(WHITE, 0.6, '50,0 50,8'),
      strokeCurve(PINK, 3.4, '12,66 6,62 4,55'),
      strokeCurve(PINK, 3.4, '28,68 33,65 35,60'),
      strokeCurve(PINK, 4, '15,78 13,88! 9,88'),
      strokeCurve(PINK, 4, '25,78 26,88! 30,88'),
      mirrorMarks([strokeCurve(PINK, 2, '17,58 14,45'), drawEye(14, 43, 4.4, -0.4)], 20),
      fillCurve(PINK, '20,53 30,62 31,76 20,82 9,76 10,62'),
      drawFangs(20, 64, 0.68),
      strokeCurve(MINT, 4, '61,56 69,48 70,38'),
      strokeCurve(MINT, 4, '41,55 36,47 37,38'),
      strokeCurve(MINT, 5, '45,78 43,91! 39,91'),
      strokeCurve(MINT, 5, '56,78 62,84 60,91! 64,91'),
      fillCurve(MINT, '51,40 62,47 64,70 58,81 43,81 37,70 40,47'),
      scatterMarks(7, [41, 70, 19, 9], (x, y) => fillCircle('#35C9A8', x, y, 1.3)),
      drawPartyHat(VIOLET, 50, 42, 0.7, -8),
      [drawEye(44, 53, 3.6), drawEye(51, 49.5, 3.9), drawEye(58, 53, 3.6)],
      drawOpenMouth(51, 59.5, 0.7),
      mirrorMarks(
        [strokeCurve(ORANGE, 3, '79,80 78,89! 75,89'), fillCurve(CREAM, '74,64! 73,55! 80,60!')],
        83,
      ),
      fillStar(ORANGE, [83, 71], [14, 11], 16),
      drawEye(83, 68, 5, -0.8),
      drawFangs(83, 74.5, 0.48),
      [drawNote(YELLOW, 84, 44, 12), drawNote(BLUE, 25, 33, -14)],
    ],
    stickers: [placeSticker('discoBall', 50, 15, 21)],
  });
}

function drawCakeMonster(): DemoDrawing {
  return createDrawing({
    caption: 'Munch is not going to share his birthday cake',
    tags: ['food', 'monster', 'birthday'],
    background: { color: '#FFDFE9' },
    marks: [
      drawConfetti(70),
      addOutlines(INK, 0.8, [
        fillRectangle('#8FDCCB', -2, 78, 104, 24),
        mirrorMarks(fillCurve(YELLOW, '28,28! 19,20 20,8! 26,17 37,20!')),
        fillCurve(VIOLET, '50,16 73,24 82,48 84,78! 16,78! 18,48 27,24'),
        fillCurve('#6B1F3E', '27,45! 50,47 73,45! 68,64 50,73 32,64'),
        fillCurve(PINK, '37,68.5! 44,61 50,62! 56,61 63,68.5! 50,73'),
        mapRange(5, (index) =>
          placeMarks(
            { x: 35 + index * 7.5, y: 47 - 0.3 * (index - 2) ** 2 },
            fillCurve(WHITE, '-3.2,0! 3.2,0! 0,5.4'),
          ),
        ),
        fillCircle(WHITE, 39, 33, 8),
        fillCircle(WHITE, 60, 34, 6.2),
        fillEllipse(WHITE, 50, 91, 25, 4.6),
        fillCurve('#FFCF8F', '33,76! 67,76! 67,89! 50,91.5 33,89!'),
        fillCurve(BLUSH, '32,76 50,73 68,76 66,82 61,80.5 57,85 51,81 45,84 40,80.5 34,83'),
        mirrorMarks(fillCurve(VIOLET, '10,78 16,71 24,73 28,80 25,84 22,82! 19,85.5 16,82.5! 12,84')),
      ]),
      [drawDotEye(40.5, 35.5, 4), drawDotEye(59, 36, 3.1)],
      mirrorMarks([
        fillCircle('#C3A4FA', 23, 56, 2.2),
        fillCircle('#C3A4FA', 25, 63, 1.5),
        fillCircle('#C3A4FA', 21, 66, 1),
      ]),
      [42, 50, 58].map((x, index) => drawCandle(getColor(index + 1), x, 77)),
      addOutlines(INK, 0.8, drawPartyHat(BLUE, 51, 18, 0.8, 5)),
      [drawHeart(RED, 90, 32, 4), drawHeart(PINK, 9, 40, 3.4)],
    ],
  });
}

function drawBalloonMonster(): DemoDrawing {
  const balloons: Point[] = [
    [45, 14],
    [60, 11],
    [75, 16],
    [38, 27],
    [69, 29],
    [53, 25],
  ];
  return createDrawing({
    caption: 'Fuzzy got too many birthday balloons. Bye Fuzzy!',
    tags: ['magic', 'monster', 'birthday'],
    background: { color: '#BFE4FF' },
    marks: [
      fillBands(['#D2ECFF', '#E6F5FF'], 48, 22),
      [drawCloud(WHITE, 15, 18, 1), drawCloud(WHITE, 87, 52, 0.9), drawCloud(WHITE, 12, 60, 0.7)],
      fillWaves(LIME, 90, 2.5, 70, 10),
      balloons.map(([x, y]) => strokeCurve('#7A7196', 0.4, `${x},${y + 10} 57,50`)),
      balloons.map(([x, y], index) => drawBalloon(getColor(index), x, y, 1.15)),
      strokeCurve(INDIGO, 4, '52,63 56,57 57,50'),
      strokeCurve(INDIGO, 4, '33,69 27,72 23,70'),
      strokeCurve(INDIGO, 4.4, '39,78 35,86! 32,85'),
      strokeCurve(INDIGO, 4.4, '48,79 50,86! 53,86'),
      fillStar(INDIGO, [43, 67], [16, 13.8], 22),
      drawPartyHat(ORANGE, 38, 55.5, 0.7, -22),
      [drawEye(37.5, 65, 4.4, 0.5), drawEye(47.5, 63, 4.4, 0.5)],
      drawFangs(44, 70.5, 0.58),
      [drawGift(PINK, 75, 95, 1), drawGift(VIOLET, 89, 96, 0.75), drawGift(ORANGE, 13, 96, 0.7)],
    ],
    stickers: [placeSticker('cupcake', 21, 65, 13, -12)],
  });
}

export const MONSTER_PARTY_DRAWINGS = {
  fluffyMonster: drawFluffyMonster(),
  discoMonsters: drawDiscoMonsters(),
  cakeMonster: drawCakeMonster(),
  balloonMonster: drawBalloonMonster(),
};
