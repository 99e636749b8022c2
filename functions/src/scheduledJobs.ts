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

async function purgeExpiredDocuments(now: number): Promise<void> {
  for (const { ref } of [consentLinks, exportLinks, parentSessions, rateLimits, signInCodes]) {
    await deleteDocuments(ref.where('expiresAt', '<=', new Date(now)));
  }
}

const JOBS: ((now: number) => Promise<void>)[] = [
  advanceChallenges,
  advanceQuietWindows,
  deleteInactiveAccounts,
  eraseUnansweredAccounts,
  expireMutes,
  expireParentInvitations,
  purgeExpiredDocuments,
  purgeExpiredMessages,
  purgeRejectedContent,
  purgeUnattachedUploads,
  resumeAccountDeletions,
  resumeContentRemovals,
  resumeEntrantNotifications,
  retryConsentRequests,
  screenMissedMessages,
  sendConsentConfirmations,
  sendDelayedNotices,
  sendSelfieFormOutcomes,
  (now) => screenMissedDocuments(comments.ref, screenComment, now),
  (now) => screenMissedDocuments(reports.ref, mergeReport, now),
  (now) => screenMissedDocuments(posts.ref, screenPost, now),
];

/** Runs every job, each of which is idempotent. One job's failure does not stop the others. */
export async function runScheduledJobs(now: number): Promise<void> {
  const results = await Promise.allSettled(JOBS.map((runJob) => runJob(now)));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} scheduled jobs failed.`);
}
