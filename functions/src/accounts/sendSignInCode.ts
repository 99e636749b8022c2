import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';

import { type Email, sendEmail } from '../email/sendEmail';

import { findContact } from './findContact';
import { issueSignInCode } from './signInCodes';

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

/** Ignores the delivery state, since reporting a failure would reveal the account. */
export async function sendSignInCode(account: Account, now: number): Promise<void> {
  // Before consent the address is unconfirmed: a code would hand the account to whoever a typo reaches.
  if (account.role === 'child' && account.consent === null) return;
  const contact = await findContact(account);
  if (!contact) return;
  // Stored first, because a message whose SMTP session fails may still be delivered.
  const code = await issueSignInCode(account.id, now);
  await sendEmail(contact.email, buildCodeEmail(account, code));
}
