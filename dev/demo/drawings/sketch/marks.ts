import { createRandomGenerator } from '@/domain/artwork/random';
import type { ToolId } from '@/domain/artwork/schema';

import {
  getPolarPoint,
  mapRange,
  parseVertices,
  type Point,
  sampleArc,
  samplePolygon,
  sampleSpline,
} from './geometry';

const GOLDEN_RATIO = 1.618;

/** `size` and `points` are in sketch grid units. */
export interface Mark {
  tool: ToolId;
  color: string;
  size: number;
  points: Point[];
}

/** Marks in drawing order, nested freely so that a part can return a list. */
export type Marks = Mark | Marks[];

export function flattenMarks(marks: Marks): Mark[] {
  return Array.isArray(marks) ? marks.flatMap(flattenMarks) : [marks];
}

function fillPoints(color: string, points: Point[]): Mark {
  return { tool: 'fill', color, size: 1, points };
}

export function fillEllipse(color: string, x: number, y: number, radiusX: number, radiusY: number): Mark {
  return fillPoints(color, sampleArc([x, y], [radiusX, radiusY], 0, 360));
}

export function fillCircle(color: string, x: number, y: number, radius: number): Mark {
  return fillEllipse(color, x, y, radius, radius);
}

export function fillRectangle(color: string, x: number, y: number, width: number, height: number): Mark {
  return fillPoints(
    color,
    samplePolygon([
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
    ]),
  );
}

/** `radii` are those of the tips and of the notches between them. */
export function fillStar(color: string, center: Point, radii: [number, number], tipCount: number): Mark {
  const corners = mapRange(tipCount * 2, (index): Point => {
    const [x, y] = getPolarPoint(index % 2 === 0 ? radii[0] : radii[1], (index * 180) / tipCount - 90);
    return [center[0] + x, center[1] + y];
  });
  return fillPoints(color, samplePolygon(corners));
}

/** Fills the closed curve through `vertexList`, such as `'10,20 30,40! 50,20'`; `!` marks a corner. */
export function fillCurve(color: string, vertexList: string): Mark {
  return fillPoints(color, sampleSpline(parseVertices(vertexList), true));
}

/** Draws the open curve through `vertexList`, written as for `fillCurve`. */
export function strokeCurve(color: string, size: number, vertexList: string, tool: ToolId = 'pen'): Mark {
  return { tool, color, size, points: sampleSpline(parseVertices(vertexList), false) };
}

export function strokeArc(
  color: string,
  size: number,
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
  tool: ToolId = 'pen',
): Mark {
  return { tool, color, size, points: sampleArc(center, [radius, radius], startDegrees, endDegrees) };
}

/** Traces the edge of each filled mark with the pen. */
export function addOutlines(color: string, size: number, marks: Marks): Marks {
  return flattenMarks(marks).map((mark) => {
    if (mark.tool !== 'fill') return mark;
    return [mark, { tool: 'pen', color, size, points: [...mark.points, ...mark.points.slice(0, 1)] }];
  });
}

/** Scales and rotates `marks` about the origin, then moves the origin to (`x`, `y`). */
export function placeMarks({ x = 0, y = 0, scale = 1, rotation = 0 }, marks: Marks): Marks {
  const [cosine, sine] = getPolarPoint(scale, rotation);
  return flattenMarks(marks).map((mark) => ({
    ...mark,
    size: mark.size * scale,
    points: mark.points.map(([u, v]): Point => [x + u * cosine - v * sine, y + u * sine + v * cosine]),
  }));
}

/** Returns `marks` together with their reflection in the vertical line at `axisX`. */
export function mirrorMarks(marks: Marks, axisX = 50): Marks {
  return flattenMarks(marks).map((mark) => [
    mark,
    { ...mark, points: mark.points.map(([x, y]): Point => [2 * axisX - x, y]) },
  ]);
}

/** Draws a part `count` times, spread evenly over `bounds` with a repeatable jitter. */
export function scatterMarks(
  count: number,
  bounds: [x: number, y: number, width: number, height: number],
  drawPart: (x: number, y: number, index: number) => Marks,
): Marks {
  const [left, top, width, height] = bounds;
  const getRandom = createRandomGenerator(count * height * width);
  const offset = getRandom();
  return mapRange(count, (index) => {
    const x = left + width * ((offset + index * GOLDEN_RATIO + getRandom() * 0.12) % 1);
    return drawPart(x, top + (height * (index + getRandom())) / count, index);
  });
}
