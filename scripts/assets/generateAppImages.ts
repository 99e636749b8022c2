import sharp, { type Sharp } from 'sharp';

import { OLLO_POSES, type OlloPose, prepareOutputPath, readOlloSvg } from './assetFiles';

const CANVAS_SIZE = 1024;
const POSE_SIZE = 720;
/** Fits Ollo inside the circle of 66/108 of the canvas that no Android launcher mask crops. */
const ADAPTIVE_OLLO_SIZE = 590;
const ICON_BACKGROUND = `
  <radialGradient id="backdrop" cy="0.4" r="0.75">
    <stop stop-color="#FFF8F1"/><stop offset="1" stop-color="#FFD3AD"/>
  </radialGradient>
  <rect width="1024" height="1024" fill="url(#backdrop)"/>
  <path d="M0 740q128-70 256 0t256 0t256 0t256 0V1024H0Z" fill="#A9DDFD"/>
  <path d="M0 860q128 70 256 0t256 0t256 0t256 0V1024H0Z" fill="#62BDF8"/>`;

/** Centers the pose, `olloSize` pixels square, over the `background` SVG markup. */
function renderOllo(pose: OlloPose, olloSize: number, background = ''): Sharp {
  const margin = (CANVAS_SIZE - olloSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${background}
    <svg x="${margin}" y="${margin}" width="${olloSize}" height="${olloSize}">${readOlloSvg(pose)}</svg>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Writes the app icons, the splash image and Ollo's poses to assets/images. */
export async function generateAppImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await renderOllo('wave', 880, ICON_BACKGROUND).removeAlpha().toFile(prepareOutputPath('images/icon.png'));
  await renderOllo('wave', ADAPTIVE_OLLO_SIZE).toFile(prepareOutputPath('images/adaptive-icon.png'));
  await renderOllo('paint', CANVAS_SIZE).toFile(prepareOutputPath('images/splash.png'));
  for (const pose of OLLO_POSES) {
    await renderOllo(pose, CANVAS_SIZE)
      .resize(POSE_SIZE)
      .webp({ quality: 85, effort: 6, smartSubsample: true })
      .toFile(prepareOutputPath(`images/ollo/${pose}.webp`));
  }
}
