import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';

import { PARENT_COMMANDS } from '@/domain/parents/commands';
import { authorizeCaller } from '@/functions/src/accounts/authorizeCaller';
import { accounts } from '@/functions/src/accounts/collections';
import { redeemSignInCode } from '@/functions/src/accounts/signInCodes';

import { callCommand, callCommandWithToken, getIdToken } from '../support/callServer';
import { createChild, createPendingChild, getParentEmail } from '../support/fixtures';

import { expectRefusal } from './helpers';

test('a parent lists only their consented children', async () => {
  const child = await createChild();
  await createPendingChild({ parentEmail: await getParentEmail(child) });

  expect(await callCommand(child.parentId, 'listChildren', null)).toMatchObject([{ id: child.id }]);
});

test.each([
  [{ chat: false }, { chat: false, posting: true, filters: true }],
  [{}, { chat: true, posting: true, filters: true }],
])('setting the toggles %j keeps the others', async (toggles, expectedToggles) => {
  const child = await createChild();

  await callCommand(child.parentId, 'setChildToggles', { childId: child.id, toggles });

  expect((await accounts.get(child.id)).toggles).toEqual(expectedToggles);
});

test('a parent creates a code that signs their child in', async () => {
  const child = await createChild();
  const { code } = await callCommand(child.parentId, 'createChildSignInCode', { childId: child.id });

  expect(await redeemSignInCode(child.id, code, Date.now())).toBe(true);
});

test('signing out everywhere ends the child’s session', async () => {
  const child = await createChild();
  const idToken = await getIdToken(child.id);

  await callCommand(child.parentId, 'signOutChildEverywhere', { childId: child.id });

  await expectRefusal(callCommandWithToken(idToken, 'setAvatar', { avatarId: 'fox' }), 'sessionEnded');
});

describe('the idle timeout', () => {
  const signInTime = Date.now();
  let child;

  beforeEach(async () => {
    child = await createChild();
  });

  function authorizeParent(minuteOffset, authTime = signInTime) {
    const token = { uid: child.parentId, sessionVersion: 1, auth_time: getUnixTime(authTime) };
    const now = addMinutes(signInTime, minuteOffset).getTime();
    return authorizeCaller(token, { roles: ['parent'], statuses: ['active'] }, now);
  }

  test('ends a session 10 minutes after its last command', async () => {
    await authorizeParent(1);

    await expectRefusal(authorizeParent(11), 'sessionEnded');
  });

  test('restarts with each command', async () => {
    await authorizeParent(9);

    expect(await authorizeParent(18)).toMatchObject({ id: child.parentId });
  });

  test('is not restarted by a sign-in on another device', async () => {
    await authorizeParent(9, addMinutes(signInTime, 9));

    await expectRefusal(authorizeParent(11), 'sessionEnded');
  });
});

/** Valid for every command that names a child, since each schema drops the fields that it does not have. */
const REQUEST_FIELDS = {
  toggles: {},
  quietHours: null,
  timeZone: 'UTC',
  section: 'posts',
  cursor: null,
  postId: 'post',
  friendId: 'friend',
  photoBase64: '',
};

const CHILD_COMMAND_NAMES = Object.keys(PARENT_COMMANDS).filter(
  (name) => PARENT_COMMANDS[name].request.shape?.childId,
);

describe('a command that names a child', () => {
  let child;
  let otherChild;
  let pendingSibling;

  beforeAll(async () => {
    [child, otherChild] = await Promise.all([createChild(), createChild()]);
    pendingSibling = await createPendingChild({ parentEmail: await getParentEmail(child) });
  });

  function expectNoChild(name, { id: childId }) {
    return expect(callCommand(child.parentId, name, { childId, ...REQUEST_FIELDS })).rejects.toMatchObject({
      code: 'notFound',
      message: expect.stringContaining('has no consented child'),
    });
  }

  test.each(CHILD_COMMAND_NAMES)('%s refuses another family’s child', async (name) => {
    await expectNoChild(name, otherChild);
  });

  test.each(CHILD_COMMAND_NAMES)('%s refuses a sibling who has no consent yet', async (name) => {
    await expectNoChild(name, pendingSibling);
  });
});
