import { randomBytes } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import type { Account } from '@/domain/accounts/schema';
import type { CommandRequest } from '@/domain/commands';
import { EXPORT_LINK_LIFETIME_HOURS } from '@/domain/privacy/commands';

import { accounts } from '../accounts/collections';
import type { CommandContext } from '../commands/context';
import { getConfig } from '../core/config';
import { hashSecret } from '../core/hashSecret';
import type { HttpRequest, HttpResponse } from '../core/http';
import { renderParentPage } from '../core/renderParentPage';
import { assertEmailAvailable, assertEmailSent } from '../email/sendEmail';
import { sendParentEmail } from '../parents/sendParentEmail';

import { exportLinks } from './collections';
import { confirmChildRequest } from './confirmationCode';
import { streamArchive } from './streamArchive';

const PAGE_HEADERS = { 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' };

async function emailExportLink(
  parentId: string,
  { id: childId, username }: Account,
  now: number,
): Promise<void> {
  const token = randomBytes(32).toString('base64url');
  const linkReference = exportLinks.doc(hashSecret('exportLink', token));
  await linkReference.create({ childId, parentId, expiresAt: addHours(now, EXPORT_LINK_LIFETIME_HOURS) });
  const deliveryState = await sendParentEmail(parentId, {
    subject: `${username}’s Doodlecove data is ready`,
    paragraphs: [
      `The download is one ZIP file with everything we hold about ${username}: a summary to read, their pictures, and the full records.`,
    ],
    button: { label: 'Get the download', url: `${getConfig().FUNCTIONS_URL}/downloadExport?token=${token}` },
    footnote: `The link works for ${EXPORT_LINK_LIFETIME_HOURS} hours. Anyone who has it can download the file, so please do not forward this e-mail.`,
  });
  // The parent is told that the export failed, so its link must not open the child's data.
  if (deliveryState !== 'sent') await linkReference.delete();
  assertEmailSent(deliveryState);
}

export async function exportChildData(
  context: CommandContext,
  request: CommandRequest<'exportChildData'>,
): Promise<void> {
  // First, so that an outage does not use up the code.
  await assertEmailAvailable();
  const child = await confirmChildRequest(context, request);
  await emailExportLink(context.account.id, child, context.now);
}

/** Returns null when the link is unknown or expired, or when its child is deleted. */
async function findExportedChild(token: string, now: number): Promise<Account | null> {
  const link = await exportLinks.find(hashSecret('exportLink', token));
  if (!link || link.expiresAt <= now) return null;
  const child = await accounts.find(link.childId);
  return child?.parentId === link.parentId ? child : null;
}

/** GET shows a page, and only its form's POST streams the archive: mail scanners open links. */
export async function downloadExport(request: HttpRequest, response: HttpResponse): Promise<void> {
  const child = await findExportedChild(z.string().catch('').parse(request.query.token), Date.now());
  response.set(PAGE_HEADERS);

  if (!child) {
    response.status(410).send(
      renderParentPage({
        pose: 'sleep',
        title: 'This link has expired',
        message: 'For a new one, open “For grown-ups” in the app and choose “Export data”.',
      }),
    );
  } else if (request.method === 'POST') {
    await pipeline(streamArchive(child), response.attachment(`doodlecove-${child.username}.zip`));
  } else {
    response.send(
      renderParentPage({
        pose: 'cheer',
        title: `${child.username}’s data is ready`,
        message: 'Download the ZIP file, unpack it, and open summary.html. Keep it somewhere private.',
        bodyHtml: '<form method="post"><button>Download ZIP file</button></form>',
      }),
    );
  }
}
