import type { DeliveryUpdate, DriverReport, ShopDelivery } from '@storefront/core/contract/deliveries';
import type { BodyOf, ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopRun } from '@storefront/core/contract/runs';
import type { ShopStore } from '@storefront/core/contract/stores';
import { requireShippable } from '@storefront/core/rules/delivery/deliveryQuote';
import { moveDelivery, startDelivery } from '@storefront/core/rules/delivery/deliverySteps';
import { applyReport } from '@storefront/core/rules/delivery/driverReports';
import { statusAfter } from '@storefront/core/rules/orders/transitions';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { listedAs } from '../../db/lists';
import type { StoreTx } from '../../store/storeWriter';
import { changeOrder, requireVersion } from '../orders/changeOrder';
import { loadOrder } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';
import { changeStore, loadStore } from '../stores/queries';
import { loadDelivery } from './queries';
import { loadValidQuote, productsOn, quoteExpired, type QuotedOrder } from './quotes';
import { heldBackBy, loadOrders, totalsOf, type Draft } from './runPlans';
import { canUndoPickup, loadRun, toRun, type Stop } from './runQueries';

/** Every phone of the shop then offers the same way and carrier first. */
export async function rememberSending(tx: StoreTx, lastSentBy: ShopStore['lastSentBy'], carrier?: string): Promise<void> {
  const store = await loadStore(tx);
  const lastCarrier = carrier ?? store.lastCarrier;
  if (store.lastSentBy === lastSentBy && store.lastCarrier === lastCarrier) return;
  await changeStore(tx, { lastSentBy, lastCarrier });
  tx.emit({ type: 'store.changed' });
}

/** Makes a run of these stops, in this order. */
async function dispatch(tx: StoreTx, quotedOrders: QuotedOrder[]): Promise<{ runId: string; deliveryIds: string[] }> {
  const { db, storeId, now } = tx;
  const runId = tx.newId();
  const { courierRef, driverKey } = tx.backend.courier.dispatch(quotedOrders.map(quoted => quoted.trip));
  const { sortKey } = listedAs(runId, now, []);
  await db.insertInto('runs').values({ id: runId, storeId, driverKey, createdAt: now, sortKey }).execute();

  const shared = { storeId, runId, courierRef, status: 'requested', reason: null, createdAt: now, updatedAt: now } as const;
  const stops = quotedOrders.map(quoted => ({ ...quoted, id: tx.newId() }));
  const rows = stops.map(({ id, order, trip, quote }, place) => {
    const listed = listedAs(id, now, [String(order.number), order.customer?.name ?? null, trip.dropoffAddress]);
    return { ...shared, ...listed, id, orderId: order.id, place, quote, trip: JSON.stringify(trip) };
  });
  await db.insertInto('deliveries').values(rows).execute();
  for (const { id, order } of stops) await saveOrder(tx, order, startDelivery(order, id, tx));
  await rememberSending(tx, 'driver');
  return { runId, deliveryIds: stops.map(stop => stop.id) };
}

export async function confirmDelivery(tx: StoreTx, orderId: string, quoteId: string, version?: number): Promise<ShopDelivery> {
  const order = await loadOrder(tx, orderId);
  requireVersion(order, version);
  const { deliveryIds } = await dispatch(tx, [await loadValidQuote(tx, order, quoteId)]);
  return loadDelivery(tx, deliveryIds[0] ?? '');
}

/** The draft was made outside the transaction, so each of its orders is checked again. */
export async function startRun(
  tx: StoreTx,
  draft: Draft,
  { orderIds, keepOrder, expected }: BodyOf<'POST /stores/:id/runs'>
): Promise<ReplyOf<'POST /stores/:id/runs'>> {
  if ((await loadStore(tx)).pickupAddress !== draft.store.pickupAddress) throw quoteExpired();
  const orders = new Map((await loadOrders(tx, orderIds)).map(order => [order.id, order]));
  const catalog = await productsOn(tx, [...orders.values()]);
  const heldBack = [...draft.heldBack];
  const going = draft.quotedOrders.filter(({ order: drafted }) => {
    const order = orders.get(drafted.id) ?? drafted;
    try {
      statusAfter(order, 'requestDelivery');
      requireVersion(order, drafted.version);
      requireShippable(order, catalog, draft.store.deliveryRates);
      return true;
    } catch (error) {
      heldBack.push(heldBackBy(order, error));
      return false;
    }
  });

  const { quote, toCollect } = totalsOf(going);
  if (expected && (heldBack.length > 0 || expected.quote !== quote || expected.toCollect !== toCollect)) throw quoteExpired();
  if (going.length === 0) {
    const message = heldBack.map(held => `Order #${held.number}: ${held.message}`).join(' ');
    throw conflict('not_deliverable', message, { blockers: heldBack.flatMap(held => held.blockers ?? []) });
  }
  if (keepOrder) going.sort((a, b) => orderIds.indexOf(a.order.id) - orderIds.indexOf(b.order.id));
  return { ...toRun(await loadRun(tx, (await dispatch(tx, going)).runId)), heldBack };
}

export async function reorderRun(tx: StoreTx, runId: string, orderIds: string[]): Promise<ShopRun> {
  const { stops } = await loadRun(tx, runId);
  if (orderIds.length !== stops.length || stops.some(({ order }) => !orderIds.includes(order.id))) {
    throw invalidField('orderIds', 'Name each stop of the run once.');
  }
  for (const [was, { delivery, order }] of stops.entries()) {
    const place = orderIds.indexOf(order.id);
    if (place !== was) await tx.db.updateTable('deliveries').set({ place }).where('id', '=', delivery.id).execute();
  }
  tx.emit({ type: 'run.changed', recordId: runId });
  return toRun(await loadRun(tx, runId));
}

export async function updateDelivery(tx: StoreTx, id: string, update: DeliveryUpdate, version?: number): Promise<ShopDelivery> {
  const { orderId } = await loadDelivery(tx, id);
  await changeOrder(tx, orderId, version, order => moveDelivery(order, id, update, tx));
  return loadDelivery(tx, id);
}

/** Applies a report to the stop that it names. Picked up, and the undoing of it, name none and are for the whole run. */
export async function reportOnRun(tx: StoreTx, runId: string, report: DriverReport): Promise<ShopRun> {
  const { stops } = await loadRun(tx, runId);
  const isMeant = (stop: Stop): boolean =>
    report.stop ? report.stop === stop.delivery.id : report.status !== 'undo' || canUndoPickup(stop, tx.now);
  for (const { delivery, order } of stops.filter(isMeant)) {
    const next = applyReport(order, delivery.id, report, tx);
    if (next !== order) await saveOrder(tx, order, next);
  }
  return toRun(await loadRun(tx, runId));
}
