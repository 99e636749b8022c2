import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { parents } from '../accounts/collections';

export async function findParentId(email: string, transaction?: Transaction): Promise<string | null> {
  const [parent] = await parents.list(parents.ref.where('email', '==', email).limit(1), transaction);
  return parent?.id ?? null;
}

/** Adds the child to the parent's record, creating it when `parentId` is null. Returns the record's id. */
export function linkChildToParent(
  transaction: Transaction,
  childId: string,
  email: string,
  parentId: string | null,
): string {
  const parentRef = parentId === null ? parents.ref.doc() : parents.doc(parentId);
  transaction.set(parentRef, { email, childIds: FieldValue.arrayUnion(childId) }, { merge: true });
  return parentRef.id;
}

/** Removes the child from the parent's record, and erases the e-mail address with the last child. */
export function unlinkChildFromParent(
  transaction: Transaction,
  childId: string,
  parent: { id: string; childIds: string[] },
): void {
  const childIds = parent.childIds.filter((id) => id !== childId);
  if (childIds.length === 0) transaction.delete(parents.doc(parent.id));
  else transaction.update(parents.doc(parent.id), { childIds });
}
