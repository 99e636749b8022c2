import { decideCurrentCase } from '@/dev/demo/caseActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { getReportId } from '@/domain/reports/schema';
import { banUser } from '@/functions/src/accounts/banUser';
import { groups } from '@/functions/src/groups/collections';
import { messages } from '@/functions/src/messages/collections';
import { moderationCases } from '@/functions/src/moderation/cases';
import { reports } from '@/functions/src/reports/collections';

import { createModerator } from '../support/fixtures';
import { createChildren, createTestGroup } from '../support/groupFixtures';
import { waitUntil } from '../support/waitUntil';

import { listNotifications } from './helpers';

const REVIEW_TEXT = 'where do you live?';
const APPROVAL = { outcome: 'approved' };
const REJECTION = { outcome: 'rejected', reason: 'unsafe' };

let moderatorContext;
let owner;
let member;

beforeAll(async () => {
  moderatorContext = { account: await createModerator(), now: Date.now() };
});

beforeEach(async () => {
  [owner, member] = await createChildren(2);
});

/** Returns the id of the report's case. */
async function reportContent(targetType, targetId) {
  const reportId = getReportId({ targetType, targetId }, member.id);
  const report = { reporterId: member.id, targetType, targetId, reason: 'unkind', state: 'open' };
  await reports.doc(reportId).create({ ...report, isScreened: false, createdAt: new Date() });
  await waitUntil(async () => (await reports.get(reportId)).isScreened, 'handleReportWritten');
  return `report_${targetType}_${targetId}`;
}

test('a Group whose text needs review waits in the urgent queue', async () => {
  const groupId = await createTestGroup(owner, [], { description: REVIEW_TEXT });

  expect((await groups.get(groupId)).state).toBe('pending');
  expect(await moderationCases.get(`group_${groupId}`)).toMatchObject({
    queue: 'urgent',
    text: 'Kite Flyers\nKites\nwhere do you live?',
  });
});

test.each([
  [APPROVAL, { state: 'active' }],
  [REJECTION, { state: 'rejected', rejectReason: 'unsafe' }],
])('the decision %j makes a pending Group %j', async (decision, expected) => {
  const groupId = await createTestGroup(owner, [], { description: REVIEW_TEXT });

  await decideCurrentCase(moderatorContext, { caseId: `group_${groupId}`, decision });

  expect(await groups.get(groupId)).toMatchObject(expected);
});

test.each([
  [APPROVAL, { state: 'published' }],
  [REJECTION, { state: 'rejected', rejectReason: 'unsafe' }],
])('the decision %j makes a pending message %j', async (decision, expected) => {
  const messageId = await submitMessage(owner, await createTestGroup(owner), { text: REVIEW_TEXT });

  await decideCurrentCase(moderatorContext, { caseId: `message_${messageId}`, decision });

  expect(await messages.get(messageId)).toMatchObject(expected);
});

test('an upheld report erases a message and gives its author the reason', async () => {
  const messageId = await submitMessage(owner, await createTestGroup(owner, [member]), { text: 'Hello' });

  await decideCurrentCase(moderatorContext, {
    caseId: await reportContent('message', messageId),
    decision: REJECTION,
  });

  expect(await messages.get(messageId)).toMatchObject({
    state: 'rejected',
    text: '',
    rejectReason: 'unsafe',
  });
});

test('an upheld report removes a Group and gives its owner the reason', async () => {
  const groupId = await createTestGroup(owner, [member]);

  await decideCurrentCase(moderatorContext, {
    caseId: await reportContent('group', groupId),
    decision: REJECTION,
  });

  expect(await groups.get(groupId)).toMatchObject({ state: 'removed', name: '', memberCount: 0 });
  expect(await listNotifications(owner.id, 'groupRemoved')).toMatchObject([{ rejectReason: 'unsafe' }]);
});

test('a ban passes the owner’s Group on', async () => {
  const groupId = await createTestGroup(owner, [member]);

  await banUser(moderatorContext, { userId: owner.id, reason: 'Bullying' });

  expect(await groups.get(groupId)).toMatchObject({
    ownerId: member.id,
    authorId: null,
    memberCount: 1,
    name: 'Kite Flyers',
  });
});

test('a ban archives and erases a Group with no other member', async () => {
  const groupId = await createTestGroup(owner);

  await banUser(moderatorContext, { userId: owner.id, reason: 'Bullying' });

  expect(await groups.get(groupId)).toMatchObject({ state: 'archived', name: '', description: '' });
});

test('a ban erases the user’s messages', async () => {
  const messageId = await submitMessage(member, await createTestGroup(owner, [member]), { text: 'Hello' });

  await banUser(moderatorContext, { userId: member.id, reason: 'Bullying' });

  expect(await messages.get(messageId)).toMatchObject({ state: 'removed', text: '', author: null });
});
