import { randomUUID } from 'node:crypto';

import { storeUpload } from '@/functions/src/media/storeUpload';

import { FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import { TINY_ARTWORK } from '../support/fixtures';

export function buildUpload(fields = {}) {
  return { postId: randomUUID(), kind: 'art', artwork: TINY_ARTWORK, photoBase64: null, ...fields };
}

export async function sendRequest(account, method, path, body) {
  const headers = {
    ...getAuthHeaders(account && (await getIdToken(account.id))),
    'Content-Type': 'application/json',
  };
  return fetch(`${FUNCTIONS_URL}/${path}`, { method, headers, body: body && JSON.stringify(body) });
}

/** Stores an upload in this process, and returns its id. */
export async function createUpload(account, fields = {}, now = Date.now()) {
  const upload = buildUpload(fields);
  await storeUpload({ account, now }, upload);
  return upload.postId;
}
