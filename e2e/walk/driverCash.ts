// What is in each driver's pocket, kept from what they tapped, and held against the runs. It imports none of the product's rules.
import assert from 'node:assert/strict';
import { money, sum } from './facts';
import type { Truth } from './world';

/** The money from one stop. */
export interface Pocket {
  cash: number;
  /** The part of the cash that the shop had already recorded, when it marked the order fulfilled. */
  known: number;
  /** What the buyer must have back, by how it was paid. */
  tooMuch: { cash: number; card: number };
}

export interface Driver {
  runId: string;
  url: string;
  /** The page as it was last loaded. It does not update by itself. */
  page: string;
  /** By the id of the stop's delivery. */
  pockets: Map<string, Pocket>;
  /** The last report that changed each stop: the pocket before it, the order's version after it, and its time. */
  reports: Map<string, { pocket: Pocket; version: number; at: number }>;
}

export const pocketAt = (driver: Driver, stop: string) => driver.pockets.get(stop) ?? { cash: 0, known: 0, tooMuch: { cash: 0, card: 0 } };

/** What the shop said was collected at this stop, by marking the order fulfilled, and has not taken back. */
function recordedByShop(order, stop: string, method: string) {
  const ids = order.timeline.flatMap(entry => (entry.type === 'fulfilled' && entry.deliveryId === stop ? entry.paymentId : []));
  return sum(order.payments.map(payment => (ids.includes(payment.id) && payment.method === method ? payment.amount : 0)));
}

/** Money at the door is what the shop already recorded, then pays what is due, and the rest is too much. */
export function afterCollecting(pocket: Pocket, order, stop: string, method: string, amount: number) {
  const known = Math.min(amount, recordedByShop(order, stop, method));
  const paid = Math.min(amount - known, order.due);
  const tooMuch = { ...pocket.tooMuch, [method]: pocket.tooMuch[method] + amount - known - paid };
  const cash = method === 'cash' && { cash: pocket.cash + amount, known: pocket.known + known };
  return { pocket: { ...pocket, ...cash, tooMuch }, due: order.due - paid };
}

/** Throws unless each run counts the cash that its driver holds, and each order is flagged with what its buyer must have back. */
export function checkDriversCash(drivers: Driver[], { runs, orders }: Truth) {
  const toGiveBack = new Map<string, number>();
  for (const driver of drivers) {
    const run = runs.find(({ id }) => id === driver.runId);
    assert.equal(run.cashToHandIn, sum(run.stops.map(stop => stop.cash)), 'A run’s cash is not that of its stops.');
    for (const { deliveryId, orderId, cash: counted } of run.stops) {
      const order = orders.find(({ id }) => id === orderId);
      const { cash, known, tooMuch } = pocketAt(driver, deliveryId);
      toGiveBack.set(orderId, (toGiveBack.get(orderId) ?? 0) + tooMuch.cash + tooMuch.card);
      // A seller who corrects a payment overrules the driver, and one who collects on fulfilling speaks for them.
      const corrected = sum(order.timeline.map(entry => (entry.type === 'payment_corrected' ? entry.amount : 0)));
      const unreported = Math.max(0, recordedByShop(order, deliveryId, 'cash') - known);
      const isRight = counted >= cash - corrected && counted <= cash + unreported + corrected;
      assert.ok(isRight, `The driver holds ${money(cash)} from #${order.number}, and the run counts ${money(counted)}.`);
    }
  }
  for (const { id, number, attention } of orders) {
    const [flagged, right] = [attention.find(({ code }) => code === 'driver_overpaid')?.amount ?? 0, toGiveBack.get(id) ?? 0];
    assert.equal(flagged, right, `A driver took ${money(right)} too much for #${number}, and it is flagged with ${money(flagged)}.`);
  }
}
