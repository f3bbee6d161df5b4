import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { awaitsAnswer, MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import type { Mail } from '../../gateways/mail';
import { priceText } from '../../priceText';
import type { JobHandler } from '../../store/outbox/jobs';
import { writeStore, type StoreScope } from '../../store/storeWriter';
import { later, MINUTE } from '../../time';
import { UNANSWERED_AFTER } from '../orders/effects/mail';
import { buyersWaiting, toOrder } from '../orders/queries';
import { loadStore, ownerAddress } from '../stores/queries';

const QUIET_TIME = 15 * MINUTE;
const MOST_LISTED = 20;

/** An online card order reaches the seller when it is paid. */
const arrivalOf = (order: ShopOrder): string => order.payments.find(payment => payment.tender === 'gateway')?.at ?? order.createdAt;

async function waitingAfter(scope: StoreScope, position: number): Promise<ShopOrder[]> {
  const rows = await buyersWaiting(scope).where('position', '>', position).orderBy('position').limit(MOST_ALERTS).execute();
  return rows.map(toOrder).filter(awaitsAnswer);
}

/** When the next mail may leave, if an order that no mail has named has waited too long. */
async function mailDueAt(scope: StoreScope, now: string): Promise<string | undefined> {
  const last = await scope.db.selectFrom('waitingMails').selectAll().where('storeId', '=', scope.storeId).executeTakeFirst();
  const [oldest] = await waitingAfter(scope, last?.lastPosition ?? 0);
  if (!oldest || later(arrivalOf(oldest), UNANSWERED_AFTER) > now) return undefined;
  if (!(await loadStore(scope)).notifications.waitingOrdersMail) return undefined;
  return last ? later(last.sentAt, QUIET_TIME) : now;
}

function wordsFor(orders: ShopOrder[], count: number, store: ShopStore, publicUrl: string): Pick<Mail, 'subject' | 'text'> {
  const listed = orders.slice(0, MOST_LISTED);
  const lines = listed.map(order => `#${order.number} from ${order.customer?.name}, ${priceText(remainingValue(order), store.currency)}`);
  if (count > listed.length) lines.push(`and ${count - listed.length} more`);
  const [subject, action] =
    count === 1
      ? [`Order #${orders[0]?.number} is waiting at ${store.name}`, `it at ${publicUrl}/app/orders/${orders[0]?.id}`]
      : [`${count} orders are waiting at ${store.name}`, `them at ${publicUrl}/app/orders`];
  const paragraphs = ['Nobody has answered:', lines.join('\n'), `Accept or reject ${action}`, 'You can switch this mail off in Settings.'];
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}

/** Each order sets this timer. The first to go off tells of every waiting order, which leaves the others nothing to do. */
export const mailWaitingOrders: JobHandler<'waitingOrders'> = async (backend, storeId) => {
  if (!backend.mailer || !(await mailDueAt({ db: backend.database.db, storeId }, backend.now()))) return;
  await writeStore(backend, storeId, async tx => {
    const dueAt = await mailDueAt(tx, tx.now);
    if (!dueAt) return;
    if (dueAt > tx.now) return tx.enqueue('waitingOrders', {}, dueAt);

    const store = await loadStore(tx);
    const orders = await waitingAfter(tx, 0);
    const count = orders.length < MOST_ALERTS ? orders.length : tx.counters.new;
    tx.enqueue('mail', { to: await ownerAddress(tx, store), ...wordsFor(orders, count, store, backend.publicUrl) });
    const sent = { sentAt: tx.now, lastPosition: tx.counters.lastPosition };
    await tx.db
      .insertInto('waitingMails')
      .values({ storeId, ...sent })
      .onConflict(clash => clash.column('storeId').doUpdateSet(sent))
      .execute();
  });
};
