// Every command in the registry is dispatched in-process, as a caller of its audience.
import '../support/isolatedProject';

import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getUnixTime } from 'date-fns/getUnixTime';
import { subYears } from 'date-fns/subYears';
import fc from 'fast-check';

import { DOODLE_STYLE_QUIZ, FOSSILS_QUIZ } from '@/dev/demo/creatorQuizzes';
import { COMMANDS } from '@/domain/commands';
import { AUDIENCES } from '@/domain/commands/defineCommand';
import { errorCodeSchema } from '@/domain/errors';
import { dispatchCommand } from '@/functions/src/commands/dispatchCommand';

import { clearDatabase, readDatabase, restoreDatabase } from '../support/databaseSnapshots';
import { createPendingChild, createPendingDrawing, generateEmail } from '../support/fixtures';
import { createBareUpload, createChallenge } from '../support/playFixtures';
import { createActiveChild } from '../support/privacyFixtures';
import { createPendingQuiz } from '../support/quizFixtures';
import { createMalformedArbitrary, createRequestArbitrary } from '../support/requestArbitraries';
import { createVideo } from '../support/staffContentFixtures';

jest.mock('nodemailer', () => require('../support/mockMailer'));

fc.configureGlobal({ seed: 20270111, endOnFailure: true, maxSkipsPerRun: 1000 });

const WELL_FORMED_RUN_COUNT = 8;
const MALFORMED_RUN_COUNT = 6;

const REFINED_FIELD_VALUES = {
  birthYearMonth: [format(subYears(Date.now(), 10), 'yyyy-MM')],
  correctedEmail: [generateEmail()],
  date: [format(addDays(Date.now(), 5), 'yyyy-MM-dd')],
  definition: [DOODLE_STYLE_QUIZ, { ...FOSSILS_QUIZ, title: 'Fossils\u0000 \ud83d' }],
  email: [generateEmail(), "o'brien+a@test.example"],
  id: [randomUUID()],
  parentEmail: [generateEmail()],
  timeZone: ['UTC', 'america/new_york', '+05:30', 'Mars/Olympus'],
};

let callerIds;
let initialDocuments;

beforeAll(async () => {
  const { child, moderator } = await createActiveChild();
  const { creator } = await createPendingQuiz();
  await Promise.all([createPendingDrawing(child), createBareUpload(child), createChallenge(), createVideo()]);
  callerIds = {
    pendingChild: (await createPendingChild()).id,
    child: child.id,
    member: child.id,
    parent: child.parentId,
    creatorOrModerator: creator.id,
    moderator: moderator.id,
  };
  initialDocuments = await readDatabase();
});

afterAll(clearDatabase);

/** Returns the ids in the collections that `fieldName` suggests: `postId` gives those of `posts`. */
function listDocumentIds(fieldName: string) {
  const noun = fieldName.replace(/Id$/, '').replace(/^(user|friend|subject)$/, 'account');
  const documents = initialDocuments.filter(({ ref }) => ref.parent.id.toLowerCase().includes(noun));
  return documents.map(({ id }) => id);
}

function listKnownValues(fieldName: string) {
  if (fieldName === 'childId') return [callerIds.child];
  if (fieldName === 'contentId' || fieldName === 'cursor') {
    return ['post', 'comment', 'message', 'group', 'audit'].flatMap(listDocumentIds);
  }
  return REFINED_FIELD_VALUES[fieldName] ?? (fieldName.endsWith('Id') ? listDocumentIds(fieldName) : []);
}

function sendCommand(name: string, request: unknown) {
  const { audience } = COMMANDS[name];
  const token = { uid: callerIds[audience], sessionVersion: 1, auth_time: getUnixTime(Date.now()) };
  return dispatchCommand(AUDIENCES[audience].callable, {
    data: { name, request },
    auth: token.uid && { token },
    rawRequest: { get: () => randomUUID() },
  });
}

/** Rejects with the server's own error if it is not a `CommandError`, or if the response breaks the contract. */
async function expectTypedOutcome(name: string, request: unknown) {
  try {
    COMMANDS[name].response.parse(await sendCommand(name, request));
  } catch (error) {
    if (!errorCodeSchema.safeParse(error.details?.code).success) throw error;
  }
}

describe.each(Object.keys(COMMANDS))('%s', (name) => {
  const schema = COMMANDS[name].request;

  beforeAll(() => restoreDatabase(initialDocuments));

  test('answers edge cases that pass its schema with a response or a typed error', async () => {
    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(schema, listKnownValues), async (request) => {
        // The property fails if no request passes. Add the refined field to `REFINED_FIELD_VALUES`.
        fc.pre(schema.safeParse(request).success);
        await expectTypedOutcome(name, request);
      }),
      { numRuns: schema.safeParse(null).success ? 1 : WELL_FORMED_RUN_COUNT },
    );
  });

  test('answers malformed and oversized requests with a response or a typed error', async () => {
    const requestArbitrary = createMalformedArbitrary(createRequestArbitrary(schema, listKnownValues));

    await fc.assert(
      fc.asyncProperty(requestArbitrary, (request) => expectTypedOutcome(name, request)),
      { numRuns: MALFORMED_RUN_COUNT },
    );
  });
});
