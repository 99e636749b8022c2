import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../core/firebase';

export interface UserDataSource {
  collection: string;
  /** The field that holds the user's uid. */
  ownerField: string;
  /**
   * The fields that an export holds, where `id` is the document's id. It is an allow-list, so that no
   * other child's words or uid can enter an archive. Absent when the documents are not exported.
   */
  exportedFields?: string[];
  /** Sorts the export. */
  timeField?: string;
}

export const POSTS_SOURCE: UserDataSource = {
  collection: 'posts',
  ownerField: 'authorId',
  exportedFields: [
    'id',
    'kind',
    'caption',
    'tags',
    'textStyle',
    'gifs',
    'quizResult',
    'groupId',
    'challengeId',
    'state',
    'rejectReason',
    'likeCount',
    'commentCount',
    'createdAt',
    'publishedAt',
  ],
  timeField: 'createdAt',
};

export const COMMENTS_SOURCE: UserDataSource = {
  collection: 'comments',
  ownerField: 'authorId',
  exportedFields: ['postId', 'text', 'state', 'rejectReason', 'createdAt'],
  timeField: 'createdAt',
};

export const MESSAGES_SOURCE: UserDataSource = {
  collection: 'messages',
  ownerField: 'authorId',
  exportedFields: ['groupId', 'text', 'stickerId', 'gifId', 'state', 'rejectReason', 'sentAt'],
  timeField: 'sentAt',
};

/** Every query that finds documents about one user. A deletion erases all of their results. */
export const USER_DATA_SOURCES: UserDataSource[] = [
  POSTS_SOURCE,
  COMMENTS_SOURCE,
  MESSAGES_SOURCE,
  { collection: 'media', ownerField: 'ownerId', exportedFields: ['id', 'kind', 'hasPhoto'] },
  { collection: 'likes', ownerField: 'userId', exportedFields: ['postId', 'createdAt'] },
  { collection: 'likeCounts', ownerField: 'userId' },
  { collection: 'follows', ownerField: 'userId', exportedFields: ['creatorId', 'createdAt'] },
  { collection: 'blocks', ownerField: 'userId', exportedFields: ['createdAt'] },
  { collection: 'blocks', ownerField: 'blockedUserId' },
  { collection: 'friendships', ownerField: 'fromUserId', exportedFields: ['status', 'createdAt'] },
  { collection: 'friendships', ownerField: 'toUserId' },
  // A deletion clears `authorId` first, so a Group that has other members is never erased.
  {
    collection: 'groups',
    ownerField: 'authorId',
    exportedFields: ['id', 'name', 'topic', 'description', 'state', 'createdAt'],
  },
  { collection: 'groupMembers', ownerField: 'userId', exportedFields: ['groupId', 'role', 'joinedAt'] },
  { collection: 'challengeEntries', ownerField: 'userId', exportedFields: ['challengeId', 'postId'] },
  {
    collection: 'quizAttempts',
    ownerField: 'userId',
    exportedFields: ['quizId', 'answers', 'resultKey', 'score', 'finishedAt'],
  },
  { collection: 'scores', ownerField: 'userId', exportedFields: ['gameId', 'value', 'createdAt'] },
  {
    collection: 'reports',
    ownerField: 'reporterId',
    exportedFields: ['targetType', 'reason', 'state', 'createdAt'],
  },
  // Without `text`: the case of a reported Group can hold the words of its former owner.
  { collection: 'moderationCases', ownerField: 'authorId', exportedFields: ['title', 'state', 'createdAt'] },
  // A deletion clears `subjectId` first, so the entries stay.
  { collection: 'auditLog', ownerField: 'subjectId', exportedFields: ['action', 'createdAt'] },
  {
    collection: 'notifications',
    ownerField: 'userId',
    exportedFields: ['type', 'subject', 'read', 'rejectReason', 'createdAt'],
  },
  { collection: 'notifications', ownerField: 'actorId' },
  { collection: 'consentLinks', ownerField: 'childId' },
  { collection: 'delayedNotices', ownerField: 'userId' },
  { collection: 'exportLinks', ownerField: 'childId' },
  { collection: 'inactivityWarnings', ownerField: 'childId', exportedFields: ['warnedAt'] },
];

export function queryUserData({ collection, ownerField }: UserDataSource, userId: string): Query {
  return firestore.collection(collection).where(ownerField, '==', userId);
}
