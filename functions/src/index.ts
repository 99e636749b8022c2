import { setGlobalOptions } from 'firebase-functions';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { type CallableFunction, type CallableOptions, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallableName } from '@/domain/commands/defineCommand';

import { dispatchCommand } from './commands/dispatchCommand';
import { screenComment } from './comments/screenComment';
import { handleConsentRequest as consentHandler } from './consent/handleConsentRequest';
import { serveContent as contentHandler } from './content/serveContent';
import { SECRET_NAMES } from './core/config';
import { withErrorResponses } from './core/http';
import * as mediaHandlers from './media/mediaEndpoints';
import { screenNewMessage } from './messages/screenNewMessage';
import { countLike } from './posts/countLike';
import { screenPost } from './posts/screenPost';
import { runAccountDeletion } from './privacy/deleteChildAccount';
import { downloadExport as exportHandler } from './privacy/exportChildData';
import { mergeReport } from './reports/mergeReport';
import { runScheduledJobsExclusively, SCHEDULE_TIMEOUT_SECONDS } from './scheduledJobs';

// `FUNCTIONS_URL` names this region. An instance serves 80 requests at once, and the default 256 MiB
// leaves them little: the loaded code takes about 130 MB.
setGlobalOptions({ region: 'us-central1', memory: '512MiB' });

const OPTIONS = { secrets: SECRET_NAMES };
const TRIGGER_OPTIONS = { ...OPTIONS, retry: true };
const LONG_RUN_OPTIONS = { ...OPTIONS, timeoutSeconds: 540 };

function createCallable(
  name: CallableName,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall({ ...OPTIONS, ...options }, (call) => dispatchCommand(name, call));
}

export const handleAuthCommand = createCallable('handleAuthCommand');
export const handleMemberCommand = createCallable('handleMemberCommand');
// It decodes the photo of a signed form, which takes about 170 MB at 48 megapixels.
export const handleParentCommand = createCallable('handleParentCommand', { memory: '1GiB' });
export const handleStaffCommand = createCallable('handleStaffCommand');

export const handleConsentRequest = onRequest(OPTIONS, consentHandler);
export const downloadExport = onRequest(LONG_RUN_OPTIONS, exportHandler);
export const serveContent = onRequest(OPTIONS, withErrorResponses(contentHandler));
export const serveMedia = onRequest(withErrorResponses(mediaHandlers.serveMedia));
export const deleteMedia = onRequest(withErrorResponses(mediaHandlers.deleteMedia));
export const uploadMedia = onRequest(
  { ...OPTIONS, memory: '2GiB', concurrency: 4, timeoutSeconds: 90 },
  withErrorResponses(mediaHandlers.uploadMedia),
);

export const handlePostCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'posts/{id}' },
  ({ params }) => screenPost(params.id, Date.now()),
);
export const handleCommentCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'comments/{id}' },
  ({ params }) => screenComment(params.id, Date.now()),
);
export const handleMessageCreated = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'messages/{id}' },
  ({ data }) => data && screenNewMessage(data, Date.now()),
);
export const handleReportWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'reports/{id}' },
  ({ params }) => mergeReport(params.id, Date.now()),
);
export const handleLikeWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'likes/{id}' },
  ({ data }) => {
    const like = data?.after.data() ?? data?.before.data();
    return like && countLike(like.postId, like.userId, Date.now());
  },
);
export const handleDeletionUpdated = onDocumentUpdated(
  { ...LONG_RUN_OPTIONS, document: 'accountDeletions/{id}' },
  ({ params }) => runAccountDeletion(params.id, Date.now()),
);

export const handleSchedule = onSchedule(
  { ...OPTIONS, timeoutSeconds: SCHEDULE_TIMEOUT_SECONDS, schedule: 'every 1 minutes' },
  () => runScheduledJobsExclusively(Date.now()),
);
