import Handlebars from 'handlebars';

import type { Account } from '@/domain/accounts/schema';

import { renderParentPage } from '../core/renderParentPage';

// The printed box is square, because the app crops a photo to its central square.
const renderForm = Handlebars.compile(`
<style>
  .form { display: flex; flex-direction: column; justify-content: space-between; gap: 14px;
    padding: 24px; border: 2px solid #2C2C2C; border-radius: 12px; background: #FFF; break-inside: avoid; }
  .line { margin-top: 30px; padding-top: 4px; border-top: 1px solid #2C2C2C; font-size: 13px; }
  @media print { header, h1, h1 + p { display: none; } body { background: none; } .form { min-height: 480px; } }
</style>
<section class="form">
  <h2>Doodlecove selfie consent for {{username}}</h2>
  <p>I am the parent or legal guardian of the child who uses the account <strong>{{username}}</strong>.
  I agree that Doodlecove may store photos of my child in a disguise filter and, once a moderator has approved
  them, show them to other members. I can withdraw this at any time in the app, which erases those photos.</p>
  <p class="line">Parent’s or guardian’s full name</p>
  <p class="line">Signature</p>
  <p class="line">Date</p>
</section>
<p class="notice centered">Photograph the box so that it sits in the middle of the picture, with room around it.</p>`);

export function renderSelfieFormPage({ username }: Account): string {
  return renderParentPage({
    pose: 'wave',
    title: 'Print and sign this form',
    message: 'Use your browser’s Print command. Then add a photo of it under “Selfie sharing” in the app.',
    bodyHtml: renderForm({ username }),
  });
}
