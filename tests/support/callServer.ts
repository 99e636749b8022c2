import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '@/dev/endpoints';
import { type CommandName, type CommandResponse, COMMANDS } from '@/domain/commands';
import { AUDIENCES, type CallableName } from '@/domain/commands/defineCommand';
import { createSessionToken } from '@/functions/src/accounts/authUsers';

export const FUNCTIONS_URL = getFunctionsUrl(LOOPBACK_HOST);

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

function postJson(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Signs in to the Auth emulator as the app does, and returns the ID token. */
export async function exchangeCustomToken(token: string): Promise<string> {
  const response = await postJson(SIGN_IN_URL, { token, returnSecureToken: true });
  const { idToken, error } = await response.json();
  if (error) throw new Error(`The Auth emulator refused the custom token: ${error.message}.`);
  return idToken;
}

/** Rejects for a banned user, so a test of a ban gets the token first. */
export async function getIdToken(userId: string): Promise<string> {
  return exchangeCustomToken(await createSessionToken(userId));
}

export function getAuthHeaders(idToken: string | null): Record<string, string> {
  return idToken === null ? {} : { Authorization: `Bearer ${idToken}` };
}

/** Rejects with an error whose `code` is the `ErrorCode`, or else the callable protocol's status. */
export async function callCommandWithToken<Name extends CommandName>(
  idToken: string | null,
  name: Name,
  request: unknown,
  callableName: CallableName = AUDIENCES[COMMANDS[name].audience].callable,
): Promise<CommandResponse<Name>> {
  const response = await postJson(
    `${FUNCTIONS_URL}/${callableName}`,
    { data: { name, request } },
    // A unique address keeps tests from sharing the per-IP rate limits.
    { ...getAuthHeaders(idToken), 'X-Forwarded-For': randomUUID() },
  );
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { code: error.details?.code ?? error.status });
  return result;
}

/** Sends a command to the real callable as `userId`, or signed out when it is null. */
export async function callCommand<Name extends CommandName>(
  userId: string | null,
  name: Name,
  request: unknown,
): Promise<CommandResponse<Name>> {
  return callCommandWithToken(userId === null ? null : await getIdToken(userId), name, request);
}
