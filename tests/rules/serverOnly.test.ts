import { doc, getDoc, setDoc } from 'firebase/firestore';

import { createCaller, expectDenied } from './harness';

const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'challengeEntries',
  'challengePrompts',
  'consentLinks',
  'parentSessions',
  'delayedNotices',
  'exportLinks',
  'inactivityWarnings',
  'jobLeases',
  'jobRuns',
  'likeCounts',
  'media',
  'mediaRenditions',
  'migrations',
  'parents',
  'rateLimits',
  'recoveryCodes',
  'scores',
  'signInCodes',
  'staff',
  'usernames',
];

// Each document is keyed by the caller's own id, which is the case that a rule would most likely open.
describe.each(['a signed-out client', 'a child', 'a parent', 'a moderator'])('%s', (callerName) => {
  let caller;

  beforeAll(async () => {
    caller = await createCaller(callerName);
  });

  test.each(SERVER_ONLY_COLLECTIONS)('cannot read %s', async (collectionName) => {
    await expectDenied(getDoc(doc(caller.firestore, collectionName, caller.id)));
  });

  test.each([...SERVER_ONLY_COLLECTIONS, 'groupMembers'])('cannot write %s', async (collectionName) => {
    const fields = { ownerId: caller.id, userId: caller.id };

    await expectDenied(setDoc(doc(caller.firestore, collectionName, caller.id), fields));
  });
});
