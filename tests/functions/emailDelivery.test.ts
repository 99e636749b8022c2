import { subMinutes } from 'date-fns/subMinutes';

import { getContext } from '@/dev/demo/actions';
import { banUser } from '@/functions/src/accounts/banUser';
import { accounts } from '@/functions/src/accounts/collections';
import { requestSignInCode } from '@/functions/src/accounts/signIn';
import { issueSignInCode, redeemSignInCode } from '@/functions/src/accounts/signInCodes';
import { resendConsentRequest } from '@/functions/src/consent/resendConsentRequest';
import { emailSelfieForm } from '@/functions/src/consent/selfieForms';
import { retryConsentRequests } from '@/functions/src/consent/sendConsentRequest';
import { sendEmail } from '@/functions/src/email/sendEmail';
import { sendWithinLimit } from '@/functions/src/email/sendWithinLimit';
import { exportLinks } from '@/functions/src/privacy/collections';
import { requestConfirmationCode } from '@/functions/src/privacy/confirmationCode';
import { exportChildData } from '@/functions/src/privacy/exportChildData';
import { sendDelayedNotices } from '@/functions/src/staff/emailAccountContact';

import {
  createChild,
  createModerator,
  createPendingChild,
  generateEmail,
  getParentEmail,
} from '../support/fixtures';
import { extractCode, extractLink, listEmails, waitForEmail } from '../support/mailbox';
import { buildConfirmedRequest } from '../support/privacyFixtures';
import {
  captureUnacknowledgedEmail,
  disconnectInMessage,
  refuseConnection,
  refuseRecipient,
  runWithSmtpServer,
} from '../support/smtpServer';

import { createAnonymousContext, expectRefusal } from './helpers';

function runDuringOutage(action) {
  return runWithSmtpServer(refuseConnection, action);
}

function runWithInterruptedMessage(action) {
  return runWithSmtpServer(disconnectInMessage, action);
}

function expectEmailUnavailable(handleConnection, command) {
  return expectRefusal(runWithSmtpServer(handleConnection, command), 'emailUnavailable');
}

describe('a consent request', () => {
  test('is reported as delayed when a sign-up meets an outage', async () => {
    const child = await runDuringOutage(createPendingChild);

    expect(child).toMatchObject({ status: 'pending_consent', consentEmailState: 'delayed' });
  });

  test('is reported as bounced when the SMTP server refuses the address', async () => {
    const child = await runWithSmtpServer(refuseRecipient, createPendingChild);

    expect(child.consentEmailState).toBe('bounced');
  });

  test('is delivered by the job after the outage', async () => {
    const child = await runWithInterruptedMessage(createPendingChild);

    await retryConsentRequests(Date.now());

    const link = extractLink(await waitForEmail(await getParentEmail(child)));
    expect((await fetch(link)).status).toBe(200);
  });

  test('is delivered by the job when its sign-up was interrupted before sending', async () => {
    const child = await runWithSmtpServer(refuseRecipient, createPendingChild);
    await accounts
      .doc(child.id)
      .update({ consentEmailState: 'sending', createdAt: subMinutes(Date.now(), 5) });

    await retryConsentRequests(Date.now());

    expect(await listEmails(await getParentEmail(child))).not.toEqual([]);
  });

  test('is left by the job while its sign-up is still sending it', async () => {
    const child = await runWithSmtpServer(refuseRecipient, createPendingChild);
    await accounts.doc(child.id).update({ consentEmailState: 'sending' });

    await retryConsentRequests(Date.now());

    expect(await listEmails(await getParentEmail(child))).toEqual([]);
  });
});

describe('a resend', () => {
  function resend(account) {
    return resendConsentRequest({ account, now: Date.now() }, { correctedEmail: null });
  }

  test('that is refused during an outage does not count toward the daily limit', async () => {
    const child = await createPendingChild();
    for (let count = 0; count < 3; count++) {
      await expectRefusal(
        runDuringOutage(() => resend(child)),
        'emailUnavailable',
      );
    }

    expect(await resend(child)).toEqual({ isSent: true });
  });

  test('that is interrupted does not count toward the daily limit', async () => {
    const child = await createPendingChild();
    for (let count = 0; count < 3; count++) {
      expect(await runWithInterruptedMessage(() => resend(child))).toEqual({ isSent: false });
    }

    expect(await resend(child)).toEqual({ isSent: true });
  });
});

