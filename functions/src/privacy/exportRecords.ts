import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';

import { accounts, parents, users } from '../accounts/collections';
import { readPages } from '../core/batches';

import { queryUserData, type UserDataSource } from './userData';

const OMITTED_ACCOUNT_FIELDS = [
  'parentId',
  'parentInvitation',
  'friendIds',
  'hiddenUserIds',
  'sessionVersion',
];

export interface ExportedAccount {
  username: string;
  birthYearMonth: string | null;
  parentEmail: string | null;
  badges: string[];
  friendUsernames: string[];
}

/** A `JSON.stringify` replacer that writes times in ISO 8601. */
function replaceTimestamp(_key: string, value: unknown): unknown {
  return value instanceof Timestamp ? value.toDate().toISOString() : value;
}

export function formatJson(value: unknown): string {
  return JSON.stringify(value, replaceTimestamp, 2);
}

/** Returns the stored fields of the account that name no other user, with the usernames of its friends. */
export async function buildExportedAccount(child: Account): Promise<ExportedAccount> {
  // Unparsed, so that its times are still timestamps.
  const storedAccount = (await accounts.doc(child.id).get()).data() ?? {};
  const [parent, profile, ...friends] = await Promise.all([
    child.parentId === null ? null : parents.find(child.parentId),
    users.find(child.id),
    ...child.friendIds.map((id) => users.find(id)),
  ]);
  return {
    ...Object.fromEntries(
      Object.entries(storedAccount).filter(([key]) => !OMITTED_ACCOUNT_FIELDS.includes(key)),
    ),
    username: child.username,
    birthYearMonth: child.birthYearMonth,
    parentEmail: parent?.email ?? null,
    badges: profile?.badges ?? [],
    friendUsernames: friends.flatMap((friend) => (friend ? [friend.username] : [])),
  };
}

/** Yields pages of the child's documents in `source`, each reduced to `exportedFields`. */
export async function* readRecords(source: UserDataSource, childId: string): AsyncGenerator<DocumentData[]> {
  const { exportedFields = [], timeField } = source;
  const query = queryUserData(source, childId);
  for await (const page of readPages(timeField ? query.orderBy(timeField) : query)) {
    yield page.map((snapshot) =>
      Object.fromEntries(
        exportedFields.map((field) => [field, field === 'id' ? snapshot.id : (snapshot.get(field) ?? null)]),
      ),
    );
  }
}
