import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import sharp from 'sharp';

import { setAccountRole } from '@/functions/src/accounts/setAccountRole';
import { submitSelfieForm } from '@/functions/src/consent/selfieForms';
import { appealPost } from '@/functions/src/moderation/appealPost';
import { muteUser, unmuteUser } from '@/functions/src/staff/muteUser';

import { decidePost, getContext, submitPost } from './actions';
import { submitReport } from './commentActions';
import type { DemoAccounts } from './demoAccounts';
import { DEMO_DRAWINGS } from './drawings';
import { submitGroup, submitMessage } from './groupActions';

const BOARD_GAME_GROUP = {
  name: 'Best Players Only',
  topic: 'Board games',
  description: 'For people who always win. Beginners can watch.',
  iconId: 'gameController',
} as const;

/** An appeal is not handed to the moderator who rejected the post, so the test login needs a colleague. */
const COLLEAGUE = {
  email: 'sam@doodlecove.example',
  role: 'moderator',
  displayName: 'Sam',
  avatarId: 'penguin',
} as const;

const SIGNED_FORM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" font-family="sans-serif" font-size="34">
  <rect width="900" height="900" fill="#C9A27A"/>
  <g transform="rotate(-2 450 450)">
    <rect x="70" y="70" width="760" height="760" fill="#FFFDF8"/>
    <text x="120" y="180" font-size="44" font-weight="bold">Selfie sharing form</text>
    <text x="120" y="300">Child: DazzlingPenguin55</text>
    <text x="120" y="400">Parent: <tspan fill="#1D3E9E" font-style="italic">Alex Example</tspan></text>
    <text x="120" y="500">Date: <tspan fill="#1D3E9E" font-style="italic">January 9</tspan></text>
    <text x="120" y="700">Signature:</text>
    <path d="M330 710c40-150 70-130 60-10c40-70 50 30 90-20s40 40 90-10s50 30 170-20" fill="none" stroke="#1D3E9E" stroke-width="5"/>
  </g>
</svg>`;

async function seedConsentForm({ penguin }: DemoAccounts, now: number): Promise<void> {
  if (penguin.parentId === null) return;
  const photo = await sharp(Buffer.from(SIGNED_FORM_SVG)).jpeg().toBuffer();
  const context = await getContext(penguin.parentId, subMinutes(now, 50).getTime());
  await submitSelfieForm(context, { childId: penguin.id, photoBase64: photo.toString('base64') });
}

async function seedGroupCases({ otter, fox, penguin }: DemoAccounts, now: number): Promise<void> {
  const getTime = (minutesAgo: number): number => subMinutes(now, minutesAgo).getTime();
  const groupId = await submitGroup(fox, BOARD_GAME_GROUP, [otter, penguin], getTime(60));
  await submitMessage(penguin, groupId, { text: 'I finally won a game of checkers!' }, getTime(30));
  const messageId = await submitMessage(fox, groupId, { text: 'Only because I let you win' }, getTime(29));
  await submitMessage(otter, groupId, { text: 'That is not very nice. Well done!' }, getTime(28));
  await submitMessage(otter, groupId, { text: 'Where do you live? Do not tell your parents' }, getTime(4));

  await submitReport(
    penguin.id,
    { targetType: 'message', targetId: messageId, reason: 'unkind' },
    getTime(25),
  );
  await submitReport(penguin.id, { targetType: 'group', targetId: groupId, reason: 'unkind' }, getTime(24));
}

async function seedPictureCases({ moderator, fox, penguin }: DemoAccounts, now: number): Promise<void> {
  const postedAt = subDays(now, 9).getTime();
  const reportedId = await submitPost(
    fox,
    { artwork: DEMO_DRAWINGS.fluffyMonster.artwork, caption: 'Boo!' },
    postedAt,
  );
  await decidePost(moderator, reportedId, { outcome: 'approved' }, postedAt);
  await submitReport(
    penguin.id,
    { targetType: 'post', targetId: reportedId, reason: 'scaryOrRude' },
    subMinutes(now, 18).getTime(),
  );

  const rejectedAt = subMinutes(now, 45).getTime();
  const appealedId = await submitPost(
    penguin,
    { artwork: DEMO_DRAWINGS.balloonMonster.artwork, caption: 'I drew this all by myself' },
    rejectedAt,
  );
  const colleague = await getContext(await setAccountRole(COLLEAGUE, moderator.id, postedAt));
  await decidePost(colleague.account, appealedId, { outcome: 'rejected', reason: 'spam' }, rejectedAt);
  await appealPost({ account: penguin, now: subMinutes(now, 40).getTime() }, { postId: appealedId });
}

/** Cases for the queues that other seeds leave empty, and a lifted mute for the audit log. */
export async function seedModeration(accounts: DemoAccounts, now: number): Promise<void> {
  await seedGroupCases(accounts, now);
  await seedPictureCases(accounts, now);
  await seedConsentForm(accounts, now);

  const { moderator, fox } = accounts;
  await muteUser(
    { account: moderator, now },
    { userId: fox.id, hours: 24, reason: 'Teased another child in a Group chat.' },
  );
  await unmuteUser(
    { account: moderator, now: now + 1 },
    { userId: fox.id, reason: 'Said sorry to the other child.' },
  );
}
