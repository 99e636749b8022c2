import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from '@/domain/errors';

import type { HttpRequest, HttpResponse } from '../core/http';
import { canServeVideoFile } from '../videos/videoAccess';

/** `scripts/buildFunctions.ts` writes this directory beside the bundle. */
const CONTENT_DIRECTORY = path.join(__dirname, 'content');
const FILE_PATH_PATTERN = /^\/((fonts|ollo|pictures)\/)?[\w-]+\.(html|ttf|webp)$/;
const VIDEO_PATH_PATTERN = /^\/videos\/[\w-]+\.(mp4|webp)$/;

const CONTENT_HEADERS = {
  // A page can load its own pictures and font, and can contact nothing.
  'Content-Security-Policy':
    "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src 'self' data: blob:; font-src 'self'; connect-src data: blob:; form-action 'none'",
  // On Android, react-native-webview grants a page every permission that the app holds.
  'Permissions-Policy': 'camera=(), microphone=(), geolocation=()',
  'Access-Control-Allow-Origin': '*',
};

const entityTags = new Map<string, string>();

/** Hashes the content, because a deployment gives every file the same modification time. */
async function getEntityTag(filePath: string): Promise<string> {
  const cachedTag = entityTags.get(filePath);
  if (cachedTag) return cachedTag;
  const bytes = await readFile(path.join(CONTENT_DIRECTORY, filePath)).catch(() => {
    throw new CommandError('notFound', `filePath ${filePath} cannot be read.`);
  });
  const entityTag = `"${createHash('sha256').update(bytes).digest('base64url')}"`;
  entityTags.set(filePath, entityTag);
  return entityTag;
}

/** Serves the WebView pages, their files and the approved videos, with Range and ETag support. */
export async function serveContent(request: HttpRequest, response: HttpResponse): Promise<void> {
  const isVideo = VIDEO_PATH_PATTERN.test(request.path);
  const isServed = isVideo
    ? await canServeVideoFile(path.basename(request.path), request.query.previewToken, Date.now())
    : FILE_PATH_PATTERN.test(request.path);
  if (!isServed) throw new CommandError('notFound');

  const options = {
    root: CONTENT_DIRECTORY,
    headers: { ...CONTENT_HEADERS, ETag: await getEntityTag(request.path) },
    lastModified: false,
    // A video is revalidated on every request, so that a withdrawal applies at once.
    maxAge: isVideo ? 0 : '1h',
  };
  response.sendFile(request.path, options, (error?: Error & { status?: number }) => {
    if (error && !response.headersSent) response.sendStatus(error.status ?? 500);
  });
}
