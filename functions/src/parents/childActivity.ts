import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { activityPageSchema, type ActivitySection } from '@/domain/parents/activity';

import { users } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { comments } from '../comments/collections';
import type { Collection } from '../core/defineCollection';
import { removeFriend } from '../friends/friendRequests';
import { scores } from '../games/collections';
import { groupMembers } from '../groups/collections';
import { messages } from '../messages/collections';
import { posts } from '../posts/collections';
import { deletePost } from '../posts/removePost';
import { quizAttempts } from '../quizzes/collections';

import {
  describeAttempt,
  describeComment,
  describeMembership,
  describeMessage,
  describePost,
  describeScore,
  type ItemFields,
} from './activityItems';
import { getOwnChild } from './children';
import { listSanctions } from './listSanctions';

/** Small, because each post carries its image. */
const PAGE_SIZE = 12;

type SectionReader = (
  child: Account,
  cursor: string | null,
) => Promise<{ items: ItemFields[]; nextCursor: string | null }>;

/** Reads the child's documents newest first. `cursor` is the id of the previous page's last document. */
function createPagedReader<Document extends { id: string }, Stored extends object>(
  collection: Collection<Document, Stored>,
  { ownerField, timeField }: { ownerField: string; timeField: string },
  describeDocument: (document: Document) => Promise<ItemFields>,
): SectionReader {
  return async (child, cursor) => {
    let query = collection.ref.where(ownerField, '==', child.id).orderBy(timeField, 'desc');
    if (cursor !== null) {
      const lastSnapshot = await collection.doc(cursor).get();
      if (lastSnapshot.get(ownerField) !== child.id) return { items: [], nextCursor: null };
      query = query.startAfter(lastSnapshot);
    }
    const documents = await collection.list(query.limit(PAGE_SIZE));
    return {
      items: await Promise.all(documents.map(describeDocument)),
      nextCursor: documents[PAGE_SIZE - 1]?.id ?? null,
    };
  };
}

function createUnpagedReader(listItems: (child: Account) => Promise<ItemFields[]>): SectionReader {
  return async (child) => ({ items: await listItems(child), nextCursor: null });
}

async function listFriends({ friendIds }: Account): Promise<ItemFields[]> {
  const friends = await Promise.all(friendIds.map((id) => users.find(id)));
  return friends
    .filter((friend) => friend !== null)
    .map(({ id, username, avatarId }) => ({ id, title: username, pictureId: avatarId }));
}

async function listGroups({ id }: Account): Promise<ItemFields[]> {
  const memberships = await groupMembers.list(groupMembers.ref.where('userId', '==', id));
  return Promise.all(memberships.map(describeMembership));
}

async function listScores({ id }: Account): Promise<ItemFields[]> {
  const bestScores = await scores.list(scores.ref.where('userId', '==', id));
  return Promise.all(bestScores.map(describeScore));
}

const SECTION_READERS: Record<ActivitySection, SectionReader> = {
  posts: createPagedReader(posts, { ownerField: 'authorId', timeField: 'createdAt' }, describePost),
  comments: createPagedReader(comments, { ownerField: 'authorId', timeField: 'createdAt' }, describeComment),
  messages: createPagedReader(messages, { ownerField: 'authorId', timeField: 'sentAt' }, describeMessage),
  quizzes: createPagedReader(
    quizAttempts,
    { ownerField: 'userId', timeField: 'finishedAt' },
    describeAttempt,
  ),
  friends: createUnpagedReader(listFriends),
  groups: createUnpagedReader(listGroups),
  scores: createUnpagedReader(listScores),
  sanctions: createUnpagedReader(({ id }) => listSanctions(id)),
};

export async function listChildActivity(
  { account }: CommandContext,
  { childId, section, cursor }: CommandRequest<'listChildActivity'>,
): Promise<CommandResponse<'listChildActivity'>> {
  const child = await getOwnChild(account, childId);
  return activityPageSchema.parse(await SECTION_READERS[section](child, cursor));
}

export async function removeChildPost(
  { account, now }: CommandContext,
  { childId, postId }: CommandRequest<'removeChildPost'>,
): Promise<void> {
  await deletePost({ account: await getOwnChild(account, childId), now }, { postId });
}

export async function removeChildFriend(
  { account, now }: CommandContext,
  { childId, friendId }: CommandRequest<'removeChildFriend'>,
): Promise<void> {
  await removeFriend({ account: await getOwnChild(account, childId), now }, { userId: friendId });
}
