import type { PostComment } from '@/domain/comments/schema';
import type { Score } from '@/domain/games/scores';
import type { GroupMember } from '@/domain/groups/schema';
import { formatMessageContent, type Message } from '@/domain/messages/schema';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import type { ActivityItem } from '@/domain/parents/activity';
import { hasImage, type Post } from '@/domain/posts/schema';
import { describeOutcome } from '@/domain/quizzes/describeOutcome';
import type { QuizAttempt } from '@/domain/quizzes/quiz';

import { games } from '../games/collections';
import { groups } from '../groups/collections';
import { findRendition } from '../media/mediaRecords';
import { POST_KIND_LABELS } from '../posts/screenPost';
import { quizzes } from '../quizzes/collections';

/** `activityItemSchema` supplies the omitted fields. */
export type ItemFields = Pick<ActivityItem, 'id' | 'title'> & Partial<ActivityItem>;

function getModerationFields({
  state,
  rejectReason,
}: Pick<Post, 'state' | 'rejectReason'>): Pick<ActivityItem, 'state' | 'rejectLabel'> {
  return {
    state,
    rejectLabel: state === 'rejected' && rejectReason ? REJECT_REASONS[rejectReason].label : null,
  };
}

async function appendGroupName(title: string, groupId: string | null): Promise<string> {
  if (groupId === null) return title;
  return `${title} in ${(await groups.find(groupId))?.name || 'a Group'}`;
}

export async function describePost(post: Post): Promise<ItemFields> {
  const bytes = hasImage(post) ? await findRendition(post.id, 'feed') : null;
  const quizText = post.quizResult && `${post.quizResult.quizTitle}: ${post.quizResult.title}`;
  return {
    id: post.id,
    title: await appendGroupName(POST_KIND_LABELS[post.kind], post.groupId),
    text: [quizText, post.caption, ...post.tags.map((tag) => `#${tag}`)].filter(Boolean).join(' '),
    time: post.createdAt,
    pictureId: post.textStyle?.pictureId ?? null,
    image: bytes && { uri: `data:image/webp;base64,${bytes.toString('base64')}`, gifs: post.gifs },
    ...getModerationFields(post),
  };
}

export async function describeComment(comment: PostComment): Promise<ItemFields> {
  const { id, groupId, text, createdAt } = comment;
  const title = await appendGroupName('Comment', groupId);
  return { id, title, text, time: createdAt, ...getModerationFields(comment) };
}

export async function describeMessage(message: Message): Promise<ItemFields> {
  return {
    id: message.id,
    title: await appendGroupName('Message', message.groupId),
    text: formatMessageContent(message),
    time: message.sentAt,
    pictureId: message.stickerId,
    ...getModerationFields(message),
  };
}

export async function describeMembership({ groupId, role, joinedAt }: GroupMember): Promise<ItemFields> {
  const { name, topic, iconId, memberCount } = await groups.get(groupId);
  const members = memberCount === 1 ? '1 member' : `${memberCount} members`;
  const details = role === 'owner' ? [topic, members, 'Leader'] : [topic, members];
  return { id: groupId, title: name, text: details.join(' · '), time: joinedAt, pictureId: iconId };
}

export async function describeAttempt({ id, quizId, answers, finishedAt }: QuizAttempt): Promise<ItemFields> {
  const definition = (await quizzes.find(quizId))?.definition;
  const outcome = definition && describeOutcome(definition, answers);
  return {
    id,
    title: definition?.title ?? 'A quiz that is no longer here',
    text: outcome?.title,
    time: finishedAt,
    pictureId: outcome?.pictureId,
  };
}

export async function describeScore({ gameId, value, createdAt }: Score): Promise<ItemFields> {
  const game = await games.find(gameId);
  return {
    id: gameId,
    title: game?.title ?? 'A game that is no longer here',
    text: `Best score: ${value}`,
    time: createdAt,
    pictureId: game?.pictureId,
  };
}
