import { addMinutes } from 'date-fns/addMinutes';

import { signInCodes } from '@/functions/src/accounts/collections';
import { issueSignInCode, redeemSignInCode } from '@/functions/src/accounts/signInCodes';

import { callCommand, exchangeCustomToken } from '../support/callServer';
import {
  createChild,
  createModerator,
  createPendingChild,
  findFreeUsername,
  generateEmail,
  getParentEmail,
  getStaffEmail,
} from '../support/fixtures';
import { extractCode, listEmails, waitForEmail } from '../support/mailbox';

import { expectRefusal, readClaims, signUpTeen } from './helpers';

const WRONG_CODE = 'wrong';

function requestCode(login) {
  return callCommand(null, 'requestSignInCode', { login });
}

function verifyChildCode({ username }, code) {
  return callCommand(null, 'verifySignInCode', { login: { kind: 'child', username }, code });
}

/** Signs in with the code e-mailed to `address`, and returns the ID token's claims. */
async function signIn(login, address) {
  await requestCode(login);
  const code = extractCode(await waitForEmail(address, /sign-in code/));
  const { token } = await callCommand(null, 'verifySignInCode', { login, code });
  return readClaims(await exchangeCustomToken(token));
}

async function createChildWithCode(overrides = {}) {
  const child = await createChild(overrides);
  return { child, code: await issueSignInCode(child.id, Date.now()) };
}

test('a child signs in with the code e-mailed to their parent', async () => {
  const child = await createChild();

  const claims = await signIn({ kind: 'child', username: child.username }, await getParentEmail(child));

  expect(claims).toMatchObject({ sub: child.id, role: 'child', status: 'active', sessionVersion: 1 });
});

test('no code is sent to an address that has not consented', async () => {
  const child = await createPendingChild();

  await requestCode({ kind: 'child', username: child.username });

  expect(await signInCodes.find(child.id)).toBeNull();
});

test('a parent signs in with an e-mailed code', async () => {
  const child = await createChild();
  const email = await getParentEmail(child);

  expect(await signIn({ kind: 'parent', email }, email)).toMatchObject({
    sub: child.parentId,
    role: 'parent',
  });
});

test('a moderator signs in with an e-mailed code', async () => {
  const moderator = await createModerator();
  const email = await getStaffEmail(moderator);

  expect(await signIn({ kind: 'staff', email }, email)).toMatchObject({
    sub: moderator.id,
    role: 'moderator',
  });
});

test('a teenager signs in with their recovery code in lower case', async () => {
  const teen = await signUpTeen();

  expect(await verifyChildCode(teen, teen.recoveryCode.toLowerCase())).toHaveProperty('token');
});

test('a username and a code may be typed with stray characters', async () => {
  const { child, code } = await createChildWithCode();

  const response = await verifyChildCode(
    { username: ` @${child.username.toUpperCase()} ` },
    ` ${code.replace(' ', ' - ')}\n`,
  );

  expect(response).toHaveProperty('token');
});

test('a code is stored only as a hash', async () => {
  const { child } = await createChildWithCode();

  expect((await signInCodes.doc(child.id).get()).data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('a code works once', async () => {
  const { child, code } = await createChildWithCode();
  await verifyChildCode(child, code);

  await expectRefusal(verifyChildCode(child, code), 'codeInvalid');
});

test('a code sent twice at once works once', async () => {
  const { child, code } = await createChildWithCode();

  const results = await Promise.all([1, 2].map(() => redeemSignInCode(child.id, code, Date.now())));

  expect(results.sort()).toEqual([false, true]);
});

test('a new code voids the previous one', async () => {
  const { child, code } = await createChildWithCode();
  await issueSignInCode(child.id, Date.now());

  await expectRefusal(verifyChildCode(child, code), 'codeInvalid');
});

test('a code does not work for another child', async () => {
  const [{ code }, other] = await Promise.all([createChildWithCode(), createChildWithCode()]);

  await expectRefusal(verifyChildCode(other.child, code), 'codeInvalid');
});

test.each([
  [9, true],
  [10, false],
])('after %i minutes, acceptance of a code is %s', async (minuteCount, isAccepted) => {
  const { child, code } = await createChildWithCode();

  expect(await redeemSignInCode(child.id, code, addMinutes(Date.now(), minuteCount).getTime())).toBe(
    isAccepted,
  );
});

test.each([
  [4, true],
  [5, false],
])('after %i wrong attempts, acceptance of the right code is %s', async (attemptCount, isAccepted) => {
  const { child, code } = await createChildWithCode();
  for (let count = 0; count < attemptCount; count++) await redeemSignInCode(child.id, WRONG_CODE, Date.now());

  expect(await redeemSignInCode(child.id, code, Date.now())).toBe(isAccepted);
});

test('a code request for an unknown address succeeds and sends nothing', async () => {
  const email = generateEmail();

  expect(await requestCode({ kind: 'parent', email })).toBeNull();
  expect(await listEmails(email)).toEqual([]);
});

test('an unknown username is refused like a wrong code', async () => {
  await expectRefusal(verifyChildCode({ username: await findFreeUsername() }, WRONG_CODE), 'codeInvalid');
});

test('a sixth code request in an hour is refused, for an unknown login too', async () => {
  const login = { kind: 'staff', email: generateEmail() };
  for (let count = 0; count < 5; count++) await requestCode(login);

  await expectRefusal(requestCode(login), 'rateLimited');
});

test('a banned child with the right code is told of the ban', async () => {
  const { child, code } = await createChildWithCode({ status: 'banned' });

  await expectRefusal(verifyChildCode(child, code), 'banned');
});

test('a wrong code does not reveal a ban', async () => {
  const { child } = await createChildWithCode({ status: 'banned' });

  await expectRefusal(verifyChildCode(child, WRONG_CODE), 'codeInvalid');
});
