import type { ShopBooking } from '@storefront/core/contract/bookings';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { awaitsAnswer, MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { later, MINUTE } from '@storefront/core/rules/time/durations';
import type { Mail } from '../../gateways/mail';
import { priceText } from '../../priceText';
import { UNANSWERED_AFTER } from '../../store/alerts';
import type { JobHandler } from '../../store/outbox/jobs';
import { rowsOf } from '../../store/records';
import { readerOf, writeStore, type StoreReader, type StoreScope } from '../../store/storeWriter';
import { startText } from '../bookings/mail';
import { waitingRequests } from '../bookings/queries';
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

/** When the next mail may leave, if an order or a booking request that no mail has named has waited too long. */
async function mailDueAt(reader: StoreReader): Promise<string | undefined> {
  const last = await rowsOf(reader, 'waitingMails').selectAll().executeTakeFirst();
  const [oldest] = await waitingAfter(reader, last?.lastPosition ?? 0);
  const unnamed = (await waitingRequests(reader)).filter(({ createdAt }) => createdAt >= (last?.sentAt ?? ''));
  const arrivals = [...(oldest ? [arrivalOf(oldest)] : []), ...unnamed.map(request => request.createdAt)];
  if (!arrivals.some(at => later(at, UNANSWERED_AFTER) <= reader.now)) return undefined;
  if (!(await loadStore(reader)).notifications.waitingOrdersMail) return undefined;
  return last ? later(last.sentAt, QUIET_TIME) : reader.now;
}

/** The waiting records of one kind. */
interface Waiting {
  count: number;
  /** As the subject names them. */
  name: string;
  lines: string[];
  action: string;
}

function aboutOrders(orders: ShopOrder[], count: number, store: ShopStore, publicUrl: string): Waiting {
  const only = count === 1 && orders[0];
  return {
    count,
    name: only ? `Order #${only.number}` : `${count} orders`,
    lines: orders.map(order => `#${order.number} from ${order.customer?.name}, ${priceText(remainingValue(order), store.currency)}`),
    action: `Accept or reject ${only ? `it at ${publicUrl}/app/orders/${only.id}` : `them at ${publicUrl}/app/orders`}`,
  };
}

function aboutRequests(requests: ShopBooking[], store: ShopStore, publicUrl: string): Waiting {
  const only = requests.length === 1 && requests[0];
  return {
    count: requests.length,
    name: only ? '1 booking request' : `${requests.length} booking requests`,
    lines: requests.map(({ serviceName, customerName, start }) => `${serviceName} for ${customerName}, ${startText(start, store)}`),
    action: `Confirm or decline ${only ? `it at ${publicUrl}/app/bookings/${only.id}` : `them at ${publicUrl}/app/bookings?view=pending`}`,
  };
}

function wordsFor(kinds: Waiting[], store: ShopStore): Pick<Mail, 'subject' | 'text'> {
  const told = kinds.filter(kind => kind.count > 0);
  const verb = told.length === 1 && told[0]?.count === 1 ? 'is' : 'are';
  const lists = told.flatMap(({ count, lines, action }) => [
    [...lines.slice(0, MOST_LISTED), ...(count > MOST_LISTED ? [`and ${count - MOST_LISTED} more`] : [])].join('\n'),
    action,
  ]);
  return {
    subject: `${told.map(kind => kind.name).join(' and ')} ${verb} waiting at ${store.name}`,
    text: `${['Nobody has answered:', ...lists, 'You can switch this mail off in Settings.'].join('\n\n')}\n`,
  };
}

/** Each order and booking request sets this timer. The first to go off tells of all that wait, which leaves the others nothing to do. */
export const mailWaitingOrders: JobHandler<'waitingOrders'> = async (backend, storeId) => {
  if (!backend.mailer || !(await mailDueAt(readerOf(backend, storeId)))) return;
  await writeStore(backend, storeId, async tx => {
    const dueAt = await mailDueAt(tx);
    if (!dueAt) return;
    if (dueAt > tx.now) return tx.enqueue('waitingOrders', {}, dueAt);

    const store = await loadStore(tx);
    const orders = await waitingAfter(tx, 0);
    const count = orders.length < MOST_ALERTS ? orders.length : tx.counters.new;
    const requests = await waitingRequests(tx);
    const kinds = [aboutOrders(orders, count, store, backend.publicUrl), aboutRequests(requests, store, backend.publicUrl)];
    tx.enqueue('mail', { to: await ownerAddress(tx, store), ...wordsFor(kinds, store) });
    const sent = { sentAt: tx.now, lastPosition: tx.counters.lastPosition };
    await tx.db
      .insertInto('waitingMails')
      .values({ storeId, ...sent })
      .onConflict(clash => clash.column('storeId').doUpdateSet(sent))
      .execute();
  });
};
