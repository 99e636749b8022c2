import type { Account } from '@/domain/accounts/schema';

import { parents, staff } from '../accounts/collections';
import { type Email, sendEmail } from '../email/sendEmail';

/** E-mails a child's parent, or a creator. A teenager with no parent has no address. */
export async function emailAccountContact({ id, parentId }: Account, email: Email): Promise<void> {
  const contact = parentId === null ? await staff.find(id) : await parents.find(parentId);
  if (!contact) return;
  await sendEmail(contact.email, {
    footnote: 'If you think this is a mistake, contact us at the address below.',
    ...email,
  });
}
