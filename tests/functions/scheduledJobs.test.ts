import { randomUUID } from 'node:crypto';

import { addHours, subHours } from 'date-fns';

import { accounts, signInCodes } from '@/functions/src/accounts/collections';
import { issueSignInCode } from '@/functions/src/accounts/signInCodes';
import { runScheduledJobs } from '@/functions/src/scheduledJobs';

import { createChild } from '../support/fixtures';

test.each([
  ['an expired mute ends', 'muted', -1, 'active'],
  ['a running mute continues', 'muted', 1, 'muted'],
  ['an expired mute does not end a ban', 'banned', -1, 'banned'],
])('%s', async (_description, status, remainingHours, expectedStatus) => {
  const { id } = await createChild({ status, mutedUntil: addHours(Date.now(), remainingHours) });

  await runScheduledJobs(Date.now());

  expect((await accounts.get(id)).status).toBe(expectedStatus);
});

test('an expired sign-in code is purged', async () => {
  const userId = randomUUID();
  await issueSignInCode(userId, subHours(Date.now(), 1).getTime());

  await runScheduledJobs(Date.now());

  expect(await signInCodes.find(userId)).toBeNull();
});
