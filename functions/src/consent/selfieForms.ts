import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import type { CommandRequest } from '@/domain/commands';
import { getMediaUrl } from '@/domain/posts/media';

import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { forEachDocument } from '../core/forEachDocument';
import { consumeRateLimit } from '../core/rateLimit';
import { assertEmailSent, type Email } from '../email/sendEmail';
import { sendWithinLimit } from '../email/sendWithinLimit';
import { media, writeRenditions } from '../media/mediaRecords';
import { getCaseId, moderationCases, openCase } from '../moderation/cases';
import { getOwnChild } from '../parents/children';
import { sendParentEmail } from '../parents/sendParentEmail';
import { posts } from '../posts/collections';
import { removePost } from '../posts/removePost';

import { createConsentLink, LINK_LIFETIME_DAYS } from './consentLinks';
import { eraseFormPhoto } from './selfieFormDecisions';

const EMAIL_LIMIT = { name: 'selfieFormEmail', maxCount: 5, windowMs: millisecondsInDay };
const UPLOAD_LIMIT = { name: 'selfieFormUpload', maxCount: 10, windowMs: millisecondsInDay };

function buildFormEmail(username: string, url: string): Email {
  return {
    subject: `The selfie form for ${username}`,
    paragraphs: [
      `A photo of a child is personal information, even in a disguise, so ${username} can share selfies only with your signature.`,
      'Print the form and sign it. Then choose “For grown-ups” in the app, open “Selfie sharing” and add a photo of it.',
    ],
    button: { label: 'Open the form to print', url },
    footnote: `The link works for ${LINK_LIFETIME_DAYS.selfieForm} days. We erase your photo of the form as soon as a moderator has checked it.`,
  };
}

export async function emailSelfieForm(
  { account, now }: CommandContext,
  { childId }: CommandRequest<'emailSelfieForm'>,
): Promise<void> {
  const { username } = await getOwnChild(account, childId);
  const deliveryState = await sendWithinLimit(EMAIL_LIMIT, childId, now, async () => {
    const url = await createConsentLink({ id: childId, parentId: account.id }, now, 'selfieForm');
    return sendParentEmail(account.id, buildFormEmail(username, url));
  });
  assertEmailSent(deliveryState);
}

/** Opens a case for the photo. It changes nothing while an earlier form is pending or approved. */
export async function submitSelfieForm(
  { account, now }: CommandContext,
  { childId, photoBase64 }: CommandRequest<'submitSelfieForm'>,
): Promise<void> {
  await getOwnChild(account, childId);
  await consumeRateLimit(UPLOAD_LIMIT, childId, now);
  // Imported here, so that no other command loads sharp.
  const { encodeFormPhoto } = await import('./encodeFormPhoto');
  const photo = await encodeFormPhoto(photoBase64);
  // Not a UUID, so that no post can have this id and publish the photo.
  const mediaId = `form-${randomUUID()}`;
  const flags = { gifs: [], hasPhoto: true, hasQrCode: false };

  await firestore.runTransaction(async (transaction) => {
    const child = await getOwnChild(account, childId, transaction);
    if (child.hasSelfieConsent || child.selfieForm?.state === 'pending') return;

    transaction.create(media.doc(mediaId), {
      ownerId: childId,
      kind: 'consentForm',
      ...flags,
      expiresAt: null,
    });
    writeRenditions(transaction, mediaId, { feed: photo, full: photo });
    openCase(
      transaction,
      {
        queue: 'consentForms',
        targetType: 'consentForm',
        targetId: childId,
        author: child,
        screening: { verdict: 'allow' },
        title: 'Signed selfie form',
        text: `Approve it if it names ${child.username} and has an adult’s name, signature and date.`,
        image: { mediaUrl: getMediaUrl(mediaId), ...flags },
      },
      now,
    );
    transaction.update(accounts.doc(childId), {
      selfieForm: { state: 'pending', updatedAt: new Date(now), isEmailDue: false },
    });
  });
}

/** Ends the consent, withdraws a pending form, and erases the selfies that the child shared. */
export async function withdrawSelfieConsent(
  { account }: CommandContext,
  { childId }: CommandRequest<'withdrawSelfieConsent'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await getOwnChild(account, childId, transaction);
    await eraseFormPhoto(transaction, childId);
    transaction.delete(moderationCases.doc(getCaseId('consentForm', childId)));
    transaction.update(accounts.doc(childId), { hasSelfieConsent: false, selfieForm: null });
  });
  const selfies = posts.ref.where('authorId', '==', childId).where('kind', '==', 'selfie');
  await forEachDocument(selfies, ({ id }) => removePost(id));
}
