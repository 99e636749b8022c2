import type { QuietHours } from '@/domain/accounts/quietHours';
import type { CommandRequest } from '@/domain/commands';

import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';

import { getOwnChild } from './children';
import { getQuietWindow } from './familyTime';

function buildStoredWindow(
  quietHours: QuietHours | null,
  now: number,
): { startsAt: Date; endsAt: Date } | null {
  if (!quietHours) return null;
  const { startsAt, endsAt } = getQuietWindow(quietHours, now);
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

export async function setQuietHours(
  { account, now }: CommandContext,
  { childId, quietHours }: CommandRequest<'setQuietHours'>,
): Promise<void> {
  await getOwnChild(account, childId);
  await accounts.doc(childId).update({ quietHours, quietWindow: buildStoredWindow(quietHours, now) });
}

/** Replaces each `quietWindow` that has ended with the next one. */
export function advanceQuietWindows(now: number): Promise<void> {
  return forEachDocument(accounts.ref.where('quietWindow.endsAt', '<=', new Date(now)), ({ id }) =>
    firestore.runTransaction(async (transaction) => {
      const child = await accounts.find(id, transaction);
      if (child)
        transaction.update(accounts.doc(id), { quietWindow: buildStoredWindow(child.quietHours, now) });
    }),
  );
}
