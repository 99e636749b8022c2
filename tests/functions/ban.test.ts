import { accounts, users } from '@/functions/src/accounts/collections';
import { resumeContentRemovals } from '@/functions/src/accounts/removeUserContent';
import { auth } from '@/functions/src/core/firebase';
import { findRendition } from '@/functions/src/media/mediaRecords';
import { moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';

import { callCommand } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingDrawing,
  createTextPost,
  getParentEmail,
} from '../support/fixtures';
import { listEmails } from '../support/mailbox';

import { expectRefusal } from './helpers';

let moderator;
let child;

beforeEach(async () => {
  [moderator, child] = await Promise.all([createModerator(), createChild()]);
});

function sendBan({ id }) {
  return callCommand(moderator.id, 'banUser', { userId: id, reason: 'Repeated bullying' });
}

test('a ban disables the Auth user', async () => {
  await sendBan(child);

  expect(await auth.getUser(child.id)).toMatchObject({ disabled: true, customClaims: { status: 'banned' } });
});

test('a ban removes the profile and published posts', async () => {
  const postId = await createTextPost(child);

  await sendBan(child);

  expect(await posts.get(postId)).toMatchObject({ state: 'removed', caption: '' });
  expect(await users.find(child.id)).toBeNull();
});

test('a ban erases a pending picture and its case', async () => {
  const postId = await createPendingDrawing(child);

  await sendBan(child);

  expect(await moderationCases.find(`post_${postId}`)).toBeNull();
  expect(await findRendition(postId, 'feed')).toBeNull();
});

test('the parent is e-mailed the reason once, however often the ban is sent', async () => {
  await sendBan(child);
  await sendBan(child);

  const emails = await listEmails(await getParentEmail(child));
  expect(emails.filter(({ text }) => text.includes('Repeated bullying'))).toHaveLength(1);
});

test('the job finishes an interrupted removal', async () => {
  const postId = await createTextPost(child);
  await accounts.doc(child.id).update({ status: 'banned', isContentRemovalPending: true });

  await resumeContentRemovals();

  expect((await posts.get(postId)).state).toBe('removed');
  expect((await accounts.get(child.id)).isContentRemovalPending).toBe(false);
});

test('a moderator cannot be banned', async () => {
  await expectRefusal(sendBan(await createModerator()), 'forbidden');
});
