import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { accountSchema } from '@/domain/accounts/schema';
import { parseDocument } from '@/domain/documents';
import { CONSENT_LINK_LIFETIME_DAYS, NOTICE_SECTIONS } from '@/domain/legal/consentNotice';

import { accounts, parents } from '../accounts/collections';
import { forEachDocument } from '../core/forEachDocument';
import { type DeliveryState, sendEmail, verifyEmailConnection } from '../email/sendEmail';

import { createConsentLink, toPendingChild } from './consentLinks';

/** Keeps many sign-ups from flooding one address. */
export const CONSENT_RECIPIENT_LIMIT = {
  name: 'consentByRecipient',
  maxCount: 12,
  windowMs: millisecondsInDay,
};

/** The default timeout of a callable function, after which a sign-up is no longer running. */
const SIGN_UP_TIMEOUT_MS = millisecondsInMinute;

/** E-mails the notice and a new link, and records the delivery state. Returns null when no answer is awaited. */
export async function sendConsentRequest(childId: string, now: number): Promise<DeliveryState | null> {
  const child = toPendingChild(await accounts.find(childId));
  if (!child) return null;

  const [parent, url] = await Promise.all([parents.get(child.parentId), createConsentLink(child, now)]);
  const request = child.parentInvitation
    ? `Your teenager uses it as ${child.username}, and asks you to link to their account. That lets you see and manage it, and allow Group chat.`
    : `Your child picked the name ${child.username} and needs your permission to start.`;
  const consentEmailState = await sendEmail(parent.email, {
    subject: child.parentInvitation
      ? 'Your child would like to link you on Doodlecove'
      : 'Your child would like to join Doodlecove',
    paragraphs: [`Doodlecove is a moderated app where children draw, play and share. ${request}`],
    button: { label: 'Review and decide', url },
    sections: NOTICE_SECTIONS,
    footnote: `The link works for ${CONSENT_LINK_LIFETIME_DAYS} days, and opening it changes nothing. If this is not your child, ignore this e-mail.`,
  });
  await accounts.doc(childId).update({ consentEmailState });
  return consentEmailState;
}

/** Sends the requests that an SMTP failure delayed, or that an interrupted sign-up left unsent. */
export async function retryConsentRequests(now: number): Promise<void> {
  const unsentAccounts = accounts.ref.where('consentEmailState', 'in', ['delayed', 'sending']);
  if ((await unsentAccounts.limit(1).get()).empty || !(await verifyEmailConnection())) return;
  await forEachDocument(unsentAccounts, async (snapshot) => {
    const { id, consentEmailState, createdAt } = parseDocument(accountSchema, snapshot);
    const isInProgress = consentEmailState === 'sending' && now - createdAt < SIGN_UP_TIMEOUT_MS;
    if (!isInProgress) await sendConsentRequest(id, now);
  });
}
