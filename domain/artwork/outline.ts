import { createCirclePath, formatPoint, getDirection, getDistance, splitPolyline } from './geometry';
import type { Point } from './geometry';

interface Disc extends Point {
  radius: number;
}

/** A join whose two edge points are closer than this, in canvas units, needs no arc. */
const MAX_UNJOINED_GAP = 5;
/** The time to fill a path grows with the square of its self-crossings. */
const MAX_SEGMENTS_PER_PATH = 80;

function getEdgePoint({ x, y, radius }: Disc, direction: Point): Point {
  return { x: x + direction.y * radius, y: y - direction.x * radius };
}

/** Returns the path commands that pass `disc` on the left of the direction of travel. */
function createJoin(previous: Disc, disc: Disc, next: Disc): string {
  const incoming = getDirection(previous, disc);
  const outgoing = getDirection(disc, next);
  const entry = getEdgePoint(disc, incoming);
  const exit = getEdgePoint(disc, outgoing);
  if (previous !== next && getDistance(entry, exit) < MAX_UNJOINED_GAP) {
    return `L${formatPoint({ x: (entry.x + exit.x) / 2, y: (entry.y + exit.y) / 2 })}`;
  }
  const isOuterSide = previous === next || incoming.x * outgoing.y - incoming.y * outgoing.x >= 0;
  const radius = disc.radius.toFixed(1);
  // The inner side goes through the center: a shortcut would reverse the winding and leave a hole.
  const connector = isOuterSide ? `A${radius} ${radius} 0 0 1 ` : `L${formatPoint(disc)}L`;
  return `L${formatPoint(entry)}${connector}${formatPoint(exit)}`;
}

function createOutlinePath(discs: Disc[]): string {
  if (discs.length === 1) return discs.map((disc) => createCirclePath(disc, disc.radius)).join('');
  const loop = [...discs, ...discs.slice(1, -1).reverse()];
  const joins = loop.map((disc, index) =>
    createJoin(loop[(index || loop.length) - 1] ?? disc, disc, loop[(index + 1) % loop.length] ?? disc),
  );
  return `M${joins.join('').slice(1)}Z`;
}

/**
 * Returns closed path data, for the nonzero fill rule, around the area that `discs` sweep. Joins and
 * caps are round at any turn, which the zigzag of coloring in needs.
 */
export function createOutlinePaths(discs: Disc[]): string[] {
  return splitPolyline(discs, MAX_SEGMENTS_PER_PATH).map(createOutlinePath);
}
