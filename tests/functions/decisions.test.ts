import { decidePost } from '@/dev/demo/actions';
import { getCaseKey } from '@/domain/moderation/cases';
import { users } from '@/functions/src/accounts/collections';
import { auditLog } from '@/functions/src/moderation/auditLog';
import { moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';

import { callCommand } from '../support/callServer';
import { createChild, createModerator, createPendingDrawing } from '../support/fixtures';

import { expectRefusal, listNotifications } from './helpers';

const APPROVAL = { outcome: 'approved' };
const REJECTION = { outcome: 'rejected', reason: 'realPerson' };

let moderator;
let author;
let postId;
let caseKey;

beforeAll(async () => {
  moderator = await createModerator();
});

beforeEach(async () => {
  author = await createChild();
  postId = await createPendingDrawing(author);
  caseKey = getCaseKey(await moderationCases.get(`post_${postId}`));
});

function sendDecision(decision) {
  return callCommand(moderator.id, 'decideCase', { caseId: `post_${postId}`, caseKey, decision });
}

function listAuditEntries() {
  return auditLog.list(auditLog.ref.where('subjectId', '==', author.id));
}

test('an approval publishes the post and tells its author', async () => {
  await sendDecision(APPROVAL);

  expect(await posts.get(postId)).toMatchObject({ state: 'published', mediaUrl: `serveMedia/${postId}` });
  expect(await listNotifications(author.id, 'postApproved')).toMatchObject([{ refId: postId, read: false }]);
});

test('a rejection gives its reason to the author', async () => {
  await sendDecision(REJECTION);

  expect(await posts.get(postId)).toMatchObject({ state: 'rejected', rejectReason: 'realPerson' });
  expect(await listNotifications(author.id, 'postRejected')).toMatchObject([{ rejectReason: 'realPerson' }]);
});

test('a rejection needs a reason', async () => {
  await expectRefusal(sendDecision({ outcome: 'rejected' }), 'invalidRequest');
});

test('a post cannot be rejected with a form’s reason', async () => {
  await expectRefusal(sendDecision({ outcome: 'rejected', reason: 'formUnreadable' }), 'invalidRequest');
});

test('the audit log names the moderator and the reason', async () => {
  await sendDecision(REJECTION);

  expect(await listAuditEntries()).toMatchObject([
    { actorId: moderator.id, action: 'rejected', detail: 'realPerson' },
  ]);
});

test('a repeated approval counts once', async () => {
  await sendDecision(APPROVAL);

  await sendDecision(APPROVAL);

  expect((await users.get(author.id)).postCount).toBe(1);
});

test('a decided case refuses the opposite decision', async () => {
  await sendDecision(REJECTION);

  await expectRefusal(sendDecision(APPROVAL), 'alreadyDecided');
});

test('of two opposite decisions at once, exactly one applies', async () => {
  const results = await Promise.allSettled(
    [APPROVAL, REJECTION].map((decision) => decidePost(moderator, postId, decision)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await listAuditEntries()).toHaveLength(1);
});

test('a post that its author deleted cannot be approved', async () => {
  await callCommand(author.id, 'deletePost', { postId });

  await expectRefusal(sendDecision(APPROVAL), 'notFound');
});

test('a decision without a case key is refused', async () => {
  const request = { caseId: `post_${postId}`, decision: APPROVAL };

  await expectRefusal(callCommand(moderator.id, 'decideCase', request), 'invalidRequest');
});

test('a decision on an earlier version of the case is refused', async () => {
  const request = { caseId: `post_${postId}`, caseKey: `post_${postId}_0_0`, decision: APPROVAL };

  await expectRefusal(callCommand(moderator.id, 'decideCase', request), 'caseChanged');
});
