import type { ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { reachesSeller } from '@storefront/core/rules/orders/orderFacts';
import { later, SECOND } from '@storefront/core/rules/time/durations';
import { loadGiftCard } from '../../giftCards/queries';
import type { OrderEffect } from './ledgers';
import { loadStore, ownerAddress } from '../../stores/queries';
import { UNANSWERED_AFTER } from '../../../store/alerts';
import type { Jobs } from '../../../store/outbox/jobs';
import type { StoreTx } from '../../../store/storeWriter';
import { newsIn } from '../../orderMail/news';
import { buyerWords, ownerWords } from '../../orderMail/texts';

const TIME_TO_UNDO = 10 * SECOND;

async function mailArrival(tx: StoreTx, order: ShopOrder): Promise<void> {
  const store = await loadStore(tx);
  const buyer = order.customer?.email ?? undefined;
  if (buyer && store.notifications.buyerMail) {
    const words = buyerWords({ topic: 'arrived', order, store, addedLineIds: [], endsCardRefund: false, isGiftCardVoid: false });
    tx.enqueueInOrder(order.id, 'orderMail', { orderId: order.id, mail: { to: buyer, ...words } });
  }
  if (store.notifications.waitingOrdersMail) tx.enqueue('waitingOrders', {}, later(tx.now, UNANSWERED_AFTER));
  if (!store.notifications.newOrderMail) return;
  tx.enqueue('mail', { to: await ownerAddress(tx, store), replyTo: buyer, ...ownerWords(order, store, tx.backend.publicUrl) });
}

/** Drops the mail of an undone step if it has never been tried, and returns what else that mail had to tell. */
async function dropMailOf({ db }: StoreTx, order: ShopOrder, step: TimelineEntry['type']): Promise<TimelineEntry[] | undefined> {
  const jobs = await db.selectFrom('outbox').select(['id', 'payload']).where('queue', '=', order.id).orderBy('turn', 'desc').execute();
  for (const { id, payload } of jobs) {
    const { entries = [] }: Jobs['orderMail'] = JSON.parse(payload);
    // Later news of a posted order will reach the buyer, so they need the correction too.
    if (step === 'fulfilled' && entries.length === 0) break;
    if (entries.at(-1)?.type !== step) continue;
    const { numDeletedRows } = await db.deleteFrom('outbox').where('id', '=', id).where('attempts', '=', 0).executeTakeFirst();
    return numDeletedRows ? entries.slice(0, -1) : undefined;
  }
  return undefined;
}

async function mailBuyer(tx: StoreTx, entries: TimelineEntry[], order: ShopOrder): Promise<void> {
  const to = order.customer?.email;
  const news = to && newsIn(entries, order);
  if (!news) return;
  const store = await loadStore(tx);
  if (!store.notifications.buyerMail) return;
  const giftCard = news.refund?.toGiftCard && order.giftCardId ? await loadGiftCard(tx, order.giftCardId) : undefined;
  const words = buyerWords({ ...news, order, store, isGiftCardVoid: giftCard?.status === 'void' });
  const job = { orderId: order.id, mail: { to, ...words } };
  const step = entries.at(-1)?.type;
  if (step === 'scheduled' || step === 'accepted' || step === 'ready' || news.topic === 'posted')
    tx.enqueueInOrder(order.id, 'orderMail', { ...job, entries }, TIME_TO_UNDO);
  else tx.enqueueInOrder(order.id, 'orderMail', job);
}

export const queueOrderMail: OrderEffect = async (tx, before, after) => {
  if (!tx.backend.mailer) return;
  if (reachesSeller(before, after) && after.status === 'new' && after.buyerId) await mailArrival(tx, after);
  if (!before) return;
  const entries = after.timeline.slice(before.timeline.length);
  const undone = entries.at(-1)?.step;
  await mailBuyer(tx, (undone && (await dropMailOf(tx, after, undone))) ?? entries, after);
};
