import { CommandError } from '@/domain/errors';

import { parents } from '../accounts/collections';
import { type Email, sendEmail } from '../email/sendEmail';

/** Throws `emailUnavailable` unless the SMTP server accepts `email`. */
export async function sendParentEmail(parentId: string, email: Email): Promise<void> {
  const deliveryState = await sendEmail((await parents.get(parentId)).email, email);
  if (deliveryState !== 'sent') throw new CommandError('emailUnavailable', `The e-mail is ${deliveryState}.`);
}
