import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { decidePost } from '@/dev/demo/actions';
import { accounts } from '@/functions/src/accounts/collections';
import { firestore } from '@/functions/src/core/firebase';
import { groups } from '@/functions/src/groups/collections';
import { findRendition } from '@/functions/src/media/mediaRecords';
import { moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';
import { inactivityWarnings, jobRuns } from '@/functions/src/privacy/collections';
import { isAccountDeleted } from '@/functions/src/privacy/deleteChildAccount';
import {
  applyInactivityPolicy,
  deleteInactiveAccounts,
} from '@/functions/src/privacy/deleteInactiveAccounts';
import { purgeRejectedContent } from '@/functions/src/privacy/purgeRejectedContent';

import { getIdToken } from '../support/callServer';
import { createChild, createModerator, createPendingDrawing, getParentEmail } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';
import { listEmails } from '../support/mailbox';
import { createDocuments } from '../support/privacyFixtures';
import { waitUntil } from '../support/waitUntil';

import { createAnonymousContext } from './helpers';

const NOW = Date.now();

describe('rejected content', () => {
  let child;
  let moderator;

  beforeAll(async () => {
    [child, moderator] = await Promise.all([createChild(), createModerator()]);
  });

  async function createRejectedDrawing(ageDays) {
    const postId = await createPendingDrawing(child);
    await decidePost(moderator, postId, { outcome: 'rejected', reason: 'unkind' });
    await posts.doc(postId).update({ createdAt: subDays(NOW, ageDays) });
    return postId;
  }

  test('a post is erased after 30 days, with its image and case', async () => {
    const postId = await createRejectedDrawing(30);

    await purgeRejectedContent(NOW);

    expect(await posts.get(postId)).toMatchObject({ state: 'removed', caption: '' });
    expect(await findRendition(postId, 'full')).toBeNull();
    expect(await moderationCases.find(`post_${postId}`)).toBeNull();
  });

  test('a post is kept for 29 days', async () => {
    const postId = await createRejectedDrawing(29);

    await purgeRejectedContent(NOW);

    expect((await posts.get(postId)).state).toBe('rejected');
  });

  test('a Group’s text is erased after 30 days', async () => {
    const groupId = await createTestGroup(child);
    await groups.doc(groupId).update({ state: 'rejected', createdAt: subDays(NOW, 30) });

    await purgeRejectedContent(NOW);

    expect(await groups.get(groupId)).toMatchObject({ state: 'removed', name: '' });
  });

  test.each([
    ['comments', 'rejected', 'createdAt'],
    ['messages', 'rejected', 'sentAt'],
    ['moderationCases', 'approved', 'createdAt'],
  ])('a document in %s that is %s is deleted after 30 days', async (collection, state, timeField) => {
    const fields = { state, authorId: child.id, postId: 'post', text: 'Hi', isScreened: true, groupId: null };
    const [id] = await createDocuments(collection, 1, () => ({ ...fields, [timeField]: subDays(NOW, 30) }));

    await purgeRejectedContent(NOW);

    expect((await firestore.collection(collection).doc(id).get()).exists).toBe(false);
  });
});

describe('an unused account', () => {
  async function createUnusedChild(ageDays) {
    const child = await createChild();
    await accounts.doc(child.id).update({ createdAt: subDays(NOW, ageDays) });
    return child;
  }

  async function listWarnings(child) {
    return (await listEmails(await getParentEmail(child))).filter(({ subject }) =>
      subject.includes('will be deleted'),
    );
  }

  test('is not warned about after 10 months', async () => {
    const child = await createUnusedChild(305);

    await applyInactivityPolicy(child.id, NOW);

    expect(await listWarnings(child)).toEqual([]);
  });

  test('is warned about by the daily job after 11 months', async () => {
    const child = await createUnusedChild(340);
    await jobRuns.doc('deleteInactiveAccounts').delete();

    await deleteInactiveAccounts(NOW);

    await waitUntil(async () => (await listWarnings(child)).length > 0, 'the warning e-mail');
  });

  test('is reached by a scan that resumes after another account of the same age', async () => {
    const children = [await createUnusedChild(341), await createUnusedChild(341)];
    const [first, second] = children.sort((a, b) => (a.id < b.id ? -1 : 1));
    const cursor = { id: first.id, createdAt: subDays(NOW, 341) };
    await jobRuns.doc('deleteInactiveAccounts').set({ startedAt: new Date(NOW), cursor });

    await deleteInactiveAccounts(NOW);

    await waitUntil(async () => (await listWarnings(second)).length > 0, 'the warning e-mail');
    expect(await listWarnings(first)).toEqual([]);
  });

  test('is kept for 30 days after the warning, however old it is', async () => {
    const child = await createUnusedChild(800);
    await applyInactivityPolicy(child.id, NOW);

    await applyInactivityPolicy(child.id, addDays(NOW, 29).getTime());

    expect((await accounts.get(child.id)).status).toBe('active');
  });

  test('is deleted 30 days after the warning', async () => {
    const child = await createUnusedChild(400);
    await applyInactivityPolicy(child.id, subDays(NOW, 30).getTime());

    await applyInactivityPolicy(child.id, NOW);

    expect(await isAccountDeleted(createAnonymousContext(), { userId: child.id })).toBe(true);
  });

  test('loses its warning when the child signs in', async () => {
    const child = await createUnusedChild(400);
    await applyInactivityPolicy(child.id, subDays(NOW, 30).getTime());
    await getIdToken(child.id);

    await applyInactivityPolicy(child.id, NOW);

    expect(await inactivityWarnings.find(child.id)).toBeNull();
    expect((await accounts.get(child.id)).status).toBe('active');
  });
});
