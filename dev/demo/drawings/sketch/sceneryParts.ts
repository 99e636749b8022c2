import { drawDotEye, drawFace } from './faceParts';
import { getPolarPoint, mapRange } from './geometry';
import {
  fillCircle,
  fillCurve,
  fillStar,
  type Marks,
  placeMarks,
  scatterMarks,
  strokeArc,
  strokeCurve,
} from './marks';
import { CREAM, FOREST, ORANGE, WHITE, YELLOW } from './palette';

export function drawCloud(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks(
    { x, y, scale },
    fillCurve(color, '-9,4 -12,0.5 -10,-2.6 -6.5,-3! -4,-7 1,-8 5,-3.8! 9,-3.4 12,0.5 9,4 0,4.3'),
  );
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
  return [
    scatterMarks(38, [2, 2, 96, height], (x, y, index) => fillCircle(CREAM, x, y, 0.2 + (index % 3) * 0.12)),
    scatterMarks(9, [5, 4, 90, height], (x, y, index) => drawSparkle(YELLOW, x, y, 1.4 + (index % 2) * 0.7)),
  ];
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
  return placeMarks({ x, y, scale: radius }, [
    petals,
    fillCircle(color === YELLOW ? ORANGE : YELLOW, 0, 0, 0.36),
  ]);
}

export function drawLeaf(color: string, x: number, y: number, length: number, rotation: number): Marks {
  return placeMarks({ x, y, scale: length / 10, rotation }, [
    fillCurve(color, '0,0! -2.7,-4.5 0,-10! 2.7,-4.5'),
    strokeCurve(WHITE, 0.35, '0,-1 0,-7.5', 'marker'),
  ]);
}

export function drawPine(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks(
    { x, y, scale },
    fillCurve(
      color,
      '0,-22! 5,-14! 3,-14! 7,-7! 5,-7! 9,0! 1,0! 1,3! -1,3! -1,0! -9,0! -5,-7! -7,-7! -3,-14! -5,-14!',
    ),
  );
}

export function drawGrass(top: number, color = FOREST): Marks {
  return scatterMarks(14, [3, top, 94, 98 - top], (x, y) =>
    placeMarks({ x, y }, strokeCurve(color, 0.6, '-1.6,-2 -0.4,0! 0,-2.8! 0.5,0! 1.7,-1.9')),
  );
}

export function drawBubble(x: number, y: number, radius: number): Marks {
  return [
    strokeArc(WHITE, 0.45, [x, y], radius, 0, 360),
    strokeArc(WHITE, 0.45, [x, y], radius * 0.7, 200, 250),
  ];
}

export function drawFish(color: string, x: number, y: number, scale: number): Marks {
  return placeMarks({ x, y, scale }, [
    fillCurve(color, '6,0! 0,-4 -5,-0.8! -9,-3.5! -8,0 -9,3.5! -5,0.8! 0,4'),
    strokeCurve(WHITE, 0.9, '-0.5,-3 -1.3,0 -0.5,3'),
    drawDotEye(2.6, -0.6, 0.8),
  ]);
}
