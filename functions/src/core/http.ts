import type { HttpsFunction } from 'firebase-functions/https';

import type { Account } from '@/domain/accounts/schema';
import { CommandError, type ErrorCode } from '@/domain/errors';

import { type AllowedCallers, authorizeCaller } from '../accounts/authorizeCaller';

import { auth } from './firebase';

export type HttpRequest = Parameters<HttpsFunction>[0];
export type HttpResponse = Parameters<HttpsFunction>[1];
type HttpHandler = (request: HttpRequest, response: HttpResponse) => Promise<void>;

const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = {
  sessionEnded: 401,
  forbidden: 403,
  banned: 403,
  notFound: 404,
  artworkTooLarge: 413,
  rateLimited: 429,
};

/** Authorizes the ID token in the request's `Authorization` header. */
export async function authorizeRequest(
  request: HttpRequest,
  allowedCallers: AllowedCallers,
): Promise<Account> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  return authorizeCaller(await auth.verifyIdToken(idToken).catch(() => undefined), allowedCallers);
}

/** Answers a `CommandError` with a 4xx status and `{ code }`. */
export function withErrorResponses(handler: HttpHandler): HttpHandler {
  return async (request, response) => {
    try {
      await handler(request, response);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      response.status(HTTP_STATUSES[error.code] ?? 400).json({ code: error.code, message: error.message });
    }
  };
}
