export type Point = { x: number; y: number };

/** Lessons are drawn in a box of this size, with the origin at the top left. */
export const DRAWING_SIZE = { width: 600, height: 540 };

const SAMPLES_PER_SEGMENT = 24;
/** The control point distance, as a fraction of the radius, at which a cubic curve matches a quarter circle. */
const QUARTER_CIRCLE_RATIO = 0.5523;

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  const dx = radiusX * QUARTER_CIRCLE_RATIO;
  const dy = radiusY * QUARTER_CIRCLE_RATIO;
  return [
    `M${x},${top}`,
    `C${x - dx},${top} ${left},${y - dy} ${left},${y}`,
    `C${left},${y + dy} ${x - dx},${bottom} ${x},${bottom}`,
    `C${x + dx},${bottom} ${right},${y + dy} ${right},${y}`,
    `C${right},${y - dy} ${x + dx},${top} ${x},${top}`,
  ].join(' ');
}

/** Reflects `path` across the vertical center line of the drawing. */
export function mirrorPath(path: string): string {
  return path.replace(/(-?[\d.]+),/g, (_match, x: string) => `${DRAWING_SIZE.width - Number(x)},`);
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** De Casteljau's algorithm, which handles a line, a quadratic curve and a cubic curve alike. */
function getBezierPoint(start: Point, controlPoints: Point[], ratio: number): Point {
  const [nextStart, ...nextControlPoints] = controlPoints.map((point, index) =>
    interpolatePoint(controlPoints[index - 1] ?? start, point, ratio),
  );
  return nextStart ? getBezierPoint(nextStart, nextControlPoints, ratio) : start;
}

function parsePoints(command: string): Point[] {
  return [...command.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** A path as a polyline. Each point has its `distance` from the start, measured along the path. */
type SampledPath = {
  points: (Point & { distance: number })[];
  start: Point;
  end: Point;
  length: number;
};

/** Samples SVG path data made of one absolute M and then absolute L, Q and C commands with `x,y` pairs. */
export function samplePath(path: string): SampledPath {
  const [[start] = [], ...segments] = path.split(/(?=[MLQC])/).map(parsePoints);
  if (!start || !/^M[LQC\d\s.,-]+$/.test(path)) {
    throw new Error(`path must be one M command followed by L, Q or C commands, received "${path}".`);
  }

  let end = start;
  let length = 0;
  const points = [{ ...start, distance: 0 }];
  for (const controlPoints of segments) {
    const segmentStart = end;
    for (let sample = 1; sample <= SAMPLES_PER_SEGMENT; sample++) {
      const point = getBezierPoint(segmentStart, controlPoints, sample / SAMPLES_PER_SEGMENT);
      length += Math.hypot(point.x - end.x, point.y - end.y);
      points.push({ ...point, distance: length });
      end = point;
    }
  }
  return { points, start, end, length };
}
