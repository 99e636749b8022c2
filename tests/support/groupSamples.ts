// Parsed documents for tests that have no backend.
import { groupSchema } from '@/domain/groups/schema';
import { messageSchema } from '@/domain/messages/schema';

import { SAMPLE_AUTHOR, SAMPLE_TIME } from './samples';

export function buildGroup(fields = {}) {
  return groupSchema.parse({
    id: 'dragons',
    name: 'Dragon Artists',
    topic: 'Art',
    description: 'We draw dragons.',
    iconId: 'dragon',
    authorId: 'panda',
    ownerId: 'panda',
    memberCount: 2,
    state: 'active',
    rejectReason: null,
    searchPrefixes: {},
    createdAt: SAMPLE_TIME,
    ...fields,
  });
}

export function buildMessage(fields = {}) {
  return messageSchema.parse({
    id: 'message',
    groupId: 'dragons',
    authorId: 'panda',
    author: SAMPLE_AUTHOR,
    text: 'How do you draw wings?',
    stickerId: null,
    gifId: null,
    state: 'published',
    isScreened: true,
    sentAt: SAMPLE_TIME,
    ...fields,
  });
}
