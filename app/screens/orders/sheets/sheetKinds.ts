import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canInvoice } from '@storefront/core/rules/invoices/invoiceSums';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { planUndo } from '@storefront/core/rules/orders/undo';
import type { WrittenOff } from './goodsFate';

/** Each sheet that the app can open about an order, and when it makes sense. `seen` is the order that it last showed. */
const APPLIES = {
  menu: () => true,
  readyBy: order => canTake(order, 'accept') && !order.scheduled,
  time: order => canTake(order, 'setTime'),
  shortage: order => canTake(order, 'accept'),
  recount: order => canTake(order, 'accept'),
  reject: order => canTake(order, 'reject'),
  cancel: order => canTake(order, 'cancel'),
  fulfil: order => canTake(order, 'fulfil') && order.due > 0,
  // A payment recorded meanwhile may be this very one.
  payment: (order, seen) => canTake(order, 'recordPayment') && order.payments.length <= seen.payments.length,
  pickup: order => canTake(order, 'switchToPickup'),
  address: order => canTake(order, 'changeAddress'),
  // A refund made meanwhile may be this very one, so the same units are not offered again.
  refund: (order, seen) => canTake(order, 'refundAmount') && order.refunds.length === seen.refunds.length,
  correction: (order, seen) => canTake(order, 'correctPayment') && JSON.stringify(order.payments) === JSON.stringify(seen.payments),
  undo: (order, seen) => planUndo(order) !== null && order.status === seen.status,
  invoice: order => order.invoiceNumber !== undefined || canInvoice(order),
  note: () => true,
} satisfies Record<string, (order: ShopOrder, seen: ShopOrder) => boolean>;

export type SheetKind = keyof typeof APPLIES;

export const applies = (kind: SheetKind, order: ShopOrder, seen = order): boolean => APPLIES[kind](order, seen);

/** What the seller has chosen so far, handed from one sheet to the next. */
export interface Carried {
  readyBy?: string;
  writtenOff?: WrittenOff;
  /** The id of the short product that is to be replaced. */
  replacing?: string;
  refundBy?: 'items' | 'amount';
  paymentId?: string;
}

/** Opens a sheet in place of the one that is open. */
export type Ask = (kind: SheetKind, order: ShopOrder, carried?: Carried) => void;

export interface OrderSheetProps extends Carried {
  /** The order as it stands. It is held still while an action is being sent. */
  order: ShopOrder;
  ask: Ask;
  onClose: () => void;
}

/** The props of a part that shows an order and can open its sheets. */
export type AboutOrder = Pick<OrderSheetProps, 'order' | 'ask'>;
