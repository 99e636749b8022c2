/** The side of the square view box. Sprites are centered on its origin before they are placed. */
export const VIEW_SIZE = 256;

/** Returns the SVG markup of one frame; `phase` runs from 0 to 1 over a loop. */
export type Animation = (phase: number) => string;

export const COLORS = {
  pink: '#FF5C8A',
  orange: '#FF8C42',
  yellow: '#FFC93C',
  green: '#3FC380',
  blue: '#44B0F7',
  violet: '#8F7BEA',
};

export const HEART_PATH = 'M0 14C-26-4-12-22 0-8C12-22 26-4 0 14Z';
const SPARKLE_PATH = 'M0-16Q2-2 16 0Q2 2 0 16Q-2 2-16 0Q-2-2 0-16Z';

interface Transform {
  x?: number;
  y?: number;
  rotation?: number;
  scale?: number;
  /** Widens and shortens the sprite by this fraction. */
  squash?: number;
}

export function placeSprite(sprite: string, transform: Transform): string {
  const { x = VIEW_SIZE / 2, y = VIEW_SIZE / 2, rotation = 0, scale = 1, squash = 0 } = transform;
  const scales = `${scale * (1 + squash)} ${scale * (1 - squash)}`;
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scales})">${sprite}</g>`;
}

/** Returns a sine wave from -1 to 1 with one period per loop. */
export function getSine(phase: number): number {
  return Math.sin(2 * Math.PI * phase);
}

/** Returns an arc that is 0 at whole values of `phase` and 1 halfway between them. */
export function getBounce(phase: number): number {
  return Math.abs(Math.sin(Math.PI * phase));
}

export function createShape(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function createImage(png: Buffer, width: number, height: number): string {
  const href = `data:image/png;base64,${png.toString('base64')}`;
  return `<image href="${href}" x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"/>`;
}

/** A sprite that grows and shrinks while it moves from (x, y) by (deltaX, deltaY). */
export type Particle = [sprite: string, x: number, y: number, deltaX: number, deltaY: number];

/** Draws the particles with their phases spread evenly over the loop. */
export function drawParticles(particles: Particle[], phase: number): string {
  return particles
    .map(([sprite, x, y, deltaX, deltaY], index) => {
      const progress = (phase + index / particles.length) % 1;
      const position = { x: x + deltaX * progress, y: y + deltaY * progress };
      return placeSprite(sprite, { ...position, scale: getBounce(progress) });
    })
    .join('');
}

export function drawSparkles(phase: number): string {
  return drawParticles(
    [
      [createShape(SPARKLE_PATH, COLORS.yellow), 34, 48, 0, 0],
      [createShape(SPARKLE_PATH, COLORS.pink), 220, 212, 0, 0],
      [createShape(SPARKLE_PATH, COLORS.blue), 216, 40, 0, 0],
    ],
    phase,
  );
}
