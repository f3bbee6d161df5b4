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

/** These hold ids, times and fixed words, so none needs escaping in JSON. */
const TEXT_FIELDS = ['id', 'status', 'createdAt', 'fulfilment', 'customerId'];
const JSON_FIELDS = ['number', 'total', 'customer'];

/** Whether a field of an order can be read without its record. */
export const hasColumn = (field: string): boolean => TEXT_FIELDS.includes(field) || JSON_FIELDS.includes(field);

/** Has the database write such fields as one JSON object, since each value that it hands over costs more than finding it. */
export function jsonOfColumns(fields: string[]): RawBuilder<string> {
  const valueOf = (field: string): string => (TEXT_FIELDS.includes(field) ? `coalesce('"' || "${field}" || '"', 'null')` : `"${field}"`);
  const members = fields.filter(hasColumn).map((field, index) => `'${index > 0 ? ',' : '{'}"${field}":' || ${valueOf(field)}`);
  return sql.raw(`${members.join(' || ')} || '}'`);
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
