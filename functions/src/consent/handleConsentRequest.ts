import { logger } from 'firebase-functions';
import { z } from 'zod';

import type { HttpRequest, HttpResponse } from '../core/http';
import { startAccountDeletion } from '../privacy/deleteChildAccount';

import { resolveConsentLink } from './consentLinks';
import {
  renderApprovedPage,
  renderDecisionPage,
  renderDeclinedPage,
  renderFailurePage,
  renderInvalidLinkPage,
  renderRevokedPage,
  renderRevokePage,
} from './consentPages';
import { approveConsent, declineConsent } from './decideConsent';
import { renderSelfieFormPage } from './selfieFormPage';

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  // The URL holds the token.
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'",
};

const checkboxSchema = z.literal('on').optional().transform(Boolean);
const formSchema = z.object({
  decision: z.enum(['approve', 'decline', 'revoke']),
  chat: checkboxSchema,
  posting: checkboxSchema,
  filters: checkboxSchema,
});

const PAGE_RENDERERS = {
  request: renderDecisionPage,
  revoke: renderRevokePage,
  selfieForm: renderSelfieFormPage,
};

/** Returns null when the link is not valid. Only a submitted form changes anything: mail scanners open links. */
async function renderPage(request: HttpRequest, now: number): Promise<string | null> {
  const token = z.string().catch('').parse(request.query.token);
  const form = request.method === 'POST' ? formSchema.safeParse(request.body).data : undefined;
  const link = await resolveConsentLink(token, now);
  if (!link) return null;
  if (!form) return PAGE_RENDERERS[link.purpose](link.child);

  const { decision, ...toggles } = form;
  if (decision === 'revoke') {
    if (link.purpose !== 'revoke') return null;
    await startAccountDeletion(link.child.id, now);
    return renderRevokedPage();
  }
  if (decision === 'decline') {
    const child = await declineConsent(token, now);
    return child && renderDeclinedPage(child);
  }
  const child = await approveConsent(token, toggles, now);
  return child && renderApprovedPage(child);
}

export async function handleConsentRequest(request: HttpRequest, response: HttpResponse): Promise<void> {
  response.set(PAGE_HEADERS);
  try {
    const page = await renderPage(request, Date.now());
    response.status(page === null ? 410 : 200).send(page ?? renderInvalidLinkPage());
  } catch (error) {
    logger.error('The consent page failed.', error);
    response.status(500).send(renderFailurePage());
  }
}
