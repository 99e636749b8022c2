import { z } from 'zod';

import { findChildByToken } from './consentLinks';
import {
  renderApprovedPage,
  renderDecisionPage,
  renderDeclinedPage,
  renderInvalidLinkPage,
} from './consentPages';
import { approveConsent, declineConsent } from './decideConsent';
import type { HttpRequest, HttpResponse } from '../core/http';

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  // The URL holds the token.
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'",
};

const checkboxSchema = z.literal('on').optional().transform(Boolean);
const formSchema = z.object({
  decision: z.enum(['approve', 'decline']),
  chat: checkboxSchema,
  posting: checkboxSchema,
  filters: checkboxSchema,
});

/** Returns null when the link is not valid. Only a submitted form changes anything: mail scanners open links. */
async function renderPage(request: HttpRequest, now: number): Promise<string | null> {
  const token = z.string().catch('').parse(request.query.token);
  const form = request.method === 'POST' ? formSchema.safeParse(request.body).data : undefined;
  if (!form) {
    const child = await findChildByToken(token, now);
    return child && renderDecisionPage(child);
  }

  const { decision, ...toggles } = form;
  if (decision === 'decline') return (await declineConsent(token, now)) && renderDeclinedPage();
  const child = await approveConsent(token, toggles, now);
  return child && renderApprovedPage(child);
}

export async function handleConsentRequest(request: HttpRequest, response: HttpResponse): Promise<void> {
  const page = await renderPage(request, Date.now());
  response
    .status(page === null ? 410 : 200)
    .set(PAGE_HEADERS)
    .send(page ?? renderInvalidLinkPage());
}
