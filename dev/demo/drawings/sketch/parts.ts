import { getPolarPoint, mapRange } from './geometry';
import { fillCircle, fillCurve, fillEllipse, fillRectangle, fillStar, type Marks, mirrorMarks, placeMarks, scatterMarks, strokeArc, strokeCurve } from './marks';
import { BLUSH, CREAM, FOREST, getColor, INK, ORANGE, PINK, WHITE, YELLOW } from './palette';

const MOUTH = '#6B1F3E';

export function drawDotEye(x: number, y: number, radius: number): Marks {
  return [fillCircle(INK, x, y, radius), fillCircle(WHITE, x + radius * 0.3, y - radius * 0.35, radius * 0.36)];
}

/** `gaze` runs from -1 (left) to 1 (right). */
export function drawEye(x: number, y: number, radius: number, gaze = 0): Marks {
  return [fillCircle(WHITE, x, y, radius), drawDotEye(x + gaze * radius * 0.3, y + radius * 0.08, radius * 0.56)];
}

export function drawSmile(x: number, y: number, radius: number): Marks {
  return strokeArc(INK, Math.min(1.2, 0.35 + radius * 0.2), [x, y], radius, 20, 160);
}

export function drawOpenMouth(x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, [
    fillCurve(MOUTH, '-10,0! 0,1 10,0! 7,8 0,11.5 -7,8'),
    fillCurve(PINK, '-5.5,9.3! 0,6.5 5.5,9.3! 0,11.5'),
  ]);
}

export function drawFangs(x: number, y: number, scale: number): Marks {
  const fangs = mirrorMarks(fillCurve(WHITE, '3,0.7! 7.4,0.3! 5.4,4.4'), 0);
  return [drawOpenMouth(x, y, scale), placeMarks({ x, y, scale }, fangs)];
}

/** Draws eyes, cheeks and a mouth, 26 units wide at a `scale` of 1. */
export function drawFace(x: number, y: number, scale: number, mood: 'calm' | 'happy' | 'asleep' | 'singing' = 'calm'): Marks {
  const eyes = [drawDotEye(-7, 0, 2.3), drawDotEye(7, 0, 2.3)];
  const features = {
    calm: [eyes, drawSmile(0, 2, 3)],
    happy: [eyes, drawOpenMouth(0, 2.4, 0.38)],
    asleep: [drawSmile(-7, -1, 2.8), drawSmile(7, -1, 2.8), drawSmile(0, 3, 1.8)],
    singing: [mirrorMarks(strokeArc(INK, 1, [7, 1.5], 2.8, 200, 340), 0), drawOpenMouth(0, 2.6, 0.46)],
  };
  return placeMarks({ x, y, scale }, [mirrorMarks(fillEllipse(BLUSH, 10.5, 4.2, 2.7, 1.7), 0), features[mood]]);
}

export function drawCloud(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, fillCurve(color, '-9,4 -12,0.5 -10,-2.6 -6.5,-3! -4,-7 1,-8 5,-3.8! 9,-3.4 12,0.5 9,4 0,4.3'));
}

export function drawSun(x: number, y: number, radius: number): Marks {
  const ray = strokeCurve(YELLOW, 1.8, '12.5,0 16.5,0');
  return placeMarks({ x, y, scale: radius / 10 }, [
    mapRange(12, (index) => placeMarks({ rotation: index * 30 }, ray)),
    fillCircle(YELLOW, 0, 0, 10),
    drawFace(0, -0.5, 0.6),
  ]);
}

export function drawSparkle(color: string, x: number, y: number, radius: number): Marks {
  return fillStar(color, [x, y], [radius, radius * 0.34], 4);
}

export function drawStar(color: string, x: number, y: number, radius: number): Marks {
  return fillStar(color, [x, y], [radius, radius * 0.52], 5);
}

export function drawStarField(height: number): Marks {
  return scatterMarks(46, [2, 2, 96, height], (x, y, index) =>
    index % 5 === 0 ? drawSparkle(YELLOW, x, y, 1.9) : fillCircle(CREAM, x, y, 0.25 + (index % 3) * 0.12),
  );
}

/** Fills everything below a wavy line at `y`; `offset` shifts the crests to the right. */
export function fillWaves(color: string, y: number, height: number, wavelength: number, offset = 0): Marks {
  const crests = mapRange(Math.ceil(200 / wavelength) + 5, (index) =>
    [offset + ((index - 2) * wavelength) / 2, y + (index % 2 === 0 ? -height : height)].join(),
  );
  return fillCurve(color, `-9,102! ${crests.join(' ')}! 109,102!`);
}

/** Fills gently waving bands of `bandHeight`, from `top` downward. */
export function fillBands(colors: string[], top: number, bandHeight: number): Marks {
  return colors.map((color, index) => fillWaves(color, top + index * bandHeight, 1.2, 56, (index * 17) % 40));
}

export function drawFlower(color: string, x: number, y: number, radius: number): Marks {
  const petals = mapRange(5, (index) => fillCircle(color, ...getPolarPoint(0.6, index * 72 - 90), 0.44));
  return placeMarks({ x, y, scale: radius }, [petals, fillCircle(color === YELLOW ? ORANGE : YELLOW, 0, 0, 0.36)]);
}

export function drawLeaf(color: string, x: number, y: number, length: number, rotation: number): Marks {
  return placeMarks({ x, y, scale: length / 10, rotation }, [
    fillCurve(color, '0,0! -2.7,-4.5 0,-10! 2.7,-4.5'),
    strokeCurve(WHITE, 0.35, '0,-1 0,-7.5', 'marker'),
  ]);
}

export function drawPine(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, fillCurve(color, '0,-22! 5,-14! 3,-14! 7,-7! 5,-7! 9,0! 1,0! 1,3! -1,3! -1,0! -9,0! -5,-7! -7,-7! -3,-14! -5,-14!'));
}

export function drawGrass(top: number, color = FOREST): Marks {
  return scatterMarks(14, [3, top, 94, 98 - top], (x, y) =>
    placeMarks({ x, y }, strokeCurve(color, 0.6, '-1.6,-2 -0.4,0! 0,-2.8! 0.5,0! 1.7,-1.9')),
  );
}

export function drawBubble(x: number, y: number, radius: number): Marks {
  return [strokeArc(WHITE, 0.45, [x, y], radius, 0, 360), fillCircle(WHITE, x - radius * 0.35, y - radius * 0.35, radius * 0.2)];
}

export function drawFish(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, [
    fillCurve(color, '6,0! 0,-4 -5,-0.8! -9,-3.5! -8,0 -9,3.5! -5,0.8! 0,4'),
    strokeCurve(WHITE, 0.9, '-0.5,-3 -1.3,0 -0.5,3'),
    drawDotEye(2.6, -0.6, 0.8),
  ]);
}

export function drawHeart(color: string, x: number, y: number, radius: number): Marks {
  return placeMarks({ x, y, scale: radius / 10 }, fillCurve(color, '0,-4! 5,-8 10,-3 7,4 0,10! -7,4 -10,-3 -5,-8'));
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
