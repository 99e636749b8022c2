import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { FieldPath } from 'firebase-admin/firestore';

import type { Account } from '@/domain/accounts/schema';

import { findLastSessionTime } from '../accounts/authUsers';
import { accounts, parents } from '../accounts/collections';
import { sendEmail } from '../email/sendEmail';

import { inactivityWarnings, jobRuns } from './collections';
import { startAccountDeletion } from './deleteChildAccount';

const JOB_NAME = 'deleteInactiveAccounts';
const INACTIVITY_MONTHS = 12;
const WARNING_DAYS = 30;
const PAGE_SIZE = 1000;
const CONCURRENT_CHECK_COUNT = 50;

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

/** Starts a scan of the old accounts once a day, and checks one page of it a run. Other runs cost one read. */
export async function deleteInactiveAccounts(now: number): Promise<void> {
  const scan = await jobRuns.find(JOB_NAME);
  const cursor = scan?.cursor;
  if (scan && !cursor && now - scan.startedAt < millisecondsInDay) return;

  const oldAccounts = accounts.ref
    .where('role', '==', 'child')
    .where('createdAt', '<=', getWarningCutoff(now))
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId());
  const remainingAccounts = cursor
    ? oldAccounts.startAfter(new Date(cursor.createdAt), cursor.id)
    : oldAccounts;
  // Not parsed here, so that an invalid account fails only its own check.
  const { docs: page } = await remainingAccounts.select('createdAt').limit(PAGE_SIZE).get();
  // Written first, so that the next run cannot warn the same parents. The next scan covers an interrupted page.
  const lastOfFullPage = page[PAGE_SIZE - 1];
  await jobRuns.doc(JOB_NAME).set({
    startedAt: new Date(cursor ? scan.startedAt : now),
    cursor: lastOfFullPage ? { id: lastOfFullPage.id, createdAt: lastOfFullPage.get('createdAt') } : null,
  });

  let firstFailure: PromiseRejectedResult | undefined;
  for (let start = 0; start < page.length; start += CONCURRENT_CHECK_COUNT) {
    const chunk = page.slice(start, start + CONCURRENT_CHECK_COUNT);
    const results = await Promise.allSettled(chunk.map(({ id }) => applyInactivityPolicy(id, now)));
    firstFailure ??= results.find((result) => result.status === 'rejected');
  }
  if (firstFailure) throw firstFailure.reason;
}
