import type { DriverReport } from '../../contract/deliveries';
import type { ShopOrder, TimelineEntry } from '../../contract/orderRecord';
import { sumOf } from '../money/amounts';
import { changed, withoutFlag, type Moment } from '../orders/orderChange';
import { remainingQty, standingEntries, wasDeliveredAnyway } from '../orders/orderFacts';
import { paymentFields } from '../orders/paymentSteps';
import { conflict, invalid } from '../refusal';
import { canMoveDelivery, isLive, LIVE_STATUSES, moveDelivery } from './deliverySteps';
import { countMoneyReports, giveBackOverpayment, takeAtDoor, wasAskedFor, withOverpaymentFlagged } from './driverMoney';

const TIME_TO_UNDO_MS = 60_000;

/** What a stop's forms send back, so that a report is judged by what the driver saw. */
export const shownAtStop = (order: ShopOrder, deliveryId: string): Record<'due' | 'units' | 'turn', number> => ({
  due: order.due,
  units: sumOf(order.lines, remainingQty),
  turn: countMoneyReports(order, deliveryId),
});

/** The entries of the driver's last report at a stop, while it can be undone. Any other change of the order gives it a new version. */
export const undoableReport = ({ timeline, version }: ShopOrder, deliveryId: string, now: string): TimelineEntry[] =>
  timeline.filter(
    entry => entry.reportVersion === version && entry.deliveryId === deliveryId && Date.parse(now) - Date.parse(entry.at) <= TIME_TO_UNDO_MS
  );

function undoReport(order: ShopOrder, id: string, moment: Moment): ShopOrder {
  const entries = undoableReport(order, id, moment.now);
  const last = entries.at(-1);
  if (!last && order.timeline.at(-1)?.type === 'driver_undone') return order;
  if (!last) throw conflict('wrong_status', 'That can no longer be undone here. Tell the shop what happened.');

  const paid = entries.find(({ type }) => type === 'paid');
  const payments = order.payments.filter(payment => payment.id !== paid?.paymentId);
  const earlier = standingEntries(order).filter(entry => entry !== last);
  const status = earlier.flatMap(({ type }) => LIVE_STATUSES.filter(live => type === `delivery_${live}`)).at(-1) ?? 'requested';
  const reopened = { status: 'out_for_delivery', fulfilledAt: null, delivery: { id, status } } as const;
  const movedDelivery = last.type === 'fulfilled' || last.type.startsWith('delivery_');
  return changed(
    movedDelivery ? withoutFlag(order, 'delivery_failed') : order,
    { ...paymentFields(order, payments), ...(movedDelivery && reopened) },
    { type: 'driver_undone', deliveryId: id, reportVersion: last.reportVersion, amount: paid?.amount, method: paid?.method },
    moment
  );
}

function afterReport(order: ShopOrder, deliveryId: string, report: DriverReport, moment: Moment): ShopOrder {
  const { status, reason, due = 0, turn = 0 } = report;
  const shown = shownAtStop(order, deliveryId);
  const isRepeat = turn !== shown.turn;
  const present = order.delivery?.id === deliveryId ? order.delivery.status : 'cancelled';
  if (status === 'gave_back') return isRepeat ? order : giveBackOverpayment(order, deliveryId, moment);
  if (status === 'picked_up' || status === 'failed') {
    return canMoveDelivery(present, status) ? moveDelivery(order, deliveryId, { status, reason }, moment) : order;
  }

  const method = report.collect === 'none' || due === 0 ? undefined : report.collect;
  if (method && isRepeat) return order;
  if (method && !wasAskedFor(order, deliveryId, due))
    throw invalid('invalid', 'That amount was never due here. Check the stop and try again.');
  const settled = method ? takeAtDoor(order, deliveryId, method, due, moment) : order;
  if (isLive(present)) {
    const isAsShown = report.due === shown.due && (report.units ?? shown.units) === shown.units && (due === 0 || !!report.collect);
    return isAsShown ? moveDelivery(settled, deliveryId, { status: 'delivered' }, moment) : settled;
  }
  // The shop must hear of it, or it would send the goods a second time.
  const isNews = order.status === 'ready' || (method && (order.status === 'out_for_delivery' || order.status === 'fulfilled'));
  return isNews && !wasDeliveredAnyway(order) ? changed(settled, {}, { type: 'driver_delivered' }, moment) : settled;
}

/**
 * The order after a driver's report, or the same object if the report changes nothing, as when it comes twice.
 * A stop is delivered only as the driver saw it. Otherwise it stays as it is, and the money that they took is still recorded.
 */
export function applyReport(order: ShopOrder, deliveryId: string, report: DriverReport, moment: Moment): ShopOrder {
  if (report.status === 'undo') return withOverpaymentFlagged(order, undoReport(order, deliveryId, moment), deliveryId);
  const next = afterReport(order, deliveryId, report, moment);
  if (next === order) return order;
  const added = next.timeline.slice(order.timeline.length).map(entry => ({ ...entry, deliveryId, reportVersion: order.version + 1 }));
  return withOverpaymentFlagged(order, { ...next, timeline: [...order.timeline, ...added] }, deliveryId);
}