describe('a sign-in code', () => {
  function requestChildCode({ username }) {
    const login = { kind: 'child', username: username.toLowerCase() };
    return requestSignInCode(createAnonymousContext(), { login });
  }

  test('is refused during an outage, for an unknown login too', async () => {
    const login = { kind: 'parent', email: generateEmail() };

    const request = runDuringOutage(() => requestSignInCode(createAnonymousContext(), { login }));

    await expectRefusal(request, 'emailUnavailable');
  });

  test('that is interrupted counts toward the limit, as an unknown login’s request does', async () => {
    const child = await createChild();
    for (let count = 0; count < 5; count += 1) await runWithInterruptedMessage(() => requestChildCode(child));

    await expectRefusal(requestChildCode(child), 'rateLimited');
  });

  test('that is delivered without an acknowledgment is valid', async () => {
    const child = await createChild();

    const email = await captureUnacknowledgedEmail(() => requestChildCode(child));

    expect(await redeemSignInCode(child.id, extractCode(email), Date.now())).toBe(true);
  });

  test('that is refused during an outage leaves the previous code valid', async () => {
    const child = await createChild();
    const code = await issueSignInCode(child.id, Date.now());

    await expectEmailUnavailable(refuseConnection, () => requestChildCode(child));

    expect(await redeemSignInCode(child.id, code, Date.now())).toBe(true);
  });
});

describe('a parent’s e-mail', () => {
  let child;
  let context;

  beforeAll(async () => {
    child = await createChild();
    context = await getContext(child.parentId);
  });

  test('with a confirmation code leaves the previous code valid during an outage', async () => {
    const code = await issueSignInCode(child.parentId, Date.now());

    await expectEmailUnavailable(refuseConnection, () => requestConfirmationCode(context));

    expect(await redeemSignInCode(child.parentId, code, Date.now())).toBe(true);
  });

  test('with a confirmation code that is delivered without an acknowledgment is valid', async () => {
    const email = await captureUnacknowledgedEmail(() =>
      expectRefusal(requestConfirmationCode(context), 'emailUnavailable'),
    );

    expect(await redeemSignInCode(child.parentId, extractCode(email), Date.now())).toBe(true);
  });

  test('with an export link can be sent with the same code after an outage', async () => {
    const request = await buildConfirmedRequest(child);
    await expectEmailUnavailable(refuseConnection, () => exportChildData(context, request));

    await exportChildData(context, request);

    expect((await waitForEmail(await getParentEmail(child), /data is ready/)).text).toContain(
      'downloadExport',
    );
  });

  test('with an export link uses up its code when it is interrupted', async () => {
    const request = await buildConfirmedRequest(child);

    await expectEmailUnavailable(disconnectInMessage, () => exportChildData(context, request));

    await expectRefusal(exportChildData(context, request), 'codeInvalid');
  });

  test('with an export link leaves no link when it is interrupted', async () => {
    const request = await buildConfirmedRequest(child);
    const listLinks = () => exportLinks.list(exportLinks.ref.where('childId', '==', child.id));
    const previousLinks = await listLinks();

    await expectEmailUnavailable(disconnectInMessage, () => exportChildData(context, request));

    expect(await listLinks()).toEqual(previousLinks);
  });

  test('with the selfie form is reported when it is interrupted', async () => {
    await expectEmailUnavailable(disconnectInMessage, () => emailSelfieForm(context, { childId: child.id }));
  });

  test('with the selfie form counts toward the limit when it bounces', async () => {
    const requestForm = () => emailSelfieForm({ ...context, now: Date.now() }, { childId: child.id });
    for (let count = 0; count < 5; count += 1) await expectEmailUnavailable(refuseRecipient, requestForm);

    await expectRefusal(requestForm(), 'rateLimited');
  });
});

describe('a limit of one e-mail', () => {
  const LIMIT = { name: 'testEmail', maxCount: 1, windowMs: 60_000 };

  function sendOnce(subject, send) {
    return sendWithinLimit(LIMIT, subject, Date.now(), send);
  }

  test.each(['sent', 'bounced'])('is used up by an e-mail that is %s', async (deliveryState) => {
    const subject = generateEmail();
    await sendOnce(subject, async () => deliveryState);

    await expectRefusal(
      sendOnce(subject, async () => 'sent'),
      'rateLimited',
    );
  });

  test('is not used up by a sender that throws', async () => {
    const subject = generateEmail();
    await expect(sendOnce(subject, () => Promise.reject(new Error('Not sent.')))).rejects.toThrow(
      'Not sent.',
    );

    expect(await sendOnce(subject, async () => 'sent')).toBe('sent');
  });
});

test('the interrupted notice of a ban is sent afterwards', async () => {
  const [child, moderator] = await Promise.all([createChild(), createModerator()]);
  await runWithInterruptedMessage(() =>
    banUser({ account: moderator, now: Date.now() }, { userId: child.id, reason: 'Repeated bullying' }),
  );

  await sendDelayedNotices();

  expect((await waitForEmail(await getParentEmail(child), /is closed/)).text).toContain('Repeated bullying');
});

test('text stays text in an e-mail’s HTML part', async () => {
  const address = generateEmail();

  await sendEmail(address, { subject: '<i>Subject</i>', paragraphs: ['<b>Paragraph</b>'] });

  const { html } = await waitForEmail(address);
  expect(html).toContain('&lt;i&gt;Subject&lt;/i&gt;');
  expect(html).toContain('&lt;b&gt;Paragraph&lt;/b&gt;');
});
