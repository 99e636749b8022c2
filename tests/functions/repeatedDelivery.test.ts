// Delivers each trigger and runs each job twice, and compares the whole database and the e-mails sent.
import '../support/isolatedProject';

import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { getContext, submitPost } from '@/dev/demo/actions';
import { submitMessage } from '@/dev/demo/groupActions';
import { EMPTY_MESSAGE_CONTENT } from '@/domain/messages/schema';
import * as deployedFunctions from '@/functions/src';
import { accounts } from '@/functions/src/accounts/collections';
import { inviteParent } from '@/functions/src/consent/inviteParent';
import { firestore } from '@/functions/src/core/firebase';
import { setQuietHours } from '@/functions/src/parents/quietHours';
import { startAccountDeletion } from '@/functions/src/privacy/deleteChildAccount';
import { JOBS, runScheduledJobsExclusively } from '@/functions/src/scheduledJobs';

import { clearDatabase, readDatabase, restoreDatabase } from '../support/databaseSnapshots';
import { createChild, createPendingChild, createTextPost, generateEmail } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';
import { sendMail } from '../support/mockMailer';
import {
  createBareChild,
  createBareEntries,
  createBareUpload,
  createChallenge,
} from '../support/playFixtures';

jest.mock('nodemailer', () => require('../support/mockMailer'));

const NOW = Date.now();
/** Every retention period has ended by then. */
const JOB_TIME = addDays(NOW, 400).getTime();
const DUE_SUBJECT = 'A delayed notice';

/** By trigger, the document whose write it receives. */
let triggerPaths;
let initialDocuments;

async function createDocument(collectionName: string, id: string, fields: object) {
  await firestore.collection(collectionName).doc(id).create(fields);
  return `${collectionName}/${id}`;
}

async function createTriggerDocuments(author, reader, groupId: string) {
  const postId = await createTextPost(author);
  const createdAt = new Date(NOW);
  const unscreened = { authorId: reader.id, state: 'pending', isScreened: false };
  const deletedChild = await createChild();
  await startAccountDeletion(deletedChild.id, NOW);

  return {
    handlePostCreated: await createDocument('posts', randomUUID(), {
      ...unscreened,
      authorId: author.id,
      kind: 'text',
      caption: 'Hello',
      tags: [],
      groupId: null,
      textStyle: null,
      createdAt,
    }),
    handleCommentCreated: await createDocument('comments', randomUUID(), {
      ...unscreened,
      postId,
      groupId: null,
      text: 'So bright',
      createdAt,
    }),
    handleMessageCreated: await createDocument('messages', randomUUID(), {
      ...unscreened,
      ...EMPTY_MESSAGE_CONTENT,
      groupId,
      text: 'Hello',
      sentAt: createdAt,
    }),
    handleReportWritten: await createDocument('reports', `post_${postId}_${reader.id}`, {
      reporterId: reader.id,
      targetType: 'post',
      targetId: postId,
      reason: 'spam',
      state: 'open',
      isScreened: false,
      createdAt,
    }),
    handleLikeWritten: await createDocument('likes', `${postId}_${reader.id}`, {
      postId,
      userId: reader.id,
      createdAt,
    }),
    handleDeletionUpdated: `accountDeletions/${deletedChild.id}`,
  };
}

/** Gives each job something to do at `JOB_TIME`. */
async function createDueWork(child, groupId: string) {
  await submitMessage(child, groupId, { text: 'Hello kites' });
  await submitPost(child, { caption: 'call me 5551234567' });
  await createBareUpload(child);
  await setQuietHours(await getContext(child.parentId), {
    childId: child.id,
    quietHours: { startMinute: 0, endMinute: 30, timeZone: 'UTC' },
  });
  await createDocument('delayedNotices', 'due', { userId: child.id, subject: DUE_SUBJECT, paragraphs: [] });
  await accounts.doc(child.id).update({
    selfieForm: { state: 'approved', updatedAt: new Date(NOW), isEmailDue: true },
  });

  await accounts.doc((await createPendingChild()).id).update({ consentEmailState: 'delayed' });
  await createBareChild({ status: 'muted', mutedUntil: new Date(NOW) });
  await createBareChild({ status: 'banned', isContentRemovalPending: true });
  await inviteParent({ account: await createBareChild(), now: NOW }, { email: generateEmail() });
  await createBareEntries(await createChallenge({ state: 'closed', isNotificationPending: true }), 2);
}

