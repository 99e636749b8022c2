import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import type { UserRecord, UserSummary } from '@/domain/moderation/userCommands';
import { toAlphanumericKey } from '@/domain/typedInput';

import { accounts, staff } from '../accounts/collections';
import { findUserId } from '../accounts/signIn';
import type { CommandContext } from '../commands/context';
import { auditLog, getAuthorHistory } from '../moderation/auditLog';

import { listPage } from './listPage';

function toSummary({ id, username, avatarId, role, status, mutedUntil, createdAt }: Account): UserSummary {
  return { id, username, avatarId, role, status, mutedUntil, createdAt };
}

/** Returns the child with exactly that username, and the staff whose names contain it: all staff for `''`. */
export async function findUsers(
  _context: CommandContext,
  { name }: CommandRequest<'findUsers'>,
): Promise<UserSummary[]> {
  const [childId, staffAccounts] = await Promise.all([
    findUserId({ kind: 'child', username: name }),
    accounts.list(accounts.ref.where('role', 'in', ['moderator', 'creator']).orderBy('createdAt')),
  ]);
  const child = childId === null ? null : await accounts.find(childId);
  const matchingStaff = staffAccounts.filter(({ username }) => toAlphanumericKey(username).includes(name));
  return [...(child ? [child] : []), ...matchingStaff]
    .filter(({ status }) => status !== 'deleted')
    .map(toSummary);
}

export async function getUserRecord(
  _context: CommandContext,
  { userId }: CommandRequest<'getUserRecord'>,
): Promise<UserRecord> {
  const [account, member, history] = await Promise.all([
    accounts.get(userId),
    staff.find(userId),
    getAuthorHistory(userId),
  ]);
  if (account.role === 'parent') throw new CommandError('notFound', `Account ${userId} is a parent.`);
  return { ...toSummary(account), staffEmail: member?.email ?? null, history };
}

/** Newest first. Names are looked up on each read, since entries hold only ids. */
export async function listAuditEntries(
  _context: CommandContext,
  { subjectId, cursor }: CommandRequest<'listAuditEntries'>,
): Promise<CommandResponse<'listAuditEntries'>> {
  const query = subjectId === null ? auditLog.ref : auditLog.ref.where('subjectId', '==', subjectId);
  const { items, nextCursor } = await listPage(auditLog, query.orderBy('createdAt', 'desc'), cursor);

  const userIds = new Set(
    items.flatMap((entry) => [entry.actorId, entry.subjectId]).filter((id) => id !== null),
  );
  const namedAccounts = await Promise.all([...userIds].map((id) => accounts.find(id)));
  const findName = (id: string | null): string | null =>
    namedAccounts.find((account) => account?.id === id)?.username || null;
  return {
    items: items.map((entry) => ({
      ...entry,
      actorName: findName(entry.actorId),
      subjectName: findName(entry.subjectId),
    })),
    nextCursor,
  };
}
