import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { PORTS } from '../endpoints';

/** A problem that the developer can fix; it is printed as one line, without a stack. */
export class SetupError extends Error {}

const REQUIRED_COMMANDS = {
  java: 'Java 17 or later is required by the Firestore emulator, but `java` is not on PATH.',
  firebase: 'The Firebase CLI is required, but `firebase` is not on PATH: npm install -g firebase-tools@14',
};

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

export async function checkPrerequisites(): Promise<void> {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) throw new SetupError(message);
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it, and retry.`,
      );
    }
  }
}
