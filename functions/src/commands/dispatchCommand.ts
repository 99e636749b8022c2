import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { type CommandName, COMMANDS } from '@/domain/commands';
import { AUDIENCES, type CallableName } from '@/domain/commands/defineCommand';
import { CommandError, parseRequest } from '@/domain/errors';

import { authorizeCaller } from '../accounts/authorizeCaller';

import type { AnonymousContext, CommandContext } from './context';
import { getClientAddress } from './getClientAddress';
import { HANDLERS } from './handlers';
import { normalizeRequest } from './normalizeRequest';

const envelopeSchema = z.object({
  name: z.enum(Object.keys(COMMANDS) as CommandName[]),
  request: z.unknown(),
});

type Handler = (context: AnonymousContext | CommandContext, request: unknown) => Promise<unknown>;

async function runCommand(callableName: CallableName, call: CallableRequest): Promise<unknown> {
  const { name, request } = parseRequest(envelopeSchema, call.data);
  const { audience, request: requestSchema } = COMMANDS[name];
  if (AUDIENCES[audience].callable !== callableName) {
    throw new CommandError('forbidden', `${callableName} does not serve ${name}.`);
  }

  const now = Date.now();
  const context =
    audience === 'anonymous'
      ? { now, ipAddress: getClientAddress(call.rawRequest.get('x-forwarded-for')) }
      : { now, account: await authorizeCaller(call.auth?.token, AUDIENCES[audience]) };
  // `HANDLERS` is checked against each contract; TypeScript cannot correlate the two lookups by `name`.
  const handler = HANDLERS[name] as Handler;
  return (await handler(context, parseRequest<unknown>(requestSchema, normalizeRequest(request)))) ?? null;
}

export async function dispatchCommand(callableName: CallableName, call: CallableRequest): Promise<unknown> {
  try {
    return await runCommand(callableName, call);
  } catch (error) {
    if (error instanceof CommandError) {
      throw new HttpsError('failed-precondition', error.message, { code: error.code });
    }
    throw error;
  }
}
