import { timingSafeEqual } from 'node:crypto';

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { hashSecret } from '../core/hashSecret';

import { videos } from './collections';

const PREVIEW_LIFETIME_MS = minutesToMilliseconds(30);

function signPreview(videoId: string, expiresAt: number): string {
  return `${expiresAt}-${hashSecret('videoPreview', `${videoId}/${expiresAt}`)}`;
}

/** Returns a token that opens one video's files until it expires. It goes in the URL that the player loads. */
export function createPreviewToken(videoId: string, now: number): string {
  return signPreview(videoId, now + PREVIEW_LIFETIME_MS);
}

function isValidPreviewToken(token: unknown, videoId: string, now: number): boolean {
  if (typeof token !== 'string') return false;
  const expiresAt = Number.parseInt(token, 10);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signPreview(videoId, expiresAt));
  return now < expiresAt && actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Whether `fileName` is the file or the poster of a video that is approved or that `previewToken` opens. */
export async function canServeVideoFile(
  fileName: string,
  previewToken: unknown,
  now: number,
): Promise<boolean> {
  const field = fileName.endsWith('.mp4') ? 'fileName' : 'posterFileName';
  const matches = await videos.list(videos.ref.where(field, '==', fileName));
  return matches.some(({ id, approved }) => approved || isValidPreviewToken(previewToken, id, now));
}
