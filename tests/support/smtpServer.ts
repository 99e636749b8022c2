import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { getConfig } from '@/functions/src/core/config';

export function refuseConnection(socket) {
  socket.end('421 Service not available\r\n');
}

export function refuseRecipient(socket) {
  socket.write('220 Ready\r\n');
  createInterface(socket).on('line', (line) =>
    socket.write(line.startsWith('RCPT') ? '550 No such user\r\n' : '250 OK\r\n'),
  );
}

/** Passes the connection check, and then stops in the middle of each message. */
export function disconnectInMessage(socket) {
  socket.write('220 Ready\r\n');
  createInterface(socket).on('line', (line) =>
    line.startsWith('DATA') ? socket.end() : socket.write('250 OK\r\n'),
  );
}

/** Runs `action` with this process's e-mail going to a local server that `handleConnection` implements. */
export async function runWithSmtpServer(handleConnection, action) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const smtpUrl = jest.replaceProperty(getConfig(), 'SMTP_URL', `smtp://127.0.0.1:${server.address().port}`);
  try {
    return await action();
  } finally {
    smtpUrl.restore();
    server.close();
  }
}

/** Returns the text of the message that `action` sends to a server which receives it and never acknowledges it. */
export async function captureUnacknowledgedEmail(action) {
  const messageLines = [];
  function handleConnection(socket) {
    let isInMessage = false;
    socket.write('220 Ready\r\n');
    createInterface(socket).on('line', (line) => {
      if (!isInMessage) {
        isInMessage = line === 'DATA';
        socket.write(isInMessage ? '354 Go ahead\r\n' : '250 OK\r\n');
      } else if (line === '.') socket.end();
      else messageLines.push(line);
    });
  }
  await runWithSmtpServer(handleConnection, action);
  return { text: messageLines.join('\n') };
}
