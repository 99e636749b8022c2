import type { Account } from '@/domain/accounts/schema';
import { TOGGLE_LABELS } from '@/domain/parents/toggleLabels';
import Handlebars from 'handlebars';

import { CONSENT_LINK_LIFETIME_DAYS, NOTICE_SECTIONS } from './notice';
import { renderParentPage } from '../core/renderParentPage';

const renderDecisionForm = Handlebars.compile(`
<section class="card">
  {{#each sections}}<h2>{{title}}</h2><p class="notice">{{text}}</p>{{/each}}
</section>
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
  <button name="decision" value="decline" class="caution">Decline and erase</button>
</form>`);

export function renderDecisionPage({ username }: Account): string {
  // Chat and selfies stay off unless the parent chooses them.
  const toggles = TOGGLE_LABELS.map((toggle) => ({ ...toggle, isOn: toggle.name === 'posting' }));
  return renderParentPage({
    pose: 'wave',
    title: `May ${username} join?`,
    message:
      'That’s the made-up name your child picked. Doodlecove is a moderated place to draw, play and share.',
    bodyHtml: renderDecisionForm({ username, sections: NOTICE_SECTIONS, toggles }),
  });
}

export function renderApprovedPage({ username }: Account): string {
  return renderParentPage({
    pose: 'cheer',
    title: `${username} is in!`,
    message:
      'Doodlecove opens on their device by itself. To change what they can do, choose “For grown-ups” in the app and sign in with this e-mail address.',
  });
}

export function renderDeclinedPage(): string {
  return renderParentPage({
    pose: 'sleep',
    title: 'The account is erased',
    message:
      'We erased the account, and your e-mail address too unless another child of yours uses Doodlecove.',
  });
}

export function renderInvalidLinkPage(): string {
  return renderParentPage({
    pose: 'think',
    title: 'This link no longer works',
    message: `It was already answered, is incomplete, or is more than ${CONSENT_LINK_LIFETIME_DAYS} days old. If your child is still waiting, ask them to tap “Send it again” in the app.`,
  });
}
