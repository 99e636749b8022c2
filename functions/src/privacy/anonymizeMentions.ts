import { type DocumentData, FieldPath } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import { buildSearchPrefixes } from '@/domain/groups/search';
import type { MentionedUser } from '@/domain/posts/schema';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';

import { readPages } from './batches';
import { accountDeletions } from './collections';

const REPLACEMENT = 'someone';
const PAGE_SIZE = 2000;

interface TextSource {
  collection: string;
  /** Strings, or arrays of strings, in which a person can type a username. */
  textFields: string[];
  /** Returns the fields that derive from the text, given the anonymized `data`. */
  deriveFields?: (data: DocumentData, childId: string) => DocumentData;
}

function listOtherMentionedUsers({ mentionedUsers = [] }: DocumentData, childId: string): MentionedUser[] {
  return mentionedUsers.filter(({ id }: MentionedUser) => id !== childId);
}

const TEXT_SOURCES: TextSource[] = [
  {
    collection: 'posts',
    textFields: ['caption', 'tags'],
    deriveFields: (post, childId) => {
      const mentionedUsers = listOtherMentionedUsers(post, childId);
      return { mentionedUsers, mentions: mentionedUsers.map(({ id }) => id) };
    },
  },
  {
    collection: 'comments',
    textFields: ['text'],
    deriveFields: (comment, childId) => ({ mentionedUsers: listOtherMentionedUsers(comment, childId) }),
  },
  { collection: 'messages', textFields: ['text'] },
  {
    collection: 'groups',
    textFields: ['name', 'topic', 'description'],
    deriveFields: ({ name, topic }) => ({ searchPrefixes: buildSearchPrefixes({ name, topic }) }),
  },
  { collection: 'moderationCases', textFields: ['text', 'tags'] },
  { collection: 'notifications', textFields: ['subject'] },
  { collection: 'auditLog', textFields: ['detail'] },
];

function replaceUsername(value: string | string[], username: string): string | string[] {
  const pattern = new RegExp(username, 'gi');
  return Array.isArray(value)
    ? [...new Set(value.map((item) => item.replace(pattern, REPLACEMENT)))]
    : value.replace(pattern, REPLACEMENT);
}

function listMatchingFields(data: DocumentData, { textFields }: TextSource, username: string): string[] {
  return textFields.filter((field) => String(data[field]).toLowerCase().includes(username.toLowerCase()));
}

/** Starts after `lastScannedId`, and records its progress, so that a run that times out is not repeated. */
async function anonymizeSource(
  source: TextSource,
  { id, username }: Account,
  lastScannedId?: string,
): Promise<void> {
  const query = firestore
    .collection(source.collection)
    .select(...source.textFields)
    .orderBy(FieldPath.documentId());

  for await (const page of readPages(lastScannedId ? query.startAfter(lastScannedId) : query, PAGE_SIZE)) {
    const matches = page.filter(
      (snapshot) => listMatchingFields(snapshot.data(), source, username).length > 0,
    );
    for (const { ref } of matches) {
      // Read again, so that text which its author has since deleted is not written back.
      await firestore.runTransaction(async (transaction) => {
        const data = (await transaction.get(ref)).data() ?? {};
        const fields = listMatchingFields(data, source, username);
        if (fields.length === 0) return;
        const texts = Object.fromEntries(
          fields.map((field) => [field, replaceUsername(data[field], username)]),
        );
        transaction.update(ref, { ...texts, ...source.deriveFields?.({ ...data, ...texts }, id) });
      });
    }
    const lastOfFullPage = page[PAGE_SIZE - 1];
    if (lastOfFullPage)
      await accountDeletions.doc(id).update({ [`lastScannedIds.${source.collection}`]: lastOfFullPage.id });
  }
}

/**
 * Replaces the child's username, with or without an `@`, in what others wrote. Firestore cannot search
 * text, so this reads the text fields of every document in `TEXT_SOURCES`.
 */
export async function anonymizeMentions(childId: string): Promise<void> {
  const child = await accounts.get(childId);
  const { lastScannedIds } = await accountDeletions.get(childId);
  await Promise.all(
    TEXT_SOURCES.map((source) => anonymizeSource(source, child, lastScannedIds[source.collection])),
  );
}
