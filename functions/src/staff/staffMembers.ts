import type { CommandRequest, CommandResponse } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { screenText } from '@/domain/screening/screenText';

import { syncAuthUser } from '../accounts/authUsers';
import { accounts, staff } from '../accounts/collections';
import { removeUserContent } from '../accounts/removeUserContent';
import { setAccountRole } from '../accounts/setAccountRole';
import { findUserId } from '../accounts/signIn';
import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { sendEmail } from '../email/sendEmail';
import { writeAuditEntry } from '../moderation/auditLog';

/** Creates the account and e-mails its owner. Inviting them to the same role again only resends the e-mail. */
export async function inviteStaff(
  { account, now }: CommandContext,
  member: CommandRequest<'inviteStaff'>,
): Promise<CommandResponse<'inviteStaff'>> {
  const { email, role, displayName } = member;
  if (role === 'creator' && screenText(displayName).verdict !== 'allow') {
    throw new CommandError('textBlocked', 'displayName is not allowed.');
  }
  const existingId = await findUserId({ kind: 'staff', email });
  if (existingId === null) await setAccountRole(member, account.id, now);
  else if ((await accounts.get(existingId)).role !== role) {
    throw new CommandError('hasOtherRole', `Account ${existingId} does not have role ${role}.`);
  }

  const deliveryState = await sendEmail(email, {
    subject: `You’re invited to be a Doodlecove ${role}`,
    paragraphs: [
      `${account.username} invited you to join Doodlecove as a ${role}.`,
      'Open the Doodlecove app, choose “For grown-ups” and then “Creator or staff”, and type this e-mail address. We’ll send you a code each time you sign in.',
    ],
    footnote: 'If you did not expect this, you can ignore it.',
  });
  return { isSent: deliveryState === 'sent' };
}

/** Closes a staff account and erases its address. The account stays, so that the audit log can name it. */
export async function revokeStaff(
  { account: moderator, now }: CommandContext,
  { userId, reason }: CommandRequest<'revokeStaff'>,
): Promise<void> {
  if (userId === moderator.id) throw new CommandError('forbidden', 'userId is the caller.');

  const hasContent = await firestore.runTransaction(async (transaction) => {
    // Reading the caller too keeps the last two moderators from revoking each other at once.
    const [caller, { role, status }] = await Promise.all([
      accounts.get(moderator.id, transaction),
      accounts.get(userId, transaction),
    ]);
    if (caller.status !== 'active' || (role !== 'moderator' && role !== 'creator')) {
      throw new CommandError(
        'forbidden',
        `A caller with status ${caller.status} cannot revoke role ${role}.`,
      );
    }
    if (status === 'deleted') return false;

    const isCreator = role === 'creator';
    transaction.update(accounts.doc(userId), { status: 'deleted', isContentRemovalPending: isCreator });
    transaction.delete(staff.doc(userId));
    writeAuditEntry(
      transaction,
      { actorId: moderator.id, action: 'revoke', subjectId: userId, targetId: userId, detail: reason },
      now,
    );
    return isCreator;
  });
  await (hasContent ? removeUserContent(userId) : syncAuthUser(userId));
}
