import { compareOrder, reloadOrder } from './compare';
import { need, Refused, sum, type ModelOrder } from './modelOrder';
import { priceFor, type ModelShop } from './modelShop';
import { DAY, expectLike, type World } from './world';
import { canGoOut, startRun } from './runMoves';

const DELIVERY_STAGES = ['requested', 'assigned', 'picked_up', 'delivered', 'failed', 'cancelled'];

const allowed = (condition: boolean) => need(condition, 'wrong_status');

/** Now and then the phone has not seen the latest version. */
async function act(world: World, order: ModelOrder, action: string, body: object, rule: () => unknown) {
  const isStale = world.dice.chance(0.03);
  const version = isStale ? order.shown.version - 1 : undefined;
  const shown = await world.attempt(order.shop.seller, `/orders/${order.shown.id}/${action}`, { ...body, version }, () => {
    need(order.isSeen, 'not_found');
    need(!isStale, 'order_changed');
    rule();
  });
  if (shown) compareOrder(order, shown);
}

function someUnits({ dice }: World, order: ModelOrder) {
  const picks = Array.from({ length: dice.between(1, 2) }, () => {
    const index = dice.between(0, order.lines.length - 1);
    return { line: order.lines[index], lineId: order.shown.lines[index].id, qty: dice.between(1, 2), restock: dice.chance(0.7) };
  });
  return { picks, lines: picks.map(({ line, ...named }) => named) };
}

/** A product at the customer's price or at one that the seller names, or a free line. */
function someItems({ dice }: World, { shop, cart, lines }: ModelOrder) {
  const added = Array.from({ length: dice.between(1, 2) }, () => {
    const product = dice.chance(0.8) ? dice.recent(shop.products, 6) : undefined;
    const named = !product || dice.chance(0.4) ? dice.pick([0, dice.between(1, 5000), dice.pick(lines).unitPrice]) : undefined;
    return { product, qty: dice.between(1, 3), named, unitPrice: named ?? priceFor(cart.customer, product) };
  });
  const add = added.map(({ product, qty, named }) => ({
    ...(product ? { productId: product.id } : { name: 'Gift wrap' }),
    qty,
    unitPrice: named,
  }));
  return { added, add };
}

const needOnSale = added => need(!added.some(line => line.product?.isDeleted), 'not_found');

/** Often at or just past the most that is allowed. */
const amountUpTo = ({ dice }: World, most: number) =>
  Math.max(1, dice.pick([most, most + 1, dice.between(1, most), dice.between(1, most), 50]));

