import { subHours } from 'date-fns/subHours';

import { approveChild } from '@/dev/demo/actions';
import { accounts } from '@/functions/src/accounts/collections';
import { createConsentLink } from '@/functions/src/consent/consentLinks';
import { sendConsentConfirmations } from '@/functions/src/consent/sendConsentConfirmations';

import { createChild, createPendingChild, getParentEmail } from '../support/fixtures';
import { extractLink, listEmails, waitForEmail } from '../support/mailbox';
import { submitPageForm } from '../support/parentFixtures';

async function approveHoursAgo(hourCount) {
  const child = await approveChild(
    await createPendingChild(),
    undefined,
    subHours(Date.now(), hourCount).getTime(),
  );
  await sendConsentConfirmations(Date.now());
  return { child, parentEmail: await getParentEmail(child) };
}

async function receiveRevokeLink() {
  const { child, parentEmail } = await approveHoursAgo(25);
  return { child, link: extractLink(await waitForEmail(parentEmail, /^You approved/)) };
}

test('no confirmation is sent within a day of the approval', async () => {
  const { parentEmail } = await approveHoursAgo(23);

  expect(await listEmails(parentEmail)).toHaveLength(1);
});

test('a sent confirmation is no longer due', async () => {
  const { child } = await receiveRevokeLink();

  expect((await accounts.get(child.id)).confirmationDueAt).toBeNull();
});

test('opening the revoke link changes nothing', async () => {
  const { child, link } = await receiveRevokeLink();

  const page = await (await fetch(`${link}&decision=revoke`)).text();

  expect(page).toContain(`Withdraw consent for ${child.username}?`);
  expect((await accounts.get(child.id)).status).toBe('active');
});

test('revoking deletes the account', async () => {
  const { child, link } = await receiveRevokeLink();

  await submitPageForm(link, { decision: 'revoke' });

  expect((await accounts.find(child.id))?.status ?? 'deleted').toBe('deleted');
});

test('the link to the selfie form cannot revoke', async () => {
  const link = await createConsentLink(await createChild(), Date.now(), 'selfieForm');

  expect((await submitPageForm(link, { decision: 'revoke' })).status).toBe(410);
});
