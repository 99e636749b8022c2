import { writeNotification } from '../notifications/writeNotification';
import type { ReportTarget } from '../reports/reportTargets';

import { posts } from './collections';
import { erasePost } from './removePost';
import { findCaseImage } from './screenPost';

export const postReportTarget: ReportTarget = {
  async findContent(transaction, postId) {
    const post = await posts.find(postId, transaction);
    if (post?.state !== 'published') return null;
    return {
      authorId: post.authorId,
      text: post.caption,
      tags: post.tags,
      image: await findCaseImage(transaction, post),
    };
  },
  async removeContent(transaction, postId, rejectReason, now) {
    const post = await posts.find(postId, transaction);
    if (post?.state !== 'published') return;
    await erasePost(transaction, post);
    writeNotification(
      transaction,
      { userId: post.authorId, type: 'postRemoved', refId: postId, rejectReason },
      now,
    );
  },
};
