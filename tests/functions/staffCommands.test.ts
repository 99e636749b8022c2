import { submitComment } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { accounts, users } from '@/functions/src/accounts/collections';
import { auth } from '@/functions/src/core/firebase';
import { auditLog } from '@/functions/src/moderation/auditLog';

import { callCommandWithToken, getIdToken } from '../support/callServer';
import {
  createChild,
  createCreator,
  createModerator,
  createPendingChild,
  createTextPost,
  generateEmail,
  getParentEmail,
  getStaffEmail,
} from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';
import { listEmails } from '../support/mailbox';

import { expectRefusal } from './helpers';

let moderator;
let idToken;

beforeAll(async () => {
  moderator = await createModerator();
  idToken = await getIdToken(moderator.id);
});

const sendCommand = (name, request) => callCommandWithToken(idToken, name, request);
const sendAction = (name, { id }, fields = {}) =>
  sendCommand(name, { userId: id, reason: 'Our test reason', ...fields });

async function countReasonEmails(child) {
  const emails = await listEmails(await getParentEmail(child));
  return emails.filter(({ text }) => text.includes('Our test reason')).length;
}

test('a mute ends after the chosen hours', async () => {
  const child = await createChild();

  await sendAction('muteUser', child, { hours: 24 });

  const { status, mutedUntil } = await accounts.get(child.id);
  expect([status, Math.round((mutedUntil - Date.now()) / 3_600_000)]).toEqual(['muted', 24]);
});

test('a repeated mute e-mails the parent once', async () => {
  const child = await createChild();

  await sendAction('muteUser', child, { hours: 1 });
  await sendAction('muteUser', child, { hours: 1 });

  expect(await countReasonEmails(child)).toBe(1);
});

test('lifting a mute activates the child and e-mails the parent', async () => {
  const child = await createChild({ status: 'muted' });

  await sendAction('unmuteUser', child);

  expect(await accounts.get(child.id)).toMatchObject({ status: 'active', mutedUntil: null });
  expect(await countReasonEmails(child)).toBe(1);
});

test('lifting a ban restores the sign-in and an empty profile', async () => {
  const child = await createChild();
  await sendAction('banUser', child);

  await sendAction('unbanUser', child);

  expect((await auth.getUser(child.id)).disabled).toBe(false);
  expect(await users.get(child.id)).toMatchObject({ username: child.username, postCount: 0 });
});

test('a ban and its lifting do not skip a parent’s consent', async () => {
  const child = await createPendingChild();
  await sendAction('banUser', child);

  await sendAction('unbanUser', child);

  expect((await accounts.get(child.id)).status).toBe('pending_consent');
});

test('a child is found by a username typed in any case and spacing', async () => {
  const child = await createChild();

  const foundUsers = await sendCommand('findUsers', {
    name: ` @${child.username.replace(/\d/, ' $&').toUpperCase()} `,
  });

  expect(foundUsers).toMatchObject([{ id: child.id }]);
});

test('a child’s record does not hold the parent’s address', async () => {
  const child = await createChild();

  expect(await sendCommand('getUserRecord', { userId: child.id })).toMatchObject({ staffEmail: null });
});

test.each([
  ['post', (child) => createTextPost(child)],
  ['comment', async (child) => submitComment(child.id, await createTextPost(child), 'So colorful')],
  ['message', async (child) => submitMessage(child, await createTestGroup(child), { text: 'Hello kites' })],
  ['group', (child) => createTestGroup(child)],
])('a removed %s leaves its author’s list', async (contentType, createContent) => {
  const child = await createChild();
  await createContent(child);
  const listContent = () => sendCommand('listUserContent', { userId: child.id, contentType, cursor: null });
  const [{ id: contentId }] = (await listContent()).items;

  await sendCommand('removeContent', { contentType, contentId, reason: 'unkind' });

  expect((await listContent()).items).toEqual([]);
});

test('an invitation creates the account and e-mails its owner', async () => {
  const email = generateEmail();

  await sendCommand('inviteStaff', { email, role: 'creator', displayName: 'Kite Studio', avatarId: 'owl' });

  expect(await listEmails(email)).toMatchObject([{ subject: 'You’re invited to be a Doodlecove creator' }]);
  expect(await sendCommand('findUsers', { name: 'kite stu' })).toContainEqual(
    expect.objectContaining({ username: 'Kite Studio', role: 'creator' }),
  );
});

test('an invitation cannot change a role', async () => {
  const invitation = {
    email: await getStaffEmail(moderator),
    role: 'creator',
    displayName: 'Kite',
    avatarId: 'owl',
  };

  await expectRefusal(sendCommand('inviteStaff', invitation), 'hasOtherRole');
});

test('revoking a creator removes their profile', async () => {
  const creator = await createCreator();

  await sendAction('revokeStaff', creator);

  expect(await users.find(creator.id)).toBeNull();
});

test('a moderator cannot revoke themself', async () => {
  await expectRefusal(sendAction('revokeStaff', moderator), 'forbidden');
});

test('a child cannot be revoked', async () => {
  await expectRefusal(sendAction('revokeStaff', await createChild()), 'forbidden');
});

test('an audit entry is read with the names of its ids', async () => {
  const child = await createChild();
  await sendAction('muteUser', child, { hours: 1 });

  const { items } = await sendCommand('listAuditEntries', { subjectId: child.id, cursor: null });

  expect(items).toMatchObject([{ actorName: 'Test Moderator', subjectName: child.username, action: 'mute' }]);
});

test('the audit log’s second page continues after the first', async () => {
  const { id: subjectId } = await createChild();
  const entry = { actorId: null, action: 'mute', subjectId, targetId: subjectId };
  await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      auditLog.ref.add({ ...entry, detail: `${index}`, createdAt: new Date(index) }),
    ),
  );
  const { nextCursor } = await sendCommand('listAuditEntries', { subjectId, cursor: null });

  const secondPage = await sendCommand('listAuditEntries', { subjectId, cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ detail: '0' }], nextCursor: null });
});
