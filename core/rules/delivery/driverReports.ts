import type { DriverReport } from '../../contract/deliveries';
import type { ShopOrder } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import type { Moment } from '../orders/orderChange';
import { remainingQty } from '../orders/orderFacts';
import { joinUnits, type Units } from '../orders/orderItems';
import { canMoveDelivery, isLive, moveDelivery } from './deliverySteps';
import { doorEntries, giveBackOverpayment, takeAtDoor } from './driverMoney';

/** What a stop's forms send back, so that a report is judged by what the driver saw. */
export const shownAtStop = (order: ShopOrder, deliveryId: string): Record<'due' | 'units' | 'turn', number> => ({
  due: order.due,
  units: sumOf(order.lines, remainingQty),
  turn: doorEntries(order, deliveryId).length,
});

/** The units that came off the order after it was sent, and so are still in the parcel. */
export function takenOffOnTheWay({ timeline, refunds, lines }: ShopOrder): Units[] {
  const since = new Set(timeline.slice(timeline.map(entry => entry.type).lastIndexOf('delivery_requested')).map(entry => entry.refundId));
  const removed = new Map<string, number>();
  for (const { lineId, qty } of refunds.flatMap(refund => (since.has(refund.id) ? refund.lines : []))) {
    removed.set(lineId, (removed.get(lineId) ?? 0) + qty);
  }
  return joinUnits(lines.map(line => ({ ...line, qty: removed.get(line.id) ?? 0 })));
}

/**
 * The order after a driver's report, or the same object if the report changes nothing, as when it comes twice.
 * A stop is delivered only as the driver saw it. Otherwise it stays as it is, and only the money that they took is recorded.
 */
export function applyReport(order: ShopOrder, deliveryId: string, report: DriverReport, moment: Moment): ShopOrder {
  const { status, reason, due = 0, turn = 0 } = report;
  const now = shownAtStop(order, deliveryId);
  if (status === 'gave_back') return turn === now.turn ? giveBackOverpayment(order, deliveryId, moment) : order;

  const stage = order.delivery?.id === deliveryId ? order.delivery.status : 'cancelled';
  if (status !== 'delivered') return canMoveDelivery(stage, status) ? moveDelivery(order, deliveryId, { status, reason }, moment) : order;

  const collect = report.collect === 'none' || due === 0 ? undefined : report.collect;
  if (collect && turn !== now.turn) return order;
  const isAsShown = report.due === now.due && (report.units ?? now.units) === now.units && (due === 0 || report.collect !== undefined);
  if (isLive(stage) && isAsShown) return moveDelivery(order, deliveryId, { status, collect }, moment);
  return collect ? takeAtDoor(order, deliveryId, collect, due, moment) : order;
}
