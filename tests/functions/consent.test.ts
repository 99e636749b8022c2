import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import { accounts, parents, usernames, users } from '@/functions/src/accounts/collections';
import { createConsentLink } from '@/functions/src/consent/consentLinks';
import { renderDecisionPage } from '@/functions/src/consent/consentPages';
import { eraseUnansweredAccounts } from '@/functions/src/consent/decideConsent';
import { resendConsentRequest } from '@/functions/src/consent/resendConsentRequest';
import { auth } from '@/functions/src/core/firebase';

import { callCommand } from '../support/callServer';
import { createChild, createPendingChild, generateEmail, getParentEmail } from '../support/fixtures';
import { extractLink, listEmails, waitForEmail } from '../support/mailbox';
import { submitPageForm } from '../support/parentFixtures';

import { expectRefusal } from './helpers';

async function requestConsent(parentEmail = generateEmail()) {
  const child = await createPendingChild({ parentEmail });
  const email = await waitForEmail(parentEmail);
  return { child, parentEmail, email, link: extractLink(email) };
}

describe('the request', () => {
  test.each(['text', 'html'])('carries the whole notice in its %s part', async (part) => {
    const { email } = await requestConsent();

    expect(email[part]).toMatch(
      /What we collect.*Why we collect it.*Who sees it.*How to refuse.*privacy@doodlecove/s,
    );
  });

  test('opens a page that names the child', async () => {
    const { child, link } = await requestConsent();

    expect(await (await fetch(link)).text()).toContain(`May ${child.username} join?`);
  });

  test('is not answered by a GET, whatever its query says', async () => {
    const { child, link } = await requestConsent();

    await fetch(`${link}&decision=approve`);

    expect(await accounts.get(child.id)).toEqual(child);
  });

  test('is not answered by a form without a decision', async () => {
    const { child, link } = await requestConsent();

    await submitPageForm(link, { chat: 'on' });

    expect(await accounts.get(child.id)).toEqual(child);
  });

  test('shows a page, not a bare error, when the server fails', async () => {
    const { child, link } = await requestConsent();
    await accounts.doc(child.id).update({ avatarId: 'unreadable' });

    const page = await (await fetch(link)).text();
    await accounts.doc(child.id).update({ avatarId: child.avatarId });

    expect(page).toContain('Something went wrong on our side');
  });

  test('escapes HTML on its page', () => {
    expect(renderDecisionPage({ username: '<script>' })).not.toContain('<script>');
  });
});

describe('approval', () => {
  test('activates the child with the chosen toggles', async () => {
    const { child, link } = await requestConsent();

    await submitPageForm(link, { decision: 'approve', posting: 'on', filters: 'on' });

    expect(await accounts.get(child.id)).toMatchObject({
      status: 'active',
      toggles: { chat: false, posting: true, filters: true },
      consent: { method: 'email', noticeVersion: 2 },
      hasSelfieConsent: false,
    });
  });

  test('creates a public profile without private fields', async () => {
    const { id, username } = await createChild();

    expect((await users.doc(id).get()).data()).toEqual({
      username,
      avatarId: 'koala',
      isCreator: false,
      badges: [],
      postCount: 0,
    });
  });
});

describe('declining', () => {
  test('erases the account, its username, its Auth user and the parent’s address', async () => {
    const { child, link } = await requestConsent();

    await submitPageForm(link, { decision: 'decline' });

    expect(await accounts.find(child.id)).toBeNull();
    expect(await usernames.find(child.username.toLowerCase())).toBeNull();
    expect(await parents.find(child.parentId)).toBeNull();
    await expectRefusal(auth.getUser(child.id), 'auth/user-not-found');
  });

  test('keeps the parent’s address for a sibling', async () => {
    const sibling = await createChild();
    const { link } = await requestConsent(await getParentEmail(sibling));

    await submitPageForm(link, { decision: 'decline' });

    expect((await parents.get(sibling.parentId)).childIds).toEqual([sibling.id]);
  });
});

describe('a link', () => {
  test('with a wrong token shows an explanation', async () => {
    const { link } = await requestConsent();

    const response = await submitPageForm(`${link}x`, { decision: 'approve' });

    expect(response.status).toBe(410);
    expect(await response.text()).toContain('This link no longer works');
  });

  test.each([
    [6, 200],
    [8, 410],
  ])('that is %i days old answers %i', async (dayCount, status) => {
    const link = await createConsentLink(await createPendingChild(), subDays(Date.now(), dayCount).getTime());

    expect((await fetch(link)).status).toBe(status);
  });

  test('cannot be used a second time', async () => {
    const { child, link } = await requestConsent();
    await submitPageForm(link, { decision: 'approve' });

    const response = await submitPageForm(link, { decision: 'decline' });

    expect(response.status).toBe(410);
    expect((await accounts.get(child.id)).status).toBe('active');
  });
});

describe('resending', () => {
  function resend(account, correctedEmail = null, now = Date.now()) {
    return resendConsentRequest({ account, now }, { correctedEmail });
  }

  async function useUpResends(account) {
    for (let count = 0; count < 3; count++) await resend(account);
  }

  test('sends another e-mail to the same address', async () => {
    const { child, parentEmail } = await requestConsent();

    await callCommand(child.id, 'resendConsentRequest', { correctedEmail: null });

    expect(await listEmails(parentEmail)).toHaveLength(2);
  });

  test('sends a working link to a corrected address', async () => {
    const correctedEmail = generateEmail();

    await resend(await createPendingChild(), correctedEmail);

    expect((await fetch(extractLink(await waitForEmail(correctedEmail)))).status).toBe(200);
  });

  test('to a corrected address voids the earlier link', async () => {
    const { child, link } = await requestConsent();

    await resend(child, generateEmail());

    expect((await submitPageForm(link, { decision: 'approve' })).status).toBe(410);
  });

  test('to a corrected address erases the earlier one', async () => {
    const child = await createPendingChild();

    await resend(child, generateEmail());

    expect(await parents.find(child.parentId)).toBeNull();
  });

  test('is refused a fourth time in a day, as a correction too', async () => {
    const child = await createPendingChild();
    await useUpResends(child);

    await expectRefusal(resend(child, generateEmail()), 'resendLimit');
  });

  test('is allowed again the next day', async () => {
    const child = await createPendingChild();
    await useUpResends(child);

    expect(await resend(child, null, addHours(Date.now(), 25).getTime())).toEqual({ isSent: true });
  });
});

describe('the erasure job', () => {
  async function runJobAtAge(child, dayCount) {
    await accounts.doc(child.id).update({ createdAt: subDays(Date.now(), dayCount) });
    await eraseUnansweredAccounts(Date.now());
  }

  test('erases an account and its parent’s address after 14 unanswered days', async () => {
    const child = await createPendingChild();

    await runJobAtAge(child, 14);

    expect(await accounts.find(child.id)).toBeNull();
    expect(await parents.find(child.parentId)).toBeNull();
  });

  test('keeps an account after 13 unanswered days', async () => {
    const child = await createPendingChild();

    await runJobAtAge(child, 13);

    expect(await accounts.find(child.id)).not.toBeNull();
  });

  test('keeps a consented account', async () => {
    const child = await createChild();

    await runJobAtAge(child, 14);

    expect(await accounts.find(child.id)).not.toBeNull();
  });
});
