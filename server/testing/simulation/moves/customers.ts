import { expectLike } from '../compare/expectLike';
import { reloadOrder } from '../compare/orders';
import { need, needAll, sum } from '../model/basics';
import { recordOf, type ModelShop } from '../model/shop';
import type { World } from '../world';
import { amountUpTo, METHODS, someCustomer } from './choices';

const someFlags = ({ dice }: World) => ({ isBusiness: dice.chance(0.3), taxExempt: dice.chance(0.25) });

export async function addCustomer(world: World, shop: ModelShop) {
  const flags = someFlags(world);
  const { id } = await world.attempt(shop.seller, `${shop.path}/customers`, { name: `Sample Café ${shop.customers.length}`, ...flags });
  shop.customers.push({ id, ...flags });
}

export function editCustomer(world: World, shop: ModelShop) {
  const [named, flags] = [someCustomer(world, shop), someFlags(world)];
  return world.patch(shop.seller, `${shop.path}/customers/${named.id}`, flags, () => Object.assign(recordOf(named), flags));
}

export async function mergeCustomers(world: World, shop: ModelShop) {
  const named = [someCustomer(world, shop), someCustomer(world, shop)];
  const [kept, gone] = named.map(recordOf);
  await world.attempt(shop.seller, `${shop.path}/customers/${named[0].id}/merge`, { customerId: named[1].id }, () => {
    need(named[0] !== named[1], 'invalid');
    if (kept === gone) return;
    need(!kept.buyer || !gone.buyer, 'two_accounts');
    for (const field of ['buyer', 'isBusiness', 'taxExempt']) kept[field] ||= gone[field];
    gone.mergedInto = kept;
    // A buyer's e-mail address also reaches the orders that the kept record had.
    for (const order of shop.orders.filter(({ customer }) => customer === gone || (customer === kept && gone.buyer))) {
      order.customer = kept;
      order.changed();
    }
  });
}

export async function settleDebts(world: World, shop: ModelShop) {
  const { dice } = world;
  const named = someCustomer(world, shop);
  const customer = recordOf(named);
  const debts = shop.orders.filter(order => order.customer === customer && order.isIn('fulfilled') && order.due > 0);
  debts.sort((a, b) => a.placedAt - b.placedAt || a.shown.position - b.shown.position);
  const owes = sum(debts.map(order => order.due));
  const body = { method: dice.pick(METHODS), amount: amountUpTo(world, owes), expectedOwes: dice.pick([undefined, owes, owes, owes + 1]) };
  const shown = await world.attempt(shop.seller, `${shop.path}/customers/${named.id}/settle`, body, () => {
    needAll(
      () => need((body.expectedOwes ?? owes) === owes, 'debt_changed'),
      () => need(body.amount <= owes, 'over_payment')
    );
    let left = body.amount;
    for (const order of debts) {
      if (left === 0) break;
      left -= order.pay(body.method, Math.min(left, order.due)).amount;
      order.changed();
    }
  });
  if (shown) expectLike(shown, { id: customer.id, owes: owes - body.amount }, 'customer');
  if (shown && named !== customer) world.count('merged ids: settled');
  for (const order of debts) await reloadOrder(world, order);
}