/** Returns every document's fields by path, and the number of e-mails since the test began. */
async function readState() {
  const documents = (await readDatabase()).map((document) => [document.ref.path, document.data()]);
  return { documents: Object.fromEntries(documents), emailCount: sendMail.mock.calls.length };
}

async function resetState() {
  await restoreDatabase(initialDocuments);
  sendMail.mockClear();
}

async function expectWorkInFirstRunOnly(run: () => Promise<void>) {
  const initialState = await readState();

  await run();
  const stateAfterOneRun = await readState();
  await run();

  expect(stateAfterOneRun).not.toEqual(initialState);
  expect(await readState()).toEqual(stateAfterOneRun);
}

beforeAll(async () => {
  const [author, reader] = [await createChild(), await createChild()];
  const groupId = await createTestGroup(author, [reader]);
  await createDueWork(author, groupId);
  triggerPaths = await createTriggerDocuments(author, reader, groupId);
  initialDocuments = await readDatabase();
});

beforeEach(resetState);

afterAll(clearDatabase);

const TRIGGER_NAMES = Object.keys(deployedFunctions).filter(
  (name) => deployedFunctions[name].__endpoint.eventTrigger,
);

describe('triggers', () => {
  /** Returns a function that delivers one and the same event on each call. */
  async function createDelivery(name: string) {
    const snapshot = await firestore.doc(triggerPaths[name]).get();
    // It serves as the snapshot of a create event and as the change of a write event.
    const data = Object.assign(snapshot, { before: snapshot, after: snapshot });
    return () => deployedFunctions[name].run({ params: { id: snapshot.id }, data });
  }

  // Handlers store the time, so every delivery must see the same one.
  beforeAll(() => void jest.spyOn(Date, 'now').mockReturnValue(Date.now()));

  afterAll(() => Date.now.mockRestore());

  test.each(TRIGGER_NAMES)('%s does its work in the first of two deliveries', async (name) => {
    await expectWorkInFirstRunOnly(await createDelivery(name));
  });

  // One test covers them all, because each pair waits 3 s for an emulator lock.
  test('give the result of one delivery when each is delivered twice at once', async () => {
    for (const name of TRIGGER_NAMES) await (await createDelivery(name))();
    const expectedState = await readState();
    await resetState();
    const deliveries = await Promise.all(TRIGGER_NAMES.map(createDelivery));

    await Promise.all(deliveries.flatMap((deliverEvent) => [deliverEvent(), deliverEvent()]));

    expect(await readState()).toEqual(expectedState);
  });
});

test.each(Object.keys(JOBS))('the job %s does its work in the first of two runs', async (name) => {
  await expectWorkInFirstRunOnly(() => JOBS[name](JOB_TIME));
});

describe('the schedule', () => {
  function countDueEmails() {
    return sendMail.mock.calls.filter(([{ subject }]) => subject === DUE_SUBJECT).length;
  }

  function writeLease(expiresAt: number) {
    return firestore.doc('jobLeases/schedule').set({ expiresAt: new Date(expiresAt) });
  }

  test('sends a due e-mail once when delivered twice at once', async () => {
    await Promise.all([runScheduledJobsExclusively(NOW), runScheduledJobsExclusively(NOW)]);

    expect(countDueEmails()).toBe(1);
  });

  test('does nothing while another run holds the lease', async () => {
    await writeLease(NOW + 1);

    await runScheduledJobsExclusively(NOW);

    expect(countDueEmails()).toBe(0);
  });

  test('takes over the expired lease of a stopped run', async () => {
    await writeLease(NOW);

    await runScheduledJobsExclusively(NOW);

    expect(countDueEmails()).toBe(1);
  });
});
