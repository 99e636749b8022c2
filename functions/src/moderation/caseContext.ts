import { EMPTY_MESSAGE_CONTENT } from '@/domain/messages/schema';
import type { CaseContext, ConversationEntry } from '@/domain/moderation/cases';
import type { ModerationCase } from '@/domain/moderation/schema';

import { challenges } from '../challenges/collections';
import { comments } from '../comments/collections';
import type { Collection } from '../core/defineCollection';
import { groups } from '../groups/collections';
import { messages } from '../messages/collections';
import { posts } from '../posts/collections';
import { quizzes } from '../quizzes/collections';
import { parseSubjectKey } from '../reports/reportCases';

const PRECEDING_COUNT = 3;
const FOLLOWING_COUNT = 2;

const EMPTY_CONTEXT: CaseContext = { post: null, group: null, pictureId: null, quiz: null, conversation: [] };

type ThreadEntry = Pick<ConversationEntry, 'id' | 'author' | 'text'> & { state: string };

interface Thread {
  field: 'postId' | 'groupId';
  id: string;
  orderField: 'createdAt' | 'sentAt';
}

/** Returns `target` between its published neighbors. Erased text is restored from the case's copy. */
async function listConversation<Entry extends ThreadEntry, Stored extends object>(
  collection: Collection<Entry, Stored>,
  { field, id, orderField }: Thread,
  target: Entry,
  { text, author }: ModerationCase,
): Promise<ConversationEntry[]> {
  const snapshot = await collection.doc(target.id).get();
  const thread = collection.ref.where(field, '==', id).where('state', '==', 'published');
  const [preceding, following] = await Promise.all([
    collection.list(thread.orderBy(orderField, 'desc').startAfter(snapshot).limit(PRECEDING_COUNT)),
    collection.list(thread.orderBy(orderField).startAfter(snapshot).limit(FOLLOWING_COUNT)),
  ]);
  return [...preceding.reverse(), { ...target, text, author }, ...following].map((entry) => ({
    ...EMPTY_MESSAGE_CONTENT,
    ...entry,
    isUnderReview: entry.id === target.id,
  }));
}

export async function getCaseContext(moderationCase: ModerationCase): Promise<CaseContext> {
  const { targetType, targetId } =
    moderationCase.targetType === 'report' ? parseSubjectKey(moderationCase.targetId) : moderationCase;

  if (targetType === 'post') return { ...EMPTY_CONTEXT, post: await posts.find(targetId) };
  if (targetType === 'group') return { ...EMPTY_CONTEXT, group: await groups.find(targetId) };
  if (targetType === 'quiz') {
    return { ...EMPTY_CONTEXT, quiz: (await quizzes.find(targetId))?.definition ?? null };
  }
  if (targetType === 'challenge') {
    return { ...EMPTY_CONTEXT, pictureId: (await challenges.find(targetId))?.pictureId ?? null };
  }

  const comment = targetType === 'comment' && (await comments.find(targetId));
  if (comment) {
    const thread: Thread = { field: 'postId', id: comment.postId, orderField: 'createdAt' };
    const conversation = await listConversation(comments, thread, comment, moderationCase);
    return { ...EMPTY_CONTEXT, conversation, post: await posts.find(comment.postId) };
  }

  const message = targetType === 'message' && (await messages.find(targetId));
  if (message) {
    const thread: Thread = { field: 'groupId', id: message.groupId, orderField: 'sentAt' };
    const conversation = await listConversation(messages, thread, message, moderationCase);
    return { ...EMPTY_CONTEXT, conversation, group: await groups.find(message.groupId) };
  }
  return EMPTY_CONTEXT;
}
