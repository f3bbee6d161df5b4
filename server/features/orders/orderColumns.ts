// All that is derived from an order to find and count it. Saving, upgrading and `check` share it, so a new column or count goes here alone.
import { sql, type RawBuilder } from 'kysely';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { filingOf, owedOn } from '@storefront/core/rules/orders/orderFacts';
import { COUNTER_VIEWS, passesFixedFilters, sortKeyOf, type OrderView } from '@storefront/core/rules/orders/orderLists';
import { canRunLate } from '@storefront/core/rules/orders/orderTimes';
import type { searchTextOf } from '@storefront/core/rules/text/search';
import type { Counters } from '../../store/counters';
import type { Tables } from '../../db/tables';

export type OrderColumns = Omit<Tables['orders'], 'searchText' | 'record'>;

export function columnsOf(order: ShopOrder): OrderColumns {
  const { tab, attention, unpaid } = filingOf(order);
  const dueKey = tab && sortKeyOf(order, 'due');
  return {
    id: order.id,
    storeId: order.storeId,
    number: order.number,
    status: order.status,
    createdAt: order.createdAt,
    total: order.total,
    fulfilment: order.fulfilment,
    customerId: order.customerId,
    customer: JSON.stringify(order.customer),
    buyerId: order.buyerId,
    offlineId: order.offlineId,
    position: order.position,
    tab,
    flagged: Number(attention),
    unpaid: Number(unpaid),
    owed: owedOn(order),
    openRefunds: order.refunds.filter(refund => refund.status !== 'done').length,
    dueKey,
    lateKey: canRunLate(order) ? dueKey : null,
    finishKey: tab === 'done' ? sortKeyOf(order, 'finish') : null,
  };
}

/** The fields that have a column, each as the SQL pieces of its JSON. Ids, times and fixed words need no escaping. */
const FIELD_PIECES: Record<string, string> = {
  id: `'"', id, '"'`,
  number: 'number',
  status: `'"', status, '"'`,
  createdAt: `'"', "createdAt", '"'`,
  total: 'total',
  fulfilment: `'"', fulfilment, '"'`,
  customerId: `coalesce('"' || "customerId" || '"', 'null')`,
  customer: 'customer',
};

/** Has the database write these fields as one JSON object, if all have a column. Handing over a value costs more than finding it. */
export function jsonOfColumns(fields: string[]): RawBuilder<string> | undefined {
  if (!fields.every(field => Object.hasOwn(FIELD_PIECES, field))) return undefined;
  const members = fields.map((field, index) => `'${index > 0 ? ',' : '{'}"${field}":', ${FIELD_PIECES[field]}`);
  return sql.raw(`concat(${members.join(', ')}, '}')`);
}

/** The store's counters of orders, each with the list that it counts. */
export const ORDER_COUNTS = Object.entries(COUNTER_VIEWS) as [keyof typeof COUNTER_VIEWS, OrderView][];

export function countOrder(counters: Counters, order: ShopOrder, sign: 1 | -1): void {
  for (const [name, view] of ORDER_COUNTS) if (passesFixedFilters(view, order)) counters[name] += sign;
}

/** The texts that a search finds an order by, as `searchTextOf` takes them. */
export const searchedTexts = ({ number, customer, lines, note, deliveryAddress, parcels }: ShopOrder): Parameters<typeof searchTextOf> => [
  [
    String(number),
    customer?.name,
    customer?.phone,
    customer?.email,
    deliveryAddress,
    note,
    ...parcels.map(parcel => parcel.trackingNumber),
  ],
  lines.map(line => line.name),
];
