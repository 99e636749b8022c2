import Handlebars from 'handlebars';

import { getOperatorSignature } from '../email/renderEmail';

interface ParentPage {
  pose: 'wave' | 'cheer' | 'think' | 'sleep';
  title: string;
  message: string;
  /** Inserted as is, so it must come from a Handlebars template. */
  bodyHtml?: string;
}

// Relative URLs resolve to the sibling function `serveContent`.
const renderLayout = Handlebars.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Doodlecove</title>
<link rel="icon" href="serveContent/ollo/wave.webp">
<style>
  @font-face { font-family: Lexend; font-weight: 400; font-display: swap; src: url(serveContent/fonts/Lexend_400Regular.ttf); }
  @font-face { font-family: Lexend; font-weight: 700; font-display: swap; src: url(serveContent/fonts/Lexend_700Bold.ttf); }
  * { box-sizing: border-box; margin: 0; }
  body { background: #FFF8F1; color: #2C2C2C; font: 16px/1.45 Lexend, system-ui, sans-serif; }
  header { padding: 24px 20px 8px; border-radius: 0 0 50% 50% / 0 0 40px 40px; background: #FFE3CC; text-align: center; }
  header p { font-size: 24px; font-weight: 700; }
  header span { color: #C2410C; }
  main, form { display: grid; gap: 12px; }
  main { max-width: 520px; margin: 0 auto; padding: 20px 20px 32px; }
  h1 { font-size: 24px; line-height: 1.25; overflow-wrap: anywhere; }
  h2 { font-size: 16px; }
  p + h2 { margin-top: 14px; }
  h1, .centered { text-align: center; }
  .card { padding: 18px; border: 1.5px solid #ECE7E2; border-radius: 22px; background: #FFF; }
  .notice, small { color: #6B6560; font-size: 14px; }
  .toggle { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding-top: 14px; }
  .toggle small { display: block; }
  .toggle input { flex: none; width: 52px; height: 32px; border-radius: 16px; appearance: none;
    background: radial-gradient(circle, #FFF 12.5px, #0000 13.5px) left / 32px no-repeat #B5ADA5; transition: .15s; }
  .toggle input:checked { background-color: #1B7F4B; background-position: right; }
  button { min-height: 56px; border: 0; border-bottom: 4px solid #D9640F; border-radius: 16px; background: #FF8C42;
    color: inherit; font: 700 17px Lexend, system-ui, sans-serif; cursor: pointer; }
  button:active { transform: translateY(2px); }
  button.caution { border: 1.5px solid #ECE7E2; border-bottom: 4px solid #D3CCC5; background: #FFF; color: #C62828; }
</style>
</head>
<body>
<header>
  <p>Doodle<span>cove</span></p>
  <img src="serveContent/ollo/{{pose}}.webp" alt="" width="160" height="160">
</header>
<main>
  <h1>{{title}}</h1>
  <p class="centered">{{message}}</p>
  {{{bodyHtml}}}
  <p class="notice centered">{{signature}}</p>
</main>
</body>
</html>`);

/** Renders a phone-sized web page that a parent opens from an e-mail. */
export function renderParentPage(page: ParentPage): string {
  return renderLayout({ ...page, signature: getOperatorSignature() });
}
