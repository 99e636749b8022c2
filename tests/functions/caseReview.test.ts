import { randomUUID } from 'node:crypto';

import { decidePost } from '@/dev/demo/actions';
import { decideCurrentCase } from '@/dev/demo/caseActions';
import { submitComment, submitReport } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { completeScreening } from '@/dev/demo/triggers';
import { users } from '@/functions/src/accounts/collections';
import { challenges } from '@/functions/src/challenges/collections';
import { submitCreatorChallenge } from '@/functions/src/challenges/creatorChallenges';
import { comments } from '@/functions/src/comments/collections';
import { groups } from '@/functions/src/groups/collections';
import { messages } from '@/functions/src/messages/collections';
import { appealPost } from '@/functions/src/moderation/appealPost';
import { getAuthorHistory } from '@/functions/src/moderation/auditLog';
import { getCaseContext } from '@/functions/src/moderation/caseContext';
import { moderationCases } from '@/functions/src/moderation/cases';
import { claimCases } from '@/functions/src/moderation/claimCases';
import { undoDecision } from '@/functions/src/moderation/undoDecision';
import { posts } from '@/functions/src/posts/collections';
import { removePost } from '@/functions/src/posts/removePost';
import { reports } from '@/functions/src/reports/collections';
import { mergeReport } from '@/functions/src/reports/mergeReport';

import { createChild, createCreator, createModerator, createTextPost } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';
import { moveCaseToFront } from '../support/moderationSteps';

import { expectRefusal, listNotifications } from './helpers';

const APPROVAL = { outcome: 'approved' };
const REJECTION = { outcome: 'rejected', reason: 'unsafe' };
const REVIEW_TEXT = 'where do you live';

let moderator;
let otherModerator;
let reporter;
let author;
let postId;

beforeAll(async () => {
  moderator = await createModerator();
  otherModerator = await createModerator();
  reporter = await createChild();
});

beforeEach(async () => {
  author = await createChild();
  postId = await createTextPost(author, { caption: REVIEW_TEXT });
});

const buildContext = (account) => ({ account, now: Date.now() });
const sendDecision = (caseId, decision) => decideCurrentCase(buildContext(moderator), { caseId, decision });
const sendUndo = (caseId = `post_${postId}`) => undoDecision(buildContext(moderator), { caseId });
const sendAppeal = (account = author) => appealPost(buildContext(account), { postId });

/** Returns the ids of a published post, of a report of it, and of the report's case. */
async function reportPost() {
  const targetId = await createTextPost(author);
  const reportId = await submitReport(reporter.id, { targetType: 'post', targetId, reason: 'spam' });
  return { targetId, reportId, caseId: `report_post_${targetId}` };
}

describe('a note', () => {
  test('reaches the author', async () => {
    await decidePost(moderator, postId, { ...REJECTION, note: 'Try a new picture!' });

    expect(await listNotifications(author.id, 'moderatorNote')).toMatchObject([
      { subject: 'Try a new picture!' },
    ]);
  });

  test('is screened', async () => {
    await expectRefusal(
      decidePost(moderator, postId, { ...REJECTION, note: 'Call 555 123 4567' }),
      'textBlocked',
    );
  });
});

