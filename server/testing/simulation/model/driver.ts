import { MINUTE, sum } from './basics';
import type { ModelOrder } from './order';
import { purseOf } from './orderMoney';

export const isLive = ({ status }) => ['requested', 'assigned', 'picked_up'].includes(status);

/** What the driver's page shows of a stop now. One that has ended asks for no money. */
export const lookAt = stop => ({
  due: isLive(stop) ? stop.order.due : 0,
  units: sum(stop.order.lines.map(line => line.units.length)),
  turn: stop.moneyReports,
});

/** Notes that orders went out together. Each stop is its order's delivery. */
export function startRun(shop, id: string, link: string, sent: [order: ModelOrder, deliveryId: string][]) {
  const stops = sent.map(([order, deliveryId]) => {
    order.step('send', { status: 'out_for_delivery', isWithBuyer: false, pastDelivery: order.delivery ?? order.pastDelivery }, undefined);
    order.changed();
    const stop = { id: deliveryId, order, status: 'requested', moneyReports: 0, payments: [], tooMuch: [] };
    return (order.delivery = Object.assign(stop, { page: lookAt(stop) }));
  });
  shop.runs.push({ id, link, stops });
}

function takeMoney(stop, method: string, amount: number) {
  const { order, recordedByShop } = stop;
  const isSameMoney = order.sums.includes(recordedByShop) && recordedByShop.purse === purseOf(method);
  if (isSameMoney) stop.payments.push(recordedByShop);
  const rest = Math.max(0, amount - (isSameMoney ? recordedByShop.amount : 0));
  const paid = Math.min(rest, order.due);
  if (paid > 0) stop.payments.push(order.pay(method, paid));
  if (rest > paid) stop.tooMuch.push({ method, amount: rest - paid });
  order.shop.count(`drivers: ${rest > paid ? 'too much money' : 'money'} at ${isLive(stop) ? 'a live' : 'an ended'} stop`);
  stop.recordedByShop = undefined;
  // The page counts each part of the money as a report.
  stop.moneyReports += [isSameMoney, paid > 0, rest > paid].filter(Boolean).length;
}

/** Each returns how to take back its sale, if it made one. */
const REPORTS = {
  picked_up(stop) {
    if (isLive(stop)) stop.status = 'picked_up';
  },
  delivered(stop, collect: string) {
    const { order, page } = stop;
    const now = lookAt(stop);
    const took = collect === 'none' ? 0 : page.due;
    if (took > 0 && page.turn !== now.turn) return;
    if (took > 0) takeMoney(stop, collect, took);
    if (!isLive(stop)) order.isWithBuyer ||= order.isIn('ready') || (took > 0 && order.isIn('out_for_delivery', 'fulfilled'));
    else if (page.due === now.due && page.units === now.units) return order.fulfil();
  },
  failed(stop) {
    if (isLive(stop)) [stop.status, stop.order.status] = ['failed', 'ready'];
  },
  gave_back(stop) {
    if (stop.tooMuch.length > 0 && stop.page.turn === stop.moneyReports)
      Object.assign(stop, { tooMuch: [], moneyReports: stop.moneyReports + 1 });
  },
};

/** Applies a driver's report. One that changes anything becomes the order's `lastReport`. */
export function report(stop, status: string, collect: string) {
  const { order, moneyReports } = stop;
  const stopBefore = { status: stop.status, payments: [...stop.payments], tooMuch: [...stop.tooMuch], recordedByShop: stop.recordedByShop };
  const orderBefore = { status: order.status, isWithBuyer: order.isWithBuyer, steps: [...order.steps] };
  const sumsBefore = order.sums.length;
  const unsell = REPORTS[status](stop, collect);
  const movedMoney = stop.moneyReports > moneyReports;
  if (!movedMoney && stop.status === stopBefore.status && order.isWithBuyer === orderBefore.isWithBuyer) return;
  function undo() {
    unsell?.();
    for (const taken of order.sums.slice(sumsBefore)) order.forget(taken);
    Object.assign(stop, stopBefore);
    Object.assign(order, orderBefore);
    order.shop.count(`drivers: undo of ${status}${movedMoney ? ', with money' : ''}`);
  }
  order.lastReport = { stop, until: order.shop.clock.now + MINUTE, undo };
}

/** Returns false if there is nothing that the driver may take back. */
export function undoReport(stop) {
  const { order } = stop;
  if (order.lastReport?.stop !== stop || order.shop.clock.now > order.lastReport.until) return false;
  order.lastReport.undo();
  Object.assign(order, { lastReport: undefined, hadReportUndone: true });
  return true;
}
