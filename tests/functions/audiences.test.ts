import { COMMANDS } from '@/domain/commands';
import { AUDIENCES } from '@/domain/commands/defineCommand';
import { accounts } from '@/functions/src/accounts/collections';
import { dispatchCommand } from '@/functions/src/commands/dispatchCommand';

import { callCommand, callCommandWithToken, getIdToken } from '../support/callServer';
import { createChild, createCreator, createModerator, createPendingChild } from '../support/fixtures';

import { expectRefusal, readClaims } from './helpers';

/** No command accepts it, so `invalidRequest` shows that the caller was authorized, and nothing changes. */
const MALFORMED_REQUEST = 'malformed';

const SIGNED_IN_COMMANDS = Object.keys(COMMANDS).filter((name) => COMMANDS[name].audience !== 'anonymous');

async function signIn(accountPromise) {
  return getIdToken((await accountPromise).id);
}

/** Returns a child's ID token from before `fields` changed. */
async function signInBeforeChange(fields) {
  const { id } = await createChild();
  const idToken = await getIdToken(id);
  await accounts.doc(id).update(fields);
  return idToken;
}

/** Returns a moderator's ID token from before they were revoked. */
async function signInBeforeRevocation() {
  const { id } = await createModerator();
  const idToken = await getIdToken(id);
  await callCommand((await createModerator()).id, 'revokeStaff', { userId: id, reason: 'Left the team' });
  return idToken;
}

const CALLERS = [
  { name: 'a signed-out client', createToken: () => null, code: 'sessionEnded' },
  {
    name: 'a stale session',
    createToken: () => signInBeforeChange({ sessionVersion: 2 }),
    code: 'sessionEnded',
  },
  { name: 'a banned child', createToken: () => signInBeforeChange({ status: 'banned' }), code: 'banned' },
  { name: 'a deleted child', createToken: () => signInBeforeChange({ status: 'deleted' }) },
  { name: 'a revoked moderator', createToken: signInBeforeRevocation },
  { name: 'a pending child', createToken: () => signIn(createPendingChild()), audiences: ['pendingChild'] },
  { name: 'a child', createToken: () => signIn(createChild()), audiences: ['child', 'member'] },
  {
    name: 'a creator',
    createToken: () => signIn(createCreator()),
    audiences: ['member', 'creatorOrModerator'],
  },
  {
    name: 'a moderator',
    createToken: () => signIn(createModerator()),
    audiences: ['moderator', 'creatorOrModerator'],
  },
  {
    name: 'a parent',
    createToken: async () => getIdToken((await createChild()).parentId),
    audiences: ['parent'],
  },
];

/** Dispatches in-process, because 60 commands for each caller are slow through the Functions emulator. */
function getRefusalCode(token, name: string) {
  const call = { data: { name, request: MALFORMED_REQUEST }, auth: token && { token } };
  return dispatchCommand(AUDIENCES[COMMANDS[name].audience].callable, call).catch(
    (error) => error.details?.code,
  );
}

describe.each(CALLERS)('$name', ({ createToken, audiences = [], code = 'forbidden' }) => {
  let idToken;
  let token;

  function getExpectedCode(name: string) {
    return audiences.includes(COMMANDS[name].audience) ? 'invalidRequest' : code;
  }

  beforeAll(async () => {
    idToken = await createToken();
    token = idToken && { ...readClaims(idToken), uid: readClaims(idToken).sub };
  });

  test.each(SIGNED_IN_COMMANDS.map((name) => [getExpectedCode(name), name]))(
    'gets %s from %s',
    async (expectedCode, name) => {
      expect(await getRefusalCode(token, name)).toBe(expectedCode);
    },
  );

  test.each(['setAvatar', 'listChildren', 'banUser'])('gets the same from %s over HTTP', async (name) => {
    await expectRefusal(callCommandWithToken(idToken, name, MALFORMED_REQUEST), getExpectedCode(name));
  });
});

test.each(['banUser', 'decideCase'])('%s is closed to creators', async (name) => {
  await expectRefusal(callCommand((await createCreator()).id, name, MALFORMED_REQUEST), 'forbidden');
});

test('a callable refuses the commands of another callable', async () => {
  const idToken = await signIn(createModerator());

  await expectRefusal(
    callCommandWithToken(idToken, 'banUser', MALFORMED_REQUEST, 'handleAuthCommand'),
    'forbidden',
  );
});

test('an unknown command is an invalid request', async () => {
  await expectRefusal(callCommandWithToken(null, 'constructor', null, 'handleAuthCommand'), 'invalidRequest');
});
