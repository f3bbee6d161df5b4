import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import i18next, { t } from 'i18next';
import type { StoreFormats } from '../../../utils/formats';

const STYLE: Markup = {
  html: `<style>
@page { margin: 16mm; }
body { margin: 0; color: #000; font: 12pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 12pt; border-bottom: 2pt solid; }
header > :last-child { flex: none; text-align: end; }
h1, .shop { font-size: 18pt; font-weight: 700; }
h1, h2, p { margin: 0; }
h2, th { color: #555; font-size: 10pt; font-weight: 600; }
section, table { margin-top: 16pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6pt 0; border-bottom: 0.5pt solid #bbb; text-align: start; vertical-align: top; }
tr, section { break-inside: avoid; }
.qty { width: 52pt; font-weight: 700; }
.typed { white-space: pre-line; }
.due { padding: 10pt; border: 1.5pt solid; font-size: 14pt; font-weight: 700; }
</style>`,
};

/** A page to go in the parcel. The buyer will read it, so it holds nothing from the timeline. */
export function packingSlip(order: ShopOrder, store: ShopStore, { money, dateTime }: StoreFormats): string {
  const title = t('packing.order', { number: order.number });
  const forDelivery = order.fulfilment === 'delivery';
  const recipient = [order.customer?.name, forDelivery && order.deliveryAddress, order.customer?.phone].filter(Boolean);
  const rows = order.lines
    .filter(line => remainingQty(line) > 0)
    .map(
      line =>
        html`<tr>
          <td class="qty">${remainingQty(line)}</td>
          <td class="typed">${line.name}</td>
        </tr>`
    );

  return html`<!doctype html>
    <html lang="${i18next.resolvedLanguage}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <p class="shop">${store.name}</p>
            <p class="typed">${store.pickupAddress}</p>
          </div>
          <div>
            <h1>${title}</h1>
            <p>${t('packing.placed', { time: dateTime(order.createdAt) })}</p>
            ${order.readyBy && html`<p>${t('packing.readyBy', { time: dateTime(order.readyBy) })}</p>`}
          </div>
        </header>
        <section>
          <h2>${t(forDelivery ? 'packing.delivery' : 'packing.pickup')}</h2>
          ${recipient.map(line => html`<p class="typed">${line}</p>`)}
        </section>
        <table>
          <thead>
            <tr>
              <th class="qty">${t('packing.qty')}</th>
              <th>${t('packing.item')}</th>
            </tr>
          </thead>
          <tbody>
            ${rows}
          </tbody>
        </table>
        ${
          order.note &&
          html`<section>
            <h2>${t('packing.note')}</h2>
            <p class="typed">${order.note}</p>
          </section>`
        }
        <section class="due">${order.due > 0 ? t('packing.collect', { amount: money(order.due) }) : t('packing.nothingDue')}</section>
      </body>
    </html>`.html;
}
