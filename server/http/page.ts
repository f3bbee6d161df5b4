import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { html, type Markup } from '@storefront/core/rules/text/markup';

// A second tap must never reach another stop. So the stop just reported fills the screen, and its buttons ignore taps for a moment.
const STYLE = `
:root { color-scheme: light dark; --ground: #f5f5f5; --card: #fff; --ink: #212121; --soft: #616161; --on: #fff;
  --primary: #1565c0; --pay: #2e7d32; --danger: #b00020; }
@media (prefers-color-scheme: dark) { :root { --ground: #121212; --card: #1e1e1e; --ink: #fff; --soft: #b0b0b0; --on: #121212;
  --primary: #90caf9; --pay: #81c784; --danger: #ef9a9a; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--ink); font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 16px; background: #1565c0; color: #fff; text-align: center; }
h1 { margin: 0; font-size: 20px; }
h2, .soft { margin: 0; color: var(--soft); font-size: 14px; }
h3 { margin: 0; font-size: 18px; }
ul { margin: 0; padding: 8px 0; border-block: 2px solid var(--ground); list-style: none; }
main, form, section, label { display: grid; gap: 8px; }
main { max-width: 480px; margin: auto; padding: 16px; gap: 16px; }
section { padding: 16px; border-radius: 8px; background: var(--card); scroll-margin: 16px; }
p { margin: 0; }
h1, strong { unicode-bidi: plaintext; }
a { display: inline-flex; align-items: center; min-height: 44px; color: var(--primary); }
.amount { font-size: 30px; font-weight: 700; }
.links { display: flex; flex-wrap: wrap; align-items: center; column-gap: 24px; }
.pair { display: grid; grid-template-columns: 1fr 1fr; align-items: center; gap: 8px; min-height: 48px; }
:popover-open { display: grid; gap: 8px; inset: auto 0 0; width: min(100%, 480px); max-height: 100%; margin: 0 auto; padding: 16px;
  border: 0; border-radius: 16px 16px 0 0; background: var(--card); color: inherit; }
main:has(:popover-open) { pointer-events: none; }
:popover-open { pointer-events: auto; }
.stop form { animation: settle 0.5s; }
.stop:target > * { animation: settle 1.5s; }
.alone:target { min-height: 100vh; align-content: start; }
.onward { justify-self: start; font-size: 20px; font-weight: 600; }
.stop:not(:target) .onward { display: none; }
@keyframes settle { from, to { pointer-events: none; } }
::backdrop { background: #0009; }
.done { color: var(--pay); font-weight: 600; }
.warning { color: var(--danger); font-weight: 600; }
input, button { min-height: 48px; padding: 8px 16px; border: 1px solid var(--soft); border-radius: 8px; font: inherit; }
button { border-color: transparent; background: var(--primary); color: var(--on); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.7; }
button.pay { background: var(--pay); }
button.plain, button.danger { border-color: currentColor; background: none; color: var(--primary); }
button.quiet { background: none; color: var(--primary); }
button:disabled { background: none; color: var(--soft); cursor: default; }
button.danger { color: var(--danger); }
`;

const POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;
const STYLE_ELEMENT: Markup = { html: `<style>${STYLE}</style>` };

/** Sends a small page with no script, for people who do not have the app. */
export function sendPage(reply: FastifyReply, title: string, content: Markup): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header><h1>${title}</h1></header>
        <main>${content}</main>
      </body>
    </html>`;
  return reply.headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' }).type('text/html; charset=utf-8').send(page.html);
}
