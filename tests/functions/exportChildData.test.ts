import { subHours } from 'date-fns/subHours';

import { getContext } from '@/dev/demo/actions';
import { startAccountDeletion } from '@/functions/src/privacy/deleteChildAccount';
import { exportChildData } from '@/functions/src/privacy/exportChildData';

import { createChild } from '../support/fixtures';
import {
  buildConfirmedRequest,
  createActiveChild,
  createAttempts,
  readArchive,
  requestExportLink,
} from '../support/privacyFixtures';

import { expectRefusal } from './helpers';

const SETUP_TIMEOUT_MS = 180_000;

describe('the archive of a child who used every feature', () => {
  let fixture;
  let link;
  let files;

  beforeAll(async () => {
    fixture = await createActiveChild();
    await createAttempts(fixture.child, 520);
    link = await requestExportLink(fixture.child);
    const response = await fetch(link, { method: 'POST' });
    files = readArchive(new Uint8Array(await response.arrayBuffer()));
  }, SETUP_TIMEOUT_MS);

  test('holds the child’s messages as JSON', () => {
    expect(JSON.parse(files['data/messages.json'])).toMatchObject([
      { text: 'Hello kites', sentAt: expect.stringMatching(/^\d{4}-.*Z$/) },
    ]);
  });

  test('holds the child’s image', () => {
    expect(files[`images/${fixture.entryId}.webp`]).toContain('WEBP');
  });

  test('escapes text in the summary', () => {
    expect(files['summary.html']).toContain('Me &amp; my &lt;b&gt;kite&lt;/b&gt;');
  });

  test('lists friends by username', () => {
    expect(JSON.parse(files['data/account.json']).friendUsernames).toEqual([fixture.friend.username]);
  });

  test('holds no other child’s words or uid', () => {
    const { friend, stranger } = fixture;
    const pattern = new RegExp(['Walrus ', friend.id, stranger.id, stranger.username].join('|'));

    expect(Object.values(files).join()).not.toMatch(pattern);
  });

  test('is complete past one page of documents', () => {
    expect(JSON.parse(files['data/quizAttempts.json'])).toHaveLength(521);
  });

  test('is not sent to a mail scanner that only opens the link', async () => {
    expect((await fetch(link)).headers.get('content-type')).toContain('text/html');
  });
});

test('the link expires after 24 hours', async () => {
  const link = await requestExportLink(await createChild(), subHours(Date.now(), 24).getTime());

  expect((await fetch(link, { method: 'POST' })).status).toBe(410);
});

test('the link stops working when the account is deleted', async () => {
  const child = await createChild();
  const link = await requestExportLink(child);

  await startAccountDeletion(child.id, Date.now());

  expect((await fetch(link, { method: 'POST' })).status).toBe(410);
});

test('another parent is refused, even with a valid code of their own', async () => {
  const child = await createChild();
  const otherChild = await createChild();
  const request = { ...(await buildConfirmedRequest(otherChild)), childId: child.id };

  await expectRefusal(exportChildData(await getContext(otherChild.parentId), request), 'notFound');
});

test('a code confirms one request only', async () => {
  const child = await createChild();
  const [context, request] = await Promise.all([getContext(child.parentId), buildConfirmedRequest(child)]);
  await exportChildData(context, request);

  await expectRefusal(exportChildData(context, request), 'codeInvalid');
});
