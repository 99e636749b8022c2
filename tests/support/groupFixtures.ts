import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { subSeconds } from 'date-fns/subSeconds';

import { submitGroup } from '@/dev/demo/groupActions';
import { type Account, toAuthor } from '@/domain/accounts/schema';
import { EMPTY_MESSAGE_CONTENT } from '@/domain/messages/schema';
import { firestore } from '@/functions/src/core/firebase';
import { messages } from '@/functions/src/messages/collections';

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

/** Writes `texts` in one batch, oldest first and a second apart up to `now`, without screening. */
export async function storePublishedMessages(
  author: Account,
  groupId: string,
  texts: string[],
  now = Date.now(),
): Promise<void> {
  const batch = firestore.batch();
  for (const [index, text] of texts.entries()) {
    batch.create(messages.doc(randomUUID()), {
      ...EMPTY_MESSAGE_CONTENT,
      text,
      groupId,
      authorId: author.id,
      author: toAuthor(author),
      state: 'published',
      isScreened: true,
      sentAt: subSeconds(now, texts.length - index),
    });
  }
  await batch.commit();
}

/** Returns a word that no other Group has. Without vowels or digits, it cannot spell anything that is blocked. */
export function generateSearchWord(): string {
  const letters = [...randomUUID().slice(0, 8)].map((digit) => 'bdghjlmnpqrtvwxz'[parseInt(digit, 16)]);
  return `Zo${letters.join('')}`;
}
