import {
  collection,
  doc,
  FieldPath,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { MAX_IN_VALUES } from '@/domain/documents';
import {
  getMembershipId,
  type Group,
  type GroupMember,
  groupMemberSchema,
  groupSchema,
} from '@/domain/groups/schema';

import { combineLiveQueries } from './firebase/combineLiveQueries';
import { fetchDocuments, type LiveQuery, watchDocument, watchDocuments } from './firebase/reads';

const SEARCH_RESULT_LIMIT = 20;

function queryActiveGroups(firestore: Firestore): Query {
  return query(collection(firestore, 'groups'), where('state', '==', 'active'));
}

function queryMembers(firestore: Firestore, groupId: string): Query {
  return query(collection(firestore, 'groupMembers'), where('groupId', '==', groupId));
}

function sortByMemberCount(groups: Group[]): Group[] {
  return groups.sort((a, b) => b.memberCount - a.memberCount);
}

/** Fetches the results of `source` whose `field` is one of `userIds`, however many those are. */
async function fetchByUserIds<Item>(
  schema: z.ZodType<Item>,
  source: Query,
  field: string,
  userIds: string[],
): Promise<Item[]> {
  const requests: Promise<Item[]>[] = [];
  for (let start = 0; start < userIds.length; start += MAX_IN_VALUES) {
    const filter = where(field, 'in', userIds.slice(start, start + MAX_IN_VALUES));
    requests.push(fetchDocuments(schema, query(source, filter)));
  }
  return (await Promise.all(requests)).flat();
}

/** Delivers null for a Group that is missing or that the rules hide, such as an archived one. */
export function watchGroup(firestore: Firestore, groupId: string): LiveQuery<Group | null> {
  const liveQuery = watchDocument(groupSchema, doc(firestore, 'groups', groupId));
  return ({ onData, onError }) =>
    liveQuery({
      onData,
      onError: (error, isFinal) => (error.code === 'forbidden' ? onData(null) : onError(error, isFinal)),
    });
}

/** Follows the user's memberships, and the Group of each. */
export function watchMyGroups(firestore: Firestore, userId: string): LiveQuery<Group[]> {
  const watchMemberships = watchDocuments(
    groupMemberSchema,
    query(collection(firestore, 'groupMembers'), where('userId', '==', userId)),
  );
  return ({ onData, onError }) => {
    let stopGroupListeners: (() => void) | undefined;
    const stopMembershipListener = watchMemberships({
      onData: (memberships) => {
        const stopPreviousListeners = stopGroupListeners;
        const watchGroups = combineLiveQueries(
          memberships.map(({ groupId }) => watchGroup(firestore, groupId)),
        );
        stopGroupListeners = watchGroups({
          onData: (groups) => onData(groups.filter((group) => group !== null)),
          onError,
        });
        // Stopped last, so that the SDK shares the unchanged listeners and reads nothing again.
        stopPreviousListeners?.();
      },
      onError,
    });
    return () => {
      stopMembershipListener();
      stopGroupListeners?.();
    };
  };
}

export function watchMembership(
  firestore: Firestore,
  groupId: string,
  userId: string,
): LiveQuery<GroupMember | null> {
  return watchDocument(groupMemberSchema, doc(firestore, 'groupMembers', getMembershipId(groupId, userId)));
}

/** The longest-standing member first. */
export function watchMembers(firestore: Firestore, groupId: string): LiveQuery<GroupMember[]> {
  return watchDocuments(groupMemberSchema, query(queryMembers(firestore, groupId), orderBy('joinedAt')));
}

export async function countMembersAmong(
  firestore: Firestore,
  groupId: string,
  userIds: string[],
): Promise<number> {
  return (await fetchByUserIds(groupMemberSchema, queryMembers(firestore, groupId), 'userId', userIds))
    .length;
}

export async function fetchGroupsByOwners(firestore: Firestore, ownerIds: string[]): Promise<Group[]> {
  return sortByMemberCount(
    await fetchByUserIds(groupSchema, queryActiveGroups(firestore), 'ownerId', ownerIds),
  );
}

/** Returns Groups in which each of `words` starts a word; without `words`, the largest Groups. */
export async function searchGroups(firestore: Firestore, words: string[]): Promise<Group[]> {
  // A sort on the server would need a composite index for every prefix.
  const constraints =
    words.length > 0
      ? words.map((word) => where(new FieldPath('searchPrefixes', word), '==', true))
      : [orderBy('memberCount', 'desc')];
  const source = query(queryActiveGroups(firestore), ...constraints, limit(SEARCH_RESULT_LIMIT));
  return sortByMemberCount(await fetchDocuments(groupSchema, source));
}
