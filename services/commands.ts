import { httpsCallable } from 'firebase/functions';

import { type CommandInput, type CommandName, type CommandResponse, COMMANDS } from '@/domain/commands';
import { AUDIENCES } from '@/domain/commands/defineCommand';
import { parseRequest } from '@/domain/errors';

import type { FirebaseClient } from './firebase/createFirebaseClient';
import { toCommandError } from './firebase/errors';

const COMMAND_TIMEOUT_MS = 30_000;

/** Rejects with a `CommandError`. */
export type SendCommand = <Name extends CommandName>(
  name: Name,
  request: CommandInput<Name>,
) => Promise<CommandResponse<Name>>;

/** A parent's commands carry the parent's sign-in; all others carry the member's. */
export function createCommandSender(memberClient: FirebaseClient, parentClient: FirebaseClient): SendCommand {
  return async (name, request) => {
    const command = COMMANDS[name];
    // Invalid input is refused here, with the same code as on the server and without a round trip.
    parseRequest<unknown>(command.request, request);

    const { functions } = command.audience === 'parent' ? parentClient : memberClient;
    const callFunction = httpsCallable(functions, AUDIENCES[command.audience].callable, {
      timeout: COMMAND_TIMEOUT_MS,
    });
    try {
      const { data } = await callFunction({ name, request });
      return command.response.parse(data) as CommandResponse<typeof name>;
    } catch (error) {
      throw toCommandError(error);
    }
  };
}
