import type { OrderRefund, ShopOrder } from '@storefront/core/contract/orderRecord';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useOrderAction, type ActionRoute, type OrderAction, type OrderActionOptions } from '../../../hooks/data/useOrderAction';
import { orders } from '../../../locales/en/orders';
import { showToast, type ToastNote } from '../../../services/toasts';
import type { StoreFormats } from '../../../utils/formats';

/** What can be confirmed with the order's number alone. */
type DoneAction = Exclude<keyof typeof orders.done, 'refund' | 'refundPending'>;

/** A card refund may yet be refused, so a toast about it is not green, and is withdrawn if that happens. */
const whilePending = (refund: OrderRefund): Partial<ToastNote> => ({ tone: 'info', about: refund.id });

/** Confirms an action, and says so if the card refund that came with it is not done yet. */
export function announce(done: DoneAction, order: ShopOrder, action?: ToastNote['action']): void {
  const made = order.refunds.at(-1);
  const isPending = made?.status === 'pending' && made.at === order.timeline.at(-1)?.at;
  showToast({
    title: t(`orders.done.${done}`, { number: order.number }),
    action,
    ...(isPending && { ...whilePending(made), detail: t('orders.payment.refundPending') }),
  });
}

type Tell = (after: ShopOrder) => void;

/** The action of a sheet. Once it is done, the sheet closes and `tell` confirms it. */
export function useSheetAction<R extends ActionRoute>(route: R, close: () => void, tell: Tell, more?: OrderActionOptions): OrderAction<R> {
  function onDone(after: ShopOrder): void {
    close();
    tell(after);
  }
  return useOrderAction(route, { ...more, onDone });
}

/** Confirms the order's latest refund, with its sum. */
export function announceRefund(order: ShopOrder, money: StoreFormats['money']): void {
  const made = order.refunds.at(-1);
  if (!made || amountReturned(made) === 0) return announce(made?.lines.length ? 'remove' : 'discount', order);
  const amount = money(amountReturned(made));
  if (made.status === 'done') showToast({ title: t('orders.done.refund', { amount }) });
  else showToast({ ...whilePending(made), title: t('orders.done.refundPending', { amount }) });
}
