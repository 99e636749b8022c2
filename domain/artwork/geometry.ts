export interface Point {
  x: number;
  y: number;
}

/** A cubic Bézier segment. */
interface Segment {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}

const CORNER_COSINE = Math.cos((80 * Math.PI) / 180);

export function clampValue(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Converts `[x0, y0, x1, y1, …]` to points, without consecutive duplicates. */
export function toPoints(coordinates: number[]): Point[] {
  const points: Point[] = [];
  for (let index = 0; index + 1 < coordinates.length; index += 2) {
    const point = { x: coordinates[index] ?? 0, y: coordinates[index + 1] ?? 0 };
    const previous = points[points.length - 1];
    if (!previous || getDistance(previous, point) > 0) points.push(point);
  }
  return points;
}

export function getPolylineLength(points: Point[]): number {
  return points.reduce((length, point, index) => length + getDistance(points[index - 1] ?? point, point), 0);
}

/** Splits `points` into runs of at most `segmentCount` segments; each starts where the previous one ends. */
export function splitPolyline<Vertex>(points: Vertex[], segmentCount: number): Vertex[][] {
  const runCount = Math.max(1, Math.ceil((points.length - 1) / segmentCount));
  return Array.from({ length: runCount }, (_, index) =>
    points.slice(index * segmentCount, (index + 1) * segmentCount + 1),
  );
}

export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Returns the control point that leaves `point` toward `target`, continuing the curve from `neighbor`. */
function getControlPoint(neighbor: Point | undefined, point: Point, target: Point): Point {
  const outgoing = getDirection(point, target);
  const incoming = neighbor ? getDirection(neighbor, point) : outgoing;
  const isCorner = incoming.x * outgoing.x + incoming.y * outgoing.y < CORNER_COSINE;
  const tangent = neighbor && !isCorner ? getDirection(neighbor, target) : outgoing;
  const handleLength = getDistance(point, target) / 3;
  return { x: point.x + tangent.x * handleLength, y: point.y + tangent.y * handleLength };
}

/** Interpolates `points`, so that a fast finger, which reports few of them, still draws a curve. */
function getSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => {
    const start = points[index] ?? end;
    return {
      start,
      startControl: getControlPoint(points[index - 1], start, end),
      endControl: getControlPoint(points[index + 2], end, start),
      end,
    };
  });
}

function evaluateSegment({ start, startControl, endControl, end }: Segment, t: number): Point {
  const u = 1 - t;
  const blendAxis = (axis: keyof Point): number =>
    u ** 3 * start[axis] +
    3 * u * u * t * startControl[axis] +
    3 * u * t * t * endControl[axis] +
    t ** 3 * end[axis];
  return { x: blendAxis('x'), y: blendAxis('y') };
}

/** Returns points about `spacing` apart along the curve through `points`, with both of its ends. */
export function sampleCurve(points: Point[], spacing: number): Point[] {
  const samples = points.slice(0, 1);
  let offset = spacing;
  for (const segment of getSegments(points)) {
    const length = getDistance(segment.start, segment.end);
    for (; offset < length; offset += spacing) samples.push(evaluateSegment(segment, offset / length));
    offset -= length;
  }
  return points.length > 1 ? [...samples, ...points.slice(-1)] : samples;
}

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns path data whose line caps draw a dot. Renderers disagree on a subpath of zero length. */
export function createDotPath(center: Point): string {
  return `M${formatPoint(center)}h.1`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns path data for the curve through `points`; a single point gives a dot. */
export function createCurvePath(points: Point[]): string {
  if (points.length === 1) return points.map(createDotPath).join('');
  const curves = getSegments(points).map(
    ({ startControl, endControl, end }) => `C${[startControl, endControl, end].map(formatPoint).join(' ')}`,
  );
  return createPolylinePath(points.slice(0, 1)) + curves.join('');
}
