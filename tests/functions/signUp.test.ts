import { addHours } from 'date-fns/addHours';

import { accounts, recoveryCodes, usernames, users } from '@/functions/src/accounts/collections';
import { signUp } from '@/functions/src/accounts/signUp';

import { callCommand, exchangeCustomToken } from '../support/callServer';
import { createPendingChild, generateEmail, getParentEmail } from '../support/fixtures';
import { listEmails } from '../support/mailbox';

import { buildSignUpRequest, createAnonymousContext, expectRefusal, readClaims, signUpTeen } from './helpers';

async function getSignedInAccount({ token }) {
  return accounts.get(readClaims(await exchangeCustomToken(token)).sub);
}

async function submitSignUp(fields) {
  return callCommand(null, 'signUp', await buildSignUpRequest(fields));
}

test('a twelve-year-old waits for consent with everything off', async () => {
  const account = await getSignedInAccount(await submitSignUp({ age: 12 }));

  expect(account).toMatchObject({
    role: 'child',
    status: 'pending_consent',
    consentEmailState: 'sent',
    toggles: { chat: false, posting: false, filters: false },
  });
});

test('a pending child has no public profile', async () => {
  expect(await users.find((await createPendingChild()).id)).toBeNull();
});

test('the account that the child can read does not hold the parent’s address', async () => {
  const child = await createPendingChild();

  expect(JSON.stringify((await accounts.doc(child.id).get()).data())).not.toContain('@');
});

test('a teenager is active at once, without chat or selfie sharing', async () => {
  const account = await getSignedInAccount(await signUpTeen());

  expect(account).toMatchObject({
    status: 'active',
    hasSelfieConsent: false,
    toggles: { chat: false, posting: true, filters: true },
  });
});

test('a teenager gets a recovery code that is stored only as a hash', async () => {
  const teen = await signUpTeen();

  const stored = await recoveryCodes.doc((await getSignedInAccount(teen)).id).get();

  expect(teen.recoveryCode).toMatch(/^[2-9A-Z]{4} [2-9A-Z]{4} [2-9A-Z]{4}$/);
  expect(stored.data()).toEqual({ codeHash: expect.stringMatching(/^[0-9a-f]{64}$/) });
});

test('a child with a parent gets no recovery code', async () => {
  expect(await submitSignUp({})).toMatchObject({ recoveryCode: null });
});

test.each([
  [{ age: 15 }, 'tooOld'],
  [{ age: -1 }, 'birthDateInvalid'],
  [{ birthYearMonth: '2016-13' }, 'birthDateInvalid'],
  [{ age: 12, parentEmail: null }, 'emailInvalid'],
  [{ parentEmail: 'mom@family' }, 'emailInvalid'],
  [{ username: 'SamSmith12' }, 'usernameInvalid'],
  [{ avatarId: 'unknown' }, 'invalidRequest'],
])('a sign-up with %j is refused as %s', async (fields, code) => {
  await expectRefusal(submitSignUp(fields), code);
});

test('a refused sign-up leaves its username free', async () => {
  const request = await buildSignUpRequest({ age: 15 });

  await expectRefusal(callCommand(null, 'signUp', request), 'tooOld');

  expect(await usernames.find(request.username.toLowerCase())).toBeNull();
});

test('a messily typed address is normalized', async () => {
  const address = generateEmail();

  const account = await getSignedInAccount(
    await submitSignUp({ parentEmail: ` <${address.toUpperCase()}> ` }),
  );

  expect(await getParentEmail(account)).toBe(address);
});

test('a taken username is refused', async () => {
  const { username } = await createPendingChild();

  await expectRefusal(submitSignUp({ username }), 'usernameTaken');
});

test('a double tap creates one account and sends one e-mail', async () => {
  const request = await buildSignUpRequest();

  const responses = await Promise.all([1, 2].map(() => signUp(createAnonymousContext(), request)));

  const [first, second] = await Promise.all(responses.map(getSignedInAccount));
  expect(second.id).toBe(first.id);
  expect(await listEmails(request.parentEmail)).toHaveLength(1);
});

test('a teenager’s repeated request returns the same recovery code', async () => {
  const request = await buildSignUpRequest({ age: 14, parentEmail: null });
  const { recoveryCode } = await callCommand(null, 'signUp', request);

  expect(await callCommand(null, 'signUp', request)).toMatchObject({ recoveryCode });
});

test('a request repeated two hours later returns no session', async () => {
  const request = await buildSignUpRequest();
  await signUp(createAnonymousContext(), request);

  await expectRefusal(
    signUp(createAnonymousContext(addHours(Date.now(), 2).getTime()), request),
    'usernameTaken',
  );
});

test('siblings share one parent record', async () => {
  const child = await createPendingChild();

  const sibling = await createPendingChild({ parentEmail: await getParentEmail(child) });

  expect(sibling.parentId).toBe(child.parentId);
});
