// Parsed documents for tests that have no backend.
import { accountSchema } from '@/domain/accounts/schema';
import { postSchema } from '@/domain/posts/schema';

export const SAMPLE_TIME = Date.UTC(2027, 0, 10, 12);

export const SAMPLE_AUTHOR = { username: 'JollyPanda88', avatarId: 'panda', isCreator: false };

export function buildAccount(fields = {}) {
  return accountSchema.parse({
    id: 'koala',
    role: 'child',
    status: 'active',
    username: 'BraveKoala42',
    avatarId: 'koala',
    birthYearMonth: '2016-05',
    parentId: 'parent',
    toggles: { chat: true, posting: true, filters: true },
    consent: { method: 'email', noticeVersion: 1, grantedAt: SAMPLE_TIME },
    consentEmailState: null,
    hasSelfieConsent: false,
    friendIds: [],
    hiddenUserIds: [],
    mutedUntil: null,
    sessionVersion: 1,
    isContentRemovalPending: false,
    createdAt: SAMPLE_TIME,
    ...fields,
  });
}

export function buildPost({ isLiked = false, ...fields } = {}) {
  const post = postSchema.parse({
    id: 'post',
    authorId: 'panda',
    author: SAMPLE_AUTHOR,
    kind: 'art',
    caption: 'Meet Bubbles!',
    tags: ['ocean'],
    groupId: null,
    textStyle: null,
    state: 'published',
    isScreened: true,
    createdAt: SAMPLE_TIME,
    publishedAt: SAMPLE_TIME,
    ...fields,
  });
  return { ...post, isLiked };
}
