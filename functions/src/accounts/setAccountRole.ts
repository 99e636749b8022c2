import type { AvatarId } from '@/domain/accounts/avatars';
import { toAuthor } from '@/domain/accounts/schema';

import { firestore } from '../core/firebase';
import { writeAuditEntry } from '../moderation/auditLog';
import { updateAuthorCopies } from '../profiles/updateAuthorCopies';

import { buildAccount, createProfile } from './accountRecords';
import { syncAuthUser } from './authUsers';
import { accounts, staff, users } from './collections';

interface StaffMember {
  email: string;
  role: 'moderator' | 'creator';
  displayName: string;
  avatarId: AvatarId;
}

/**
 * Gives the staff account of `email` a role, creating the account if needed, and returns its uid.
 * `actorId` is the moderator who asked, or null for an operator script.
 */
export async function setAccountRole(
  { email, role, displayName, avatarId }: StaffMember,
  actorId: string | null,
  now: number,
): Promise<string> {
  const { userId, isProfileUpdated } = await firestore.runTransaction(async (transaction) => {
    const [existing] = await staff.list(staff.ref.where('email', '==', email).limit(1), transaction);
    const id = existing?.id ?? staff.ref.doc().id;
    const hasProfile = (await users.find(id, transaction)) !== null;
    const toggles = { chat: false, posting: role === 'creator', filters: false };
    const fields = { role, username: displayName, avatarId, toggles };

    transaction.set(staff.doc(id), { email });
    if (existing) transaction.update(accounts.doc(id), fields);
    else transaction.create(accounts.doc(id), buildAccount(fields, now));
    if (hasProfile) transaction.update(users.doc(id), toAuthor(fields));
    else if (role === 'creator') createProfile(transaction, { ...fields, id });
    writeAuditEntry(
      transaction,
      { actorId, action: 'setRole', subjectId: id, targetId: id, detail: role },
      now,
    );
    return { userId: id, isProfileUpdated: hasProfile };
  });
  await syncAuthUser(userId);
  if (isProfileUpdated) await updateAuthorCopies(userId, toAuthor({ role, username: displayName, avatarId }));
  return userId;
}
