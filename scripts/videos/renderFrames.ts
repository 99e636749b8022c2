import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import type { Lesson } from './lesson';
import { DRAWING_SIZE } from './paths';
import { getFadedColor, renderDrawing } from './renderDrawing';
import { createTitleFrame, type Frame } from './timeline';

export const FRAME_SIZE = 720;

const FONT_PATH = require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf');
const MASCOT_PATH = 'assets/mascot/ollo-cheer.svg';
const MASCOT_SIZE = 200;
const CAPTION_CENTER_Y = 64;
const BADGE_CENTER_X = 64;
const STEP_CAPTION_LEFT = 116;

function createSvgImage(elements: string): Sharp {
  const size = `width="${FRAME_SIZE}" height="${FRAME_SIZE}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements}</svg>`));
}

/** SVG text can use only installed fonts, so sharp sets the text from the font file instead. */
async function renderText(
  text: string,
  color: string,
  getLeft: (width: number) => number,
): Promise<OverlayOptions> {
  const markup = `<span foreground="${color}">${text}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: 'Lexend Bold 38', fontfile: FONT_PATH, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const left = Math.round(getLeft(info.width));
  if (left < 0 || left + info.width > FRAME_SIZE) {
    throw new Error(`text "${text}" is ${info.width} px wide and does not fit in the frame.`);
  }
  return { input: data, left, top: Math.round(CAPTION_CENTER_Y - info.height / 2) };
}

/** Renders everything around the drawing: the violet border, the caption and its step number. */
async function renderBackdrop({ caption, stepNumber }: Frame): Promise<Buffer> {
  const border = '<rect width="100%" height="100%" fill="#5F49C4"/>';
  if (stepNumber === undefined) {
    const title = await renderText(caption, 'white', (width) => (FRAME_SIZE - width) / 2);
    return createSvgImage(border).composite([title]).png().toBuffer();
  }
  const badge = `<circle cx="${BADGE_CENTER_X}" cy="${CAPTION_CENTER_Y}" r="34" fill="#FFD34E"/>`;
  return createSvgImage(border + badge)
    .composite([
      await renderText(String(stepNumber), '#2C2C2C', (width) => BADGE_CENTER_X - width / 2),
      await renderText(caption, 'white', () => STEP_CAPTION_LEFT),
    ])
    .png()
    .toBuffer();
}

function renderPaper(lesson: Lesson, frame: Frame, mascotPng: Buffer): string {
  const paperColor = getFadedColor(lesson, frame, lesson.background);
  const paper = `<rect x="20" y="124" width="680" height="576" rx="36" fill="${paperColor}"/>`;
  if (frame.mascotProgress === undefined) {
    return `${paper}<g transform="translate(60 142)">${renderDrawing(lesson, frame)}</g>`;
  }
  // The drawing shrinks toward the top left to make room for Ollo, who slides in from below.
  const eased = 1 - (1 - frame.mascotProgress) ** 3;
  return `${paper}
    <g transform="translate(${60 - 30 * eased} 142) scale(${1 - 0.14 * eased})">${renderDrawing(lesson, frame)}</g>
    <image x="490" y="${FRAME_SIZE - 228 * eased}" width="${MASCOT_SIZE}" height="${MASCOT_SIZE}"
      href="data:image/png;base64,${mascotPng.toString('base64')}"/>`;
}

/** Yields each of `frames` as raw RGBA pixels. */
export async function* renderFrames(lesson: Lesson, frames: Frame[]): AsyncGenerator<Buffer> {
  const mascotPng = await sharp(MASCOT_PATH).resize(MASCOT_SIZE).png().toBuffer();
  let previous: { frame: Frame; backdrop: Buffer; pixels: Buffer } | undefined;

  for (const frame of frames) {
    if (previous?.frame !== frame) {
      const backdrop: Buffer =
        previous?.frame.caption === frame.caption ? previous.backdrop : await renderBackdrop(frame);
      const pixels = await createSvgImage(renderPaper(lesson, frame, mascotPng))
        .composite([{ input: backdrop, blend: 'dest-over' }])
        .raw()
        .toBuffer();
      previous = { frame, backdrop, pixels };
    }
    yield previous.pixels;
  }
}

/** Returns the finished drawing as WebP. The margin lets a card crop it to 4:3. */
export function renderPoster(lesson: Lesson): Promise<Buffer> {
  const left = (FRAME_SIZE - DRAWING_SIZE.width) / 2;
  const top = (FRAME_SIZE - DRAWING_SIZE.height) / 2;
  return createSvgImage(
    `<rect width="100%" height="100%" fill="${lesson.background}"/>
    <g transform="translate(${left} ${top})">${renderDrawing(lesson, createTitleFrame(lesson))}</g>`,
  )
    .webp({ quality: 85 })
    .toBuffer();
}
