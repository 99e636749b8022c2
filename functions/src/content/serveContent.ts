import path from 'node:path';

import { CommandError } from '@/domain/errors';

import type { HttpRequest, HttpResponse } from '../core/http';

/** `scripts/buildFunctions.ts` writes this directory beside the bundle. */
const CONTENT_DIRECTORY = path.join(__dirname, 'content');
const FILE_PATH_PATTERN = /^\/((fonts|ollo|pictures)\/)?[\w-]+\.(html|ttf|webp)$/;

const CONTENT_HEADERS = {
  // A page can load its own pictures and font, and can contact nothing.
  'Content-Security-Policy':
    "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src 'self' data: blob:; font-src 'self'; connect-src data: blob:; form-action 'none'",
  'Access-Control-Allow-Origin': '*',
};

/** Serves the WebView pages and their files, with Range and ETag support. */
export async function serveContent(request: HttpRequest, response: HttpResponse): Promise<void> {
  if (!FILE_PATH_PATTERN.test(request.path)) throw new CommandError('notFound');

  response.sendFile(
    request.path,
    { root: CONTENT_DIRECTORY, headers: CONTENT_HEADERS, maxAge: '1h' },
    (error) => {
      if (error && !response.headersSent) response.sendStatus(404);
    },
  );
}
