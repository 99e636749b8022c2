import { randomUUID } from 'node:crypto';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ChallengePrompt } from '@/domain/challenges/prompts';
import { getChallengeWindow } from '@/domain/challenges/schedule';
import { startJudging } from '@/functions/src/challenges/advanceChallenges';
import { submitCreatorChallenge } from '@/functions/src/challenges/creatorChallenges';
import { openDailyChallenge, scheduleChallenge } from '@/functions/src/challenges/dailyChallenge';
import { pickChallengeWinner } from '@/functions/src/challenges/pickChallengeWinner';
import { getConfig } from '@/functions/src/core/config';
import { getCaseId } from '@/functions/src/moderation/cases';

import { decidePost } from './actions';
import { decideCurrentCase } from './caseActions';
import { submitEntry } from './challengeActions';
import type { DemoAccounts, DemoName } from './demoAccounts';
import { DEMO_DRAWINGS } from './drawings';

interface DemoChallenge extends ChallengePrompt {
  state: 'open' | 'judging' | 'closed';
  /** The first entry of a closed challenge is its winner. */
  entries: [keyof typeof DEMO_DRAWINGS, DemoName][];
}

/** Today first, then each day before. BraveKoala42 has not entered today, so that a tour can. */
const DAILY_CHALLENGES: DemoChallenge[] = [
  {
    prompt: 'Draw a monster’s birthday party',
    pictureId: 'birthdayCake',
    state: 'open',
    entries: [
      ['fluffyMonster', 'frog'],
      ['balloonMonster', 'unicorn'],
      ['cakeMonster', 'penguin'],
      ['discoMonsters', 'fox'],
    ],
  },
  {
    prompt: 'Draw your dream snack',
    pictureId: 'pizza',
    state: 'judging',
    entries: [
      ['pancakeStack', 'panda'],
      ['skatingPizza', 'tiger'],
      ['moviePopcorn', 'frog'],
    ],
  },
  {
    prompt: 'Draw someone who lives in the sea',
    pictureId: 'whale',
    state: 'closed',
    entries: [
      ['seaTurtle', 'koala'],
      ['rainbowWhale', 'panda'],
    ],
  },
  {
    prompt: 'Draw an animal having a lazy day',
    pictureId: 'cat',
    state: 'closed',
    entries: [
      ['sleepingFox', 'fox'],
      ['gingerCat', 'unicorn'],
    ],
  },
];

/** Plays one day's challenge through to its `state`, with entries before `now`. Returns its `opensAt`. */
async function seedDailyChallenge(
  accounts: DemoAccounts,
  { state, entries, ...prompt }: DemoChallenge,
  now: number,
): Promise<number> {
  const { moderator } = accounts;
  const { date, opensAt, closesAt } = getChallengeWindow(now, getConfig().CHALLENGE_TIME_ZONE);
  await scheduleChallenge({ account: moderator, now: opensAt - millisecondsInHour }, { date, ...prompt });
  await openDailyChallenge(opensAt);

  const [winnerPostId = null] = await Promise.all(
    entries.map(async ([drawingName, authorName], index) => {
      const time = Math.max(opensAt, now - (40 + 70 * index) * millisecondsInMinute);
      const postId = await submitEntry(accounts[authorName], date, DEMO_DRAWINGS[drawingName], time);
      await decidePost(moderator, postId, { outcome: 'approved' }, time);
      return postId;
    }),
  );

  if (state !== 'open') await startJudging(date, closesAt);
  if (state === 'closed') {
    await pickChallengeWinner(
      { account: moderator, now: closesAt },
      { challengeId: date, postId: winnerPostId },
    );
  }
  return opensAt;
}

async function seedCreatorChallenge({ luna, moderator }: DemoAccounts, now: number): Promise<void> {
  const challengeId = randomUUID();
  await submitCreatorChallenge(
    { account: luna, now },
    { challengeId, prompt: 'Design a house for a unicorn', pictureId: 'unicorn', durationDays: 7 },
  );
  await decideCurrentCase(
    { account: moderator, now },
    { caseId: getCaseId('challenge', challengeId), decision: { outcome: 'approved' } },
  );
}

/** Runs before the scheduled jobs, which would open today's challenge with a catalogue prompt. */
export async function seedChallenges(accounts: DemoAccounts, now: number): Promise<void> {
  let time = now;
  for (const challenge of DAILY_CHALLENGES) {
    const opensAt = await seedDailyChallenge(accounts, challenge, time);
    time = opensAt - 4 * millisecondsInHour;
  }
  await seedCreatorChallenge(accounts, now - 5 * millisecondsInHour);
}
