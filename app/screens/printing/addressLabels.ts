import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { t } from 'i18next';
import { printedPage } from './printedPage';

const STYLE: Markup = {
  html: `<style>
.label { display: inline-block; box-sizing: border-box; width: 50%; min-height: 60mm; padding: 5mm; border: 0.5pt dashed #999; vertical-align: top; }
.label .aside { color: #000; font-size: 8pt; }
.to { margin: 4mm 0; font-size: 14pt; line-height: 1.25; }
/* A label printer takes one to a page. */
@media (max-width: 130mm) {
  @page { margin: 4mm; }
  .label { display: block; width: auto; min-height: 0; padding: 0; border: 0; }
  .label + .label { break-before: page; }
}
</style>`,
};

/** Post offices want an address in lines. One that was typed in a row is broken at its commas, but not beside a bare number or a state. */
export function addressLines({ customer, deliveryAddress }: ShopOrder): string[] {
  const address = deliveryAddress ?? '';
  const lines = address.split(address.includes('\n') ? '\n' : /(?<!^\d+\w?),(?!\s*(?:[A-Z]{2,3}\s+\w*\d|\d+\w?\s*(?:,|$)))/);
  return [customer?.name ?? '', ...lines].map(line => line.trim()).filter(Boolean);
}

const label = (order: ShopOrder, store: ShopStore): Markup =>
  html`<div class="label">
    <p class="aside">${t('parcels.from')}</p>
    <p class="aside">${store.name}</p>
    <p class="aside">${store.pickupAddress}</p>
    <div class="to">${addressLines(order).map(line => html`<p>${line}</p>`)}</div>
    <p class="aside">${t('packing.order', { number: order.number })}</p>
  </div>`;

export const addressLabels = (orders: readonly ShopOrder[], store: ShopStore): string =>
  printedPage(t('parcels.labels', { count: orders.length }), [html`${STYLE}${orders.map(order => label(order, store))}`]);
