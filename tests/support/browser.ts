import '@/dev/backendEnvironment';

import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
} from '@playwright/test';

import { findDemoUserId } from '@/dev/demo/demoAccounts';
import { TEST_LOGINS, type TestLoginName } from '@/dev/testLogins';
import { createSessionToken } from '@/functions/src/accounts/authUsers';
import { accounts } from '@/functions/src/accounts/collections';

export { expect };

/** An account, a demo login's name, or null for a fresh install. */
type User = { id: string } | TestLoginName | null;

export async function getEntryUrl(user: User) {
  if (user === null) return '/';
  const userId = typeof user === 'string' ? await findDemoUserId(TEST_LOGINS[user]) : user.id;
  if (userId === null) throw new Error(`The demo login ${user} has no account.`);
  const { role } = await accounts.get(userId);
  return `/?${role === 'parent' ? 'parentToken' : 'memberToken'}=${await createSessionToken(userId)}`;
}

/** Returns the URL that ends the Firestore channel that `requestUrl` belongs to, or null for any other request. */
function getTerminateUrl(requestUrl: string) {
  const { origin, pathname, searchParams } = new URL(requestUrl);
  if (!pathname.endsWith('/channel') || !searchParams.has('SID')) return null;
  const query = {
    VER: '8',
    database: searchParams.get('database') ?? '',
    SID: searchParams.get('SID') ?? '',
    RID: '0',
    TYPE: 'terminate',
  };
  return `${origin}${pathname}?${new URLSearchParams(query)}`;
}

/** Prepares a new context for the preview, and returns the function that closes it. */
export async function prepareContext(context: BrowserContext) {
  const terminateUrls = new Set<string>();
  context.on('request', (request) => {
    const terminateUrl = getTerminateUrl(request.url());
    if (terminateUrl) terminateUrls.add(terminateUrl);
  });
  // Against `npm run dev`, a saved file would otherwise reload the page in mid-test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  return async () => {
    await context.close();
    // The emulator keeps serving a closed browser's listeners, and enough of them stall its writes.
    await Promise.all([...terminateUrls].map((url) => fetch(url)));
  };
}

/** Chromium itself logs each refused or offline request; that line does not come from the app. */
function isAppErrorOrWarning(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) && !message.text().startsWith('Failed to load resource:')
  );
}

export const test = base.extend<{
  /**
   * Opens the app on a device of its own, signed in as `user`. An uncaught error, or an error or
   * warning in the console, fails the test.
   */
  openApp: (user?: User, options?: BrowserContextOptions) => Promise<Page>;
}>({
  openApp: async ({ browser }, provide) => {
    const closeFunctions: (() => Promise<void>)[] = [];
    const pageErrors: string[] = [];
    await provide(async (user = null, options = {}) => {
      const context = await browser.newContext(options);
      closeFunctions.push(await prepareContext(context));
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      page.on('console', (message) => isAppErrorOrWarning(message) && pageErrors.push(message.text()));
      await page.goto(await getEntryUrl(user));
      return page;
    });
    await Promise.all(closeFunctions.map((closeContext) => closeContext()));
    expect(pageErrors).toEqual([]);
  },
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Screens under the top one stay in the page, hidden; this matches only what the user sees. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
