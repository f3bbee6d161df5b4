import type { ShopStore } from '@storefront/core/contract/stores';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import i18next from 'i18next';

const STYLE: Markup = {
  html: `<style>
@page { margin: 16mm; }
body { margin: 0; color: #000; font: 12pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
article + article { break-before: page; }
/* Each part is stretched onto the back of its last sheet. Without calc-size, as in Safari, that holds for parts of up to two pages. */
.two-sided > article:not(:last-child) { min-height: 150vh; height: calc-size(auto, max(size, round(up, size, 200vh) - 50vh)); }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 12pt; border-bottom: 2pt solid; }
header > :last-child { flex: none; max-width: 50%; text-align: end; }
h1, .shop { font-size: 18pt; font-weight: 700; }
/* Each paragraph runs in the direction of its own first letter, and still lines up with the page. */
h1, h2, p, .typed { margin: 0; unicode-bidi: plaintext; text-align: -webkit-match-parent; text-align: match-parent; }
h2, th, .aside { color: #555; font-size: 10pt; }
h2, th { font-weight: 600; }
section, table { margin-top: 16pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6pt 0; border-bottom: 0.5pt solid #bbb; text-align: start; vertical-align: top; }
tr, section { break-inside: avoid; }
.qty { width: 52pt; font-weight: 700; }
.box { width: 22pt; }
td.box::before { content: ''; display: block; width: 10pt; height: 10pt; margin-top: 2pt; border: 1pt solid; }
.amount { padding-inline-start: 12pt; text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
.halves { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8pt 32pt; }
.halves > * { flex: 1 1 190pt; }
.sums, .halves table { margin-top: 0; }
.sums td { padding: 2pt 0; border: 0; }
.total { font-size: 14pt; font-weight: 700; }
.typed { white-space: pre-line; }
.due { padding: 10pt; border: 1.5pt solid; font-size: 14pt; font-weight: 700; }
.frame, .frame > * > tr, .frame > * > tr > td { margin: 0; padding: 0; border: 0; break-inside: auto; table-layout: fixed; }
.frame > tfoot p { padding-top: 8pt; }
/* Till rolls, which are 58 or 80 mm wide. */
@media (max-width: 90mm) {
  @page { margin: 4mm 5mm; }
  body { font-size: 9pt; }
  header { flex-direction: column; gap: 6pt; padding-bottom: 6pt; }
  header > :last-child { max-width: none; text-align: start; }
  h1, .shop, .total, .due { font-size: 11pt; }
  h2, th, .aside { color: #000; font-size: 8pt; }
  section, table { margin-top: 8pt; }
  th, td { padding: 3pt 0; }
  .qty { width: 1%; padding-inline-end: 5pt; white-space: nowrap; }
  .box { width: 15pt; }
  .amount { padding-inline-start: 4pt; }
  .due { padding: 5pt; }
}
</style>`,
};

type Line = string | false | null | undefined;

/** The shop on one side, and a title with its facts on the other. */
export const letterhead = (store: ShopStore, title: string, facts: Line[]): Markup =>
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

/** Users' words, one to a line. Blank lines are left out. */
export const typed = (...lines: Line[]): Markup => html`${lines.map(line => line && html`<p class="typed">${line}</p>`)}`;

export const aside = (line: Line): Markup => html`${line && html`<p class="aside">${line}</p>`}`;

export interface Column<Row> {
  heading: string;
  look?: 'box' | 'qty' | 'amount';
  cell?: (row: Row) => Parameters<typeof html>[1];
}

/** `above` may put a row of its own above the row at a place. */
export function table<Row>(rows: readonly Row[], columns: Column<Row>[], above?: (row: Row, place: number) => Markup | false): Markup {
  const cells = (row: Row): Markup[] => columns.map(({ look, cell }) => html`<td class="${look}">${cell?.(row)}</td>`);
  const line = (content: Markup[]): Markup =>
    html`<tr>
      ${content}
    </tr>`;
  return html`<table>
    <thead>
      ${line(columns.map(({ heading, look }) => html`<th class="${look}">${heading}</th>`))}
    </thead>
    <tbody>
      ${rows.map((row, place) => [above?.(row, place), line(cells(row))])}
    </tbody>
  </table>`;
}

export const typedSection = (heading: string, lines: Line[]): Markup =>
  html`<section>
    <h2>${heading}</h2>
    ${typed(...lines)}
  </section>`;

/** Users' words within a longer line, kept from swapping places with the rest when they run from right to left. */
export const isolated = (words: string): string => `\u2068${words}\u2069`;

/** Puts a name, such as the order's number, at the foot of each page that the content takes. */
export const onEveryPage = (name: string, content: Markup): Markup =>
  html`<table class="frame" role="presentation">
    <tbody>
      <tr>
        <td>${content}</td>
      </tr>
    </tbody>
    <tfoot>
      <tr>
        <td><p class="aside">${name}</p></td>
      </tr>
    </tfoot>
  </table>`;

/** A document in which each part starts on a new sheet of paper. */
export const printedPage = (title: string, parts: Markup[], isTwoSided = false): string =>
  html`<!doctype html>
    <html lang="${i18next.resolvedLanguage}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body class="${isTwoSided && 'two-sided'}">
        ${parts.map(part => html`<article>${part}</article>`)}
      </body>
    </html>`.html;
