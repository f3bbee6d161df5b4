import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { showToast } from '../../../services/toasts';

type Deed = 'accept' | 'ready' | 'fulfil' | 'reject' | 'cancel' | 'pickup' | 'payment' | 'note' | 'remove';

/** Confirms an action. A card refund is not called done while it is still on its way. */
export function announce(deed: Deed, order: ShopOrder): void {
  const refundId = order.timeline.findLast(entry => entry.refundId)?.refundId;
  const isPending = order.refunds.some(refund => refund.id === refundId && refund.status === 'pending');
  showToast({ title: t(`orders.done.${deed}`, { number: order.number }), detail: isPending ? t('orders.done.cardPending') : undefined });
}

/** The `onDone` of a sheet's action. */
export const closeAndAnnounce =
  (deed: Deed, onClose: () => void) =>
  (order: ShopOrder): void => {
    onClose();
    announce(deed, order);
  };
