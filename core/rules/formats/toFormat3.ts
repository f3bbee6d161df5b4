// From release 0.2.0 to today. These return today's types, so the compiler asks here for the default of each new stored field.
import type { OrderLine, OrderRefund, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import type { ChargedCart } from '../../contract/payments';
import type { SoldCart, TillCart } from '../till/tillBill';
import type { ChargedCart2, Entry2, Line2, Order2, Refund2, TillCart2, TillSale2 } from './format2';

/** Only an edit could add a charge. Any other line with no ids is an item of an offline sale that the server did not know. */
function orderLines({ lines, timeline }: Order2): OrderLine[] {
  const addedIds = new Set(timeline.flatMap(entry => entry.lineIds ?? []));
  const kindOf = ({ id, productId, serviceId }: Line2): OrderLine['kind'] =>
    serviceId ? 'service' : !productId && addedIds.has(id) ? 'charge' : 'product';
  return lines.map(line => ({ ...line, kind: kindOf(line), taxPercent: 0, tax: 0 }));
}

const refund = (old: Refund2): OrderRefund => ({ ...old, taxes: [] });

export const entryToFormat3 = (entry: Entry2): TimelineEntry => entry;

export const orderToFormat3 = (order: Order2): ShopOrder => ({
  ...order,
  scheduled: false,
  parcels: [],
  taxMode: 'none',
  taxAdded: 0,
  taxes: [],
  lines: orderLines(order),
  refunds: order.refunds.map(refund),
  timeline: order.timeline.map(entryToFormat3),
});

export const chargedCartToFormat3 = (cart: ChargedCart2): ChargedCart => cart;

export const tillCartToFormat3 = (cart: TillCart2): TillCart => cart;

export const tillSaleToFormat3 = (sale: TillSale2): Omit<TillSale2, keyof SoldCart> & SoldCart => sale;
