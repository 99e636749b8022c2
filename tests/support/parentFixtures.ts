import { approveChild } from '@/dev/demo/actions';
import type { Account } from '@/domain/accounts/schema';

import { createPendingChild, getParentEmail } from './fixtures';

export async function createSibling(child: Account): Promise<Account> {
  return approveChild(await createPendingChild({ parentEmail: await getParentEmail(child) }));
}

/** Returns quiet hours that began at least an hour ago and last at least another hour. */
export function buildCurrentQuietHours() {
  const hour = new Date().getUTCHours();
  return { startMinute: ((hour + 23) % 24) * 60, endMinute: ((hour + 2) % 24) * 60, timeZone: 'UTC' };
}

/** Submits a form of the page at `link`, as a parent's browser does. */
export function submitPageForm(link: string, fields: Record<string, string>) {
  return fetch(link, { method: 'POST', body: new URLSearchParams(fields) });
}
