import { millisecondsInMinute } from 'date-fns/constants';

import type { TextStyle } from '@/domain/posts/schema';

import { likePost, submitPost } from './actions';
import { submitComment, submitReport } from './commentActions';
import type { DemoAccounts, DemoName } from './demoAccounts';
import type { DemoPostIds } from './seedPosts';

/** Oldest first. */
type Thread = [DemoName, string][];

interface TextPost extends TextStyle {
  authorName: DemoName;
  minutesAgo: number;
  caption: string;
  tags: string[];
  thread: Thread;
}

const TEXT_POSTS: TextPost[] = [
  {
    authorName: 'frog',
    minutesAgo: 20,
    caption: 'What do you call a sleeping dinosaur? A dino-snore!',
    tags: ['animals', 'jokes'],
    gradient: 'green',
    pictureId: 'trex',
    thread: [
      ['penguin', 'Ha! I’m telling this one at dinner'],
      ['koala', 'This made me smile'],
    ],
  },
  {
    authorName: 'unicorn',
    minutesAgo: 55,
    caption: '@BraveKoala42 let’s both draw a castle made of candy!',
    tags: ['magic', 'food'],
    gradient: 'violet',
    pictureId: 'castle',
    thread: [['koala', 'Yes! Mine gets a chocolate moat']],
  },
  {
    authorName: 'hoot',
    minutesAgo: 180,
    caption:
      'An octopus has three hearts and blue blood. Can you draw one with a different job for every arm?',
    tags: ['ocean'],
    gradient: 'blue',
    pictureId: 'octopus',
    thread: [
      ['otter', 'One arm is just for snacks'],
      ['hoot', 'An excellent use of an arm!'],
    ],
  },
  {
    authorName: 'koala',
    minutesAgo: 420,
    caption: 'If I had a rocket, my first stop would be Saturn. Yours?',
    tags: ['space'],
    gradient: 'peach',
    pictureId: 'rocket',
    thread: [['panda', 'The moon, to check if it’s cheese']],
  },
];

const DRAWING_THREADS: [keyof DemoPostIds, Thread][] = [
  [
    'rainbowWhale',
    [
      ['fox', 'So creative!'],
      ['unicorn', 'The rainbow is my favorite part. @BraveKoala42 look at the little crab!'],
      ['koala', 'How did you make the waves so smooth?'],
      ['panda', 'Thanks! I used the big brush and went really slowly'],
    ],
  ],
  ['sleepingFox', [['panda', 'So cozy. I want a nap now']]],
  [
    'astronautCat',
    [
      ['frog', 'Best space cat ever'],
      ['tiger', 'Make more!'],
    ],
  ],
  ['dreamyUnicorn', [['unicorn', 'I’m going to try these colors']]],
];

async function seedThread(
  accounts: DemoAccounts,
  postId: string,
  thread: Thread,
  now: number,
): Promise<void> {
  for (const [index, [name, text]] of thread.entries()) {
    await submitComment(
      accounts[name].id,
      postId,
      text,
      now - (thread.length - index) * 2 * millisecondsInMinute,
    );
  }
}

/** Adds text posts, comments, and one reported comment for the moderator. */
export async function seedFeeds(accounts: DemoAccounts, postIds: DemoPostIds, now: number): Promise<void> {
  for (const { authorName, minutesAgo, gradient, pictureId, thread, ...content } of TEXT_POSTS) {
    const time = now - minutesAgo * millisecondsInMinute;
    const postId = await submitPost(
      accounts[authorName],
      { ...content, textStyle: { gradient, pictureId } },
      time,
    );
    await seedThread(accounts, postId, thread, now);
    for (const name of ['panda', 'tiger', 'fox'] as const) await likePost(accounts[name].id, postId, time);
  }
  for (const [drawingName, thread] of DRAWING_THREADS) {
    const postId = postIds[drawingName];
    if (postId) await seedThread(accounts, postId, thread, now);
  }

  if (!postIds.songbirds) return;
  const targetId = await submitComment(
    accounts.penguin.id,
    postIds.songbirds,
    'look at mine look at mine look at mine',
    now,
  );
  await submitReport(accounts.otter.id, { targetType: 'comment', targetId, reason: 'spam' }, now);
}
