import assert from 'node:assert/strict';
import { problemsIn } from '../server';
import { compareAllOrders, compareShop } from './compare';
import { advanceOrder, handleFailedRefund, runBatch, settleDebts, tryAnyStep } from './orderMoves';
import { driveRun, sendRun } from './runMoves';
import * as selling from './sellingMoves';
import * as keeping from './shopMoves';
import { openWorld, type World } from './world';

const COMPARE_EVERY = 100;

const MOVES = (
  [
    [30, selling.placeOrder],
    [10, selling.finishCheckout],
    [8, selling.sellAtTill],
    [5, selling.syncOfflineSale],
    [4, selling.chargeCardAtTill],
    [3, selling.finishCardSale],
    [55, advanceOrder],
    [70, tryAnyStep],
    [3, handleFailedRefund],
    [3, runBatch],
    [2, settleDebts],
    [5, sendRun],
    [14, driveRun],
    [1, keeping.addProduct],
    [8, keeping.editProduct],
    [2, keeping.addCoupon],
    [5, keeping.issueGiftCard],
    [1, keeping.voidGiftCard],
    [1, keeping.pauseOrResume],
    [2, keeping.bookService],
    [1, keeping.jumpClock],
    [4, keeping.runOutbox],
    [3, keeping.replayOldRequest],
  ] as const
).flatMap(([weight, move]) => Array(weight).fill(move));

/** Two stores and their buyers, with nothing sold yet. */
async function openMarket(seed: string) {
  const world = await openWorld(seed);
  for (const name of ['a', 'b', 'c']) world.buyers.push(await world.signIn(`${name}@example.test`));
  for (const timeZone of ['America/Los_Angeles', 'Asia/Kathmandu']) await keeping.openModelShop(world, timeZone);
  return world;
}

async function play(world: World, actions: number) {
  for (let count = 1; count <= actions;) {
    const move = world.dice.pick(MOVES);
    const before = world.traffic.requests + world.clock.now;
    try {
      await move(world, world.dice.pick(world.shops));
      // A move that found nothing to act on does not count.
      if (world.traffic.requests + world.clock.now === before) continue;
      if (count++ % COMPARE_EVERY === 0) for (const shop of world.shops) await compareShop(world, shop);
    } catch (cause) {
      throw new Error(`At action ${count} (${move.name}): ${cause.message}`, { cause });
    }
  }
}

/** Plays random actions on a new database, and throws where the server and the model part. Returns how often each outcome came. */
export async function simulateRound(seed: string, actions: number) {
  const world = await openMarket(seed);
  try {
    await play(world, actions);
    assert.deepEqual(await problemsIn(world.server.backend.database), []);
    await keeping.runOutbox(world, undefined, 'up');
    for (const shop of world.shops) {
      await compareShop(world, shop);
      await compareAllOrders(world, shop);
    }
    assert.deepEqual(await problemsIn(world.server.backend.database), []);
    return world.outcomes;
  } finally {
    await world.server.stop();
  }
}
