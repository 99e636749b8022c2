import { claimedCaseSchema } from '@/domain/moderation/cases';

import { SAMPLE_AUTHOR, SAMPLE_TIME } from './samples';

export const SAMPLE_HISTORY = { approvedCount: 17, rejectedCount: 1, muteCount: 0 };

export function buildClaimedCase(fields = {}) {
  return claimedCaseSchema.parse({
    id: 'comment_1',
    queue: 'urgent',
    state: 'open',
    targetType: 'comment',
    targetId: '1',
    authorId: 'panda',
    author: SAMPLE_AUTHOR,
    title: 'Comment',
    text: 'First case',
    tags: [],
    image: null,
    reviewCategory: 'unsafeContact',
    createdAt: SAMPLE_TIME,
    context: { post: null, group: null, pictureId: null, quiz: null, conversation: [] },
    history: SAMPLE_HISTORY,
    ...fields,
  });
}
