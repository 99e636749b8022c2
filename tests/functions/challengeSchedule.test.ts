// The days here are in 2100, so that today's shared challenge is never touched.
import { advanceChallenges, startJudging } from '@/functions/src/challenges/advanceChallenges';
import { challenges } from '@/functions/src/challenges/collections';
import {
  listUpcomingChallenges,
  openDailyChallenge,
  scheduleChallenge,
  unscheduleChallenge,
} from '@/functions/src/challenges/dailyChallenge';
import { auditLog } from '@/functions/src/moderation/auditLog';

import { createModerator } from '../support/fixtures';
import { createChallenge } from '../support/playFixtures';

import { expectRefusal } from './helpers';

/** Daylight saving starts in New York on this date, so it has 23 hours. */
const DATE = '2100-03-14';
const OPENS_AT = Date.parse('2100-03-14T05:00:00Z');
const CLOSES_AT = Date.parse('2100-03-15T04:00:00Z');
const PROMPT = { prompt: 'Draw a snail race', pictureId: 'snail' };

let context;

beforeAll(async () => {
  context = { account: await createModerator(), now: OPENS_AT - 1 };
});

afterEach(() => challenges.doc(DATE).delete());

test('a day with no schedule opens with the prompt that the console showed for it', async () => {
  const [{ prompt }] = await listUpcomingChallenges(context);

  await openDailyChallenge(OPENS_AT);

  expect(await challenges.get(DATE)).toMatchObject({ state: 'open', prompt });
});

test('a challenge spans its local day across a daylight-saving change', async () => {
  await openDailyChallenge(OPENS_AT + 60_000);

  expect(await challenges.get(DATE)).toMatchObject({ opensAt: OPENS_AT, closesAt: CLOSES_AT });
});

test('a scheduled day opens with its latest prompt', async () => {
  await scheduleChallenge(context, { date: DATE, prompt: 'Draw a kite', pictureId: 'palette' });
  await scheduleChallenge(context, { date: DATE, ...PROMPT });

  await openDailyChallenge(OPENS_AT);

  expect(await challenges.get(DATE)).toMatchObject({ state: 'open', ...PROMPT });
});

test('the console lists a scheduled prompt', async () => {
  await scheduleChallenge(context, { date: DATE, ...PROMPT });

  expect((await listUpcomingChallenges(context))[0]).toEqual({ date: DATE, isScheduled: true, ...PROMPT });
});

test('an unscheduled day returns to the catalogue', async () => {
  await scheduleChallenge(context, { date: DATE, ...PROMPT });

  await unscheduleChallenge(context, { date: DATE });

  expect((await listUpcomingChallenges(context))[0]).toMatchObject({ date: DATE, isScheduled: false });
});

test('scheduling and unscheduling are in the audit log', async () => {
  const ownContext = { ...context, account: await createModerator() };
  await scheduleChallenge(ownContext, { date: DATE, ...PROMPT });
  await unscheduleChallenge(ownContext, { date: DATE });

  const entries = await auditLog.list(auditLog.ref.where('actorId', '==', ownContext.account.id));
  expect(entries.map(({ action }) => action).sort()).toEqual(['scheduleChallenge', 'unscheduleChallenge']);
});

test('a day that has started cannot be scheduled', async () => {
  await expectRefusal(
    scheduleChallenge({ ...context, now: OPENS_AT }, { date: DATE, ...PROMPT }),
    'dateNotSchedulable',
  );
});

test('a prompt with a link cannot be scheduled', async () => {
  const request = { date: DATE, ...PROMPT, prompt: 'Draw www.example.com' };

  await expectRefusal(scheduleChallenge(context, request), 'textBlocked');
});

test.each([
  [CLOSES_AT - 1, 'open'],
  [CLOSES_AT, 'judging'],
])('at %d the challenge is %s', async (now, expectedState) => {
  await openDailyChallenge(OPENS_AT);

  await startJudging(DATE, now);

  expect((await challenges.get(DATE)).state).toBe(expectedState);
});

test('a late run does not reopen a challenge that is being judged', async () => {
  await openDailyChallenge(OPENS_AT);
  await startJudging(DATE, CLOSES_AT);

  await openDailyChallenge(CLOSES_AT - 1);

  expect((await challenges.get(DATE)).state).toBe('judging');
});

test('the job moves a challenge whose time is up to judging', async () => {
  const challengeId = await createChallenge({ kind: 'creator', closesAt: new Date(Date.now() - 1) });

  await advanceChallenges(Date.now());

  expect((await challenges.get(challengeId)).state).toBe('judging');
  await challenges.doc(challengeId).delete();
});
