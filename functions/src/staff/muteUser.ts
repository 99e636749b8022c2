import { addHours } from 'date-fns/addHours';

import type { CommandRequest } from '@/domain/commands';
import { MUTE_DURATIONS } from '@/domain/moderation/userCommands';

import { syncAuthUser } from '../accounts/authUsers';
import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';

import { changeMemberStatus } from './changeMemberStatus';
import { emailAccountContact } from './emailAccountContact';

export async function muteUser(
  context: CommandContext,
  { userId, hours, reason }: CommandRequest<'muteUser'>,
): Promise<void> {
  const duration = MUTE_DURATIONS.find((candidate) => candidate.hours === hours)?.label;
  const account = await changeMemberStatus(context, {
    userId,
    action: 'mute',
    detail: `For ${duration}: ${reason}`,
    fromStatuses: ['active'],
    writeChange: (transaction) =>
      transaction.update(accounts.doc(userId), { status: 'muted', mutedUntil: addHours(context.now, hours) }),
  });
  await syncAuthUser(userId);
  if (!account) return;

  await emailAccountContact(account, {
    subject: `${account.username} is on a sharing break`,
    paragraphs: [
      `A moderator muted ${account.username} for ${duration}. They can still look around, draw and play, but they can’t post, comment or chat until it ends.`,
      `The reason: ${reason}`,
    ],
  });
}

export async function unmuteUser(
  context: CommandContext,
  { userId, reason }: CommandRequest<'unmuteUser'>,
): Promise<void> {
  const account = await changeMemberStatus(context, {
    userId,
    action: 'unmute',
    detail: reason,
    fromStatuses: ['muted'],
    writeChange: (transaction) =>
      transaction.update(accounts.doc(userId), { status: 'active', mutedUntil: null }),
  });
  await syncAuthUser(userId);
  if (!account) return;

  await emailAccountContact(account, {
    subject: `${account.username} can share again`,
    paragraphs: [`A moderator ended ${account.username}’s sharing break early.`, `The reason: ${reason}`],
  });
}
