import type { CommandRequest } from '@/domain/commands';
import { formatMessageContent } from '@/domain/messages/schema';
import type { UserContent } from '@/domain/moderation/userCommands';

import type { CommandContext } from '../commands/context';
import { comments } from '../comments/collections';
import type { Collection } from '../core/defineCollection';
import { firestore } from '../core/firebase';
import { groups } from '../groups/collections';
import { formatGroupText } from '../groups/groupRecords';
import { messages } from '../messages/collections';
import { writeAuditEntry } from '../moderation/auditLog';
import { posts } from '../posts/collections';
import { formatSubjectKey } from '../reports/reportCases';
import { REPORT_TARGETS } from '../reports/reportTargets';

import { listPage, type Page } from './listPage';

/** Returns what other users can see of `userId`, newest first. */
export function listUserContent(
  _context: CommandContext,
  { userId, contentType, cursor }: CommandRequest<'listUserContent'>,
): Promise<Page<UserContent>> {
  async function listContent<Item extends { id: string }, Stored extends object>(
    collection: Collection<Item, Stored>,
    toContent: (item: Item) => Omit<UserContent, 'id' | 'post'> & Partial<UserContent>,
  ): Promise<Page<UserContent>> {
    const query = collection.ref
      .where('authorId', '==', userId)
      .where('state', '==', contentType === 'group' ? 'active' : 'published')
      .orderBy(contentType === 'message' ? 'sentAt' : 'createdAt', 'desc');
    const { items, nextCursor } = await listPage(collection, query, cursor);
    return { items: items.map((item) => ({ id: item.id, post: null, ...toContent(item) })), nextCursor };
  }

  switch (contentType) {
    case 'post':
      return listContent(posts, (post) => ({ post, text: post.caption, createdAt: post.createdAt }));
    case 'comment':
      return listContent(comments, ({ text, createdAt }) => ({ text, createdAt }));
    case 'message':
      return listContent(messages, (message) => ({
        text: formatMessageContent(message),
        createdAt: message.sentAt,
      }));
    case 'group':
      return listContent(groups, (group) => ({ text: formatGroupText(group), createdAt: group.createdAt }));
  }
}

/** Removes published content as an upheld report does. Repeating it changes nothing. */
export function removeContent(
  { account, now }: CommandContext,
  { contentType, contentId, reason }: CommandRequest<'removeContent'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const target = REPORT_TARGETS[contentType];
    const content = await target.findContent(transaction, contentId);
    if (!content) return;

    await target.removeContent(transaction, contentId, reason, now);
    const targetId = formatSubjectKey({ targetType: contentType, targetId: contentId });
    writeAuditEntry(
      transaction,
      { actorId: account.id, action: 'removeContent', subjectId: content.authorId, targetId, detail: reason },
      now,
    );
  });
}
