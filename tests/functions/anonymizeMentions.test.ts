import '../support/isolatedProject';

import { firestore } from '@/functions/src/core/firebase';
import { anonymizeMentions } from '@/functions/src/privacy/anonymizeMentions';
import { migrations } from '@/functions/src/privacy/collections';

import { createChild } from '../support/fixtures';

const messages = firestore.collection('messages');

async function getText(messageId) {
  return (await messages.doc(messageId).get()).get('text');
}

beforeEach(() => migrations.doc('usernameKeys').delete());

test('text that was stored without usernameKeys is anonymized', async () => {
  const child = await createChild();
  await messages.doc('unindexed').set({ text: `Hello ${child.username}` });

  await anonymizeMentions(child.id);

  expect(await getText('unindexed')).toBe('Hello someone');
});

test('the backfill also indexes the usernames of later deletions', async () => {
  const [firstChild, secondChild] = await Promise.all([createChild(), createChild()]);
  await messages.doc('shared').set({ text: `${firstChild.username} and ${secondChild.username}` });
  await anonymizeMentions(firstChild.id);

  await anonymizeMentions(secondChild.id);

  expect(await getText('shared')).toBe('someone and someone');
});

test('a resumed backfill continues after its last page', async () => {
  const child = await createChild();
  await Promise.all(['a', 'b'].map((id) => messages.doc(id).set({ text: child.username })));
  await migrations.doc('usernameKeys').set({ lastScannedIds: { messages: 'a' } });

  await anonymizeMentions(child.id);

  expect([await getText('a'), await getText('b')]).toEqual([child.username, 'someone']);
});

test('a completed backfill is not repeated', async () => {
  const child = await createChild();
  await anonymizeMentions(child.id);
  await messages.doc('late').set({ text: child.username });

  await anonymizeMentions(child.id);

  expect(await getText('late')).toBe(child.username);
});
