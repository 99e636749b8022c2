import { decideCurrentCase } from '@/dev/demo/caseActions';
import { submitComment, submitReport } from '@/dev/demo/commentActions';
import { comments } from '@/functions/src/comments/collections';
import { moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';
import { removePost } from '@/functions/src/posts/removePost';
import { reports } from '@/functions/src/reports/collections';
import { mergeReport } from '@/functions/src/reports/mergeReport';

import { createChild, createModerator, createTextPost } from '../support/fixtures';

import { listNotifications } from './helpers';

const REMOVE = { outcome: 'rejected', reason: 'unkind' };
const KEEP = { outcome: 'approved' };

let author;
let moderator;
let postId;

beforeAll(async () => {
  [author, moderator] = await Promise.all([createChild(), createModerator()]);
});

beforeEach(async () => {
  postId = await createTextPost(author, { caption: 'I love drawing rainbows' });
});

function reportPost(reporterId, reason) {
  return submitReport(reporterId, { targetType: 'post', targetId: postId, reason });
}

function findPostCase() {
  return moderationCases.find(`report_post_${postId}`);
}

function decideReports(decision, caseId = `report_post_${postId}`) {
  return decideCurrentCase({ account: moderator, now: Date.now() }, { caseId, decision });
}

test('the reports of one target merge into one case', async () => {
  await reportPost('first', 'unkind');
  await reportPost('second', 'spam');

  expect(await findPostCase()).toMatchObject({
    queue: 'reports',
    authorId: author.id,
    text: 'I love drawing rainbows',
    reportReasons: ['unkind', 'spam'],
  });
});

test('a repeated delivery adds a report once', async () => {
  await mergeReport(await reportPost('first', 'unkind'), Date.now());

  expect(await findPostCase()).toMatchObject({ reportReasons: ['unkind'] });
});

test.each(['mayBeHurt', 'unsafeContact'])('a report of %s keeps the case urgent', async (reason) => {
  await reportPost('first', reason);
  await reportPost('second', 'spam');

  expect(await findPostCase()).toMatchObject({ queue: 'urgent' });
});

test('rejecting removes the post, marks the report actioned and tells the author', async () => {
  const reportId = await reportPost('first', 'unkind');

  await decideReports(REMOVE);

  expect(await posts.get(postId)).toMatchObject({ state: 'removed', caption: '' });
  expect(await reports.get(reportId)).toMatchObject({ state: 'actioned' });
  expect(await listNotifications(author.id, 'postRemoved')).toMatchObject([
    { refId: postId, rejectReason: 'unkind' },
  ]);
});

test('approving keeps the post and dismisses the report', async () => {
  const reportId = await reportPost('first', 'unkind');

  await decideReports(KEEP);

  expect(await posts.get(postId)).toMatchObject({ state: 'published' });
  expect(await reports.get(reportId)).toMatchObject({ state: 'dismissed' });
});

test('a report after a decision opens the case again', async () => {
  await reportPost('first', 'unkind');
  await decideReports(KEEP);

  await reportPost('second', 'spam');

  expect(await findPostCase()).toMatchObject({ state: 'open', reportReasons: ['spam'] });
});

test('deleting a reported post keeps its case open', async () => {
  await reportPost('first', 'unkind');

  await removePost(postId);

  expect(await findPostCase()).toMatchObject({ state: 'open', text: 'I love drawing rainbows' });
});

test('a report of content that is gone is dismissed', async () => {
  await removePost(postId);

  const reportId = await reportPost('first', 'unkind');

  expect(await reports.get(reportId)).toMatchObject({ state: 'dismissed' });
  expect(await findPostCase()).toBeNull();
});

test('rejecting a reported comment hides and subtracts it', async () => {
  const targetId = await submitComment(author.id, postId, 'Mine is better');
  await submitReport('first', { targetType: 'comment', targetId, reason: 'unkind' });

  await decideReports(REMOVE, `report_comment_${targetId}`);

  expect(await comments.get(targetId)).toMatchObject({ state: 'rejected', rejectReason: 'unkind' });
  expect(await posts.get(postId)).toMatchObject({ commentCount: 0 });
});

test('a report of a user opens a case about them', async () => {
  await submitReport('first', { targetType: 'user', targetId: author.id, reason: 'other' });

  expect(await moderationCases.get(`report_user_${author.id}`)).toMatchObject({
    title: 'Reported user',
    authorId: author.id,
  });
});