describe('undo', () => {
  test('takes an approved post out of the feed and its author’s count', async () => {
    await decidePost(moderator, postId, APPROVAL);

    await sendUndo();

    expect((await posts.get(postId)).state).toBe('pending');
    expect((await users.get(author.id)).postCount).toBe(0);
  });

  test('lets a rejected post be published, and clears the rejection from the history', async () => {
    await decidePost(moderator, postId, REJECTION);

    await sendUndo();
    await decidePost(moderator, postId, APPROVAL);

    expect(await posts.get(postId)).toMatchObject({ state: 'published', rejectReason: null });
    expect(await getAuthorHistory(author.id)).toEqual({ approvedCount: 1, rejectedCount: 0, muteCount: 0 });
  });

  test('withdraws the author’s notification', async () => {
    await decidePost(moderator, postId, REJECTION);

    await sendUndo();

    expect(await listNotifications(author.id, 'postRejected')).toEqual([]);
  });

  test.each([
    ['comment', comments, async () => submitComment(author.id, await createTextPost(author), REVIEW_TEXT)],
    [
      'message',
      messages,
      async () => submitMessage(author, await createTestGroup(author), { text: REVIEW_TEXT }),
    ],
    ['group', groups, () => createTestGroup(author, [], { description: REVIEW_TEXT })],
  ])('returns an approved %s to pending', async (targetType, collection, createContent) => {
    const targetId = await createContent();
    await sendDecision(`${targetType}_${targetId}`, APPROVAL);

    await sendUndo(`${targetType}_${targetId}`);

    expect((await collection.get(targetId)).state).toBe('pending');
  });

  test('closes a creator’s approved challenge again', async () => {
    const challengeId = randomUUID();
    const challenge = { challengeId, prompt: 'Draw a snail race', pictureId: 'koala', durationDays: 1 };
    await submitCreatorChallenge(buildContext(await createCreator()), challenge);
    await sendDecision(`challenge_${challengeId}`, APPROVAL);

    await sendUndo(`challenge_${challengeId}`);

    expect((await challenges.get(challengeId)).state).toBe('pending');
  });

  test('reopens a dismissed report', async () => {
    const { reportId, caseId } = await reportPost();
    await sendDecision(caseId, APPROVAL);

    await sendUndo(caseId);

    expect((await reports.get(reportId)).state).toBe('open');
  });

  test('leaves the reports of an earlier decision dismissed', async () => {
    const { targetId, reportId, caseId } = await reportPost();
    await sendDecision(caseId, APPROVAL);
    await submitReport((await createChild()).id, { targetType: 'post', targetId, reason: 'unkind' });
    await sendDecision(caseId, APPROVAL);

    await sendUndo(caseId);

    expect((await reports.get(reportId)).state).toBe('dismissed');
  });

  test('leaves an earlier decision’s report dismissed after a report is raised to urgent', async () => {
    const { targetId, reportId, caseId } = await reportPost();
    await sendDecision(caseId, APPROVAL);
    const raisedReportId = await submitReport('second', { targetType: 'post', targetId, reason: 'unkind' });
    await reports.doc(raisedReportId).update({ reason: 'mayBeHurt', isScreened: false });
    await completeScreening(reports.doc(raisedReportId), () => mergeReport(raisedReportId, Date.now()));
    await sendDecision(caseId, APPROVAL);

    await sendUndo(caseId);

    expect((await reports.get(reportId)).state).toBe('dismissed');
  });

  test('withdraws the reporter’s notification', async () => {
    const { reportId, caseId } = await reportPost();
    await sendDecision(caseId, APPROVAL);

    await sendUndo(caseId);

    const notifications = await listNotifications(reporter.id, 'reportReviewed');
    expect(notifications.map(({ refId }) => refId)).not.toContain(reportId);
  });

  test('is refused for an upheld report, whose content is erased', async () => {
    const { caseId } = await reportPost();
    await sendDecision(caseId, REJECTION);

    await expectRefusal(sendUndo(caseId), 'cannotUndo');
  });

  test('is refused for another moderator’s decision', async () => {
    await decidePost(otherModerator, postId, APPROVAL);

    await expectRefusal(sendUndo(), 'cannotUndo');
  });
});

test('a challenge entry that a later one replaced cannot be appealed', async () => {
  const challengeId = randomUUID();
  await decidePost(moderator, postId, REJECTION);
  await posts.doc(postId).update({ challengeId });
  await posts.doc(await createTextPost(author)).update({ challengeId });

  await expectRefusal(sendAppeal(), 'cannotAppeal');
});

describe('an appeal', () => {
  beforeEach(() => decidePost(moderator, postId, REJECTION));

  test('is not handed to the moderator who rejected the post', async () => {
    await sendAppeal();
    await moveCaseToFront('post', postId);
    const { queue } = await moderationCases.get(`post_${postId}`);

    const claimedCases = await claimCases(buildContext(moderator), { queue });

    expect(claimedCases.map(({ targetId }) => targetId)).not.toContain(postId);
    await removePost(postId);
  });

  test('cannot be decided by the moderator who rejected the post', async () => {
    await sendAppeal();

    await expectRefusal(decidePost(moderator, postId, REJECTION), 'forbidden');
  });

  test('is possible once', async () => {
    await sendAppeal();
    await decidePost(otherModerator, postId, REJECTION);

    await expectRefusal(sendAppeal(), 'cannotAppeal');
  });

  test('is open only to the author', async () => {
    await expectRefusal(sendAppeal(reporter), 'notFound');
  });
});

test('the reporter is thanked', async () => {
  const { reportId, caseId } = await reportPost();

  await sendDecision(caseId, APPROVAL);

  expect(await listNotifications(reporter.id, 'reportReviewed')).toContainEqual(
    expect.objectContaining({ refId: reportId }),
  );
});

test('a comment’s case shows its post and the comments around it', async () => {
  const publishedPostId = await createTextPost(author);
  await submitComment(reporter.id, publishedPostId, 'So colorful');
  const commentId = await submitComment(author.id, publishedPostId, REVIEW_TEXT);
  await submitComment(reporter.id, publishedPostId, 'I like the sun');

  expect(await getCaseContext(await moderationCases.get(`comment_${commentId}`))).toMatchObject({
    post: { id: publishedPostId },
    conversation: [
      { text: 'So colorful' },
      { text: REVIEW_TEXT, isUnderReview: true },
      { text: 'I like the sun' },
    ],
  });
});
