import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import { getContext } from '@/dev/demo/actions';
import { banUser } from '@/functions/src/accounts/banUser';
import { accounts } from '@/functions/src/accounts/collections';
import { retrySignInCodes } from '@/functions/src/accounts/sendSignInCode';
import { requestSignInCode } from '@/functions/src/accounts/signIn';
import { issueSignInCode, redeemSignInCode } from '@/functions/src/accounts/signInCodes';
import { resendConsentRequest } from '@/functions/src/consent/resendConsentRequest';
import { emailSelfieForm } from '@/functions/src/consent/selfieForms';
import { retryConsentRequests } from '@/functions/src/consent/sendConsentRequest';
import { sendEmail } from '@/functions/src/email/sendEmail';
import { sendWithinLimit } from '@/functions/src/email/sendWithinLimit';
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

  test('that is interrupted is delivered by the job', async () => {
    const child = await createChild();
    await runWithInterruptedMessage(() => requestChildCode(child));

    await retrySignInCodes(Date.now());

    const code = extractCode(await waitForEmail(await getParentEmail(child), /sign-in code/));
    expect(await redeemSignInCode(child.id, code, Date.now())).toBe(true);
  });

  test('that was interrupted two hours ago is dropped by the job', async () => {
    const child = await createChild({ signInCodeDelayedAt: subHours(Date.now(), 2) });

    await retrySignInCodes(Date.now());

    expect((await accounts.get(child.id)).signInCodeDelayedAt).toBeNull();
    expect(await listEmails(await getParentEmail(child))).toHaveLength(1);
  });

  test('that is interrupted leaves the previous code valid', async () => {
    const child = await createChild();
    const code = await issueSignInCode(child.id, Date.now());

    await runWithInterruptedMessage(() => requestChildCode(child));

    expect(await redeemSignInCode(child.id, code, Date.now())).toBe(true);
  });

  test('that is sent on a second request is no longer due', async () => {
    const child = await createChild();
    await runWithInterruptedMessage(() => requestChildCode(child));

    await requestChildCode(child);

    expect((await accounts.get(child.id)).signInCodeDelayedAt).toBeNull();
  });
});

describe('a parent’s interrupted e-mail', () => {
  let child;
  let context;

  beforeAll(async () => {
    child = await createChild();
    context = await getContext(child.parentId);
  });

  function expectInterruption(command) {
    return expectRefusal(runWithInterruptedMessage(command), 'emailUnavailable');
  }

  test('with a confirmation code leaves the previous code valid', async () => {
    const code = await issueSignInCode(child.parentId, Date.now());

    await expectInterruption(() => requestConfirmationCode(context));

    expect(await redeemSignInCode(child.parentId, code, Date.now())).toBe(true);
  });

  test('with an export link can be sent again with the same code', async () => {
    const request = await buildConfirmedRequest(child);
    await expectInterruption(() => exportChildData(context, request));

    await exportChildData(context, request);

    expect((await waitForEmail(await getParentEmail(child), /data is ready/)).text).toContain(
      'downloadExport',
    );
  });

  test('with the selfie form is reported', async () => {
    await expectInterruption(() => emailSelfieForm(context, { childId: child.id }));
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
