// Every account is unique, so tests share one database without clearing it.
import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { approveChild, decidePost, signUpChild, submitPost } from '@/dev/demo/actions';
import type { Account } from '@/domain/accounts/schema';
import { generateUsername } from '@/domain/accounts/usernames';
import { type Artwork, createEmptyArtwork } from '@/domain/artwork/schema';
import { toAlphanumericKey } from '@/domain/typedInput';
import { accounts, parents, staff, usernames } from '@/functions/src/accounts/collections';
import { setAccountRole } from '@/functions/src/accounts/setAccountRole';

type PostFields = Parameters<typeof submitPost>[1];

export const TINY_ARTWORK: Artwork = {
  ...createEmptyArtwork(),
  strokes: [
    { tool: 'pen', color: '#FF8C42', size: 60, isMirrored: false, points: [200, 700, 540, 300, 880, 700] },
  ],
};

let previousCreation: Promise<unknown> = Promise.resolve();

/** In the emulator, two transactions that query one collection wait on each other until a lock times out. */
function createInTurn<Result>(create: () => Promise<Result>): Promise<Result> {
  const creation = previousCreation.then(create, create);
  previousCreation = creation;
  return creation;
}

export function generateEmail(): string {
  return `${randomUUID()}@test.example`;
}

export async function findFreeUsername(): Promise<string> {
  const username = generateUsername();
  return (await usernames.find(toAlphanumericKey(username))) ? findFreeUsername() : username;
}

/** Pass a sibling's `parentEmail` to share a parent, and a past `now` to backdate the sign-up. */
export async function createPendingChild({
  parentEmail = generateEmail(),
  now = Date.now(),
} = {}): Promise<Account> {
  return createInTurn(async () =>
    signUpChild({ username: await findFreeUsername(), avatarId: 'koala', parentEmail }, now),
  );
}

/** Returns a consented child with every toggle on. `overrides.toggles` may name only some toggles. */
export async function createChild(overrides: object = {}): Promise<Account> {
  const child = await approveChild(await createPendingChild());
  if (Object.keys(overrides).length === 0) return child;
  await accounts.doc(child.id).set(overrides, { merge: true });
  return accounts.get(child.id);
}

async function createStaffMember(role: 'moderator' | 'creator', displayName: string): Promise<Account> {
  const member = { email: generateEmail(), role, displayName, avatarId: 'owl' } as const;
  return accounts.get(await createInTurn(() => setAccountRole(member, null, Date.now())));
}

export function createModerator(): Promise<Account> {
  return createStaffMember('moderator', 'Test Moderator');
}

export function createCreator(): Promise<Account> {
  return createStaffMember('creator', 'Test Creator');
}

export async function getParentEmail({ id, parentId }: Account): Promise<string> {
  if (parentId === null) throw new Error(`Account ${id} has no parent.`);
  return (await parents.get(parentId)).email;
}

export async function getStaffEmail({ id }: Account): Promise<string> {
  return (await staff.get(id)).email;
}

/** Returns the id of a screened text post, which is published if its text is clean. */
export function createTextPost(author: Account, fields: PostFields = {}): Promise<string> {
  const textStyle = { gradient: 'peach', pictureId: 'koala' } as const;
  return submitPost(author, { caption: 'I love drawing rainbows', textStyle, ...fields });
}

export function createPendingDrawing(author: Account, fields: PostFields = {}): Promise<string> {
  return submitPost(author, { caption: 'A big orange hill', artwork: TINY_ARTWORK, ...fields });
}

export async function createPublishedDrawing(author: Account, fields: PostFields = {}): Promise<string> {
  const [postId, moderator] = await Promise.all([createPendingDrawing(author, fields), createModerator()]);
  await decidePost(moderator, postId, { outcome: 'approved' });
  return postId;
}
