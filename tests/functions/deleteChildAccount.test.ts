import { addMinutes } from 'date-fns/addMinutes';

import { getContext } from '@/dev/demo/actions';
import { accounts, parents } from '@/functions/src/accounts/collections';
import { challenges } from '@/functions/src/challenges/collections';
import { auth } from '@/functions/src/core/firebase';
import { groups } from '@/functions/src/groups/collections';
import { findRendition } from '@/functions/src/media/mediaRecords';
import { auditLog } from '@/functions/src/moderation/auditLog';
import { posts } from '@/functions/src/posts/collections';
import { countLike, likeCounts } from '@/functions/src/posts/countLike';
import { accountDeletions } from '@/functions/src/privacy/collections';
import {
  deleteChildAccount,
  resumeAccountDeletions,
  runAccountDeletion,
  startAccountDeletion,
} from '@/functions/src/privacy/deleteChildAccount';
import { backfillUsernameIndex } from '@/functions/src/privacy/usernameIndex';

import { readPhoto } from '../fixtures/photos';
import { callCommand } from '../support/callServer';
import { createChild, createTextPost, getParentEmail } from '../support/fixtures';
import { createSibling } from '../support/parentFixtures';
import {
  buildConfirmedRequest,
  createActiveChild,
  createAttempts,
  findDocumentsContaining,
  listSubcollectionIds,
  requestExportLink,
  waitForErasure,
} from '../support/privacyFixtures';
import { listAttempts } from '../support/quizFixtures';

import { expectRefusal } from './helpers';

const SLOW_TIMEOUT_MS = 180_000;

/** Starts a deletion whose lease outlasts the test, so that only this process runs it. Returns its start time. */
async function startLeasedDeletion({ id }) {
  const now = addMinutes(Date.now(), 5).getTime();
  await startAccountDeletion(id, now);
  return now;
}

/** Recreates the record, because an update would fire the trigger that starts a run. */
async function expireLease({ id }) {
  const deletion = await accountDeletions.get(id);
  await accountDeletions.doc(id).delete();
  await accountDeletions.doc(id).create({ ...deletion, leaseExpiresAt: new Date(0) });
}

async function eraseChild(child) {
  await runAccountDeletion(child.id, await startLeasedDeletion(child));
}

describe('after the deletion of a child who used every feature', () => {
  let fixture;
  let identifiers;
  let subcollectionIds;

  beforeAll(async () => {
    // Once the backfill is complete, only the index that each write stores can find the username.
    await backfillUsernameIndex();
    fixture = await createActiveChild();
    const { child, parentEmail } = fixture;
    const photoBase64 = readPhoto('no-face-coffee').toString('base64');
    await callCommand(child.parentId, 'submitSelfieForm', { childId: child.id, photoBase64 });
    await requestExportLink(child);
    identifiers = [child.id, child.username, child.parentId, parentEmail];
    subcollectionIds = await listSubcollectionIds(await findDocumentsContaining(identifiers));
    await eraseChild(child);
  }, SLOW_TIMEOUT_MS);

  test(
    'no collection holds the uid, the username or the parent’s e-mail',
    async () => {
      expect(subcollectionIds).toContain('throttles');
      expect(await findDocumentsContaining(identifiers, subcollectionIds)).toEqual([]);
    },
    SLOW_TIMEOUT_MS,
  );

  test('the Auth users of the child and the parent are gone', async () => {
    const { id, parentId } = fixture.child;

    expect((await auth.getUsers([{ uid: id }, { uid: parentId }])).users).toEqual([]);
  });

  test('the images are gone', async () => {
    expect(await findRendition(fixture.entryId, 'full')).toBeNull();
  });

  test('a friend’s post no longer counts the child’s like and comment', async () => {
    expect(await posts.get(fixture.friendPostId)).toMatchObject({ likeCount: 0, commentCount: 1 });
  });

  test('a friend’s mention is anonymous', async () => {
    expect(await posts.get(fixture.friendPostId)).toMatchObject({
      caption: 'Walrus waves to @someone',
      mentions: [],
    });
  });

  test('the child’s Group belongs to its other member', async () => {
    expect(await groups.get(fixture.groupId)).toMatchObject({ ownerId: fixture.friend.id, memberCount: 1 });
  });

  test('the challenge that the child won has no winner', async () => {
    expect((await challenges.get(fixture.challengeId)).winnerPostId).toBeNull();
  });

  test('the audit log keeps the moderator’s actions without their subject', async () => {
    const entries = await auditLog.list(auditLog.ref.where('actorId', '==', fixture.moderator.id));

    expect(entries.map(({ subjectId }) => subjectId)).toEqual([null, null, null]);
  });

  test('a late like trigger recreates nothing', async () => {
    await countLike(fixture.friendPostId, fixture.child.id, Date.now());

    expect(await likeCounts.find(`${fixture.friendPostId}_${fixture.child.id}`)).toBeNull();
  });

  test('the child’s device learns of the deletion without a token', async () => {
    expect(await callCommand(null, 'isAccountDeleted', { userId: fixture.child.id })).toBe(true);
  });

  test('a friend’s account is not reported as deleted', async () => {
    expect(await callCommand(null, 'isAccountDeleted', { userId: fixture.friend.id })).toBe(false);
  });
});

test('the command ends in the erasure of the account', async () => {
  const child = await createChild();

  const response = await callCommand(
    child.parentId,
    'deleteChildAccount',
    await buildConfirmedRequest(child),
  );

  expect(response).toEqual({ isParentDeleted: true });
  await waitForErasure(child);
});

test('content is hidden and the sign-in disabled before the erasure runs', async () => {
  const child = await createChild();
  const postId = await createTextPost(child);

  await startLeasedDeletion(child);

  expect((await posts.get(postId)).state).toBe('removed');
  expect((await auth.getUser(child.id)).disabled).toBe(true);
});

test('a sibling keeps the parent’s e-mail and account', async () => {
  const child = await createChild();
  const email = await getParentEmail(child);
  const sibling = await createSibling(child);

  await eraseChild(child);

  expect(await parents.get(child.parentId)).toMatchObject({ email, childIds: [sibling.id] });
  expect((await accounts.get(child.parentId)).status).toBe('active');
});

test('another parent is refused, even with a valid code of their own', async () => {
  const child = await createChild();
  const otherChild = await createChild();
  const request = { ...(await buildConfirmedRequest(otherChild)), childId: child.id };

  await expectRefusal(deleteChildAccount(await getContext(otherChild.parentId), request), 'notFound');
});

test('a code that was not issued is refused', async () => {
  const child = await createChild();
  const request = { childId: child.id, code: '00000000' };

  await expectRefusal(deleteChildAccount(await getContext(child.parentId), request), 'codeInvalid');
});

test('a deletion completes past one write batch', async () => {
  const child = await createChild();
  await createAttempts(child, 520);

  await eraseChild(child);

  expect(await listAttempts(child.id)).toEqual([]);
});

test('the job resumes an interrupted run once its lease has expired', async () => {
  const child = await createChild();
  const startTime = await startLeasedDeletion(child);
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted.'));
  await expect(runAccountDeletion(child.id, startTime)).rejects.toThrow('Interrupted.');
  await expireLease(child);

  await resumeAccountDeletions(Date.now());

  await waitForErasure(child);
});

test('a run does not start while another holds the lease', async () => {
  const child = await createChild();
  const startTime = await startLeasedDeletion(child);

  await runAccountDeletion(child.id, startTime - 1);

  expect((await accounts.get(child.id)).status).toBe('deleted');
});
