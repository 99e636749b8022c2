import '../support/isolatedProject';

import { getContext } from '@/dev/demo/actions';
import { submitComment } from '@/dev/demo/commentActions';
import { submitMessage } from '@/dev/demo/groupActions';
import { deleteComment } from '@/functions/src/comments/removeComment';
import { firestore } from '@/functions/src/core/firebase';
import { closeGroup } from '@/functions/src/groups/groupRecords';
import { messageReportTarget } from '@/functions/src/messages/moderateMessage';
import { deleteMessage } from '@/functions/src/messages/removeMessage';
import { removePost } from '@/functions/src/posts/removePost';
import { anonymizeMentions } from '@/functions/src/privacy/anonymizeMentions';
import { migrations } from '@/functions/src/privacy/collections';

import { createChild, createTextPost } from '../support/fixtures';
import { createTestGroup } from '../support/groupFixtures';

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

describe('usernameKeys', () => {
  let author;
  let context;
  let groupId;
  let postId;

  beforeAll(async () => {
    author = await createChild();
    context = await getContext(author.id);
    groupId = await createTestGroup(author);
    postId = await createTextPost(author);
  });

  const createByCollection = {
    posts: (caption) => createTextPost(author, { caption }),
    comments: (text) => submitComment(author.id, postId, text),
    messages: (text) => submitMessage(author, groupId, { text }),
    groups: (description) => createTestGroup(author, [], { description }),
  };

  async function getUsernameKeys(collection, id) {
    return (await firestore.collection(collection).doc(id).get()).get('usernameKeys');
  }

  test.each(['posts', 'comments', 'messages'])('is stored for held text in %s', async (collection) => {
    const id = await createByCollection[collection](`${author.username} where do you live`);

    expect(await getUsernameKeys(collection, id)).toEqual([author.username.toLowerCase()]);
  });

  test.each(['posts', 'comments', 'messages'])('is not stored for blocked text in %s', async (collection) => {
    const id = await createByCollection[collection](`${author.username} call me 5551234567`);

    expect(await getUsernameKeys(collection, id)).toBeUndefined();
  });

  test('is not stored for a comment that is erased because its post is gone', async () => {
    const removedPostId = await createTextPost(author);
    await removePost(removedPostId);

    const commentId = await submitComment(author.id, removedPostId, `Hello ${author.username}`);

    expect(await getUsernameKeys('comments', commentId)).toBeUndefined();
  });

  test.each([
    ['a deleted post', 'posts', removePost],
    ['a deleted comment', 'comments', (commentId) => deleteComment(context, { commentId })],
    ['a deleted message', 'messages', (messageId) => deleteMessage(context, { messageId })],
    [
      'a message that a moderator removes',
      'messages',
      (id) =>
        firestore.runTransaction((transaction) =>
          messageReportTarget.removeContent(transaction, id, 'unkind'),
        ),
    ],
    [
      'a closed Group',
      'groups',
      (id) => firestore.runTransaction(async (transaction) => closeGroup(transaction, id, [], 'archived')),
    ],
  ])('is erased with the text of %s', async (_description, collection, eraseText) => {
    const id = await createByCollection[collection](`Hello ${author.username}`);
    expect(await getUsernameKeys(collection, id)).toEqual([author.username.toLowerCase()]);

    await eraseText(id);

    expect(await getUsernameKeys(collection, id)).toBeUndefined();
  });
});
