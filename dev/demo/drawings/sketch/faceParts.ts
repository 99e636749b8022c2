import { fillCircle, fillCurve, fillEllipse, type Marks, mirrorMarks, placeMarks, strokeArc } from './marks';
import { BLUSH, INK, PINK, WHITE } from './palette';

const MOUTH = '#6B1F3E';

export function drawDotEye(x: number, y: number, radius: number): Marks {
  return [
    fillCircle(INK, x, y, radius),
    fillCircle(WHITE, x + radius * 0.3, y - radius * 0.35, radius * 0.36),
  ];
}

/** `gaze` runs from -1 (left) to 1 (right). */
export function drawEye(x: number, y: number, radius: number, gaze = 0): Marks {
  return [
    fillCircle(WHITE, x, y, radius),
    drawDotEye(x + gaze * radius * 0.3, y + radius * 0.08, radius * 0.56),
  ];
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
export function drawFace(
  x: number,
  y: number,
  scale: number,
  mood: 'calm' | 'happy' | 'asleep' = 'calm',
): Marks {
  const eyes = [drawDotEye(-7, 0, 2.3), drawDotEye(7, 0, 2.3)];
  const features = {
    calm: [eyes, drawSmile(0, 2, 3)],
    happy: [eyes, drawOpenMouth(0, 2.4, 0.38)],
    asleep: [drawSmile(-7, -1, 2.8), drawSmile(7, -1, 2.8), drawSmile(0, 3, 1.8)],
  };
  return placeMarks({ x, y, scale }, [
    mirrorMarks(fillEllipse(BLUSH, 10.5, 4.2, 2.7, 1.7), 0),
    features[mood],
  ]);
}
