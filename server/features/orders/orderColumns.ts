// All that is derived from an order to find and count it. Saving, upgrading and `check` share it, so a new column or count goes here alone.
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { filingOf, owedOn } from '@storefront/core/rules/orders/orderFacts';
import { sortKeyOf } from '@storefront/core/rules/orders/orderLists';
import { awaitsPickup, canRunLate } from '@storefront/core/rules/orders/orderTimes';
import type { searchTextOf } from '@storefront/core/rules/text/search';
import type { Counters } from '../../store/counters';
import type { Tables } from '../../db/tables';

export type OrderColumns = Omit<Tables['orders'], 'searchText' | 'record'>;

export function columnsOf(order: ShopOrder): OrderColumns {
  const { id, storeId, number, position, status, fulfilment, customerId, buyerId, offlineId } = order;
  const { tab, attention, unpaid } = filingOf(order);
  const filed = { tab, flagged: Number(attention), unpaid: Number(unpaid), owed: owedOn(order) };
  const dueKey = tab && sortKeyOf(order, 'due');
  const sorted = {
    position,
    dueKey,
    lateKey: canRunLate(order) ? dueKey : null,
    finishKey: tab === 'done' ? sortKeyOf(order, 'finish') : null,
  };
  const openRefunds = order.refunds.filter(refund => refund.status !== 'done').length;
  return {
    id,
    storeId,
    number,
    status,
    fulfilment,
    customerId,
    buyerId,
    offlineId,
    ...filed,
    ...sorted,
    openRefunds,
  };
}

/** What one order adds to each of the store's counters. */
export const ORDER_COUNTS = [
  ['new', ({ tab }) => Number(tab === 'new')],
  ['in_progress', ({ tab }) => Number(tab === 'in_progress')],
  ['done', ({ tab }) => Number(tab === 'done')],
  ['cancelled', ({ tab }) => Number(tab === 'cancelled')],
  ['awaitingPickup', columns => Number(awaitsPickup(columns))],
  ['forDelivery', ({ tab, fulfilment }) => Number(tab === 'in_progress' && fulfilment === 'delivery')],
  ['attention', ({ flagged }) => flagged],
  ['unpaid', ({ unpaid }) => unpaid],
  ['owed', ({ owed }) => Number(owed > 0)],
] satisfies [keyof Counters, (columns: OrderColumns) => number][];

export function countOrder(counters: Counters, columns: OrderColumns, sign: 1 | -1): void {
  for (const [name, share] of ORDER_COUNTS) counters[name] += sign * share(columns);
}

/** The texts that a search finds an order by, as `searchTextOf` takes them. */
export const searchedTexts = ({ number, customer, lines, note, deliveryAddress }: ShopOrder): Parameters<typeof searchTextOf> => [
  [String(number), customer?.name, customer?.phone, customer?.email, deliveryAddress, note],
  lines.map(line => line.name),
];
