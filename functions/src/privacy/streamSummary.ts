import type { DocumentData, Timestamp } from 'firebase-admin/firestore';
import Handlebars from 'handlebars';

import { formatMessageContent } from '@/domain/messages/schema';
import { hasImage, type Post } from '@/domain/posts/schema';

import { getOperatorSignature } from '../email/renderEmail';

import { type ExportedAccount, readRecords } from './exportRecords';
import { COMMENTS_SOURCE, MESSAGES_SOURCE, POSTS_SOURCE, type UserDataSource } from './userData';

interface SummaryItem {
  text: string;
  time: Timestamp;
  imagePath?: string | null;
}

interface Section {
  title: string;
  source: UserDataSource;
  toItem: (record: DocumentData) => SummaryItem;
}

const STATE_LABELS: Record<Post['state'], string> = {
  pending: 'Being checked',
  published: 'Shared',
  rejected: 'Not approved',
  removed: 'Deleted',
};

export function getImagePath(mediaId: string): string {
  return `images/${mediaId}.webp`;
}

const SECTIONS: Section[] = [
  {
    title: 'Posts',
    source: POSTS_SOURCE,
    toItem: ({ id, kind, state, caption, quizResult, createdAt }) => ({
      text: quizResult ? `${quizResult.quizTitle}: ${quizResult.title}` : caption,
      time: createdAt,
      imagePath: hasImage({ kind }) && state !== 'removed' ? getImagePath(id) : null,
    }),
  },
  {
    title: 'Comments',
    source: COMMENTS_SOURCE,
    toItem: ({ text, createdAt }) => ({ text, time: createdAt }),
  },
  {
    title: 'Chat messages',
    source: MESSAGES_SOURCE,
    toItem: ({ text, stickerId, gifId, sentAt }) => ({
      text: formatMessageContent({ text, stickerId, gifId }),
      time: sentAt,
    }),
  },
];

// The page is opened from a local file, and loads nothing from the network.
const renderHeader = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{username}} · Doodlecove</title>
<style>
  body { max-width: 760px; margin: 0 auto; padding: 20px; background: #FFF8F1; color: #2C2C2C;
    font: 16px/1.45 Lexend, system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 span { color: #C2410C; }
  section { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 12px; }
  section:empty::after { content: "None."; }
  article, dl { padding: 16px; border: 1.5px solid #ECE7E2; border-radius: 22px; background: #FFF; }
  article p, dd { margin: 0 0 8px; }
  img { width: 100%; border-radius: 14px; }
  dt, small { color: #6B6560; font-size: 14px; }
</style>
<h1>{{username}} on Doodle<span>cove</span></h1>
<p>This page shows what your child shared. The “data” folder holds the full records, with Groups, likes,
quiz results, scores and moderation. Other children’s words are left out, for their privacy.</p>
<p><small>{{signature}}</small></p>
<dl>
  <dt>Birth month</dt><dd>{{birthYearMonth}}</dd>
  <dt>Your e-mail address</dt><dd>{{parentEmail}}</dd>
  <dt>Friends</dt><dd>{{#each friendUsernames}}{{this}}{{#unless @last}}, {{/unless}}{{else}}None{{/each}}</dd>
</dl>
`);

const renderItem = Handlebars.compile(`<article>
  {{#if imagePath}}<img src="{{imagePath}}" alt="Your child’s picture" loading="lazy">{{/if}}
  <p>{{text}}</p><small>{{stateLabel}} · {{time}}</small>
</article>`);

function renderRecord(record: DocumentData, { toItem }: Section): string {
  const { time, ...item } = toItem(record);
  const stateLabel = STATE_LABELS[record.state as Post['state']];
  return renderItem({ ...item, stateLabel, time: time.toDate().toUTCString() });
}

/** Yields summary.html in parts. The templates escape every value. */
export async function* streamSummary(childId: string, account: ExportedAccount): AsyncGenerator<string> {
  yield renderHeader({ ...account, signature: getOperatorSignature() });
  for (const section of SECTIONS) {
    yield `<h2>${section.title}</h2>\n<section>`;
    for await (const records of readRecords(section.source, childId)) {
      yield records.map((record) => renderRecord(record, section)).join('\n');
    }
    yield '</section>\n';
  }
}
