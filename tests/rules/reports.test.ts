import { randomUUID } from 'node:crypto';

import { assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { REPORT_REASON_IDS } from '@/domain/reports/schema';
import { createReport } from '@/services/reports';

import { seedPost } from './documents';
import {
  createCaller,
  createThrottled,
  createUser,
  expectDenied,
  listCallersExcept,
  MEMBERS,
  seedDocument,
} from './harness';

function writeReport(user, targetType, targetId, fields = {}, id = `${targetType}_${targetId}_${user.id}`) {
  const report = {
    reporterId: user.id,
    targetType,
    targetId,
    reason: 'spam',
    state: 'open',
    isScreened: false,
  };
  return createThrottled(user, 'reports', id, { ...report, createdAt: serverTimestamp(), ...fields });
}

/** Seeds a target in the collection of its type, and returns its id. */
async function seedTarget(targetType, fields) {
  const targetId = randomUUID();
  await seedDocument(`${targetType}s/${targetId}`, {
    authorId: 'author',
    groupId: null,
    postId: await seedPost(),
    ...fields,
  });
  return targetId;
}

test.each(MEMBERS)('%s reports a published post', async (callerName) => {
  await assertSucceeds(writeReport(await createCaller(callerName), 'post', await seedPost()));
});

test.each(listCallersExcept(...MEMBERS))('%s cannot report', async (callerName) => {
  await expectDenied(writeReport(await createCaller(callerName), 'post', await seedPost()));
});

test.each(REPORT_REASON_IDS)('the reason %s is accepted', async (reason) => {
  await assertSucceeds(writeReport(await createUser(), 'post', await seedPost(), { reason }));
});

test.each([
  ['comment', { state: 'published' }],
  ['group', { state: 'active' }],
  ['user', {}],
])('a child reports a %s with %j', async (targetType, fields) => {
  await assertSucceeds(writeReport(await createUser(), targetType, await seedTarget(targetType, fields)));
});

test.each(['post', 'comment'])('a child reports a hidden user’s %s', async (targetType) => {
  const child = await createUser({ hiddenUserIds: ['blocked'] });
  const targetId = await seedTarget(targetType, { state: 'published', authorId: 'blocked' });

  await assertSucceeds(writeReport(child, targetType, targetId));
});

test('a member reports a message of their Group', async () => {
  const child = await createUser();
  await seedDocument(`groupMembers/club_${child.id}`, {});

  await assertSucceeds(
    writeReport(child, 'message', await seedTarget('message', { state: 'published', groupId: 'club' })),
  );
});

test.each([
  ['post', { state: 'pending' }],
  ['post', { state: 'published', groupId: 'club' }],
  ['comment', { state: 'pending' }],
  ['comment', { state: 'published', postId: 'missing' }],
  ['message', { state: 'published', groupId: 'club' }],
  ['group', { state: 'pending' }],
])('a child cannot report a %s with %j, which they cannot see', async (targetType, fields) => {
  await expectDenied(writeReport(await createUser(), targetType, await seedTarget(targetType, fields)));
});

test('a child cannot report a user who has no profile', async () => {
  await expectDenied(writeReport(await createUser(), 'user', 'missing'));
});

test.each([
  { reason: 'boring' },
  { state: 'actioned' },
  { isScreened: true },
  { reporterId: 'other' },
  { note: 'Hello' },
])('a report with %j is denied', async (fields) => {
  await expectDenied(writeReport(await createUser(), 'post', await seedPost(), fields));
});

test('a child cannot report a target again under another id', async () => {
  await expectDenied(writeReport(await createUser(), 'post', await seedPost(), {}, 'second'));
});

test('repeating a report succeeds and keeps the first reason', async () => {
  const [{ id, firestore }, targetId] = await Promise.all([createUser(), seedPost()]);
  await seedDocument(`reports/post_${targetId}_${id}`, { reporterId: id, reason: 'spam', state: 'open' });

  await createReport(firestore, id, { targetType: 'post', targetId, reason: 'other' });

  expect((await getDoc(doc(firestore, `reports/post_${targetId}_${id}`))).get('reason')).toBe('spam');
});

test('a child cannot read another user’s report', async () => {
  await seedDocument('reports/another', { reporterId: 'other' });

  await expectDenied(getDoc(doc((await createUser()).firestore, 'reports/another')));
});

test('a reporter cannot change their report', async () => {
  const { id, firestore } = await createUser();
  await seedDocument('reports/own', { reporterId: id, state: 'dismissed' });

  await expectDenied(updateDoc(doc(firestore, 'reports/own'), { state: 'open' }));
});

describe('reporting a target again', () => {
  async function writeSecondReport(firstReport, reason) {
    const [child, targetId] = await Promise.all([createUser(), seedPost()]);
    await seedDocument(`reports/post_${targetId}_${child.id}`, { reporterId: child.id, ...firstReport });
    return writeReport(child, 'post', targetId, { reason });
  }

  test('is allowed after a decision', async () => {
    await assertSucceeds(writeSecondReport({ reason: 'spam', state: 'dismissed' }, 'spam'));
  });

  test('is allowed to raise an open report to urgent', async () => {
    await assertSucceeds(writeSecondReport({ reason: 'spam', state: 'open' }, 'mayBeHurt'));
  });

  test('is denied while an urgent report is open', async () => {
    await expectDenied(writeSecondReport({ reason: 'unsafeContact', state: 'open' }, 'mayBeHurt'));
  });
});
