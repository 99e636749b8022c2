import type { Query } from 'firebase-admin/firestore';

import { type Account, accountSchema } from '@/domain/accounts/schema';
import { parseDocument } from '@/domain/documents';

import { parents } from '../accounts/collections';
import { forEachDocument } from '../core/forEachDocument';
import { type Email, sendEmail, verifyEmailConnection } from '../email/sendEmail';

interface DueEmails {
  dueAccounts: Query;
  buildEmail: (child: Account & { parentId: string }) => Email | Promise<Email>;
  /** Takes the child out of `dueAccounts`. */
  markSent: (childId: string) => Promise<unknown>;
}

/** E-mails the parent of each child in `dueAccounts`. A delayed e-mail stays due for the next run. */
export async function emailDueParents({ dueAccounts, buildEmail, markSent }: DueEmails): Promise<void> {
  if ((await dueAccounts.limit(1).get()).empty || !(await verifyEmailConnection())) return;
  await forEachDocument(dueAccounts, async (snapshot) => {
    const child = parseDocument(accountSchema, snapshot);
    const parent = child.parentId === null ? null : await parents.find(child.parentId);
    if (!parent || child.status === 'deleted') return;
    const deliveryState = await sendEmail(parent.email, await buildEmail({ ...child, parentId: parent.id }));
    if (deliveryState !== 'delayed') await markSent(child.id);
  });
}
