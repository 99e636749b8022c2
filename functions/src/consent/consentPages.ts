import Handlebars from 'handlebars';

import type { Account } from '@/domain/accounts/schema';
import { NOTICE_SECTIONS } from '@/domain/legal/consentNotice';
import { TOGGLE_LABELS } from '@/domain/parents/toggleLabels';

import { renderParentPage } from '../core/renderParentPage';

const renderDecisionForm = Handlebars.compile(`
<style>
  .topic { display: flex; align-items: center; gap: 12px; margin-bottom: 8px; }
  .topic img { padding: 7px; border-radius: 50%; background: #FFE3CC; }
</style>
{{#each sections}}
<section class="card">
  <h2 class="topic"><img src="serveContent/pictures/{{pictureId}}.webp" alt="" width="44" height="44">{{title}}</h2>
  <p class="notice">{{text}}</p>
</section>
{{/each}}
<form method="post">
  <section class="card">
    <h2>What can {{username}} do?</h2>
    <p class="notice">You can change these at any time.</p>
    {{#each toggles}}
    <label class="toggle">
      <span><strong>{{title}}</strong><small>{{description}}</small></span>
      <input type="checkbox" role="switch" name="{{name}}" {{#if isOn}}checked{{/if}}>
    </label>
    {{/each}}
  </section>
  <p class="notice centered">By approving, you confirm that you are this child’s parent or legal guardian.</p>
  <button name="decision" value="approve">Approve</button>
  <button name="decision" value="decline" class="caution">{{declineLabel}}</button>
</form>`);

const renderRevokeForm = Handlebars.compile(`
<section class="card">
  <h2>What happens</h2>
  <p class="notice">{{username}} is signed out everywhere. Their posts, comments, messages, friends and scores are erased, and so is your e-mail address unless another child of yours uses Doodlecove. This cannot be undone.</p>
  <h2>Want a copy first, or only a pause?</h2>
  <p class="notice">Choose “For grown-ups” in the app to export their data or switch features off.</p>
</section>
<form method="post">
  <button name="decision" value="revoke" class="caution">Withdraw consent and erase</button>
</form>`);

export function renderDecisionPage({ username, toggles: currentToggles, parentInvitation }: Account): string {
  // A new child's chat and selfies stay off unless the parent chooses them.
  const toggles = TOGGLE_LABELS.map((toggle) => ({
    ...toggle,
    isOn: parentInvitation ? currentToggles[toggle.name] : toggle.name === 'posting',
  }));
  const declineLabel = parentInvitation ? 'Decline' : 'Decline and erase';
  return renderParentPage({
    pose: 'wave',
    title: parentInvitation ? `Link to ${username}?` : `May ${username} join?`,
    message:
      'That’s the made-up name your child picked. Doodlecove is a moderated place to draw, play and share.',
    bodyHtml: renderDecisionForm({ username, sections: NOTICE_SECTIONS, toggles, declineLabel }),
  });
}

export function renderApprovedPage({ username, parentInvitation }: Account): string {
  const outcome = parentInvitation
    ? 'From now on, their sign-in codes come to you.'
    : 'Doodlecove opens on their device by itself.';
  return renderParentPage({
    pose: 'cheer',
    title: parentInvitation ? `You’re linked to ${username}` : `${username} is in!`,
    message: `${outcome} To change what they can do, choose “For grown-ups” in the app and sign in with this e-mail address.`,
  });
}

function renderErasedPage(): string {
  return renderParentPage({
    pose: 'sleep',
    title: 'The account is erased',
    message:
      'We erased the account, and your e-mail address too unless another child of yours uses Doodlecove.',
  });
}

export function renderDeclinedPage({ username, parentInvitation }: Account): string {
  if (!parentInvitation) return renderErasedPage();
  return renderParentPage({
    pose: 'wave',
    title: 'You’re not linked',
    message: `We erased your e-mail address, unless another child of yours uses Doodlecove. ${username} keeps their account, without Group chat or selfie sharing.`,
  });
}

export function renderRevokePage({ username }: Account): string {
  return renderParentPage({
    pose: 'think',
    title: `Withdraw consent for ${username}?`,
    message: 'If you’re happy for them to stay, just close this page.',
    bodyHtml: renderRevokeForm({ username }),
  });
}

export function renderRevokedPage(): string {
  return renderParentPage({
    pose: 'sleep',
    title: 'Your consent is withdrawn',
    message: 'The account is closed, and we are erasing it and everything in it now.',
  });
}

export function renderInvalidLinkPage(): string {
  return renderParentPage({
    pose: 'think',
    title: 'This link no longer works',
    message:
      'It was already answered, is incomplete, or has expired. If your child is still waiting, ask them to send it again from the app. For anything else, choose “For grown-ups” there.',
  });
}

export function renderFailurePage(): string {
  return renderParentPage({
    pose: 'think',
    title: 'Something went wrong on our side',
    message: 'Please open the link in the e-mail again. If your answer wasn’t saved, you can give it there.',
  });
}
