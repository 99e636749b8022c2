import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts, usernames, users } from '@/functions/src/accounts/collections';
import { expireParentInvitations } from '@/functions/src/consent/decideConsent';
import { findParentId } from '@/functions/src/parents/parentRecords';

import { callCommand } from '../support/callServer';
import { createChild, generateEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';
import { submitPageForm } from '../support/parentFixtures';

import { expectRefusal, signUpTeen } from './helpers';

let teen;
let email;
let link;

beforeEach(async () => {
  const { username, recoveryCode } = await signUpTeen();
  teen = { id: (await usernames.get(toAlphanumericKey(username))).userId, username, recoveryCode };
  email = generateEmail();
  await callCommand(teen.id, 'inviteParent', { email });
  link = extractLink(await waitForEmail(email));
});

async function expectOnlyAddressErased() {
  expect(await accounts.get(teen.id)).toMatchObject({
    status: 'active',
    parentId: null,
    parentInvitation: null,
  });
  expect(await findParentId(email)).toBeNull();
}

test('approving puts the teenager in the parent’s dashboard', async () => {
  await submitPageForm(link, { decision: 'approve', chat: 'on' });

  expect(await callCommand(await findParentId(email), 'listChildren', null)).toMatchObject([
    { id: teen.id, toggles: { chat: true } },
  ]);
});

test('approving keeps the teenager’s profile', async () => {
  await users.doc(teen.id).update({ postCount: 3 });

  await submitPageForm(link, { decision: 'approve' });

  expect((await users.get(teen.id)).postCount).toBe(3);
});

test('approving voids the recovery code', async () => {
  await submitPageForm(link, { decision: 'approve' });

  const login = { kind: 'child', username: teen.username };
  await expectRefusal(
    callCommand(null, 'verifySignInCode', { login, code: teen.recoveryCode }),
    'codeInvalid',
  );
});

test('declining erases only the address', async () => {
  await submitPageForm(link, { decision: 'decline' });

  await expectOnlyAddressErased();
});

test('an unanswered invitation erases only the address', async () => {
  await accounts.doc(teen.id).update({ 'parentInvitation.expiresAt': new Date() });

  await expireParentInvitations(Date.now());

  await expectOnlyAddressErased();
});

test('inviting another address voids the first link', async () => {
  await callCommand(teen.id, 'inviteParent', { email: generateEmail() });

  expect((await submitPageForm(link, { decision: 'approve' })).status).toBe(410);
});

test('a child who has a parent cannot invite another', async () => {
  await expectRefusal(callCommand((await createChild()).id, 'inviteParent', { email }), 'forbidden');
});
