import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { canTake } from '@storefront/core/rules/orders/transitions';

/** Each question that the app can ask about an order, and when it still makes sense. */
const APPLIES = {
  readyBy: order => canTake(order, 'accept'),
  shortage: order => canTake(order, 'accept'),
  recount: order => canTake(order, 'accept'),
  reject: order => canTake(order, 'reject'),
  cancel: order => canTake(order, 'cancel'),
  fulfil: order => canTake(order, 'fulfil') && order.due > 0,
  payment: order => canTake(order, 'recordPayment'),
  pickup: order => canTake(order, 'switchToPickup'),
  refund: order => canTake(order, 'refundSome'),
  note: () => true,
} satisfies Record<string, (order: ShopOrder) => boolean>;

export type SheetKind = keyof typeof APPLIES;

/** A refund that came in between may be this very one, with its reply lost, so the same units are not offered again. */
export const stillApplies = (kind: SheetKind, seen: ShopOrder, present: ShopOrder): boolean =>
  APPLIES[kind](present) && (kind !== 'refund' || present.refunds.length === seen.refunds.length);

/** True once the question is settled or its amounts are wrong. */
export function isOutdated(kind: SheetKind, seen: ShopOrder, present: ShopOrder): boolean {
  if (kind === 'note' || present.version <= seen.version) return false;
  return !APPLIES[kind](present) || present.due !== seen.due || present.refunds.length !== seen.refunds.length;
}

/** `readyBy` carries a chosen time through the questions about short stock. */
export type Ask = (kind: SheetKind, order: ShopOrder, readyBy?: string) => void;

export interface OrderSheetProps {
  /**
   * The order as the seller last saw it. It never changes unannounced, so what is sent is what the preview showed,
   * and repeating an action whose reply was lost cannot act twice.
   */
  order: ShopOrder;
  readyBy?: string;
  ask: Ask;
  onClose: () => void;
  /** Shows the order as it is now and keeps what was typed, or closes the sheet if its question no longer applies. */
  onOvertaken: (present: ShopOrder) => void;
}

/** The props of a part that shows an order and can open its sheets. */
export type AboutOrder = Pick<OrderSheetProps, 'order' | 'ask'>;
