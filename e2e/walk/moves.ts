// What a move is, the buyers' moves, and a seller's ways of getting about.
import { sendOutcome } from '../../server/testing/cards';
import { listsOf, numberInDetail, placeOf, shortagesOf, TABS, withoutCount } from './oracle';
import type { Phone, Truth, World } from './world';

export interface Turn {
  world: World;
  dice: World['dice'];
  phone: Phone;
  truth: Truth;
}

export interface Move {
  weight: number;
  when?(turn: Turn): unknown;
  /** Returns a few words for the log, if it has any. */
  play(turn: Turn): Promise<unknown>;
}

export const named = (words: string) => new RegExp(`^${words.replace(/[$()*+.?[\]]/g, '\\$&')}$`);
const BUYERS = [
  { name: 'Ada', phone: '+1 503 555 0101' },
  { name: 'Ben', phone: '+1 503 555 0102' },
];
const DELIVERY = { fulfilment: 'delivery', deliveryAddress: '8 Alder Lane', deliveryLat: 45.6, deliveryLng: -122.67 };

export async function placeOrder({ world, dice, truth }: Omit<Turn, 'phone'>) {
  // Half are one product to pick up now, which makes the shortest card. Whether a list goes blank can depend on its cards' height.
  const isPlain = dice.chance(0.5);
  const products = new Set(Array.from({ length: isPlain ? 1 : 2 }, () => dice.pick(truth.products)));
  const wantedAt = world
    .time()
    .startOf('hour')
    .plus({ hours: dice.pick([1, 2, 4, 7, 26, 75]) });
  const byCard = dice.chance(0.4);
  const body = world.shop.orderBody(
    [...products].map(product => [product, dice.between(1, 4)]),
    {
      customer: dice.pick(BUYERS),
      ...(byCard && { paymentMethod: 'card' }),
      ...(dice.chance(0.25) && { couponCode: 'SAVE' }),
      ...(!isPlain && dice.chance(0.7) && { wantedAt: wantedAt.toUTC().toISO() }),
      ...(!isPlain && dice.chance(0.5) && DELIVERY),
    }
  );
  const { status, body: reply } = await world.as('buyer').send('POST', '/buyer/orders', body);
  if (status !== 201 && reply.code !== 'store_paused') throw new Error(`An order was refused: ${reply.message}`);
  if (status === 201 && byCard) await sendOutcome(reply);
  return reply.number ?? reply.code;
}

const cancellable = (truth: Truth) =>
  listsOf(truth).New.filter(order => order.buyerId && order.payments.every(({ tender }) => tender === 'gateway'));
/** The shortages that an open sheet is about. */
const shownShortages = ({ world, truth }: Turn) =>
  truth.orders
    .filter(order => world.phones.some(({ sight, about }) => sight.sheet?.title.startsWith('Not enough') && about === order.number))
    .flatMap(order => shortagesOf(order, truth));

function setStock({ world, truth }: Turn, name: string, stock: number) {
  const product = truth.products.find(product => product.name === name);
  return world
    .as('seller')
    .patch(`${world.shop.path}/products/${product.id}`, { stock, expectedStock: product.stock })
    .then(() => `${name} ${stock}`);
}

/** These go through the API, and happen whatever the phones are showing. */
export const OUTSIDE_MOVES: Record<string, Move> = {
  // The shop stays quiet, since faults hide in lists of no, one or two orders.
  'a buyer orders': { weight: 16, when: ({ truth }) => listsOf(truth).New.length < 2, play: placeOrder },
  'another buyer orders': { weight: 2, play: placeOrder },
  'a buyer cancels': {
    weight: 1,
    when: ({ truth }) => cancellable(truth).length,
    async play({ world, dice, truth }) {
      const order = dice.pick(cancellable(truth).slice(0, 3));
      await world.as('buyer').post(`/buyer/orders/${order.id}/cancel`);
      return order.number;
    },
  },
  'the jam is counted': { weight: 2, play: turn => setStock(turn, 'Jam', turn.dice.between(0, 4)) },
  'stock moves under a sheet': {
    weight: 15,
    when: turn => shownShortages(turn).length,
    play(turn) {
      const [{ name, need }] = shownShortages(turn);
      return setStock(turn, name, need - turn.dice.between(0, 1));
    },
  },
};

async function closeSheet(phone: Phone) {
  await phone.tap(phone.sight.sheet.title.startsWith('Discard') ? /^Discard$/ : /^Close$/);
}

/** Leaves whatever covers the tab bar, and taps one of its tabs. */
export async function goTo(phone: Phone, screen: 'Home' | 'Catalog' | 'Orders') {
  while (phone.sight.badge === undefined || phone.sight.sheet) {
    const left = phone.page.url();
    if (phone.sight.sheet) await closeSheet(phone);
    else await phone.tap(/back$/i).then(() => phone.page.waitForURL(url => url.href !== left, { waitUntil: 'commit' }));
    phone.sight = await phone.look();
  }
  if (phone.sight.path !== screen.toLowerCase()) await phone.tap(new RegExp(`^(\\d+\\+? )*${screen}( \\d+\\+?)*$`));
  phone.sight = await phone.look();
}

