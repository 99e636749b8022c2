import type { Transaction } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';
import type { Decision } from '@/domain/moderation/commands';
import { getMediaId } from '@/domain/posts/media';

import { accounts } from '../accounts/collections';
import { firestore } from '../core/firebase';
import type { Email } from '../email/sendEmail';
import { eraseMedia } from '../media/mediaRecords';
import { getCaseId, moderationCases } from '../moderation/cases';
import { emailDueParents } from '../parents/emailDueParents';

/** Reads and then writes. */
export async function eraseFormPhoto(transaction: Transaction, childId: string): Promise<void> {
  const formCase = await moderationCases.find(getCaseId('consentForm', childId), transaction);
  if (!formCase?.image) return;
  eraseMedia(transaction, getMediaId(formCase.image.mediaUrl));
  transaction.update(moderationCases.doc(formCase.id), { image: null });
}

export async function applySelfieFormDecision(
  transaction: Transaction,
  childId: string,
  { outcome }: Decision,
  now: number,
): Promise<void> {
  const child = await accounts.find(childId, transaction);
  await eraseFormPhoto(transaction, childId);
  if (child?.selfieForm?.state !== 'pending') return;
  transaction.update(accounts.doc(childId), {
    hasSelfieConsent: outcome === 'approved',
    selfieForm: { state: outcome, updatedAt: new Date(now), isEmailDue: true },
  });
}

function buildOutcomeEmail({ username, hasSelfieConsent }: Account): Email {
  const footnote = 'We have erased the photo of the form.';
  if (hasSelfieConsent) {
    return {
      subject: `${username} can now share selfies`,
      paragraphs: [
        'A moderator checked your signed form. Every selfie needs a disguise, and a moderator sees it before anyone else does.',
        'To withdraw this permission, choose “For grown-ups” in the app and open “Selfie sharing”.',
      ],
      footnote,
    };
  }
  return {
    subject: `We couldn’t accept the selfie form for ${username}`,
    paragraphs: [
      'The photo needs to show the whole box clearly: your child’s username, and your name, signature and the date.',
      'To try again, choose “For grown-ups” in the app and open “Selfie sharing”.',
    ],
    footnote,
  };
}

/** A job, because the decision's transaction can be retried and so cannot send e-mail. */
export function sendSelfieFormOutcomes(): Promise<void> {
  return emailDueParents({
    dueAccounts: accounts.ref.where('selfieForm.isEmailDue', '==', true),
    buildEmail: buildOutcomeEmail,
    markSent: (childId) =>
      firestore.runTransaction(async (transaction) => {
        const child = await accounts.find(childId, transaction);
        if (child?.selfieForm) transaction.update(accounts.doc(childId), { 'selfieForm.isEmailDue': false });
      }),
  });
}
