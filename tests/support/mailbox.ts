import { LOOPBACK_HOST, PORTS } from '@/dev/endpoints';

import { waitUntil } from './waitUntil';

interface ReceivedEmail {
  subject: string;
  text: string;
  html: string;
}

/** Returns the e-mails that the local SMTP server received for `address`, oldest first. */
export async function listEmails(address: string): Promise<ReceivedEmail[]> {
  const query = new URLSearchParams({ 'to.address': address });
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.mailPage}/api/email?${query}`);
  return response.json();
}

/** Returns the newest e-mail to `address` whose subject matches, waiting for one if there is none. */
export function waitForEmail(address: string, subjectPattern = /./): Promise<ReceivedEmail> {
  return waitUntil(
    async () => (await listEmails(address)).findLast(({ subject }) => subjectPattern.test(subject)),
    `an e-mail to ${address} with a subject matching ${subjectPattern}`,
  );
}

function extractMatch({ subject, text }: ReceivedEmail, pattern: RegExp): string {
  const match = pattern.exec(text);
  if (!match) throw new Error(`The e-mail "${subject}" has no text matching ${pattern}.`);
  return match[0];
}

export function extractLink(email: ReceivedEmail): string {
  return extractMatch(email, /https?:\/\/\S+/);
}

/** Returns the sign-in code as the e-mail shows it: `1234 5678`. */
export function extractCode(email: ReceivedEmail): string {
  return extractMatch(email, /^\d{4} \d{4}$/m);
}
