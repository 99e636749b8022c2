// What users do in Groups, through the product's own server functions. The demo and the tests share these.
import { randomUUID } from 'node:crypto';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import type { GroupContent } from '@/domain/groups/schema';
import { EMPTY_MESSAGE_CONTENT, type MessageContent } from '@/domain/messages/schema';
import { createGroup } from '@/functions/src/groups/createGroup';
import { joinGroup } from '@/functions/src/groups/memberships';
import { messages } from '@/functions/src/messages/collections';
import { screenNewMessage } from '@/functions/src/messages/screenNewMessage';

/** Creates a Group that `members` join in their order, and returns its id. */
export async function submitGroup(
  owner: Account,
  content: GroupContent,
  members: Account[] = [],
  now = Date.now(),
): Promise<string> {
  const groupId = randomUUID();
  await createGroup({ account: owner, now }, { groupId, ...content });
  for (const [index, account] of members.entries()) {
    await joinGroup({ account, now: now + index + 1 }, { groupId });
  }
  return groupId;
}

/** Stores the document that the app writes, in a way that does not start the trigger's screening. */
export async function storeUnscreenedMessage(
  author: Account,
  groupId: string,
  content: Partial<MessageContent>,
  now = Date.now(),
): Promise<DocumentSnapshot> {
  const reference = messages.doc(randomUUID());
  // The trigger skips a message that is created with `isScreened` true, so it holds no lock on it.
  await reference.create({
    ...EMPTY_MESSAGE_CONTENT,
    ...content,
    groupId,
    authorId: author.id,
    state: 'pending',
    isScreened: true,
    sentAt: new Date(now),
  });
  await reference.update({ isScreened: false });
  return reference.get();
}

/** Stores a message, screens it, and returns its id. */
export async function submitMessage(
  author: Account,
  groupId: string,
  content: Partial<MessageContent>,
  now = Date.now(),
): Promise<string> {
  const snapshot = await storeUnscreenedMessage(author, groupId, content, now);
  await screenNewMessage(snapshot, now);
  return snapshot.id;
}
