import { collection, type Firestore, type Query, query, Timestamp, where } from 'firebase/firestore';

import type { Account } from '@/domain/accounts/schema';
import { MAX_IN_VALUES } from '@/domain/documents';
import { type BatchReader, mergeNewestFirst } from '@/domain/posts/mergeNewestFirst';
import { type Post, postSchema } from '@/domain/posts/schema';

import { type Cursor, fetchPage, type Page } from './firebase/reads';
import { attachLikes, type ViewedPost } from './posts';

const PAGE_SIZE = 10;
/** The posts that a merged page may read beyond its own, shared between its queries. */
const MAX_BUFFERED_POST_COUNT = 30;

type SingleQueryFeed =
  /** The community's newest posts; with a tag, only those that carry it. */
  | { kind: 'community'; tag: string | null }
  | { kind: 'creators' }
  /** The viewer's own posts, pending and rejected ones too. */
  | { kind: 'own' }
  | { kind: 'author'; authorId: string }
  | { kind: 'group'; groupId: string }
  | { kind: 'challenge'; challengeId: string };

/** The Community posts of any number of authors. */
type MergedFeed = { kind: 'friends' | 'following'; authorIds: string[] };

export type Feed = SingleQueryFeed | MergedFeed;

function buildFeedQuery(firestore: Firestore, feed: SingleQueryFeed, userId: string): Query {
  const posts = collection(firestore, 'posts');
  const published = query(posts, where('state', '==', 'published'));
  const community = query(published, where('groupId', '==', null));
  switch (feed.kind) {
    case 'community':
      return feed.tag === null ? community : query(community, where('tags', 'array-contains', feed.tag));
    case 'creators':
      return query(community, where('author.isCreator', '==', true));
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

function createBatchReader(source: Query, startCursor: Cursor | null, batchSize: number): BatchReader<Post> {
  let cursor = startCursor;
  let isExhausted = false;
  return async () => {
    if (isExhausted) return null;
    const page = await fetchPage(postSchema, source, {
      orderField: 'publishedAt',
      cursor,
      pageSize: batchSize,
    });
    cursor = page.nextCursor;
    isExhausted = cursor === null;
    return page.items;
  };
}

/** Exact, because the server writes `publishedAt` in whole milliseconds. */
function getCursorAfter({ id, publishedAt }: Post): Cursor {
  const { seconds, nanoseconds } = Timestamp.fromMillis(publishedAt ?? 0);
  return { seconds, nanoseconds, id };
}

/** Every query starts after the same `cursor`, so a post that was buffered but not returned is read again. */
async function fetchMergedPage(
  source: Query,
  authorIds: string[],
  cursor: Cursor | null,
): Promise<Page<Post>> {
  const queryCount = Math.ceil(authorIds.length / MAX_IN_VALUES);
  const batchSize = Math.max(1, Math.min(PAGE_SIZE, Math.floor(MAX_BUFFERED_POST_COUNT / queryCount)));
  const readers = Array.from({ length: queryCount }, (_, index) => {
    const chunk = authorIds.slice(index * MAX_IN_VALUES, (index + 1) * MAX_IN_VALUES);
    return createBatchReader(query(source, where('authorId', 'in', chunk)), cursor, batchSize);
  });

  const items = await mergeNewestFirst(readers, PAGE_SIZE);
  const lastPost = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastPost ? getCursorAfter(lastPost) : null };
}

function fetchPostPage(
  firestore: Firestore,
  userId: string,
  feed: Feed,
  cursor: Cursor | null,
): Promise<Page<Post>> {
  if ('authorIds' in feed) {
    const community = buildFeedQuery(firestore, { kind: 'community', tag: null }, userId);
    return fetchMergedPage(community, feed.authorIds, cursor);
  }
  return fetchPage(postSchema, buildFeedQuery(firestore, feed, userId), {
    orderField: feed.kind === 'own' ? 'createdAt' : 'publishedAt',
    cursor,
    pageSize: PAGE_SIZE,
  });
}

/** Reads a page of posts, and then the viewer's likes of them in one query. */
export async function fetchFeedPage(
  firestore: Firestore,
  viewer: Account,
  feed: Feed,
  cursor: Cursor | null,
): Promise<Page<ViewedPost>> {
  const { items, nextCursor } = await fetchPostPage(firestore, viewer.id, feed, cursor);
  return { items: await attachLikes(firestore, viewer.id, items), nextCursor };
}
