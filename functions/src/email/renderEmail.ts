import Handlebars from 'handlebars';

import { getConfig } from '../core/config';

/** Plain text only: the HTML template escapes every value. */
export interface Email {
  subject: string;
  paragraphs: string[];
  code?: string;
  button?: { label: string; url: string };
  sections?: { title: string; text: string }[];
  footnote?: string;
}

// Mail clients need tables and inline styles. There are no images, which would tell us when a mail is opened.
const renderHtml = Handlebars.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light only">
<title>{{subject}}</title>
</head>
<body style="margin:0;padding:20px 12px;background:#FFF8F1">
<table role="presentation" align="center" width="560" cellspacing="0" cellpadding="0" style="width:100%;max-width:560px;color:#2C2C2C;font:16px/1.5 Lexend,'Segoe UI',Helvetica,Arial,sans-serif">
  <tr><td align="center" style="padding:22px 24px;border-bottom:4px solid #FF8C42;border-radius:22px 22px 0 0;background:#FFE3CC">
    <p style="margin:0;font-size:28px;font-weight:700;line-height:1.2">Doodle<span style="color:#C2410C">cove</span></p>
    <p style="margin:2px 0 0;font-size:14px">A kind and safe place to create</p>
  </td></tr>
  <tr><td style="padding:24px;border:1px solid #ECE7E2;border-top:0;border-radius:0 0 22px 22px;background:#FFFFFF">
    <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{subject}}</h1>
    {{#each paragraphs}}<p style="margin:0 0 12px">{{this}}</p>{{/each}}
    {{#if code}}<p style="margin:20px 0;padding:16px 8px;border-radius:16px;background:#FFE9D6;font-size:32px;font-weight:700;letter-spacing:3px;text-align:center;white-space:nowrap">{{code}}</p>{{/if}}
    {{#if button}}<a href="{{button.url}}" style="display:block;margin:20px 0;padding:14px;border-bottom:4px solid #D9640F;border-radius:16px;background:#FF8C42;color:#2C2C2C;font-size:17px;font-weight:700;text-align:center;text-decoration:none">{{button.label}}</a>{{/if}}
    {{#each sections}}
    <h2 style="margin:16px 0 4px;padding-top:16px;border-top:1px solid #ECE7E2;color:#C2410C;font-size:16px">{{title}}</h2>
    <p style="margin:0;font-size:15px">{{text}}</p>
    {{/each}}
    {{#if footnote}}<p style="margin:20px 0 0;padding:12px 16px;border-radius:16px;background:#F5F2EF;color:#6B6560;font-size:14px">{{footnote}}</p>{{/if}}
  </td></tr>
  <tr><td align="center" style="padding:16px 12px 0;color:#6B6560;font-size:13px">{{signature}}</td></tr>
</table>
</body>
</html>`);

export function getOperatorSignature(): string {
  const { OPERATOR_NAME, OPERATOR_CONTACT } = getConfig();
  return `Doodlecove is run by ${OPERATOR_NAME}. ${OPERATOR_CONTACT}`;
}

export function renderEmail(email: Email): { html: string; text: string } {
  const { paragraphs, code, button, sections = [], footnote } = email;
  const signature = getOperatorSignature();
  const textBlocks = [
    ...paragraphs,
    code,
    button && `${button.label}: ${button.url}`,
    ...sections.map(({ title, text }) => `${title}\n${text}`),
    footnote,
    signature,
  ];
  return { html: renderHtml({ ...email, signature }), text: textBlocks.filter(Boolean).join('\n\n') };
}
