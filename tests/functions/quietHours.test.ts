import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { getContext } from '@/dev/demo/actions';
import { isInQuietWindow } from '@/domain/accounts/quietHours';
import { accounts } from '@/functions/src/accounts/collections';
import { advanceQuietWindows, setQuietHours } from '@/functions/src/parents/quietHours';

import { callCommand } from '../support/callServer';
import { createChild, createPendingDrawing } from '../support/fixtures';
import { GROUP_CONTENT } from '../support/groupFixtures';
import { buildCurrentQuietHours } from '../support/parentFixtures';

import { expectRefusal } from './helpers';

async function createQuietChild(now = Date.now()) {
  const { id: childId, parentId } = await createChild();
  await setQuietHours(await getContext(parentId, now), { childId, quietHours: buildCurrentQuietHours() });
  return accounts.get(childId);
}

test('an upload is refused during quiet hours', async () => {
  await expectRefusal(createPendingDrawing(await createQuietChild()), 'quietHours');
});

test('a posting command is refused during quiet hours', async () => {
  const { id } = await createQuietChild();

  await expectRefusal(
    callCommand(id, 'createGroup', { groupId: randomUUID(), ...GROUP_CONTENT }),
    'quietHours',
  );
});

test('turning quiet hours off clears the window', async () => {
  const { id: childId, parentId } = await createQuietChild();

  await callCommand(parentId, 'setQuietHours', { childId, quietHours: null });

  expect(await accounts.get(childId)).toMatchObject({ quietHours: null, quietWindow: null });
});

test('the job replaces an ended window, even after days without a run', async () => {
  const { id } = await createQuietChild(subDays(Date.now(), 3).getTime());

  await advanceQuietWindows(Date.now());

  expect(isInQuietWindow((await accounts.get(id)).quietWindow, Date.now())).toBe(true);
});
