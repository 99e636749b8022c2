import { mapRange } from './geometry';
import {
  fillCurve,
  fillEllipse,
  fillRectangle,
  fillStar,
  type Marks,
  mirrorMarks,
  placeMarks,
  scatterMarks,
  strokeArc,
  strokeCurve,
} from './marks';
import { CREAM, getColor, INK, ORANGE, WHITE, YELLOW } from './palette';

export function drawHeart(color: string, x: number, y: number, radius: number): Marks {
  return placeMarks(
    { x, y, scale: radius / 10 },
    fillCurve(color, '0,-4! 5,-8 10,-3 7,4 0,10! -7,4 -10,-3 -5,-8'),
  );
}

export function drawNote(color: string, x: number, y: number, rotation: number): Marks {
  return placeMarks({ x, y, rotation }, [
    fillEllipse(color, 0, 0, 2.2, 1.7),
    strokeCurve(color, 1, '1.7,0 1.7,-7.5! 3.4,-5.8 5,-4.6'),
  ]);
}

export function drawPartyHat(color: string, x: number, y: number, scale: number, rotation: number): Marks {
  return placeMarks({ x, y, scale, rotation }, [
    fillCurve(color, '-7,0! 0,-17! 7,0! 0,1.6'),
    strokeCurve(WHITE, 1.1, '-5,-3 0,-3.8 3.9,-6'),
    strokeCurve(WHITE, 1.1, '-2.9,-8.2 0,-8.8 2,-10.3'),
    fillStar(YELLOW, [0, -17.5], [2.8, 1.9], 9),
  ]);
}

export function drawBalloon(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, [
    fillCurve(color, '0,-8 6.5,-2 4.4,5 0.7,8! 1.5,9.8! -1.5,9.8! -0.7,8! -4.4,5 -6.5,-2'),
    strokeArc(WHITE, 1, [0, -1.6], 4.3, 195, 245),
  ]);
}

export function drawCandle(color: string, x: number, y: number): Marks {
  return placeMarks({ x, y }, [
    fillRectangle(color, -0.9, -7, 1.8, 7),
    fillCurve(ORANGE, '0,-12.8! 1.7,-9.2 0,-7.4 -1.7,-9.2'),
    fillEllipse(YELLOW, 0, -9, 0.8, 1.2),
  ]);
}

export function drawGift(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, [
    fillRectangle(color, -6, -9, 12, 9),
    fillRectangle(color, -7, -11.5, 14, 3.2),
    fillRectangle(CREAM, -1.1, -11.5, 2.2, 11.5),
    mirrorMarks(strokeCurve(YELLOW, 1.1, '0,-12 2,-15.4 4.6,-14.6 3.4,-12.4 0,-12'), 0),
  ]);
}

export function drawBunting(): Marks {
  return mapRange(10, (index) =>
    placeMarks({ x: 5 + index * 10, y: 9 - 0.3 * (index - 4.5) ** 2, rotation: (4.5 - index) * 3.4 }, [
      fillCurve(getColor(index), '-4.2,0! 4.2,0! 0,8.5!'),
      strokeCurve(INK, 0.5, '-5.2,0 5.2,0'),
    ]),
  );
}

export function drawConfetti(height: number): Marks {
  return scatterMarks(40, [2, 3, 96, height], (x, y, index) =>
    placeMarks({ x, y, rotation: index * 47 }, strokeCurve(getColor(index), 1, '-1,0 0,-0.4 1,0')),
  );
}
