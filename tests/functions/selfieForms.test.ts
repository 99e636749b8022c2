import { getContext } from '@/dev/demo/actions';
import { decideCurrentCase } from '@/dev/demo/caseActions';
import { getMediaId } from '@/domain/posts/media';
import { accounts } from '@/functions/src/accounts/collections';
import { sendSelfieFormOutcomes } from '@/functions/src/consent/selfieFormDecisions';
import { findRendition, media } from '@/functions/src/media/mediaRecords';
import { getCaseId, moderationCases } from '@/functions/src/moderation/cases';
import { posts } from '@/functions/src/posts/collections';

import { readPhoto } from '../fixtures/photos';
import { callCommand, FUNCTIONS_URL, getAuthHeaders, getIdToken } from '../support/callServer';
import { createChild, createModerator, createPublishedDrawing, getParentEmail } from '../support/fixtures';
import { extractLink, waitForEmail } from '../support/mailbox';

import { expectRefusal } from './helpers';

const APPROVAL = { outcome: 'approved' };
const REJECTION = { outcome: 'rejected', reason: 'formUnreadable' };

let child;

beforeEach(async () => {
  child = await createChild();
});

function sendCommand(name, fields = {}) {
  return callCommand(child.parentId, name, { childId: child.id, ...fields });
}

async function submitForm() {
  await sendCommand('submitSelfieForm', { photoBase64: readPhoto('no-face-coffee').toString('base64') });
  return moderationCases.get(getCaseId('consentForm', child.id));
}

async function decideForm(decision) {
  const formCase = await submitForm();
  await decideCurrentCase(await getContext((await createModerator()).id), { caseId: formCase.id, decision });
  return formCase;
}

async function expectPhotoErased({ image }) {
  expect(await findRendition(getMediaId(image.mediaUrl), 'full')).toBeNull();
  expect(await media.find(getMediaId(image.mediaUrl))).toBeNull();
}

test('the e-mail links to a printable form that names the child', async () => {
  await sendCommand('emailSelfieForm');

  const link = extractLink(await waitForEmail(await getParentEmail(child), /selfie form/));

  expect(await (await fetch(link)).text()).toContain(`selfie consent for ${child.username}`);
});

test('a moderator can load the submitted photo', async () => {
  const { image } = await submitForm();

  const headers = getAuthHeaders(await getIdToken((await createModerator()).id));

  expect((await fetch(`${FUNCTIONS_URL}/${image.mediaUrl}`, { headers })).status).toBe(200);
});

test('a second photo does not replace a pending one', async () => {
  const { image } = await submitForm();

  expect((await submitForm()).image).toEqual(image);
});

test('a file that is no photo is refused', async () => {
  await expectRefusal(sendCommand('submitSelfieForm', { photoBase64: 'aGVsbG8=' }), 'photoInvalid');
});

describe.each([
  { decision: APPROVAL, hasSelfieConsent: true, subject: /can now share selfies/ },
  { decision: REJECTION, hasSelfieConsent: false, subject: /couldn’t accept/ },
])('a form that is $decision.outcome', ({ decision, hasSelfieConsent, subject }) => {
  test(`leaves hasSelfieConsent ${hasSelfieConsent}`, async () => {
    await decideForm(decision);

    expect(await accounts.get(child.id)).toMatchObject({ hasSelfieConsent });
  });

  test('has its photo erased', async () => {
    await expectPhotoErased(await decideForm(decision));
  });

  test('is reported to the parent', async () => {
    await decideForm(decision);

    await sendSelfieFormOutcomes();

    expect((await waitForEmail(await getParentEmail(child), subject)).text).toContain('erased the photo');
  });
});

test('a rejected form can be sent again', async () => {
  await decideForm(REJECTION);

  expect(await submitForm()).toMatchObject({ state: 'open', queue: 'consentForms' });
});

test('withdrawing a pending form erases its photo', async () => {
  const formCase = await submitForm();

  await sendCommand('withdrawSelfieConsent');

  await expectPhotoErased(formCase);
});

test('withdrawing ends the consent and removes shared selfies', async () => {
  await decideForm(APPROVAL);
  const postId = await createPublishedDrawing(child);
  await posts.doc(postId).update({ kind: 'selfie' });

  await sendCommand('withdrawSelfieConsent');

  expect((await accounts.get(child.id)).hasSelfieConsent).toBe(false);
  expect((await posts.get(postId)).state).toBe('removed');
});
