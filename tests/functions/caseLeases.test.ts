import { decideCurrentCase } from '@/dev/demo/caseActions';
import { auditLog } from '@/functions/src/moderation/auditLog';
import { claimCases, listQueueSummaries } from '@/functions/src/moderation/claimCases';

import { createChild, createModerator } from '../support/fixtures';
import { createBareCases, deleteCases } from '../support/moderationFixtures';

const CASE_COUNT = 10;

let firstModerator;
let secondModerator;
let author;
let caseIds;

beforeEach(async () => {
  [firstModerator, secondModerator, author] = await Promise.all([
    createModerator(),
    createModerator(),
    createChild(),
  ]);
  // Older than every other case in the shared queue.
  caseIds = await createBareCases(author, 'groups', CASE_COUNT, -Date.now() - 60_000);
});

afterEach(() => deleteCases(caseIds));

async function claimIds(account, { now = Date.now(), ...request } = {}) {
  const claimedCases = await claimCases({ account, now }, { queue: 'groups', ...request });
  return claimedCases.map(({ id }) => id).filter((id) => caseIds.includes(id));
}

/** Approves what the moderator is handed until none of the test's cases is left, and returns their ids. */
async function clearQueue(account) {
  const decidedIds = [];
  for (
    let claimedIds = await claimIds(account);
    claimedIds.length > 0;
    claimedIds = await claimIds(account)
  ) {
    await decideCurrentCase(
      { account, now: Date.now() },
      { caseId: claimedIds[0], decision: { outcome: 'approved' } },
    );
    decidedIds.push(claimedIds[0]);
  }
  return decidedIds;
}

test('a second moderator is handed the oldest cases that the first does not hold', async () => {
  await claimIds(firstModerator);

  expect(await claimIds(secondModerator)).toEqual(caseIds.slice(4, 8));
});

test('a lease ends by itself after a minute', async () => {
  await claimIds(firstModerator);

  expect(await claimIds(secondModerator, { now: Date.now() + 60_000 })).toEqual(caseIds.slice(0, 4));
});

test('claiming again renews the leases', async () => {
  await claimIds(firstModerator);

  await claimIds(firstModerator, { now: Date.now() + 40_000 });

  expect(await claimIds(secondModerator, { now: Date.now() + 70_000 })).toEqual(caseIds.slice(4, 8));
});

test('moving to another queue releases the leases', async () => {
  await claimIds(firstModerator);

  await claimIds(firstModerator, { queue: 'text' });

  expect(await claimIds(secondModerator)).toEqual(caseIds.slice(0, 4));
});

test('a skipped case is replaced by the next one', async () => {
  await claimIds(firstModerator);

  expect(await claimIds(firstModerator, { skippedCaseIds: [caseIds[0]] })).toEqual(caseIds.slice(1, 5));
});

test('a skipped case goes to the next moderator', async () => {
  await claimIds(firstModerator);

  await claimIds(firstModerator, { skippedCaseIds: [caseIds[0]] });

  expect(await claimIds(secondModerator)).toEqual([caseIds[0], ...caseIds.slice(5, 8)]);
});

test('cases are found beyond the first page of the queue', async () => {
  expect(await claimIds(firstModerator, { skippedCaseIds: caseIds.slice(0, 7) })).toEqual(caseIds.slice(7));
});

test('a summary gives the time of its queue’s oldest case', async () => {
  const [oldestCase] = await claimCases({ account: firstModerator, now: Date.now() }, { queue: 'groups' });

  expect(await listQueueSummaries()).toContainEqual(
    expect.objectContaining({ queue: 'groups', oldestCreatedAt: oldestCase.createdAt }),
  );
});

test('two moderators working through one queue at once decide each case exactly once', async () => {
  const decidedIds = await Promise.all([clearQueue(firstModerator), clearQueue(secondModerator)]);

  expect(decidedIds.flat().sort()).toEqual([...caseIds].sort());
  expect(await auditLog.list(auditLog.ref.where('subjectId', '==', author.id))).toHaveLength(CASE_COUNT);
}, 90_000);
