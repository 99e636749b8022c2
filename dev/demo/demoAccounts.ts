import { subDays } from 'date-fns/subDays';

import type { Login } from '@/domain/accounts/commands';
import type { Account } from '@/domain/accounts/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts } from '@/functions/src/accounts/collections';
import { setAccountRole } from '@/functions/src/accounts/setAccountRole';
import { findUserId } from '@/functions/src/accounts/signIn';

import { TEST_LOGINS } from '../testLogins';

import { approveChild, type ChildDetails, makeFriends, signUpChild } from './actions';

const FAMILY_EMAIL = TEST_LOGINS.parent.email;

const CHILDREN = {
  koala: { username: TEST_LOGINS.child.username, avatarId: 'koala', parentEmail: FAMILY_EMAIL },
  tiger: { username: 'MightyTiger19', avatarId: 'tiger', parentEmail: FAMILY_EMAIL },
  panda: { username: TEST_LOGINS.friend.username, avatarId: 'panda', parentEmail: 'panda@family.example' },
  otter: { username: TEST_LOGINS.stranger.username, avatarId: 'otter', parentEmail: 'otter@family.example' },
  unicorn: { username: 'SunnyUnicorn31', avatarId: 'unicorn', parentEmail: 'unicorn@family.example' },
  frog: { username: 'ZippyFrog64', avatarId: 'frog', parentEmail: 'frog@family.example' },
  fox: { username: 'DreamyFox27', avatarId: 'fox', parentEmail: 'fox@family.example' },
  penguin: { username: 'DazzlingPenguin55', avatarId: 'penguin', parentEmail: 'penguin@family.example' },
} satisfies Record<string, ChildDetails>;

const STAFF = {
  moderator: {
    email: TEST_LOGINS.moderator.email,
    role: 'moderator',
    displayName: 'Morgan',
    avatarId: 'octopus',
  },
  luna: { email: TEST_LOGINS.creator.email, role: 'creator', displayName: 'Luna Inks', avatarId: 'unicorn' },
  hoot: { email: 'hoot@doodlecove.example', role: 'creator', displayName: 'Dr. Hoot', avatarId: 'owl' },
  rex: { email: 'rex@doodlecove.example', role: 'creator', displayName: 'Rex Facts', avatarId: 'trex' },
  pixel: { email: 'pixel@doodlecove.example', role: 'creator', displayName: 'Pixel Bot', avatarId: 'robot' },
  leo: { email: 'leo@doodlecove.example', role: 'creator', displayName: 'Leo Beats', avatarId: 'lion' },
} as const;

export type DemoName = keyof typeof CHILDREN | keyof typeof STAFF;
export type DemoAccounts = Record<DemoName, Account>;

export const DEMO_CHILD_NAMES = Object.keys(CHILDREN) as DemoName[];

const FRIENDSHIPS: [DemoName, DemoName][] = [
  ['koala', 'panda'],
  ['unicorn', 'koala'],
  ['frog', 'koala'],
  ['tiger', 'koala'],
  ['panda', 'unicorn'],
  ['panda', 'fox'],
  ['frog', 'penguin'],
];

export function findDemoUserId(login: Login): Promise<string | null> {
  return findUserId(
    login.kind === 'child' ? { ...login, username: toAlphanumericKey(login.username) } : login,
  );
}

async function loadAccounts(userIds: Map<string, string>): Promise<DemoAccounts> {
  const entries = await Promise.all([...userIds].map(async ([name, id]) => [name, await accounts.get(id)]));
  return Object.fromEntries(entries);
}

export async function seedAccounts(now: number): Promise<DemoAccounts> {
  const joinedAt = subDays(now, 10).getTime();
  const userIds = new Map<string, string>();
  for (const [name, details] of Object.entries(CHILDREN)) {
    userIds.set(name, (await approveChild(await signUpChild(details))).id);
  }
  for (const [name, member] of Object.entries(STAFF))
    userIds.set(name, await setAccountRole(member, null, joinedAt));

  const demoAccounts = await loadAccounts(userIds);
  for (const [sender, recipient] of FRIENDSHIPS) {
    await makeFriends(demoAccounts[sender], demoAccounts[recipient], joinedAt);
  }
  return loadAccounts(userIds);
}