const STEPS: Record<string, (world: World, order: ModelOrder) => Promise<unknown>> = {
  accept(world, order) {
    const { picks = [], lines = undefined } = world.dice.chance(0.2) ? someUnits(world, order) : {};
    const { added = [], add = undefined } = world.dice.chance(0.15) ? someItems(world, order) : {};
    return act(world, order, 'accept', { remove: lines, add }, () => {
      needOnSale(added);
      order.accept(added, picks);
    });
  },
  edit(world, order) {
    const kind = world.dice.pick(['add', 'remove', 'swap', 'swap']);
    const { picks = [], lines = undefined } = kind === 'add' ? {} : someUnits(world, order);
    const { added = [], add = undefined } = kind === 'remove' ? {} : someItems(world, order);
    return act(world, order, 'edit', { remove: lines, add }, () => {
      needOnSale(added);
      order.edit(added, picks);
    });
  },
  undo: (world, order) => act(world, order, 'undo', {}, () => order.undo()),
  address: (world, order) =>
    act(world, order, 'address', { deliveryAddress: '3 Mill Lane', deliveryLat: 45.5, deliveryLng: -122.7 }, () => {
      allowed(order.isIn('new', 'accepted', 'ready'));
      order.fulfilment = 'delivery';
    }),
  time(world, order) {
    const readyBy = world.clock.now + world.dice.between(1, 2 * DAY);
    return act(world, order, 'time', { readyBy: new Date(readyBy).toISOString() }, () => {
      allowed(order.isIn('new', 'accepted', 'ready'));
      order.readyBy = readyBy;
    });
  },
  reject: (world, order) =>
    act(world, order, 'reject', { reason: 'Sold out' }, () => {
      allowed(order.isIn('new'));
      order.close('rejected');
    }),
  ready: (world, order) => act(world, order, 'ready', {}, () => order.markReady()),
  pickup: (world, order) =>
    act(world, order, 'pickup', {}, () => {
      allowed(order.isIn('new', 'accepted', 'ready') && order.fulfilment === 'delivery');
      order.fulfilment = 'pickup';
    }),
  fulfil(world, order) {
    const collect = world.dice.pick(['cash', 'card', 'transfer', undefined, undefined]);
    return act(world, order, 'fulfil', { collect }, () => {
      allowed(order.isIn('out_for_delivery') || (order.isIn('ready') && (order.fulfilment === 'pickup' || order.isWithBuyer)));
      order.fulfil(collect);
    });
  },
  payment(world, order) {
    const method = world.dice.pick(['cash', 'card', 'transfer']);
    const amount = world.dice.chance(0.6) ? amountUpTo(world, order.due) : undefined;
    return act(world, order, 'payment', { method, amount }, () => {
      allowed(order.due > 0);
      need((amount ?? 0) <= order.due, 'over_payment');
      order.pay(method, amount);
    });
  },
  async correct(world, order) {
    const index = world.dice.between(0, order.payments().length - 1);
    const [payment, method] = [order.payments()[index], world.dice.pick(['cash', 'card', 'transfer', 'none'])];
    if (payment)
      await act(world, order, `payments/${order.shown.payments[index].id}/correct`, { method }, () => order.correct(payment, method));
  },
  cancel(world, order) {
    const restock = world.dice.chance(0.7);
    const keep = world.dice.chance(0.4) ? amountUpTo(world, order.kept()) : undefined;
    return act(world, order, 'cancel', { restock, keep }, () => {
      allowed(order.isOpen());
      order.close('cancelled', order.everything(restock), keep);
    });
  },
  refundSome(world, order) {
    const { picks, lines } = someUnits(world, order);
    return act(world, order, 'refund', { lines }, () => order.refund(picks));
  },
  refundAmount(world, order) {
    const amount = amountUpTo(world, order.value());
    return act(world, order, 'refund', { amount }, () => {
      allowed(!order.isClosed() || order.kept() > 0);
      need(amount <= order.value(), 'over_refund');
      order.refundAmount(amount);
    });
  },
  refundAll(world, order) {
    const restock = world.dice.chance(0.7);
    return act(world, order, 'refund', { restock }, () => order.refund(order.everything(restock)));
  },
  async cancelAsBuyer(world, order) {
    const buyer = world.dice.chance(0.7) && order.buyer ? order.buyer : world.dice.pick(world.buyers);
    const shown = await world.attempt(buyer, `/buyer/orders/${order.shown.id}/cancel`, {}, () => {
      need(buyer === order.buyer, 'not_found');
      allowed(order.isIn('new') && order.payments().every(payment => payment.purse === 'gateway'));
      order.close('cancelled');
    });
    if (shown) compareOrder(order, shown);
  },
  async requestDelivery(world, order) {
    const { seller } = order.shop;
    const orderId = order.shown.id;
    const quote = await world.attempt(seller, '/deliveries', { orderId }, () => {
      need(order.isSeen, 'not_found');
      allowed(canGoOut(order));
    });
    if (!quote) return;
    const delivery = await world.attempt(seller, '/deliveries', { orderId, quoteId: quote.quoteId }, () => {});
    startRun(order.shop, delivery.runId, delivery.driverUrl, [[order, delivery.id]]);
    await reloadOrder(world, order);
  },
  /** From the app, and sometimes about a delivery that ended long ago. */
  async moveDelivery(world, order) {
    const { dice } = world;
    const delivery = (dice.chance(0.3) && order.pastDelivery) || order.delivery;
    if (!delivery) return;
    const status = dice.pick([...DELIVERY_STAGES, 'delivered']);
    const collect = dice.pick(['cash', 'card', undefined]);
    const [from, to] = [DELIVERY_STAGES.indexOf(delivery.status), DELIVERY_STAGES.indexOf(status)];
    await world.attempt(order.shop.seller, `/deliveries/${delivery.id}/status`, { status, collect }, () => {
      allowed(from <= 2 && to > from);
      if (status === 'delivered') return order.fulfil(collect);
      delivery.status = status;
      if (to > 2) order.status = 'ready';
    });
    await reloadOrder(world, order);
  },
};

