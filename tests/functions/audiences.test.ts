import { COMMANDS } from '@/domain/commands';
import { accounts } from '@/functions/src/accounts/collections';

import { callCommand, callCommandWithToken, getIdToken } from '../support/callServer';
import { createChild, createCreator, createModerator, createPendingChild } from '../support/fixtures';

import { expectRefusal } from './helpers';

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

describe.each(CALLERS)('$name', ({ createToken, audiences = [], code = 'forbidden' }) => {
  let idToken;

  beforeAll(async () => {
    idToken = await createToken();
  });

  for (const name of SIGNED_IN_COMMANDS) {
    const isAllowed = audiences.includes(COMMANDS[name].audience);

    test(`${isAllowed ? 'may' : 'may not'} send ${name}`, async () => {
      await expectRefusal(
        callCommandWithToken(idToken, name, MALFORMED_REQUEST),
        isAllowed ? 'invalidRequest' : code,
      );
    });
  }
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
