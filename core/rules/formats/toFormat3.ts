// From release 0.2.0 to today. These return today's types, so the compiler asks here for the default of each new stored field.
import type { OrderLine, OrderRefund, ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import type { ChargedCart } from '../../contract/payments';
import type { DraftLine } from '../orders/newOrder';
import type { SoldCart, TillCart } from '../till/tillBill';
import type { ChargedCart2, Entry2, Line2, Order2, Refund2, SoldLine2, TillCart2, TillSale2 } from './format2';

const soldLine = (line: SoldLine2): DraftLine => ({ ...line });

const orderLine = (line: Line2): OrderLine => ({ ...line, ...soldLine(line) });

const refund = (old: Refund2): OrderRefund => ({ ...old });

export const entryToFormat3 = (entry: Entry2): TimelineEntry => entry;

export const orderToFormat3 = (order: Order2): ShopOrder => ({
  ...order,
  lines: order.lines.map(orderLine),
  refunds: order.refunds.map(refund),
  timeline: order.timeline.map(entryToFormat3),
});

export const chargedCartToFormat3 = (cart: ChargedCart2): ChargedCart => ({ ...cart, lines: cart.lines.map(soldLine) });

export const tillCartToFormat3 = (cart: TillCart2): TillCart => cart;

export const tillSaleToFormat3 = (sale: TillSale2): Omit<TillSale2, keyof SoldCart> & SoldCart => ({
  ...sale,
  lines: sale.lines.map(soldLine),
});
