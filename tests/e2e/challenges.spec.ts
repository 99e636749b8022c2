import '@/dev/backendEnvironment';

import { randomInt } from 'node:crypto';

import { decidePost } from '@/dev/demo/actions';
import { submitEntry } from '@/dev/demo/challengeActions';
import { challenges } from '@/functions/src/challenges/collections';
import { pickChallengeWinner } from '@/functions/src/challenges/pickChallengeWinner';
import { removePost } from '@/functions/src/posts/removePost';

import { expect, getVisibleText, pressButton, selectTab, test } from '../support/browser';
import { createChild, createCreator, createModerator, TINY_ARTWORK } from '../support/fixtures';
import { createChallenge, endChallenge } from '../support/playFixtures';
import { openDailyChallenge } from '../support/playSteps';
import { expectPendingNotice, listPostsBy, submitDrawing } from '../support/studioSteps';

/** Returns a challenge that is being judged, with one approved entry. */
async function createJudgedChallenge() {
  const prompt = `Draw ${randomInt(1000, 10_000)} ants`;
  const [challengeId, child, moderator] = await Promise.all([
    createChallenge({ prompt }),
    createChild(),
    createModerator(),
  ]);
  const postId = await submitEntry(child, challengeId, { artwork: TINY_ARTWORK });
  await decidePost(moderator, postId, { outcome: 'approved' });
  await endChallenge(challengeId);
  return { challengeId, prompt, postId, child, moderator };
}

test('acceptance 7: a second entry is refused with "one entry per day"', async ({ openApp }) => {
  const child = await createChild();
  const page = await openApp(child);
  await openDailyChallenge(page);
  await pressButton(page, 'Enter the challenge');
  await submitDrawing(page, 'My party monster');
  await expectPendingNotice(page);
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'Your entry is being checked')).toBeVisible();

  await pressButton(page, 'Enter the challenge');

  await expect(getVisibleText(page, /one entry per day/)).toBeVisible();
  expect(await listPostsBy(child)).toMatchObject([{ kind: 'challenge_entry' }]);
});

test('e2e moderator: picking a winner closes the challenge', async ({ openApp }) => {
  const { challengeId, prompt, postId, child, moderator } = await createJudgedChallenge();
  const page = await openApp(moderator);
  await selectTab(page, 'Challenges');
  await pressButton(page, new RegExp(prompt));

  await pressButton(page, `Picture by ${child.username}`);
  await pressButton(page, 'Pick as winner');

  await expect(getVisibleText(page, 'Winner picked')).toBeVisible();
  expect(await challenges.get(challengeId)).toMatchObject({ state: 'closed', winnerPostId: postId });
});

test('e2e challenge: a winner whose post is removed no longer shows', async ({ openApp }) => {
  const { challengeId, postId, child, moderator } = await createJudgedChallenge();
  await pickChallengeWinner({ account: moderator, now: Date.now() }, { challengeId, postId });
  await removePost(postId);
  const page = await openApp(child);

  await pressButton(page, /^Notifications/);
  await pressButton(page, /You won the challenge!/);

  await expect(getVisibleText(page, 'This challenge is over')).toBeVisible();
});

test('e2e creator: a new challenge waits for a moderator', async ({ openApp }) => {
  const page = await openApp(await createCreator());
  await pressButton(page, 'Create');
  await pressButton(page, /challenge$/i);

  await page.getByRole('textbox', { name: 'Prompt' }).fill('Draw a snail race');
  await pressButton(page, 'Send for review');

  await expect(page.getByRole('button', { name: /Draw a snail race/ })).toContainText('Being checked');
});
