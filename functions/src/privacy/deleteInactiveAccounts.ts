import { subDays, subMonths } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Account } from '@/domain/accounts/schema';

import { findLastSessionTime } from '../accounts/authUsers';
import { accounts, parents } from '../accounts/collections';
import { forEachDocument } from '../core/forEachDocument';
import { sendEmail } from '../email/sendEmail';

import { inactivityWarnings, jobRuns } from './collections';
import { startAccountDeletion } from './deleteChildAccount';

const JOB_NAME = 'deleteInactiveAccounts';
const INACTIVITY_MONTHS = 12;
const WARNING_DAYS = 30;

/** Returns the latest last-use time for which a warning is due at `now`. */
function getWarningCutoff(now: number): Date {
  return subMonths(now + WARNING_DAYS * millisecondsInDay, INACTIVITY_MONTHS);
}

/** Returns false when the e-mail is worth a retry. A teenager with no parent has no address to warn. */
async function sendWarning({ parentId, username }: Account): Promise<boolean> {
  if (parentId === null) return true;
  const deliveryState = await sendEmail((await parents.get(parentId)).email, {
    subject: `${username}’s Doodlecove account will be deleted in ${WARNING_DAYS} days`,
    paragraphs: [
      `${username} has not used Doodlecove for almost a year. We do not keep children’s data longer than we need it, so in ${WARNING_DAYS} days we will erase the account and everything it shared.`,
      'To keep the account, your child only has to open the app while signed in. To keep a copy, open “For grown-ups” and choose “Export data”.',
    ],
  });
  return deliveryState !== 'delayed';
}

/** Warns about an unused account, deletes it `WARNING_DAYS` later, or withdraws the warning after a use. */
export async function applyInactivityPolicy(childId: string, now: number): Promise<void> {
  const [child, lastSessionTime, warning] = await Promise.all([
    accounts.find(childId),
    findLastSessionTime(childId),
    inactivityWarnings.find(childId),
  ]);
  if (!child || child.status === 'deleted') return;

  if ((lastSessionTime ?? child.createdAt) > getWarningCutoff(now).getTime()) {
    if (warning) await inactivityWarnings.doc(childId).delete();
  } else if (!warning) {
    if (await sendWarning(child))
      await inactivityWarnings.doc(childId).set({ childId, warnedAt: new Date(now) });
  } else if (warning.warnedAt <= subDays(now, WARNING_DAYS).getTime()) {
    await startAccountDeletion(childId, now);
  }
}

/** Scans the old accounts once a day. Every other run costs one read. */
export async function deleteInactiveAccounts(now: number): Promise<void> {
  const lastRun = await jobRuns.find(JOB_NAME);
  if (lastRun && now - lastRun.startedAt < millisecondsInDay) return;
  await jobRuns.doc(JOB_NAME).set({ startedAt: new Date(now) });

  const oldAccounts = accounts.ref
    .where('role', '==', 'child')
    .where('createdAt', '<=', getWarningCutoff(now));
  await forEachDocument(oldAccounts, ({ id }) => applyInactivityPolicy(id, now));
}
