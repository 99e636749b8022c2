import type { CommandRequest } from '@/domain/commands';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { writeAuditEntry } from '../moderation/auditLog';
import { videos } from '../videos/collections';
import { createPreviewToken } from '../videos/videoAccess';

export function setVideoApproval(
  { account, now }: CommandContext,
  { videoId, approved }: CommandRequest<'setVideoApproval'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const video = await videos.get(videoId, transaction);
    if (video.approved === approved) return;

    transaction.update(videos.doc(videoId), { approved });
    const action = approved ? 'approveVideo' : 'withdrawVideo';
    const entry = { action, subjectId: null, targetId: videoId, detail: video.title } as const;
    writeAuditEntry(transaction, { actorId: account.id, ...entry }, now);
  });
}

export async function getVideoPreviewToken(
  { now }: CommandContext,
  { videoId }: CommandRequest<'getVideoPreviewToken'>,
): Promise<string> {
  const { id } = await videos.get(videoId);
  return createPreviewToken(id, now);
}
