import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { unitsLeft } from '@storefront/core/rules/orders/orderItems';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { t } from 'i18next';
import type { StoreFormats } from '../../utils/formats';
import { letterhead, onEveryPage, printedPage, table, typed, typedSection } from './printedPage';

/** A page to go in the parcel. The buyer will read it, so it holds nothing from the timeline. */
function slip(order: ShopOrder, store: ShopStore, { money, dateTime }: StoreFormats): Markup {
  const forDelivery = order.fulfilment === 'delivery';
  const recipient = [order.customer?.name, forDelivery && order.deliveryAddress, order.customer?.phone];
  const items = table(unitsLeft(order), [
    { heading: t('invoices.page.qty'), look: 'qty', cell: line => line.qty },
    { heading: t('invoices.page.item'), cell: ({ name, note }) => typed(name, note && t('newOrder.quoted', { note })) },
  ]);
  const times = [
    t('packing.placed', { time: dateTime(order.createdAt) }),
    (order.readyBy ?? order.wantedAt) && t(order.readyBy ? 'due.readyBy' : 'due.wanted', { time: dateTime(order.dueAt) }),
  ];

  return html`${letterhead(store, t('orders.title', { number: order.number }), times)}
    ${typedSection(t(forDelivery ? 'packing.delivery' : 'packing.pickup'), recipient)} ${items}
    ${order.note && typedSection(t('newOrder.note'), [order.note])}
    <section class="due">${order.due > 0 ? t('packing.collect', { amount: money(order.due) }) : t('packing.nothingDue')}</section>`;
}

export function packingSlips(orders: readonly ShopOrder[], store: ShopStore, formats: StoreFormats, isTwoSided = false): string {
  const only = orders.length === 1 && orders[0];
  const slips = orders.map(order => onEveryPage(t('orders.title', { number: order.number }), slip(order, store, formats)));
  return printedPage(only ? t('orders.title', { number: only.number }) : t('packing.slips'), slips, isTwoSided);
}
