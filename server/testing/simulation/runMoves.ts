import assert from 'node:assert/strict';
import { reloadOrder } from './compare';
import { need, sum, type ModelOrder } from './modelOrder';
import type { ModelShop } from './modelShop';
import { expectLike, type World } from './world';

const isLive = ({ status }) => ['requested', 'assigned', 'picked_up'].includes(status);
export const canGoOut = (order: ModelOrder) => order.isIn('accepted', 'ready') && order.fulfilment === 'delivery';

/** What the driver's page shows of a stop now. One that has ended asks for no money. */
const lookAt = stop => ({
  due: isLive(stop) ? stop.order.due : 0,
  units: sum(stop.order.lines.map(line => line.units.length)),
  moneyReports: stop.moneyReports,
});

/** Notes that orders went out together. Each stop is its order's delivery. */
export function startRun(shop: ModelShop, id: string, link: string, sent: [order: ModelOrder, deliveryId: string][]) {
  const stops = sent.map(([order, deliveryId]) => {
    order.moveTo('out_for_delivery');
    order.isWithBuyer = false;
    order.pastDelivery = order.delivery ?? order.pastDelivery;
    const stop = { id: deliveryId, order, status: 'requested', moneyReports: 0, payments: [], tooMuch: [] };
    return (order.delivery = Object.assign(stop, { page: lookAt(stop) }));
  });
  shop.runs.push({ id, link, stops });
}

async function compareRun(world: World, shop: ModelShop, run) {
  const cashOf = (sums, kind: string) => sum(sums.map(taken => (taken[kind] === 'cash' ? taken.amount : 0)));
  const stops = run.stops.map(stop => {
    const standing = [...stop.payments, stop.recordedByShop].filter(taken => stop.order.sums.includes(taken));
    return {
      deliveryId: stop.id,
      status: stop.status,
      due: isLive(stop) ? stop.order.due : 0,
      cash: cashOf(standing, 'purse') + cashOf(stop.tooMuch, 'method'),
      overpaid: sum(stop.tooMuch.map(taken => taken.amount)),
    };
  });
  const expected = { stops, toCollect: sum(stops.map(stop => stop.due)), cashToHandIn: sum(stops.map(stop => stop.cash)) };
  expectLike(await world.must(shop.seller, 'GET', `${shop.path}/runs/${run.id}`), expected, 'run');
  for (const { order } of run.stops) await reloadOrder(world, order);
}

/** The orders that wait, and now and then one that may not be able to go. */
export async function sendRun(world: World, shop: ModelShop) {
  const seen = shop.orders.filter(order => order.isSeen);
  const chosen = new Set([...seen.filter(canGoOut).slice(-5), ...(world.dice.chance(0.3) ? seen.slice(-2) : [])]);
  if (chosen.size === 0) return;
  const byId = new Map([...chosen].map(order => [order.shown.id, order]));
  const run = await world.attempt(shop.seller, `${shop.path}/runs`, { orderIds: [...byId.keys()] }, () =>
    need([...chosen].some(canGoOut), 'not_deliverable')
  );
  if (!run) return;
  const heldBack = [...byId.keys()].filter(id => !canGoOut(byId.get(id)));
  expectLike(run.heldBack.map(held => held.orderId).sort(), heldBack.sort(), 'held back');
  expectLike(run.stops.length, chosen.size - heldBack.length, 'stops');
  startRun(
    shop,
    run.id,
    run.driverUrl,
    run.stops.map(stop => [byId.get(stop.orderId), stop.deliveryId])
  );
  await compareRun(world, shop, shop.runs.at(-1));
}

function takeMoney(stop, method: string, amount: number) {
  const { order, recordedByShop } = stop;
  const isSameMoney = order.sums.includes(recordedByShop) && recordedByShop.purse === (method === 'card' ? 'terminal' : method);
  if (isSameMoney) stop.payments.push(recordedByShop);
  const rest = Math.max(0, amount - (isSameMoney ? recordedByShop.amount : 0));
  const paid = Math.min(rest, order.due);
  if (paid > 0) stop.payments.push(order.pay(method, paid));
  if (rest > paid) stop.tooMuch.push({ method, amount: rest - paid });
  Object.assign(stop, { recordedByShop: undefined, moneyReports: stop.moneyReports + 1 });
}

function deliver(stop, collect: string) {
  const { order, page } = stop;
  const now = lookAt(stop);
  const took = collect === 'none' ? 0 : page.due;
  if (took > 0 && page.moneyReports !== now.moneyReports) return;
  if (took > 0) takeMoney(stop, collect, took);
  if (!isLive(stop)) order.isWithBuyer ||= canGoOut(order) || (took > 0 && order.isIn('out_for_delivery'));
  else if (page.due === now.due && page.units === now.units) order.fulfil();
}

const REPORTS = {
  picked_up(_stop, _collect, run) {
    for (const stop of run.stops.filter(isLive)) stop.status = 'picked_up';
  },
  delivered: deliver,
  failed(stop) {
    if (isLive(stop)) [stop.status, stop.order.status] = ['failed', 'ready'];
  },
  gave_back(stop) {
    if (stop.tooMuch.length > 0 && stop.page.moneyReports === stop.moneyReports)
      Object.assign(stop, { tooMuch: [], moneyReports: stop.moneyReports + 1 });
  },
};

/** A driver presses a button, often on a page that was loaded before the shop changed the order, and sometimes twice. */
export async function driveRun(world: World, shop: ModelShop) {
  const { dice } = world;
  const run = dice.recent(shop.runs, 4);
  if (!run) return;
  const stop = dice.pick(run.stops);
  if (dice.chance(0.3)) stop.page = lookAt(stop);
  const status = dice.pick([...Object.keys(REPORTS), 'delivered', 'delivered']);
  const collect = dice.pick(['cash', 'cash', 'card', 'none']);
  const form = { status, collect, reason: 'Away', ...stop.page, ...(status !== 'picked_up' && { stop: stop.id }) };
  for (let presses = dice.between(1, 2); presses > 0; presses--) {
    const answer = await world.submitForm(run.link, form);
    assert.ok(answer === 303 || (answer === 404 && !run.stops.some(isLive)), `The driver's page answered ${answer} to ${status}.`);
    if (answer === 303) REPORTS[status](stop, collect, run);
  }
  if (stop.tooMuch.length > 0) world.outcomes.set('driver_overpaid', (world.outcomes.get('driver_overpaid') ?? 0) + 1);
  await compareRun(world, shop, run);
}
