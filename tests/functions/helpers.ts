import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { notifications } from '@/functions/src/notifications/writeNotification';

import { callCommand } from '../support/callServer';
import { findFreeUsername, generateEmail } from '../support/fixtures';

export function expectRefusal(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ code });
}

export function createAnonymousContext(now = Date.now()) {
  return { now, ipAddress: randomUUID() };
}

export function readClaims(idToken: string) {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
}

export function listNotifications(userId: string, type: string) {
  return notifications.list(notifications.ref.where('userId', '==', userId).where('type', '==', type));
}

/** Returns the `signUp` request of someone halfway between two birthdays. */
export async function buildSignUpRequest({ age = 10, ...fields } = {}) {
  return {
    requestId: randomUUID(),
    birthYearMonth: format(subMonths(Date.now(), age * 12 + 6), 'yyyy-MM'),
    username: await findFreeUsername(),
    avatarId: 'koala',
    parentEmail: generateEmail(),
    ...fields,
  };
}

export async function signUpTeen() {
  const request = await buildSignUpRequest({ age: 13, parentEmail: null });
  return { username: request.username, ...(await callCommand(null, 'signUp', request)) };
}
