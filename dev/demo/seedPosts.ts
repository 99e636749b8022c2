import { millisecondsInMinute } from 'date-fns/constants';

import { decidePost, likePost, submitPost } from './actions';
import { DEMO_CHILD_NAMES, type DemoAccounts, type DemoName } from './demoAccounts';
import { DEMO_DRAWINGS } from './drawings';

type DrawingName = keyof typeof DEMO_DRAWINGS;

export type DemoPostIds = Partial<Record<DrawingName, string>>;

/** Newest first. */
const PUBLISHED_DRAWINGS: [DrawingName, DemoName][] = [
  ['rainbowWhale', 'panda'],
  ['sleepingFox', 'fox'],
  ['astronautCat', 'koala'],
  ['dreamyUnicorn', 'luna'],
  ['gingerCat', 'unicorn'],
  ['sunsetLighthouse', 'otter'],
  ['rainyFrog', 'frog'],
  ['ringedPlanet', 'koala'],
  ['soccerDinosaur', 'rex'],
  ['polarPenguins', 'penguin'],
  ['marshmallowDragon', 'koala'],
  ['glowingJellyfish', 'hoot'],
  ['platformGame', 'pixel'],
  ['guitarBear', 'leo'],
  ['cloudCastle', 'unicorn'],
  ['paintingSnail', 'luna'],
  ['sunflowerFamily', 'fox'],
  ['tallGiraffe', 'panda'],
  ['songbirds', 'otter'],
];

const PENDING_DRAWINGS: [DrawingName, DemoName][] = [
  ['tripleScoop', 'koala'],
  ['mushroomHouse', 'unicorn'],
  ['flyingSaucer', 'frog'],
  ['mountainCamp', 'fox'],
];

/** Returns a time that recedes faster with each `index`: minutes ago at first, days ago at the end. */
function getPostTime(now: number, index: number): number {
  return now - (12 + 14 * index ** 2) * millisecondsInMinute;
}

export async function seedPosts(accounts: DemoAccounts, now: number): Promise<DemoPostIds> {
  const postIds: DemoPostIds = {};
  for (const [index, [drawingName, authorName]] of PUBLISHED_DRAWINGS.entries()) {
    const time = getPostTime(now, index);
    const postId = await submitPost(accounts[authorName], DEMO_DRAWINGS[drawingName], time);
    await decidePost(accounts.moderator, postId, { outcome: 'approved' }, time);
    const likerNames = DEMO_CHILD_NAMES.filter((name) => name !== authorName).slice(
      index < 8 ? index % 4 : 5,
    );
    for (const name of likerNames) await likePost(accounts[name].id, postId, time + millisecondsInMinute);
    postIds[drawingName] = postId;
  }

  for (const [index, [drawingName, authorName]] of PENDING_DRAWINGS.entries()) {
    await submitPost(
      accounts[authorName],
      DEMO_DRAWINGS[drawingName],
      now - (index + 2) * millisecondsInMinute,
    );
  }

  const rejectedAt = getPostTime(now, 9);
  const rejectedPostId = await submitPost(accounts.koala, DEMO_DRAWINGS.robotHero, rejectedAt);
  await decidePost(accounts.moderator, rejectedPostId, { outcome: 'rejected', reason: 'spam' }, rejectedAt);
  return postIds;
}
