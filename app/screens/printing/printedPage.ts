import type { ShopStore } from '@storefront/core/contract/stores';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import i18next from 'i18next';

const STYLE: Markup = {
  html: `<style>
@page { margin: 16mm; }
body { margin: 0; color: #000; font: 12pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
article + article { break-before: page; }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 12pt; border-bottom: 2pt solid; }
header > :last-child { flex: none; text-align: end; }
h1, .shop { font-size: 18pt; font-weight: 700; }
h1, h2, p { margin: 0; }
h2, th, .aside { color: #555; font-size: 10pt; }
h2, th { font-weight: 600; }
section, table { margin-top: 16pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6pt 0; border-bottom: 0.5pt solid #bbb; text-align: start; vertical-align: top; }
tr, section { break-inside: avoid; }
.qty { width: 52pt; font-weight: 700; }
.box { width: 22pt; }
.box::before { content: ''; display: block; width: 10pt; height: 10pt; margin-top: 2pt; border: 1pt solid; }
.amount { padding-inline-start: 12pt; text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
.sums { margin-top: 0; }
.sums td { padding: 2pt 0; border: 0; }
.total { font-size: 14pt; font-weight: 700; }
.typed { white-space: pre-line; }
.due { padding: 10pt; border: 1.5pt solid; font-size: 14pt; font-weight: 700; }
</style>`,
};

/** The shop on one side, and a title with its facts on the other. */
export const letterhead = (store: ShopStore, title: string, facts: (string | null | false)[]): Markup =>
  html`<header>
    <div>
      <p class="shop">${store.name}</p>
      <p class="typed">${store.pickupAddress}</p>
    </div>
    <div>
      <h1>${title}</h1>
      ${facts.map(fact => fact && html`<p>${fact}</p>`)}
    </div>
  </header>`;

/** A document in which each part starts on a new sheet of paper. */
export const printedPage = (title: string, parts: Markup[]): string =>
  html`<!doctype html>
    <html lang="${i18next.resolvedLanguage}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${parts.map(part => html`<article>${part}</article>`)}
      </body>
    </html>`.html;
