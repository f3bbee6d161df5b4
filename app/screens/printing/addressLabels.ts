import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { t } from 'i18next';
import { isolated, printedPage } from './printedPage';

const STYLE: Markup = {
  html: `<style>
.label { --room: 42mm; --across: 78mm; display: inline-block; box-sizing: border-box; width: 50%; min-height: 60mm; padding: 4mm; border: 0.5pt dashed #999; vertical-align: top; }
.from { display: flex; justify-content: space-between; gap: 3mm; margin-bottom: 0.8em; font-size: 8pt; line-height: 1.2; }
.from > :last-child { flex: none; }
/* The letters shrink until the address fits, since half of one on a second label is no use. */
.to { font-size: min(14pt, var(--room) / var(--lines) / 1.25, var(--across) / var(--letters) / 0.6); line-height: 1.25; }
/* A label printer takes one to a page. */
@media (max-width: 130mm), (max-height: 110mm) {
  @page { margin: 3mm; }
  .label { --room: calc(100vh - 10mm); --across: 100vw; display: block; width: auto; min-height: 0; padding: 0; border: 0; }
  .label + .label { break-before: page; }
}
@media (max-height: 45mm) {
  @page { margin: 1.5mm 3mm; }
  .label { --room: calc(100vh - 6.5mm); }
  .from { margin-bottom: 1mm; font-size: 6pt; }
}
</style>`,
};

/** Post offices want an address in lines. One that was typed in a row is broken at its commas, but not beside a bare number or a state. */
export function addressLines({ customer, deliveryAddress }: ShopOrder): string[] {
  const address = deliveryAddress ?? '';
  const lines = address.split(address.includes('\n') ? '\n' : /(?<!^\d+\w?),(?!\s*(?:[A-Z]{2,3},?\s+\w*\d|\d+\w?\s*(?:,|$)))/);
  return [customer?.name ?? '', ...lines].map(line => line.trim()).filter(Boolean);
}

/** A longer line wraps. */
const MOST_LETTERS = 42;

/** Chinese, Japanese and Korean letters are twice as wide as small Latin ones, and capitals a third wider. */
const widthOf = (line: string): number => line.replace(/[\u2E80-\uFFEF]/g, '00').length + (line.match(/\p{Lu}/gu)?.length ?? 0) / 3;

function label(order: ShopOrder, store: ShopStore): Markup {
  const lines = addressLines(order);
  const letters = Math.min(MOST_LETTERS, Math.max(...lines.map(widthOf)));
  return html`<div class="label" style="--letters: ${letters}; --lines: ${sumOf(lines, line => Math.ceil(widthOf(line) / letters))}">
    <div class="from">
      <p>${t('parcels.from', { name: isolated(store.name), address: isolated(store.pickupAddress) })}</p>
      <p>${t('orders.title', { number: order.number })}</p>
    </div>
    <div class="to">${lines.map(line => html`<p>${line}</p>`)}</div>
  </div>`;
}

export const addressLabels = (orders: readonly ShopOrder[], store: ShopStore): string =>
  printedPage(t('parcels.labels', { count: orders.length }), [html`${STYLE}${orders.map(order => label(order, store))}`]);
