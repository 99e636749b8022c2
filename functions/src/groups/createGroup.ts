import { millisecondsInDay } from 'date-fns/constants';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { screenGroupText } from '@/domain/groups/screenGroupText';
import { buildSearchPrefixes } from '@/domain/groups/search';

import { awardBadge } from '../accounts/accountRecords';
import { assertFeatureAllowed } from '../accounts/authorizeCaller';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { consumeRateLimitInTransaction } from '../core/rateLimit';
import { openCase } from '../moderation/cases';
import { buildUsernameIndex } from '../privacy/usernameIndex';

import { groups } from './collections';
import { canOwnAnotherGroup, createMembership, formatGroupText } from './groupRecords';

/** Leaving a Group frees a slot, so the ownership limit alone does not bound creations. */
const CREATE_LIMIT = { name: 'createGroup', maxCount: 15, windowMs: millisecondsInDay };

/** Clean text makes an `active` Group, text for review a `pending` one; blocked text is never stored. */
export async function createGroup(
  { account, now }: CommandContext,
  { groupId, ...content }: CommandRequest<'createGroup'>,
): Promise<void> {
  assertFeatureAllowed(account, 'posting', now);
  const screening = screenGroupText(content);
  if (screening.verdict === 'block') {
    throw new CommandError('textBlocked', `The Group's text is blocked as ${screening.category}.`);
  }

  await firestore.runTransaction(async (transaction) => {
    const existingGroup = await groups.find(groupId, transaction);
    if (existingGroup?.authorId === account.id) return;
    if (existingGroup) throw new CommandError('invalidRequest', `groupId ${groupId} is in use.`);
    if (!(await canOwnAnotherGroup(transaction, account.id))) throw new CommandError('groupLimit');
    await consumeRateLimitInTransaction(transaction, CREATE_LIMIT, account.id, now);

    transaction.create(groups.doc(groupId), {
      ...content,
      ...buildUsernameIndex('groups', content),
      authorId: account.id,
      ownerId: account.id,
      memberCount: 1,
      state: screening.verdict === 'allow' ? 'active' : 'pending',
      rejectReason: null,
      searchPrefixes: buildSearchPrefixes(content),
      createdAt: new Date(now),
    });
    createMembership(transaction, { groupId, account, role: 'owner' }, now);
    if (screening.verdict === 'allow') {
      awardBadge(transaction, account.id, 'firstGroup');
    } else {
      const summary = { title: 'New Group', text: formatGroupText(content) };
      openCase(
        transaction,
        { targetType: 'group', targetId: groupId, author: account, screening, ...summary },
        now,
      );
    }
  });
}
