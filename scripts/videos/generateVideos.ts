// Renders every lesson to content/videos/ and lists them in content/videos.json. Needs ffmpeg with libx264.
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import { format, resolveConfig } from 'prettier';

import type { VideoDefinition } from '@/domain/videos/schema';

import type { Lesson } from './lesson';
import { LESSONS } from './lessons';
import { FRAME_SIZE, renderFrames, renderPoster } from './renderFrames';
import { createTimeline, FRAMES_PER_SECOND } from './timeline';

const OUTPUT_DIRECTORY = 'content/videos';
const LIST_PATH = 'content/videos.json';

const FFMPEG_ARGUMENTS = [
  '-y -loglevel error',
  `-f rawvideo -pixel_format rgba -video_size ${FRAME_SIZE}x${FRAME_SIZE} -framerate ${FRAMES_PER_SECOND} -i -`,
  // Players guess the color matrix of an untagged video, which shifts the colors.
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc bt709',
  '-c:v libx264 -preset slow -tune animation -crf 26 -level 3.1 -pix_fmt yuv420p -movflags +faststart',
].flatMap((options) => options.split(' '));

async function encodeVideo(frames: AsyncIterable<Buffer>, outputPath: string): Promise<void> {
  const encoding = promisify(execFile)('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath]);
  const { stdin } = encoding.child;
  if (!stdin) throw new Error(`ffmpeg has no stdin for outputPath "${outputPath}".`);
  await Promise.all([encoding, pipeline(frames, stdin)]);
}

async function generateVideo(lesson: Lesson): Promise<VideoDefinition & { id: string }> {
  const { id, title, topicId, tags } = lesson;
  const fileName = `${id}.mp4`;
  const posterFileName = `${id}.webp`;
  const frames = createTimeline(lesson);

  await writeFile(path.join(OUTPUT_DIRECTORY, posterFileName), await renderPoster(lesson));
  await encodeVideo(renderFrames(lesson, frames), path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName}`);

  const durationSec = Math.round(frames.length / FRAMES_PER_SECOND);
  return { id, title, topicId, tags, durationSec, fileName, posterFileName };
}

async function generateVideos(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const videos = await Promise.all(LESSONS.map(generateVideo));
  const prettierOptions = { ...(await resolveConfig(LIST_PATH)), filepath: LIST_PATH };
  await writeFile(LIST_PATH, await format(JSON.stringify(videos), prettierOptions));
}

generateVideos().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
