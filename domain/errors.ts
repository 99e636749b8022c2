import { z } from 'zod';

export const errorCodeSchema = z.enum([
  // Transport
  'unreachable',
  'serverFailed',
  'storageFailed',
  'invalidRequest',
  'rateLimited',
  'notFound',
  'writeRefused',
  // Access
  'sessionEnded',
  'forbidden',
  'banned',
  'muted',
  'consentPending',
  'parentMissing',
  'postingOff',
  'chatOff',
  'filtersOff',
  'quietHours',
  'selfieFormMissing',
  // Sign-up and sign-in
  'birthDateInvalid',
  'tooOld',
  'usernameInvalid',
  'usernameTaken',
  'emailInvalid',
  'emailUnavailable',
  'resendLimit',
  'codeInvalid',
  // Content
  'textBlocked',
  'artworkInvalid',
  'artworkTooLarge',
  'photoInvalid',
  'backgroundHasFace',
  'selfieHasSeveralFaces',
  'alreadyDecided',
  'caseChanged',
  'cannotUndo',
  'cannotAppeal',
  'hasOtherRole',
  'quizLocked',
  // Games and challenges
  'scoreInvalid',
  'alreadyEntered',
  'challengeClosed',
  'dateNotSchedulable',
  // Groups
  'groupLimit',
  'groupFull',
  // Friends
  'usernameNotFound',
  'friendLimit',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** A failure that the app can explain. `constants/errorMessages.ts` holds the text for each code. */
export class CommandError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
  ) {
    super(message);
    this.name = 'CommandError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return z.object({ code: errorCodeSchema }).safeParse(error).data?.code ?? 'serverFailed';
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(code: ErrorCode): boolean {
  return code === 'unreachable' || code === 'serverFailed' || code === 'rateLimited';
}

/** Parses `value`. A schema names a specific refusal by using an `ErrorCode` as its error message. */
export function parseRequest<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const code = errorCodeSchema.safeParse(result.error.issues[0]?.message).data ?? 'invalidRequest';
  const paths = result.error.issues.slice(0, 5).map(({ path }) => path.join('.') || '(root)');
  throw new CommandError(code, `Invalid request fields: ${paths.join(', ')}.`);
}
