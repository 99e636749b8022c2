import '../support/isolatedProject';

import { runAccountDeletion, startAccountDeletion } from '@/functions/src/privacy/deleteChildAccount';
import { listDeletedChildren } from '@/scripts/restore/listDeletedChildren';

import { clearDatabase, readDatabase, restoreDatabase } from '../support/databaseSnapshots';
import { createChild, createPendingChild } from '../support/fixtures';

jest.mock('nodemailer', () => require('../support/mockMailer'));

afterAll(clearDatabase);

test('after a restore, only the child who was deleted since the backup is listed', async () => {
  const [deletedChild] = await Promise.all([createChild(), createChild(), createPendingChild()]);
  const backup = await readDatabase();
  await startAccountDeletion(deletedChild.id, Date.now());
  await runAccountDeletion(deletedChild.id, Date.now());

  await restoreDatabase(backup);

  expect(await listDeletedChildren()).toEqual([deletedChild.id]);
});
