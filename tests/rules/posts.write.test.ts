import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';

import { POST_LIMITS, TEXT_POST_GRADIENTS } from '@/domain/posts/schema';

import { buildPost, seedPost } from './documents';
import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  seedDocument,
} from './harness';

const { maxCaptionLength, maxTags, maxTagLength } = POST_LIMITS;

function createPost(user, fields = {}, postId = randomUUID()) {
  return createThrottled(user, 'posts', postId, buildPost(user.id, fields));
}

describe('a text post', () => {
  test.each(['a child', 'a creator'])('is created by %s', async (callerName) => {
    await assertSucceeds(createPost(await createCaller(callerName)));
  });

  test.each(listCallersExcept('a child', 'a creator'))('is denied to %s', async (callerName) => {
    await expectDenied(createPost(await createCaller(callerName)));
  });

  test('is denied while posting is off', async () => {
    await expectDenied(createPost(await createUser({ toggles: { posting: false } })));
  });

  test.each([
    ['the longest caption', { caption: 'a'.repeat(maxCaptionLength) }],
    ['the most tags of the greatest length', { tags: Array(maxTags).fill('a'.repeat(maxTagLength)) }],
    ...TEXT_POST_GRADIENTS.map((gradient) => [
      `the ${gradient} gradient`,
      { textStyle: { gradient, pictureId: 'koala' } },
    ]),
  ])('is allowed with %s', async (_description, fields) => {
    await assertSucceeds(createPost(await createUser(), fields));
  });

  test.each([
    ['the published state', { state: 'published' }],
    ['isScreened set', { isScreened: true }],
    ['another author', { authorId: 'other' }],
    ['a like count', { likeCount: 99 }],
    ['a media URL', { mediaUrl: 'serveMedia/other' }],
    ['mentions', { mentions: ['other'] }],
    ['a client time', { createdAt: new Date(0) }],
    ['a kind that only the server writes', { kind: 'quiz_share' }],
    ['a blank caption', { caption: ' \n ' }],
    ['a caption over the limit', { caption: 'a'.repeat(maxCaptionLength + 1) }],
    ['a numeric caption', { caption: 7 }],
    ['too many tags', { tags: Array(maxTags + 1).fill('art') }],
    ['a tag over the limit', { tags: ['a'.repeat(maxTagLength + 1)] }],
    ['a tag with a space', { tags: ['two words'] }],
    ['an upper-case tag', { tags: ['Art'] }],
    ['an empty tag', { tags: [''] }],
    ['a numeric tag', { tags: [7] }],
    ['tags that are not a list', { tags: 'art' }],
    ['no style', { textStyle: null }],
    ['an unknown gradient', { textStyle: { gradient: 'black', pictureId: 'koala' } }],
    ['a sentence as its picture', { textStyle: { gradient: 'blue', pictureId: 'call me' } }],
    ['an extra style key', { textStyle: { gradient: 'blue', pictureId: 'koala', note: 'Hello' } }],
  ])('is denied with %s', async (_description, fields) => {
    await expectDenied(createPost(await createUser(), fields));
  });

  test.each(Object.keys(buildPost('author')))('is denied without %s', async (key) => {
    const child = await createUser();
    const post = buildPost(child.id);
    delete post[key];

    await expectDenied(createThrottled(child, 'posts', randomUUID(), post));
  });

  test('is denied with an id that is not a UUID', async () => {
    await expectDenied(createPost(await createUser(), {}, 'chosen-id'));
  });

  test('is allowed in the author’s Group', async () => {
    const child = await createUser();
    await seedDocument(`groupMembers/club_${child.id}`, {});

    await assertSucceeds(createPost(child, { groupId: 'club' }));
  });

  test('is denied in a Group that the author has not joined', async () => {
    await expectDenied(createPost(await createUser(), { groupId: 'club' }));
  });
});

describe('an image post', () => {
  async function createImagePost(user, kind, uploadFields = {}, postFields = {}) {
    const postId = randomUUID();
    await seedDocument(`media/${postId}`, { ownerId: user.id, kind, ...uploadFields });
    return createPost(user, { kind, caption: '', textStyle: null, ...postFields }, postId);
  }

  test('is allowed with the author’s upload', async () => {
    await assertSucceeds(createImagePost(await createUser(), 'art'));
  });

  test('is denied without an upload', async () => {
    await expectDenied(createPost(await createUser(), { kind: 'art', textStyle: null }));
  });

  test('is denied with another user’s upload', async () => {
    await expectDenied(createImagePost(await createUser(), 'art', { ownerId: 'other' }));
  });

  test('is denied as a drawing when the upload is a selfie', async () => {
    await expectDenied(createImagePost(await createUser(), 'art', { kind: 'selfie' }));
  });

  test('is denied as a text post, which no moderator would see', async () => {
    const textFields = {
      kind: 'text',
      caption: 'Hello',
      textStyle: { gradient: 'blue', pictureId: 'koala' },
    };

    await expectDenied(createImagePost(await createUser(), 'art', {}, textFields));
  });

  test('is denied with the photo of a signed form', async () => {
    await expectDenied(createImagePost(await createUser({ hasSelfieConsent: true }), 'consentForm'));
  });

  test('is allowed as a selfie with a signed form', async () => {
    await assertSucceeds(createImagePost(await createUser({ hasSelfieConsent: true }), 'selfie'));
  });

  test('is denied as a selfie without a signed form', async () => {
    await expectDenied(createImagePost(await createUser(), 'selfie'));
  });

  test('is denied as a selfie while filters are off', async () => {
    const child = await createUser({ hasSelfieConsent: true, toggles: { filters: false } });

    await expectDenied(createImagePost(child, 'selfie'));
  });
});

describe('an existing post', () => {
  test.each([{ state: 'published' }, { caption: 'Changed' }, { likeCount: 99 }])(
    'cannot be given %j by its author',
    async (fields) => {
      const { id, firestore } = await createUser();
      const postId = await seedPost({ authorId: id, state: 'pending' });

      await expectDenied(updateDoc(doc(firestore, 'posts', postId), fields));
    },
  );

  test('cannot be published by a moderator’s client', async () => {
    const { firestore } = await createCaller('a moderator');
    const postId = await seedPost({ state: 'pending' });

    await expectDenied(updateDoc(doc(firestore, 'posts', postId), { state: 'published' }));
  });

  test('cannot be overwritten by another child', async () => {
    await expectDenied(createPost(await createUser(), {}, await seedPost()));
  });

  test('cannot be deleted by its author’s client', async () => {
    const { id, firestore } = await createUser();
    const postId = await seedPost({ authorId: id });

    await expectDenied(deleteDoc(doc(firestore, 'posts', postId)));
  });
});
