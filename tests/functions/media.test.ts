import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns/subHours';

import { decidePost } from '@/dev/demo/actions';
import { accounts } from '@/functions/src/accounts/collections';
import { purgeUnattachedUploads } from '@/functions/src/media/mediaEndpoints';
import { findRendition, media } from '@/functions/src/media/mediaRecords';

import { FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingDrawing,
  createPublishedDrawing,
} from '../support/fixtures';

import { createUpload, sendRequest } from './mediaHelpers';

let child;
let stranger;

beforeAll(async () => {
  [child, stranger] = await Promise.all([createChild(), createChild()]);
});

describe('serveMedia', () => {
  let pendingId;
  let publishedId;

  beforeAll(async () => {
    [pendingId, publishedId] = await Promise.all([
      createPendingDrawing(child),
      createPublishedDrawing(child),
    ]);
  });

  async function getStatus(account, mediaId) {
    return (await sendRequest(account, 'GET', `serveMedia/${mediaId}`)).status;
  }

  test('serves a pending image to its author', async () => {
    expect(await getStatus(child, pendingId)).toBe(200);
  });

  test('serves a pending image to a moderator', async () => {
    expect(await getStatus(await createModerator(), pendingId)).toBe(200);
  });

  test('hides a pending image from another child', async () => {
    expect(await getStatus(stranger, pendingId)).toBe(404);
  });

  test('hides an unattached upload from another child', async () => {
    expect(await getStatus(stranger, await createUpload(child))).toBe(404);
  });

  test('hides a rejected image from another child', async () => {
    const postId = await createPendingDrawing(child);
    await decidePost(await createModerator(), postId, { outcome: 'rejected', reason: 'unkind' });

    expect(await getStatus(stranger, postId)).toBe(404);
  });

  test('serves a published image to another child', async () => {
    expect(await getStatus(stranger, publishedId)).toBe(200);
  });

  test('hides a Group’s image from a child outside the Group', async () => {
    expect(await getStatus(stranger, await createPublishedDrawing(child, { groupId: randomUUID() }))).toBe(
      404,
    );
  });

  test('hides a published image from a child whom its author blocked', async () => {
    expect(await getStatus(await createChild({ hiddenUserIds: [child.id] }), publishedId)).toBe(404);
  });

  test('refuses a signed-out client', async () => {
    expect(await getStatus(null, publishedId)).toBe(401);
  });

  test('refuses a token from before a ban', async () => {
    const { id } = await createChild();
    const headers = getAuthHeaders(await getIdToken(id));
    await accounts.doc(id).update({ status: 'banned' });

    expect((await fetch(`${FUNCTIONS_URL}/serveMedia/${publishedId}`, { headers })).status).toBe(403);
  });
});

describe('deleteMedia', () => {
  async function deleteUpload(account, mediaId) {
    return (await sendRequest(account, 'DELETE', `deleteMedia/${mediaId}`)).status;
  }

  test('erases the caller’s upload', async () => {
    const mediaId = await createUpload(child);

    await deleteUpload(child, mediaId);

    expect(await media.find(mediaId)).toBeNull();
    expect(await findRendition(mediaId, 'full')).toBeNull();
  });

  test('succeeds for an upload that is already gone', async () => {
    expect(await deleteUpload(child, randomUUID())).toBe(204);
  });

  test('refuses another user’s upload', async () => {
    expect(await deleteUpload(stranger, await createUpload(child))).toBe(403);
  });

  test('refuses an upload that a post uses', async () => {
    expect(await deleteUpload(child, await createPendingDrawing(child))).toBe(403);
  });
});

describe('the purge job', () => {
  test.each([
    [23, true],
    [25, false],
  ])('after %i hours, presence of an unattached upload is %s', async (hourCount, isPresent) => {
    const mediaId = await createUpload(child, {}, subHours(Date.now(), hourCount).getTime());

    await purgeUnattachedUploads(Date.now());

    expect((await findRendition(mediaId, 'feed')) !== null).toBe(isPresent);
  });

  test('keeps an expired upload that a post uses', async () => {
    const postId = await createPendingDrawing(child);
    await media.doc(postId).update({ expiresAt: new Date(0) });

    await purgeUnattachedUploads(Date.now());

    expect(await findRendition(postId, 'feed')).not.toBeNull();
  });
});
