import '../support/isolatedProject';

import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { accounts, signInCodes } from '@/functions/src/accounts/collections';
import { issueSignInCode } from '@/functions/src/accounts/signInCodes';
import { firestore } from '@/functions/src/core/firebase';
import { forEachDocument } from '@/functions/src/core/forEachDocument';
import { inactivityWarnings } from '@/functions/src/privacy/collections';
import { deleteInactiveAccounts } from '@/functions/src/privacy/deleteInactiveAccounts';
import { runScheduledJobs } from '@/functions/src/scheduledJobs';

import { clearDatabase } from '../support/databaseSnapshots';
import { createBareChild } from '../support/playFixtures';
import { createDocuments } from '../support/privacyFixtures';

afterEach(clearDatabase);

test.each([
  ['an expired mute ends', 'muted', -1, 'active'],
  ['a running mute continues', 'muted', 1, 'muted'],
  ['an expired mute does not end a ban', 'banned', -1, 'banned'],
])('%s', async (_description, status, remainingHours, expectedStatus) => {
  const { id } = await createBareChild({ status, mutedUntil: addHours(Date.now(), remainingHours) });

  await runScheduledJobs(Date.now());

  expect((await accounts.get(id)).status).toBe(expectedStatus);
});

test('an expired sign-in code is purged', async () => {
  await issueSignInCode('user', subHours(Date.now(), 1).getTime());

  await runScheduledJobs(Date.now());

  expect(await signInCodes.find('user')).toBeNull();
});

describe('a job that fails', () => {
  beforeEach(() => firestore.doc('accounts/corrupt').set({ mutedUntil: new Date(0) }));

  test('is reported with its name and cause', async () => {
    await expect(runScheduledJobs(Date.now())).rejects.toThrow(/^Job expireMutes failed: .*ZodError/);
  });

  test('does not stop the others', async () => {
    await issueSignInCode('user', subHours(Date.now(), 1).getTime());

    await expect(runScheduledJobs(Date.now())).rejects.toThrow();

    expect(await signInCodes.find('user')).toBeNull();
  });
});

test('a document that fails does not block the later pages of its query', async () => {
  const items = firestore.collection('items');
  const batch = firestore.batch();
  for (let index = 0; index < 51; index++) batch.set(items.doc(), {});
  await batch.commit();
  const visit = jest.fn().mockRejectedValueOnce(new Error('The first visit failed.'));

  await expect(forEachDocument(items, visit)).rejects.toThrow('The first visit failed.');

  expect(visit).toHaveBeenCalledTimes(51);
});

test('invalid accounts do not stop the inactivity check of later ones', async () => {
  const now = Date.now();
  await createDocuments('accounts', 50, () => ({ role: 'child', createdAt: subDays(now, 500) }));
  const { id } = await createBareChild();
  await accounts.doc(id).update({ createdAt: subDays(now, 400) });

  await expect(deleteInactiveAccounts(now)).rejects.toThrow();

  expect(await inactivityWarnings.find(id)).not.toBeNull();
});
