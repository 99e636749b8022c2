import { addMinutes } from 'date-fns/addMinutes';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { z } from 'zod';

import { timestampSchema } from '@/domain/documents';
import { CommandError } from '@/domain/errors';
import { PARENT_IDLE_TIMEOUT_MINUTES } from '@/domain/parents/commands';

import { defineCollection } from '../core/defineCollection';

/** Keyed by uid and sign-in time, so that a new sign-in does not revive an idle one on another device. */
export const parentSessions = defineCollection(
  'parentSessions',
  z.object({ parentId: z.string(), expiresAt: timestampSchema }),
);

/** Restarts the idle timeout of the sign-in that issued the token, or throws once it has elapsed. */
export async function renewParentSession(
  { uid, auth_time: authTime }: Pick<DecodedIdToken, 'uid' | 'auth_time'>,
  now: number,
): Promise<void> {
  const sessionId = `${uid}_${authTime}`;
  const session = await parentSessions.find(sessionId);
  const expiresAt =
    session?.expiresAt ?? addMinutes(fromUnixTime(authTime), PARENT_IDLE_TIMEOUT_MINUTES).getTime();
  if (expiresAt <= now) {
    throw new CommandError(
      'sessionEnded',
      `The session was idle for ${PARENT_IDLE_TIMEOUT_MINUTES} minutes.`,
    );
  }
  await parentSessions
    .doc(sessionId)
    .set({ parentId: uid, expiresAt: addMinutes(now, PARENT_IDLE_TIMEOUT_MINUTES) });
}

/** `authorizeCaller` has already renewed the session. */
export function extendParentSession(): Promise<void> {
  return Promise.resolve();
}
