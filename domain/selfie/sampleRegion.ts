import { applyPose, type Pose } from './geometry';

/** A square image with four bytes (RGBA) per pixel. */
export interface Frame {
  pixels: Uint8Array | Uint8ClampedArray;
  size: number;
}

/**
 * Returns a square of `frame` as `outputSize` × `outputSize` RGB values, interpolated bilinearly and
 * black outside the frame. `region` gives the square's center, side and rotation in frame pixels.
 * The phone and the server both resample here, so that the models get the same input on each.
 */
export function sampleRegion(frame: Frame, region: Pose, outputSize: number): Float32Array {
  const { pixels, size } = frame;
  const { floor } = Math;
  const output = new Float32Array(outputSize * outputSize * 3);
  const origin = applyPose(region, { x: 0.5 / outputSize - 0.5, y: 0.5 / outputSize - 0.5 });
  const step = applyPose({ ...region, x: 0, y: 0 }, { x: 1 / outputSize, y: 0 });

  for (let row = 0; row < outputSize; row++) {
    for (let column = 0; column < outputSize; column++) {
      const x = origin.x + column * step.x - row * step.y - 0.5;
      const y = origin.y + column * step.y + row * step.x - 0.5;
      if (x < 0 || y < 0 || x > size - 1 || y > size - 1) continue;

      const left = floor(x);
      const top = floor(y);
      for (let channel = 0; channel < 3; channel++) {
        const upperIndex = (top * size + left) * 4 + channel;
        const lowerIndex = upperIndex + size * 4;
        const upper = interpolate(pixels[upperIndex], pixels[upperIndex + 4], x - left);
        const lower = interpolate(pixels[lowerIndex], pixels[lowerIndex + 4], x - left);
        output[(row * outputSize + column) * 3 + channel] = interpolate(upper, lower, y - top);
      }
    }
  }
  return output;
}

function interpolate(start: number | undefined, end: number | undefined, fraction: number): number {
  return (start ?? 0) * (1 - fraction) + (end ?? 0) * fraction;
}
