import { accounts } from '@/functions/src/accounts/collections';
import { auth } from '@/functions/src/core/firebase';
import { forEachDocument } from '@/functions/src/core/forEachDocument';

/**
 * Returns the uids of the children whom a restored backup brought back. A deletion also removes the
 * Auth user, which a Firestore restore does not touch, so these are the accounts that have none.
 */
export async function listDeletedChildren(): Promise<string[]> {
  const childIds: string[] = [];
  await forEachDocument(accounts.ref.where('role', '==', 'child'), async ({ id }) => {
    const { users } = await auth.getUsers([{ uid: id }]);
    if (users.length === 0) childIds.push(id);
  });
  return childIds;
}
