import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isConfirmed, waitsForItsDay } from '@storefront/core/rules/orders/laterDay';
import { dayBounds } from '@storefront/core/rules/time/dayBounds';
import type { StoreTx } from '../../../store/storeWriter';
import { loadStore } from '../../stores/queries';
import type { OrderEffect } from './ledgers';

/** Any step may end an order's wait, or move it to another day, so `scheduled` is worked out at each save. */
export async function withScheduled(tx: StoreTx, _before: ShopOrder | null, order: ShopOrder): Promise<ShopOrder> {
  const scheduled = isConfirmed(order) && waitsForItsDay(order, { now: tx.now, zone: (await loadStore(tx)).timeZone });
  return scheduled === order.scheduled ? order : { ...order, scheduled };
}

/** One timer serves all of a day's orders. */
export async function setDayTimer(tx: StoreTx, { dueAt }: ShopOrder): Promise<void> {
  const startsAt = new Date(dayBounds(dueAt, (await loadStore(tx)).timeZone)[0]).toISOString();
  const timers = tx.db.selectFrom('outbox').select('id').where('storeId', '=', tx.storeId).where('kind', '=', 'dayStart');
  if (!(await timers.where('dueAt', '=', startsAt).where('attempts', '=', 0).executeTakeFirst())) tx.enqueue('dayStart', {}, startsAt);
}

export const followDueDay: OrderEffect = async (tx, before, after) => {
  if (after.scheduled && !(before?.scheduled && before.dueAt === after.dueAt)) await setDayTimer(tx, after);
};
