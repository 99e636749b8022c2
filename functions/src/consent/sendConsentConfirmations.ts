import { NOTICE_SECTIONS } from '@/domain/legal/consentNotice';

import { accounts } from '../accounts/collections';
import { emailDueParents } from '../parents/emailDueParents';

import { createConsentLink, LINK_LIFETIME_DAYS } from './consentLinks';

/** The second step of e-mail consent: a later message gives the real parent a chance to undo it. */
export function sendConsentConfirmations(now: number): Promise<void> {
  return emailDueParents({
    dueAccounts: accounts.ref.where('confirmationDueAt', '<=', new Date(now)),
    buildEmail: async (child) => ({
      subject: `You approved ${child.username} on Doodlecove`,
      paragraphs: [
        `Someone used this e-mail address to approve the account ${child.username}. If that was you, there is nothing to do.`,
        'If it wasn’t, or you have changed your mind, you can withdraw your consent. That erases the account and everything in it.',
      ],
      button: { label: 'Review or withdraw consent', url: await createConsentLink(child, now, 'revoke') },
      sections: NOTICE_SECTIONS,
      footnote: `The link works for ${LINK_LIFETIME_DAYS.revoke} days, and opening it changes nothing. After that, use “For grown-ups” in the app.`,
    }),
    markSent: (childId) => accounts.doc(childId).update({ confirmationDueAt: null }),
  });
}
