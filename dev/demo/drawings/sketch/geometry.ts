/** A position on the sketch grid, which is 100 units square with its origin at the top left. */
export type Point = [x: number, y: number];

const SAMPLE_SPACING = 0.7;

/** Maps the indexes from 0 to `count` - 1. */
export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Returns the point at `radius` from the origin; `degrees` run clockwise from the right. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function sampleArc(center: Point, radii: Point, startDegrees: number, endDegrees: number): Point[] {
  const length = (Math.max(...radii) * Math.abs(endDegrees - startDegrees) * Math.PI) / 180;
  const stepCount = Math.max(12, Math.ceil(length / SAMPLE_SPACING));
  return mapRange(stepCount + 1, (index) => {
    const [x, y] = getPolarPoint(1, startDegrees + ((endDegrees - startDegrees) * index) / stepCount);
    return [center[0] + x * radii[0], center[1] + y * radii[1]];
  });
}

interface Vertex {
  x: number;
  y: number;
  isCorner: boolean;
}

/** Parses a list such as `'10,20 30,40! 50,20'`, in which `!` marks a corner. */
export function parseVertices(vertexList: string): Vertex[] {
  return vertexList.split(' ').map((token) => {
    const match = /^(-?[\d.]+),(-?[\d.]+)(!?)$/.exec(token);
    if (!match) throw new Error(`Invalid vertex "${token}" in vertexList "${vertexList}".`);
    return { x: Number(match[1]), y: Number(match[2]), isCorner: match[3] === '!' };
  });
}

function getDistance(start: Vertex, end: Vertex): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the tangent from `start` to `end`, scaled to `length`. */
function getTangent(start: Vertex, end: Vertex, length: number): Point {
  const scale = length / (getDistance(start, end) || 1);
  return [(end.x - start.x) * scale, (end.y - start.y) * scale];
}

/** Evaluates a cubic Hermite spline on one axis. */
function interpolate(start: number, end: number, startSlope: number, endSlope: number, t: number): number {
  return start + (end - start) * t * t * (3 - 2 * t) + t * (1 - t) * (startSlope * (1 - t) - endSlope * t);
}

/** Samples a spline through `vertices` as densely as a finger's touch events would. */
export function sampleSpline(vertices: Vertex[], isClosed: boolean): Point[] {
  const getVertex = (index: number): Vertex | undefined =>
    vertices[isClosed ? (index + vertices.length) % vertices.length : index];
  return vertices.flatMap((start, index): Point[] => {
    const end = getVertex(index + 1);
    if (!end) return [[start.x, start.y]];
    const length = getDistance(start, end);
    const previous = start.isCorner ? start : (getVertex(index - 1) ?? start);
    const next = end.isCorner ? end : (getVertex(index + 2) ?? end);
    const startTangent = getTangent(previous, end, length);
    const endTangent = getTangent(start, next, length);
    const stepCount = Math.max(3, Math.ceil(length / SAMPLE_SPACING));
    return mapRange(stepCount, (step) => [
      interpolate(start.x, end.x, startTangent[0], endTangent[0], step / stepCount),
      interpolate(start.y, end.y, startTangent[1], endTangent[1], step / stepCount),
    ]);
  });
}

export function samplePolygon(corners: Point[]): Point[] {
  return sampleSpline(
    corners.map(([x, y]) => ({ x, y, isCorner: true })),
    true,
  );
}
