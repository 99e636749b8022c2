import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { submitGroup } from '@/dev/demo/groupActions';
import type { Account } from '@/domain/accounts/schema';

import { createChild } from './fixtures';

export const GROUP_CONTENT = {
  name: 'Kite Flyers',
  topic: 'Kites',
  description: 'We draw and fly kites.',
  iconId: 'rainbow',
} as const;

export function createChildren(childCount: number): Promise<Account[]> {
  return Promise.all(Array.from({ length: childCount }, () => createChild()));
}

/** Returns the id of a Group that `members` joined in their order. It is active if its text is clean. */
export function createTestGroup(owner: Account, members: Account[] = [], fields = {}): Promise<string> {
  return submitGroup(owner, { ...GROUP_CONTENT, ...fields }, members);
}

export async function createOwnedGroups(owner: Account, groupCount: number): Promise<void> {
  for (let index = 0; index < groupCount; index++) await createTestGroup(owner);
}

/** Returns a word that no other Group has. Without vowels or digits, it cannot spell anything that is blocked. */
export function generateSearchWord(): string {
  const letters = [...randomUUID().slice(0, 8)].map((digit) => 'bdghjlmnpqrtvwxz'[parseInt(digit, 16)]);
  return `Zo${letters.join('')}`;
}
