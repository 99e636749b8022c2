import { type DocumentData, type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { replaceUsername } from '@/domain/accounts/usernames';
import { buildSearchPrefixes } from '@/domain/groups/search';
import type { MentionedUser } from '@/domain/posts/schema';

import { accounts } from '../accounts/collections';
import { readPages } from '../core/batches';
import { firestore } from '../core/firebase';

import { backfillUsernameIndex, TEXT_COLLECTIONS, TEXT_FIELDS, type TextCollection } from './usernameIndex';

const REPLACEMENT = 'someone';

function listOtherMentionedUsers({ mentionedUsers = [] }: DocumentData, childId: string): MentionedUser[] {
  return mentionedUsers.filter(({ id }: MentionedUser) => id !== childId);
}

/** Each returns the fields that derive from the text, given the anonymized `data`. */
const FIELD_DERIVERS: Partial<Record<TextCollection, (data: DocumentData, childId: string) => DocumentData>> =
  {
    posts: (post, childId) => {
      const mentionedUsers = listOtherMentionedUsers(post, childId);
      return { mentionedUsers, mentions: mentionedUsers.map(({ id }) => id) };
    },
    comments: (comment, childId) => ({ mentionedUsers: listOtherMentionedUsers(comment, childId) }),
    groups: ({ name, topic }) => ({ searchPrefixes: buildSearchPrefixes({ name, topic }) }),
  };

function anonymizeValue(value: string | string[], username: string): string | string[] {
  return Array.isArray(value)
    ? [...new Set(value.map((item) => replaceUsername(item, username, REPLACEMENT)))]
    : replaceUsername(value, username, REPLACEMENT);
}

/** Reads in a transaction, so that text which its author has since deleted is not written back. */
function anonymizeDocument(
  collection: TextCollection,
  reference: DocumentReference,
  { id, username }: Account,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const data = (await transaction.get(reference)).data();
    if (!data) return;
    const texts = Object.fromEntries(
      TEXT_FIELDS[collection]
        .filter((field) => data[field])
        .map((field) => [field, anonymizeValue(data[field], username)]),
    );
    transaction.update(reference, {
      ...texts,
      ...FIELD_DERIVERS[collection]?.({ ...data, ...texts }, id),
      usernameKeys: FieldValue.arrayRemove(username.toLowerCase()),
    });
  });
}

/** Replaces the child's username, with or without an `@`, in what others wrote. */
export async function anonymizeMentions(childId: string): Promise<void> {
  await backfillUsernameIndex();
  const child = await accounts.get(childId);
  for (const collection of TEXT_COLLECTIONS) {
    const query = firestore
      .collection(collection)
      .where('usernameKeys', 'array-contains', child.username.toLowerCase());
    for await (const page of readPages(query.select())) {
      for (const { ref } of page) await anonymizeDocument(collection, ref, child);
    }
  }
}
