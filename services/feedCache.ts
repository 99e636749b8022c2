import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { postSchema } from '@/domain/posts/schema';

import { defineStoredValue } from './deviceStorage';
import type { Feed } from './feeds';

const cachedFeedSchema = z.object({
  savedAt: z.number(),
  posts: z.array(postSchema.extend({ isLiked: z.boolean() })),
});

export type CachedFeed = z.infer<typeof cachedFeedSchema>;

const FEED_CACHES = {
  community: defineStoredValue('feeds/community', 1, cachedFeedSchema),
  friends: defineStoredValue('feeds/friends', 1, cachedFeedSchema),
  creators: defineStoredValue('feeds/creators', 1, cachedFeedSchema),
};

export type CachedFeedName = keyof typeof FEED_CACHES;

/** Returns null for a feed that is not kept offline: all but Home's three unfiltered ones. */
export function getCachedFeedName(feed: Feed): CachedFeedName | null {
  if (feed.kind === 'community') return feed.tag === null ? feed.kind : null;
  return feed.kind === 'friends' || feed.kind === 'creators' ? feed.kind : null;
}

/** Resolves to null when nothing is stored, or when it is a week old. */
export async function readCachedFeed(userId: string, name: CachedFeedName): Promise<CachedFeed | null> {
  const cachedFeed = await FEED_CACHES[name].read(userId);
  if (!cachedFeed || Date.now() - cachedFeed.savedAt < millisecondsInWeek) return cachedFeed;
  await FEED_CACHES[name].remove(userId);
  return null;
}

export function writeCachedFeed(
  userId: string,
  name: CachedFeedName,
  posts: CachedFeed['posts'],
): Promise<void> {
  return FEED_CACHES[name].write(userId, { savedAt: Date.now(), posts });
}

export function clearCachedFeeds(userId: string): Promise<unknown> {
  return Promise.all(Object.values(FEED_CACHES).map((cache) => cache.remove(userId)));
}