export async function showTab({ phone, truth }: Turn, tab: string) {
  await goTo(phone, 'Orders');
  if (phone.sight.text.includes(' selected|')) await phone.tap(/^Stop selecting$/);
  if (placeOf(phone.sight, truth) !== tab) await phone.tap(new RegExp(`^${tab}( \\d+)?$`));
  else await phone.scrollList(0);
}

/** The orders that are a tap or two away: those on the screen, and the first few of each tab. */
export function ordersAtHand({ phone: { sight }, truth }: Turn) {
  const lists = listsOf(truth);
  const shown = truth.orders.filter(({ number }) => number === numberInDetail(sight) || sight.list?.cards[1]?.number === number);
  return [...shown, ...TABS.flatMap(tab => lists[tab].slice(0, 3))];
}

export async function showCard(turn: Turn, order) {
  const { phone, truth } = turn;
  phone.about = order.number;
  if (phone.sight.list?.cards.some(card => card.number === order.number) && !phone.sight.text.includes(' selected|')) return;
  const lists = listsOf(truth);
  const tab = TABS.find(tab => lists[tab].includes(order));
  await showTab(turn, tab);
  const index = lists[tab].indexOf(order);
  if (index >= 3) await phone.scrollList((index - 1) / lists[tab].length);
}

export async function showDetail(turn: Turn, order) {
  const { phone } = turn;
  phone.about = order.number;
  if (numberInDetail(phone.sight) === order.number) return;
  await showCard(turn, order);
  await phone.tap(/^#/, `order-${order.number}`);
}

async function setOffline(phone: Phone, isOffline: boolean) {
  phone.isOffline = isOffline;
  await phone.page.context().setOffline(isOffline);
}

export const isFree = ({ phone }: Turn) => !phone.sight.sheet;
const seesList = (turn: Turn) => isFree(turn) && turn.phone.sight.list;
const chipsOf = ({ phone, truth }: Turn) =>
  phone.sight.choices.map(withoutCount).filter(name => name in listsOf(truth) && !TABS.includes(name));

const reload: Move = {
  weight: 0.5,
  async play({ phone }) {
    await phone.skipWaits();
    await phone.page.reload();
    await phone.page.getByRole('heading').first().waitFor();
  },
};

const changeTab: Move = {
  weight: 6,
  when: seesList,
  play: ({ phone, dice }) => phone.tap(new RegExp(`^${dice.pick(['New', ...TABS])}( \\d+)?$`)),
};

export const OFFLINE_MOVES: Record<string, Move> = {
  'comes back online': { weight: 10, play: ({ phone }) => setOffline(phone, false) },
  'reloads offline': { ...reload, weight: 1 },
  'changes tab offline': { ...changeTab, weight: 3 },
};

export const LOOKING_MOVES: Record<string, Move> = {
  'goes offline': { weight: 1.5, play: ({ phone }) => setOffline(phone, true) },
  reloads: reload,
  'changes tab': changeTab,
  'taps a chip': { weight: 4, when: seesList, play: turn => turn.phone.tap(new RegExp(`^${turn.dice.pick(chipsOf(turn))}( \\d+)?$`)) },
  scrolls: {
    weight: 3,
    when: turn => seesList(turn) && listsOf(turn.truth)[placeOf(turn.phone.sight, turn.truth)].length > 8,
    play: ({ phone, dice }) => phone.scrollList(dice.pick([0, 0.3, 0.7, 1])),
  },
  'opens a card': {
    weight: 6,
    when: turn => seesList(turn) && turn.phone.sight.list.cards.length,
    play({ phone, dice }) {
      const { number } = dice.pick(phone.sight.list.cards);
      return phone.tap(/^#/, `order-${number}`).then(() => number);
    },
  },
  'goes back': { weight: 14, when: turn => isFree(turn) && turn.phone.sight.badge === undefined, play: ({ phone }) => phone.tap(/back$/i) },
  'goes back in the browser': { weight: 2, when: ({ phone }) => phone.sight.badge === undefined, play: ({ phone }) => phone.goBack() },
  'closes the sheet': { weight: 3, when: turn => !isFree(turn), play: ({ phone }) => closeSheet(phone) },
  'looks at Home': { weight: 1, when: isFree, play: ({ phone }) => goTo(phone, 'Home') },
  'looks at the pick list': {
    weight: 0.7,
    when: turn => isFree(turn) && listsOf(turn.truth)['To prepare'].length > 0,
    play: turn => showTab(turn, 'In progress').then(() => turn.phone.tap(/^Pick list$/)),
  },
};
