import assert from 'node:assert/strict';
import { problemsIn } from '../server';
import { compareAllBooks, compareInvoices, expectLedgerOnlyGrew } from './compare/books';
import { compareAllOrders } from './compare/orders';
import { compareShop } from './compare/shop';
import { ModelShop } from './model/shop';
import { addCoupon, addProduct, addService, bookService, editProduct, editService } from './moves/catalog';
import { addCustomer, editCustomer, mergeCustomers, settleDebts } from './moves/customers';
import { correctGiftCard, issueGiftCard, voidGiftCard } from './moves/giftCards';
import { advanceOrder, changeOrder, handleFailedRefund, runBatch, tryAnyStep } from './moves/orders';
import { finishCheckout, placeOrder } from './moves/placing';
import { driveRun, sendRun } from './moves/runs';
import { changeTaxMode, changeTaxRates, changeTerms, changeTimeZone, pauseOrResume } from './moves/settings';
import { chargeCardAtTill, finishCardSale, sellAtTill, syncOfflineSale } from './moves/till';
import { jumpClock, replayOldRequest, runOutbox } from './moves/time';
import { openWorld, type World } from './world';

const COMPARE_EVERY = 100;

const MOVES = (
  [
    [34, placeOrder],
    [10, finishCheckout],
    [6, sellAtTill],
    [5, syncOfflineSale],
    [3, chargeCardAtTill],
    [3, finishCardSale],
    [50, advanceOrder],
    [65, changeOrder],
    [40, tryAnyStep],
    [3, handleFailedRefund],
    [3, runBatch],
    [5, sendRun],
    [18, driveRun],
    [1, addCustomer],
    [2, editCustomer],
    [1, mergeCustomers],
    [2, settleDebts],
    [1, addProduct],
    [10, editProduct],
    [1, editService],
    [2, bookService],
    [3, addCoupon],
    [5, issueGiftCard],
    [1, correctGiftCard],
    [1, voidGiftCard],
    [2, changeTaxMode],
    [3, changeTaxRates],
    [3, changeTerms],
    [1, changeTimeZone],
    [1, pauseOrResume],
    [2, jumpClock],
    [4, runOutbox],
    [3, replayOldRequest],
  ] as const
).flatMap(([weight, move]) => Array(weight).fill(move));

async function openShop(world: World, timeZone: string) {
  const shop = new ModelShop(await world.signIn(`seller${world.shops.length}@example.test`), world.clock, world.count);
  shop.moveTo(timeZone);
  const profile = { name: 'Pantry', category: 'Grocery', currency: 'USD', audience: 'both', pickupAddress: '1 Market Street', timeZone };
  shop.id = (await world.must(shop.seller, 'POST', '/stores', { ...profile, lat: 45.5, lng: -122.6, published: true })).id;
  shop.path = `/stores/${shop.id}`;
  shop.customers = world.buyers.map(buyer => ({ buyer }));
  for (const add of [addService, addCustomer, addProduct, addProduct, addProduct, addProduct, addCoupon, issueGiftCard])
    await add(world, shop);
  world.shops.push(shop);
  return shop;
}

/** Two stores and their buyers, with nothing sold yet. Only one starts with tax rates and terms. */
async function openMarket(world: World) {
  for (const name of ['a', 'b', 'c']) world.buyers.push(await world.signIn(`${name}@example.test`));
  const shop = await openShop(world, 'America/Los_Angeles');
  for (const change of [changeTaxRates, changeTaxRates, changeTaxMode, changeTerms]) await change(world, shop);
  await openShop(world, 'Asia/Kathmandu');
}

async function compareShops(world: World) {
  await expectLedgerOnlyGrew(world);
  for (const shop of world.shops) await compareShop(world, shop);
}

async function play(world: World, actions: number) {
  for (let count = 1; count <= actions;) {
    const move = world.dice.pick(MOVES);
    world.clock.now += world.dice.between(1, 500);
    const before = world.traffic.requests + world.clock.now;
    try {
      await move(world, world.dice.pick(world.shops));
      // A move that found nothing to act on does not count.
      if (world.traffic.requests + world.clock.now === before) continue;
      if (count % COMPARE_EVERY === 0) await compareShops(world);
      count++;
    } catch (cause) {
      throw new Error(`At action ${count} (${move.name})`, { cause });
    }
  }
}

/** Plays random actions on a new database, and throws where the server and the model part. Returns how often each outcome came. */
export async function simulateRound(seed: string, actions: number) {
  const world = await openWorld(seed);
  try {
    await openMarket(world);
    await play(world, actions);
    assert.deepEqual(await problemsIn(world.server.backend.database), []);
    await runOutbox(world, undefined, 'up');
    await compareShops(world);
    for (const shop of world.shops) for (const compare of [compareAllOrders, compareAllBooks, compareInvoices]) await compare(world, shop);
    assert.deepEqual(await problemsIn(world.server.backend.database), []);
    return world.outcomes;
  } finally {
    await world.server.stop();
  }
}
