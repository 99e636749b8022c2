import { collection, type Firestore, type Query, query, where } from 'firebase/firestore';

import type { Account } from '@/domain/accounts/schema';
import { postSchema } from '@/domain/posts/schema';

import { type Cursor, fetchPage, type Page } from './firebase/reads';
import { attachLikes, type ViewedPost } from './posts';

const PAGE_SIZE = 10;

export type Feed =
  /** The community's newest posts; with a tag, only those that carry it. */
  | { kind: 'community'; tag: string | null }
  /** The viewer's own posts, pending and rejected ones too. */
  | { kind: 'own' }
  | { kind: 'author'; authorId: string }
  | { kind: 'group'; groupId: string }
  | { kind: 'challenge'; challengeId: string };

function buildFeedQuery(firestore: Firestore, feed: Feed, userId: string): Query {
  const posts = collection(firestore, 'posts');
  const published = query(posts, where('state', '==', 'published'));
  const community = query(published, where('groupId', '==', null));
  switch (feed.kind) {
    case 'community':
      return feed.tag === null ? community : query(community, where('tags', 'array-contains', feed.tag));
    case 'own':
      return query(
        posts,
        where('authorId', '==', userId),
        where('state', 'in', ['pending', 'published', 'rejected']),
      );
    case 'author':
      return query(community, where('authorId', '==', feed.authorId));
    case 'group':
      return query(published, where('groupId', '==', feed.groupId));
    case 'challenge':
      return query(community, where('challengeId', '==', feed.challengeId));
  }
}

/** One query for the posts and one for the viewer's likes. */
export async function fetchFeedPage(
  firestore: Firestore,
  viewer: Account,
  feed: Feed,
  cursor: Cursor | null,
): Promise<Page<ViewedPost>> {
  const { items, nextCursor } = await fetchPage(postSchema, buildFeedQuery(firestore, feed, viewer.id), {
    orderField: feed.kind === 'own' ? 'createdAt' : 'publishedAt',
    cursor,
    pageSize: PAGE_SIZE,
  });
  return { items: await attachLikes(firestore, viewer.id, items), nextCursor };
}
