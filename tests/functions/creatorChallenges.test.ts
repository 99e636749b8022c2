import { randomUUID } from 'node:crypto';

import { decideCurrentCase } from '@/dev/demo/caseActions';
import { banUser } from '@/functions/src/accounts/banUser';
import { challenges } from '@/functions/src/challenges/collections';
import {
  removeChallengesByAuthor,
  submitCreatorChallenge,
} from '@/functions/src/challenges/creatorChallenges';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';

import { callCommand } from '../support/callServer';
import { createCreator, createModerator } from '../support/fixtures';

import { expectRefusal, listNotifications } from './helpers';

const APPROVAL_TIME = Date.parse('2100-01-01T12:00:00Z');

let moderator;
let creator;
let request;

beforeAll(async () => {
  moderator = await createModerator();
});

beforeEach(async () => {
  creator = await createCreator();
  request = { challengeId: randomUUID(), prompt: 'Draw a snail race', pictureId: 'snail', durationDays: 3 };
});

afterEach(() => removeChallengesByAuthor(creator.id));

function submitChallenge(fields = {}, account = creator) {
  return submitCreatorChallenge({ account, now: Date.now() }, { ...request, ...fields });
}

function decideChallenge(decision) {
  const caseId = getCaseId('challenge', request.challengeId);
  return decideCurrentCase({ account: moderator, now: APPROVAL_TIME }, { caseId, decision });
}

test('a submitted challenge waits in the creatorContent queue', async () => {
  await submitChallenge();

  expect(await moderationCases.get(getCaseId('challenge', request.challengeId))).toMatchObject({
    queue: 'creatorContent',
    title: '3-day challenge',
    text: 'Draw a snail race',
  });
});

test('an approved challenge runs for its length from the approval', async () => {
  await submitChallenge();

  await decideChallenge({ outcome: 'approved' });

  expect(await challenges.get(request.challengeId)).toMatchObject({
    state: 'open',
    closesAt: Date.parse('2100-01-04T12:00:00Z'),
  });
});

test('repeating a submission leaves an approved challenge open', async () => {
  await submitChallenge();
  await decideChallenge({ outcome: 'approved' });

  await submitChallenge();

  expect((await challenges.get(request.challengeId)).state).toBe('open');
});

test.each([
  ['challengeApproved', { outcome: 'approved' }, null],
  ['challengeRejected', { outcome: 'rejected', reason: 'spam' }, 'spam'],
])('the creator is notified with %s', async (type, decision, rejectReason) => {
  await submitChallenge();

  await decideChallenge(decision);

  expect(await listNotifications(creator.id, type)).toMatchObject([
    { refId: request.challengeId, rejectReason },
  ]);
});

test('a prompt with a phone number is refused', async () => {
  await expectRefusal(submitChallenge({ prompt: 'Draw and call 5551234567' }), 'textBlocked');
});

test.each([0, 8])('a length of %d days is refused', async (durationDays) => {
  await expectRefusal(
    callCommand(creator.id, 'submitCreatorChallenge', { ...request, durationDays }),
    'invalidRequest',
  );
});

test('a muted creator cannot submit a challenge', async () => {
  await expectRefusal(submitChallenge({}, { ...creator, status: 'muted' }), 'muted');
});

test('a moderator cannot submit a creator’s challenge', async () => {
  await expectRefusal(submitChallenge({}, moderator), 'forbidden');
});

test('a ban withdraws the creator’s challenge', async () => {
  await submitChallenge();
  await decideChallenge({ outcome: 'approved' });

  await banUser({ account: moderator, now: Date.now() }, { userId: creator.id, reason: 'Spam' });

  expect(await challenges.find(request.challengeId)).toBeNull();
});
