import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { reachesSeller } from '@storefront/core/rules/orders/orderFacts';
import { loadGiftCard } from '../../giftCards/queries';
import type { OrderEffect } from './ledgers';
import { loadStore, ownerAddress } from '../../stores/queries';
import type { StoreTx } from '../../../store/storeWriter';
import { later, MINUTE } from '../../../time';
import { newsFor } from '../../orderMail/news';
import { buyerWords, ownerWords } from '../../orderMail/texts';

export const UNANSWERED_AFTER = 3 * MINUTE;

async function mailOwner(tx: StoreTx, order: ShopOrder): Promise<void> {
  const store = await loadStore(tx);
  if (store.notifications.waitingOrdersMail) tx.enqueue('waitingOrders', {}, later(tx.now, UNANSWERED_AFTER));
  if (!store.notifications.newOrderMail) return;
  const replyTo = order.customer?.email ?? undefined;
  tx.enqueue('mail', { to: await ownerAddress(tx, store), replyTo, ...ownerWords(order, store, tx.backend.publicUrl) });
}

async function mailBuyer(tx: StoreTx, before: ShopOrder, order: ShopOrder): Promise<void> {
  const to = order.customer?.email;
  const news = to && newsFor(before, order);
  if (!news) return;
  const store = await loadStore(tx);
  if (!store.notifications.buyerMail) return;
  const giftCard = news.refund?.toGiftCard && order.giftCardId ? await loadGiftCard(tx, order.giftCardId) : undefined;
  const words = buyerWords({ ...news, order, store, isGiftCardVoid: giftCard?.status === 'void' });
  tx.enqueueInTurn(order.id, 'orderMail', { orderId: order.id, mail: { to, ...words } });
}

export const queueOrderMail: OrderEffect = async (tx, before, after) => {
  if (!tx.backend.mailer) return;
  if (reachesSeller(before, after) && after.status === 'new' && after.buyerId) await mailOwner(tx, after);
  if (before) await mailBuyer(tx, before, after);
};
