import { tz } from '@date-fns/tz';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { Query } from 'firebase-admin/firestore';

import type { CommandRequest, CommandResponse } from '@/domain/commands';

import type { CommandContext } from '../commands/context';
import { comments } from '../comments/collections';
import { friendships } from '../friends/collections';
import { messages } from '../messages/collections';
import { posts } from '../posts/collections';

import { getOwnChild } from './children';
import { getLocalTime } from './familyTime';

/** Returns the times of the documents in `collection` that `authorId` wrote from `startTime` on. */
async function listTimes(
  collection: Query,
  timeField: string,
  authorId: string,
  startTime: number,
): Promise<number[]> {
  const { docs } = await collection
    .where('authorId', '==', authorId)
    .where(timeField, '>=', new Date(startTime))
    .orderBy(timeField, 'desc')
    .select(timeField)
    .get();
  return docs.map((snapshot) => snapshot.get(timeField).toMillis());
}

/** A friendship is dated by its request. */
async function countNewFriends(childId: string, startTime: number): Promise<number> {
  const recentFriendships = friendships.ref.where('createdAt', '>=', new Date(startTime));
  const lists = await Promise.all(
    ['fromUserId', 'toUserId'].map((field) =>
      friendships.list(recentFriendships.where(field, '==', childId)),
    ),
  );
  return lists.flat().filter(({ status }) => status === 'accepted').length;
}

export async function getChildWeek(
  { account, now }: CommandContext,
  { childId, timeZone }: CommandRequest<'getChildWeek'>,
): Promise<CommandResponse<'getChildWeek'>> {
  await getOwnChild(account, childId);
  const firstDayOffset = 1 - daysInWeek;
  const weekStart = getLocalTime(now, timeZone, firstDayOffset);
  const [postTimes, commentTimes, messageTimes, newFriendCount] = await Promise.all([
    listTimes(posts.ref, 'createdAt', childId, weekStart),
    listTimes(comments.ref, 'createdAt', childId, weekStart),
    listTimes(messages.ref, 'sentAt', childId, weekStart),
    countNewFriends(childId, weekStart),
  ]);

  const times = [...postTimes, ...commentTimes, ...messageTimes];
  const days = Array.from({ length: daysInWeek }, (_, index) => {
    const dayStart = getLocalTime(now, timeZone, firstDayOffset + index);
    const dayEnd = getLocalTime(now, timeZone, firstDayOffset + index + 1);
    return {
      weekday: format(dayStart, 'EEEE', { in: tz(timeZone) }),
      count: times.filter((time) => time >= dayStart && time < dayEnd).length,
    };
  });
  return {
    days,
    postCount: postTimes.length,
    commentCount: commentTimes.length,
    messageCount: messageTimes.length,
    newFriendCount,
  };
}
