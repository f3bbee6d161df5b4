import assert from 'node:assert/strict';
import { expectLike } from '../compare/expectLike';
import { reloadOrder } from '../compare/orders';
import { need, sum } from '../model/basics';
import { isLive, lookAt, report, startRun, undoReport } from '../model/driver';
import type { ModelOrder } from '../model/order';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';

const canGoOut = (order: ModelOrder) => order.canGoOut();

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

/** A link may lapse once its last stop has ended. */
async function press(world: World, run, form) {
  const answer = await world.submitForm(run.link, form);
  return answer === 404 && !run.stops.some(isLive) ? undefined : answer;
}

async function pressUndo(world: World, run, stop) {
  const answer = await press(world, run, { status: 'undo', stop: stop.id });
  if (!answer) return;
  // A second tap on Undo does nothing, and need not be refused.
  const expected = undoReport(stop) ? [303] : stop.order.hadReportUndone ? [303, 409] : [409];
  const story = JSON.stringify(stop.order.shown.timeline.slice(-8), null, 1);
  assert.ok(expected.includes(answer), `The driver's page answered ${answer} to an undo at stop ${stop.id}, after ${story}`);
  if (answer === 409) world.count('drivers: undo refused');
}

async function pressReport(world: World, run, stop) {
  const { dice } = world;
  const status = dice.pick(['picked_up', 'failed', 'gave_back', 'delivered', 'delivered', 'delivered']);
  const collect = dice.pick(['cash', 'cash', 'card', 'none']);
  const form = { status, collect, reason: 'Away', ...stop.page, ...(status !== 'picked_up' && { stop: stop.id }) };
  for (let presses = dice.between(1, 2); presses > 0; presses--) {
    const answer = await press(world, run, form);
    if (!answer) return;
    assert.equal(answer, 303, `The driver's page answered ${answer} to ${JSON.stringify(form)}.`);
    for (const reached of status === 'picked_up' ? run.stops : [stop]) report(reached, status, collect);
  }
}

/** A driver presses a button, often on a page that was loaded before the shop changed the order, and sometimes twice. */
export async function driveRun(world: World, shop: ModelShop) {
  const { dice } = world;
  const run = dice.recent(shop.runs, 3);
  if (!run) return;
  const stop = dice.pick(run.stops);
  if (dice.chance(0.3)) stop.page = lookAt(stop);
  const wantsUndo = dice.chance(stop.order.lastReport ? 0.4 : 0.04);
  if (!wantsUndo) await pressReport(world, run, stop);
  if (wantsUndo || (stop.order.lastReport && dice.chance(0.2))) await pressUndo(world, run, stop);
  await compareRun(world, shop, run);
}
