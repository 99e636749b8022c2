// Each writes the document that the app writes, and then runs its trigger's function.
import { randomUUID } from 'node:crypto';

import { getReportId, type NewReport } from '@/domain/reports/schema';
import { comments } from '@/functions/src/comments/collections';
import { screenComment } from '@/functions/src/comments/screenComment';
import { posts } from '@/functions/src/posts/collections';
import { reports } from '@/functions/src/reports/collections';
import { mergeReport } from '@/functions/src/reports/mergeReport';

import { completeScreening } from './triggers';

/** Returns the id of the screened comment. */
export async function submitComment(
  authorId: string,
  postId: string,
  text: string,
  now = Date.now(),
): Promise<string> {
  const commentId = randomUUID();
  const { groupId } = await posts.get(postId);
  await comments.doc(commentId).create({
    authorId,
    postId,
    groupId,
    text,
    state: 'pending',
    isScreened: false,
    createdAt: new Date(now),
  });
  await completeScreening(comments.doc(commentId), () => screenComment(commentId, now));
  return commentId;
}

/** Returns the id of the merged report. */
export async function submitReport(reporterId: string, report: NewReport, now = Date.now()): Promise<string> {
  const reportId = getReportId(report, reporterId);
  await reports
    .doc(reportId)
    .create({ ...report, reporterId, state: 'open', isScreened: false, createdAt: new Date(now) });
  await completeScreening(reports.doc(reportId), () => mergeReport(reportId, now));
  return reportId;
}
