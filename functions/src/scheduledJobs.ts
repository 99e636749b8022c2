import { inspect } from 'node:util';

import { signInCodes } from './accounts/collections';
import { expireMutes } from './accounts/expireMutes';
import { resumeContentRemovals } from './accounts/removeUserContent';
import { advanceChallenges } from './challenges/advanceChallenges';
import { resumeEntrantNotifications } from './challenges/pickChallengeWinner';
import { comments } from './comments/collections';
import { screenComment } from './comments/screenComment';
import { consentLinks } from './consent/consentLinks';
import { eraseUnansweredAccounts, expireParentInvitations } from './consent/decideConsent';
import { sendSelfieFormOutcomes } from './consent/selfieFormDecisions';
import { sendConsentConfirmations } from './consent/sendConsentConfirmations';
import { retryConsentRequests } from './consent/sendConsentRequest';
import { deleteDocuments } from './core/forEachDocument';
import { rateLimits } from './core/rateLimit';
import { runWithLease } from './core/runWithLease';
import { purgeUnattachedUploads } from './media/mediaEndpoints';
import { purgeExpiredMessages } from './messages/removeMessage';
import { screenMissedMessages } from './messages/screenNewMessage';
import { screenMissedDocuments } from './moderation/screening';
import { parentSessions } from './parents/parentSessions';
import { advanceQuietWindows } from './parents/quietHours';
import { posts } from './posts/collections';
import { screenPost } from './posts/screenPost';
import { exportLinks } from './privacy/collections';
import { resumeAccountDeletions } from './privacy/deleteChildAccount';
import { deleteInactiveAccounts } from './privacy/deleteInactiveAccounts';
import { purgeRejectedContent } from './privacy/purgeRejectedContent';
import { reports } from './reports/collections';
import { mergeReport } from './reports/mergeReport';
import { sendDelayedNotices } from './staff/emailAccountContact';

export const SCHEDULE_TIMEOUT_SECONDS = 540;

const SCHEDULE_LEASE = { name: 'schedule', durationMs: SCHEDULE_TIMEOUT_SECONDS * 1000 };

async function purgeExpiredDocuments(now: number): Promise<void> {
  for (const { ref } of [consentLinks, exportLinks, parentSessions, rateLimits, signInCodes]) {
    await deleteDocuments(ref.where('expiresAt', '<=', new Date(now)));
  }
}

export const JOBS: Record<string, (now: number) => Promise<void>> = {
  advanceChallenges,
  advanceQuietWindows,
  deleteInactiveAccounts,
  eraseUnansweredAccounts,
  expireMutes,
  expireParentInvitations,
  mergeMissedReports: (now) => screenMissedDocuments(reports.ref, mergeReport, now),
  purgeExpiredDocuments,
  purgeExpiredMessages,
  purgeRejectedContent,
  purgeUnattachedUploads,
  resumeAccountDeletions,
  resumeContentRemovals,
  resumeEntrantNotifications,
  retryConsentRequests,
  screenMissedComments: (now) => screenMissedDocuments(comments.ref, screenComment, now),
  screenMissedMessages,
  screenMissedPosts: (now) => screenMissedDocuments(posts.ref, screenPost, now),
  sendConsentConfirmations,
  sendDelayedNotices,
  sendSelfieFormOutcomes,
};

/** Runs every job, each of which is idempotent. One job's failure does not stop the others. */
export async function runScheduledJobs(now: number): Promise<void> {
  const failures: string[] = [];
  await Promise.all(
    Object.entries(JOBS).map(([name, runJob]) =>
      runJob(now).catch((error: unknown) => failures.push(`Job ${name} failed: ${inspect(error)}`)),
    ),
  );
  // `onSchedule` logs only an error's message, so the message holds the causes.
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

/** Cloud Scheduler can deliver a run twice, and two runs at once would each send the e-mails that are due. */
export function runScheduledJobsExclusively(now: number): Promise<void> {
  return runWithLease(SCHEDULE_LEASE, now, () => runScheduledJobs(now));
}
