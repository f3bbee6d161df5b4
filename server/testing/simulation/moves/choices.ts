import { DAY } from '../model/basics';
import type { ModelOrder } from '../model/order';
import { priceFor, type ModelShop } from '../model/shop';
import type { World } from '../world';

export const METHODS = ['cash', 'card', 'transfer'];
export const TAX_MODES = ['none', 'included', 'included', 'added', 'added'];

/** Points due north of the shops, and how far they are. */
export const ADDRESSES = [
  { km: 3.3, deliveryAddress: '2 Hill Road', deliveryLat: 45.53, deliveryLng: -122.6 },
  { km: 11.1, deliveryAddress: '3 Mill Lane', deliveryLat: 45.6, deliveryLng: -122.6 },
];

export const someVia = ({ dice }: World) => (dice.chance(0.5) ? dice.pick(METHODS) : undefined);

// The smallest prices meet the limits on rounding, and the largest push the arithmetic past 2^53.
export const somePrice = ({ dice }: World) =>
  dice.pick([0, 1, dice.between(2, 20), dice.between(2, 9999), dice.between(2, 9999), 333, dice.between(1, 2 * 10 ** 9)]);

export const somePercent = ({ dice }: World) => dice.pick([0, 5, 8.875, 10, 20, 100, dice.between(1, 999_999) / 10_000]);

export const someRateId = ({ dice }: World, shop: ModelShop) => dice.pick([null, ...shop.tax.rates.map(rate => rate.id)]);

export const someLaterTime = ({ dice, clock }: World) => clock.now + dice.between(1, 2 * DAY);

/** Any record that has an id, also one that was merged into another. */
export const someCustomer = ({ dice }: World, shop: ModelShop) => dice.pick(shop.customers.filter(({ id }) => id));

/** Often at or just past the most that is allowed. */
export const amountUpTo = ({ dice }: World, most: number) =>
  Math.max(1, dice.pick([most, most + 1, most - 1, dice.between(1, most), dice.between(1, most), dice.between(1, 50)]));

export const someCharge = (world: World, shop: ModelShop) => ({
  kind: 'charge',
  qty: world.dice.between(1, 3),
  unitPrice: world.dice.pick([0, 1, world.dice.between(1, 5000), world.dice.between(1, 5000)]),
  taxRateId: someRateId(world, shop),
});

/** How a request names an item. */
export const itemBody = ({ kind, product, qty, unitPrice, taxRateId }) =>
  kind === 'charge' ? { name: 'Gift wrap', taxRateId, qty, unitPrice } : { [`${kind}Id`]: product.id, qty, unitPrice };

/** Units to take off an order, as the model's picks and as a request's lines. */
export function someUnits({ dice }: World, order: ModelOrder) {
  const picks = Array.from({ length: dice.between(1, 2) }, () => {
    const index = dice.between(0, order.lines.length - 1);
    const line = order.lines[index];
    const qty = dice.pick([1, 1, 2, line.units.length || 1]);
    return { line, lineId: order.shown.lines[index].id, qty, restock: dice.chance(0.7) };
  });
  return { picks, lines: picks.map(({ line, ...named }) => named) };
}

/** Items to add to an order: charges, products at the customer's price or a named one, or like for like in place of `picks`. */
export function someItems(world: World, { shop, customer }: ModelOrder, picks) {
  const { dice } = world;
  function someProduct(qty: number, named?: number, product = dice.recent(shop.products, 6)) {
    return { kind: 'product', product, qty, named, unitPrice: named ?? priceFor(customer, product) };
  }
  const anyItem = () =>
    dice.chance(0.2) ? someCharge(world, shop) : someProduct(dice.between(1, 3), dice.chance(0.4) ? somePrice(world) : undefined);
  const alike = ({ line, qty }) => someProduct(qty, line.unitPrice, line.kind === 'product' && dice.chance(0.7) ? line.product : undefined);
  const added = picks.length > 0 && dice.chance(0.3) ? picks.map(alike).reverse() : Array.from({ length: dice.between(1, 2) }, anyItem);
  return { added, add: added.map(item => itemBody(item.product ? { ...item, unitPrice: item.named } : item)) };
}
