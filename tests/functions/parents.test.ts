import { accounts } from '@/functions/src/accounts/collections';
import { redeemSignInCode } from '@/functions/src/accounts/signInCodes';

import { expectRefusal } from './helpers';
import { callCommand } from '../support/callServer';
import { createChild, createPendingChild, getParentEmail } from '../support/fixtures';

let child;

beforeEach(async () => {
  child = await createChild();
});

test('a parent lists only their consented children', async () => {
  await createPendingChild({ parentEmail: await getParentEmail(child) });

  expect(await callCommand(child.parentId, 'listChildren', null)).toMatchObject([{ id: child.id }]);
});

test.each([
  [{ chat: false }, { chat: false, posting: true, filters: true }],
  [{}, { chat: true, posting: true, filters: true }],
])('setting the toggles %j keeps the others', async (toggles, expectedToggles) => {
  await callCommand(child.parentId, 'setChildToggles', { childId: child.id, toggles });

  expect((await accounts.get(child.id)).toggles).toEqual(expectedToggles);
});

test('a parent creates a code that signs their child in', async () => {
  const { code } = await callCommand(child.parentId, 'createChildSignInCode', { childId: child.id });

  expect(await redeemSignInCode(child.id, code, Date.now())).toBe(true);
});

describe.each(['setChildToggles', 'createChildSignInCode'])('%s', (name) => {
  test('refuses another family’s child', async () => {
    const { id: childId } = await createChild();

    await expectRefusal(callCommand(child.parentId, name, { childId, toggles: {} }), 'notFound');
  });

  test('refuses a sibling who has no consent yet', async () => {
    const { id: childId } = await createPendingChild({ parentEmail: await getParentEmail(child) });

    await expectRefusal(callCommand(child.parentId, name, { childId, toggles: {} }), 'notFound');
  });
});
