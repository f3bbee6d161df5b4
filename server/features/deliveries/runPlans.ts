import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { HeldBackOrder, RunPlan } from '@storefront/core/contract/runs';
import type { ShopStore } from '@storefront/core/contract/stores';
import { inVisitingOrder } from '@storefront/core/rules/delivery/stopOrder';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { missing, onlyRefusal } from '@storefront/core/rules/refusal';
import { countOf } from '../../store/records';
import type { StoreReader, StoreScope } from '../../store/storeWriter';
import { dueIn, dueSpan } from '../orders/dueOrders';
import { awaitingDriver, ordersById, toOrder } from '../orders/queries';
import { loadStore, storeToday } from '../stores/queries';
import { pricerFor, type QuotedOrder } from './quotes';
import { orderNamed, plannedStop } from './runQueries';

/** The orders that can go, in the order of their stops, and those that cannot. */
export interface Draft {
  store: ShopStore;
  quotedOrders: QuotedOrder[];
  orderedBy: RunPlan['orderedBy'];
  heldBack: HeldBackOrder[];
}

export const heldBackBy = (order: ShopOrder, error: unknown): HeldBackOrder => ({ ...orderNamed(order), ...onlyRefusal(error).body });

export const totalsOf = (quotedOrders: QuotedOrder[]): Pick<RunPlan, 'quote' | 'toCollect'> => ({
  quote: sumOf(quotedOrders, quoted => quoted.quote),
  toCollect: sumOf(quotedOrders, quoted => quoted.order.due),
});

/** Oldest first, each once. */
export async function loadOrders(scope: StoreScope, ids: string[]): Promise<ShopOrder[]> {
  const orders = await ordersById(scope, ids);
  if (orders.length < new Set(ids).size) throw missing('order');
  return orders;
}

/** The soonest of the orders that wait to go out and are due today or earlier. */
async function dueToGoOut(reader: StoreReader): Promise<{ orders: ShopOrder[]; leftOut: number }> {
  const due = dueIn(awaitingDriver(reader), await dueSpan(reader, await storeToday(reader), reader.now));
  const rows = await due.orderBy('dueKey').limit(LIMITS.runStops).execute();
  return { orders: rows.map(toOrder), leftOut: Math.max(0, (await countOf(due)) - rows.length) };
}

export async function draftRun(reader: StoreReader, orders: ShopOrder[]): Promise<Draft> {
  const store = await loadStore(reader);
  const price = await pricerFor(reader, store, orders);
  const outcomes = await Promise.all(orders.map(order => price(order).catch(error => heldBackBy(order, error))));
  const heldBack = outcomes.filter(outcome => 'code' in outcome);
  const byTime = outcomes.filter(outcome => 'trip' in outcome).sort((a, b) => a.order.dueAt.localeCompare(b.order.dueAt));
  const shop = byTime[0]?.trip.pickup;
  // Every address in a town has the town's centre, so distances between them would mean nothing.
  if (!shop || byTime.some(({ trip }) => trip.pickupApproximate || trip.dropoffApproximate)) {
    return { store, quotedOrders: byTime, orderedBy: 'time', heldBack };
  }
  // A round that can run either way starts towards the first stop given, so that must be the soonest promise.
  const promisedFirst = byTime.toSorted((a, b) => Number(!plannedStop(a).promisedAt) - Number(!plannedStop(b).promisedAt));
  const quotedOrders = inVisitingOrder(shop, promisedFirst, quoted => ({
    ...quoted.trip.dropoff,
    promisedAt: plannedStop(quoted).promisedAt,
  }));
  return { store, quotedOrders, orderedBy: 'distance', heldBack };
}

export async function planRun(reader: StoreReader, orderIds: string[] | undefined): Promise<RunPlan> {
  const { orders, leftOut } = orderIds ? { orders: await loadOrders(reader, orderIds), leftOut: 0 } : await dueToGoOut(reader);
  const { quotedOrders, orderedBy, heldBack } = await draftRun(reader, orders);
  return { stops: quotedOrders.map(plannedStop), orderedBy, ...totalsOf(quotedOrders), heldBack, leftOut };
}
