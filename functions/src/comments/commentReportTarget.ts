import type { ReportTarget } from '../reports/reportTargets';

import { comments } from './collections';
import { rejectComment } from './publishComment';

export const commentReportTarget: ReportTarget = {
  async findContent(transaction, commentId) {
    const comment = await comments.find(commentId, transaction);
    return comment?.state === 'published' ? { authorId: comment.authorId, text: comment.text } : null;
  },
  async removeContent(transaction, commentId, rejectReason, now) {
    const comment = await comments.find(commentId, transaction);
    if (comment?.state === 'published') rejectComment(transaction, comment, rejectReason, now);
  },
};
