import { millisecondsInMinute } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';

import type { GroupContent } from '@/domain/groups/schema';
import type { MessageContent } from '@/domain/messages/schema';

import { submitPost } from './actions';
import type { DemoAccounts, DemoName } from './demoAccounts';
import { submitGroup, submitMessage } from './groupActions';

interface DemoGroup extends GroupContent {
  owner: DemoName;
  members: DemoName[];
  /** Oldest first: minutes ago, author, and a text or a picture. */
  chat: [number, DemoName, string | Partial<MessageContent>][];
  posts?: [DemoName, string][];
}

const GROUPS: DemoGroup[] = [
  {
    name: 'Dragon Artists',
    topic: 'Art',
    description: 'We draw dragons of every size and swap tips for wings, scales and fire.',
    iconId: 'dragon',
    owner: 'panda',
    members: ['unicorn', 'koala', 'frog', 'fox', 'penguin'],
    chat: [
      [1500, 'fox', 'I finished my ice dragon! It breathes snowflakes'],
      [1498, 'penguin', { gifId: 'wow' }],
      [1495, 'koala', 'That sounds so cool'],
      [9, 'panda', 'How do you draw wings? Mine look like pancakes'],
      [8, 'unicorn', 'Start with an umbrella shape!'],
      [7, 'frog', { stickerId: 'pancakes' }],
      [6, 'koala', 'Pancake dragon is a great idea'],
      [3, 'panda', 'It breathes maple syrup!'],
    ],
    posts: [
      ['fox', 'Dragon tip: draw the tail first, then follow it up to the nose.'],
      ['panda', 'This week we draw baby dragons. Tiny wings, big eyes!'],
    ],
  },
  {
    name: 'Space Explorers',
    topic: 'Space',
    description: 'Planets, rockets and friendly aliens. Bring your best space facts!',
    iconId: 'rocket',
    owner: 'koala',
    members: ['tiger', 'frog', 'penguin'],
    chat: [
      [190, 'frog', 'Did you know Saturn could float in a giant bathtub?'],
      [188, 'tiger', { stickerId: 'mindBlown' }],
      [185, 'koala', 'It would leave a ring!'],
    ],
  },
  {
    name: 'Cupcake Club',
    topic: 'Baking',
    description: 'For bakers, frosting fans and anyone who draws snacks with faces.',
    iconId: 'cupcake',
    owner: 'unicorn',
    members: ['koala', 'panda'],
    chat: [
      [1700, 'unicorn', 'I made rainbow frosting today'],
      [1690, 'koala', { stickerId: 'yum' }],
    ],
  },
  {
    name: 'Slime Scientists',
    topic: 'Science',
    description: 'Gooey, stretchy, glittery experiments. Ask a grown-up to help!',
    iconId: 'testTube',
    owner: 'frog',
    members: ['penguin', 'fox', 'tiger', 'panda'],
    chat: [[55, 'frog', 'My green slime glows in the dark']],
  },
  {
    name: 'Soccer Stars',
    topic: 'Sports',
    description: 'Tricks, great goals and designing our own team shirts.',
    iconId: 'soccerBall',
    owner: 'tiger',
    members: ['frog', 'penguin'],
    chat: [[320, 'tiger', 'I finally did a rainbow flick']],
  },
  {
    name: 'Cozy Cat Café',
    topic: 'Animals',
    description: 'Sleepy cats, silly cats and cats in hats. Dogs may visit.',
    iconId: 'cat',
    owner: 'fox',
    members: ['unicorn', 'panda', 'penguin'],
    chat: [[95, 'fox', { gifId: 'olloSleep' }]],
  },
];

export async function seedGroups(accounts: DemoAccounts, now: number): Promise<void> {
  const createdAt = subDays(now, 6).getTime();
  for (const { owner, members, chat, posts = [], ...content } of GROUPS) {
    const memberAccounts = members.map((name) => accounts[name]);
    const groupId = await submitGroup(accounts[owner], content, memberAccounts, createdAt);
    for (const [minutesAgo, author, body] of chat) {
      const message = typeof body === 'string' ? { text: body } : body;
      await submitMessage(accounts[author], groupId, message, now - minutesAgo * millisecondsInMinute);
    }
    for (const [index, [author, caption]] of posts.entries()) {
      const textStyle = { gradient: 'green', pictureId: content.iconId } as const;
      await submitPost(accounts[author], { caption, groupId, textStyle }, subDays(now, index + 1).getTime());
    }
  }
}
