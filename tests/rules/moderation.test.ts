import { assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { createCaller, expectDenied, listCallersExcept, seedDocument } from './harness';

describe.each(['moderationCases', 'auditLog'])('%s', (collectionName) => {
  test('is listed by a moderator', async () => {
    const { firestore } = await createCaller('a moderator');

    await assertSucceeds(getDocs(collection(firestore, collectionName)));
  });

  test.each(listCallersExcept('a moderator'))('is closed to %s, even as its subject', async (callerName) => {
    const { id, firestore } = await createCaller(callerName);
    await seedDocument(`${collectionName}/${id}`, { authorId: id, subjectId: id });

    await expectDenied(getDoc(doc(firestore, collectionName, id)));
  });

  test.each(['a child', 'a moderator'])('cannot be written by %s', async (callerName) => {
    const { firestore } = await createCaller(callerName);

    await expectDenied(setDoc(doc(firestore, collectionName, 'entry'), { state: 'approved' }));
  });
});
