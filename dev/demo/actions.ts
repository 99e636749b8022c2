// What users do, through the product's own server functions. The demo and the tests share these.
import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';

import type { AvatarId } from '@/domain/accounts/avatars';
import type { Account, Toggles } from '@/domain/accounts/schema';
import type { Artwork } from '@/domain/artwork/schema';
import type { Decision } from '@/domain/moderation/commands';
import { getLikeId, type PostContent, type TextStyle } from '@/domain/posts/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts, usernames } from '@/functions/src/accounts/collections';
import { signUp } from '@/functions/src/accounts/signUp';
import type { CommandContext } from '@/functions/src/commands/context';
import { createConsentLink, isPendingChild } from '@/functions/src/consent/consentLinks';
import { approveConsent } from '@/functions/src/consent/decideConsent';
import { acceptFriendRequest, sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { storeUpload } from '@/functions/src/media/storeUpload';
import { getCaseId } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';
import { countLike, likes } from '@/functions/src/posts/countLike';
import { screenPost } from '@/functions/src/posts/screenPost';

import { decideCurrentCase } from './caseActions';
import { completeScreening } from './triggers';

export interface ChildDetails {
  username: string;
  avatarId: AvatarId;
  parentEmail: string;
}

/** A drawing has an `artwork`, and a text post a `textStyle`. */
type NewPost = Partial<PostContent> & { artwork?: Artwork; textStyle?: TextStyle };

/** Returns the context in which `userId` sends a command, with their current account. */
export async function getContext(userId: string, now = Date.now()): Promise<CommandContext> {
  return { account: await accounts.get(userId), now };
}

export async function signUpChild(details: ChildDetails, now = Date.now()): Promise<Account> {
  const birthYearMonth = format(subYears(now, 10), 'yyyy-MM');
  await signUp({ now, ipAddress: randomUUID() }, { ...details, birthYearMonth, requestId: randomUUID() });
  return accounts.get((await usernames.get(toAlphanumericKey(details.username))).userId);
}

export async function approveChild(
  child: Account,
  toggles: Toggles = { chat: true, posting: true, filters: true },
  now = Date.now(),
): Promise<Account> {
  if (!isPendingChild(child)) throw new Error(`Account ${child.id} is not waiting for consent.`);
  const { searchParams } = new URL(await createConsentLink(child, now));
  await approveConsent(searchParams.get('token') ?? '', toggles, now);
  return accounts.get(child.id);
}

export async function makeFriends(sender: Account, recipient: Account, now = Date.now()): Promise<void> {
  await sendFriendRequest(await getContext(sender.id, now), {
    username: toAlphanumericKey(recipient.username),
  });
  await acceptFriendRequest(await getContext(recipient.id, now), { userId: sender.id });
}

/** Writes the upload and the document that the app writes, and returns the screened post's id. */
export async function submitPost(
  author: Account,
  { artwork, textStyle, caption = '', tags = [], groupId = null }: NewPost,
  now = Date.now(),
): Promise<string> {
  const postId = randomUUID();
  if (artwork) {
    // The real time keeps a backdated upload from being purged before its post exists.
    await storeUpload(
      { account: author, now: Date.now() },
      { postId, kind: 'art', artwork, photoBase64: null },
    );
  }
  await posts.doc(postId).create({
    authorId: author.id,
    kind: artwork ? 'art' : 'text',
    caption,
    tags,
    groupId,
    textStyle: textStyle ?? null,
    state: 'pending',
    isScreened: false,
    createdAt: new Date(now),
  });
  await completeScreening(posts.doc(postId), () => screenPost(postId, now));
  return postId;
}

export function decidePost(
  moderator: Account,
  postId: string,
  decision: Decision,
  now = Date.now(),
): Promise<void> {
  return decideCurrentCase({ account: moderator, now }, { caseId: getCaseId('post', postId), decision });
}

export async function likePost(userId: string, postId: string, now = Date.now()): Promise<void> {
  await likes.doc(getLikeId(postId, userId)).set({ postId, userId, createdAt: new Date(now) });
  await countLike(postId, userId, now);
}