function usualStep({ status, fulfilment }: ModelOrder) {
  if (status === 'new') return 'accept';
  if (status === 'out_for_delivery') return 'moveDelivery';
  if (fulfilment === 'delivery') return 'requestDelivery';
  return status === 'accepted' ? 'ready' : 'fulfil';
}

export async function advanceOrder(world: World, shop: ModelShop) {
  const waiting = shop.orders.filter(order => order.isSeen && order.isOpen());
  const order = world.dice.recent(waiting, 12);
  if (order) await STEPS[usualStep(order)](world, order);
}

export async function tryAnyStep(world: World, shop: ModelShop) {
  const order = world.dice.recent(shop.orders, 25);
  if (order)
    await STEPS[world.dice.pick([...Object.keys(STEPS), 'refundSome', 'refundSome', 'edit', 'edit', 'undo', 'undo', 'payment'])](
      world,
      order
    );
}

export async function handleFailedRefund(world: World, shop: ModelShop) {
  const order = shop.orders.find(({ refunds }) => refunds.some(refund => refund.status === 'failed'));
  if (!order) return;
  const index = world.dice.between(0, order.refunds.length - 1);
  const action = world.dice.chance(0.7) ? 'retry' : 'settle';
  await act(world, order, `refunds/${order.shown.refunds[index].id}/${action}`, {}, () => {
    allowed(order.refunds[index].status === 'failed');
    if (action === 'retry') order.refunds[index].status = 'pending';
    else order.finishRefund(order.refunds[index]);
  });
}

/** Each order of a batch is taken or held back by itself, in the order in which they reached the seller. */
export async function runBatch(world: World, shop: ModelShop) {
  const { dice } = world;
  const seen = shop.orders.filter(order => order.isSeen).slice(-12);
  const chosen = seen.filter(() => dice.chance(0.4));
  if (chosen.length === 0) return;
  for (const order of chosen) await reloadOrder(world, order);
  chosen.sort((a, b) => a.shown.position - b.shown.position);
  const action = dice.pick(['accept', 'accept', 'ready', 'undo']);
  const step = { accept: order => order.accept([], []), ready: order => order.markReady(), undo: order => order.undo() }[action];
  const heldBack = [];
  const reply = await world.attempt(
    shop.seller,
    `${shop.path}/orders/batch`,
    { action, orders: chosen.map(({ shown }) => ({ id: shown.id })) },
    () => {
      for (const order of chosen) {
        try {
          step(order);
        } catch (error) {
          if (!(error instanceof Refused)) throw error;
          heldBack.push({ order: { id: order.shown.id }, refusal: { code: error.message } });
        }
      }
    }
  );
  expectLike(reply.heldBack, heldBack, 'held back');
  for (const order of chosen) await reloadOrder(world, order);
}

export async function settleDebts(world: World, shop: ModelShop) {
  const { dice } = world;
  const customer = dice.pick(shop.customers.filter(({ id }) => id));
  const debts = shop.orders.filter(order => order.cart.customer === customer && order.isIn('fulfilled') && order.due > 0);
  debts.sort((a, b) => a.placedAt - b.placedAt || a.shown.position - b.shown.position);
  const owes = sum(debts.map(order => order.due));
  const body = { method: dice.pick(['cash', 'card', 'transfer']), amount: amountUpTo(world, owes) };
  await world.attempt(shop.seller, `${shop.path}/customers/${customer.id}/settle`, body, () => {
    need(body.amount <= owes, 'over_payment');
    let left = body.amount;
    for (const order of debts) left -= order.pay(body.method, Math.min(left, order.due))?.amount ?? 0;
  });
  for (const order of debts) await reloadOrder(world, order);
}
