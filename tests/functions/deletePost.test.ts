import { users } from '@/functions/src/accounts/collections';
import { findRendition } from '@/functions/src/media/mediaRecords';
import { moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';

import { callCommand } from '../support/callServer';
import { createChild, createPublishedDrawing, createTextPost } from '../support/fixtures';

import { expectRefusal } from './helpers';

test('deleting a post erases its text and its image', async () => {
  const author = await createChild();
  const postId = await createPublishedDrawing(author, { tags: ['hills'] });

  await callCommand(author.id, 'deletePost', { postId });

  expect(await posts.get(postId)).toMatchObject({ state: 'removed', caption: '', tags: [], mediaUrl: null });
  expect(await findRendition(postId, 'full')).toBeNull();
});

test('deleting a post twice lowers the post count once', async () => {
  const author = await createChild();
  const postId = await createTextPost(author);

  await callCommand(author.id, 'deletePost', { postId });
  await callCommand(author.id, 'deletePost', { postId });

  expect((await users.get(author.id)).postCount).toBe(0);
});

test('an urgent case stays open when its post is deleted', async () => {
  const author = await createChild();
  const postId = await createTextPost(author, { caption: 'i feel like hurting myself' });

  await callCommand(author.id, 'deletePost', { postId });

  expect(await moderationCases.get(`post_${postId}`)).toMatchObject({
    state: 'open',
    text: 'i feel like hurting myself',
  });
});

test('a child cannot delete another child’s post', async () => {
  const [author, stranger] = await Promise.all([createChild(), createChild()]);
  const postId = await createTextPost(author);

  await expectRefusal(callCommand(stranger.id, 'deletePost', { postId }), 'notFound');
});
