import type { Account } from '@/domain/accounts/schema';

import { parents, staff } from './collections';

/** Returns the record that holds the account's address, or null for a teenager with no parent. */
export async function findContact({ id, role, parentId }: Account): Promise<{ email: string } | null> {
  if (role === 'parent') return parents.find(id);
  if (role !== 'child') return staff.find(id);
  return parentId === null ? null : parents.find(parentId);
}
