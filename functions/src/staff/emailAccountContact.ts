import { z } from 'zod';

import type { Account } from '@/domain/accounts/schema';

import { accounts } from '../accounts/collections';
import { findContact } from '../accounts/findContact';
import { defineCollection } from '../core/defineCollection';
import { forEachDocument } from '../core/forEachDocument';
import { type DeliveryState, sendEmail, verifyEmailConnection } from '../email/sendEmail';

const noticeSchema = z.object({ subject: z.string(), paragraphs: z.array(z.string()) });

type Notice = z.infer<typeof noticeSchema>;

/** Notices that an SMTP outage held up. They name the account, never the address. */
const delayedNotices = defineCollection('delayedNotices', noticeSchema.extend({ userId: z.string() }));

/** Returns null for a teenager with no parent, who has no address. */
async function sendNotice(account: Account, notice: Notice): Promise<DeliveryState | null> {
  const contact = await findContact(account);
  const footnote = 'If you think this is a mistake, contact us at the address below.';
  return contact && sendEmail(contact.email, { ...notice, footnote });
}

/** E-mails a child's parent, or a creator, now or as soon as SMTP works again. */
export async function emailAccountContact(account: Account, notice: Notice): Promise<void> {
  if ((await sendNotice(account, notice)) === 'delayed')
    await delayedNotices.ref.add({ ...notice, userId: account.id });
}

export async function sendDelayedNotices(): Promise<void> {
  if ((await delayedNotices.ref.limit(1).get()).empty || !(await verifyEmailConnection())) return;
  await forEachDocument(delayedNotices.ref, async (snapshot) => {
    const account = await accounts.find(snapshot.get('userId'));
    const deliveryState = account && (await sendNotice(account, noticeSchema.parse(snapshot.data())));
    if (deliveryState !== 'delayed') await snapshot.ref.delete();
  });
}
