import { z } from 'zod';

import { defineStoredValue, type StoredValue } from './deviceStorage';

const commentDraftSchema = z.object({ commentId: z.string(), text: z.string() });

export type CommentDraft = z.infer<typeof commentDraftSchema>;

function getDraftStorage(postId: string): StoredValue<CommentDraft> {
  return defineStoredValue(`commentDraft/${postId}`, 1, commentDraftSchema);
}

export function readCommentDraft(userId: string, postId: string): Promise<CommentDraft | null> {
  return getDraftStorage(postId).read(userId);
}

/** A draft without text removes the stored one. */
export function writeCommentDraft(userId: string, postId: string, draft: CommentDraft): Promise<void> {
  const storage = getDraftStorage(postId);
  return draft.text === '' ? storage.remove(userId) : storage.write(userId, draft);
}

export async function isCommentDraftStored(
  userId: string,
  postId: string,
  commentId: string,
): Promise<boolean> {
  return (await readCommentDraft(userId, postId))?.commentId === commentId;
}

/** Keeps a draft that was typed after the one with `commentId`. */
export async function removeSentDraft(userId: string, postId: string, commentId: string): Promise<void> {
  if (await isCommentDraftStored(userId, postId, commentId)) await getDraftStorage(postId).remove(userId);
}
