import { subMinutes } from 'date-fns';

import { banUser } from '@/functions/src/accounts/banUser';
import { accounts } from '@/functions/src/accounts/collections';
import { requestSignInCode } from '@/functions/src/accounts/signIn';
import { resendConsentRequest } from '@/functions/src/consent/resendConsentRequest';
import { retryConsentRequests } from '@/functions/src/consent/sendConsentRequest';
import { sendEmail } from '@/functions/src/email/sendEmail';
import { sendDelayedNotices } from '@/functions/src/staff/emailAccountContact';

import {
  createChild,
  createModerator,
  createPendingChild,
  generateEmail,
  getParentEmail,
} from '../support/fixtures';
import { extractLink, listEmails, waitForEmail } from '../support/mailbox';
import { refuseConnection, refuseRecipient, runWithSmtpServer } from '../support/smtpServer';

import { createAnonymousContext, expectRefusal } from './helpers';

test('a sign-up during an SMTP outage keeps the account and reports the delay', async () => {
  const child = await runWithSmtpServer(refuseConnection, createPendingChild);

  expect(child).toMatchObject({ status: 'pending_consent', consentEmailState: 'delayed' });
});

test('the job delivers a delayed consent request after the outage', async () => {
  const child = await runWithSmtpServer(refuseConnection, createPendingChild);

  await retryConsentRequests(Date.now());

  const link = extractLink(await waitForEmail(await getParentEmail(child)));
  expect((await fetch(link)).status).toBe(200);
});

test('the job delivers a consent request whose sign-up was interrupted before sending', async () => {
  const child = await runWithSmtpServer(refuseRecipient, createPendingChild);
  await accounts.doc(child.id).update({ consentEmailState: 'sending', createdAt: subMinutes(Date.now(), 5) });

  await retryConsentRequests(Date.now());

  expect(await listEmails(await getParentEmail(child))).not.toEqual([]);
});

test('the job leaves a consent request that a sign-up is still sending', async () => {
  const child = await runWithSmtpServer(refuseRecipient, createPendingChild);
  await accounts.doc(child.id).update({ consentEmailState: 'sending' });

  await retryConsentRequests(Date.now());

  expect(await listEmails(await getParentEmail(child))).toEqual([]);
});

test('an address that the SMTP server refuses is reported as bounced', async () => {
  const child = await runWithSmtpServer(refuseRecipient, createPendingChild);

  expect(child.consentEmailState).toBe('bounced');
});

test('resends during an outage do not count toward the daily limit', async () => {
  const account = await createPendingChild();
  const resend = () => resendConsentRequest({ account, now: Date.now() }, { correctedEmail: null });
  for (let count = 0; count < 3; count++) {
    await expectRefusal(runWithSmtpServer(refuseConnection, resend), 'emailUnavailable');
  }

  expect(await resend()).toEqual({ isSent: true });
});

test('a code request reports an outage for an unknown login too', async () => {
  const login = { kind: 'parent', email: generateEmail() };

  const request = runWithSmtpServer(refuseConnection, () =>
    requestSignInCode(createAnonymousContext(), { login }),
  );

  await expectRefusal(request, 'emailUnavailable');
});

test('text stays text in an e-mail’s HTML part', async () => {
  const address = generateEmail();

  await sendEmail(address, { subject: '<i>Subject</i>', paragraphs: ['<b>Paragraph</b>'] });

  const { html } = await waitForEmail(address);
  expect(html).toContain('&lt;i&gt;Subject&lt;/i&gt;');
  expect(html).toContain('&lt;b&gt;Paragraph&lt;/b&gt;');
});

test('the notice of a ban during an outage is sent afterwards', async () => {
  const [child, moderator] = await Promise.all([createChild(), createModerator()]);
  await runWithSmtpServer(refuseConnection, () =>
    banUser({ account: moderator, now: Date.now() }, { userId: child.id, reason: 'Repeated bullying' }),
  );

  await sendDelayedNotices();

  expect((await waitForEmail(await getParentEmail(child), /is closed/)).text).toContain('Repeated bullying');
});
