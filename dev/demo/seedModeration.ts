import { appealPost } from '@/functions/src/moderation/appealPost';
import { muteUser, unmuteUser } from '@/functions/src/staff/muteUser';
import { subDays, subMinutes } from 'date-fns';

import { decidePost, submitPost } from './actions';
import { submitReport } from './commentActions';
import type { DemoAccounts } from './demoAccounts';
import { submitGroup, submitMessage } from './groupActions';
import { DEMO_DRAWINGS } from './drawings';

const BOARD_GAME_GROUP = {
  name: 'Best Players Only',
  topic: 'Board games',
  description: 'For people who always win. Beginners can watch.',
  iconId: 'gameController',
} as const;

async function seedGroupCases({ otter, fox, penguin }: DemoAccounts, now: number): Promise<void> {
  const getTime = (minutesAgo: number): number => subMinutes(now, minutesAgo).getTime();
  const groupId = await submitGroup(fox, BOARD_GAME_GROUP, [otter, penguin], getTime(60));
  await submitMessage(penguin, groupId, { text: 'I finally won a game of checkers!' }, getTime(30));
  const messageId = await submitMessage(fox, groupId, { text: 'Only because I let you win' }, getTime(29));
  await submitMessage(otter, groupId, { text: 'That is not very nice. Well done!' }, getTime(28));
  await submitMessage(otter, groupId, { text: 'Where do you live? Do not tell your parents' }, getTime(4));

  await submitReport(
    penguin.id,
    { targetType: 'message', targetId: messageId, reason: 'unkind' },
    getTime(25),
  );
  await submitReport(penguin.id, { targetType: 'group', targetId: groupId, reason: 'unkind' }, getTime(24));
}

async function seedPictureCases({ moderator, fox, penguin }: DemoAccounts, now: number): Promise<void> {
  const postedAt = subDays(now, 9).getTime();
  const reportedId = await submitPost(
    fox,
    { artwork: DEMO_DRAWINGS.fluffyMonster.artwork, caption: 'Boo!' },
    postedAt,
  );
  await decidePost(moderator, reportedId, { outcome: 'approved' }, postedAt);
  await submitReport(
    penguin.id,
    { targetType: 'post', targetId: reportedId, reason: 'scaryOrRude' },
    subMinutes(now, 18).getTime(),
  );

  const rejectedAt = subMinutes(now, 45).getTime();
  const appealedId = await submitPost(
    penguin,
    { artwork: DEMO_DRAWINGS.balloonMonster.artwork, caption: 'I drew this all by myself' },
    rejectedAt,
  );
  await decidePost(moderator, appealedId, { outcome: 'rejected', reason: 'spam' }, rejectedAt);
  await appealPost({ account: penguin, now: subMinutes(now, 40).getTime() }, { postId: appealedId });
}

/** Cases for the queues that other seeds leave empty, and a lifted mute for the audit log. */
export async function seedModeration(accounts: DemoAccounts, now: number): Promise<void> {
  await seedGroupCases(accounts, now);
  await seedPictureCases(accounts, now);

  const { moderator, fox } = accounts;
  await muteUser(
    { account: moderator, now },
    { userId: fox.id, hours: 24, reason: 'Teased another child in a Group chat.' },
  );
  await unmuteUser(
    { account: moderator, now: now + 1 },
    { userId: fox.id, reason: 'Said sorry to the other child.' },
  );
}
