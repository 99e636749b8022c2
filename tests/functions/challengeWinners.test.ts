import { users } from '@/functions/src/accounts/collections';
import { challenges } from '@/functions/src/challenges/collections';
import {
  NOTIFICATION_BATCH_SIZE,
  pickChallengeWinner,
  resumeEntrantNotifications,
} from '@/functions/src/challenges/pickChallengeWinner';
import { auditLog } from '@/functions/src/moderation/auditLog';
import { notifications } from '@/functions/src/notifications/writeNotification';

import { createModerator } from '../support/fixtures';
import {
  createBareChild,
  createBareEntries,
  createChallenge,
  createScreenedEntry,
  deleteChallenge,
  endChallenge,
} from '../support/playFixtures';

import { expectRefusal } from './helpers';

let moderator;
let challengeId;

beforeAll(async () => {
  moderator = await createModerator();
});

async function setUpChallenge() {
  challengeId = await createChallenge();
}

async function createEntry(state = 'published') {
  const { id: userId } = await createBareChild();
  return { userId, postId: await createScreenedEntry(challengeId, userId, { state }) };
}

function pickWinner(postId, now = Date.now()) {
  return pickChallengeWinner({ account: moderator, now }, { challengeId, postId });
}

function listResults() {
  return notifications.list(notifications.ref.where('refId', '==', challengeId));
}

describe('with a winner and another entrant', () => {
  let winner;
  let other;

  beforeAll(async () => {
    await setUpChallenge();
    [winner, other] = await Promise.all([createEntry(), createEntry()]);
    await endChallenge(challengeId);
    await pickWinner(winner.postId, 1000);
  });

  afterAll(() => deleteChallenge(challengeId));

  test('the challenge is closed with the winning post', async () => {
    expect(await challenges.get(challengeId)).toMatchObject({ state: 'closed', winnerPostId: winner.postId });
  });

  test('the winner gets the challengeWinner badge', async () => {
    expect((await users.get(winner.userId)).badges).toContain('challengeWinner');
  });

  test('each entrant is told their own result', async () => {
    const typesByUser = Object.fromEntries((await listResults()).map(({ userId, type }) => [userId, type]));

    expect(typesByUser).toEqual({ [winner.userId]: 'challengeWon', [other.userId]: 'challengeEnded' });
  });

  test('repeating the pick notifies no one again', async () => {
    await pickWinner(winner.postId, 2000);

    expect(await listResults()).toMatchObject([{ createdAt: 1000 }, { createdAt: 1000 }]);
  });

  test('another winner is refused', async () => {
    await expectRefusal(pickWinner(other.postId), 'alreadyDecided');
  });

  test('the pick is in the audit log', async () => {
    expect(await auditLog.list(auditLog.ref.where('targetId', '==', challengeId))).toMatchObject([
      { actorId: moderator.id, action: 'pickChallengeWinner', subjectId: winner.userId },
    ]);
  });
});

describe('with no winner', () => {
  beforeEach(setUpChallenge);
  afterEach(() => deleteChallenge(challengeId));

  test('a pending entry cannot win', async () => {
    const { postId } = await createEntry('pending');
    await endChallenge(challengeId);

    await expectRefusal(pickWinner(postId), 'notFound');
  });

  test('an open challenge cannot be closed', async () => {
    await expectRefusal(pickWinner(null), 'forbidden');
  });

  test('every entrant is notified, past one write batch', async () => {
    await createBareEntries(challengeId, NOTIFICATION_BATCH_SIZE + 1);
    await endChallenge(challengeId);

    await pickWinner(null);

    expect(await listResults()).toHaveLength(NOTIFICATION_BATCH_SIZE + 1);
  });

  test('the job notifies only the entrants whom an interrupted pick had not reached', async () => {
    await createBareEntries(challengeId, 2);
    await endChallenge(challengeId);
    await pickWinner(null, 1000);
    await createBareEntries(challengeId, 1);
    await challenges.doc(challengeId).update({ isNotificationPending: true });

    await resumeEntrantNotifications(Date.now());

    const results = await listResults();
    expect(results).toHaveLength(3);
    expect(results.filter(({ createdAt }) => createdAt === 1000)).toHaveLength(2);
  });
});
