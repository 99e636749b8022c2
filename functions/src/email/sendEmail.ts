import { logger } from 'firebase-functions';
import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';

import { CommandError } from '@/domain/errors';

import { getConfig } from '../core/config';

import { type Email, renderEmail } from './renderEmail';

export type { Email };

/** `bounced`: the server refused the address. `delayed`: any other failure; the message may still arrive. */
export type DeliveryState = 'sent' | 'delayed' | 'bounced';

/** Well under the app's command timeout, so the app hears about an outage. */
const SMTP_TIMEOUT_MS = 5000;

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

function createSmtpTransport(): Transporter {
  const url = new URL(getConfig().SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href);
}

export function verifyEmailConnection(): Promise<boolean> {
  return createSmtpTransport()
    .verify()
    .catch(() => false);
}

/** Refuses a command during an SMTP outage, before it changes anything. */
export async function assertEmailAvailable(): Promise<void> {
  if (!(await verifyEmailConnection())) throw new CommandError('emailUnavailable');
}

export function assertEmailSent(deliveryState: DeliveryState): void {
  if (deliveryState !== 'sent') throw new CommandError('emailUnavailable', `The e-mail is ${deliveryState}.`);
}

export async function sendEmail(to: string, email: Email): Promise<DeliveryState> {
  const message = { from: getConfig().MAIL_FROM, to, subject: email.subject, ...renderEmail(email) };
  try {
    await createSmtpTransport().sendMail(message);
    return 'sent';
  } catch (error) {
    // The error's message can quote the recipient's address, so only its codes are logged.
    const { code, command, responseCode = 0 } = smtpErrorSchema.parse(error);
    logger.warn('SMTP delivery failed.', { code, command, responseCode });
    return command === 'RCPT TO' && responseCode >= 500 ? 'bounced' : 'delayed';
  }
}
