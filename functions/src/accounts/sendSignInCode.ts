import { millisecondsInHour } from 'date-fns/constants';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import { type Account, accountSchema } from '@/domain/accounts/schema';
import { parseDocument } from '@/domain/documents';

import { forEachDocument } from '../core/forEachDocument';
import { type DeliveryState, type Email, sendEmail } from '../email/sendEmail';

import { accounts, parents, staff } from './collections';
import { generateSignInCode, storeSignInCode } from './signInCodes';

/** After this long, no one is still waiting for the code. */
const RETRY_WINDOW_MS = millisecondsInHour;

async function findContact({ id, role, parentId, consent }: Account): Promise<{ email: string } | null> {
  if (role === 'parent') return parents.find(id);
  if (role !== 'child') return staff.find(id);
  // Before consent the address is unconfirmed: a code would hand the account to whoever a typo reaches.
  return parentId === null || consent === null ? null : parents.find(parentId);
}

function buildCodeEmail({ role, username }: Account, code: string): Email {
  const isForChild = role === 'child';
  return {
    subject: isForChild ? `A sign-in code for ${username}` : 'Your Doodlecove sign-in code',
    paragraphs: [
      isForChild
        ? `Someone wants to sign in to Doodlecove as ${username}. If that is your child, give them this code.`
        : 'Type this code into Doodlecove to sign in.',
    ],
    code,
    footnote: `The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you did not expect it, ignore this e-mail and share the code with no one.`,
  };
}

/** Returns null when the account has no address. The previous code stays valid unless this one is sent. */
async function emailNewCode(account: Account, now: number): Promise<DeliveryState | null> {
  const contact = await findContact(account);
  if (!contact) return null;
  const code = generateSignInCode();
  const deliveryState = await sendEmail(contact.email, buildCodeEmail(account, code));
  if (deliveryState === 'sent') await storeSignInCode(account.id, code, now);
  return deliveryState;
}

/** Leaves a delayed code to `retrySignInCodes`, since reporting the failure would reveal the account. */
export async function sendSignInCode(account: Account, now: number): Promise<void> {
  const deliveryState = await emailNewCode(account, now);
  const signInCodeDelayedAt = deliveryState === 'delayed' ? new Date(now) : null;
  if (signInCodeDelayedAt !== null || account.signInCodeDelayedAt !== null) {
    await accounts.doc(account.id).update({ signInCodeDelayedAt });
  }
}

export function retrySignInCodes(now: number): Promise<void> {
  return forEachDocument(accounts.ref.where('signInCodeDelayedAt', '<=', new Date(now)), async (snapshot) => {
    const account = parseDocument(accountSchema, snapshot);
    const isExpired = now - (account.signInCodeDelayedAt ?? now) > RETRY_WINDOW_MS;
    if (isExpired || (await emailNewCode(account, now)) !== 'delayed') {
      await snapshot.ref.update({ signInCodeDelayedAt: null });
    }
  });
}
