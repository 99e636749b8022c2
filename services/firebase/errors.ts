import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { CommandError, type ErrorCode, getErrorCode } from '@/domain/errors';

const REQUEST_TIMEOUT_MS = 15_000;

const FIREBASE_ERROR_CODES: Record<string, ErrorCode> = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
  unauthenticated: 'sessionEnded',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'banned',
  'auth/user-token-expired': 'sessionEnded',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'sessionEnded',
};

function getFirebaseErrorCode(error: FirebaseError): ErrorCode {
  if (error instanceof FunctionsError && error.details) return getErrorCode(error.details);
  // The SDK reports a failed fetch as `internal`, and a server fault as `INTERNAL`.
  if (error.code === 'functions/internal' && error.message.startsWith('internal')) return 'unreachable';
  return FIREBASE_ERROR_CODES[error.code] ?? 'serverFailed';
}

export function toCommandError(error: unknown): CommandError {
  if (error instanceof CommandError) return error;
  return new CommandError(
    error instanceof FirebaseError ? getFirebaseErrorCode(error) : 'serverFailed',
    String(error),
  );
}

/** Rejects with a `CommandError` on failure or timeout; offline, a Firestore write never settles. */
export function withTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CommandError('unreachable', `No response in ${REQUEST_TIMEOUT_MS} ms.`)),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, (error) => reject(toCommandError(error))).finally(() => clearTimeout(timer));
  });
}
