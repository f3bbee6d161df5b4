import { DAY, iso, MINUTE, need } from '../model/basics';
import type { ModelShop } from '../model/shop';
import { NO_TERMS } from '../model/terms';
import type { World } from '../world';
import { somePercent, someRateId, TAX_MODES } from './choices';

/** Saving a store drops a pause that has ended, so a clock that is then set back does not revive it. */
const editStore = (world: World, shop: ModelShop, body: object, rule: () => unknown) =>
  world.patch(shop.seller, shop.path, body, () => {
    rule();
    if (shop.pausedUntil <= world.clock.now) shop.pausedUntil = 0;
  });

const ZONES = ['America/Los_Angeles', 'Asia/Kathmandu', 'Europe/London', 'Pacific/Honolulu', 'Asia/Tokyo'];

async function setTax(world: World, shop: ModelShop, tax) {
  const { mode, rates } = { ...shop.tax, ...tax };
  const shown = await editStore(world, shop, { tax }, () => {
    need(mode === 'none' || rates.length > 0, 'invalid');
    const [first] = shop.tax.rates;
    const stays = (id: string | null) => (id ? rates.some(rate => rate.id === id) : !first || rates[0]?.id === first.id);
    need(shop.ratesInUse().every(stays), 'rate_in_use');
  });
  if (shown) shop.tax = { mode, rates: rates.map((rate, index) => ({ id: shown.tax.rates[index].id, ...rate })) };
}

export function changeTaxMode(world: World, shop: ModelShop) {
  return setTax(world, shop, { mode: world.dice.pick(TAX_MODES) });
}

export function changeTaxRates(world: World, shop: ModelShop) {
  const { rates } = shop.tax;
  const chosen = world.dice.pick(rates);
  const others = rates.filter(rate => rate !== chosen);
  const added = [...rates, { name: `Tax ${world.traffic.requests}`, percent: somePercent(world) }];
  const repriced = rates.map(rate => (rate === chosen ? { ...rate, percent: somePercent(world) } : rate));
  const choices = rates.length < 2 ? [added] : [rates.length < 5 ? added : others, repriced, repriced, others, [chosen, ...others]];
  return setTax(world, shop, { rates: world.dice.pick(choices) });
}

/** Each limit is on now and then, so that most orders still get through. */
export function changeTerms(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const [start, end] = dice.pick([
    ['06:00', '22:30'],
    ['09:15', '03:00'],
  ]);
  const limits = [
    { [dice.pick(['pickup', 'delivery'])]: false },
    { deliveryMinimum: dice.pick([333, 999, 8000]) },
    { deliveryRadiusKm: dice.pick([3, 4, 11]) },
    { hours: [0, 1, 2, 3, 4, 5, 6].filter(() => dice.chance(0.9)).map(weekday => ({ weekday, start, end })) },
    { noticeMinutes: dice.between(1, 600) },
  ].filter(() => dice.chance(0.12));
  const fee = {
    deliveryFee: dice.pick([0, 1, 350, dice.between(1, 900)]),
    deliveryTaxRateId: someRateId(world, shop),
    freeDeliveryFrom: dice.pick([null, null, 999, 20_000]),
  };
  const ordering = Object.assign({}, NO_TERMS, fee, ...limits);
  const closedDays = dice.chance(0.2) ? [shop.day(clock.now + dice.between(0, 2 * DAY))] : [];
  return editStore(world, shop, { ordering, closedDays }, () => Object.assign(shop, { ordering, closedDays }));
}

export function changeTimeZone(world: World, shop: ModelShop) {
  const timeZone = world.dice.pick(ZONES);
  world.count('books: a new time zone');
  return editStore(world, shop, { timeZone }, () => shop.moveTo(timeZone));
}

export function pauseOrResume(world: World, shop: ModelShop) {
  shop.pausedUntil = world.dice.chance(0.3) ? world.clock.now + world.dice.between(1, 30 * MINUTE) : 0;
  return world.patch(shop.seller, shop.path, { pausedUntil: shop.pausedUntil ? iso(shop.pausedUntil) : null });
}
