import { createServer } from 'node:http';

import { createSessionToken } from '@/functions/src/accounts/authUsers';

import { findDemoUserId } from '../demo/demoAccounts';
import { PORTS } from '../endpoints';
import { TEST_LOGINS } from '../testLogins';

/** Answers `GET /<login name>` with a custom token, for the dev menu's one-tap logins. */
export function startLoginServer(host: string): void {
  createServer(async (request, response) => {
    const login = Object.entries(TEST_LOGINS).find(([name]) => request.url === `/${name}`)?.[1];
    const userId = login && (await findDemoUserId(login));
    response.writeHead(userId ? 200 : 404, { 'Access-Control-Allow-Origin': '*' });
    response.end(userId ? await createSessionToken(userId) : undefined);
  }).listen(PORTS.testLogins, host);
}
