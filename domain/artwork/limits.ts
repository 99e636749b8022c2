/** The side of the square canvas, in canvas units. The full rendition has one pixel per unit. */
export const ARTWORK_SIZE = 1080;

/** Bounds that keep the server's render time, and the upload size, predictable. */
export const ARTWORK_LIMITS = {
  maxStrokes: 2000,
  maxPointsPerStroke: 2000,
  maxPoints: 60_000,
  /** Canvas units, weighted by tool and width in `usage.ts`. */
  maxPathLength: 1_000_000,
  maxStickers: 30,
  maxGifs: 6,
  strokeSize: { min: 2, max: 160 },
  stickerSize: { min: 48, max: 900 },
  gifSize: { min: 120, max: 540 },
  /** A stroke may leave the canvas by more than its radius, so that it does not run along the edge. */
  coordinate: { min: -120, max: ARTWORK_SIZE + 120 },
} as const;
