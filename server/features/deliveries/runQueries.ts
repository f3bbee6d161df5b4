import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { ShopDelivery } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { PlannedStop, RunStop, ShopRun } from '@storefront/core/contract/runs';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { cashHeldFrom, overpaidAt } from '@storefront/core/rules/delivery/driverMoney';
import { undoableReport } from '@storefront/core/rules/delivery/driverReports';
import { goodsToReturn, notCollectedAt } from '@storefront/core/rules/delivery/stopOutcome';
import { groupBy } from '@storefront/core/rules/groupBy';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { found } from '@storefront/core/rules/refusal';
import { HOUR, later } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import { pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import { rowsOf } from '../../store/records';
import { readerOf, type StoreReader } from '../../store/storeWriter';
import { ordersById } from '../orders/queries';
import { driverUrlOf, toDelivery, withDriverKeys, type DeliveryRow } from './queries';
import type { QuotedOrder } from './quotes';

const LINK_OUTLIVES_RUN = 24 * HOUR;

export interface Stop {
  delivery: ShopDelivery;
  order: ShopOrder;
}

export const canUndoPickup = ({ delivery, order }: Stop, now: string): boolean =>
  undoableReport(order, delivery.id, now)[0]?.type === 'delivery_picked_up';

/** A run with each of its orders as it stands. */
export interface RunInFull extends Pick<ShopRun, 'id' | 'driverUrl' | 'createdAt' | 'endedAt'> {
  storeId: string;
  stops: Stop[];
}

async function inFull(reader: StoreReader, rows: Tables['runs'][]): Promise<RunInFull[]> {
  if (rows.length === 0) return [];
  const { publicUrl } = reader.backend;
  const ids = rows.map(row => row.id);
  const deliveries = await withDriverKeys(reader.db.selectFrom('deliveries')).where('runId', 'in', ids).orderBy('place').execute();
  const orders = new Map((await ordersById(reader, [...new Set(deliveries.map(row => row.orderId))])).map(order => [order.id, order]));
  const stopOf = (row: DeliveryRow): Stop => ({ delivery: toDelivery(row, publicUrl), order: found(orders.get(row.orderId), 'order') });
  const byRun = groupBy(deliveries, row => row.runId);
  return rows.map(({ id, storeId, driverKey, createdAt }) => {
    const stops = byRun.get(id)?.map(stopOf) ?? [];
    const changes = stops.map(stop => stop.delivery.updatedAt).sort();
    const endedAt = stops.some(stop => isLive(stop.delivery.status)) ? null : (changes.at(-1) ?? createdAt);
    const hasLapsed = endedAt !== null && later(endedAt, LINK_OUTLIVES_RUN) <= reader.now;
    return { id, storeId, createdAt, endedAt, stops, driverUrl: hasLapsed ? null : driverUrlOf(driverKey, publicUrl) };
  });
}

export async function loadRun(reader: StoreReader, id: string): Promise<RunInFull> {
  const rows = await rowsOf(reader, 'runs', { id }).selectAll().execute();
  return found((await inFull(reader, rows))[0], 'run');
}

/** The run that a driver's link opens, while the link works. */
export async function findByDriverKey(backend: Backend, key: string): Promise<RunInFull | undefined> {
  const { db } = backend.database;
  const row = /^[\w-]+$/.test(key) && (await db.selectFrom('runs').selectAll().where('driverKey', '=', key).executeTakeFirst());
  return row ? (await inFull(readerOf(backend, row.storeId), [row])).find(run => run.driverUrl) : undefined;
}

export const orderNamed = ({ id, number, customer }: ShopOrder): Pick<PlannedStop, 'orderId' | 'number' | 'customerName'> => ({
  orderId: id,
  number,
  customerName: customer?.name ?? '',
});

export const plannedStop = ({ order, trip, quote }: QuotedOrder): PlannedStop => ({
  ...orderNamed(order),
  address: trip.dropoffAddress,
  match: trip.dropoffMatch,
  distanceMeters: trip.distanceMeters,
  promisedAt: order.readyBy ?? order.wantedAt,
  quote,
  due: order.due,
});

const toStop = ({ delivery, order }: Stop): RunStop => ({
  ...plannedStop({ order, trip: delivery, quote: delivery.quote }),
  due: isLive(delivery.status) ? order.due : 0,
  deliveryId: delivery.id,
  status: delivery.status,
  reason: delivery.reason,
  cash: cashHeldFrom(order, delivery.id),
  overpaid: overpaidAt(order, delivery.id),
  notCollected: notCollectedAt(order, delivery),
  toReturn: goodsToReturn(order, delivery),
});

export function toRun({ storeId, ...run }: RunInFull): ShopRun {
  const stops = run.stops.map(toStop);
  const all = (field: 'quote' | 'due' | 'cash' | 'notCollected'): number => sumOf(stops, stop => stop[field]);
  return { ...run, stops, quote: all('quote'), toCollect: all('due'), cashToHandIn: all('cash'), notCollected: all('notCollected') };
}

export async function listRuns(reader: StoreReader, query: ListQuery): Promise<Page<ShopRun>> {
  const { items, nextCursor } = await pageThrough(rowsOf(reader, 'runs').selectAll(), ['sortKey', 'desc'], query, row => row);
  return { items: (await inFull(reader, items)).map(toRun), nextCursor };
}
